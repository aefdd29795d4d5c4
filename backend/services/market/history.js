import { DAY, MINUTE } from '../../../rules/calendar.js';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { quotesAndIndex } from './openCandles.js';
import { nearestTick } from './priceModel.js';
import { createSimulation, newMarket, rollDay, startAtListPrices } from './simulation.js';

const HISTORY_SPAN = 380 * DAY;
const INTRADAY_DAYS = 7;
const FIVE_MINUTE_CANDLES = 864;
const FINE = { step: MINUTE, keepsCandles: true };
// With fewer than 48 steps a day, the daily range comes out too low.
const COARSE_STEPS = { always: 30 * MINUTE, set: 5 * MINUTE };

/** The ends of the trading days after `from`, without end. */
export function* dayEndsFrom(calendar, from) {
  for (let end = calendar.dayEnd(from); ; end = calendar.dayEnd(end)) yield end;
}

/** Runs whole days, the last `fineDays` of them with intraday candles; gives the closed candles. */
export function runDays(market, calendar, dayEnds, fineDays = 0) {
  const simulation = createSimulation(calendar);
  const coarse = { step: COARSE_STEPS[calendar.hours] };
  dayEnds.forEach((dayEnd, index) => {
    simulation.runDay(market, dayEnd, index < dayEnds.length - fineDays ? coarse : FINE);
    rollDay(market, dayEnd);
  });
  return market.hidden.closed.splice(0);
}

function rescale(candles, symbol, factor) {
  const round = symbol === INDEX_SYMBOL ? Math.round : nearestTick;
  for (const { bars } of candles) {
    const bar = bars[symbol];
    for (let field = 0; field < 4; field += 1) bar[field] = round(bar[field] * factor);
  }
}

/**
 * A new market at `at`, and the candles of its past. The past is scaled to end at the list prices,
 * so every installation starts near real ones. `tradesToday` also runs the day so far.
 */
export function createMarketWithHistory({ seed, at, calendar, tradesToday }) {
  const dayEnds = [];
  for (const end of dayEndsFrom(calendar, new Date(at - HISTORY_SPAN))) {
    if (end > at) break;
    dayEnds.push(end);
  }
  const market = newMarket(seed, at);
  const past = runDays(market, calendar, dayEnds, INTRADAY_DAYS);
  const surplus = new Set(
    past.filter(({ interval }) => interval === '5m').slice(0, -FIVE_MINUTE_CANDLES),
  );
  const history = past.filter((candle) => !surplus.has(candle));

  const reached = quotesAndIndex(market);
  startAtListPrices(market, at);
  quotesAndIndex(market).forEach(({ symbol, last }, index) =>
    rescale(history, symbol, last / reached[index].last),
  );

  if (tradesToday) {
    createSimulation(calendar).runDay(market, calendar.dayEnd(at), { ...FINE, until: at });
    history.push(...market.hidden.closed.splice(0));
    for (const stamped of [market, ...market.quotes]) stamped.at = at;
  }
  return { state: market, history };
}
