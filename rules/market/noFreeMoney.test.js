import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  BOTS,
  DAY_START,
  roundTrips,
  tapesOf,
  TICKS,
  tripsAfterHeadlines,
} from '../../scripts/marketStudy/fastBots.js';
import { FEE } from '../../scripts/marketStudy/record.js';
import { calendarFor, DAY } from '../calendar.js';
import { mean } from '../lists.js';
import { SYMBOLS } from '../tickers.js';
import { priceBand, stepPrice } from '../tickTable.js';
import { openDay, passNight, trade } from './priceModel.js';
import { randomFor } from './random.js';
import { createSimulation, newMarket, rollDay } from './simulation.js';

const ROUND_TRIP_FEE = 2 * FEE;

const netOf = (returns) => returns.reduce((total, gain) => total + gain - ROUND_TRIP_FEE, 0);

/** Any profit over many trips. A few trips can be lucky, so they get three standard errors. */
const hasEdge = (returns) =>
  netOf(returns) > (returns.length < 30 ? 3 * Math.hypot(...returns) : 0);

describe('over a day of live ticks', () => {
  const tapes = tapesOf('a day of bots');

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

test('buying on the tick after a good headline does not beat the fee', () => {
  const returns = tripsAfterHeadlines('headlines', 150);
  assert.ok(returns.length > 100);
  assert.ok(mean(returns) < ROUND_TRIP_FEE / 2, `it makes ${mean(returns)} a trip`);
});
