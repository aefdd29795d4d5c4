import { DAY } from '../calendar.js';
import { scaledCompany, scaledFigures } from './companyModel.js';
import { INDEX_SYMBOL } from './marketIndex.js';
import { quotesAndIndex } from './openCandles.js';
import { nearestTick } from './priceModel.js';
import { createSimulation, newMarket, rollDay, startAtListPrices } from './simulation.js';

const HISTORY_DAYS = 380;
const INTRADAY_DAYS = 7;
const MOST_CANDLES = { '1m': 180, '5m': 864 };

/** The ends of the trading days after `from`, without end. */
export function* dayEndsFrom(calendar, from) {
  for (let end = calendar.dayEnd(from); ; end = calendar.dayEnd(end)) yield end;
}

function withoutSurplus(candles) {
  const surplus = new Set(
    Object.entries(MOST_CANDLES).flatMap(([interval, most]) =>
      candles.filter((candle) => candle.interval === interval).slice(0, -most),
    ),
  );
  return candles.filter((candle) => !surplus.has(candle));
}

/** Moves the market to the list prices, and its past prices, earnings and dividends with it. */
function rescale(market, news, at) {
  const reached = quotesAndIndex(market);
  startAtListPrices(market, at);
  const factors = {};
  quotesAndIndex(market).forEach((quote, index) => {
    const { symbol, last, lastSession } = reached[index];
    const factor = (factors[symbol] = quote.last / last);
    const round = symbol === INDEX_SYMBOL ? Math.round : nearestTick;
    const scale = (prices, fields) => {
      for (const field of fields) prices[field] = round(prices[field] * factor);
      return prices;
    };
    for (const { bars } of market.hidden.closed) scale(bars[symbol], [0, 1, 2, 3]);
    if (lastSession) quote.lastSession = scale(lastSession, ['prevClose', 'open', 'high', 'low']);
  });
  for (const [symbol, company] of Object.entries(market.companies)) {
    market.companies[symbol] = scaledCompany(company, factors[symbol]);
  }
  return news.map((item) => scaledFigures(item, factors[item.symbol]));
}

/**
 * A new market at `at`, and the candles and news of its past `days`. The past is scaled to end at
 * the list prices, so every installation starts near real ones. `tradesToday` also runs the day so far.
 */
export function createMarketWithHistory(options) {
  const { seed, at, calendar, days = HISTORY_DAYS, intradayDays = INTRADAY_DAYS } = options;
  const from = new Date(at - days * DAY);
  const dayEnds = [];
  for (const end of dayEndsFrom(calendar, from)) {
    if (end > at) break;
    dayEnds.push(end);
  }

  const { runDay, runMinutes } = createSimulation(calendar);
  const market = newMarket(seed, from, calendar);
  const pastNews = [];
  dayEnds.forEach((dayEnd, index) => {
    (index < dayEnds.length - intradayDays ? runDay : runMinutes)(market, dayEnd);
    pastNews.push(...market.news);
    rollDay(market, dayEnd, calendar);
    if (index >= dayEnds.length - intradayDays)
      market.hidden.closed = withoutSurplus(market.hidden.closed);
  });
  const news = rescale(market, pastNews, at);

  if (options.tradesToday) {
    runMinutes(market, calendar.dayEnd(at), at);
    news.push(...market.news.splice(0));
    market.dividends = [];
    for (const stamped of [market, ...market.quotes]) stamped.at = at;
  }
  return { state: market, history: withoutSurplus(market.hidden.closed.splice(0)), news };
}
