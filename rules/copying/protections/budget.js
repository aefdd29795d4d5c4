import { affordableQty, orderTotals } from '../../fees.js';
import { sumOf } from '../../lists.js';
import { copiedHoldings } from '../holdings.js';

/** What a follow's holdings cost, fees included, plus its buys that have yet to fill. */
export function budgetInUse(follow, portfolio, unsettled = []) {
  const buys = unsettled.filter(({ side, copy }) => side === 'buy' && copy.followId === follow._id);
  return (
    sumOf(copiedHoldings(portfolio, follow._id), (holding) => holding.cost) +
    sumOf(buys, ({ qty, copy }) => orderTotals('buy', qty, copy.masterPrice).net)
  );
}

/** The most shares that fit in what is left of the budget. A sell frees its part again. */
export const qtyWithinBudget = (follow, portfolio, unsettled, price) =>
  follow.budget
    ? affordableQty(follow.budget - budgetInUse(follow, portfolio, unsettled), price)
    : Infinity;
