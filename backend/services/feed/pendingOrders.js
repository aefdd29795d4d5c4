import { LRUCache } from 'lru-cache';
import { pendingOrdersOf } from '../../../rules/copying/alerts.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { batchedReads } from '../batchedReads.js';
import { groupBy } from '../groupBy.js';
import { findAll, onlyFields } from './readers.js';

const MASTERS_KEPT = 5000;
const MASTERS_PER_READ = 200;
// Restless: this many changes, with no pause this long between them.
const RESTLESS_CHANGES = 4;
const CALM_AFTER_MS = 3000;

async function readPending(masterIds) {
  const filter = { portfolioId: { $in: masterIds }, ...UNFILLED_ORDERS, type: { $ne: 'market' } };
  const ordersOf = groupBy(await findAll(Order, filter), (order) => order.portfolioId);
  const placers = { _id: { $in: [...ordersOf.keys()] } };
  const masters =
    ordersOf.size > 0 ? await findAll(Portfolio, placers, onlyFields('cash positions')) : [];
  const pendingOf = new Map(
    masters.map((master) => [master._id, pendingOrdersOf(master, ordersOf.get(master._id))]),
  );
  return masterIds.map((id) => pendingOf.get(id) ?? []);
}

/** Masters' unfilled limit and conditional orders, read once for all of their Followers. */
export function createPendingOrders({ bus }, onChange) {
  const read = batchedReads(readPending, MASTERS_PER_READ);
  const recentChanges = new LRUCache({ max: MASTERS_KEPT, ttl: CALM_AFTER_MS });
  const lists = new LRUCache({
    max: MASTERS_KEPT,
    memoMethod(masterId) {
      const list = { masterId, orders: read(masterId), empty: false };
      list.orders.then(
        (orders) => (list.empty = orders.length === 0),
        () => lists.delete(masterId),
      );
      return list;
    },
  });

  function drop(masterId) {
    lists.delete(masterId);
    onChange(masterId);
  }

  bus.on('restingOrderChanged', ({ ids }) => {
    for (const id of ids) {
      recentChanges.set(id, (recentChanges.get(id) ?? 0) + 1);
      drop(id);
    }
  });
  // An unfilled sell is scaled by the Master's position, which a fill changes.
  bus.on('orderFilled', ({ ids }) =>
    ids.filter((id) => lists.peek(id)?.empty === false).forEach(drop),
  );
  bus.on('factsMissed', () => lists.clear());

  return {
    /** {masterId, orders}, where `orders` is a promise. */
    of: (masterId) => lists.memo(masterId),
    /** Whether all of these answers of `of` are still true. */
    stand: (given) => given.every((list) => lists.get(list.masterId) === list),
    isRestless: (masterId) => recentChanges.peek(masterId) >= RESTLESS_CHANGES,
  };
}
