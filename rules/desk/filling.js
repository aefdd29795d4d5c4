// Filling an order that has triggered. There are no partial fills, except that a copied buy and a
// protective sale shrink to what fits.

import { affordableQty, orderTotals } from '../fees.js';
import { BASIS_POINTS, exitKindOf, rulesOf } from '../orders/kinds.js';
import { shortfallOf } from '../orders/validation.js';
import { finish } from './closing.js';
import { fitCopiedBuy } from './copiedBuys.js';
import { armExitOf, clearWayFor, reviewExits, sharesToProtect } from './exits.js';
import { amendOrder, creditMaster, notifyOfOrder } from './journal.js';
import { addToLot, sellFromLots } from './lots.js';
import { meansFor } from './means.js';
import { awardFillPoints } from './points.js';
import { nextSeq, originOf, positionOf } from './portfolio.js';
import { bookBuy, bookSell } from './positions.js';
import { afterSaleEnded } from './releasing.js';

const KEPT_ON_TRADE = ['origin', 'exit', 'note', 'why', 'sourceRef', 'sourceName'];

/** {qty} to fill at this price, or the {reason} why none. */
function sizeFill(desk, portfolio, order, price) {
  const means = meansFor(desk, portfolio, order);
  let { qty } = order;
  if (rulesOf(order).protects) {
    means.shares = sharesToProtect(desk, portfolio, order);
    qty = Math.min(qty, means.shares) || qty;
  } else if (order.copy && order.side === 'buy') {
    const allowed = fitCopiedBuy(desk, order, price);
    if (allowed.reason) return allowed;
    qty = Math.min(allowed.qty, affordableQty(means.cash, price)) || allowed.qty;
  }
  return { qty, reason: shortfallOf({ side: order.side, qty }, price, means) };
}

/** Which part of an exit this price has set off. */
function exitFired({ kind, stopLoss }, price) {
  if (kind === 'bracket') return price <= stopLoss ? 'stopLoss' : 'takeProfit';
  return kind === 'trailing' ? kind : null;
}

function countCopy(desk, portfolio, { side, qty, price }, copy) {
  creditMaster(desk, copy, { copies: 1 });
  const origin = originOf(portfolio, copy.followId);
  if (!origin) return;
  const worse = (price - copy.masterPrice) * (side === 'buy' ? 1 : -1);
  origin.copies += 1;
  origin.priceGap += worse * qty;
  origin.gapBps += Math.round((worse * BASIS_POINTS) / copy.masterPrice);
}

function bookTrade(desk, portfolio, order) {
  const { symbol, side, qty, fillPrice: price, fee, source } = order;
  const trade = {
    _id: desk.newId(),
    orderId: order._id,
    portfolioId: portfolio._id,
    epoch: portfolio.epoch,
    seq: nextSeq(portfolio),
    tickSeq: desk.tickSeq,
    symbol,
    side,
    qty,
    price,
    fee,
    source,
    positionBefore: positionOf(portfolio, symbol)?.qty ?? 0,
    at: desk.now,
  };
  for (const field of KEPT_ON_TRADE) if (order[field] != null) trade[field] = order[field];

  if (side === 'buy') {
    bookBuy(portfolio, trade);
    addToLot(desk, portfolio, trade, qty * price + fee);
  } else {
    trade.lots = sellFromLots(desk, portfolio, order, trade);
    trade.realizedPnl = bookSell(portfolio, trade);
    amendOrder(desk, order, { realizedPnl: trade.realizedPnl });
  }
  if (order.copy && order.sourceRef) countCopy(desk, portfolio, trade, order.copy);
  desk.journal.trades.push(trade);
  return trade;
}

export function reject(desk, order, reason, trigger) {
  finish(desk, order, { status: 'rejected', reason, trigger });
  notifyOfOrder(desk, order, 'orderRejected');
  afterSaleEnded(desk, order);
}

/** A promise outlasts a lack of cash for the fee, and an exit a sale under way of all its shares. */
const triesAgain = ({ kind }, reason) =>
  kind === 'promised' ? reason === 'cannotCoverFee' : reason === 'insufficientShares';

/** Fills at the quote's last. Returns the trade, or null when the order does not fit. */
export function execute(desk, order, { last: price, volume }) {
  const portfolio = desk.portfolio(order.portfolioId);
  const { protects, notice } = rulesOf(order);
  const trigger = order.trigger ?? { price, volume };
  const { qty, reason } = sizeFill(desk, portfolio, order, price);
  if (reason) {
    if (!(protects && triesAgain(order, reason))) reject(desk, order, reason, trigger);
    return null;
  }

  if (protects) clearWayFor(desk, portfolio._id, order, qty);
  const exit = exitFired(order, price);
  finish(desk, order, {
    status: 'filled',
    fillPrice: price,
    fee: orderTotals(order.side, qty, price).fee,
    ...(order.type !== 'market' && { trigger }),
    ...(qty !== order.qty && { qty, requestedQty: order.qty }),
    ...(exit && { exit }),
  });
  const trade = bookTrade(desk, portfolio, order);

  awardFillPoints(desk, portfolio);
  if (notice) notifyOfOrder(desk, order, notice);
  if (order.side === 'buy' && exitKindOf(order)) armExitOf(desk, order);
  reviewExits(desk, portfolio, order.symbol);
  afterSaleEnded(desk, order);
  return trade;
}
