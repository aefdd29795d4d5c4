// A follow beside its Master and the index, and why it differs from the Master.

import { holdingsOf } from '../desk/origins.js';
import { isMaster } from '../masters/eligibility.js';
import { marketFor, markOf, resultsOf } from './marks.js';
import { missedProfit } from './missedProfit.js';
import { stakeOn, standingOf } from './stakes.js';

/** Skips are traced through this many of the Master's newest trades, and as many of the follow's. */
export const TRADES_COMPARED = 3000;

/** Whether one of the Follower's trades bought or sold shares of this follow. */
export const isTradeOf = (follow, { origin, lots = [] }) =>
  origin === follow._id || lots.some((lot) => lot.origin === follow._id);

/**
 * The marks that the comparison runs between. The end has no Master unless their record is still
 * public and unbroken by a reset. `market` is the backend's or the simulator's.
 */
export function spanOf({ start, end: stored }, { follower, master, market }) {
  const clock = { now: market.now(), calendar: market.calendar };
  const present = marketFor(market);
  const end = stored ?? { ...markOf(clock, follower, master, present), prices: present.prices };
  const isPublic = master && isMaster(master, clock.now);
  const comparable = isPublic && start.master && start.master.epoch === end.master?.epoch;
  return { start, end: comparable ? end : { ...end, master: null } };
}

/** What fees, prices and skips added to the follow's return, against the Master's. */
function gapOf(follow, { start, end, standing, follower, masterTrades, ownTrades }) {
  const lost = (name) => (standing[name] - start.standing[name]) / (start.standing.growth || 1);
  const missed = missedProfit(follow, {
    startHoldings: masterTrades.length < TRADES_COMPARED ? start.holdings : [],
    heldAtEnd: follow.results ? follow.kept : holdingsOf(follower, follow._id),
    prices: end.prices,
    masterTrades,
    ownTrades,
  });
  return {
    fees: (end.master.fees - start.master.fees) / start.master.nav - lost('feesLost'),
    price: -lost('priceLost'),
    skips: -missed / start.master.nav,
  };
}

/**
 * Returns as fractions: {points: [{at, me, master, index}], gap}. `facts` are the span, and:
 *
 *   closes  [{at, date, level}] of the index, oldest first
 *   ownSnapshots, masterSnapshots, ownTrades, masterTrades  within the span, oldest first
 */
export function compareFollow(follow, facts) {
  const { start, end, follower, closes, ownSnapshots, masterSnapshots } = facts;
  const myReturn = ({ growth }) => growth / (start.standing.growth || 1) - 1;
  const pointOf = (at, standing, masterNav, level) => ({
    at,
    me: myReturn(standing),
    master: end.master && masterNav !== undefined ? masterNav / start.master.nav - 1 : null,
    index: level / start.index - 1,
  });

  const profitOn = new Map(ownSnapshots.map(({ date, follows }) => [date, follows?.[follow._id]]));
  const navOn = new Map(masterSnapshots.map(({ date, nav }) => [date, nav]));
  const days = closes
    .filter(({ date }) => date >= start.date && date < end.date && profitOn.get(date) != null)
    .map(({ at, date, level }) => {
      const standing = standingOf(stakeOn(follow.stakes, date), { profit: profitOn.get(date) });
      return pointOf(at, standing, navOn.get(date), level);
    });

  const results = follow.results ?? resultsOf(follower, follow._id, end.prices);
  const standing = standingOf(follow.stakes.at(-1), results);
  const last = pointOf(end.at, standing, end.master?.nav, end.index);
  return {
    points: [pointOf(start.at, start.standing, start.master?.nav, start.index), ...days, last],
    gap: end.master && gapOf(follow, { ...facts, standing }),
  };
}
