// A tally is what one entrant has done in one tournament's window. It gives any of the four scores.
import { mulDivRound, toBaht, toSatang } from '../money.js';
import { monthsIn } from './periods.js';

const PAR = toSatang(1_000_000);

/** `baseNav` is the NAV that growth is measured from, and `carried` the score earned before it. */
export const openTally = (baseNav) => ({
  fills: 0,
  closingTrades: 0,
  wins: 0,
  symbols: [],
  baseNav,
  carried: PAR,
});

export const tallyTrade = (tally, { symbol, side, realizedPnl }) => ({
  ...tally,
  fills: tally.fills + 1,
  closingTrades: tally.closingTrades + (side === 'sell' ? 1 : 0),
  wins: tally.wins + (side === 'sell' && realizedPnl > 0 ? 1 : 0),
  symbols: tally.symbols.includes(symbol) ? tally.symbols : [...tally.symbols, symbol],
});

// A portfolio that began with nothing cannot grow or shrink by a ratio.
const grown = ({ carried, baseNav }, nav) =>
  baseNav > 0 ? mulDivRound(carried, nav, baseNav) : carried;

/** Chains growth across a reset, so that the fresh cash erases no loss and no gain. */
export const tallyReset = (tally, navBefore, navAfter) => ({
  ...tally,
  carried: grown(tally, navBefore),
  baseNav: navAfter,
});

const SCORES = {
  nav: (tally, nav) => toBaht(grown(tally, nav)),
  winRate: ({ wins, closingTrades }) => (closingTrades ? (100 * wins) / closingTrades : 0),
  tradesPerMonth: (tally, _nav, months) => tally.fills / months,
  stocksPerMonth: (tally, _nav, months) => tally.symbols.length / months,
};

export const METRICS = Object.keys(SCORES);

/** Only an entrant who has done something that the metric counts gets a rank. */
export const hasScored = ({ metric }, tally) =>
  (metric === 'winRate' ? tally.closingTrades : tally.fills) > 0;

/** In the metric's own unit: baht, percent, or a count per month. `nav` is in satang. */
export const scoreOf = (tournament, tally, nav) =>
  SCORES[tournament.metric](tally, nav, monthsIn(tournament));
