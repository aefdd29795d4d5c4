// A follow's orders, on a desk that holds the Follower's unfilled ones.

import { Refusal } from '../refusal.js';
import { copyRefOf } from './terms.js';

export const unfilledOf = (desk, follow, side) =>
  desk
    .unfilledOf(follow.followerId)
    .filter((order) => order.origin === follow._id && order.side === side);

export function cancelBuys(desk, follow, reason) {
  for (const order of unfilledOf(desk, follow, 'buy')) desk.cancel(order, reason);
}

/** `price` is the Master's, which the price guard is measured from. */
export const draftFor = (follow, { symbol, side, price }, qty) => ({
  symbol,
  side,
  type: 'market',
  qty,
  source: 'copy',
  copy: { ...copyRefOf(follow), masterPrice: price },
});

/** The draft of an order that copies a fill, and so earns the Master points. */
export function copyDraftFor(follow, fill, qty, key) {
  const draft = draftFor(follow, fill, qty);
  draft.copy.originId = fill.originId ?? fill.masterOrderId;
  draft.copy.originOwnerId = fill.originOwnerId ?? fill.masterId;
  return Object.assign(draft, { sourceRef: fill.masterOrderId, key });
}

/** Places an order for someone who is not there to read a refusal: it becomes a note. */
export function placeOrNote(desk, portfolioId, draft) {
  try {
    return { order: desk.place(portfolioId, draft) };
  } catch (error) {
    if (error instanceof Refusal) return { note: error.code };
    throw error;
  }
}
