import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../calendar.js';
import { mean } from '../lists.js';
import { sampleDays } from '../market/sample.js';
import { chancesOf, studyCandles } from './likelihood.js';
import { oddsOf, outlookOf } from './outlook.js';
import { priceAway } from './prices.js';
import { setting } from './ticket.fixture.js';

const { calendar } = setting;
const market = sampleDays(700, { seed: 'likelihood' });
const studyOf = (daily) => studyCandles({ daily, intraday: [], calendar });
const study = studyOf(market.PTT.slice(-365));
const dip = (condPrice, more) => ({
  side: 'buy',
  type: 'conditional',
  condPriceOp: 'lte',
  condPrice,
  ...more,
});
const chances = (order, other) => chancesOf(order, study, { ...setting, ...other }, 8);

test('the chance of a fall within a week is right within 10 points in each fifth', () => {
  const fifths = [[], [], [], [], []];
  // Shares move together, so the trials are spread over markets and days to tell more.
  const markets = [market, ...['2', '3'].map((seed) => sampleDays(700, { seed }))];
  for (const [share, candles] of markets.flatMap(Object.values).entries()) {
    for (let day = 365 + (share % 22); day < 690; day += 22) {
      const last = candles[day - 1].close;
      const order = dip(priceAway(last, -(0.5 + ((day + share) % 7))));
      const atRoll = { calendar, quote: { last, volume: 0 }, now: candles[day - 1].at };
      const said = chancesOf(order, studyOf(candles.slice(day - 365, day)), atRoll, 7)[6];
      const happened = candles.slice(day, day + 7).some(({ low }) => low <= order.condPrice);
      fifths[Math.min(4, Math.floor(said * 5))].push(happened - said);
    }
  }
  for (const misses of fifths) assert.ok(Math.abs(mean(misses)) < 0.1);
});

test('AND is no likelier than either part, OR no less, and time only helps', () => {
  const volume = { condVolumeMin: market.PTT.at(-1).volume };
  const [and, price, or] = [{ ...volume, condJoin: 'and' }, {}, { ...volume, condJoin: 'or' }].map(
    (more) => chances(dip(34_50, more)),
  );
  assert.ok(price.every((chance, day) => and[day] <= chance && chance <= or[day]));
  assert.ok(and[0] < or[0] && price[0] < price[1] && price[1] < price[7]);

  const lastMinute = new Date(calendar.dayEnd(setting.now) - DAY / 1440);
  assert.equal(chances(dip(34_50), { now: lastMinute })[0], 0);
  assert.equal(chances(dip(35_00), { now: lastMinute })[0], 1);
});

test('a share with little history, or none that moved, gets no forecast', () => {
  assert.equal(studyOf(market.PTT.slice(0, 30)), null);
  assert.equal(studyOf(Array(99).fill({ open: 1, high: 1, low: 1, close: 1, volume: 0 })), null);
});

test('a longer validity is offered only where it helps', () => {
  const spansOf = (order) =>
    outlookOf(order, study, setting).map(({ span, date, isOffer }) => (isOffer ? date : span));
  assert.deepEqual(spansOf(dip(34_20)), ['today', '2027-01-18']);
  assert.deepEqual(spansOf(dip(34_20, { validUntil: '2027-01-18' })), ['week', '2027-02-10']);
  assert.deepEqual(spansOf(dip(3_50)), ['today']);
  const exit = { side: 'sell', type: 'conditional', trailPct: 5, untilSold: true };
  assert.deepEqual(spansOf(exit), ['week', 'month']);
});

test('the words for a chance are never more than 5 points from it', () => {
  for (let percent = 2; percent <= 95; percent += 1) {
    const { times, outOf } = oddsOf(percent / 100);
    assert.ok(Math.abs((100 * times) / outOf - percent) <= 5);
  }
  assert.deepEqual([oddsOf(0).wording, oddsOf(1).wording], ['rare', 'sure']);
});
