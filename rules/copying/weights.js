// A follow with an amount is the Master's portfolio at the scale of its own value.

import { holdingsOf, originOf } from '../desk/origins.js';
import { navOf } from '../desk/portfolio.js';
import { BOARD_LOT } from '../fees.js';
import { sumOf } from '../lists.js';
import { mulDivRound } from '../money.js';

/** The follow's cash and shares. Never below zero, though more may be on its way out than is left. */
export function valueOf(portfolio, followId, prices) {
  const cash = originOf(portfolio, followId)?.cash ?? 0;
  return Math.max(0, navOf({ cash, positions: holdingsOf(portfolio, followId) }, prices));
}

/** The shares that have the same weight in `value` as `masterQty` in the Master's NAV. */
export const qtyAtWeight = (masterQty, value, masterNav) =>
  masterNav > 0 ? mulDivRound(masterQty, value, masterNav * BOARD_LOT) * BOARD_LOT : 0;

/** The percentage of `amount` that whole lots would put elsewhere than the Master has it. */
export function untrackedPct(amount, master, prices) {
  const nav = navOf(master, prices);
  const misplaced = ({ symbol, qty }) =>
    Math.abs(qtyAtWeight(qty, amount, nav) - (qty * amount) / nav) * prices[symbol];
  return (100 * sumOf(master.positions, misplaced)) / amount;
}
