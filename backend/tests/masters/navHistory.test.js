import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openPortfolio } from '../../../rules/desk/portfolio.js';
import { newId } from '../../models/ids.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { Portfolio } from '../../models/Portfolio.js';
import { snapshotNavs } from '../../services/nav/snapshots.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { passDays, quote, trade } from './trading.js';

let api, ann;
before(async () => {
  api = await startTestBackend();
  ann = await api.newUser();
});
after(() => api.stop());

const history = async (range) => bodyOf(await ann.get(`/portfolio/history?range=${range}`)).items;
const dayChange = async () => bodyOf(await ann.get('/portfolio')).dayChange;

test('a new portfolio has a flat line to draw', async () => {
  assert.deepEqual(await history('1W'), [
    { date: '2027-01-10', nav: 1_000_000 },
    { date: '2027-01-11', nav: 1_000_000 },
  ]);
});

test('the close is taken at the last prices before 16:30, and starts the day change', async () => {
  await trade(api, ann, 'buy', 100, 'AOT', 50);
  await quote(api, 'AOT', 52);
  assert.equal(await dayChange(), 150);

  await passDays(api, 1, { quotes: [{ symbol: 'AOT', last: 55 }] });
  assert.deepEqual((await history('1W')).slice(1), [
    { date: '2027-01-11', nav: 1_000_150 },
    { date: '2027-01-12', nav: 1_000_450 },
  ]);
  assert.equal(await dayChange(), 300);
});

test('each range covers its days, also those that one step crossed', async () => {
  await passDays(api, 40);
  const lengths = await Promise.all(['1W', '1M', '1Y'].map(history));
  assert.deepEqual(
    lengths.map(({ length }) => length),
    [9, 32, 43],
  );
});

test('a reset starts the chart and the day change afresh', async () => {
  bodyOf(await ann.post('/portfolio/reset'));
  assert.deepEqual(
    (await history('1Y')).map(({ nav }) => nav),
    [1_000_000, 1_000_000],
  );
  assert.equal(await dayChange(), 0);
});

test('a roll that is run again, over several batches, stores each close once', async () => {
  const { market, bus } = api.ctx;
  const crowd = Array.from({ length: 2100 }, () => openPortfolio(newId(), new Date(0)));
  await Portfolio.collection.insertMany(crowd);
  const day = {
    at: market.calendar.dayEnd(market.now()),
    date: '2030-01-01',
    prices: market.prices(),
  };
  await snapshotNavs({ market, engine: bus }, day);
  await snapshotNavs({ market, engine: bus }, day);
  assert.equal(
    await NavSnapshot.countDocuments({ date: day.date }),
    await Portfolio.countDocuments(),
  );
});
