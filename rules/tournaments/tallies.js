// Tallies live on the portfolio, which a fill writes anyway, so competing adds no write to a fill.
// One exists only from its tournament's start to its end, and so sees just the window's fills.

import { navOf } from '../desk/portfolio.js';
import { openTally, tallyReset, tallyTrade } from './scoring.js';

export const tallyOf = (portfolio, tournamentId) =>
  portfolio?.tallies?.find((tally) => tally.tournamentId === tournamentId);

/** Starts counting at these prices, unless the portfolio is gone or is being counted already. */
export function startTally(desk, profileId, tournamentId, { prices, earlierTrades = [] }) {
  const portfolio = desk.portfolio(profileId);
  if (!portfolio || tallyOf(portfolio, tournamentId)) return;
  const tally = earlierTrades.reduce(tallyTrade, openTally(navOf(portfolio, prices)));
  desk.touch(profileId).tallies = [...(portfolio.tallies ?? []), { ...tally, tournamentId }];
}

export function endTally(desk, profileId, tournamentId) {
  const portfolio = desk.portfolio(profileId);
  const ended = tallyOf(portfolio, tournamentId);
  if (ended) desk.touch(profileId).tallies = portfolio.tallies.filter((tally) => tally !== ended);
}

/** Runs in every ledger change. The fill or reset has already marked its portfolio as changed. */
export function keepTallies(desk) {
  function update(portfolioId, change) {
    const portfolio = desk.portfolio(portfolioId);
    portfolio.tallies &&= portfolio.tallies.map((tally) => change(tally, portfolio));
  }
  for (const trade of desk.journal.trades) {
    update(trade.portfolioId, (tally) => tallyTrade(tally, trade));
  }
  for (const { portfolioId, navBefore } of desk.journal.resets) {
    update(portfolioId, (tally, { startCash }) => tallyReset(tally, navBefore, startCash));
  }
}
