// A follow is a record of its own. The terms that govern its copies are also kept on its origin in
// the Follower's portfolio, so that placing or filling a copy needs nothing but the portfolio.

import { originOf, originOfDraft } from '../desk/origins.js';

const TERMS = [
  ...['mode', 'allocationPct', 'perTradeCap', 'amount'],
  ...['lossLimit', 'budget', 'maxPriceMoveBps', 'keepOwnShares'],
  ...['active', 'paused', 'halted', 'raising', 'sinceTick'],
];

export const termsOf = (follow) =>
  Object.fromEntries(
    TERMS.map((name) => [name, follow[name]]).filter(([, value]) => value || value === 0),
  );

/** How an order names the follow that it belongs to. */
export const copyRefOf = ({ _id, masterId }) => ({ followId: _id, masterId });

const isFollow = (origin) => Boolean(origin?.terms) && !origin.closing;

const fromOrigin = (portfolio, { id, masterId, terms }) => ({
  _id: id,
  followerId: portfolio._id,
  masterId,
  ...terms,
});

/** The owner's follows, each with its terms only. */
export const followsOf = (portfolio) =>
  portfolio.origins.filter(isFollow).map((origin) => fromOrigin(portfolio, origin));

export function followOf(portfolio, id) {
  const origin = originOf(portfolio, id);
  return isFollow(origin) ? fromOrigin(portfolio, origin) : undefined;
}

/** The one way to store a follow: `before` is null for a new one. Returns `after`. */
export function keepFollow(desk, before, after) {
  desk.touch(after.followerId);
  if (!after.endedAt) {
    const origin = originOfDraft({ copy: copyRefOf(after) });
    desk.openOrigin(after.followerId, { ...origin, terms: termsOf(after) });
  }
  desk.journal.follows.push({ before, after });
  return after;
}
