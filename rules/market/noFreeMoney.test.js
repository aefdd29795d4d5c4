import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { calendarFor, DAY } from '../calendar.js';
import { feeOf } from '../fees.js';
import { mean } from '../lists.js';
import { INDEX_SYMBOL } from './marketIndex.js';
import { SYMBOLS } from '../tickers.js';
import { priceBand, stepPrice } from '../tickTable.js';
import { PROFILES } from './parameters.js';
import { openDay, passNight, trade } from './priceModel.js';
import { randomFor } from './random.js';
import { liveTicks, sampleDays } from './sample.js';
import { createSimulation, newMarket, rollDay } from './simulation.js';

const LARGE_ORDER = 1_000_000_00;
const ROUND_TRIP_FEE = (2 * feeOf(LARGE_ORDER)) / LARGE_ORDER;
const TICKS = DAY / 1000;
const LOOKBACK = 300;
const DAY_START = new Date('2027-01-11T09:30:00Z');

// Each bot says when to buy and when to sell. To favour them, they trade at the very price they
// react to, where a user's order gets the next one, and never pay the minimum fee.
const roseBy = (prices, now, ticks) => prices[now] / prices[now - ticks] - 1;
const BOTS = {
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
function roundTrips({ buys, sells }, tape) {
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

const netOf = (returns) => returns.reduce((total, gain) => total + gain - ROUND_TRIP_FEE, 0);

/** Any profit over many trips. A few trips can be lucky, so they get three standard errors. */
const hasEdge = (returns) =>
  netOf(returns) > (returns.length < 30 ? 3 * Math.hypot(...returns) : 0);

describe('over a day of live ticks', () => {
  const index = new Int32Array(TICKS);
  const tapes = SYMBOLS.map((symbol) => ({
    symbol,
    index,
    last: new Int32Array(TICKS),
    imbalance: new Float32Array(TICKS),
    rounded: new Int32Array(TICKS),
  }));

  before(() => {
    let now = 0;
    for (const market of liveTicks(TICKS, { seed: 'a day of bots', from: DAY_START })) {
      index[now] = market.index.last;
      market.quotes.forEach(({ last, bidVol, offerVol }, share) => {
        tapes[share].last[now] = last;
        tapes[share].imbalance[now] = (bidVol - offerVol) / (bidVol + offerVol);
        tapes[share].rounded[now] = Math.round(market.hidden.shares[share].value);
      });
      now += 1;
    }
  });

  for (const [name, bot] of Object.entries(BOTS)) {
    test(`a bot that ${name} does not beat the fee`, () => {
      const trips = tapes.map((tape) => roundTrips(bot, tape));
      const winners = SYMBOLS.filter((symbol, share) => hasEdge(trips[share]));
      assert.deepEqual(winners, []);
      assert.ok(trips.flat().length > 100, 'the bot trades');
      assert.ok(mean(trips.flat()) < ROUND_TRIP_FEE / 2, `it makes ${mean(trips.flat())} a trip`);
    });
  }

  test('the scalper would be caught if 3-baht prices were simply rounded', () => {
    const { rounded } = tapes.find(({ symbol }) => symbol === 'TTB');
    const returns = roundTrips(BOTS['scalps one-tick reversals'], { last: rounded });
    assert.ok(hasEdge(returns));
  });

  test('in every hour, the median share moves at least every 30 ticks', () => {
    for (let start = 0; start < TICKS; start += 3600) {
      const moves = tapes.map(({ last }) => {
        const hour = last.subarray(start, start + 3600);
        return hour.filter((price, now) => now > 0 && price !== hour[now - 1]).length;
      });
      const median = moves.sort((a, b) => a - b)[moves.length / 2];
      assert.ok(3600 / median <= 30, `${median} moves in hour ${start / 3600}`);
    }
  });

  test('a share stays on the buy or the sell side for over ten minutes on average', () => {
    const flips = tapes.map(
      ({ imbalance }) => imbalance.filter((lean, now) => lean * imbalance[now - 1] < 0).length,
    );
    assert.ok(TICKS / mean(flips) > 600);
  });
});

describe('at the limits', () => {
  const calendar = calendarFor('always');
  const { runDay } = createSimulation(calendar);

  /** Starts every share 1% from a limit; gives the return of buying at it and selling a day on. */
  function tradeAtLimit(seed, side) {
    const market = newMarket(seed, DAY_START, calendar);
    const random = randomFor(seed, 'forced');
    passNight(market, { random, calendar });
    openDay(market, { random });
    market.traded = true;
    for (const quote of market.quotes) {
      quote.prevClose = Math.round(quote.last / (side === 'floor' ? 0.707 : 1.287));
    }
    const bought = new Map();
    for (let step = 0; step < 48; step += 1) {
      trade(market, { dayPart: 1 / 48, random });
      for (const quote of market.quotes) {
        const band = priceBand(quote.prevClose);
        assert.ok(quote.last >= band.floor && quote.last <= band.ceiling);
        if (bought.has(quote)) assert.equal(quote.last, bought.get(quote));
        const beyond = stepPrice(quote.last, side === 'floor' ? -1 : 1);
        const atLimit = beyond < band.floor || beyond > band.ceiling;
        if (atLimit && market.hidden.shares[SYMBOLS.indexOf(quote.symbol)].locked) {
          bought.set(quote, quote.last);
        }
      }
    }
    rollDay(market, new Date(+DAY_START + DAY), calendar);
    runDay(market, new Date(+DAY_START + 2 * DAY));
    return [...bought].map(([quote, price]) => quote.last / price - 1);
  }

  for (const side of ['floor', 'ceiling']) {
    test(`buying at the ${side} does not beat the fee, and the price stays there all day`, () => {
      const returns = Array.from({ length: 400 }, (_, run) =>
        tradeAtLimit(side + run, side),
      ).flat();
      assert.ok(returns.length > 2000);
      assert.ok(Math.abs(mean(returns)) < ROUND_TRIP_FEE, `it makes ${mean(returns)}`);
    });
  }
});

describe('over ten years', () => {
  const [DAYS, QUARTER, PICKS] = [3650, 90, 5];
  let markets;

  before(() => {
    markets = ['decade one', 'decade two'].map((seed) => {
      const days = sampleDays(DAYS, { seed, symbols: [INDEX_SYMBOL, ...SYMBOLS] });
      const [index, ...closes] = Object.values(days).map((candles) =>
        candles.map(({ close }) => close),
      );
      return {
        index,
        shares: PROFILES.map((profile, share) => ({ ...profile, close: closes[share] })),
      };
    });
  });

  test('nearly all prices end within 0.2 to 6 times their start', () => {
    const growths = markets.flatMap(({ shares }) =>
      shares.map((s) => s.close.at(-1) / s.listPrice),
    );
    assert.ok(
      growths.filter((growth) => growth >= 0.2 && growth <= 6).length >= 0.95 * growths.length,
    );
  });

  const SCORES = {
    'last quarter’s winners': ({ close }, day) => roseBy(close, day, QUARTER),
    'last month’s losers': ({ close }, day) => -roseBy(close, day, 30),
    'last year’s losers': ({ close }, day) => -roseBy(close, day, 365),
    'the shares furthest below their start': ({ close, listPrice }, day) => -close[day] / listPrice,
    'the cheapest shares': ({ close }, day) => -close[day],
    'the wildest shares': ({ sigma }) => sigma,
  };

  for (const [name, score] of Object.entries(SCORES)) {
    test(`holding ${name} beats the index by under 6% a quarter`, () => {
      const leads = [];
      for (const { index, shares } of markets) {
        for (let day = 365; day + QUARTER < DAYS; day += QUARTER) {
          const picks = shares.toSorted((a, b) => score(b, day) - score(a, day)).slice(0, PICKS);
          const gains = picks.map(({ close }) => roseBy(close, day + QUARTER, QUARTER));
          leads.push(mean(gains) - ROUND_TRIP_FEE - roseBy(index, day + QUARTER, QUARTER));
        }
      }
      assert.ok(mean(leads) < 0.06, `it leads by ${mean(leads)}`);
    });
  }
});
