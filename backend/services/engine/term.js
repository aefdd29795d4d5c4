// Who goes first: the tick and people's own orders, then all other tasks. Each queue has one task
// in a lane at a time, so Masters take turns, and a crowd gets no more copies until its last are settled.

import { setTimeout as sleep } from 'node:timers/promises';
import { payCopyCredit } from '../ledger/copyCredit.js';
import { storeTasks } from '../ledger/tasks.js';
import { createFailures } from './failures.js';
import { createJobRunner } from './jobRunner.js';
import { openMarketStore } from './marketStore.js';
import { noCrowds, SETTLEMENT, settlementHandlers } from './settlement.js';
import { createTaskRunner } from './taskRunner.js';
import { createTicker } from './ticker.js';

// So that alerts still go out while a tick's hundreds of thousands of orders are settled.
const GIVE_WAY_MS = 1000;

const masterCopiedIn = (queue) => /^copies:([^:]+)/.exec(queue)?.[1];

/**
 * One engine's time in charge. All that it holds in memory comes from the database, so the answer
 * to an outage is to end the term and begin another. `fail` ends it.
 */
export function createTerm(processCtx, { term, jobs, fail }) {
  const { lanes, ledger, market, bus, log } = processCtx;
  const handlers = Object.assign(
    { ...settlementHandlers, copyCredit: payCopyCredit },
    ...jobs.map((job) => job.tasks),
  );
  const failures = createFailures(log);
  const crowds = noCrowds();
  const tasks = createTaskRunner(async (task) => {
    if (crowds.masters.has(masterCopiedIn(task.queue))) await lanesSettled();
    else if (task.queue.startsWith(SETTLEMENT.crowds)) await finish(SETTLEMENT.own);
    else if (!task.queue.startsWith(SETTLEMENT.all)) await engine.giveWay();
    return failures.attempt(`Task ${task.kind}`, () => handlers[task.kind](ctx, task));
  });

  function finish(queues) {
    tasks.resume(queues);
    return tasks.drain(queues);
  }
  // All but the portfolios that are waiting for a lock.
  const lanesSettled = () => finish(SETTLEMENT.crowds).then(() => finish(SETTLEMENT.own));

  const engine = {
    transaction: (work) => lanes.run('jobs', { term }, work),

    /** Stores [{ kind, queue, payload }] for the engine to work off. */
    async owe(owed) {
      if (owed.length === 0) return;
      await engine.transaction((session, publish) =>
        storeTasks(owed, { tickSeq: market.seq, session, publish }),
      );
    },

    /** Waits until every order that a tick has triggered so far is settled. */
    settled: () => finish(SETTLEMENT.all),

    /** Waits while people's own orders are being settled. For long work, between its batches. */
    giveWay: () => Promise.race([finish(SETTLEMENT.own), sleep(GIVE_WAY_MS, null, { ref: false })]),
  };

  // The process's context, with every write fenced by this term.
  const change = (owners, work, turn) => ledger.change(owners, work, { ...turn, term });
  const ctx = { ...processCtx, engine, ledger: { ...ledger, change } };
  const hooks = createJobRunner(ctx, jobs, failures);
  const listeners = [];
  let advance;
  let ended = false;

  async function followLiveTick() {
    await lanesSettled();
    tasks.resume();
    if (!ended) await hooks.afterTick();
  }

  return {
    async begin() {
      const store = await openMarketStore(ctx, term);
      listeners.push(
        bus.on('tasksOwed', ({ queues }) => queues.forEach(tasks.wake)),
        bus.on('factsMissed', () => tasks.wakeAll().catch(fail)),
      );
      await tasks.wakeAll();
      await engine.settled();
      await hooks.start();
      advance = await createTicker(ctx, { store, hooks, tasks, failures, crowds });
      if (!store.state.ready) await store.save({ ready: true });
    },

    async tickLive() {
      const at = new Date(Math.max(market.now(), +market.state.now + 1));
      const publish = market.calendar.isOpen(at);
      await advance({ at, publish });
      tasks.resume();
      if (publish) followLiveTick().catch(fail);
    },

    /** Returns once all that follows from the step is stored. */
    async step(move) {
      await advance(move);
      await engine.settled();
      await finish('');
      if (move.publish) await hooks.afterTick();
      await finish('');
    },

    async end() {
      ended = true;
      for (const stopListening of listeners) stopListening();
      await tasks.stop();
      await hooks.stop();
    },
  };
}
