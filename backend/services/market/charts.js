import { chartOf, periodOf, sparklinesOf } from '../../../rules/market/charts.js';
import { readCandles } from './candles.js';
import { createReadCache } from './readCache.js';

/** Charts and sparklines. Closed candles are read once, and kept until the next one closes. */
export function createCharts({ market }) {
  const remembered = createReadCache(300);
  const readOnce = (request) => remembered(request, () => readCandles(request));

  return {
    chart: (symbol, range) => chartOf(market, readOnce, { symbol, range }),
    sparklines: () =>
      remembered([periodOf(market, '5m'), market.state.newsCount], async () =>
        Buffer.from(JSON.stringify(await sparklinesOf(market, readCandles))),
      ),
  };
}
