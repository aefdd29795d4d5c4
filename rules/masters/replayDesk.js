import { createDesk } from '../desk/desk.js';

/**
 * The real desk for one portfolio, on a clock and prices that a replay sets. `prices` is
 * `{SYMBOL: last}`; the replay changes it in place, or sets `desk.prices`.
 */
export function createReplayDesk({ portfolio, ...setting }) {
  const quoteOf = (symbol) => {
    const last = desk.prices[symbol];
    return { last, prevClose: last, volume: 0 };
  };
  const desk = createDesk({ portfolios: [portfolio], now: portfolio.resetAt, quoteOf, ...setting });
  return desk;
}

/** Pays `[{symbol, perShare}]` on a tick of their own, to whoever holds those shares now. */
export function payReplayDividends(desk, dividends) {
  if (dividends.length === 0) return;
  desk.tickSeq += 1;
  const { tickSeq, now: at } = desk;
  desk.payDividends(dividends.map(({ symbol, perShare }) => ({ symbol, perShare, tickSeq, at })));
}

/** Ids for a replay that is never stored. */
export function countingIds() {
  let made = 0;
  return () => String((made += 1));
}
