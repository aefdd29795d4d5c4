// Which shares a sale takes. Lots are kept in the order that a sale by hand takes them: own, then
// strategies', then follows', oldest first. A sale with an origin takes that origin's alone, unless
// its `reach` is 'own' (then all that are not copied) or 'all'.

import { sumOf } from '../lists.js';
import { mulDivRound } from '../money.js';
import { SOURCES } from '../orders/conditions.js';
import { rulesOf } from '../orders/kinds.js';
import { sharesHeldBy } from './holds.js';
import { creditMaster } from './journal.js';
import { keepInOrigin, lotOf } from './origins.js';
import { availableQty, originOf, positionOf } from './portfolio.js';
import { removeShares } from './positions.js';

export const REACHES = ['own', 'all'];

export const qtyOf = (items) => sumOf(items, ({ qty }) => qty);

function inReach(portfolio, lots, { origin, reach }) {
  if (!origin) return lots;
  const reaches = (lot) =>
    reach === 'all' || (reach === 'own' && originOf(portfolio, lot.origin).source !== 'copy');
  return [
    ...lots.filter((lot) => lot.origin === origin),
    ...lots.filter((lot) => lot.origin !== origin && reaches(lot)),
  ];
}

/** Open sells claim their shares in this order, so that none takes what another cannot do without. */
const byClaim = (a, b) => REACHES.indexOf(a.reach) - REACHES.indexOf(b.reach) || a.seq - b.seq;

/** Takes up to `qty` from the lots in turn, and returns [{origin, qty}] for what each gave. */
function draw(lots, qty) {
  let left = qty;
  return lots.flatMap((lot) => {
    const taken = Math.min(left, lot.qty);
    lot.qty -= taken;
    left -= taken;
    return taken > 0 ? { origin: lot.origin, qty: taken } : [];
  });
}

/** The open sells that hold shares beside this sale, oldest first. */
export const sellsBeside = (desk, portfolioId, sale) =>
  desk
    .unfilledOf(portfolioId)
    .filter(
      (other) => other.symbol === sale.symbol && other._id !== sale._id && sharesHeldBy(other),
    );

const copyOfLots = (portfolio, symbol) =>
  (positionOf(portfolio, symbol)?.lots ?? []).map((lot) => ({ ...lot }));

/** How many shares each of these sales of one symbol would find, if they came one after another. */
export function soldInTurn(portfolio, sales) {
  const lots = copyOfLots(portfolio, sales[0]?.symbol);
  return sales.map((sale) => qtyOf(draw(inReach(portfolio, lots, sale), sale.qty)));
}

/** Copies of the lots that a sale may take, in order, less what `others` have a claim on. */
export function lotsFor(portfolio, sale, others = []) {
  const lots = copyOfLots(portfolio, sale.symbol);
  // A sell by hand claims no lot: any shares that are left will do for it.
  for (const other of others.filter(({ origin }) => origin).sort(byClaim)) {
    draw(inReach(portfolio, lots, other), other.qty);
  }
  return inReach(portfolio, lots, sale);
}

/**
 * For a sale `{symbol, origin, reach}`: the shares in its reach that automation has left `unsold`,
 * and how many of those are `free` of any open sell's hold.
 */
export function sharesFor(desk, portfolioId, sale) {
  const portfolio = desk.portfolio(portfolioId);
  const unsold = qtyOf(lotsFor(portfolio, sale, sellsBeside(desk, portfolioId, sale)));
  const held = sharesHeldBy(sale);
  const free = Math.min(unsold, availableQty(portfolio, sale.symbol) + held);
  return { unsold, free: Math.max(held, free) };
}

export function addToLot(desk, portfolio, { symbol, qty, fee, origin: id }, cost) {
  const position = positionOf(portfolio, symbol);
  if (!lotOf(position, id)) {
    const rank = (lot) => SOURCES.indexOf(originOf(portfolio, lot.origin).source);
    position.lots.push({ origin: id, qty: 0, cost: 0 });
    position.lots.sort((a, b) => rank(a) - rank(b) || (a.origin < b.origin ? -1 : 1));
  }
  const [lot, origin] = [lotOf(position, id), originOf(portfolio, id)];
  lot.qty += qty;
  lot.cost += cost;
  origin.fees += fee;
  keepInOrigin(origin, -cost);
  creditMaster(desk, origin, { symbol, shares: qty, cash: -cost });
}

/** Returns the profit that the origin realises. */
export function takeFromLot(desk, portfolio, { symbol, qty, fee, origin: id }, proceeds) {
  const position = positionOf(portfolio, symbol);
  const origin = originOf(portfolio, id);
  const profit = proceeds - removeShares(lotOf(position, id), qty);
  position.lots = position.lots.filter((lot) => lot.qty > 0);
  origin.fees += fee;
  origin.realizedPnl += profit;
  keepInOrigin(origin, proceeds);
  creditMaster(desk, origin, { symbol, shares: -qty, cash: proceeds });
  return profit;
}

/** Shares a sale and its fee out among the lots. Returns [{origin, qty, fee, realizedPnl}]. */
export function sellFromLots(desk, portfolio, order, { symbol, qty, price, fee }) {
  const hadClaim = order.origin && rulesOf(order).status === 'open';
  const others = sellsBeside(desk, portfolio._id, order);
  const ahead = hadClaim ? others.filter((other) => byClaim(other, order) < 0) : others;
  const lots = lotsFor(portfolio, order, ahead);
  let [qtyLeft, feeLeft] = [qty, fee];
  return draw(lots, qty).map((drawn) => {
    const part = { ...drawn, fee: mulDivRound(feeLeft, drawn.qty, qtyLeft) };
    qtyLeft -= part.qty;
    feeLeft -= part.fee;
    const proceeds = part.qty * price - part.fee;
    return { ...part, realizedPnl: takeFromLot(desk, portfolio, { ...part, symbol }, proceeds) };
  });
}
