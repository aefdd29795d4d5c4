import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { batchesByLane, changeInBatches } from '../ledger/batches.js';
import { laneOf } from '../ledger/lanes.js';
import { ownerOfRef, readRef } from '../ledger/bookEntry.js';

export const SETTLEMENT_QUEUES = 'settle:';

/** The tasks that settle a tick's triggered orders. They carry its prices, so a crash keeps them. */
export function settlementTasks(refs, { at, quotes }) {
  if (refs.length === 0) return [];
  const prices = Object.fromEntries(
    quotes.map(({ symbol, last, volume }) => [symbol, { last, volume }]),
  );
  return batchesByLane(refs, ownerOfRef)
    .flat()
    .map((batch) => ({
      kind: 'settle',
      queue: SETTLEMENT_QUEUES + laneOf(ownerOfRef(batch[0])),
      payload: { refs: batch, at, prices },
    }));
}

export function settle(ctx, { tickSeq, payload: { refs, at, prices } }) {
  const due = refs.map(readRef);
  const owners = due.map(({ owner }) => owner);

  return ctx.ledger.change(owners, async (desk) => {
    Object.assign(desk, { now: at, tickSeq, quoteOf: (symbol) => prices[symbol] });
    // Not only the due orders: a fill may cancel others, as an exit does.
    await desk.storage.loadUnfilled([...new Set(owners)]);
    desk.fillAll(
      due
        .filter(({ id, revision }) => desk.order(id)?.revision === revision)
        .map(({ id }) => desk.order(id)),
    );
  });
}

export async function expireOrders(ctx, at) {
  const overdue = { ...UNFILLED_ORDERS, expiresAt: { $lte: at } };
  const orders = await Order.collection.find(overdue, { projection: { portfolioId: 1 } }).toArray();

  await changeInBatches(
    ctx.ledger,
    orders,
    (order) => order.portfolioId,
    async (desk, batch) => {
      desk.now = at;
      // Read again, since the owner may have cancelled or extended one in the meantime.
      const stillOverdue = await desk.storage.loadUnfilled(batch.map((order) => order.portfolioId));
      for (const order of stillOverdue) if (order.expiresAt <= at) desk.expire(order);
    },
  );
}
