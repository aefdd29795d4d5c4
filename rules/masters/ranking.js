import { navOf } from '../desk/portfolio.js';
import { riskLevel } from '../statistics/risk.js';
import { winRate } from '../statistics/tradeStatistics.js';
import { recordDays } from './eligibility.js';
import { WINDOW_DAYS, liveRecord } from './record.js';

// Higher is better in each: a drawdown is zero or less.
const SCORES = {
  return: (standing) => standing.change,
  winRate: (standing) => standing.winRate,
  followers: (standing) => standing.followers,
  drawdown: (standing) => standing.maxDrawdown,
  followersProfit: (standing) => standing.followersProfit,
};

export const SORTS = Object.keys(SCORES);

/** What all copies of a Master have made after fees, with the shares still held at `prices`. */
const followersProfit = ({ cash = 0, shares = {} } = {}, prices) =>
  Object.entries(shares).reduce((sum, [symbol, qty]) => sum + qty * prices[symbol], cash);

/**
 * A Master's figures at this moment, from
 * `{profile, portfolio, closed (their closedRecord), followers, copyTotals}`.
 */
export function standingOf(master, prices, now) {
  const { portfolio, closed, followers, copyTotals } = master;
  const nav = navOf(portfolio, prices);
  return {
    id: portfolio._id,
    master,
    nav,
    ...liveRecord(closed, nav),
    days: Math.min(WINDOW_DAYS, recordDays(portfolio, now)),
    winRate: winRate(portfolio.stats),
    followers,
    followersProfit: followersProfit(copyTotals, prices),
  };
}

/** Best first. The 3-month return breaks a tie, and then the older account. */
export function rankStandings(standings, sort) {
  const score = SCORES[sort];
  return [...standings].sort(
    (a, b) => score(b) - score(a) || b.change - a.change || (a.id < b.id ? -1 : 1),
  );
}

/** Whether a Master passes the search and the risk filter. `nameKey` is folded like the names. */
export const matchesFilter = ({ profile, closed }, { nameKey, risk }) =>
  (!nameKey || profile.nameKey.includes(nameKey)) &&
  (!risk || riskLevel(closed.riskScore) === risk);
