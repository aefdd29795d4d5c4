// Where things go on the price chart. Prices are in baht, as the API gives them.
import { DAY } from '../../../rules/calendar';
import { mergeCandles } from '../../../rules/market/candles';
import { extent, linearScale } from '../../charts/scales';
import { edgesOf } from './viewport';

export const PRICE_AXIS = 50;
const TIME_AXIS = 18;
const PANE_GAP = 6;

/** The candles, with the newest brought up to the live price. */
export function withLast(candles, last) {
  const newest = candles[candles.length - 1];
  const high = Math.max(newest.high, last);
  const low = Math.min(newest.low, last);
  return [...candles.slice(0, -1), { ...newest, high, low, close: last }];
}

/** The candles' range, widened for the given prices unless that would flatten the chart. */
export function priceDomain(candles, prices) {
  const [low, high] = extent(candles.flatMap((candle) => [candle.low, candle.high]));
  const reach = high - low;
  const near = prices.filter((price) => price >= low - reach && price <= high + reach);
  return extent([low, high, ...near], 0.08);
}

/** Gives each fill or news item the `index` of its candle, and drops those from before the chart. */
export function placeEvents(events, candles, interval) {
  // A day's candle is dated by its end, the others by their start.
  const starts = candles.map(({ at }) => Date.parse(at) - (interval === '1d' ? DAY : 0));
  const indexOf = (at) => starts.filter((start) => start <= Date.parse(at)).length - 1;
  return events
    .map((event) => ({ ...event, index: indexOf(event.at) }))
    .filter(({ index }) => index >= 0);
}

/** Gives each level, from the top down, a `labelY` above `bottom` that is clear of the others. */
export function spreadLabels(levels, bottom, height) {
  const sorted = [...levels].sort((a, b) => a.y - b.y);
  let free = 0;
  return sorted.map((level, index) => {
    const lowest = bottom - (sorted.length - index) * height;
    const labelY = Math.max(free, Math.min(level.y - height / 2, lowest));
    free = labelY + height;
    return { ...level, labelY };
  });
}

/**
 * Candles `from` up to `to` as bars of `size` candles each, with the `index` of their middle. Bars
 * keep their members while the chart pans. They are for drawing: a touch reads the candles themselves.
 */
export function barsOf(candles, from, to, size) {
  const bars = [];
  for (let start = from - (from % size); start < to; start += size) {
    const members = candles.slice(start, start + size);
    bars.push({ ...mergeCandles(members, 1)[0], index: start + (members.length - 1) / 2 });
  }
  return bars;
}

/** The scales and panes for a view. Candles are evenly spaced, so closed hours take no room. */
export function layOut({ candles, view, prices, width, height, withRsi }) {
  const right = width - PRICE_AXIS;
  const edges = edgesOf(view, candles.length);
  const from = Math.max(0, Math.floor(edges[0]));
  const to = Math.min(candles.length, Math.ceil(edges[1]) + 1);
  const domain = priceDomain(candles.slice(from, to), prices);

  const bottom = height - TIME_AXIS;
  const rsiPane = { top: bottom * 0.8, bottom };
  const volumeFloor = withRsi ? rsiPane.top - 2 * PANE_GAP : bottom;
  const volumePane = { top: volumeFloor - Math.min(48, bottom * 0.16), bottom: volumeFloor };
  const floor = volumePane.top - PANE_GAP;
  const [x, y] = [linearScale(edges, [0, right]), linearScale(domain, [floor, 0])];
  return { width, height, right, bottom, floor, volumePane, rsiPane, from, to, domain, x, y };
}
