// The live model, run without a database: for `market:sample`, the docs and the tests.
import { calendarFor } from '../calendar.js';
import { candleOf } from './candles.js';
import { SCRIPTED_START } from '../scriptedClock.js';
import { SYMBOLS } from '../tickers.js';
import { dayEndsFrom } from './history.js';
import { createSimulation, newMarket, rollDay, TICK } from './simulation.js';

const ALWAYS = calendarFor('always');

/**
 * `count` trading days, in satang: `{candles: {SYMBOL: [candle]}, news, companies}`. An item's `day`
 * is the index of its candle, and `companies` are as the last day left them.
 */
export function sampleMarket(
  count,
  { seed, calendar = ALWAYS, from = SCRIPTED_START, symbols = SYMBOLS },
) {
  const market = newMarket(seed, from, calendar);
  const { runDay } = createSimulation(calendar);
  const ends = dayEndsFrom(calendar, from);
  const news = [];
  for (let day = 0; day < count; day += 1) {
    const dayEnd = ends.next().value;
    runDay(market, dayEnd);
    news.push(...market.news.map((item) => ({ ...item, day })));
    rollDay(market, dayEnd, calendar);
  }
  const candlesOf = (symbol) => market.hidden.closed.map((candle) => candleOf(candle, symbol));
  const candles = Object.fromEntries(symbols.map((symbol) => [symbol, candlesOf(symbol)]));
  return { candles, news, companies: market.companies };
}

export const sampleDays = (count, options) => sampleMarket(count, options).candles;

/** Yields the market after each of `count` live ticks. It is the same object each time. */
export function* liveTicks(count, { seed, calendar = ALWAYS, from = SCRIPTED_START }) {
  const market = newMarket(seed, from, calendar);
  const { liveTick } = createSimulation(calendar);
  let dayEnd = calendar.dayEnd(from);
  for (let time = +from, done = 0; done < count; time += TICK) {
    const at = new Date(time);
    if (at >= dayEnd) {
      rollDay(market, dayEnd, calendar);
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
