// `market` is `{state, calendar, now(), quote(symbol)}`. `readCandles` gives closed candles; what it
// gives for one request never changes, so it may be cached.
import { toBaht } from '../money.js';
import { SYMBOLS } from '../tickers.js';
import { candleView, shownQuote } from '../views/market.js';
import { candleOf, CHART_RANGES, dayCandleOf, mergeCandles } from './candles.js';
import { INDEX_SYMBOL } from './marketIndex.js';
import { openCandleOf } from './openCandles.js';

const SPARKLINE_POINTS = 24;
/** Closes from before a chart begins, so that its averages start with it. */
const WARM_UP = 50;

const quoteOf = (market, symbol) =>
  symbol === INDEX_SYMBOL ? market.state.index : market.quote(symbol);

/** The trading day on show: the last session while the market waits for the next. */
function shownDay({ state, calendar, now }) {
  const to = state.index.lastSession?.endedAt ?? calendar.dayEnd(state.traded ? state.at : now());
  return { from: calendar.dayStart(to - 1), to };
}

function openCandle(market, symbol, interval) {
  const { state, calendar } = market;
  if (!state.traded) return undefined;
  if (interval !== '1d') return candleOf(openCandleOf(state, interval, [{ symbol }]), symbol);
  return dayCandleOf(quoteOf(market, symbol), calendar.dayEnd(state.at));
}

/** Changes whenever a candle of the interval closes. */
export function periodOf(market, interval) {
  const open = openCandle(market, INDEX_SYMBOL, interval);
  return open ? { to: open.at } : { rolledAfter: market.state.seq };
}

function closedCandles(market, readCandles, symbols, range) {
  const { interval, count } = CHART_RANGES[range];
  const limit = count[market.calendar.hours] + WARM_UP;
  return readCandles({ symbols, interval, limit, ...periodOf(market, interval) });
}

/** The range's candles, oldest first. The last is still open if the day has traded. */
export async function chartOf(market, readCandles, { symbol, range }) {
  const { interval, count } = CHART_RANGES[range];
  const [quote, day] = [quoteOf(market, symbol), shownDay(market)];
  const open = openCandle(market, symbol, interval);
  const closed = (await closedCandles(market, readCandles, [symbol], range))[symbol];
  const all = open ? [...closed, open] : closed;
  const shown =
    range === '1D'
      ? all.filter(({ at }) => at >= day.from)
      : all.slice(-count[market.calendar.hours]);
  const earlier = all.slice(0, all.length - shown.length).slice(-WARM_UP);
  const items = shown.length > 0 ? shown : [dayCandleOf(quote, day.from)];
  return {
    interval,
    items: items.map(candleView),
    earlier: earlier.map(({ close }) => toBaht(close)),
    ...(range === '1D' && { prevClose: toBaht(shownQuote(quote).prevClose), ...day }),
  };
}

/** `{SYMBOL: [price]}`: the day's path, from the previous close. */
export async function sparklinesOf(market, readCandles) {
  const { from } = shownDay(market);
  const quotes = [...SYMBOLS, INDEX_SYMBOL].map((symbol) => shownQuote(quoteOf(market, symbol)));
  const symbols = quotes.map(({ symbol }) => symbol);
  const closed = await closedCandles(market, readCandles, symbols, '1D');
  function pathOf({ symbol, prevClose }) {
    const today = closed[symbol].filter(({ at }) => at >= from);
    const closes = mergeCandles(today, SPARKLINE_POINTS).map(({ close }) => close);
    return [symbol, [prevClose, ...closes].map(toBaht)];
  }
  return Object.fromEntries(quotes.map(pathOf));
}
