import { bangkokDate } from '../../../rules/calendar.js';
import { HISTORY_DAYS } from '../../../rules/copying/followerHistory.js';
import { sumOf } from '../../../rules/lists.js';
import { followersView } from '../../../rules/views/follows.js';
import { CopyTotals } from '../../models/CopyTotals.js';
import { FollowerCount } from '../../models/FollowerCount.js';
import { FollowerDay } from '../../models/FollowerDay.js';
import { newId } from '../../models/ids.js';
import { groupBy } from '../groupBy.js';

async function countFollowersOf({ storage: { session, publish }, now }, masterId, changes) {
  const change = sumOf(changes, ({ before, after }) => after.active - Boolean(before?.active));
  if (change === 0) return;
  const untoldFrom = changes.find(({ before }) => !before)?.after._id;
  const { count } = await FollowerCount.collection.findOneAndUpdate(
    { _id: masterId },
    { $inc: { count: change }, ...(untoldFrom && { $min: { untoldFrom } }) },
    { session, upsert: true, returnDocument: 'after' },
  );
  await FollowerDay.collection.updateOne(
    { masterId, date: bangkokDate(now) },
    { $set: { count }, $setOnInsert: { _id: newId() } },
    { session, upsert: true },
  );
  publish('followerCountChanged', { ids: [masterId] });
}

/** `changes` are a journal's `follows`. */
export async function countFollowers(desk, changes) {
  for (const [masterId, own] of groupBy(changes, ({ after }) => after.masterId)) {
    await countFollowersOf(desk, masterId, own);
  }
}

export async function forgetFollowerCounts(masterId, session) {
  await FollowerCount.collection.deleteOne({ _id: masterId }, { session });
  await FollowerDay.collection.deleteMany({ masterId }, { session });
}

/** The Master's own view: Followers over time, their copies and the points these brought. */
export async function readFollowers({ market }, masterId) {
  const [changes, totals] = await Promise.all([
    FollowerDay.find({ masterId })
      .sort({ date: -1 })
      .limit(HISTORY_DAYS + 1)
      .lean(),
    CopyTotals.collection.findOne({ _id: masterId }),
  ]);
  return followersView({
    changes: changes.reverse(),
    totals: totals ?? undefined,
    prices: market.prices(),
    now: market.now(),
  });
}
