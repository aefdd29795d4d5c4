import { clearNote, reportNotFound, reportOf, reportView } from '../../../rules/masters/reports.js';
import { newId } from '../../models/ids.js';
import { Order } from '../../models/Order.js';
import { Profile } from '../../models/Profile.js';
import { Report } from '../../models/Report.js';
import { Trade } from '../../models/Trade.js';
import { readDisplayNames } from '../accounts/displayNames.js';
import { recordAction } from '../admin/actionLog.js';
import { clearMasterNote } from '../copying/masterNotes.js';
import { findPage } from '../paging.js';
import { requireMaster } from './membership.js';

/** However many report one text, an admin sees it once. */
export async function reportText(ctx, about) {
  const { masterId, orderId } = about;
  // A note stays on Followers' alerts after its Master has left. A bio shows only until then.
  if (!orderId) await requireMaster(ctx, masterId);
  const report = reportOf(about, {
    profile: await Profile.collection.findOne({ _id: masterId }),
    order: orderId && (await Order.collection.findOne({ _id: orderId })),
  });
  const $setOnInsert = { _id: newId(), createdAt: ctx.market.now() };
  await Report.collection.updateOne(report, { $setOnInsert }, { upsert: true });
}

export async function listReports(page) {
  const { items, next } = await findPage(Report, {}, page);
  const names = await readDisplayNames(items.map(({ authorId }) => authorId));
  return { items: items.map((report) => reportView(report, names.get(report.authorId))), next };
}

async function clearStoredBio(desk, { authorId, text }) {
  const { session, publish } = desk.storage;
  const { modifiedCount } = await Profile.collection.updateOne(
    { _id: authorId, bio: text },
    { $unset: { bio: 1 } },
    { session },
  );
  if (modifiedCount === 0) return false;
  desk.notify(authorId, 'bioCleared');
  publish('profileChanged', { ids: [authorId] });
  return true;
}

async function clearStoredNote(desk, report) {
  const { session, loadOrders } = desk.storage;
  const [order] = await loadOrders({ _id: report.orderId });
  if (!order || !clearNote(desk, order, report)) return false;
  const fill = { portfolioId: order.portfolioId, symbol: order.symbol, orderId: order._id };
  await Trade.collection.updateOne(fill, { $unset: { note: 1 } }, { session });
  clearMasterNote(desk, order);
  return true;
}

export async function closeReport(ctx, admin, id, { clear }) {
  const report = await Report.collection.findOne({ _id: id });
  if (!report) throw reportNotFound();
  const [clearText, action] = report.orderId
    ? [clearStoredNote, 'noteCleared']
    : [clearStoredBio, 'bioCleared'];

  await ctx.ledger.change(report.authorId, async (desk) => {
    const { session } = desk.storage;
    await Report.collection.deleteOne({ _id: id }, { session });
    if (clear && (await clearText(desk, report))) {
      await recordAction(ctx, admin, action, { userId: report.authorId }, session);
    }
  });
}

export const deleteReportsOf = (authorId) => Report.collection.deleteMany({ authorId });
