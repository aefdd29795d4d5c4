import { withDividends } from '../../../rules/desk/dividends.js';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { YEAR_DAYS } from '../../../rules/masters/periods.js';
import { performanceView } from '../../../rules/views/performance.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { readCandles } from '../market/candles.js';
import { readNavSeries } from '../nav/history.js';
import { readNames } from './portfolio.js';

/** For a portfolio that did not note the index when it began: the last close before that. */
async function levelBefore(at) {
  const candles = await readCandles({ symbols: [INDEX_SYMBOL], interval: '1d', to: at, limit: 1 });
  return candles[INDEX_SYMBOL][0]?.close;
}

export async function readPerformance(ctx, id, locale) {
  const { market } = ctx;
  const portfolio = await requirePortfolio(id);
  const copied = [...portfolio.origins, ...portfolio.pastOrigins].filter(
    ({ source }) => source === 'copy',
  );
  const [series, closes, startLevel, nameOf] = await Promise.all([
    readNavSeries(ctx, portfolio, YEAR_DAYS),
    ctx.dailyCloses(),
    portfolio.startLevel ?? levelBefore(portfolio.resetAt),
    readNames(
      ctx,
      copied.flatMap(({ masterId, ref }) => masterId ?? ref ?? []),
      locale,
    ),
  ]);
  return performanceView(withDividends(portfolio, market.state.payouts), {
    market,
    series,
    closes,
    startLevel: startLevel ?? closes[0].level,
    nameOf,
  });
}
