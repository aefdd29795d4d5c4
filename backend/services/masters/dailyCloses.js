import { bangkokDate } from '../../../rules/calendar.js';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { readCandles } from '../market/candles.js';

export const DAILY_CANDLES = { symbols: [...SYMBOLS, INDEX_SYMBOL], interval: '1d', limit: 380 };

export function closesOfCandles(candles) {
  return candles[INDEX_SYMBOL].map(({ at, close: level }, day) => ({
    at,
    date: bangkokDate(at),
    level,
    prices: Object.fromEntries(SYMBOLS.map((symbol) => [symbol, candles[symbol][day].close])),
  }));
}

const load = async () => closesOfCandles(await readCandles(DAILY_CANDLES));

/**
 * Returns an async function that gives the last year of closes, `[{at, date, level, prices}]`,
 * oldest first, where `level` is the index's. They are read once a day.
 */
export function createDailyCloses({ bus }) {
  let closes = null;
  const forget = () => (closes = null);
  bus.on('dayRolled', forget);
  bus.on('factsMissed', forget);

  return () =>
    (closes ??= load().catch((error) => {
      forget();
      throw error;
    }));
}
