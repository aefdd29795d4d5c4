import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { Refusal } from '../../../rules/refusal.js';
import { fitsBcrypt } from '../../../rules/requests/accounts.js';

const MAX_WAITING = 1000;

// bcrypt runs on other threads, so that a class signing in delays no tick.
const pool = new Piscina({
  filename: new URL('./passwordWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.min(availableParallelism(), 8),
  idleTimeout: 30_000,
});

function run(name, task) {
  if (pool.queueSize >= MAX_WAITING) throw new Refusal('serverBusy', { status: 429 });
  return pool.run(task, { name });
}

export const hashPassword = (password) => run('hash', password);

/** Takes as long without an account as with one, so that timing does not tell which exist. */
export async function passwordMatches(account, password) {
  if (!fitsBcrypt(password)) return false;
  if (account) return run('compare', { password, passwordHash: account.passwordHash });
  await hashPassword(password);
  return false;
}
