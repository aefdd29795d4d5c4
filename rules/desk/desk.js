// The desk is the one way to place, change and settle orders. It works on plain objects, with no
// I/O and no clock, and writes what it changed into `journal` for its caller to store.

import { isUnfilled } from '../orders/conditions.js';
import { cancel, cancelAll } from './cancelling.js';
import { expire } from './closing.js';
import { payDividends } from './dividends.js';
import { promiseSale, promiseSales } from './exits.js';
import { amendOrder, notify, openJournal } from './journal.js';
import { sharesFor } from './lots.js';
import { dropShortfall, freeCash, openOrigin, setAside } from './origins.js';
import { edit, place } from './placing.js';
import { DEFAULT_POINT_RULES } from '../pointRules.js';
import { awardCopyPoints, awardPoints } from './points.js';
import { releaseOrigin } from './releasing.js';
import { reset } from './reset.js';
import { fill, fillAll, settle } from './settling.js';

const ACTIONS = Object.entries({
  place,
  edit,
  amend: amendOrder,
  cancel,
  cancelAll,
  expire,
  fill,
  fillAll,
  settle,
  promiseSale,
  promiseSales,
  sharesFor,
  openOrigin,
  setAside,
  dropShortfall,
  freeCash,
  releaseOrigin,
  payDividends,
  reset,
  awardPoints,
  awardCopyPoints,
  notify,
});

/**
 * Portfolios and orders are changed in place, beginning with any of the `payouts` that they are
 * owed. `orders` must hold the unfilled orders that an action may affect: those in the same symbol
 * for a sale or a fill, and all of them for a reset or the end of an origin.
 * A replay may move `desk.now` and `desk.tickSeq` on between actions.
 */
export function createDesk({ portfolios, orders = [], payouts, ...setting }) {
  const portfolioById = new Map(portfolios.map((portfolio) => [portfolio._id, portfolio]));
  const orderById = new Map();
  const ordersByOwner = new Map();

  const desk = {
    // now, quoteOf, calendar and newId have no default.
    tickSeq: 0,
    stale: false,
    pointRules: DEFAULT_POINT_RULES,
    ...setting,
    portfolios,
    journal: openJournal(),

    portfolio: (id) => portfolioById.get(id),
    order: (id) => orderById.get(id),

    /** The portfolio, marked as changed. */
    touch(id) {
      desk.journal.portfolios.add(portfolioById.get(id));
      return portfolioById.get(id);
    },

    /** Takes in stored orders, and returns the desk's own copy of each. */
    track(stored) {
      return stored.map((order) => {
        if (orderById.has(order._id)) return orderById.get(order._id);
        orderById.set(order._id, order);
        if (!ordersByOwner.has(order.portfolioId)) ordersByOwner.set(order.portfolioId, []);
        ordersByOwner.get(order.portfolioId).push(order);
        return order;
      });
    },

    /** Oldest first. Finished orders are dropped here, so that a long replay never walks them. */
    unfilledOf(id) {
      const unfilled = (ordersByOwner.get(id) ?? []).filter(isUnfilled);
      ordersByOwner.set(id, unfilled);
      return [...unfilled.sort((a, b) => a.seq - b.seq)];
    },
  };

  for (const [name, action] of ACTIONS) desk[name] = (...args) => action(desk, ...args);
  desk.track(orders);
  desk.payDividends(payouts);
  return desk;
}
