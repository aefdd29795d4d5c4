// Where things go on the price chart. Prices are in baht, as the API gives them.
import { DAY } from '../../../rules/calendar';
import { extent } from '../../charts/scales';

export const LABEL_HEIGHT = 16;

/** The candles, with the newest brought up to the live price. */
export function withLast(candles, last) {
  const newest = candles[candles.length - 1];
  const high = Math.max(newest.high, last);
  const low = Math.min(newest.low, last);
  return [...candles.slice(0, -1), { ...newest, high, low, close: last }];
}

/** The prices at which an unfilled order acts. A buy's exits are not armed until it fills. */
export function pricesOfOrder({ side, limitPrice, condPrice, takeProfit, stopLoss, trailStop }) {
  const exits = side === 'sell' ? [takeProfit, stopLoss, trailStop] : [];
  return [limitPrice, condPrice, ...exits].filter(Boolean);
}

/** The candles' range, widened for the given prices unless that would flatten the chart. */
export function priceDomain(candles, prices) {
  const [low, high] = extent(candles.flatMap((candle) => [candle.low, candle.high]));
  const reach = high - low;
  const near = prices.filter((price) => price >= low - reach && price <= high + reach);
  return extent([low, high, ...near], 0.08);
}

/** Gives each fill the `index` of its candle, and drops those from before the chart. */
export function placeFills(fills, candles, interval) {
  // A day's candle is dated by its end, the others by their start.
  const starts = candles.map(({ at }) => Date.parse(at) - (interval === '1d' ? DAY : 0));
  const indexOf = (at) => starts.filter((start) => start <= Date.parse(at)).length - 1;
  return fills
    .map((fill) => ({ ...fill, index: indexOf(fill.at) }))
    .filter(({ index }) => index >= 0);
}

/** Gives each level, from the top down, a `labelY` between `top` and `bottom` clear of the others. */
export function spreadLabels(levels, top, bottom) {
  const sorted = [...levels].sort((a, b) => a.y - b.y);
  let free = top;
  return sorted.map((level, index) => {
    const lowest = bottom - (sorted.length - index) * LABEL_HEIGHT;
    const labelY = Math.max(free, Math.min(level.y - LABEL_HEIGHT / 2, lowest));
    free = labelY + LABEL_HEIGHT;
    return { ...level, labelY };
  });
}
