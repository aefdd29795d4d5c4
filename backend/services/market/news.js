import { NewsItem } from '../../models/NewsItem.js';

/** Repeatable: an item that is stored again replaces itself. */
export async function saveNews(items, session) {
  if (items.length === 0) return;
  const writes = items.map(({ seq, ...item }) => ({
    replaceOne: { filter: { _id: seq }, replacement: item, upsert: true },
  }));
  await NewsItem.collection.bulkWrite(writes, { session, ordered: false });
}

/** Answers a request from `rules/market/newsPages.js`. */
export async function readNews({ anyOf, kind, before, limit }) {
  const found = await NewsItem.collection
    .find({ _id: { $lt: before }, ...(kind && { kind }), $or: anyOf })
    .sort({ _id: -1 })
    .limit(limit)
    .toArray();
  return found.map(({ _id, ...item }) => ({ seq: _id, ...item }));
}
