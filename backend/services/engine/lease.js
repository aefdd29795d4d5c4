import mongoose from 'mongoose';
import { Fence } from '../../models/Fence.js';
import { Lease } from '../../models/Lease.js';
import { LANE_NAMES } from '../ledger/lanes.js';

const LEASE_MS = 4000;
const ENGINE = { _id: 'engine' };

// By the database's clock, so that the engines' own clocks need not agree.
const extended = { expiresAt: { $add: ['$$NOW', LEASE_MS] } };

export const readLease = () => Lease.collection.findOne(ENGINE);

/** Returns the new term, or null while another engine holds the lease. */
export async function takeLease(sessionIds) {
  const never = { term: 0, expiresAt: new Date(0), sessions: [] };
  await Lease.collection.updateOne(ENGINE, { $setOnInsert: never }, { upsert: true });
  const before = await Lease.collection.findOneAndUpdate(
    { ...ENGINE, $expr: { $lte: ['$expiresAt', '$$NOW'] } },
    [{ $set: { ...extended, term: { $add: ['$term', 1] }, sessions: { $literal: sessionIds } } }],
  );
  if (!before) return null;

  // A killed or frozen engine's open transactions would keep their locks for a minute.
  const ours = sessionIds.map(({ id }) => id.toString('base64'));
  const theirs = before.sessions.filter(({ id }) => !ours.includes(id.toString('base64')));
  if (theirs.length > 0) await mongoose.connection.db.admin().command({ killSessions: theirs });

  const term = before.term + 1;
  await Fence.collection.bulkWrite(
    LANE_NAMES.map((_id) => ({
      updateOne: { filter: { _id }, update: { $max: { term } }, upsert: true },
    })),
  );
  return term;
}

/** False once another engine has taken over. */
export async function renewLease(term) {
  const { matchedCount } = await Lease.collection.updateOne({ ...ENGINE, term }, [
    { $set: extended },
  ]);
  return matchedCount === 1;
}

export const releaseLease = (term) =>
  Lease.collection.updateOne(
    { ...ENGINE, term },
    { $set: { expiresAt: new Date(0), sessions: [] } },
  );
