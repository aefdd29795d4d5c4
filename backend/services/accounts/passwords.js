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

// An app that has waited too long asks again. Its repeat keeps the first one's place in the queue.
const underWay = new Map();

function run(name, task, owner) {
  const key = JSON.stringify([name, task, owner]);
  if (underWay.has(key)) return underWay.get(key);
  if (pool.queueSize >= MAX_WAITING) throw new Refusal('serverBusy', { status: 429 });
  const result = pool.run(task, { name }).finally(() => underWay.delete(key));
  underWay.set(key, result);
  return result;
}

export const hashPassword = (password, username) => run('hash', password, username);

/** Takes as long without an account as with one, so that timing does not tell which exist. */
export async function passwordMatches(account, password) {
  if (!fitsBcrypt(password)) return false;
  if (account) return run('compare', { password, passwordHash: account.passwordHash });
  await hashPassword(password);
  return false;
}
