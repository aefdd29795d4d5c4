import { orderTotals } from '../fees.js';
import { mulDivRound } from '../money.js';

export const costOf = (holding, qty) => mulDivRound(holding.cost, qty, holding.qty);

/** What selling `qty` of a holding `{qty, cost}` at `price` would realise, after both fees. */
export const saleProfit = (holding, qty, price) =>
  orderTotals('sell', qty, price).net - costOf(holding, qty);
