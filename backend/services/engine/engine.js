import { setTimeout as sleep } from 'node:timers/promises';
import cron from 'node-cron';
import { readLease, releaseLease, renewLease, takeLease } from './lease.js';
import { answerSteps } from './scriptedSteps.js';
import { createTerm } from './term.js';

const EVERY_SECOND = '* * * * * *';
const RENEW_EVERY_MS = 1000;
const RETRY_AFTER_MS = 250;

const pause = (ms, signal) => sleep(ms, true, { signal }).catch(() => false);

function tickEverySecond(term, fail) {
  let ticking = null;
  const tick = () => {
    ticking ??= term
      .tickLive()
      .catch(fail)
      .then(() => (ticking = null));
  };
  const schedule = cron.schedule(EVERY_SECOND, tick, { suppressMissedWarning: true });
  return async () => {
    await schedule.destroy();
    await ticking;
  };
}

/** Runs the market for as long as this process holds the lease and nothing fails. */
async function lead(ctx, { number, jobs, stopping, onLeading }) {
  const failed = new AbortController();
  const fail = (error) => failed.abort(error);
  const over = AbortSignal.any([stopping, failed.signal]);
  const term = createTerm(ctx, { term: number, jobs });

  const renewing = (async () => {
    while (await pause(RENEW_EVERY_MS, over)) {
      if (!(await renewLease(number))) throw new Error('Another engine has taken over');
    }
  })().catch(fail);

  let stopDriving;
  try {
    await term.begin();
    if (ctx.config.marketMode === 'scripted') {
      stopDriving = answerSteps(ctx, term, fail);
    } else {
      await term.tickLive();
      stopDriving = tickEverySecond(term, fail);
    }
    ctx.log.info({ term: number }, 'This process runs the market');
    onLeading();
  } catch (error) {
    fail(error);
  }
  await renewing;
  await stopDriving?.();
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
  let firstSeen;

  async function contend() {
    const number = await takeLease(ctx.lanes.sessionIds());
    if (number) return lead(ctx, { number, jobs, stopping: stop.signal, onLeading });
    // A lease that is being renewed has a living holder; one left by a crash has not.
    const { expiresAt } = await readLease();
    firstSeen ??= expiresAt;
    if (expiresAt > firstSeen) onLeading();
  }

  const running = (async () => {
    let lastFailure;
    do {
      try {
        await contend();
        lastFailure = null;
      } catch (err) {
        if (err.message !== lastFailure) ctx.log.warn({ err }, 'The engine will start again');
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
