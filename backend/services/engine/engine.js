import { setTimeout as sleep } from 'node:timers/promises';
import { Deposed, isOutage } from '../ledger/lanes.js';
import { LEASE_MS, readLease, releaseLease, renewLease, takeLease } from './lease.js';
import { answerSteps } from './scriptedSteps.js';
import { createTerm } from './term.js';

const TICK_MS = 1000;
const RETRY_AFTER_MS = 250;

const pause = (ms, signal) => sleep(ms, true, { signal }).catch(() => false);

const nextSecond = (signal) => pause(TICK_MS - (Date.now() % TICK_MS), signal);

/** Seconds that were missed, in a slow tick or a weekend's sleep, are simply gone. */
async function tickEverySecond(term, over) {
  while (await nextSecond(over)) await term.tickLive();
}

/** Runs the market for as long as this process holds the lease and nothing fails. */
async function lead(ctx, { number, jobs, stopping, onLeading }) {
  const failed = new AbortController();
  const fail = (error) => failed.abort(error);
  const over = AbortSignal.any([stopping, failed.signal]);
  const term = createTerm(ctx, { term: number, jobs, fail });

  const renewing = (async () => {
    while (await nextSecond(over)) {
      if (!(await renewLease(number))) throw new Deposed('Another engine has taken over');
    }
  })().catch(fail);

  try {
    await term.begin();
    const live = ctx.config.marketMode === 'live';
    if (live) await term.tickLive();
    const driving = live ? tickEverySecond(term, over) : answerSteps(ctx, term, { over, fail });
    ctx.log.info({ term: number }, 'This process runs the market');
    onLeading();
    await driving;
  } catch (error) {
    fail(error);
  }
  await renewing;
  await term.end();
  await releaseLease(number);
  failed.signal.throwIfAborted();
}

/**
 * Leads when the lease is free, and stands by when it is not. Resolves once some engine is known
 * to be running the market, this one or another.
 */
export async function startEngine(ctx, jobs) {
  const stop = new AbortController();
  let onLeading;
  const someoneLeads = new Promise((resolve) => (onLeading = resolve));
  let seen;

  async function contend() {
    const unrenewed = performance.now() - seen?.since > LEASE_MS ? seen.expiresAt : null;
    const number = await takeLease(ctx.lanes.sessionIds(), unrenewed);
    if (number) return lead(ctx, { number, jobs, stopping: stop.signal, onLeading });
    const { expiresAt } = await readLease();
    if (+expiresAt === +seen?.expiresAt) return;
    // A lease that is being renewed has a living holder; one left by a crash has not.
    if (seen) onLeading();
    seen = { expiresAt, since: performance.now() };
  }

  const running = (async () => {
    let lastFailure;
    do {
      try {
        await contend();
        lastFailure = null;
      } catch (err) {
        // An outage has a message of its own, which names the cause.
        const level = isOutage(err) ? 'info' : 'error';
        if (err.message !== lastFailure) ctx.log[level]({ err }, 'The engine will start again');
        lastFailure = err.message;
      }
    } while (await pause(RETRY_AFTER_MS, stop.signal));
  })();

  await someoneLeads;
  return {
    stop() {
      stop.abort();
      return running;
    },
  };
}
