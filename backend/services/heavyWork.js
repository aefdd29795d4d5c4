import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { Refusal } from '../../rules/refusal.js';

const MAX_WAITING = 200;

// A quarter of the cores at most, and at a lower priority, so that ticks and orders go first.
const pool = new Piscina({
  minThreads: 0,
  maxThreads: Math.ceil(availableParallelism() / 4),
  niceIncrement: 5,
  idleTimeout: 60_000,
});

/** Runs the default export of the module at `url` on another thread, and gives its result. */
export function runHeavy(url, task) {
  if (pool.queueSize >= MAX_WAITING) throw new Refusal('serverBusy', { status: 429 });
  return pool.run(task, { filename: url.href });
}
