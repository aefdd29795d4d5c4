// A market's life, tick by tick and day by day. These functions change the market in place.
import { DAY, MINUTE } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { dayPartFor, openTimes, stagesOfDay } from './activity.js';
import { newCompanies } from './companyModel.js';
import { INDEX_START, INDEX_SYMBOL, indexLevel } from './marketIndex.js';
import { drawNews, keepTimetable, playScript } from './newsModel.js';
import { closeCandles, extendCandles, quotesAndIndex } from './openCandles.js';
import { PROFILES } from './parameters.js';
import { drawHidden, moveBook, openDay, passNight, trade } from './priceModel.js';
import { randomFor } from './random.js';

export const TICK = 1000;

const nextRandom = ({ hidden }) => randomFor(hidden.seed, (hidden.draws += 1));

const untraded = (price) => ({
  last: price,
  prevClose: price,
  open: price,
  high: price,
  low: price,
  volume: 0,
});

const forgetNews = (market) => Object.assign(market, { news: [], dividends: [] });

/** Puts every price at the list's, and leaves volatility, drifts and interest as they are. */
export function startAtListPrices(market, at) {
  market.at = at;
  market.quotes = PROFILES.map(({ symbol, listPrice }, index) => {
    Object.assign(market.hidden.shares[index], { value: listPrice, locked: false });
    return { symbol, ...untraded(listPrice), bid: listPrice, bidVol: 0, offerVol: 0, at };
  });
  market.index = { symbol: INDEX_SYMBOL, ...untraded(INDEX_START) };
  moveBook(market, nextRandom(market));
}

export function newMarket(seed, at, calendar) {
  const hidden = { seed, draws: 0, closed: [], ...drawHidden(randomFor(seed, 'start')) };
  const market = forgetNews({ traded: false, candles: {}, newsCount: 0, hidden });
  startAtListPrices(market, at);
  market.companies = newCompanies(market.quotes, at, calendar);
  return market;
}

function markLast(quote, last, isFirst) {
  if (isFirst) quote.open = quote.high = quote.low = last;
  quote.last = last;
  quote.high = Math.max(quote.high, last);
  quote.low = Math.min(quote.low, last);
}

const markIndex = ({ index, quotes }, isFirst) =>
  markLast(index, indexLevel(index.prevClose, quotes), isFirst);

const withoutLastSession = ({ lastSession, ...quote }) => quote;

/** Lets `moveQuotes` set the prices, then brings the index, the candles and the times in line. */
function advance(market, { at, step = TICK, unseenTicks }, moveQuotes) {
  if (market.index.lastSession) {
    market.quotes = market.quotes.map(withoutLastSession);
    market.index = withoutLastSession(market.index);
  }
  const before =
    !unseenTicks && quotesAndIndex(market).map(({ last, volume }) => ({ last, volume }));
  moveQuotes();
  markIndex(market);
  market.index.volume = 0;
  for (const quote of market.quotes) {
    market.index.volume += quote.volume;
    quote.at = at;
  }
  if (before) extendCandles(market, at, before, step > TICK);
  market.at = at;
  market.isOpening = !market.traded;
  market.traded = true;
}

function setQuotes(market, scriptedQuotes) {
  const given = new Map(scriptedQuotes.map((quote) => [quote.symbol, quote]));
  for (const quote of market.quotes) {
    const script = given.get(quote.symbol) ?? {};
    if (script.volume < quote.volume) {
      throw new Refusal('volumeFell', { field: 'quotes', params: { symbol: quote.symbol } });
    }
    for (const field of ['volume', 'prevClose', 'bidVol', 'offerVol']) {
      quote[field] = script[field] ?? quote[field];
    }
    markLast(quote, script.last ?? quote.last, !market.traded);
    quote.bid = quote.last;
  }
  markIndex(market, !market.traded);
}

const sessionOf = ({ prevClose, open, high, low, volume }) => ({
  prevClose,
  open,
  high,
  low,
  volume,
});

/**
 * A day on which the server never ran has no candle. A market that closes keeps each quote's
 * `lastSession` for people to look at, until it opens again.
 */
export function rollDay(market, dayEnd, calendar) {
  if (market.traded) closeCandles(market, dayEnd);
  if (market.traded && calendar.hours === 'set') {
    for (const quote of quotesAndIndex(market)) quote.lastSession = sessionOf(quote);
    market.index.lastSession.endedAt = dayEnd;
  }
  for (const quote of quotesAndIndex(market)) Object.assign(quote, untraded(quote.last));
  forgetNews(market).traded = false;
}

export function createSimulation(calendar) {
  const dayPartAt = dayPartFor(calendar);
  const stages = stagesOfDay(calendar);

  // News comes after the step's trading, so that the tick's last is the price that it made.
  function walk(market, moment, script = {}) {
    function move() {
      if (!market.traded) {
        const night = { ...moment, at: moment.openedAt ?? moment.at, night: true };
        passNight(market, night);
        keepTimetable(market, night);
        playScript(market, script, night);
        openDay(market, night);
        markIndex(market, true);
      }
      trade(market, moment);
      drawNews(market, moment);
      if (market.traded) playScript(market, script, moment);
    }
    advance(market, moment, move);
  }

  return {
    /** One tick, which stands for `step` milliseconds of trading. docs/market.md has the script. */
    liveTick(market, at, { step = TICK, climate, ...script } = {}) {
      const random = nextRandom(forgetNews(market));
      walk(market, { at, step, dayPart: dayPartAt(at, step), random, calendar, climate }, script);
      moveBook(market, random);
    },

    /** Publishes the given quotes as they are, every other as it was, and only the given news. */
    scriptTick(market, at, { quotes = [], news = [], dividends = [] } = {}) {
      const givesNothing = quotes.length + news.length + dividends.length === 0;
      if (givesNothing && market.index.lastSession && !calendar.isOpen(at)) {
        // It opens no day, so the last session stays on show.
        for (const stamped of [market, ...market.quotes]) stamped.at = at;
        return;
      }
      const moment = { at, random: nextRandom(forgetNews(market)), calendar, pricesAreGiven: true };
      advance(market, moment, () => {
        if (!market.traded) keepTimetable(market, moment);
        playScript(market, { news, dividends }, moment);
        setQuotes(market, quotes);
      });
    },

    /** The whole day that ends at `dayEnd`, in a few long steps and with no intraday candles. */
    runDay(market, dayEnd, { climate } = {}) {
      const random = nextRandom(forgetNews(market));
      const day = { random, calendar, climate, openedAt: calendar.dayStart(dayEnd - 1) };
      for (const { beforeEnd, dayPart } of stages) {
        walk(market, { ...day, at: new Date(dayEnd - beforeEnd), dayPart, unseenTicks: true });
      }
      moveBook(market, random);
    },

    /** The same day minute by minute, with its candles, to its end or up to `until`. */
    runMinutes(market, dayEnd, until = dayEnd) {
      const random = nextRandom(forgetNews(market));
      for (const at of openTimes(calendar, dayEnd - DAY, until, MINUTE)) {
        walk(market, { at, step: MINUTE, dayPart: dayPartAt(at, MINUTE), random, calendar });
      }
      moveBook(market, random);
    },
  };
}
