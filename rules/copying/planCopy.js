// How much of a Master's fill a Follower copies, or why none of it. These only read the desk.
//
//   fill    {symbol, side, qty, price, positionBefore, masterNav}
//   prices  {SYMBOL: last}

import { sharesToProtect } from '../desk/exits.js';
import { qtyOf } from '../desk/lots.js';
import { lotOf, originOf, OWN } from '../desk/origins.js';
import { positionOf, spendableCash } from '../desk/portfolio.js';
import { affordableQty } from '../fees.js';
import { unfilledOf } from './placeCopy.js';
import { budgetLeft, qtyWithin } from './protections/budget.js';
import { reachedLossLimit } from './protections/lossLimit.js';
import { highestCopyPrice } from './protections/priceMove.js';
import { sizeBuy } from './sizeBuy.js';
import { sellsOut, sizeSell } from './sizeSell.js';
import { qtyAtWeight, valueOf } from './weights.js';

export const budgetLeftOn = (desk, follow) =>
  budgetLeft(follow, desk.portfolio(follow.followerId), unfilledOf(desk, follow, 'buy'));

/** The shares that the follow will hold once its market orders have filled. */
export function sharesToCome(desk, follow, symbol) {
  const position = positionOf(desk.portfolio(follow.followerId), symbol);
  const ordered = (side) =>
    qtyOf(
      unfilledOf(desk, follow, side).filter(
        (order) => order.symbol === symbol && order.type === 'market',
      ),
    );
  return Math.max(0, (lotOf(position, follow._id)?.qty ?? 0) - ordered('sell')) + ordered('buy');
}

/** What a follow with an amount should hold after the Master's fill. */
function targetOf(desk, follow, { side, qty, positionBefore, masterNav }, prices) {
  const value = valueOf(desk.portfolio(follow.followerId), follow._id, prices);
  const masterQty = Math.max(0, positionBefore + (side === 'buy' ? qty : -qty));
  return qtyAtWeight(masterQty, value, masterNav);
}

/** Steps `wanted` down to the follow's cash and budget. `short` says that cash held it back. */
export function fitBuy(desk, follow, wanted, price) {
  if (follow.halted) return { note: 'lossLimit' };
  const cash = spendableCash(desk.portfolio(follow.followerId), follow._id);
  const paidFor = Math.min(wanted, affordableQty(cash, price));
  const short = Boolean(follow.amount) && paidFor < wanted && { short: true };
  if (paidFor === 0) return { note: short ? 'fundsUsed' : 'tooSmall', ...short };
  const qty = Math.min(paidFor, qtyWithin(budgetLeftOn(desk, follow), price));
  return qty > 0 ? { qty, ...short } : { note: 'budgetUsed' };
}

/** `price` is what the desk would hold cash at. */
function buyPlan(desk, follow, fill, prices, price) {
  if (!follow.amount) {
    const cash = spendableCash(desk.portfolio(follow.followerId), follow._id);
    return fitBuy(desk, follow, sizeBuy(follow, cash, fill.price), price);
  }
  const held = sharesToCome(desk, follow, fill.symbol);
  const wanted = targetOf(desk, follow, fill, prices) - held;
  return wanted <= 0 && held > 0 ? { note: 'atWeight' } : fitBuy(desk, follow, wanted, price);
}

/** Which shares an automatic sell may take, as the desk puts it. */
export const reachOf = (follow) => (follow.keepOwnShares ? undefined : 'own');

function sellPlan(desk, follow, fill, prices, carried) {
  const { _id: origin, followerId } = follow;
  const { symbol } = fill;
  const { unsold, free } = desk.sharesFor(followerId, { symbol, origin, reach: reachOf(follow) });
  if (unsold === 0) {
    const position = positionOf(desk.portfolio(followerId), symbol);
    if (lotOf(position, origin)) return { note: 'sharesHeld' };
    return { note: follow.keepOwnShares && lotOf(position, OWN) ? 'ownShares' : 'noHolding' };
  }
  if (follow.amount) {
    const qty = unsold - targetOf(desk, follow, fill, prices);
    return qty > 0 ? { qty, free } : { note: 'atWeight' };
  }
  const { qty, carry } = sizeSell(unsold, fill, carried);
  return qty > 0 ? { qty, free, carry } : { note: 'tooSmall', carry };
}

/** An ordinary sell leaves alone the shares that an open order holds. */
function leavingHeld({ free, ...plan }) {
  if (plan.note) return plan;
  return free > 0 ? { ...plan, qty: Math.min(plan.qty, free) } : { note: 'sharesHeld' };
}

/** What "Copy now" suggests: {qty}, {note} or, for the Follower's own shares, both. */
export function suggestCopy(desk, follow, fill, prices) {
  if (fill.side === 'buy') return buyPlan(desk, follow, fill, prices, fill.price);
  const plan = leavingHeld(sellPlan(desk, follow, fill, prices));
  if (plan.note !== 'ownShares') return plan;
  const own = desk.sharesFor(follow.followerId, { symbol: fill.symbol, origin: OWN });
  return { ...plan, qty: Math.min(sizeSell(own.unsold, fill).qty, own.free) };
}

/** An automatic copy: {qty} to order at market, or the {note} that says why it is skipped. */
export function planCopy(desk, follow, fill, prices) {
  const portfolio = desk.portfolio(follow.followerId);
  if (follow.paused) return { note: 'paused' };
  if (fill.side === 'sell') {
    const sale = { symbol: fill.symbol, origin: follow._id, reach: reachOf(follow) };
    // Selling out is a promised sale, which clears its own way.
    const all = sellsOut(fill) ? sharesToProtect(desk, portfolio, sale) : 0;
    if (all > 0) return { qty: all, carry: 0 };
    const carried = originOf(portfolio, follow._id).carry?.[fill.symbol];
    return leavingHeld(sellPlan(desk, follow, fill, prices, carried));
  }
  const price = prices[fill.symbol];
  if (follow.halted || reachedLossLimit(follow, portfolio, prices)) return { note: 'lossLimit' };
  if (price > highestCopyPrice(follow, fill.price)) return { note: 'priceMoved' };
  return buyPlan(desk, follow, fill, prices, price);
}
