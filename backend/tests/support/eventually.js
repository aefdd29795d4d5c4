import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it gives something truthy without throwing, and resolves with that. */
export async function eventually(check, { timeout = 30_000, interval = 25 } = {}) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      const result = await check();
      if (result) return result;
      throw new Error(`Never became true: ${check}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(interval);
  }
}
