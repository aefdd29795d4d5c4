import { DAY } from '../calendar.js';
import { navOf } from '../desk/portfolio.js';
import { searchKeyOf } from '../foldText.js';
import { growth } from '../statistics/returns.js';
import { riskLevel } from '../statistics/risk.js';
import { winRate } from '../statistics/tradeStatistics.js';
import { recordDays } from './eligibility.js';
import { INACTIVE_DAYS, PERIOD_DAYS } from './periods.js';
import { liveRecord } from './record.js';

const MOSTLY_CASH = 0.9;
// About what a tenth of a portfolio in shares makes it swing in a day.
const BARELY_MOVING = 0.001;

/** Cash never falls, so those who sit in it come after all who invest, and the inactive last. */
function investedDrawdown({ maxDrawdown, inCash, closed, labels }) {
  if (!inCash) return maxDrawdown;
  if (labels.includes('inactive')) return maxDrawdown - 2;
  return closed.swing < BARELY_MOVING ? maxDrawdown - 1 : maxDrawdown;
}

// Higher is better in each: a drawdown is between −1 and 0.
const SCORES = {
  return: (standing) => standing.change,
  skill: (standing) => standing.master.closed.skill.score,
  winRate: (standing) => standing.winRate,
  followers: (standing) => standing.followers,
  drawdown: investedDrawdown,
  followersProfit: (standing) => standing.followersProfit,
};

export const SORTS = Object.keys(SCORES);

/** What all copies of a Master have made after fees, with the shares still held at `prices`. */
const followersProfit = ({ cash = 0, shares = {} } = {}, prices) =>
  Object.entries(shares).reduce((sum, [symbol, qty]) => sum + qty * prices[symbol], cash);

function labelsOf({ lastFillAt, fills, copyFills }, now) {
  const labels = [];
  if (now - lastFillAt >= INACTIVE_DAYS * DAY) labels.push('inactive');
  if (copyFills > fills / 2) labels.push('copier');
  return labels;
}

/** A candidate's figures for one period, at one moment. `level` is the index's. */
export function standingOf(master, period, { now, prices, level }) {
  const { portfolio, followers, copyTotals } = master;
  const closed = master.closed.periods[period];
  const nav = navOf(portfolio, prices);
  const { change, maxDrawdown } = liveRecord(closed, nav);
  return {
    id: portfolio._id,
    master,
    closed,
    nav,
    change,
    maxDrawdown,
    indexChange: growth(closed.indexStart, level),
    days: Math.min(PERIOD_DAYS[period], recordDays(portfolio, now)),
    inCash: portfolio.cash >= nav * MOSTLY_CASH,
    labels: labelsOf(portfolio.stats, now),
    winRate: winRate(portfolio.stats),
    followers,
    followersProfit: followersProfit(copyTotals, prices),
  };
}

/** Their ids, best first. The return breaks a tie, and then the older account. */
export function rankedIds(standings, sort) {
  const score = SCORES[sort];
  return standings
    .map((standing) => ({ id: standing.id, change: standing.change, score: score(standing) }))
    .sort((a, b) => b.score - a.score || b.change - a.change || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

/** Whether a Master passes the search and the risk filter. */
export const matchesFilter = ({ searchKeys, closed }, { searchKey, risk }) =>
  searchKeys.some((key) => key.includes(searchKey)) &&
  (!risk || riskLevel(closed.riskScore) === risk);

/** What the ranking holds of someone who has opted in. `style` is a simulated Master's. */
export const candidateOf = ({ portfolio, profile, style, followers = 0, copyTotals, closed }) => ({
  portfolio,
  profile,
  style,
  followers,
  copyTotals,
  closed,
  searchKeys: [profile.displayName, ...Object.values(profile.localNames ?? {})].map(searchKeyOf),
});
