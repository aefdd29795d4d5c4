import { triggerOf } from '../../../rules/orders/conditions.js';

// The book knows an order by one string, the least memory that can name it, its owner and its terms.
const refOf = (order) => [order.portfolioId, order._id, order.revision].join(' ');

export const ownerOfRef = (ref) => ref.slice(0, ref.indexOf(' '));

export function readRef(ref) {
  const [owner, id, revision] = ref.split(' ');
  return { owner, id, revision: Number(revision) };
}

/** All that the book needs of an order. */
export function bookEntryOf(order) {
  const entry = { ref: refOf(order), symbol: order.symbol, expiresAt: +order.expiresAt };
  const trigger = triggerOf(order);
  for (const name in trigger) if (trigger[name] != null) entry[name] = trigger[name];
  return entry;
}
