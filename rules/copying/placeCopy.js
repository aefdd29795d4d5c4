// Turns a Master's fill into a Follower's order on a desk that holds the Follower's portfolio and
// unfilled orders. `keyedOrders` are the Follower's orders that carry one of the alert's keys.

import { availableCash } from '../desk/portfolio.js';
import { affordableQty } from '../fees.js';
import { Refusal } from '../refusal.js';
import { autoCopyKey, copyOf, handCopyKey, requireNewAlert } from './alerts.js';
import { alertExpiry } from './limits.js';
import { planCopy, sizeCopy, waitsForBuy } from './planCopy.js';
import { highestCopyPrice } from './protections/priceMove.js';

export const unsettledCopies = (desk, portfolioId) =>
  desk.unfilledOf(portfolioId).filter((order) => order.copy);

const draftOf = (follow, signal, key, qty) => ({
  symbol: signal.symbol,
  side: signal.side,
  type: 'market',
  qty,
  source: 'copy',
  sourceRef: signal.masterOrderId,
  key,
  copy: {
    followId: follow._id,
    masterId: follow.masterId,
    masterPrice: signal.price,
    originId: signal.originId ?? signal.masterOrderId,
    originOwnerId: signal.originOwnerId ?? signal.masterId,
  },
});

/** Places an order for someone who is not there to read a refusal: it becomes a note. */
export function placeOrNote(desk, portfolioId, draft) {
  try {
    return { order: desk.place(portfolioId, draft) };
  } catch (error) {
    if (error instanceof Refusal) return { note: error.code };
    throw error;
  }
}

/** Returns {order}, {note} for a skip, or {waits: true} to be tried again once orders settle. */
export function autoCopy(desk, { follow, signal, keyedOrders, prices }) {
  const { followerId } = follow;
  const earlier = copyOf(signal, keyedOrders);
  if (earlier) return { order: earlier };
  if (keyedOrders.length > 0) return { note: 'copiedElsewhere' };
  if (signal.originOwnerId === followerId) return { note: 'ownTrade' };
  if (desk.now >= alertExpiry(signal.createdAt)) return { note: 'tooLate' };

  const unsettled = unsettledCopies(desk, followerId);
  // A market order settles on the next tick. A copy edited into a limit order might never.
  const aboutToSettle = unsettled.filter((order) => order.type === 'market');
  if (waitsForBuy(follow, signal, aboutToSettle)) return { waits: true };

  const portfolio = desk.portfolio(followerId);
  const plan = planCopy({ follow, portfolio, fill: signal, prices, unsettled });
  if (plan.note) return plan;

  const draft = draftOf(follow, signal, autoCopyKey(signal), plan.qty);
  if (signal.side === 'buy') {
    // It was sized at the Master's price, and the desk holds cash at the present one.
    draft.qty = Math.min(plan.qty, affordableQty(availableCash(portfolio), prices[signal.symbol]));
    if (draft.qty === 0) return { note: 'tooSmall' };
    const maxPrice = highestCopyPrice(follow, signal.price);
    if (maxPrice) draft.copy.maxPrice = maxPrice;
  } else if (desk.calendar.dayEnd(desk.now) < alertExpiry(signal.createdAt)) {
    // Placed after the day's last tick it would expire unfilled, and strand the Follower's shares.
    draft.validUntil = desk.calendar.tradingDate(alertExpiry(signal.createdAt));
  }
  return placeOrNote(desk, followerId, draft);
}

/**
 * "Copy now". `edits` are the ticket's order fields. Returns the order or throws a Refusal.
 * A second copy is refused, unless it repeats the first one's `requestKey`.
 */
export function copyByHand(desk, { follow, alert, keyedOrders, edits, requestKey }) {
  const earlier = copyOf(alert, keyedOrders);
  if (requestKey && earlier?.copy.requestKey === requestKey) return earlier;
  requireNewAlert(alert, { keyedOrders, follow, now: desk.now });
  if (keyedOrders.some((order) => order.key === handCopyKey(alert))) {
    throw new Refusal('alertCopiedElsewhere', { status: 409 });
  }
  for (const field of ['symbol', 'side']) {
    if ((edits[field] ?? alert[field]) !== alert[field])
      throw new Refusal('copyDiffers', { field });
  }

  const portfolio = desk.portfolio(follow.followerId);
  const unsettled = unsettledCopies(desk, portfolio._id);
  const qty = edits.qty ?? sizeCopy({ follow, portfolio, fill: alert, unsettled }).qty;
  if (qty === undefined) throw new Refusal('nothingToCopy', { field: 'qty' });
  const draft = draftOf(follow, alert, handCopyKey(alert), qty);
  if (requestKey) draft.copy.requestKey = requestKey;
  return desk.place(portfolio._id, { ...edits, ...draft, type: edits.type ?? draft.type });
}
