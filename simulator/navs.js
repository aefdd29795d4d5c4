import { navOf } from '../rules/desk/portfolio.js';
import { lastDays, navSeries } from '../rules/masters/record.js';

const closesOf = ({ snapshots }, { _id, epoch }) =>
  snapshots.filter((snapshot) => snapshot.portfolioId === _id && snapshot.epoch === epoch);

export const previousNav = (world, portfolio) =>
  closesOf(world, portfolio).at(-1)?.nav ?? portfolio.startCash;

/** The last `days` of closes, and then the NAV now. */
export function navHistory(world, portfolio, days) {
  const { calendar, now, prices } = world.market;
  return [
    ...lastDays(navSeries(portfolio, closesOf(world, portfolio)), now(), days),
    { date: calendar.tradingDate(now()), nav: navOf(portfolio, prices()) },
  ];
}

export const followerCount = ({ follows }, id) =>
  follows.filter(({ masterId, active }) => active && masterId === id).length;

/** What the backend's ranking is built from. The version never repeats, so nothing is cached. */
export function masterCandidates(world) {
  const candidateOf = (portfolio) => ({
    portfolio,
    profile: world.profiles.get(portfolio._id),
    followers: followerCount(world, portfolio._id),
    copyTotals: world.copyTotals.get(portfolio._id),
    series: navSeries(portfolio, closesOf(world, portfolio)),
  });
  const optedIn = [...world.portfolios].filter(([, portfolio]) => portfolio.optedIn);
  return {
    version: Symbol('version'),
    byId: new Map(optedIn.map(([id, portfolio]) => [id, candidateOf(portfolio)])),
  };
}
