// Adding to a follow's amount, and taking from it.

import { isSaleUnderWay, sharesToProtect } from '../desk/exits.js';
import { holdingsOf, originOf } from '../desk/origins.js';
import { navOf, spendableCash } from '../desk/portfolio.js';
import { BOARD_LOT, orderTotals, roundDownToLots } from '../fees.js';
import { sumOf } from '../lists.js';
import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { withStake } from './marks.js';
import { buyHoldings } from './mirror.js';
import { cancelBuys, unfilledOf } from './placeCopy.js';
import { copyRefOf, keepFollow } from './terms.js';

const netOf = ({ qty, price }) => (qty > 0 ? orderTotals('sell', qty, price).net : 0);
const proceedsOf = (sales) => sumOf(sales, netOf);

/** The same part of each holding, rounded down, and then single lots until `needed` comes in. */
function inProportion(holdings, needed) {
  const part = Math.max(0, needed) / proceedsOf(holdings);
  const sales = holdings.map((held) => ({ ...held, held, qty: roundDownToLots(held.qty * part) }));
  const lag = ({ held, qty }) => held.qty * part - qty;
  while (proceedsOf(sales) < needed) {
    const [furthest] = sales
      .filter(({ held, qty }) => qty < held.qty)
      .sort((a, b) => lag(b) - lag(a));
    furthest.qty += BOARD_LOT;
  }
  return sales.filter(({ qty }) => qty > 0);
}

/** The sales that let `amount` be taken out, or a Refusal if even selling all would not. */
function salesToRaise(desk, follow, amount, prices) {
  const portfolio = desk.portfolio(follow.followerId);
  const { cash } = originOf(portfolio, follow._id);
  const [unsold, underWay] = [[], []];
  for (const { symbol, qty: held } of holdingsOf(portfolio, follow._id)) {
    const qty = sharesToProtect(desk, portfolio, { symbol, origin: follow._id });
    const holding = { symbol, qty, price: prices[symbol] };
    if (netOf(holding) > 0) unsold.push(holding);
    underWay.push({ ...holding, qty: held - qty });
  }
  const coming = cash + proceedsOf(underWay);
  const most = Math.max(0, cash, coming + proceedsOf(unsold));
  if (amount > most) {
    throw new Refusal('fundsTooMuch', { field: 'amountThb', params: { most: bahtText(most) } });
  }
  return amount > Math.max(cash, coming) ? inProportion(unsold, amount - coming) : [];
}

function takeOut(desk, follow, amount, prices) {
  const { _id, followerId } = follow;
  const sales = salesToRaise(desk, follow, amount, prices);
  if (amount > spendableCash(desk.portfolio(followerId), _id)) cancelBuys(desk, follow, 'fundsOut');
  const copy = copyRefOf(follow);
  desk.setAside(followerId, copy, -amount);
  for (const { symbol, qty } of sales) {
    desk.promiseSale(followerId, { symbol, qty, source: 'copy', copy });
  }
}

/** Money that is on its way out stays at work until the shares that raise it are sold. */
function restaked(desk, follow, prices) {
  const portfolio = desk.portfolio(follow.followerId);
  const { cash } = originOf(portfolio, follow._id);
  const positions = holdingsOf(portfolio, follow._id);
  const value = navOf({ cash: Math.max(0, cash), positions }, prices);
  return withStake(desk, { ...follow, raising: cash < 0 }, { value, prices });
}

/**
 * Adds `amount`, which a running follow invests at once, or takes it out if negative. `master` is
 * the Master's portfolio. Returns the follow.
 */
export function moveFunds(desk, follow, amount, { master, market: { prices } }) {
  const portfolio = desk.portfolio(follow.followerId);
  if (!follow.amount) throw new Refusal('followHasNoAmount', { status: 409 });
  if (originOf(portfolio, follow._id).cash == null) {
    throw new Refusal('amountFreed', { status: 409 });
  }
  if (amount < 0) takeOut(desk, follow, -amount, prices);
  if (amount > 0) {
    desk.setAside(portfolio._id, copyRefOf(follow), amount);
    if (master && follow.active && !follow.paused) buyHoldings(desk, follow, master, prices);
  }
  return keepFollow(desk, follow, restaked(desk, follow, prices));
}

/** The origins of follows that are raising cash, in the portfolios that this desk has changed. */
export const raisingFollows = ({ journal }) =>
  [...journal.portfolios].flatMap(({ origins }) =>
    origins.filter(({ terms, closing }) => terms?.raising && !closing),
  );

/**
 * A withdrawal is over when its sales are, on a desk that holds the Follower's unfilled orders. If
 * they were cancelled or brought in too little, that much less has been taken out.
 */
export function finishRaising(desk, follow, prices) {
  const { _id, followerId } = follow;
  if (unfilledOf(desk, follow, 'sell').some(isSaleUnderWay)) return;
  desk.dropShortfall(followerId, _id);
  const wasFreed = originOf(desk.portfolio(followerId), _id).cash == null;
  keepFollow(
    desk,
    follow,
    wasFreed ? { ...follow, raising: false } : restaked(desk, follow, prices),
  );
}
