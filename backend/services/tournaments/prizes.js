import { Entry } from '../../models/Entry.js';

export function awardPrize(desk, { _id: tournamentId, name }, { profileId, rank }, points) {
  if (points === 0) return;
  desk.awardPoints(profileId, 'tournament_rank', points, { tournamentId, rank });
  if (name) desk.notify(profileId, 'tournamentPrize', { tournamentId, rank, points, name });
  else desk.notify(profileId, 'weeklyPrize', { tournamentId, rank, points });
}

async function payPrize(desk, tournament, entry) {
  const { _id, profileId, rank } = entry;
  const portfolio = desk.portfolio(profileId);
  const points = portfolio && !portfolio.suspended ? tournament.prizes[rank - 1] : 0;
  // Marking the entry in the payment's own transaction is what makes it exactly once.
  const { matchedCount } = await Entry.collection.updateOne(
    { _id, prize: { $exists: false } },
    { $set: { prize: points } },
    { session: desk.storage.session },
  );
  if (matchedCount > 0) awardPrize(desk, tournament, entry, points);
}

/** The entries in the places that carry a prize, less those of deleted accounts. */
export const findWinners = ({ _id: tournamentId, prizes }, session) =>
  Entry.collection
    .find(
      { tournamentId, place: { $lte: prizes.length }, profileId: { $exists: true } },
      { session },
    )
    .toArray();

export async function payPrizes(ctx, tournament) {
  for (const entry of await findWinners(tournament)) {
    await ctx.ledger.change(entry.profileId, (desk) => payPrize(desk, tournament, entry));
  }
}
