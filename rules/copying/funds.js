// Adding to a follow's amount, and taking from it.

import { sharesToProtect } from '../desk/exits.js';
import { holdingsOf, originOf } from '../desk/origins.js';
import { spendableCash } from '../desk/portfolio.js';
import { BOARD_LOT, orderTotals, roundDownToLots } from '../fees.js';
import { sumOf } from '../lists.js';
import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { withStake } from './marks.js';
import { buyHoldings } from './mirror.js';
import { cancelBuys } from './placeCopy.js';
import { copyRefOf, keepFollow } from './terms.js';
import { valueOf } from './weights.js';

const NO_SALE = { fee: 0, net: 0 };
const totalsOf = ({ qty, price }) => (qty > 0 ? orderTotals('sell', qty, price) : NO_SALE);
const proceedsOf = (sales) => sumOf(sales, (sale) => totalsOf(sale).net);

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
    if (totalsOf(holding).net > 0) unsold.push(holding);
    underWay.push({ ...holding, qty: held - qty });
  }
  const coming = cash + proceedsOf(underWay);
  const most = Math.max(0, cash, coming + proceedsOf(unsold));
  if (amount > most) {
    throw new Refusal('fundsTooMuch', { field: 'amountThb', params: { most: bahtText(most) } });
  }
  return amount > Math.max(cash, coming) ? inProportion(unsold, amount - coming) : [];
}

/** Returns the fees that its sales will cost. */
function takeOut(desk, follow, amount, prices) {
  const { _id, followerId } = follow;
  const sales = salesToRaise(desk, follow, amount, prices);
  if (amount > spendableCash(desk.portfolio(followerId), _id)) cancelBuys(desk, follow, 'fundsOut');
  const copy = copyRefOf(follow);
  desk.setAside(followerId, copy, -amount);
  for (const { symbol, qty } of sales) {
    desk.promiseSale(followerId, { symbol, qty, source: 'copy', copy });
  }
  return sumOf(sales, (sale) => totalsOf(sale).fee);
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
  const cost = amount < 0 ? takeOut(desk, follow, -amount, prices) : 0;
  if (amount > 0) {
    desk.setAside(portfolio._id, copyRefOf(follow), amount);
    if (master && follow.active && !follow.paused) buyHoldings(desk, follow, master, prices);
  }
  const value = valueOf(portfolio, follow._id, prices);
  return keepFollow(desk, follow, withStake(desk, follow, { value, prices, cost }));
}
