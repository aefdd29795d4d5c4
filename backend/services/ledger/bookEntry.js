import { triggerOf } from '../../../rules/orders/conditions.js';

/** All that the engine's book needs of an order. */
export function bookEntryOf(order) {
  const { _id: id, portfolioId: owner, revision, symbol, expiresAt, copy } = order;
  const entry = { id, owner, revision, symbol, expiresAt };
  if (copy) entry.masterId = copy.masterId;
  const trigger = triggerOf(order);
  for (const name in trigger) if (trigger[name] != null) entry[name] = trigger[name];
  return entry;
}
