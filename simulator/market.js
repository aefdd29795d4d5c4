import { SCRIPTED_START } from '../backend/services/engine/marketStore.js';
import { createPriceSource } from '../backend/services/market/priceSource.js';
import { calendarFor } from '../rules/calendar.js';
import { candleOf } from '../rules/market/candles.js';

export const SEED = 'stand-in';

/** The backend's `ctx.market` over the scripted price source: quotes change only when told to. */
export function createMarket({ marketHours, startAt = SCRIPTED_START }) {
  const calendar = calendarFor(marketHours);
  const source = createPriceSource({ mode: 'scripted', calendar });
  const { state, history } = source.create({ seed: SEED, at: startAt });

  const market = {
    calendar,
    source,
    state: { ...state, seq: 0, now: startAt, dayEndsAt: calendar.dayEnd(startAt), marks: {} },
    now: () => market.state.now,
    quote: (symbol) => market.state.quotes.find((quote) => quote.symbol === symbol),
    prices: () => Object.fromEntries(market.state.quotes.map(({ symbol, last }) => [symbol, last])),
    isReady: () => true,
    isStale: () => calendar.isStale(market.state.at, market.now()),

    /** Takes on a state that `source` has made, and keeps the candles that it closed. */
    publish(next) {
      history.push(...next.hidden.closed);
      market.state = next;
    },

    readCandles({ symbols, interval, to = Infinity, limit }) {
      const kept = history.filter((candle) => candle.interval === interval && candle.at < to);
      const candlesOf = (symbol) => kept.slice(-limit).map((candle) => candleOf(candle, symbol));
      return Object.fromEntries(symbols.map((symbol) => [symbol, candlesOf(symbol)]));
    },
  };
  return market;
}
