import { availableCash, navOf } from '../desk/portfolio.js';
import { toBaht } from '../money.js';
import { isTrailing, isUnfilled, markGroupOf, trailStopOf } from '../orders/conditions.js';
import { toPercent } from '../statistics/returns.js';

export const bahtOrNull = (satang) => (satang == null ? null : toBaht(satang));

function timelineOf(order, reason) {
  const { trigger, finishedAt: at, fillPrice } = order;
  const events = [{ event: order.parentId ? 'armed' : 'placed', at: order.createdAt }];
  for (const edit of order.edits ?? []) events.push({ event: 'edited', ...edit });
  if (trigger) {
    events.push({ event: 'triggered', at, price: toBaht(trigger.price), volume: trigger.volume });
  }
  if (!isUnfilled(order)) {
    events.push({
      event: order.status,
      at,
      ...(reason ? { reason } : { price: toBaht(fillPrice) }),
    });
  }
  return events;
}

function trailOf(order, market) {
  if (!isTrailing(order) || !isUnfilled(order)) return { highWater: null, trailStop: null };
  const group = markGroupOf(market.state.marks?.[order.symbol] ?? [], order.markFrom);
  const high = group?.high ?? market.quote(order.symbol).last;
  return { highWater: toBaht(high), trailStop: toBaht(trailStopOf(order, high)) };
}

/** The prices and conditions that an order was given. */
export const conditionsView = (order) => ({
  limitPrice: bahtOrNull(order.limitPrice),
  condPriceOp: order.condPriceOp ?? null,
  condPrice: bahtOrNull(order.condPrice),
  condVolumeMin: order.condVolumeMin ?? null,
  condJoin: order.condJoin ?? null,
  takeProfit: bahtOrNull(order.takeProfit),
  stopLoss: bahtOrNull(order.stopLoss),
  trailPct: order.trailPct ?? null,
});

/** `market` is { quote(symbol), state: { marks } }; `translate(key)` is in the reader's language. */
export function orderView(order, market, translate) {
  const reason = order.reason ? translate(`reasons.${order.reason}`) : null;
  return {
    id: order._id,
    portfolioId: order.portfolioId,
    symbol: order.symbol,
    side: order.side,
    type: order.type,
    qty: order.qty,
    requestedQty: order.requestedQty ?? order.qty,
    ...conditionsView(order),
    ...trailOf(order, market),
    validUntil: order.validUntil ?? null,
    status: order.status,
    reason,
    reasonCode: order.reason ?? null,
    heldCash: toBaht(order.heldCash),
    fillPrice: bahtOrNull(order.fillPrice),
    fee: toBaht(order.fee),
    source: order.source,
    sourceRef: order.sourceRef ?? null,
    parentId: order.parentId ?? null,
    createdAt: order.createdAt,
    filledAt: order.status === 'filled' ? order.finishedAt : null,
    expiresAt: order.expiresAt,
    timeline: timelineOf(order, reason),
  };
}

export const tradeView = (trade) => ({
  id: trade._id,
  orderId: trade.orderId,
  portfolioId: trade.portfolioId,
  symbol: trade.symbol,
  side: trade.side,
  qty: trade.qty,
  price: toBaht(trade.price),
  fee: toBaht(trade.fee),
  realizedPnl: bahtOrNull(trade.realizedPnl),
  source: trade.source,
  at: trade.at,
});

/** Baht a share, to four decimals. */
export const avgCostView = (cost, qty) => Math.round((cost * 100) / qty) / 10_000;

const percentOf = (change, base) => (base ? toPercent(change / base) : 0);

function positionView({ symbol, qty, heldQty, cost }, last) {
  const unrealizedPnl = qty * last - cost;
  return {
    symbol,
    qty,
    availableQty: qty - heldQty,
    avgCost: avgCostView(cost, qty),
    last: toBaht(last),
    value: toBaht(qty * last),
    unrealizedPnl: toBaht(unrealizedPnl),
    unrealizedPct: percentOf(unrealizedPnl, cost),
  };
}

/** `previousNav` is the NAV at the last roll, from which the day's change is measured. */
export function portfolioView(portfolio, prices, previousNav) {
  const nav = navOf(portfolio, prices);
  return {
    id: portfolio._id,
    ownerId: portfolio._id,
    cash: toBaht(portfolio.cash),
    availableCash: toBaht(availableCash(portfolio)),
    startCash: toBaht(portfolio.startCash),
    resetAt: portfolio.resetAt,
    nav: toBaht(nav),
    dayChange: toBaht(nav - previousNav),
    dayChangePct: percentOf(nav - previousNav, previousNav),
    fills: portfolio.stats.fills,
    positions: portfolio.positions.map((held) => positionView(held, prices[held.symbol])),
  };
}
