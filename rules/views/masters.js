import { DAY } from '../calendar.js';
import { STYLES } from '../masters/bots/styles.js';
import { masterProgress, masterSince } from '../masters/eligibility.js';
import { holdingsOf, openLoss } from '../masters/holdings.js';
import { WINDOW_DAYS, lastDays } from '../masters/periods.js';
import { indexLevelsFor, outlineOf } from '../masters/record.js';
import { displayNameIn, noteText } from '../masters/voice.js';
import { toBaht } from '../money.js';
import { monthlyReturns } from '../statistics/monthlyReturns.js';
import { gainsOf, growth, returnsOf, sharpe, sortino, toPercent } from '../statistics/returns.js';
import { skillVerdict } from '../statistics/skill.js';
import { averageHoldingTime, positionsWon, profitFactor } from '../statistics/tradeStatistics.js';
import { tradeView } from './orders.js';

export const TRADES_SHOWN = 20;

const PERIODS_PER_YEAR = { always: 365, set: 245 };
const WEEK = 7 * DAY;

const twoDecimals = (value) => (Number.isFinite(value) ? Math.round(value * 100) / 100 || 0 : null);

export const navPointView = ({ date, nav }) => ({ date, nav: toBaht(nav) });

/** The index's row of the ranking, from its closes of the period and its level now. */
export function indexView(levels, level) {
  const indexSparkline = gainsOf([...outlineOf(levels), level]);
  return { indexReturnPct: indexSparkline.at(-1), indexSparkline };
}

/** A row of the ranking, from a standing of rules/masters/ranking.js. */
export function masterView(standing, rank, locale) {
  const { profile, portfolio, closed, style } = standing.master;
  const returnPct = toPercent(standing.change);
  return {
    id: standing.id,
    rank,
    displayName: displayNameIn(profile, locale),
    simulated: Boolean(profile.simulated),
    mistake: STYLES[style]?.mistake ?? null,
    labels: standing.labels,
    returnPct,
    returnDays: standing.days,
    leadPct: twoDecimals(returnPct - toPercent(standing.indexChange)),
    skillScore: closed.skill.score,
    skillVerdict: skillVerdict(closed.skill),
    winRate: toPercent(standing.winRate),
    positionsWonPct: toPercent(positionsWon(portfolio.stats)),
    closingTrades: portfolio.stats.closingTrades,
    followers: standing.followers,
    followersProfit: toBaht(standing.followersProfit),
    maxDrawdownPct: toPercent(standing.maxDrawdown),
    riskScore: closed.riskScore,
    sparkline: gainsOf([...standing.closed.outline, standing.nav]),
  };
}

/** The user's own card: their progress, and their row once they are ranked. */
export const ownStandingView = ({ standing, rank, total }, { portfolio, now, locale }) => ({
  ...masterProgress({ portfolio, now }),
  total,
  master: standing ? masterView(standing, rank, locale) : null,
});

export function holdingsView(portfolio, prices, nav) {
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

/** A NAV series beside the index's `[{date, level}]`. Both end with today's value so far. */
export function historyView(series, indexCloses) {
  const levels = indexLevelsFor(series, indexCloses);
  return {
    monthlyReturns: monthlyReturns(series)
      .slice(-12)
      .map(({ month, change }) => ({ month, returnPct: toPercent(change) })),
    navHistory: series.map((point, day) => ({
      ...navPointView(point),
      index: toBaht(levels[day]),
    })),
  };
}

function tradingView({ stats, resetAt, startCash }, now) {
  return {
    wins: stats.wins,
    positionsClosed: stats.positionsClosed,
    profitFactor: twoDecimals(profitFactor(stats)),
    averageHoldingDays: twoDecimals(averageHoldingTime(stats) / DAY),
    tradesPerWeek: twoDecimals((stats.fills * WEEK) / (now - resetAt)),
    fees: toBaht(stats.fees),
    feesPct: toPercent(stats.fees / startCash),
  };
}

/**
 * `series` is a year of NAV that ends with today's, `closes` are the market's, `trades` are the
 * newest, and `t` gives texts in `locale`.
 */
export function masterDetailView(
  { standing, rank },
  { series, closes, trades, market, locale, t },
) {
  const { profile, portfolio, closed, copyTotals, style } = standing.master;
  const now = market.now();
  const closedDays = lastDays(series.slice(0, -1), now, WINDOW_DAYS);
  const dailyReturns = returnsOf(closedDays.map(({ nav }) => nav));
  const periods = PERIODS_PER_YEAR[market.calendar.hours];
  const indexNow = { date: series.at(-1).date, level: market.state.index.last };
  return {
    ...masterView(standing, rank, locale),
    style: style ?? null,
    bio: style ? t(`botStyles.${style}`) : profile.bio || null,
    at: now,
    masterSince: masterSince(portfolio, now),
    recordSince: portfolio.resetAt,
    nav: toBaht(standing.nav),
    totalReturnPct: toPercent(growth(portfolio.startCash, standing.nav)),
    skillDays: closed.skill.days,
    sharpe: twoDecimals(sharpe(dailyReturns, periods)),
    sortino: twoDecimals(sortino(dailyReturns, periods)),
    copies: copyTotals?.copies ?? 0,
    ...tradingView(portfolio, now),
    ...holdingsView(portfolio, market.prices(), standing.nav),
    ...historyView(series, [...closes, indexNow]),
    trades: trades.map((trade) => ({ ...tradeView(trade), note: noteText(trade, t) })),
  };
}
