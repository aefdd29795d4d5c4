import { createDesk } from '../../../rules/desk/desk.js';
import { newId } from '../../models/ids.js';
import { BY_KEY, BY_STATUS, Order, UNFILLED_ORDERS } from '../../models/Order.js';

const WHOLE_RESULT = 100_000;

/** A desk on stored portfolios. Its `storage` is the transaction in which they were read. */
export function openStoredDesk({ market }, { portfolios, session, publish, pointRules }) {
  // Naming the index spares MongoDB a trial of each, which costs more than a batch's read.
  async function loadOrders(filter, hint) {
    const found = Order.collection.find(filter, { session, hint, batchSize: WHOLE_RESULT });
    return desk.track(await found.toArray());
  }

  const storage = {
    session,
    publish,
    loadOrders,
    owed: [],

    /** Records work for the engine to finish once this transaction has committed. */
    owe: (kind, queue, payload) => storage.owed.push({ _id: newId(), kind, queue, payload }),

    /** Puts these portfolios' unfilled orders on the desk, all of them or those in `symbols`. */
    loadUnfilled: (owners, symbols) =>
      loadOrders(
        {
          portfolioId: { $in: [owners].flat() },
          ...UNFILLED_ORDERS,
          ...(symbols && { symbol: { $in: [symbols].flat() } }),
        },
        BY_STATUS,
      ),

    /** The orders that these portfolios have already placed under any of these keys. */
    findByKeys: (owners, keys) =>
      loadOrders({ portfolioId: { $in: [owners].flat() }, key: { $in: [keys].flat() } }, BY_KEY),
  };

  const desk = createDesk({
    portfolios,
    now: market.now(),
    tickSeq: market.seq,
    payouts: market.state.payouts,
    stale: market.isStale(),
    quoteOf: market.quote,
    calendar: market.calendar,
    newId,
    pointRules,
    storage,
  });
  return desk;
}
