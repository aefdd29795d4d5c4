import { INTRADAY } from './candles.js';

// A stored candle holds every symbol: {interval, at, bars: {SYMBOL: [open, high, low, close, volume]}}.
// A tick changes only the minute's candle. The longer ones take in each minute as it ends.

const LONGER = ['5m', '30m'];

export const quotesAndIndex = (market) => [...market.quotes, market.index];

const startOf = (interval, at) => new Date(at - (at % INTRADAY[interval]));

function candleFrom(interval, at, quotes, barOf) {
  const bars = {};
  quotes.forEach((quote, index) => (bars[quote.symbol] = barOf(quote, index)));
  return { interval, at, bars };
}

const joinBars = (first, next) =>
  first
    ? [
        first[0],
        Math.max(first[1], next[1]),
        Math.min(first[2], next[2]),
        next[3],
        first[4] + next[4],
      ]
    : next;

/** The open candle of an intraday interval, up to the newest tick. The day must have traded. */
export function openCandleOf(market, interval, quotes = quotesAndIndex(market)) {
  const { '1m': minute, [interval]: earlier } = market.candles;
  if (interval === '1m') return minute;
  return candleFrom(interval, startOf(interval, minute.at), quotes, ({ symbol }) =>
    joinBars(earlier?.bars[symbol], minute.bars[symbol]),
  );
}

/** Ends the open minute, and moves the candles that `at` has left behind to `hidden.closed`. */
function endMinute(market, at) {
  const open = {};
  market.hidden.closed.push(market.candles['1m']);
  for (const interval of LONGER) {
    const candle = openCandleOf(market, interval);
    if (at - candle.at < INTRADAY[interval]) open[interval] = candle;
    else market.hidden.closed.push(candle);
  }
  market.candles = open;
}

/**
 * Adds a tick to the candles. `before` is each `{last, volume}` before it, as in `quotesAndIndex`.
 * A tick that `isLong` stands for the whole way from there.
 */
export function extendCandles(market, at, before, isLong) {
  if (at - market.candles['1m']?.at >= INTRADAY['1m']) endMinute(market, at);
  const soFar = market.candles['1m']?.bars;
  function barOf({ symbol, open, last, volume }, index) {
    const start = isLong ? before[index].last : last;
    const from = market.traded ? start : open;
    const traded = volume - before[index].volume;
    return joinBars(soFar?.[symbol], [
      from,
      Math.max(from, last),
      Math.min(from, last),
      last,
      traded,
    ]);
  }
  const minute = candleFrom('1m', startOf('1m', at), quotesAndIndex(market), barOf);
  market.candles = { ...market.candles, '1m': minute };
}

/** Closes the open candles and the day's own, which is dated by the day's end. */
export function closeCandles(market, dayEnd) {
  if (market.candles['1m']) endMinute(market, dayEnd);
  const barOf = ({ open, high, low, last, volume }) => [open, high, low, last, volume];
  market.hidden.closed.push(candleFrom('1d', dayEnd, quotesAndIndex(market), barOf));
}
