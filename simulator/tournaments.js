import { awardPrize, prizesOf, standingOfEntry } from '../rules/tournaments/entries.js';
import { endTally, startTally } from '../rules/tournaments/tallies.js';
import { rankEntrants } from '../rules/tournaments/ranking.js';
import { change, where } from './world.js';

/** A tournament's entries, best first. Those of an active one are scored again at these prices. */
export function rankedEntries(world, tournament) {
  const entries = where(world.entries, { tournamentId: tournament._id });
  if (tournament.status === 'active') {
    const prices = world.market.prices();
    const scored = entries.map((entry) =>
      standingOfEntry(tournament, entry, world.portfolios.get(entry.profileId), prices),
    );
    for (const { entry, score, rank, place } of rankEntrants(scored)) {
      Object.assign(entry, { score, rank, place });
    }
  }
  return entries.sort((a, b) => a.place - b.place);
}

function start(world, desk, tournament) {
  tournament.status = 'active';
  for (const { profileId } of where(world.entries, { tournamentId: tournament._id })) {
    startTally(desk, profileId, tournament._id, { prices: world.market.prices() });
  }
}

function finish(world, desk, tournament) {
  const entries = rankedEntries(world, tournament);
  Object.assign(tournament, { status: 'finished', prizes: prizesOf(tournament, world.pointRules) });
  for (const entry of entries.filter(({ profileId }) => profileId)) {
    if (entry.place <= tournament.prizes.length) entry.prize = awardPrize(desk, tournament, entry);
    endTally(desk, entry.profileId, tournament._id);
  }
}

/** Starts and finishes what is due. */
export function runTournaments(world) {
  change(world, (desk) => {
    for (const tournament of world.tournaments) {
      const { status, startAt, endAt } = tournament;
      if (status === 'upcoming' && startAt <= desk.now) start(world, desk, tournament);
      if (status !== 'finished' && endAt <= desk.now) finish(world, desk, tournament);
    }
  });
}
