import { DAY } from '../../../rules/calendar.js';
import {
  candleOf,
  CHART_RANGES,
  dayCandleOf,
  INTRADAY,
  mergeCandles,
} from '../../../rules/market/candles.js';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { toBaht } from '../../../rules/money.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { candleView } from '../../../rules/views/market.js';
import { readCandles as readStoredCandles } from './candles.js';

const SPARKLINE_POINTS = 24;
const SHORTEST_SPARKLINE = 48; // candles

const pathOf = (candles) =>
  [...candles.slice(0, 1), ...mergeCandles(candles.slice(1), SPARKLINE_POINTS)].map(({ close }) =>
    toBaht(close),
  );

/** Charts and sparklines. Closed candles are read once, and kept until the next one closes. */
export function createCharts({ market }, readCandles = readStoredCandles) {
  const kept = new Map();
  let keptFor;

  function remembered(key, read) {
    const { candles, at } = market.state;
    const period = candles['5m'] ? `open ${+candles['5m'].at}` : `rolled ${+at}`;
    if (period !== keptFor) kept.clear();
    keptFor = period;
    if (!kept.has(key)) {
      const forgetFailure = (error) => {
        kept.delete(key);
        throw error;
      };
      kept.set(key, read().catch(forgetFailure));
    }
    return kept.get(key);
  }

  function openCandle(symbol, interval) {
    const { candles, traded, index, at } = market.state;
    if (!traded) return undefined;
    if (interval !== '1d') return candleOf(candles[interval], symbol);
    const quote = symbol === INDEX_SYMBOL ? index : market.quote(symbol);
    return dayCandleOf(quote, market.calendar.dayEnd(at));
  }

  /** The range's candles, oldest first. The last is still open if the day has traded. */
  async function chart(symbol, range) {
    const { interval, count } = CHART_RANGES[range];
    const limit = count[market.calendar.hours];
    const open = openCandle(symbol, interval);
    const closed = await remembered(`${symbol} ${range}`, async () => {
      const read = await readCandles({ symbols: [symbol], interval, to: open?.at, limit });
      return read[symbol].map(candleView);
    });
    return { interval, items: open ? [...closed.slice(1 - limit), candleView(open)] : closed };
  }

  /** `{SYMBOL: [price]}`: the path since the previous close, or longer while the day is young. */
  const sparklines = () =>
    remembered('sparklines', async () => {
      const { calendar } = market;
      const now = market.now();
      const today = calendar.openTimeBetween(new Date(calendar.dayEnd(now) - DAY), now);
      const limit = Math.max(SHORTEST_SPARKLINE, Math.floor(today / INTRADAY['5m']) + 1);
      const symbols = [...SYMBOLS, INDEX_SYMBOL];
      const recent = await readCandles({ symbols, interval: '5m', limit });
      const paths = Object.entries(recent).map(([symbol, candles]) => [symbol, pathOf(candles)]);
      return Buffer.from(JSON.stringify(Object.fromEntries(paths)));
    });

  return { chart, sparklines };
}
