import { calendarFor } from '../rules/calendar.js';
import { candleOf } from '../rules/market/candles.js';
import { createPriceSource } from '../rules/market/priceSource.js';
import { SCRIPTED_START } from '../rules/scriptedClock.js';

export const SEED = 'stand-in';

// Enough for every chart and for a year's statistics. Older ones go, so that memory stays flat.
const KEPT = { '1m': 200, '5m': 400, '30m': 400, '1d': 800, news: 2000 };

function keep(list, items, most) {
  list.push(...items);
  if (list.length > most) list.splice(0, list.length - most);
}

const hasFields = (item, fields) =>
  Object.entries(fields).every(([name, value]) => item[name] === value);

/** The backend's `ctx.market`, in memory. In scripted `mode`, quotes change only when told to. */
export function createMarket(settings) {
  const { marketHours, startAt = SCRIPTED_START, mode = 'scripted', seed = SEED } = settings;
  const calendar = calendarFor(marketHours);
  const source = createPriceSource({ mode, calendar });
  const { days, intradayDays } = settings;
  const { state, history, news } = source.create({ seed, at: startAt, days, intradayDays });
  const candles = { '1m': [], '5m': [], '30m': [], '1d': [] };
  const keepCandle = (candle) => keep(candles[candle.interval], [candle], KEPT[candle.interval]);
  history.forEach(keepCandle);

  const market = {
    mode,
    calendar,
    source,
    /** Oldest first. */
    news,
    state: { ...state, seq: 0, now: startAt, dayEndsAt: calendar.dayEnd(startAt), marks: {} },
    now: () => market.state.now,
    quote: (symbol) => market.state.quotes.find((quote) => quote.symbol === symbol),
    prices: () => Object.fromEntries(market.state.quotes.map(({ symbol, last }) => [symbol, last])),
    isReady: () => true,
    isStale: () => calendar.isStale(market.state.at, market.now()),

    /** Takes on a state that `source` has made, and keeps its news and the candles that it closed. */
    publish(next) {
      next.hidden.closed.forEach(keepCandle);
      keep(news, next.news, KEPT.news);
      market.state = next;
    },

    readCandles({ symbols, interval, from = 0, to = Infinity, limit = 0 }) {
      const kept = candles[interval].filter(({ at }) => at >= from && at < to).slice(-limit);
      const candlesOf = (symbol) => kept.map((candle) => candleOf(candle, symbol));
      return Object.fromEntries(symbols.map((symbol) => [symbol, candlesOf(symbol)]));
    },

    readNews: ({ anyOf = [{}], kind, before = Infinity, limit = 0 }) =>
      news
        .filter((item) => item.seq < before && (!kind || item.kind === kind))
        .filter((item) => anyOf.some((fields) => hasFields(item, fields)))
        .slice(-limit)
        .reverse(),
  };
  return market;
}
