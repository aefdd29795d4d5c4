import { Entry } from '../../models/Entry.js';

async function payPrize(unit, { _id: tournamentId, name, prizes }, { _id, profileId, rank }) {
  const portfolio = unit.portfolio(profileId);
  const points = portfolio && !portfolio.suspended ? prizes[rank - 1] : 0;
  // Marking the entry in the payment's own transaction is what makes it exactly once.
  const { matchedCount } = await Entry.collection.updateOne(
    { _id, prize: { $exists: false } },
    { $set: { prize: points } },
    { session: unit.session },
  );
  if (matchedCount === 0 || points === 0) return;
  unit.awardPoints(profileId, 'tournament_rank', points, { tournamentId, rank });
  if (name) unit.notify(profileId, 'tournamentPrize', { tournamentId, rank, points, name });
  else unit.notify(profileId, 'weeklyPrize', { tournamentId, rank, points });
}

/** The entries in the places that carry a prize, less those of deleted accounts. */
export const findWinners = ({ _id: tournamentId, prizes }, session) =>
  Entry.collection
    .find(
      { tournamentId, place: { $lte: prizes.length }, profileId: { $exists: true } },
      { session },
    )
    .toArray();

export async function payPrizes(engine, tournament) {
  for (const entry of await findWinners(tournament)) {
    await engine.ledger.change(entry.profileId, (unit) => payPrize(unit, tournament, entry));
  }
}
