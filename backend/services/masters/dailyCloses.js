import { LRUCache } from 'lru-cache';
import { DAILY_CANDLES, closesOfCandles } from '../../../rules/masters/closes.js';
import { readCandles } from '../market/candles.js';

/** Returns an async function that gives the last year of closes. They are read once a day. */
export function createDailyCloses({ market }) {
  const byDay = new LRUCache({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async () => closesOfCandles(await readCandles(DAILY_CANDLES)),
  });
  return () => byDay.fetch(+market.state.dayEndsAt);
}
