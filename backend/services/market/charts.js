import { LRUCache } from 'lru-cache';
import { chartOf, periodOf, sparklinesOf } from '../../../rules/market/charts.js';
import { readCandles } from './candles.js';

/** Charts and sparklines. Closed candles are read once, and kept until the next one closes. */
export function createCharts({ market }) {
  const kept = new LRUCache({
    max: 300,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: read }) => read(),
  });
  const remembered = (key, read) => kept.fetch(JSON.stringify(key), { context: read });
  const readOnce = (request) => remembered(request, () => readCandles(request));

  return {
    chart: (symbol, range) => chartOf(market, readOnce, { symbol, range }),
    sparklines: () =>
      remembered([periodOf(market, '5m'), market.state.newsCount], async () =>
        Buffer.from(JSON.stringify(await sparklinesOf(market, readCandles))),
      ),
  };
}
