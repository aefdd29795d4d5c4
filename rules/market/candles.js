import { MINUTE } from '../calendar.js';

export const INTRADAY = { '5m': 5 * MINUTE, '30m': 30 * MINUTE };

/** One symbol's part of a stored or open candle. */
export function candleOf({ at, bars }, symbol) {
  const [open, high, low, close, volume] = bars[symbol];
  return { at, open, high, low, close, volume };
}
