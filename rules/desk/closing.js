import { isUnfilled } from '../orders/conditions.js';
import { Refusal } from '../refusal.js';
import { releaseHold } from './holds.js';
import { amendOrder, notifyOfOrder, refile } from './journal.js';

export function requireUnfilled(order) {
  if (!isUnfilled(order)) throw new Refusal('orderFinished', { status: 409 });
}

/** The one way out of `waiting` and `open`: gives back what the order held. */
export function finish(desk, order, fields) {
  const portfolio = desk.portfolio(order.portfolioId);
  releaseHold(portfolio, order);
  portfolio.unfilled -= 1;
  amendOrder(desk, order, { heldCash: 0, finishedAt: desk.now, ...fields });
  return order;
}

/** The reason's text is `reasons.<reason>`. */
export function withdraw(desk, order, reason) {
  requireUnfilled(order);
  desk.journal.withdrawn.push({ ...order });
  return finish(desk, order, { status: 'cancelled', reason });
}

/** Ends an overdue order. A market order is unfilled only for want of a quote, so it waits on. */
export function expire(desk, order) {
  if (order.kind === 'market') {
    refile(desk, order, { expiresAt: desk.calendar.dayEnd(desk.now) });
    return;
  }
  finish(desk, order, { status: 'expired', reason: 'timeRanOut', finishedAt: order.expiresAt });
  notifyOfOrder(desk, order, 'orderExpired');
}
