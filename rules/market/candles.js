import { MINUTE } from '../calendar.js';

export const INTRADAY = { '1m': MINUTE, '5m': 5 * MINUTE, '30m': 30 * MINUTE };

/** One symbol's part of a stored or open candle. */
export function candleOf({ at, bars }, symbol) {
  const [open, high, low, close, volume] = bars[symbol];
  return { at, open, high, low, close, volume };
}

/** Each chart's candles, and how many of them fill it under each kind of market hours. */
export const CHART_RANGES = {
  LIVE: { interval: '1m', count: { always: 120, set: 120 } },
  '1D': { interval: '5m', count: { always: 288, set: 60 } },
  '1W': { interval: '30m', count: { always: 336, set: 50 } },
  '1M': { interval: '1d', count: { always: 30, set: 21 } },
  '1Y': { interval: '1d', count: { always: 365, set: 245 } },
};

/** The day so far, as a candle dated like a closed one. */
export const dayCandleOf = ({ open, high, low, last, volume }, dayEnd) => ({
  at: dayEnd,
  open,
  high,
  low,
  close: last,
  volume,
});

/** Joins neighbours, counting back from the newest, so that at most `most` candles are left. */
export function mergeCandles(candles, most) {
  const size = Math.ceil(candles.length / most);
  const merged = [];
  for (let end = candles.length; end > 0; end -= size) {
    const group = candles.slice(Math.max(0, end - size), end);
    merged.unshift({
      at: group[0].at,
      open: group[0].open,
      high: Math.max(...group.map((candle) => candle.high)),
      low: Math.min(...group.map((candle) => candle.low)),
      close: group[group.length - 1].close,
      volume: group.reduce((total, candle) => total + candle.volume, 0),
    });
  }
  return merged;
}
