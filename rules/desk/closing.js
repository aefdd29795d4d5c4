import { isUnfilled } from '../orders/conditions.js';
import { Refusal } from '../refusal.js';
import { releaseHold } from './holds.js';
import { amendOrder, notifyOfOrder } from './journal.js';

export function requireUnfilled(order) {
  if (!isUnfilled(order)) throw new Refusal('orderFinished', { status: 409 });
}

/** The one way out of `waiting` and `open`: gives back what the order held. */
export function finish(desk, order, fields) {
  const portfolio = desk.touch(order.portfolioId);
  releaseHold(portfolio, order);
  portfolio.unfilled -= 1;
  amendOrder(desk, order, { heldCash: 0, finishedAt: desk.now, ...fields });
  return order;
}

/** The reason's text is `reasons.<reason>`. */
export function cancel(desk, order, reason = 'byOwner') {
  requireUnfilled(order);
  desk.journal.withdrawn.push({ ...order });
  return finish(desk, order, { status: 'cancelled', reason });
}

export function cancelAll(desk, portfolioId, reason) {
  for (const order of desk.unfilledOf(portfolioId)) cancel(desk, order, reason);
  if (desk.portfolio(portfolioId).unfilled !== 0) {
    throw new Error(`The desk was not given every unfilled order of ${portfolioId}`);
  }
}

export function expire(desk, order) {
  finish(desk, order, { status: 'expired', reason: 'timeRanOut', finishedAt: order.expiresAt });
  notifyOfOrder(desk, order, 'orderExpired');
}
