import { holdingsOf } from '../../desk/origins.js';
import { affordableQty } from '../../fees.js';
import { sumOf } from '../../lists.js';

/** What a follow's holdings cost, fees included. A sell frees its part again. */
export const investedIn = (portfolio, followId) =>
  sumOf(holdingsOf(portfolio, followId), (holding) => holding.cost);

/** What is left of the budget once these unfilled buys have had their part, or null for no budget. */
export function budgetLeft(follow, portfolio, buys = []) {
  if (!follow.budget) return null;
  const inUse = investedIn(portfolio, follow._id) + sumOf(buys, (buy) => buy.heldCash);
  return Math.max(0, follow.budget - inUse);
}

export const qtyWithin = (left, price) => (left === null ? Infinity : affordableQty(left, price));
