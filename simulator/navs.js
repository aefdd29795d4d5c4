import { navOf } from '../rules/desk/portfolio.js';
import { DAILY_CANDLES, closesOfCandles } from '../rules/masters/closes.js';
import { lastDays } from '../rules/masters/periods.js';
import { navSeries } from '../rules/masters/record.js';

export const closesOf = ({ snapshots }, { _id, epoch }) =>
  snapshots.filter((snapshot) => snapshot.portfolioId === _id && snapshot.epoch === epoch);

export const previousNav = ({ snapshots }, { _id, epoch, startCash }) =>
  snapshots.findLast((close) => close.portfolioId === _id && close.epoch === epoch)?.nav ??
  startCash;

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

/** The market's last year of closes. Only the days since the last call are read. */
export function dailyCloses(world) {
  const from = +(world.marketCloses.at(-1)?.at ?? 0) + 1;
  if (world.marketClosesUntil !== +world.market.state.dayEndsAt) {
    const added = closesOfCandles(world.market.readCandles({ ...DAILY_CANDLES, from }));
    world.marketCloses = [...world.marketCloses, ...added].slice(-DAILY_CANDLES.limit);
    world.marketClosesUntil = +world.market.state.dayEndsAt;
  }
  return world.marketCloses;
}
