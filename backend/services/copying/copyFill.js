import { copyKeysOf } from '../../../rules/copying/alerts.js';
import { copyInOrder } from '../../../rules/copying/autoCopy.js';
import { Alert } from '../../models/Alert.js';
import { BY_STATUS, UNFILLED_ORDERS } from '../../models/Order.js';
import { Task } from '../../models/Task.js';
import { groupBy } from '../groupBy.js';
import { changeInBatches } from '../ledger/batches.js';

const followersOf = (copies) => copies.map((copy) => copy.followerId);

async function writeNotes({ session, publish }, { tradeId }, skipped) {
  if (skipped.length === 0) return;
  const updates = [...groupBy(skipped, (skip) => skip.note)].map(([note, group]) => ({
    updateMany: {
      filter: { followerId: { $in: followersOf(group) }, tradeId },
      update: { $set: { note } },
    },
  }));
  await Alert.collection.bulkWrite(updates, { session });
  publish('alertChanged', { ids: followersOf(skipped) });
}

/** Returns each Follower's orders that carry one of the fill's keys. */
async function loadOrders(desk, fill, followerIds) {
  const withOrders = followerIds.filter((id) => desk.portfolio(id)?.unfilled > 0);
  if (withOrders.length > 0) {
    const bearing = { $or: [{ symbol: fill.symbol }, { source: 'copy' }] };
    const filter = { portfolioId: { $in: withOrders }, ...UNFILLED_ORDERS, ...bearing };
    await desk.storage.loadOrders(filter, BY_STATUS);
  }
  const keyed = await desk.storage.findByKeys(followerIds, copyKeysOf(fill));
  return groupBy(keyed, (order) => order.portfolioId);
}

/** Returns the Followers whose copy has to wait for an earlier order. */
async function copyFor(ctx, { _id, payload: { fill } }, followerIds) {
  const waitingIds = new Set();

  async function copyBatch(desk, ids) {
    const keyed = await loadOrders(desk, fill, ids);
    const owed = ids.map((id) => ({ followerId: id, fill, keyedOrders: keyed.get(id) ?? [] }));
    const { skipped, waiting } = copyInOrder(desk, owed, ctx.market.prices());
    await writeNotes(desk.storage, fill, skipped);

    for (const id of ids) waitingIds.delete(id);
    for (const id of followersOf(waiting)) waitingIds.add(id);
    // Struck off in this transaction, so that no later run of the task undoes a skip.
    const left = {
      $setDifference: ['$payload.followerIds', ids.filter((id) => !waitingIds.has(id))],
    };
    const { session } = desk.storage;
    await Task.collection.updateOne({ _id }, [{ $set: { 'payload.followerIds': left } }], {
      session,
    });
  }

  await changeInBatches(ctx.ledger, followerIds, (id) => id, copyBatch);
  return [...waitingIds];
}

/** The task that places one fill's automatic copies for a batch of one lane's Followers. */
export async function copyFill(ctx, task) {
  const waiting = await copyFor(ctx, task, task.payload.followerIds);
  if (waiting.length === 0) return undefined;

  // Their orders may be settling on this very tick, which saves them waiting for the next.
  await ctx.engine.settled();
  return (await copyFor(ctx, task, waiting)).length > 0 ? 'wait' : undefined;
}
