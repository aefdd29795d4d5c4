import { endSessions } from '../../database/locks.js';
import { Fence } from '../../models/Fence.js';
import { Lease } from '../../models/Lease.js';
import { LANE_NAMES } from '../ledger/lanes.js';

export const LEASE_MS = 4000;
const ENGINE = { _id: 'engine' };

// By the database's clock, so that the engines' own clocks need not agree.
const extended = { expiresAt: { $add: ['$$NOW', LEASE_MS] } };

export const readLease = () => Lease.collection.findOne(ENGINE);

/**
 * Returns the new term, or null while another engine holds the lease. `unrenewed` is an expiry
 * that has stood still for a lease's length: after the clock is set back, it may be hours away.
 */
export async function takeLease(sessionIds, unrenewed = null) {
  const never = { term: 0, expiresAt: new Date(0), sessions: [] };
  await Lease.collection.updateOne(ENGINE, { $setOnInsert: never }, { upsert: true });
  const before = await Lease.collection.findOneAndUpdate(
    { ...ENGINE, $or: [{ $expr: { $lte: ['$expiresAt', '$$NOW'] } }, { expiresAt: unrenewed }] },
    [{ $set: { ...extended, term: { $add: ['$term', 1] }, sessions: { $literal: sessionIds } } }],
  );
  if (!before) return null;

  const ours = sessionIds.map(({ id }) => id.toString('base64'));
  await endSessions(before.sessions.filter(({ id }) => !ours.includes(id.toString('base64'))));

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
  // It reaches the disk with the tick of the same second. Lost, it would only hasten a takeover.
  const options = { writeConcern: { w: 1, journal: false } };
  const { matchedCount } = await Lease.collection.updateOne(
    { ...ENGINE, term },
    [{ $set: extended }],
    options,
  );
  return matchedCount === 1;
}

export const releaseLease = (term) =>
  Lease.collection.updateOne(
    { ...ENGINE, term },
    { $set: { expiresAt: new Date(0), sessions: [] } },
  );
