import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import mongoose from 'mongoose';
import { calendarFor, DAY } from '../calendar.js';
import { mean } from '../lists.js';
import { candleOf } from './candles.js';
import { depthOf } from './depth.js';
import { SYMBOLS } from '../tickers.js';
import { tickSizeAt } from '../tickTable.js';
import { dayPartFor, openTimes } from './activity.js';
import { quotesAndIndex } from './openCandles.js';
import { createPriceSource } from './priceSource.js';
import { liveTicks, sampleDays, sampleTicks } from './sample.js';
import { newMarket } from './simulation.js';

const { BSON } = mongoose.mongo;
const AT = new Date('2027-01-11T04:10:30Z');
const later = (seconds) => new Date(+AT + seconds * 1000);
const sourceFor = (mode, hours = 'always') =>
  createPriceSource({ mode, calendar: calendarFor(hours) });

for (const [mode, hours] of [
  ['live', 'always'],
  ['scripted', 'set'],
]) {
  describe(`a new ${mode} market with ${hours} hours`, () => {
    const { state, history } = sourceFor(mode, hours).create({ seed: 'history', at: AT });
    const candlesOf = (interval) => history.filter((candle) => candle.interval === interval);

    test('has over a year of days, and nothing from the future', () => {
      assert.ok(AT - candlesOf('1d')[0].at > 366 * DAY);
      assert.ok(history.every(({ at }) => at < AT));
    });

    test('has a history that joins its first prices', () => {
      for (const { symbol, prevClose, last } of quotesAndIndex(state)) {
        assert.equal(candleOf(candlesOf('1d').at(-1), symbol).close, prevClose);
        for (const interval of ['5m', '30m']) {
          const newest = state.candles[interval] ?? candlesOf(interval).at(-1);
          assert.equal(candleOf(newest, symbol).close, last);
        }
      }
    });

    test('has candles that are sound and on the tick table', () => {
      for (const candle of history) {
        for (const symbol of SYMBOLS) {
          const { open, high, low, close, volume } = candleOf(candle, symbol);
          assert.ok(low <= Math.min(open, close) && high >= Math.max(open, close) && low > 0);
          assert.ok(close % tickSizeAt(close) === 0 && volume >= 0 && volume % 100 === 0);
        }
      }
    });

    test('has intraday candles that add up to the day’s', () => {
      const day = candlesOf('1d').at(-1);
      const parts = candlesOf('5m')
        .filter(({ at }) => at >= day.at - DAY && at < day.at)
        .map((candle) => candleOf(candle, 'PTT'));
      assert.equal(parts.length, hours === 'set' ? 60 : 288);
      const volume = parts.reduce((total, part) => total + part.volume, 0);
      assert.equal(volume, candleOf(day, 'PTT').volume);
    });
  });
}

test('the same seed gives the same market, and another seed another', () => {
  assert.deepEqual(sampleDays(5, { seed: 'a' }), sampleDays(5, { seed: 'a' }));
  assert.deepEqual(sampleTicks(50, { seed: 'a' }), sampleTicks(50, { seed: 'a' }));
  assert.notDeepEqual(sampleTicks(50, { seed: 'a' }), sampleTicks(50, { seed: 'b' }));
});

test('a state that was stored and read back carries on exactly as it would have', () => {
  const source = sourceFor('live');
  let running = newMarket('restart', AT);
  let restarted = running;
  for (let second = 1; second <= 30; second += 1) {
    running = source.tick(running, later(second));
    restarted = source.tick(BSON.deserialize(BSON.serialize(restarted)), later(second));
  }
  assert.deepEqual(restarted, running);
  assert.ok(BSON.calculateObjectSize(running) < 32_000);
});

test('every live quote is on the tick table and inside its book, and volume only rises', () => {
  const volumes = new Map();
  for (const { quotes } of liveTicks(300, { seed: 'book' })) {
    for (const quote of quotes) {
      const { bids, offers } = depthOf(quote);
      assert.equal(quote.last % tickSizeAt(quote.last), 0);
      assert.ok([bids[0].price, offers[0].price].includes(quote.last));
      assert.ok(quote.low <= quote.last && quote.last <= quote.high);
      assert.ok(quote.volume >= (volumes.get(quote.symbol) ?? 0));
      volumes.set(quote.symbol, quote.volume);
    }
  }
});

test('a refused script leaves the state as it was', () => {
  const source = sourceFor('scripted');
  const state = source.tick(newMarket('script', AT), later(1), [{ symbol: 'PTT', volume: 500 }]);
  const copy = structuredClone(state);
  const falling = [
    { symbol: 'AOT', last: 1 },
    { symbol: 'PTT', volume: 400 },
  ];
  assert.throws(() => source.tick(state, later(2), falling), { code: 'volumeFell' });
  assert.deepEqual(state, copy);
});

test('the opening, the close and the evening are the busy hours, and a day’s parts sum to one', () => {
  const partAt = (time) =>
    dayPartFor(calendarFor('always'))(new Date(`2027-01-11T${time}+07:00`), 1000);
  for (const busy of ['10:05', '16:15', '20:00']) {
    for (const quiet of ['03:00', '11:30', '18:00']) assert.ok(partAt(busy) > partAt(quiet));
  }
  for (const calendar of [calendarFor('always'), calendarFor('set')]) {
    const dayPart = dayPartFor(calendar);
    const times = [...openTimes(calendar, +AT - 30_000, +AT - 30_000 + DAY, 60_000)];
    const whole = times.reduce((total, at) => total + dayPart(at, 60_000), 0);
    assert.ok(Math.abs(whole - 1) < 1e-9);
  }
});

test('daily returns have fat tails, clustered volatility, a common factor and volume to match', () => {
  const shares = Object.values(sampleDays(500, { seed: 'facts' })).map((days) => ({
    returns: days.slice(1).map(({ close }, day) => Math.log(close / days[day].close)),
    volumes: days.slice(1).map(({ volume }) => Math.log(volume)),
  }));
  function standardised(values) {
    const centre = mean(values);
    const spread = Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
    return values.map((value) => (value - centre) / spread);
  }
  function correlation(xs, ys) {
    const others = standardised(ys);
    return mean(standardised(xs).map((x, index) => x * others[index]));
  }
  const persistence = (values) => correlation(values.slice(1), values.slice(0, -1));
  function assertTypical(figureOf, low, high) {
    const figure = mean(shares.map(figureOf));
    assert.ok(figure > low && figure < high, `${figureOf} is ${figure}`);
  }

  assertTypical(({ returns }) => mean(standardised(returns).map((z) => z ** 4)) - 3, 1, 14);
  assertTypical(({ returns }) => persistence(returns), -0.1, 0.1);
  assertTypical(({ returns }) => persistence(returns.map(Math.abs)), 0.02, 0.25);
  assertTypical(
    ({ returns }, index) => correlation(returns, shares.at(index - 1).returns),
    0.14,
    0.5,
  );
  assertTypical(({ returns, volumes }) => correlation(returns.map(Math.abs), volumes), 0.3, 0.55);
  assertTypical(({ volumes }) => persistence(volumes), 0.38, 0.7);
});
