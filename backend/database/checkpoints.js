// Each checkpoint writes the newest page of MongoDB's oplog again, up to 10 MB of it. At the usual
// one a minute, that is most of what an idle installation writes. So the local mongod takes them
// rarely by itself, and is asked for one whenever a crash would leave it much to replay.

import mongoose from 'mongoose';

export const IDLE_CHECKPOINT_SECONDS = 900;
const LOOK_EVERY_MS = 60_000;
const MOST_TO_REPLAY_BYTES = 8 * 2 ** 20;

/** Returns how to stop. */
export function checkpointWhenBusy() {
  let covered = 0;

  async function look() {
    const admin = mongoose.connection.db.admin();
    const journaled = (await admin.serverStatus()).wiredTiger.log['log bytes written'];
    // The count starts again when mongod does.
    if (journaled >= covered && journaled - covered < MOST_TO_REPLAY_BYTES) return;
    await admin.command({ fsync: 1 });
    covered = journaled;
  }

  // One that fails is left to the next look, or to mongod's own.
  const timer = setInterval(() => Promise.allSettled([look()]), LOOK_EVERY_MS).unref();
  return () => clearInterval(timer);
}
