// Buying what the Master already holds. With no original order these are not copied trades, so
// following again earns the Master nothing.

import { availableCash, navOf } from '../desk/portfolio.js';
import { roundDownToLots } from '../fees.js';
import { mulDivFloor } from '../money.js';
import { draftFor, placeOrNote } from './placeCopy.js';
import { fitBuy, sharesToCome } from './planCopy.js';
import { buyAmount } from './sizeBuy.js';
import { qtyAtWeight, valueOf } from './weights.js';

/**
 * The Master's holdings, largest first, each with the `target` that the follow should hold. Without
 * an amount that is the Master's weight of the Follower's cash, and no more than one buy may be.
 */
function targetsOf(desk, follow, master, prices) {
  const portfolio = desk.portfolio(follow.followerId);
  const nav = navOf(master, prices);
  const worth = valueOf(portfolio, follow._id, prices);
  const means = availableCash(portfolio) + worth;

  return master.positions
    .map(({ symbol, qty }) => {
      const price = prices[symbol];
      const byCash = () => Math.min(buyAmount(follow, means), mulDivFloor(means, qty * price, nav));
      const target = follow.amount
        ? qtyAtWeight(qty, worth, nav)
        : roundDownToLots(byCash() / price);
      return { symbol, price, target, weight: (qty * price) / nav };
    })
    .sort((a, b) => b.weight - a.weight);
}

function planHolding(desk, follow, { symbol, price, target }) {
  const held = sharesToCome(desk, follow, symbol);
  if (held > 0 && held >= target) return { note: 'atWeight' };
  return fitBuy(desk, follow, target - held, price);
}

/** What each holding would be bought with on its own: [{symbol, weight, qty | note}]. */
export const planHoldings = (desk, follow, master, prices) =>
  targetsOf(desk, follow, master, prices).map((holding) => ({
    ...holding,
    ...planHolding(desk, follow, holding),
  }));

/** Buys them all. Returns [{symbol, qty, orderId} | {symbol, note}]. */
export const buyHoldings = (desk, follow, master, prices) =>
  targetsOf(desk, follow, master, prices).map((holding) => {
    const { symbol } = holding;
    const plan = planHolding(desk, follow, holding);
    const draft = draftFor(follow, { ...holding, side: 'buy' }, plan.qty);
    const { order, note } = plan.note ? plan : placeOrNote(desk, follow.followerId, draft);
    return order ? { symbol, qty: order.qty, orderId: order._id } : { symbol, note };
  });
