import { INTRADAY } from '../../../rules/market/candles.js';

// A stored candle holds every symbol: {interval, at, bars: {SYMBOL: [open, high, low, close, volume]}}.

export const quotesAndIndex = (market) => [...market.quotes, market.index];

/**
 * Adds the market's prices to its open candles, and moves those that `at` has left behind to
 * `hidden.closed`. `volumesBefore` are the day volumes before this tick, as in `quotesAndIndex`.
 */
export function extendCandles(market, at, volumesBefore) {
  const quotes = quotesAndIndex(market);
  for (const [interval, length] of Object.entries(INTRADAY)) {
    const start = +at - (+at % length);
    let candle = market.candles[interval];
    if (!candle || +candle.at !== start) {
      if (candle) market.hidden.closed.push(candle);
      const bars = quotes.map(({ symbol, last }) => [symbol, [last, last, last, last, 0]]);
      candle = { interval, at: new Date(start), bars: Object.fromEntries(bars) };
      market.candles[interval] = candle;
    }
    quotes.forEach(({ symbol, last, volume }, index) => {
      const bar = candle.bars[symbol];
      bar[1] = Math.max(bar[1], last);
      bar[2] = Math.min(bar[2], last);
      bar[3] = last;
      bar[4] += volume - volumesBefore[index];
    });
  }
}

/** Closes the open candles and the day's own, which is dated by the day's end. */
export function closeCandles(market, dayEnd) {
  const bars = quotesAndIndex(market).map(({ symbol, open, high, low, last, volume }) => [
    symbol,
    [open, high, low, last, volume],
  ]);
  const day = { interval: '1d', at: dayEnd, bars: Object.fromEntries(bars) };
  market.hidden.closed.push(...Object.values(market.candles), day);
  market.candles = {};
}
