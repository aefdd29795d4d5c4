import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { calendarFor, DAY } from '../calendar.js';
import { candleOf } from './candles.js';
import { depthOf } from './depth.js';
import { SYMBOLS } from '../tickers.js';
import { tickSizeAt } from '../tickTable.js';
import { dayPartFor, openTimes } from './activity.js';
import { openCandleOf, quotesAndIndex } from './openCandles.js';
import { createPriceSource } from './priceSource.js';
import { liveTicks, sampleDays, sampleTicks } from './sample.js';
import { newMarket } from './simulation.js';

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
          const newest = state.traded ? openCandleOf(state, interval) : candlesOf(interval).at(-1);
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
  const state = source.tick(newMarket('script', AT, calendarFor('always')), later(1), {
    quotes: [{ symbol: 'PTT', volume: 500 }],
  });
  const copy = structuredClone(state);
  const falling = [
    { symbol: 'AOT', last: 1 },
    { symbol: 'PTT', volume: 400 },
  ];
  assert.throws(
    () =>
      source.tick(state, later(2), {
        quotes: falling,
        dividends: [{ symbol: 'AOT', perShare: 100 }],
      }),
    { code: 'volumeFell' },
  );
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
