import { payMaster } from '../../../rules/copying/masterPay.js';
import { CopyTotals } from '../../models/CopyTotals.js';
import { Task } from '../../models/Task.js';

/** The task that pays a Master for a batch of filled copies. */
export function payCopyCredit(ctx, { _id, payload: { masterId, ...credit } }) {
  return ctx.ledger.change(masterId, async (desk) => {
    const { session } = desk.storage;
    // Deleting the task here, and not afterwards, is what makes the payment exactly once.
    const { deletedCount } = await Task.collection.deleteOne({ _id }, { session });
    if (deletedCount === 0 || !desk.portfolio(masterId)) return;

    const before = await CopyTotals.collection.findOne({ _id: masterId }, { session });
    const totals = payMaster(desk, masterId, credit, before ?? undefined);
    await CopyTotals.collection.replaceOne({ _id: masterId }, totals, { session, upsert: true });
    desk.storage.publish('masterPaid', { ids: [masterId] });
  });
}
