import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '../support/index.js';

const RETRY_AFTER_MS = 200;
const GIVE_UP_AFTER_MS = 90_000;

/**
 * Calls the API as a patient client does: any server that `urls()` lists, and the same request
 * again after a 503 or a lost connection. `stats` counts what it met on the way.
 */
export function createCaller(urls) {
  const stats = { answers: 0, unavailable: 0, cutOff: 0, slowestRefusalMs: 0 };
  let turn = 0;
  let closed = false;

  async function attempt(user, method, ...request) {
    const running = urls();
    if (running.length === 0) return null;
    const url = running[(turn += 1) % running.length];
    const started = performance.now();
    try {
      const answer = await createClient(() => url, user.token)[method](...request);
      if (answer.status !== 503) return answer;
      stats.unavailable += 1;
      stats.slowestRefusalMs = Math.max(stats.slowestRefusalMs, performance.now() - started);
    } catch (error) {
      // This is how fetch reports a broken connection.
      if (!(error instanceof TypeError && error.cause)) throw error;
      stats.cutOff += 1;
    }
    return null;
  }

  async function call(user, method, path, ...rest) {
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    while (!closed && Date.now() < deadline) {
      const answer = await attempt(user, method, path, ...rest);
      if (answer?.status >= 500 || answer?.status === 401) {
        throw new Error(`${method} ${path} was answered with ${answer.status}`);
      }
      if (answer) {
        stats.answers += 1;
        return answer;
      }
      await sleep(RETRY_AFTER_MS);
    }
    throw new Error(`${method} ${path} was never answered`);
  }

  return { call, stats, close: () => (closed = true) };
}
