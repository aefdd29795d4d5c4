import { SET_ASIDE } from './failures.js';

const REST_MS = 60_000;
// These come again with every tick. The others get one chance, so they never rest.
const RECURRING = ['beforeTick', 'afterTick'];

function supervise(ctx, job, failures) {
  const restsUntil = {};
  let started = null;
  let following = null;
  let stop = () => {};

  async function start() {
    await stop();
    stop = () => job.stop?.();
    await job.start?.(ctx);
  }

  async function run(hook, args) {
    try {
      await (started ??= start());
      return hook === 'start' ? undefined : await job[hook](...args);
    } catch (error) {
      // What it holds in memory may be half changed, so it starts afresh.
      started = null;
      throw error;
    }
  }

  async function call(hook, ...args) {
    if (!job[hook] || ctx.market.now() < restsUntil[hook]) return undefined;
    const name = `${job.name} (${hook})`;
    const result = await failures.attempt(name, () => run(hook, args));
    if (result !== SET_ASIDE) {
      failures.setAside.delete(name);
      return result;
    }
    if (RECURRING.includes(hook)) restsUntil[hook] = +ctx.market.now() + REST_MS;
    return undefined;
  }

  return {
    call,
    afterTick: () =>
      (following ??= call('afterTick', ctx, ctx.market.state).finally(() => (following = null))),
    stop: () => Promise.allSettled([following]).then(() => stop()),
  };
}

/** Calls the jobs' hooks for one term. Only an outage gets through to the caller. */
export function createJobRunner(ctx, jobs, failures) {
  const supervised = jobs.map((job) => supervise(ctx, job, failures));

  async function inTurn(hook, ...args) {
    const results = [];
    for (const job of supervised) results.push(await job.call(hook, ...args));
    return results;
  }

  return {
    start: () => inTurn('start'),
    beforeTick: (at) => inTurn('beforeTick', ctx, at),
    dayEnd: (day) => inTurn('dayEnd', ctx, day),
    tasksOfTick: async (tick) =>
      (await inTurn('tasksOfTick', tick)).flatMap((tasks) => tasks ?? []),
    /** A job that is still busy with an earlier tick misses this one. */
    afterTick: () => Promise.all(supervised.map((job) => job.afterTick())),
    stop: () => Promise.all(supervised.map((job) => job.stop())),
  };
}
