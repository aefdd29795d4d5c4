// A follow is compared with its Master and the index from its `start` mark to its `end` mark.
//
//   market  {prices, index}: every last price, and the index's level

import { EMPTY_RESULTS, originOf, profitOf } from '../desk/origins.js';
import { navOf } from '../desk/portfolio.js';
import { restake, standingOf } from './stakes.js';

/** What the rules of a follow need to know of the market. */
export const marketFor = (view) => ({ prices: view.prices(), index: view.state.index.last });

/** A follow's results so far, in satang. */
export function resultsOf(portfolio, followId, prices) {
  const origin = originOf(portfolio, followId) ?? EMPTY_RESULTS;
  return finalResultsOf({ ...origin, profit: profitOf(portfolio, followId, prices) });
}

export const finalResultsOf = (released) =>
  Object.fromEntries(
    ['profit', ...Object.keys(EMPTY_RESULTS)].map((name) => [name, released[name]]),
  );

/** `master` is the Master's portfolio, or undefined once their account is deleted. */
export const markOf = ({ now, calendar }, follower, master, { prices, index }) => ({
  at: now,
  date: calendar.tradingDate(now),
  seq: follower.seq,
  index,
  master: master
    ? { epoch: master.epoch, seq: master.seq, nav: navOf(master, prices), fees: master.stats.fees }
    : null,
});

/** The follow with `value` at work from now on. */
export function withStake(desk, follow, { value, prices }) {
  const results = resultsOf(desk.portfolio(follow.followerId), follow._id, prices);
  const date = desk.calendar.tradingDate(desk.now);
  return { ...follow, stakes: restake(follow.stakes, { date, value }, results) };
}

/** The follow with its comparison starting now. */
export function withStartMark(desk, follow, master, market) {
  const { prices } = market;
  const follower = desk.portfolio(follow.followerId);
  const start = {
    ...markOf(desk, follower, master, market),
    standing: standingOf(follow.stakes.at(-1), resultsOf(follower, follow._id, prices)),
    holdings: (master?.positions ?? []).map(({ symbol, qty }) => ({
      symbol,
      qty,
      price: prices[symbol],
    })),
  };
  return { ...follow, start };
}
