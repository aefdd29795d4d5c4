import { bangkokDate } from '../rules/calendar.js';
import { copyKeysOf, fillOf, hearsOf, openAlert } from '../rules/copying/alerts.js';
import { copyInOrder } from '../rules/copying/autoCopy.js';
import { tellOfCopies, tellOfNewFollowers } from '../rules/copying/digest.js';
import {
  closeAccounts,
  endFollow,
  loseMaster,
  releasedFollows,
  suspendFollow,
} from '../rules/copying/ending.js';
import { finishRaising, raisingFollows } from '../rules/copying/funds.js';
import { marketFor } from '../rules/copying/marks.js';
import { guardLossLimit, lossLimitIsDue } from '../rules/copying/protections/lossLimit.js';
import { navOf } from '../rules/desk/portfolio.js';
import { followerCount } from './navs.js';
import { change, findOne, removeWhere, where } from './world.js';

export const keyedOrdersOf = (world, alert) =>
  copyKeysOf(alert).flatMap((key) => world.keyedCopies.get(alert.followerId + key) ?? []);

export const findFollow = (world, fields) =>
  findOne(world.follows, fields) ?? findOne(world.pastFollows, fields);

function storeFollow(world, { before, after }) {
  const { _id, masterId } = after;
  if (after.endedAt) removeWhere(world.follows, { _id });
  const list = after.endedAt ? world.pastFollows : world.follows;
  const at = list.findIndex((follow) => follow._id === _id);
  list[at < 0 ? list.length : at] = after;

  if (!before) world.untoldFollows.add(_id);
  const date = bangkokDate(world.market.now());
  world.followerDays.push({ masterId, date, count: followerCount(world, masterId) });
}

/** Keeps the follows that a desk has changed, and then the accounts of those that it has closed. */
export function storeFollows(world, desk) {
  const store = () => desk.journal.follows.splice(0).forEach((one) => storeFollow(world, one));
  store();
  for (const { id } of raisingFollows(desk)) {
    finishRaising(desk, findFollow(world, { _id: id }), world.market.prices());
  }
  for (const origin of releasedFollows(desk)) {
    const facts = { master: desk.portfolio(origin.masterId), market: marketFor(world.market) };
    closeAccounts(desk, findFollow(world, { _id: origin.id }), origin, facts);
  }
  store();
}

function alertsOf(world, trade) {
  const follows = where(world.follows, { masterId: trade.portfolioId, active: true });
  if (follows.length === 0) return [];
  const master = world.portfolios.get(trade.portfolioId);
  const fill = fillOf(trade, navOf(master, world.market.prices()));
  return follows
    .filter((follow) => hearsOf(follow, fill))
    .map((follow) => openAlert(world.newId(), follow, fill));
}

/** Alerts the Followers of a tick's trades, and places the automatic copies that are owed. */
export function copyFills(world, trades) {
  const alerts = trades.flatMap((trade) => alertsOf(world, trade));
  world.alerts.push(...alerts);
  const owed = [...world.copiesOwed, ...where(alerts, { automatic: true })].map((alert) => ({
    followerId: alert.followerId,
    fill: alert,
    keyedOrders: keyedOrdersOf(world, alert),
  }));
  if (owed.length === 0) return;

  const outcome = change(world, (desk) => copyInOrder(desk, owed, world.market.prices()));
  for (const { fill: alert, note } of outcome.skipped) alert.note = note;
  world.copiesOwed = outcome.waiting.map(({ fill }) => fill);
}

export function guardLossLimits(world) {
  const prices = world.market.prices();
  const due = world.follows.filter((follow) =>
    lossLimitIsDue(follow, world.portfolios.get(follow.followerId), prices),
  );
  if (due.length === 0) return;
  change(world, (desk) => due.forEach((follow) => guardLossLimit(desk, follow, prices)));
}

export function giveDailyNotices(world, { at }) {
  if (world.follows.length + world.pastFollows.length === 0) return;
  const newcomers = world.follows.filter(
    ({ _id, active }) => active && world.untoldFollows.has(_id),
  );
  world.untoldFollows.clear();
  change(world, (desk) => {
    desk.now = at;
    for (const id of world.portfolios.keys()) {
      tellOfCopies(desk, id);
      tellOfNewFollowers(desk, id, where(newcomers, { masterId: id }).length);
    }
  });
}

/** `reason` is 'reset', 'optedOut', 'suspended' or 'deleted'. */
export function stopFollowsOn(world, desk, masterId, reason) {
  for (const follow of where(world.follows, { masterId })) loseMaster(desk, follow, reason);
  if (reason === 'deleted') clearNotes(world, { masterId });
}

/** Stops a suspended user's follows, or with `remove` ends them. */
export function stopFollowsBy(world, desk, followerId, { remove = false } = {}) {
  for (const follow of where(world.follows, { followerId })) {
    (remove ? endFollow : suspendFollow)(desk, follow);
  }
}

function clearNotes(world, ofOrderOrMaster) {
  for (const alert of where(world.alerts, ofOrderOrMaster)) delete alert.masterNote;
}

export const clearMasterNote = (world, order) => clearNotes(world, { masterOrderId: order._id });

export function setOptIn(world, id, optedIn) {
  change(world, (desk) => {
    if (desk.portfolio(id).optedIn === optedIn) return;
    Object.assign(desk.touch(id), { optedIn, optedInAt: optedIn ? desk.now : null });
    if (!optedIn) stopFollowsOn(world, desk, id, 'optedOut');
  });
}
