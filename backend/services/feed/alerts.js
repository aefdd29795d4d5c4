import { copyKeysOf, requireDismissable } from '../../../rules/copying/alerts.js';
import { copyByHand } from '../../../rules/copying/handCopy.js';
import { followOf } from '../../../rules/copying/terms.js';
import { Refusal } from '../../../rules/refusal.js';
import { alertView } from '../../../rules/views/alerts.js';
import { Alert } from '../../models/Alert.js';
import { Notice } from '../../models/Notice.js';
import { changeFollower } from '../copying/follows.js';
import { stillThere } from '../ledger/portfolios.js';
import { findPage } from '../paging.js';
import { liveReader, readReaders } from './readers.js';

async function presentAlerts(ctx, userId, alerts, locale) {
  const [stored] = await readReaders(ctx, [{ userId, alerts, notices: [] }]);
  const reader = liveReader(ctx, stillThere(stored), locale);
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
    const follow = followOf(desk.portfolio(userId), alert.followId);
    const prices = ctx.market.prices();
    const order = copyByHand(desk, { follow, alert, keyedOrders, edits, requestKey, prices });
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
