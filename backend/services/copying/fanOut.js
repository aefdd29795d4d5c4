// A Master's fills reach their Followers in two steps, each a task:
//   masterFills  writes every alert, then owes the copies. It never waits for an order.
//   copyFill     places one fill's copies for one batch of Followers. Each lane has its own queue,
//                in which a Master's fills stay in order.
// Either may run twice. Unique indexes keep out a second alert and a second copy.

import { hearsOf, openAlert, signalOf } from '../../../rules/copying/alerts.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { newId } from '../../models/ids.js';
import { storeTasks } from '../engine/tasks.js';
import { batchesByLane } from '../ledger/batches.js';
import { laneOf } from '../ledger/lanes.js';

const DUPLICATE_KEY = 11000;
const ALERTS_PER_WRITE = 1000;
const PARALLEL_WRITES = 3;

const readAudience = (masterId) =>
  Follow.collection
    .find({ masterId, active: true })
    .project({ followerId: 1, mode: 1, sinceTick: 1 })
    .batchSize(10_000)
    .toArray();

async function insertOnce(alerts) {
  if (alerts.length === 0) return;
  try {
    await Alert.collection.insertMany(alerts, { ordered: false });
  } catch (error) {
    const failures = error.writeErrors ?? [];
    if (failures.length === 0 || failures.some(({ code }) => code !== DUPLICATE_KEY)) throw error;
  }
}

async function writeAlerts({ bus }, audience, fills) {
  const followsPerWrite = Math.ceil(ALERTS_PER_WRITE / fills.length);
  let next = 0;

  async function writeBatches() {
    while (next < audience.length) {
      const follows = audience.slice(next, (next += followsPerWrite));
      await insertOnce(
        fills.flatMap((fill) => {
          const signal = signalOf(fill);
          return follows
            .filter((follow) => hearsOf(follow, fill))
            .map((follow) => openAlert(newId(), follow, signal));
        }),
      );
      await bus.publish('feed', { ids: follows.map((follow) => follow.followerId) });
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_WRITES }, writeBatches));
}

function copyTasks(audience, fill) {
  const copiers = audience.filter((follow) => follow.mode === 'auto' && hearsOf(follow, fill));
  return batchesByLane(copiers, (follow) => follow.followerId)
    .flat()
    .map((batch) => ({
      kind: 'copyFill',
      queue: `copies:${fill.portfolioId}:${laneOf(batch[0].followerId)}`,
      payload: { signal: signalOf(fill), followerIds: batch.map((follow) => follow.followerId) },
    }));
}

export async function fanOut(engine, { tickSeq, payload: { masterId, fills } }) {
  const audience = await readAudience(masterId);
  await writeAlerts(engine, audience, fills);

  const tasks = fills.flatMap((fill) => copyTasks(audience, fill));
  if (tasks.length === 0) return;
  await engine.transaction((session, publish) => storeTasks(tasks, { tickSeq, session, publish }));
}
