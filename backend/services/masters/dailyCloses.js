import { bangkokDate } from '../../../rules/calendar.js';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { readCandles } from '../market/candles.js';

const DAYS_KEPT = 380;

async function load() {
  const symbols = [...SYMBOLS, INDEX_SYMBOL];
  const candles = await readCandles({ symbols, interval: '1d', limit: DAYS_KEPT });
  return candles[INDEX_SYMBOL].map(({ at, close: level }, day) => ({
    at,
    date: bangkokDate(at),
    level,
    prices: Object.fromEntries(SYMBOLS.map((symbol) => [symbol, candles[symbol][day].close])),
  }));
}

/**
 * Returns an async function that gives the last year of closes, `[{at, date, level, prices}]`,
 * oldest first, where `level` is the index's. They are read once a day.
 */
export function createDailyCloses({ bus }) {
  let closes = null;
  const forget = () => (closes = null);
  bus.on('dayRolled', forget);
  bus.on('resync', forget);

  return () =>
    (closes ??= load().catch((error) => {
      forget();
      throw error;
    }));
}
