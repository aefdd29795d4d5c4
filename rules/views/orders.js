import { toBaht } from '../money.js';
import { highWaterOf, isTrailing, isUnfilled, trailStopOf } from '../orders/conditions.js';

export const bahtOrNull = (satang) => (satang == null ? null : toBaht(satang));

function timelineOf(order, reason) {
  const { trigger, finishedAt: at, fillPrice } = order;
  const events = [{ event: order.parentId ? 'armed' : 'placed', at: order.createdAt }];
  for (const edit of order.edits ?? []) events.push({ event: 'edited', ...edit });
  if (trigger) {
    events.push({ event: 'triggered', at, ...trigger, price: toBaht(trigger.price) });
    // A stop-limit may be edited after its trigger.
    events.sort((a, b) => a.at - b.at);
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

/** A symbol's quote with its trailing stops' high-water marks. */
export function markedQuote(market, symbol) {
  const { last, volume } = market.quote(symbol);
  return { last, volume, marks: market.state.marks?.[symbol] };
}

function trailOf(order, market) {
  if (!isTrailing(order) || !isUnfilled(order)) return { highWater: null, trailStop: null };
  const high = highWaterOf(order, markedQuote(market, order.symbol));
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
    kind: order.kind,
    qty: order.qty,
    coveredQty: (isUnfilled(order) && order.coveredQty) || order.qty,
    requestedQty: order.requestedQty ?? order.qty,
    ...conditionsView(order),
    ...trailOf(order, market),
    validUntil: order.validUntil ?? null,
    untilSold: Boolean(order.untilSold),
    note: order.note ?? null,
    why: order.why ?? null,
    status: order.status,
    reason,
    reasonCode: order.reason ?? null,
    heldCash: toBaht(order.heldCash),
    placedPrice: bahtOrNull(order.placedPrice),
    fillPrice: bahtOrNull(order.fillPrice),
    fee: toBaht(order.fee),
    realizedPnl: bahtOrNull(order.realizedPnl),
    exit: order.exit ?? null,
    origin: order.origin ?? null,
    source: order.source,
    sourceName: order.sourceName ?? null,
    masterId: order.copy?.masterId ?? null,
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
  exit: trade.exit ?? null,
  source: trade.source,
  note: trade.note ?? null,
  at: trade.at,
});

export const dividendView = ({ _id, symbol, qty, perShare, amount, at }) => ({
  id: _id,
  symbol,
  qty,
  perShare: toBaht(perShare),
  amount: toBaht(amount),
  at,
});

/** Baht a share, to four decimals. */
export const avgCostView = (cost, qty) => Math.round((cost * 100) / qty) / 10_000;
