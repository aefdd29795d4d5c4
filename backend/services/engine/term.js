import { payCopyCredit } from '../ledger/copyCredit.js';
import { Deposed } from '../ledger/lanes.js';
import { openMarketStore } from './marketStore.js';
import { settle, SETTLEMENT_QUEUES } from './settlement.js';
import { createTaskRunner } from './taskRunner.js';
import { createTicker } from './ticker.js';

/**
 * One engine's time in charge. All that it holds in memory comes from the database, so the answer
 * to any failure is to end the term and begin another.
 */
export function createTerm(processCtx, { term, jobs }) {
  const handlers = Object.assign(
    { settle, copyCredit: payCopyCredit },
    ...jobs.map((job) => job.tasks),
  );
  const report = (what) => (err) => {
    if (!(err instanceof Deposed))
      ctx.log.error({ err }, `${what} failed, and will be tried again`);
  };
  const tasks = createTaskRunner({
    handle: (task) => handlers[task.kind](ctx, task),
    onError: report('A task'),
  });
  // The process's context with every write fenced by this term.
  const ctx = {
    ...processCtx,
    ledger: { ...processCtx.ledger, ...processCtx.ledger.fencedBy(term) },
    engine: {
      transaction: (work) => ctx.lanes.run('jobs', term, work),

      /** Waits until every order that a tick has triggered so far is settled. */
      settled() {
        tasks.resume(SETTLEMENT_QUEUES);
        return tasks.drain(SETTLEMENT_QUEUES);
      },
    },
  };
  const busyJobs = new Map();
  const listeners = [];
  let advance;
  let ended = false;

  function runAfterTick(job) {
    if (!job.afterTick || busyJobs.has(job) || ended) return null;
    const run = (async () => job.afterTick(ctx, ctx.market.state))();
    busyJobs.set(
      job,
      run.catch(report(job.name)).then(() => busyJobs.delete(job)),
    );
    return run;
  }

  /** What follows from a move of the clock. The live market does not wait for it. */
  async function followUp(ticked) {
    await ctx.engine.settled();
    tasks.resume();
    if (ticked) await Promise.all(jobs.map(runAfterTick));
  }

  return {
    async begin() {
      const store = await openMarketStore(ctx, term);
      listeners.push(
        ctx.bus.on('tasksOwed', ({ queues }) => queues.forEach(tasks.wake)),
        ctx.bus.on('factsMissed', () => tasks.wakeAll().catch(report('Finding tasks'))),
      );
      await tasks.wakeAll();
      await ctx.engine.settled();
      for (const job of jobs) await job.start?.(ctx);
      advance = await createTicker(ctx, { store, jobs });
      if (!store.state.ready) await store.save({ ready: true });
    },

    async tickLive() {
      // A clock that was set back, or is behind the last engine's, must not turn the market back.
      const at = new Date(Math.max(Date.now(), +ctx.market.state.at + 1));
      const publish = ctx.market.calendar.isOpen(at);
      await advance({ at, publish });
      tasks.resume();
      // A task or job that fails has reported itself.
      Promise.allSettled([followUp(publish)]);
    },

    /** Returns once all that follows from the step is stored. */
    async step(move) {
      await advance(move);
      await ctx.engine.settled();
      tasks.resume();
      await tasks.drain();
      await followUp(move.publish);
      await tasks.drain();
    },

    async end() {
      ended = true;
      for (const stopListening of listeners) stopListening();
      await tasks.stop();
      await Promise.all([...jobs.map((job) => job.stop?.()), ...busyJobs.values()]);
    },
  };
}
