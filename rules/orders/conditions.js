import { mulDivFloor } from '../money.js';

export const SIDES = ['buy', 'sell'];
export const ORDER_TYPES = ['market', 'limit', 'conditional'];
export const UNFILLED = ['waiting', 'open'];
export const ORDER_STATUSES = [...UNFILLED, 'filled', 'cancelled', 'rejected', 'expired'];
export const BASIS_POINTS = 10_000;

export const isUnfilled = (order) => UNFILLED.includes(order.status);
export const isTrailing = (order) => order.trailPct != null;
export const hasExitPrices = (order) => order.takeProfit != null || order.stopLoss != null;

/** A trailing stop, or a take-profit and stop-loss pair: an order that protects a position. */
export const isExit = (order) =>
  order.side === 'sell' && (isTrailing(order) || hasExitPrices(order));

const trailBasisPoints = (order) => Math.round(order.trailPct * 100);

/** The price at or under which a trailing stop sells, given the highest price it has seen. */
export const trailStopOf = (order, highWater) =>
  mulDivFloor(highWater, BASIS_POINTS - trailBasisPoints(order), BASIS_POINTS);

/**
 * Every kind of order as thresholds: a last price `atMost` or `atLeast`, a day `volume`, or a
 * `trail` under the high-water mark. Any one of them triggers the order, unless it `needsBoth`.
 */
export function triggerOf(order) {
  if (order.type === 'market') return { atLeast: 0 };
  if (order.type === 'limit') {
    return { [order.side === 'buy' ? 'atMost' : 'atLeast']: order.limitPrice };
  }
  if (isTrailing(order)) return { trail: trailBasisPoints(order), markFrom: order.markFrom };
  if (isExit(order)) return { atMost: order.stopLoss, atLeast: order.takeProfit };
  return {
    [order.condPriceOp === 'lte' ? 'atMost' : 'atLeast']: order.condPrice,
    volume: order.condVolumeMin,
    needsBoth: order.condJoin === 'and' && order.condPrice != null && order.condVolumeMin != null,
  };
}

/** Whether this quote triggers the order. */
export function isMetBy(order, quote, highWater = quote.last) {
  if (isTrailing(order)) return quote.last <= trailStopOf(order, highWater);
  const { atMost, atLeast, volume, needsBoth } = triggerOf(order);
  const priceHolds = quote.last <= (atMost ?? -1) || quote.last >= (atLeast ?? Infinity);
  const volumeHolds = quote.volume >= (volume ?? Infinity);
  return needsBoth ? priceHolds && volumeHolds : priceHolds || volumeHolds;
}

/** The price at which an order is checked when placed, and at which the ticket totals it. */
export function referencePrice(order, last) {
  if (order.type === 'limit') return order.limitPrice ?? last;
  if (isTrailing(order)) return trailStopOf(order, last);
  if (isExit(order)) return order.stopLoss ?? order.takeProfit;
  return (order.type === 'conditional' && order.condPrice) || last;
}

/**
 * Trailing stops on a symbol share their high-water marks: `groups` is [{ until, high }], oldest
 * first, and a stop placed at tick `markFrom` belongs to the first group that reaches that tick.
 */
export const markGroupOf = (groups, markFrom) => groups.find((group) => group.until >= markFrom);
