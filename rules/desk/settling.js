import { affordableQty, orderTotals } from '../fees.js';
import { hasExitPrices, isExit, isUnfilled } from '../orders/conditions.js';
import { shortfallOf } from '../orders/validation.js';
import { expire, finish } from './closing.js';
import { addToLot, countCopy, takeFromLots } from './copiedLots.js';
import { armExitOf, clearWayFor, endExitsAfter } from './exits.js';
import { sharesHeldBy } from './holds.js';
import { notifyOfOrder } from './journal.js';
import { awardFillPoints } from './points.js';
import { meansOf, nextSeq, positionOf } from './portfolio.js';
import { bookBuy, bookSell } from './positions.js';

/** What the order may use: its own hold and whatever no other order holds. */
function meansFor(portfolio, order) {
  const { cash, shares, owned } = meansOf(portfolio, order.symbol);
  return {
    cash: cash + order.heldCash,
    shares: isExit(order) ? owned : shares + sharesHeldBy(order),
  };
}

/** There are no partial fills, except that a copied buy and an exit shrink to what fits. */
function qtyToFill(order, price, means) {
  const isCopiedBuy = order.source === 'copy' && order.side === 'buy';
  if (isCopiedBuy) return Math.min(order.qty, affordableQty(means.cash, price)) || order.qty;
  if (isExit(order)) return Math.min(order.qty, means.shares) || order.qty;
  return order.qty;
}

function reasonToReject(portfolio, order, { qty, price, means }) {
  if (order.epoch !== portfolio.epoch) return 'reset';
  if (price > (order.copy?.maxPrice ?? Infinity)) return 'priceMoved';
  return shortfallOf({ side: order.side, qty }, price, means);
}

function bookTrade(desk, portfolio, order, net) {
  const { symbol, side, qty, fee, source, copy } = order;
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
    price: order.fillPrice,
    fee,
    source,
    positionBefore: positionOf(portfolio, symbol)?.qty ?? 0,
    at: desk.now,
  };
  if (copy) trade.followId = copy.followId;

  if (side === 'buy') {
    bookBuy(portfolio, trade, net);
    if (copy) addToLot(desk, portfolio, trade, net, copy);
  } else {
    takeFromLots(desk, portfolio, trade);
    trade.realizedPnl = bookSell(portfolio, trade, net);
  }
  if (copy?.originId) countCopy(desk, portfolio, trade, copy);
  portfolio.stats.fills += 1;
  desk.journal.trades.push(trade);
  return trade;
}

/**
 * Settles an order that `quote` has triggered, at that quote's last. Returns the trade, or null
 * when the order was already finished, has run out, or no longer fits and is rejected.
 */
export function fill(desk, order, { last: price, volume }) {
  if (!isUnfilled(order)) return null;
  if (order.expiresAt <= desk.now) {
    expire(desk, order);
    return null;
  }
  const portfolio = desk.portfolio(order.portfolioId);
  const means = meansFor(portfolio, order);
  const qty = qtyToFill(order, price, means);
  const outcome = order.type === 'market' ? {} : { trigger: { price, volume } };

  const reason = reasonToReject(portfolio, order, { qty, price, means });
  if (reason) {
    finish(desk, order, { status: 'rejected', reason, trigger: { price, volume } });
    notifyOfOrder(desk, order, 'orderRejected');
    return null;
  }

  if (isExit(order)) clearWayFor(desk, order, qty);
  if (qty !== order.qty) Object.assign(outcome, { qty, requestedQty: order.qty });
  const { fee, net } = orderTotals(order.side, qty, price);
  finish(desk, order, { status: 'filled', fillPrice: price, fee, ...outcome });
  const trade = bookTrade(desk, portfolio, order, net);

  awardFillPoints(desk, portfolio);
  if (order.type === 'conditional') notifyOfOrder(desk, order, 'orderTriggered');
  if (order.side === 'buy' && hasExitPrices(order)) armExitOf(desk, order);
  if (!positionOf(portfolio, order.symbol)) endExitsAfter(desk, order);
  return trade;
}

/** Orders that one tick has triggered go oldest first. `quoteOf` gives that tick's quotes. */
export function fillAll(desk, orders, quoteOf = desk.quoteOf) {
  for (const order of [...orders].sort((a, b) => a.seq - b.seq)) {
    fill(desk, order, quoteOf(order.symbol));
  }
}
