import { DAY } from '../../../rules/calendar.js';
import {
  candleOf,
  CHART_RANGES,
  dayCandleOf,
  mergeCandles,
} from '../../../rules/market/candles.js';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { toBaht } from '../../../rules/money.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { candleView } from '../../../rules/views/market.js';
import { readCandles } from './candles.js';

const SPARKLINE_POINTS = 24;

/** Charts and sparklines. Closed candles are read once, and kept until the next one closes. */
export function createCharts({ market }) {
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

  /** `{SYMBOL: [price]}`: the path of today's closed candles. */
  const sparklines = () =>
    remembered('sparklines', async () => {
      const from = market.calendar.dayEnd(market.now()) - DAY;
      const today = await readCandles({
        symbols: [...SYMBOLS, INDEX_SYMBOL],
        interval: '5m',
        from,
      });
      const paths = Object.entries(today).map(([symbol, candles]) => [
        symbol,
        mergeCandles(candles, SPARKLINE_POINTS).map((candle) => toBaht(candle.close)),
      ]);
      return Buffer.from(JSON.stringify(Object.fromEntries(paths)));
    });

  return { chart, sparklines };
}
