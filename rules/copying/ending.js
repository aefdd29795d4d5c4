// How a follow stops or ends, on a desk that holds the Follower's portfolio and unfilled orders.

import { holdingsOf } from '../desk/origins.js';
import { Refusal } from '../refusal.js';
import { finalResultsOf, markOf, withStake, withStartMark } from './marks.js';
import { cancelBuys } from './placeCopy.js';
import { keepFollow } from './terms.js';

const MASTER_GONE = {
  reset: 'masterReset',
  optedOut: 'masterLeft',
  suspended: 'masterLeft',
  deleted: 'masterDeleted',
};

const ended = (desk, follow, stopReason) => ({
  ...follow,
  active: false,
  stopReason,
  endedAt: desk.now,
  // Rises with time as any id does, so past follows sort by it.
  endId: desk.newId(),
  kept: [],
});

/** Unfollows. Shares that are kept become the Follower's own. Returns the sell orders. */
export function endFollow(desk, follow, { sell = false, reason = 'unfollowed' } = {}) {
  const { _id, followerId } = follow;
  const portfolio = desk.portfolio(followerId);
  if (sell && portfolio.suspended) throw new Refusal('suspendedFromTrading', { status: 403 });
  const kept = sell ? [] : holdingsOf(portfolio, _id);
  keepFollow(desk, follow, { ...ended(desk, follow, reason), kept });
  return desk.releaseOrigin(followerId, _id, { sell });
}

/** Also a follow that was stopped from the Follower's side has yet to hear that its Master left. */
export const isLeftBy = ({ stopReason }, reason) =>
  reason === 'deleted' ? stopReason !== reason : !MASTER_GONE[stopReason];

const guardsShares = (desk, { _id, followerId, lossLimit }) =>
  Boolean(lossLimit) && holdingsOf(desk.portfolio(followerId), _id).length > 0;

/** `reason` is 'reset', 'optedOut', 'suspended' or 'deleted'. Doing it twice changes nothing. */
export function loseMaster(desk, follow, reason) {
  if (!isLeftBy(follow, reason)) return;
  const { _id: followId, followerId, masterId } = follow;
  // A deleted account is not named.
  const named = reason === 'deleted' ? { followId } : { followId, masterId };
  desk.notify(followerId, MASTER_GONE[reason], named);
  if (reason === 'deleted' && !guardsShares(desk, follow)) {
    endFollow(desk, follow, { reason });
    return;
  }
  // No sale of the Master's would ever follow these.
  cancelBuys(desk, follow, 'followEnded');
  desk.freeCash(followerId, followId);
  keepFollow(desk, follow, { ...follow, active: false, stopReason: reason });
}

/** A suspension cancels a loss limit's sale, so the limit acts again once the user is restored. */
export function suspendFollow(desk, follow) {
  const stopped = follow.active && { active: false, stopReason: 'followerSuspended' };
  keepFollow(desk, follow, { ...follow, ...stopped, limitActedOn: false });
}

/** The origins of follows that this desk has closed. Each needs `closeAccounts`. */
export const releasedFollows = ({ journal }) =>
  journal.released.filter(({ source }) => source === 'copy');

/**
 * Gives an ended follow its results. One that has not ended was released by the Follower's reset,
 * which ends a follow with an amount and starts any other from zero.
 */
export function closeAccounts(desk, follow, released, { master, market }) {
  const follower = desk.portfolio(follow.followerId);
  if (follow.endedAt || follow.amount) {
    const past = follow.endedAt ? follow : ended(desk, follow, 'followerReset');
    const end = { ...markOf(desk, follower, master, market), prices: { ...market.prices } };
    keepFollow(desk, follow, { ...past, results: finalResultsOf(released), end });
    return;
  }
  const afresh = {
    ...follow,
    ...{ stakes: [], mirrored: [], investedBeforeBudget: 0 },
    // Its loss is gone, but nobody has asked it to buy again.
    ...{ paused: follow.paused || follow.halted, halted: false, limitActedOn: false },
  };
  const staked = withStake(desk, afresh, { value: follower.cash, prices: market.prices });
  keepFollow(desk, follow, withStartMark(desk, staked, master, market));
}
