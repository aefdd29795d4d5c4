import { DAY } from '../calendar.js';
import { masterSince } from '../masters/eligibility.js';
import { holdingsOf, openLoss } from '../masters/holdings.js';
import { lastDays, thinOut } from '../masters/record.js';
import { toBaht } from '../money.js';
import { maxDrawdown } from '../statistics/drawdown.js';
import { monthlyReturns } from '../statistics/monthlyReturns.js';
import { growth, returnsOf, sharpe, sortino, toPercent } from '../statistics/returns.js';
import { averageHoldingTime, profitFactor } from '../statistics/tradeStatistics.js';
import { tradeView } from './orders.js';

const SPARKLINE_POINTS = 24;
const PERIODS_PER_YEAR = { always: 365, set: 245 };

const twoDecimals = (value) => (Number.isFinite(value) ? Math.round(value * 100) / 100 : null);

/** NAVs as percent gained since the first of them. */
const gainsOf = (navs) => navs.map((nav) => toPercent(growth(navs[0], nav)));

export const navPointView = ({ date, nav }) => ({ date, nav: toBaht(nav) });

/** A row of the ranking, from a standing of rules/masters/ranking.js. */
export function masterView(standing, rank) {
  const { profile, portfolio, closed } = standing.master;
  return {
    id: standing.id,
    rank,
    displayName: profile.displayName,
    simulated: Boolean(profile.simulated),
    returnPct: toPercent(standing.change),
    returnDays: standing.days,
    winRate: toPercent(standing.winRate),
    closingTrades: portfolio.stats.closingTrades,
    followers: standing.followers,
    followersProfit: toBaht(standing.followersProfit),
    maxDrawdownPct: toPercent(standing.maxDrawdown),
    riskScore: closed.riskScore,
    sparkline: gainsOf(thinOut([...closed.navs, standing.nav], SPARKLINE_POINTS)),
  };
}

function holdingsView(portfolio, prices, nav) {
  const holdings = holdingsOf(portfolio, prices, nav);
  return {
    cashPct: toPercent(portfolio.cash / nav),
    unrealizedLoss: toBaht(openLoss(holdings)),
    holdings: holdings.map(({ symbol, weight, change }) => ({
      symbol,
      weightPct: toPercent(weight),
      unrealizedPct: toPercent(change),
    })),
  };
}

/** A day on which the market never ticked has no close, and takes the one before. */
function indexOn(date, indexCloses) {
  const close = indexCloses.findLast((candidate) => candidate.date <= date);
  return close ? toBaht(close.level) : null;
}

/**
 * `series` is a NAV series and `indexCloses` is `[{date, level}]`; both end with today's value so
 * far. `style` names a simulated Master's, and `market` is {now(), prices(), calendar}.
 */
export function masterDetailView(standing, rank, { series, indexCloses, trades, style, market }) {
  const { portfolio, closed, copyTotals } = standing.master;
  const dailyReturns = returnsOf(closed.navs);
  const periods = PERIODS_PER_YEAR[market.calendar.hours];
  const year = lastDays(series, market.now(), 365);
  return {
    ...masterView(standing, rank),
    style,
    at: market.now(),
    masterSince: masterSince(portfolio, market.now()),
    recordSince: portfolio.resetAt,
    nav: toBaht(standing.nav),
    totalReturnPct: toPercent(growth(portfolio.startCash, standing.nav)),
    sharpe: twoDecimals(sharpe(dailyReturns, periods)),
    sortino: twoDecimals(sortino(dailyReturns, periods)),
    wins: portfolio.stats.wins,
    profitFactor: twoDecimals(profitFactor(portfolio.stats)),
    averageHoldingDays: twoDecimals(averageHoldingTime(portfolio.stats) / DAY),
    copies: copyTotals?.copies ?? 0,
    ...holdingsView(portfolio, market.prices(), standing.nav),
    monthlyReturns: monthlyReturns(year)
      .slice(-12)
      .map(({ month, change }) => ({ month, returnPct: toPercent(change) })),
    navHistory: year.map((point) => ({
      ...navPointView(point),
      index: indexOn(point.date, indexCloses),
    })),
    trades: trades.map(tradeView),
  };
}

/** From the result of rules/masters/preview.js. */
export const previewView = ({ navs, fees, ...counts }, days) => ({
  days,
  startCash: toBaht(navs[0]),
  profit: toBaht(navs.at(-1) - navs[0]),
  returnPct: toPercent(growth(navs[0], navs.at(-1))),
  maxDrawdownPct: toPercent(maxDrawdown(navs)),
  fees: toBaht(fees),
  ...counts,
  sparkline: gainsOf(navs),
});
