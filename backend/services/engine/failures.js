import { setTimeout as sleep } from 'node:timers/promises';
import { isOutage } from '../ledger/lanes.js';

const RETRY_AFTER_MS = [50, 250];

export const SET_ASIDE = Symbol('set aside');

/** Keeps a fault in one job or task from stopping the market. */
export function createFailures(log) {
  const setAside = new Map();

  return {
    /** Name → the error for which it was given up on. */
    setAside,

    /** Tries `work` three times, and then reports it and returns SET_ASIDE. An outage is thrown. */
    async attempt(name, work) {
      for (let retries = 0; ; retries += 1) {
        try {
          return await work();
        } catch (err) {
          if (isOutage(err)) throw err;
          if (retries === RETRY_AFTER_MS.length) {
            const level = setAside.get(name) === err.message ? 'debug' : 'error';
            log[level]({ err }, `${name} keeps failing, and is set aside. The market goes on`);
            setAside.set(name, err.message);
            return SET_ASIDE;
          }
        }
        await sleep(RETRY_AFTER_MS[retries]);
      }
    },
  };
}
