import { copyKeysOf, requireDismissable } from '../../../rules/copying/alerts.js';
import { copyByHand } from '../../../rules/copying/placeCopy.js';
import { Refusal } from '../../../rules/refusal.js';
import { alertView } from '../../../rules/views/alerts.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { Notice } from '../../models/Notice.js';
import { changeFollower } from '../copying/follows.js';
import { readMasters } from '../copying/readFollows.js';
import { findPage } from '../paging.js';
import { translatorFor } from '../translate.js';
import { readCopyOrders, readFollowers } from './readers.js';

async function presentAlerts({ market }, userId, alerts, locale) {
  const followers = await readFollowers([userId]);
  const [copyOrders, masters] = await Promise.all([
    readCopyOrders(followers, alerts),
    readMasters(alerts.map((alert) => alert.masterId)),
  ]);
  const reader = {
    ...followers.get(userId),
    copyOrders: copyOrders.get(userId) ?? [],
    masters,
    prices: market.prices(),
    now: market.now(),
    translate: translatorFor(locale),
  };
  return alerts.map((alert) => alertView(alert, reader));
}

/** All of a user's alerts, newest first, or those of one follow, which must be theirs. */
export async function listAlerts(ctx, userId, { followId, page, locale }) {
  const filter = followId ? { followId } : { followerId: userId };
  const { items, next } = await findPage(Alert, filter, page, { sort: { tradeId: -1 } });
  return { items: await presentAlerts(ctx, userId, items, locale), next };
}

/** Runs `work(desk, alert, keyedOrders)` in turn with the automatic copy of the same alert. */
const changeAlert = (ctx, followerId, id, work) =>
  changeFollower(ctx.ledger, followerId, async (desk) => {
    const alert = await Alert.collection.findOne(
      { _id: id, followerId },
      { session: desk.storage.session },
    );
    if (!alert) throw new Refusal('alertNotFound', { status: 404 });
    return work(desk, alert, await desk.storage.findByKeys(followerId, copyKeysOf(alert)));
  });

async function updateAlert(
  { storage: { session, publish }, now },
  { _id, followerId, readAt = now },
  fields,
) {
  await Alert.collection.updateOne({ _id }, { $set: { readAt, ...fields } }, { session });
  publish('alertChanged', { ids: [followerId] });
}

/** Returns the order. */
export const copyAlert = (ctx, userId, id, { edits, requestKey }) =>
  changeAlert(ctx, userId, id, async (desk, alert, keyedOrders) => {
    const follow = await Follow.collection.findOne(
      { _id: alert.followId },
      { session: desk.storage.session },
    );
    const order = copyByHand(desk, { follow, alert, keyedOrders, edits, requestKey });
    await updateAlert(desk, alert);
    return order;
  });

export async function dismissAlert(ctx, userId, id, locale) {
  const dismissed = await changeAlert(ctx, userId, id, async (desk, alert, keyedOrders) => {
    requireDismissable(alert, keyedOrders);
    await updateAlert(desk, alert, { status: 'dismissed' });
    return { readAt: desk.now, ...alert, status: 'dismissed' };
  });
  const [view] = await presentAlerts(ctx, userId, [dismissed], locale);
  return view;
}

/** By id, so that what arrived after the screen was drawn stays unread. */
export async function markRead({ bus, market }, userId, ids) {
  const unread = { _id: { $in: ids }, readAt: null };
  const update = { $set: { readAt: market.now() } };
  await Promise.all([
    Alert.collection.updateMany({ ...unread, followerId: userId }, update),
    Notice.collection.updateMany({ ...unread, profileId: userId }, update),
  ]);
  await bus.publish('alertChanged', { ids: [userId] });
}
