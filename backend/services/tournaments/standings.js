import { withDividends } from '../../../rules/desk/dividends.js';
import { standingOfEntry } from '../../../rules/tournaments/entries.js';
import { rankEntrants } from '../../../rules/tournaments/ranking.js';
import { Entry } from '../../models/Entry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Tournament } from '../../models/Tournament.js';

const BATCH_SIZE = 1000;
// Up to this size, a request that changes the order puts it right before it answers.
const SMALL_TOURNAMENT = 200;
const RUNNING = { status: 'active', stage: { $exists: false } };

function* batchesOf(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

async function scoreBatch(tournament, entries, { prices, payouts }) {
  const ids = entries.map((entry) => entry.profileId).filter(Boolean);
  const found = await Portfolio.collection.find({ _id: { $in: ids } }).toArray();
  const portfolios = new Map(
    found.map((portfolio) => [portfolio._id, withDividends(portfolio, payouts)]),
  );

  return entries.map((entry) =>
    standingOfEntry(tournament, entry, portfolios.get(entry.profileId), prices),
  );
}

/**
 * Scores and ranks every entrant at the current prices, and stores the rows that changed. Nothing
 * is stored once the tournament has left the stage it was read in, so a slow run cannot undo
 * final results.
 */
export async function rankTournament({ market, engine: { transaction } }, tournament) {
  const { _id: tournamentId, stage = RUNNING.stage } = tournament;
  const valuation = { prices: market.prices(), payouts: market.state.payouts };
  const scored = [];
  for (const entries of batchesOf(await Entry.collection.find({ tournamentId }).toArray())) {
    scored.push(...(await scoreBatch(tournament, entries, valuation)));
  }
  const updates = rankEntrants(scored)
    .filter(({ entry, score, place }) => score !== entry.score || place !== entry.place)
    .map(({ entry, score, rank, place }) => ({
      updateOne: { filter: { _id: entry._id }, update: { $set: { score, rank, place } } },
    }));

  for (const batch of batchesOf(updates)) {
    await transaction(async (session) => {
      const { matchedCount } = await Tournament.collection.updateOne(
        { _id: tournamentId, status: 'active', stage },
        { $inc: { rankings: 1 } },
        { session },
      );
      if (matchedCount > 0) await Entry.collection.bulkWrite(batch, { session, ordered: false });
    });
  }
}

async function rankRunning(ranker, filter) {
  for (const tournament of await Tournament.collection.find({ ...RUNNING, ...filter }).toArray()) {
    await rankTournament(ranker, tournament);
  }
}

export const rankAllTournaments = (ctx) => rankRunning(ctx, {});

/** For a join, a suspension or a deletion. A large tournament waits for the engine's next round. */
export const rankSmallTournaments = ({ market, bus }, ids) =>
  rankRunning(
    { market, engine: { transaction: bus.transaction } },
    { _id: { $in: ids }, entrants: { $lte: SMALL_TOURNAMENT } },
  );

export const activeTournamentsOf = (portfolio) =>
  (portfolio?.tallies ?? []).map((tally) => tally.tournamentId);
