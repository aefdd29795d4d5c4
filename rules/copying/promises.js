// What a follow promises its owner, as checks that the audit and the tests share. Each returns the
// promises that were broken, in words.

import { isSaleUnderWay } from '../desk/exits.js';
import { qtyOf } from '../desk/lots.js';
import { holdingsOf } from '../desk/origins.js';
import { isUnfilled } from '../orders/conditions.js';
import { investedIn } from './protections/budget.js';

/** Whether all that the follow holds must be on sale. */
export const owesSale = (follow) =>
  Boolean(follow.endedAt || (follow.limitActedOn && follow.sellOnLossLimit));

/** `orders` must hold the follow's sells that are unfilled, or that the owner cancelled. */
export function salesLeftUndone(follow, portfolio, orders) {
  if (!owesSale(follow)) return [];
  const isDealtWith = (order) =>
    order.origin === follow._id &&
    isSaleUnderWay(order) &&
    (isUnfilled(order) || (order.reason === 'byOwner' && !follow.endedAt));
  const sales = orders.filter(isDealtWith);
  return holdingsOf(portfolio, follow._id)
    .filter(({ symbol, qty }) => qtyOf(sales.filter((sale) => sale.symbol === symbol)) < qty)
    .map(({ symbol }) => `Follow ${follow._id}: the promised sale of ${symbol} is not under way`);
}

export function budgetPassed(follow, portfolio) {
  const { _id, budget, investedBeforeBudget } = follow;
  const invested = investedIn(portfolio, _id);
  return budget && invested > Math.max(budget, investedBeforeBudget)
    ? [`Follow ${_id}: ${invested} invested with a budget of ${budget}`]
    : [];
}

/** A follow's sell has a `reach` only if the owner placed it, or switched `keepOwnShares` off. */
export function soldUnasked({ _id, origin, lots = [] }, { reach }) {
  const others = qtyOf(lots.filter((lot) => lot.origin !== origin));
  return others > 0 && !reach ? [`Trade ${_id}: sold ${others} shares that it never bought`] : [];
}
