import { bangkokDate } from '../calendar.js';
import { INDEX_SYMBOL } from '../market/marketIndex.js';
import { SYMBOLS } from '../tickers.js';

/** What to ask `readCandles` for: a year of every share and the index. */
export const DAILY_CANDLES = { symbols: [...SYMBOLS, INDEX_SYMBOL], interval: '1d', limit: 380 };

/** Those candles day by day: `[{at, date, level, opens, prices, volumes}]`. `level` is the index’s. */
export function closesOfCandles(candles) {
  return candles[INDEX_SYMBOL].map(({ at, close: level }, day) => {
    const close = { at, date: bangkokDate(at), level, opens: {}, prices: {}, volumes: {} };
    for (const symbol of SYMBOLS) {
      const candle = candles[symbol][day];
      close.opens[symbol] = candle.open;
      close.prices[symbol] = candle.close;
      close.volumes[symbol] = candle.volume;
    }
    return close;
  });
}

/** For each close, the `[{symbol, perShare}]` that went XD on its day. `news` is oldest first. */
export function dividendsByDay(closes, news) {
  const byDay = closes.map(() => []);
  let day = 0;
  for (const { kind, at, symbol, perShare } of news) {
    while (closes[day]?.at <= at) day += 1;
    if (kind === 'dividend') byDay[day]?.push({ symbol, perShare });
  }
  return byDay;
}
