// A market's life, tick by tick and day by day. These functions change the market in place.
import { DAY } from '../../../rules/calendar.js';
import { INDEX_START, INDEX_SYMBOL, indexLevel } from '../../../rules/market/marketIndex.js';
import { Refusal } from '../../../rules/refusal.js';
import { dayPartFor, openTimes } from './activity.js';
import { closeCandles, extendCandles, quotesAndIndex } from './openCandles.js';
import { PROFILES } from './parameters.js';
import { drawHidden, moveBook, openDay, trade } from './priceModel.js';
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

/** Puts every price at the list's, and leaves volatility, trends and interest as they are. */
export function startAtListPrices(market, at) {
  market.at = at;
  market.quotes = PROFILES.map(({ symbol, listPrice }, index) => {
    Object.assign(market.hidden.shares[index], { value: listPrice, locked: false });
    return { symbol, ...untraded(listPrice), bid: listPrice, bidVol: 0, offerVol: 0, at };
  });
  market.index = { symbol: INDEX_SYMBOL, ...untraded(INDEX_START) };
  moveBook(market, nextRandom(market));
}

export function newMarket(seed, at) {
  const hidden = { seed, draws: 0, closed: [], ...drawHidden(randomFor(seed, 'start')) };
  const market = { traded: false, candles: {}, hidden };
  startAtListPrices(market, at);
  return market;
}

function markLast(quote, last, isFirst) {
  if (isFirst) quote.open = quote.high = quote.low = last;
  quote.last = last;
  quote.high = Math.max(quote.high, last);
  quote.low = Math.min(quote.low, last);
}

/** Lets `moveQuotes` set the prices, then brings the index, the candles and the times in line. */
function advance(market, at, moveQuotes, keepsCandles = true) {
  const volumesBefore = keepsCandles && quotesAndIndex(market).map((quote) => quote.volume);
  moveQuotes();
  markLast(market.index, indexLevel(market.index.prevClose, market.quotes), !market.traded);
  market.index.volume = 0;
  for (const quote of market.quotes) {
    market.index.volume += quote.volume;
    quote.at = at;
  }
  if (keepsCandles) extendCandles(market, at, volumesBefore);
  market.at = at;
  market.traded = true;
}

/** Publishes the given quotes as they are, and every other as it was. */
export function scriptTick(market, at, scriptedQuotes) {
  const given = new Map(scriptedQuotes.map((quote) => [quote.symbol, quote]));
  advance(market, at, () => {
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
  });
}

/** A day on which the server never ran has no candle. */
export function rollDay(market, dayEnd) {
  if (market.traded) closeCandles(market, dayEnd);
  for (const quote of quotesAndIndex(market)) Object.assign(quote, untraded(quote.last));
  market.traded = false;
}

export function createSimulation(calendar) {
  const dayPartAt = dayPartFor(calendar);

  function walk(market, at, step, random, keepsCandles) {
    const move = () => {
      if (!market.traded) openDay(market, random);
      trade(market, dayPartAt(at, step), random);
    };
    advance(market, at, move, keepsCandles);
  }

  return {
    liveTick(market, at) {
      const random = nextRandom(market);
      walk(market, at, TICK, random, true);
      moveBook(market, random);
    },

    /** Runs the day that ends at `dayEnd` in longer steps, to its end or up to `until`. */
    runDay(market, dayEnd, { step, keepsCandles = false, until = dayEnd }) {
      const random = nextRandom(market);
      for (const at of openTimes(calendar, dayEnd - DAY, until, step)) {
        walk(market, at, step, random, keepsCandles);
      }
      moveBook(market, random);
    },
  };
}
