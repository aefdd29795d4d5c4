// The life of a follow, on a desk that holds the Follower's portfolio and unfilled orders.
//
//   active, pausedBy null    alerts, and copies in auto mode
//   active, pausedBy set     alerts that say why nothing was copied: 'owner' or 'lossLimit'
//   not active               nothing; `stopReason` says why

import { availableQty } from '../desk/portfolio.js';
import { sumOf } from '../lists.js';
import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { copiedHoldings, exposureOf, profitOf } from './holdings.js';
import { MAX_FOLLOWS } from './limits.js';
import { placeOrNote, unsettledCopies } from './placeCopy.js';
import { reachedLossLimit } from './protections/lossLimit.js';

const NO_PROTECTIONS = {
  lossLimit: null,
  sellOnLossLimit: false,
  budget: null,
  maxPriceMoveBps: null,
  keepOwnShares: false,
};

export function requireOtherPerson(followerId, masterId) {
  if (followerId === masterId) throw new Refusal('followSelf', { field: 'masterId' });
}

const starting = (desk) => ({ active: true, stopReason: null, sinceTick: desk.tickSeq });

/** A follow that would stop again on the next tick is refused, with the loss it has now. */
function requireRoomForLoss(desk, follow, prices) {
  const portfolio = desk.portfolio(follow.followerId);
  if (follow.pausedBy || !follow.active || !reachedLossLimit(follow, portfolio, prices)) return;
  const loss = bahtText(-profitOf(exposureOf(portfolio, follow._id), prices));
  throw new Refusal('lossLimitPassed', { field: 'lossLimitThb', params: { loss } });
}

/** `earlier` is the Follower's follow on this Master, if any. A stopped one starts again. */
export function startFollow(desk, { followerId, masterId, settings, earlier, prices }) {
  if (earlier?.active) throw new Refusal('followExists', { status: 409, field: 'masterId' });
  if (!earlier && desk.portfolio(followerId).following >= MAX_FOLLOWS) {
    throw new Refusal('tooManyFollows', { status: 409, params: { max: MAX_FOLLOWS } });
  }
  const follow = {
    _id: earlier?._id ?? desk.newId(),
    followerId,
    masterId,
    ...NO_PROTECTIONS,
    ...settings,
    ...starting(desk),
    pausedBy: null,
    createdAt: earlier?.createdAt ?? desk.now,
  };
  requireRoomForLoss(desk, follow, prices);
  const portfolio = desk.touch(followerId);
  if (!earlier) portfolio.following = (portfolio.following ?? 0) + 1;
  return follow;
}

/** Returns the follow with the changes made, and leaves the given one alone. */
export function reviseFollow(desk, follow, { active, paused, settings }, prices) {
  const revised = { ...follow, ...settings };
  if (paused !== undefined) revised.pausedBy = paused ? (follow.pausedBy ?? 'owner') : null;
  if (active && !follow.active) Object.assign(revised, starting(desk));
  if (active === false && follow.active) Object.assign(revised, { active, stopReason: 'byOwner' });
  requireRoomForLoss(desk, revised, prices);
  return revised;
}

const unsettledOf = (desk, follow, side) =>
  unsettledCopies(desk, follow.followerId).filter(
    (order) => order.copy.followId === follow._id && order.side === side,
  );

function cancelBuys(desk, follow, reason) {
  for (const order of unsettledOf(desk, follow, 'buy')) desk.cancel(order, reason);
}

/** Market sells of the follow's shares, less those that are already on sale. */
function closingSells(desk, follow) {
  const portfolio = desk.portfolio(follow.followerId);
  const selling = unsettledOf(desk, follow, 'sell').filter((order) => order.status === 'open');
  return copiedHoldings(portfolio, follow._id)
    .map(({ symbol, qty }) => {
      const onSale = sumOf(selling, (order) => (order.symbol === symbol ? order.qty : 0));
      const left = Math.min(qty - onSale, availableQty(portfolio, symbol));
      return { symbol, side: 'sell', type: 'market', qty: left };
    })
    .filter((draft) => draft.qty > 0);
}

/** Unfollows. Shares that are kept become the Follower's own. Returns the sell orders. */
export function endFollow(desk, follow, { sell }) {
  const { followerId } = follow;
  cancelBuys(desk, follow, 'followEnded');
  const sells = (sell ? closingSells(desk, follow) : []).map((draft) =>
    desk.place(followerId, draft),
  );
  desk.releaseOrigin(followerId, follow._id);
  desk.touch(followerId).following -= 1;
  return sells;
}

/** Stops the copying of a follow that has reached its loss limit, and sells if it was told to. */
export function haltAtLossLimit(desk, follow) {
  const { _id: followId, followerId, masterId } = follow;
  cancelBuys(desk, follow, 'lossLimit');
  const sales = (follow.sellOnLossLimit ? closingSells(desk, follow) : []).map((draft) =>
    placeOrNote(desk, followerId, { ...draft, source: 'copy', copy: { followId, masterId } }),
  );
  const sold = sales.length > 0 && sales.every(({ order }) => order);
  desk.notify(followerId, sold ? 'lossLimitSold' : 'lossLimitReached', {
    followId,
    masterId,
    limit: bahtText(follow.lossLimit),
  });
  return { ...follow, pausedBy: 'lossLimit' };
}

const STOP_NOTICES = {
  reset: 'masterReset',
  optedOut: 'masterLeft',
  suspended: 'masterLeft',
  deleted: 'masterDeleted',
};

/** Tells a Follower that the Master is gone. A deleted account is not named. */
export function tellMasterGone(desk, { _id: followId, followerId, masterId }, reason) {
  desk.notify(followerId, STOP_NOTICES[reason], reason === 'deleted' ? {} : { followId, masterId });
}
