// What a quote does to an order, in two steps: it triggers the order, and then the order fills.
// The order's own terms decide, whatever the order book said. One portfolio's orders go oldest first.

import { isExit, isMetBy, isUnfilled } from '../orders/conditions.js';
import { KINDS, rulesOf } from '../orders/kinds.js';
import { shortfallOf } from '../orders/validation.js';
import { isOverdue } from '../orders/validity.js';
import { expire } from './closing.js';
import { execute, reject } from './filling.js';
import { notifyOfOrder, refile } from './journal.js';
import { meansFor } from './means.js';
import { restate } from './placing.js';

const oldestFirst = (a, b) => a.seq - b.seq;

/** Turns an order into the kind that its trigger makes of it, if it can take that kind's hold. */
function convert(desk, order, kind, { last, volume }) {
  const trigger = { price: last, volume, at: desk.now };
  const means = meansFor(desk, desk.portfolio(order.portfolioId), order);
  const reason = shortfallOf(order, KINDS[kind].price(order, last), means);
  if (reason) return reject(desk, order, reason, trigger);
  restate(desk, order, { kind, status: KINDS[kind].status, trigger }, last);
  return notifyOfOrder(desk, order, 'orderOpened');
}

/** Returns whether the order is to fill on this quote. */
function trigger(desk, order, quote) {
  if (!isMetBy(order, quote)) return false;
  const { becomes } = rulesOf(order);
  if (!becomes || isMetBy({ ...order, kind: becomes }, quote)) return true;
  convert(desk, order, becomes, quote);
  return false;
}

/**
 * Shows an order a quote `{last, volume, marks}`, where `marks` are the symbol's high-water marks.
 * Returns the trade, or null when there is none.
 */
export function fill(desk, order, quote) {
  if (!isUnfilled(order)) return null;
  if (order.epoch !== desk.portfolio(order.portfolioId).epoch) {
    reject(desk, order, 'reset');
    return null;
  }
  if (isOverdue(order, desk.now)) {
    expire(desk, order);
    if (!isUnfilled(order) || !desk.calendar.isOpen(desk.now)) return null;
  }
  return trigger(desk, order, quote) ? execute(desk, order, quote) : null;
}

/** `quoteOf` gives one tick's quotes. */
export function fillAll(desk, orders, quoteOf = desk.quoteOf) {
  for (const order of [...orders].sort(oldestFirst)) fill(desk, order, quoteOf(order.symbol));
}

/**
 * Settles `due`, the [{id, revision}] that a tick took out of the order book. An order edited since
 * then waits for a newer quote, but an exit that the tick still sets off sells: no edit may cost its
 * owner the protection. Whatever stays unfilled goes back into the book.
 */
export function settle(desk, due, quoteOf = desk.quoteOf) {
  const taken = due
    .map(({ id, revision }) => ({ order: desk.order(id), revision }))
    .filter(({ order }) => order)
    .sort((a, b) => oldestFirst(a.order, b.order));
  for (const { order, revision } of taken) {
    if (order.revision === revision || isExit(order)) fill(desk, order, quoteOf(order.symbol));
    if (order.revision === revision && isUnfilled(order)) refile(desk, order);
  }
}
