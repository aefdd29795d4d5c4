import { kindOf, rulesOf, trailStopOf } from './kinds.js';

export { BASIS_POINTS, hasExitPrices, trailStopOf } from './kinds.js';

export const SIDES = ['buy', 'sell'];
export const ORDER_TYPES = ['market', 'limit', 'conditional'];
export const SOURCES = ['manual', 'strategy', 'copy'];
export const UNFILLED = ['waiting', 'open'];
export const ORDER_STATUSES = [...UNFILLED, 'filled', 'cancelled', 'rejected', 'expired'];

export const isUnfilled = (order) => UNFILLED.includes(order.status);
export const isTrailing = (order) => kindOf(order) === 'trailing';

/** A trailing stop, or a take-profit and stop-loss pair: an order that protects a position. */
export const isExit = (order) => isTrailing(order) || kindOf(order) === 'bracket';

export const triggerOf = (order) => rulesOf(order).trigger(order);

/** The price at which an order is checked when placed. */
export const referencePrice = (order, last) => rulesOf(order).price(order, last);

/**
 * Trailing stops on a symbol share their high-water marks: `groups` is [{ until, high }], oldest
 * first, and a stop placed at tick `markFrom` belongs to the first group that reaches that tick.
 */
export const markGroupOf = (groups, markFrom) => groups.find((group) => group.until >= markFrom);

/** The highest price that a trailing stop has seen, from its symbol's `marks`. */
export const highWaterOf = (order, { last, marks }) =>
  markGroupOf(marks ?? [], order.markFrom)?.high ?? last;

/** The price to which a fall triggers this order, or null if no fall does. */
export const stopPriceOf = (order, highWater) =>
  isTrailing(order) ? trailStopOf(order, highWater) : (triggerOf(order).atMost ?? null);

/** Whether this quote triggers the order. */
export function isMetBy(order, quote, highWater = highWaterOf(order, quote)) {
  const { atMost, atLeast, volume, needsBoth, trail } = triggerOf(order);
  if (trail) return quote.last <= trailStopOf(order, highWater);
  const priceHolds = quote.last <= (atMost ?? -1) || quote.last >= (atLeast ?? Infinity);
  const volumeHolds = quote.volume >= (volume ?? Infinity);
  return needsBoth ? priceHolds && volumeHolds : priceHolds || volumeHolds;
}
