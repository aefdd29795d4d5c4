import { FEED_HISTORY } from '../../../rules/copying/limits.js';
import { Alert } from '../../models/Alert.js';
import { Notice } from '../../models/Notice.js';

// Ids rise with time, so the old documents are at the start of the id index and need no other.
async function deleteBefore({ collection }, cutoff) {
  const firstKept = await collection.findOne({ createdAt: { $gte: cutoff } }, { sort: { _id: 1 } });
  await collection.deleteMany({
    ...(firstKept && { _id: { $lt: firstKept._id } }),
    createdAt: { $lt: cutoff },
  });
}

export async function pruneFeeds(_ctx, { payload: { at } }) {
  const cutoff = new Date(at - FEED_HISTORY);
  await deleteBefore(Alert, cutoff);
  await deleteBefore(Notice, cutoff);
}
