import { calendarFor, DAY, HOUR } from '../../rules/calendar.js';
import { liveTicks } from '../../rules/market/sample.js';
import { createSimulation, newMarket, rollDay, TICK } from '../../rules/market/simulation.js';
import { SYMBOLS } from '../../rules/tickers.js';

export const TICKS = DAY / TICK;
export const DAY_START = new Date('2027-01-11T09:30:00Z');
const LOOKBACK = 300;

// Each bot says when to buy and when to sell. To favour them, they trade at the very price they
// react to, where a user's order gets the next one, and never pay the minimum fee.
const roseBy = (prices, now, ticks) => prices[now] / prices[now - ticks] - 1;
export const BOTS = {
  'scalps one-tick reversals': {
    buys: ({ last }, now) => last[now] < last[now - 1],
    sells: ({ last }, now) => last[now] > last[now - 1],
  },
  'buys a sharp dip and sells the rebound': {
    buys: ({ last }, now) => roseBy(last, now, LOOKBACK) < -0.002,
    sells: ({ last }, now) => roseBy(last, now, LOOKBACK) > 0,
  },
  'chases each uptick': {
    buys: ({ last }, now) => last[now] > last[now - 1],
    sells: ({ last }, now) => last[now] < last[now - 1],
  },
  'chases five-minute momentum': {
    buys: ({ last }, now) => roseBy(last, now, LOOKBACK) > 0.002,
    sells: ({ last }, now) => roseBy(last, now, LOOKBACK) < 0,
  },
  'buys when bids outweigh offers': {
    buys: ({ imbalance }, now) => imbalance[now] > 0.1,
    sells: ({ imbalance }, now) => imbalance[now] < 0,
  },
  'buys when offers outweigh bids': {
    buys: ({ imbalance }, now) => imbalance[now] < -0.1,
    sells: ({ imbalance }, now) => imbalance[now] > 0,
  },
  'buys a share that lags the index': {
    buys: ({ last, index }, now) =>
      roseBy(index, now, LOOKBACK) > 0.001 && roseBy(last, now, LOOKBACK) <= 0,
    sells: ({ last }, now, bought) => last[now] !== bought,
  },
};

/** The return of each round trip, before fees. */
export function roundTrips({ buys, sells }, tape) {
  const returns = [];
  let bought = null;
  for (let now = LOOKBACK; now < TICKS; now += 1) {
    if (bought === null) {
      if (buys(tape, now)) bought = tape.last[now];
    } else if (sells(tape, now, bought) || now === TICKS - 1) {
      returns.push(tape.last[now] / bought - 1);
      bought = null;
    }
  }
  return returns;
}

/** Every share's day of live ticks. `rounded` is its hidden value, for a control. */
export function tapesOf(seed) {
  const index = new Int32Array(TICKS);
  const tapes = SYMBOLS.map((symbol) => ({
    symbol,
    index,
    last: new Int32Array(TICKS),
    imbalance: new Float32Array(TICKS),
    rounded: new Int32Array(TICKS),
  }));
  let now = 0;
  for (const market of liveTicks(TICKS, { seed, from: DAY_START })) {
    index[now] = market.index.last;
    market.quotes.forEach(({ last, bidVol, offerVol }, share) => {
      tapes[share].last[now] = last;
      tapes[share].imbalance[now] = (bidVol - offerVol) / (bidVol + offerVol);
      tapes[share].rounded[now] = Math.round(market.hidden.shares[share].value);
    });
    now += 1;
  }
  return tapes;
}

/** The return of buying on the tick after each good headline about a share, and selling an hour on. */
export function tripsAfterHeadlines(seed, days) {
  const calendar = calendarFor('always');
  const market = newMarket(seed, DAY_START, calendar);
  const { liveTick } = createSimulation(calendar);
  const lastOf = (symbol) => market.quotes[SYMBOLS.indexOf(symbol)].last;
  const returns = [];
  let bought = [];
  for (let hour = 0; hour < days * 24; hour += 1) {
    const at = new Date(+DAY_START + hour * HOUR);
    if (hour % 24 === 0) rollDay(market, at, calendar);
    liveTick(market, at, { step: HOUR });
    returns.push(...bought.map(({ symbol, price }) => lastOf(symbol) / price - 1));
    const good = market.news.filter(({ symbol, tone }) => symbol && tone === 'good');
    if (good.length > 0) liveTick(market, new Date(+at + TICK));
    bought = good.map(({ symbol }) => ({ symbol, price: lastOf(symbol) }));
    market.hidden.closed = [];
  }
  return returns;
}
