import { randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

// Left to itself, v7 asks the system for randomness once an id, which a crowd of copies feels.
const RANDOM_BYTES = 16;
const POOL_BYTES = 1024 * RANDOM_BYTES;
let [pool, used, msecs, seq] = [null, POOL_BYTES, 0, 0];

/** Each id sorts after the one that this process made before it. */
export function newId() {
  if (used === POOL_BYTES) [pool, used] = [randomBytes(POOL_BYTES), 0];
  const random = pool.subarray(used, (used += RANDOM_BYTES));
  const now = Date.now();
  seq = now > msecs ? random.readUInt32BE() >>> 1 : seq + 1;
  msecs = Math.max(msecs, now);
  return v7({ msecs, seq, random });
}

/** So that new ids still sort last in a process that starts after the wall clock was set back. */
export function keepIdsAfter(time) {
  if (time > msecs) [msecs, seq] = [time, 0];
}

/** A schema's `_id`: a UUIDv7, so that new documents land at the end of the index. */
export const idField = { type: String, default: newId };
