import { CopyTotals } from '../../models/CopyTotals.js';
import { Task } from '../../models/Task.js';

/** Pays a Master for a batch of filled copies, and adds it to their Followers' totals. */
export function payCopyCredit(ctx, task) {
  const { masterId, copies, cash, shares } = task.payload;

  return ctx.ledger.change(masterId, async (desk) => {
    const { session } = desk.storage;
    // Deleting the task here, and not afterwards, is what makes the payment exactly once.
    const { deletedCount } = await Task.collection.deleteOne({ _id: task._id }, { session });
    const master = desk.portfolio(masterId);
    if (deletedCount === 0 || !master) return;

    const pointsBefore = master.points;
    desk.awardCopyPoints(masterId, copies);
    const $inc = { copies, cash, points: master.points - pointsBefore };
    for (const [symbol, qty] of Object.entries(shares)) $inc[`shares.${symbol}`] = qty;
    await CopyTotals.collection.updateOne({ _id: masterId }, { $inc }, { session, upsert: true });
    desk.storage.publish('masterPaid', { ids: [masterId] });
  });
}
