import { navOf } from '../desk/portfolio.js';
import { sumOf } from '../lists.js';
import { navSeries } from '../masters/record.js';
import { toBaht } from '../money.js';
import { SOURCES } from '../orders/conditions.js';
import { findingsOf } from '../performance/findings.js';
import {
  profitByShare,
  profitBySource,
  unrealizedPnlOf,
  valueBySector,
} from '../performance/results.js';
import { maxDrawdown } from '../statistics/drawdown.js';
import { growth, toPercent } from '../statistics/returns.js';
import { positionsWon, winRate } from '../statistics/tradeStatistics.js';
import { historyView } from './masters.js';
import { bahtOrNull } from './orders.js';
import { originFields } from './portfolio.js';

function sourcesView(portfolio, prices, nameOf) {
  const sources = profitBySource(portfolio, prices);
  const totalOf = (source) => sumOf(sources, (row) => (row.source === source ? row.amount : 0));
  return {
    bySource: Object.fromEntries(SOURCES.map((source) => [source, toBaht(totalOf(source))])),
    sources: sources.map(({ source, ref, name, ended, amount }) => ({
      ...originFields({ source, name, masterId: source === 'copy' ? ref : null }, nameOf),
      ended,
      profit: toBaht(amount),
    })),
  };
}

const findingView = ({ kind, symbol = null, amount, other, weight = null }) => ({
  kind,
  symbol,
  amount: bahtOrNull(amount),
  other: bahtOrNull(other),
  weightPct: toPercent(weight),
});

/**
 *   series      a year of NAV at most, which ends with today's
 *   closes      the index's, `[{date, level}]`
 *   startLevel  the index when the portfolio began
 */
export function performanceView(portfolio, { market, series, closes, startLevel, nameOf }) {
  const { stats, startCash } = portfolio;
  const prices = market.prices();
  const nav = navOf(portfolio, prices);
  const level = market.state.index.last;
  // The starting cash stands at the close before it, and so must the index's starting level.
  const start = { date: navSeries(portfolio, [])[0].date, level: startLevel };
  const levels = [
    start,
    ...closes.filter(({ date }) => date > start.date),
    { date: series.at(-1).date, level },
  ];
  return {
    at: market.now(),
    since: portfolio.resetAt,
    startCash: toBaht(startCash),
    nav: toBaht(nav),
    profit: toBaht(nav - startCash),
    returnPct: toPercent(growth(startCash, nav)),
    indexReturnPct: toPercent(growth(startLevel, level)),
    realizedPnl: toBaht(stats.grossProfit - stats.grossLoss),
    unrealizedPnl: toBaht(unrealizedPnlOf(portfolio, prices)),
    dividends: toBaht(stats.dividends),
    fees: toBaht(stats.fees),
    fills: stats.fills,
    closingTrades: stats.closingTrades,
    winRate: toPercent(winRate(stats)),
    positionsWonPct: toPercent(positionsWon(stats)),
    maxDrawdownPct: toPercent(maxDrawdown(series.map((point) => point.nav))),
    ...sourcesView(portfolio, prices, nameOf),
    bySymbol: profitByShare(portfolio, prices).map(({ symbol, amount }) => ({
      symbol,
      profit: toBaht(amount),
    })),
    cashPct: toPercent(portfolio.cash / nav),
    bySector: valueBySector(portfolio, prices).map(({ amount, ...sector }) => ({
      ...sector,
      value: toBaht(amount),
      weightPct: toPercent(amount / nav),
    })),
    findings: findingsOf({ portfolio, prices, nav }).map(findingView),
    ...historyView(series, levels),
  };
}
