// The live model, run without a database: for `market:sample`, the docs and the tests.
import { calendarFor } from '../../../rules/calendar.js';
import { candleOf } from '../../../rules/market/candles.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { dayEndsFrom, runDays } from './history.js';
import { createSimulation, newMarket, rollDay, TICK } from './simulation.js';

const ALWAYS = calendarFor('always');
const MONDAY_OPENING = new Date('2027-01-11T03:00:00Z');

/** `{SYMBOL: [candle]}` for `count` trading days, in satang. */
export function sampleDays(
  count,
  { seed, calendar = ALWAYS, from = MONDAY_OPENING, symbols = SYMBOLS },
) {
  const ends = dayEndsFrom(calendar, from);
  const dayEnds = Array.from({ length: count }, () => ends.next().value);
  const candles = runDays(newMarket(seed, from), calendar, dayEnds);
  return Object.fromEntries(
    symbols.map((symbol) => [symbol, candles.map((candle) => candleOf(candle, symbol))]),
  );
}

/** Yields the market after each of `count` live ticks. It is the same object each time. */
export function* liveTicks(count, { seed, calendar = ALWAYS, from = MONDAY_OPENING }) {
  const market = newMarket(seed, from);
  const { liveTick } = createSimulation(calendar);
  let dayEnd = calendar.dayEnd(from);
  for (let time = +from, done = 0; done < count; time += TICK) {
    const at = new Date(time);
    if (at >= dayEnd) {
      rollDay(market, dayEnd);
      dayEnd = calendar.dayEnd(at);
    }
    if (!calendar.isOpen(at)) continue;
    liveTick(market, at);
    done += 1;
    yield market;
  }
}

/** `{SYMBOL: [last]}` for `count` consecutive live ticks, in satang. */
export function sampleTicks(count, options) {
  const series = SYMBOLS.map(() => []);
  for (const { quotes } of liveTicks(count, options)) {
    quotes.forEach((quote, index) => series[index].push(quote.last));
  }
  return Object.fromEntries(SYMBOLS.map((symbol, index) => [symbol, series[index]]));
}
