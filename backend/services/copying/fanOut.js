// A Master's fills reach their Followers in two steps, each a task:
//   masterFills  writes every alert, then owes the copies. It never waits for an order.
//   copyFill     places one fill's copies for one batch of Followers. Each lane has its own queue,
//                in which a Master's fills stay in order.
// Either may run twice. Unique indexes keep out a second alert and a second copy.

import { fillOf, hearsOf, openAlert } from '../../../rules/copying/alerts.js';
import { navOf } from '../../../rules/desk/portfolio.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { newId } from '../../models/ids.js';
import { Task } from '../../models/Task.js';
import { storeTasks } from '../ledger/tasks.js';
import { batchesByLane } from '../ledger/batches.js';
import { laneOf } from '../ledger/lanes.js';
import { readPortfolio } from './followStore.js';

const DUPLICATE_KEY = 11000;
const ALERTS_PER_WRITE = 500;
const PARALLEL_WRITES = 4;

/** A Master's follows, a batch at a time, so that the first are alerted while the rest are read. */
async function* audienceOf(masterId) {
  const follows = Follow.collection
    .find({ masterId, active: true })
    .project({ followerId: 1, mode: 1, sinceTick: 1 })
    .batchSize(PARALLEL_WRITES * ALERTS_PER_WRITE);
  try {
    while (await follows.hasNext()) yield follows.readBufferedDocuments(ALERTS_PER_WRITE);
  } finally {
    await follows.close();
  }
}

async function alertBatch({ bus }, follows, fill) {
  const alerts = follows.map((follow) => openAlert(newId(), follow, fill));
  const followerIds = follows.map((follow) => follow.followerId);
  try {
    await Alert.collection.insertMany(alerts, { ordered: false });
  } catch (error) {
    const failures = error.writeErrors ?? [];
    if (failures.length === 0 || failures.some(({ code }) => code !== DUPLICATE_KEY)) throw error;
    // On a second run the stored alerts have other ids, so their feeds are read again.
    return bus.publish('alertChanged', { ids: followerIds });
  }
  return bus.publish('alertsRaised', {
    fill,
    followerIds,
    ids: alerts.map(({ _id }) => _id),
    followIds: follows.map(({ _id }) => _id),
    modes: follows.map(({ mode }) => mode),
  });
}

/** Returns the follows that it has read. One that changed meanwhile may have been read twice. */
async function writeAlerts(ctx, masterId, fills) {
  const batches = audienceOf(masterId);
  const audience = new Map();
  async function writeBatches() {
    for await (const batch of batches) {
      for (const follow of batch) audience.set(follow._id, follow);
      for (const fill of fills) {
        const follows = batch.filter((follow) => hearsOf(follow, fill));
        await ctx.engine.giveWay();
        if (follows.length > 0) await alertBatch(ctx, follows, fill);
      }
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_WRITES }, writeBatches));
  return [...audience.values()];
}

function copyTasks(audience, fill) {
  const copiers = audience.filter((follow) => follow.mode === 'auto' && hearsOf(follow, fill));
  return batchesByLane(copiers, (follow) => follow.followerId)
    .flat()
    .map((batch) => ({
      kind: 'copyFill',
      queue: `copies:${fill.masterId}:${laneOf(batch[0].followerId)}`,
      payload: { fill, followerIds: batch.map((follow) => follow.followerId) },
    }));
}

export async function fanOut(ctx, { _id, tickSeq, payload }) {
  const { masterId } = payload;
  const master = await readPortfolio(ctx, masterId);
  if (!master) return;
  const masterNav = navOf(master, ctx.market.prices());
  const fills = payload.fills.map((trade) => fillOf(trade, masterNav));
  const audience = await writeAlerts(ctx, masterId, fills);

  const tasks = fills.flatMap((fill) => copyTasks(audience, fill));
  if (tasks.length === 0) return;
  await ctx.engine.transaction(async (session, publish) => {
    // Owed twice, a sell that was skipped would be tried again after the buy that followed it.
    const { deletedCount } = await Task.collection.deleteOne({ _id }, { session });
    if (deletedCount === 1) await storeTasks(tasks, { tickSeq, session, publish });
  });
}
