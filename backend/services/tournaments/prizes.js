import { awardPrize } from '../../../rules/tournaments/entries.js';
import { Entry } from '../../models/Entry.js';

// Marking the entry in the payment's own transaction is what makes it exactly once.
async function payPrize(desk, tournament, entry) {
  const { session } = desk.storage;
  const unpaid = { _id: entry._id, prize: { $exists: false } };
  if (!(await Entry.collection.findOne(unpaid, { session }))) return;
  const prize = awardPrize(desk, tournament, entry);
  await Entry.collection.updateOne(unpaid, { $set: { prize } }, { session });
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
