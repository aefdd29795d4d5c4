// What happens to one entrant: joining, being scored and being paid.

import { navOf } from '../desk/portfolio.js';
import { Refusal } from '../refusal.js';
import { unrankedPlace } from './ranking.js';
import { checkJoinable } from './schedule.js';
import { hasScored, openTally, scoreOf } from './scoring.js';
import { startTally, tallyOf } from './tallies.js';

/** Returns the new entry. `tradesInWindow` are the user's fills since the tournament began. */
export function enter(desk, tournament, profileId, { prices, joined, tradesInWindow }) {
  const { _id: tournamentId, status, metric, entrants } = tournament;
  checkJoinable(tournament, desk.now);
  if (joined) throw new Refusal('tournamentJoined', { status: 409 });
  if (status === 'active') {
    // NAV is measured from joining, so earlier fills earn it no rank.
    const earlierTrades = metric === 'nav' ? [] : tradesInWindow;
    startTally(desk, profileId, tournamentId, { prices, earlierTrades });
  }
  const portfolio = desk.portfolio(profileId);
  const nav = navOf(portfolio, prices);
  return {
    _id: desk.newId(),
    tournamentId,
    profileId,
    joinedAt: desk.now,
    joinOrder: entrants + 1,
    score: scoreOf(tournament, tallyOf(portfolio, tournamentId) ?? openTally(nav), nav),
    rank: null,
    place: unrankedPlace(entrants + 1),
  };
}

export function standingOfEntry(tournament, entry, portfolio, prices) {
  const tally = tallyOf(portfolio, tournament._id);
  return {
    entry,
    joinOrder: entry.joinOrder,
    // A deleted account keeps the score that it left with.
    score: tally ? scoreOf(tournament, tally, navOf(portfolio, prices)) : entry.score,
    qualifies: Boolean(tally) && hasScored(tournament, tally) && !portfolio.suspended,
  };
}

/** A tournament stores its prizes when it finishes, or when the rules change while it runs. */
export const prizesOf = (tournament, pointRules) => tournament.prizes ?? pointRules.ranks;

/** Pays a finished tournament's prize for this entry's rank, and returns the points. */
export function awardPrize(desk, { _id: tournamentId, name, prizes }, { profileId, rank }) {
  const portfolio = desk.portfolio(profileId);
  const points = portfolio && !portfolio.suspended ? prizes[rank - 1] : 0;
  if (points === 0) return 0;
  desk.awardPoints(profileId, 'tournament_rank', points, { tournamentId, rank });
  if (name) desk.notify(profileId, 'tournamentPrize', { tournamentId, rank, points, name });
  else desk.notify(profileId, 'weeklyPrize', { tournamentId, rank, points });
  return points;
}
