import { Receipt } from '../../models/Receipt.js';
import { batchedReads } from '../batchedReads.js';

const PER_WRITE = 500;

async function writeAll(operations) {
  const { upsertedIds } = await Receipt.collection.bulkWrite(operations, { ordered: false });
  return operations.map((_operation, place) => place in upsertedIds);
}

/** Requests that arrive together share one write. */
export function createReceiptStore() {
  const write = batchedReads(writeAll, PER_WRITE);
  const upsert = (_id, update) => write({ updateOne: { filter: { _id }, update, upsert: true } });
  return {
    /** Resolves with whether there was none yet. */
    add: (id, receipt) => upsert(id, { $setOnInsert: receipt }),
    save: (id, receipt) => upsert(id, { $set: receipt }),
    remove: (_id) => write({ deleteOne: { filter: { _id, state: 'working' } } }),
    read: (_id) => Receipt.collection.findOne({ _id }),
  };
}

export const deleteReceipts = (accountId) =>
  Receipt.collection.deleteMany({ _id: { $gt: `${accountId}:`, $lt: `${accountId};` } });
