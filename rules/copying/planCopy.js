// How much of a Master's trade a Follower copies, or why none of it.
//
//   follow     {_id, allocationPct, perTradeCap} and, where set, pausedBy, lossLimit, budget,
//              maxPriceMoveBps, keepOwnShares. Money in satang.
//   fill       {symbol, side, qty, price, positionBefore}: the Master's trade
//   prices     {SYMBOL: last}
//   unsettled  the portfolio's copy orders that have yet to fill

import { availableCash, availableQty, positionOf } from '../desk/portfolio.js';
import { qtyWithinBudget } from './protections/budget.js';
import { reachedLossLimit } from './protections/lossLimit.js';
import { priceMovedTooFar } from './protections/priceMove.js';
import { sizeBuy } from './sizeBuy.js';
import { sharesAtStake, sizeSell } from './sizeSell.js';

function buyPlan({ follow, portfolio, fill, unsettled }) {
  const wanted = sizeBuy(follow, availableCash(portfolio), fill.price);
  if (wanted === 0) return { note: 'tooSmall' };
  const qty = Math.min(wanted, qtyWithinBudget(follow, portfolio, unsettled, fill.price));
  return qty > 0 ? { qty } : { note: 'budgetUsed' };
}

function sellPlan({ follow, portfolio, fill, unsettled }) {
  const position = positionOf(portfolio, fill.symbol);
  if (!position) return { note: 'noHolding' };
  const sells = unsettled.filter(({ side, symbol }) => side === 'sell' && symbol === fill.symbol);
  const shares = sharesAtStake(follow, position, sells);
  if (shares === 0) return { note: 'noHolding' };
  const wanted = sizeSell(follow, shares, fill);
  if (wanted === 0) return { note: 'tooSmall' };
  const qty = Math.min(wanted, availableQty(portfolio, fill.symbol));
  return qty > 0 ? { qty } : { note: 'sharesHeld' };
}

/** The size alone, {qty} or {note}: what "Copy now" suggests. */
export const sizeCopy = ({ unsettled = [], ...copy }) =>
  (copy.fill.side === 'buy' ? buyPlan : sellPlan)({ ...copy, unsettled });

/** An automatic copy: {qty} to order at market, or the {note} that says why it is skipped. */
export function planCopy(copy) {
  const { follow, portfolio, fill, prices } = copy;
  if (follow.pausedBy === 'owner') return { note: 'paused' };
  if (follow.pausedBy === 'lossLimit' || reachedLossLimit(follow, portfolio, prices)) {
    return { note: 'lossLimit' };
  }
  if (fill.side === 'buy' && priceMovedTooFar(follow, fill.price, prices[fill.symbol])) {
    return { note: 'priceMoved' };
  }
  return sizeCopy(copy);
}

/** A sell cannot be sized until the same follow's earlier buy of that share has settled. */
export const waitsForBuy = (follow, fill, unsettled) =>
  fill.side === 'sell' &&
  unsettled.some(
    ({ side, symbol, copy }) =>
      side === 'buy' && symbol === fill.symbol && copy.followId === follow._id,
  );
