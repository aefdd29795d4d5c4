import { DAY } from '../../../rules/calendar.js';
import { candleOf } from '../../../rules/market/candles.js';
import { Candle } from '../../models/Candle.js';

const KEPT_DAYS = { '1m': 7, '5m': 30, '30m': 90, '1d': 1830 };

// The id sorts by time within an interval, so the collection needs no other index.
const idOf = (interval, at) => `${interval} ${new Date(at).toISOString()}`;
const END_OF_TIME = new Date('9999-01-01');

const between = (interval, from = 0, to = END_OF_TIME) => ({
  _id: { $gte: idOf(interval, from), $lt: idOf(interval, to) },
});

/** Repeatable: a candle that is stored again replaces itself. */
export async function saveCandles(candles, session) {
  if (candles.length === 0) return;
  const writes = candles.map(({ interval, at, bars }) => ({
    replaceOne: { filter: { _id: idOf(interval, at) }, replacement: { at, bars }, upsert: true },
  }));
  await Candle.collection.bulkWrite(writes, { session, ordered: false });
}

/**
 * Closed candles as `{SYMBOL: [{at, open, high, low, close, volume}]}`, oldest first, from `from`
 * up to but not including `to`; `limit` keeps the newest. `at` is when an intraday candle
 * began, and when a '1d' candle ended.
 */
export async function readCandles({ symbols, interval, from, to, limit = 0 }) {
  const projection = Object.fromEntries(symbols.map((symbol) => [`bars.${symbol}`, 1]));
  const stored = await Candle.collection
    .find(between(interval, from, to), { projection: { at: 1, ...projection } })
    .sort({ _id: -1 })
    .limit(limit)
    .toArray();
  stored.reverse();
  return Object.fromEntries(
    symbols.map((symbol) => [symbol, stored.map((candle) => candleOf(candle, symbol))]),
  );
}

export async function pruneCandles(now) {
  for (const [interval, days] of Object.entries(KEPT_DAYS)) {
    await Candle.collection.deleteMany(between(interval, 0, now - days * DAY));
  }
}
