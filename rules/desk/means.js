import { lotsFor, qtyOf, sellsBeside, sharesFor } from './lots.js';
import { availableCash, originOf } from './portfolio.js';

function cashFor(portfolio, { side, origin: id, heldCash = 0 }) {
  const common = availableCash(portfolio) + heldCash;
  const origin = originOf(portfolio, id);
  if (origin?.cash == null) return common;
  const own = Math.max(0, origin.cash - origin.heldCash + heldCash);
  // A sale needs cash only when it is worth less than its fee, and then either purse will do.
  return side === 'buy' ? own : Math.max(own, common);
}

/** What a draft or an order may use, for `checkOrder`: its own hold and what no other holds. */
export function meansFor(desk, portfolio, order) {
  const cash = cashFor(portfolio, order);
  if (order.side === 'buy') return { cash, shares: 0 };
  return {
    cash,
    shares: sharesFor(desk, portfolio._id, order).free,
    owned: qtyOf(lotsFor(portfolio, order)),
    holder: sellsBeside(desk, portfolio._id, order).pop(),
  };
}
