import { bahtText, countText } from '../money.js';

/** Everything that a desk has changed, for its caller to store. */
export const openJournal = () => ({
  portfolios: new Set(),
  newOrders: new Set(),
  /** Stored order → the fields that changed, null for one that was cleared. */
  changedOrders: new Map(),
  /** Orders, as they were, that must no longer trigger: cancelled, or replaced by an edit. */
  withdrawn: [],
  trades: [],
  pointEntries: [],
  notices: [],
  /** Master's id → { copies, cash, shares }. */
  copyCredits: new Map(),
  resets: [],
});

export function amendOrder(desk, order, fields) {
  const { newOrders, changedOrders } = desk.journal;
  Object.assign(order, fields);
  if (!newOrders.has(order)) changedOrders.set(order, { ...changedOrders.get(order), ...fields });
}

/** Leaves a message in the owner's feed. Its text is `notices.<kind>`. */
export function notify(desk, profileId, kind, params = {}) {
  desk.journal.notices.push({ _id: desk.newId(), profileId, kind, params, createdAt: desk.now });
}

export function notifyOfOrder(desk, order, kind) {
  const { _id: orderId, symbol, side, qty, fillPrice, reason } = order;
  notify(desk, order.portfolioId, kind, {
    orderId,
    symbol,
    side,
    qty: countText(qty),
    ...(fillPrice ? { price: bahtText(fillPrice) } : { reason }),
  });
}
