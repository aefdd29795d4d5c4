import { createDesk } from '../desk/desk.js';

/**
 * The real desk for one portfolio, on a clock and prices that a replay sets.
 * `prices` is `{SYMBOL: last}`; the replay changes it in place.
 */
export function createReplayDesk({ portfolio, prices, calendar, newId }) {
  const quoteOf = (symbol) => ({ last: prices[symbol], prevClose: prices[symbol], volume: 0 });
  return createDesk({ portfolios: [portfolio], now: portfolio.resetAt, quoteOf, calendar, newId });
}
