import mongoose from 'mongoose';
import { APP_NAME, PROCESS_NAME } from './connection.js';

// WriteConflict, NoSuchTransaction and TransactionExceededLifetimeLimitSeconds.
const ABORTED = [112, 251, 290];
const ABANDONED_AFTER_MICROS = 3_000_000;

/** True if MongoDB ended the transaction because it met a lock or took too long. */
export const wasAborted = (error) => ABORTED.includes(error.code);

/** Aborts these sessions' open transactions, which would keep their locks for up to a minute. */
export async function endSessions(ids) {
  if (ids.length > 0) await mongoose.connection.db.admin().command({ killSessions: ids });
}

/** Ends what a killed or frozen TamTrade process left open. One that was only slow tries again. */
export async function endAbandonedTransactions() {
  const abandoned = {
    type: 'idleSession',
    appName: { $regex: `^${APP_NAME} `, $ne: PROCESS_NAME },
    'transaction.timeInactiveMicros': { $gt: ABANDONED_AFTER_MICROS },
  };
  const found = await mongoose.connection
    .getClient()
    .db('admin')
    .aggregate([{ $currentOp: { idleSessions: true } }, { $match: abandoned }])
    .toArray();
  await endSessions(found.map(({ lsid }) => ({ id: lsid.id })));
}
