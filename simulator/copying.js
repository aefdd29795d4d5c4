import { newId } from '../backend/models/ids.js';
import { bangkokDate } from '../rules/calendar.js';
import { copyKeysOf, hearsOf, isFollowing, openAlert, signalOf } from '../rules/copying/alerts.js';
import { endFollow, haltAtLossLimit, tellMasterGone } from '../rules/copying/follows.js';
import { autoCopy } from '../rules/copying/placeCopy.js';
import { reachedLossLimit } from '../rules/copying/protections/lossLimit.js';
import { followerCount } from './navs.js';
import { change, findOne, removeWhere, where } from './world.js';

export const keyedOrdersOf = (world, alert) =>
  where(world.orders, { portfolioId: alert.followerId }).filter((order) =>
    copyKeysOf(alert).includes(order.key),
  );

/** Stores a new or changed follow, or with `removed` takes it away. */
export function storeFollow(world, follow, { removed = false } = {}) {
  const { _id, masterId } = follow;
  const stored = findOne(world.follows, { _id });
  if (removed) removeWhere(world.follows, { _id });
  else if (stored) Object.assign(stored, follow);
  else world.follows.push(follow);

  const date = bangkokDate(world.market.now());
  world.followerDays.push({ masterId, date, count: followerCount(world, masterId) });
  return follow;
}

/** Returns whether the copy has to wait for an earlier one to settle. */
function copyWaits(world, alert) {
  const follow = findOne(world.follows, { _id: alert.followId });
  if (!isFollowing(follow, alert) || follow.mode !== 'auto') return false;
  const copy = { follow, signal: alert, keyedOrders: keyedOrdersOf(world, alert) };
  const { note, waits } = change(world, (desk) =>
    autoCopy(desk, { ...copy, prices: world.market.prices() }),
  );
  alert.note = note;
  return Boolean(waits);
}

/** Alerts the Followers of a tick's fills, and places the automatic copies in order. */
export function copyFills(world, fills) {
  const alerts = fills.flatMap((fill) =>
    where(world.follows, { masterId: fill.portfolioId, active: true })
      .filter((follow) => hearsOf(follow, fill))
      .map((follow) => openAlert(newId(), follow, signalOf(fill))),
  );
  world.alerts.push(...alerts);

  for (const alert of [...world.copiesOwed.splice(0), ...alerts]) {
    const isBehind = findOne(world.copiesOwed, { followId: alert.followId });
    if (isBehind || copyWaits(world, alert)) world.copiesOwed.push(alert);
  }
}

export function haltLosingFollows(world) {
  const prices = world.market.prices();
  change(world, (desk) => {
    for (const follow of where(world.follows, { active: true })) {
      const portfolio = desk.portfolio(follow.followerId);
      if (follow.pausedBy !== 'lossLimit' && reachedLossLimit(follow, portfolio, prices)) {
        storeFollow(world, haltAtLossLimit(desk, follow));
      }
    }
  });
}

export function unfollow(world, desk, follow, { sell = false } = {}) {
  const sells = endFollow(desk, follow, { sell });
  storeFollow(world, follow, { removed: true });
  return sells;
}

/** `reason` is 'reset', 'optedOut', 'suspended' or 'deleted'. */
export function stopFollowsOn(world, desk, masterId, reason) {
  for (const follow of where(world.follows, { masterId })) {
    if (follow.active) tellMasterGone(desk, follow, reason);
    if (reason === 'deleted') unfollow(world, desk, follow);
    else if (follow.active) storeFollow(world, { ...follow, active: false, stopReason: reason });
  }
}

export function setOptIn(world, id, optedIn) {
  change(world, (desk) => {
    if (desk.portfolio(id).optedIn === optedIn) return;
    Object.assign(desk.touch(id), { optedIn, optedInAt: optedIn ? desk.now : null });
    if (!optedIn) stopFollowsOn(world, desk, id, 'optedOut');
  });
}
