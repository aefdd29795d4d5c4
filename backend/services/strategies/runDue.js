import { setImmediate as nextTurn } from 'node:timers/promises';
import { runStrategy } from '../../../rules/strategies/running.js';
import { Strategy } from '../../models/Strategy.js';
import { changeInBatches } from '../ledger/batches.js';
import { openSignalReader } from './signalReader.js';

const STRATEGIES_PER_PAGE = 1000;

const dueBy = (at) => ({ enabled: true, nextRunAt: { $lte: at } });

/** Orders and the record of the run commit together, so a crash never repeats a run. */
async function runBatch(desk, batch, at) {
  const { session } = desk.storage;
  const ids = batch.map(({ strategy }) => strategy._id);
  const stillDue = await Strategy.collection
    .find({ _id: { $in: ids }, ...dueBy(at) }, { session, projection: { revision: 1 } })
    .toArray();
  const revisions = new Map(stillDue.map(({ _id, revision }) => [_id, revision]));
  const runs = batch.filter(({ strategy }) => revisions.get(strategy._id) === strategy.revision);
  if (runs.length === 0) return;

  // A clock that is behind the tick must not leave a strategy due again at once.
  if (desk.now < at) desk.now = at;
  const owners = runs.map(({ strategy }) => strategy.ownerId);
  await desk.storage.loadUnfilled(owners.filter((id) => desk.portfolio(id).unfilled > 0));
  const updates = runs.map(({ strategy, reading }) => ({
    updateOne: {
      filter: { _id: strategy._id },
      update: { $set: runStrategy(desk, strategy, reading) },
    },
  }));
  await Strategy.collection.bulkWrite(updates, { session, ordered: false });
  desk.storage.publish('strategyChanged', { ids: [...new Set(owners)] });
}

/** Runs every strategy that is due by `at`, once, however many runs it has missed. */
export async function runDueStrategies(ctx, at) {
  let read;
  for (;;) {
    const due = await Strategy.collection
      .find(dueBy(at), { sort: { nextRunAt: 1 }, limit: STRATEGIES_PER_PAGE })
      .toArray();
    if (due.length === 0) return;

    read ??= await openSignalReader(ctx);
    const runs = [];
    for (const strategy of due) {
      runs.push({ strategy, reading: await read(strategy) });
      // Lets a tick through between strategies.
      await nextTurn();
    }
    await changeInBatches(
      ctx.ledger,
      runs,
      ({ strategy }) => strategy.ownerId,
      (desk, batch) => runBatch(desk, batch, at),
    );
  }
}
