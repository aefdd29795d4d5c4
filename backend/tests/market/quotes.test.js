import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/calendar.js';
import { Watchlist } from '../../models/Watchlist.js';
import { pruneCandles, readCandles } from '../../services/market/candles.js';
import { bodyOf, startTestBackend } from '../support/index.js';

let api;
let ann;
before(async () => {
  api = await startTestBackend();
  ann = await api.newUser();
});
after(() => api.stop());

const read = async (path) => bodyOf(await ann.get(path));
const symbolsAt = async (query) =>
  (await read(`/quotes?${query}`)).items.map(({ symbol }) => symbol);
const inMinutes = (minutes) => new Date(+api.ctx.market.now() + minutes * MINUTE).toISOString();
const totalOf = (levels) => levels.reduce((total, level) => total + level.volume, 0);

test('the scripted market starts on Monday at 10:00 with day volume 0 and a past that joins it', async () => {
  const { items, index, market } = await read('/quotes');
  assert.equal(items.length, 50);
  assert.ok(items.every(({ volume, changePct }) => volume === 0 && changePct === 0));
  assert.deepEqual(
    [market.open, market.stale, market.at],
    [true, false, '2027-01-11T03:00:00.000Z'],
  );

  for (const { symbol, last } of [items[0], index]) {
    for (const [range, count] of Object.entries({
      LIVE: 120,
      '1D': 1,
      '1W': 336,
      '1M': 30,
      '1Y': 365,
    })) {
      const chart = await read(`/quotes/${symbol}/candles?range=${range}`);
      assert.deepEqual([chart.items.length, chart.items.at(-1).close], [count, last]);
    }
  }
});

test('a step publishes the given quotes exactly, and the others as they were', async () => {
  const untouched = await read('/quotes/AOT');
  const given = { last: 35.01, prevClose: 34, volume: 1_234_567, bidVol: 70_001, offerVol: 9 };
  const { at } = await api.step({ quotes: [{ symbol: 'PTT', ...given }] });

  const { depth, ...quote } = await read('/quotes/%20ptt');
  assert.deepEqual(quote, { ...quote, ...given, at, changePct: 2.97, floor: 23.8, ceiling: 44.2 });
  assert.deepEqual([totalOf(depth.bids), totalOf(depth.offers)], [70_001, 9]);
  assert.deepEqual([depth.bids.length, depth.offers.length], [5, 5]);
  const now = await read('/quotes/AOT');
  assert.deepEqual(now, { ...untouched, at, market: now.market });
});

test('volume that falls within a day is refused, and nothing of that step is published', async () => {
  const quotes = [
    { symbol: 'AOT', last: 1 },
    { symbol: 'PTT', last: 35, volume: 5 },
  ];
  const { status, body } = await api.admin.post('/admin/market/step', { quotes });
  assert.deepEqual([status, body.message], [400, 'The volume of PTT cannot fall within a day']);
  assert.equal((await read('/quotes/AOT')).last, 66.5);
});

test('check 5: the sell side lists exactly the shares with more offered than bid', async () => {
  await api.step({ quotes: [{ symbol: 'SCB', last: 152, bidVol: 500, offerVol: 500 }] });
  const { items } = await read('/quotes');
  const where = (passes) => items.filter(passes).map(({ symbol }) => symbol);
  assert.deepEqual(
    await symbolsAt('side=sell'),
    where((quote) => quote.offerVol > quote.bidVol),
  );
  assert.deepEqual(
    await symbolsAt('side=buy'),
    where((quote) => quote.bidVol > quote.offerVol),
  );
  assert.ok((await symbolsAt('side=sell')).length > 5);
});

test('filters combine, empty ones are ignored and bad ones are named', async () => {
  assert.deepEqual(await symbolsAt('side=buy&minPct=2.97&maxPct=3&q=ปตท'), ['PTT']);
  assert.equal((await symbolsAt('side=&minPct=&maxPct=&q=')).length, 50);
  assert.deepEqual(await symbolsAt('q=.*'), []);
  const bad = {
    'side=up': 'side',
    'minPct=abc': 'minPct',
    'minPct=3&maxPct=1': 'minPct',
    'q=a&q=b': 'q',
  };
  for (const [query, field] of Object.entries(bad)) {
    const { status, body } = await ann.get(`/quotes?${query}`);
    assert.deepEqual([status, body.field], [400, field], query);
  }
  assert.equal((await ann.get('/quotes/NOPE')).status, 404);
  assert.equal((await ann.get('/quotes/PTT/candles?range=2D')).status, 400);
});

test('neither the seed nor the model’s state is published', async () => {
  const published = JSON.stringify([
    api.ctx.market.state,
    await read('/quotes'),
    await read('/quotes/PTT'),
  ]);
  assert.doesNotMatch(published, /test-seed|hidden|drift|hype|sigma|draws/);
});

test('ticks build candles, which reach the chart and the sparkline as they close', async () => {
  const step = (minutes, last, volume) =>
    api.step({ at: inMinutes(minutes), quotes: [{ symbol: 'KTB', last, volume }] });
  await step(5, 44, 1000);
  await step(1, 45, 1500);
  await step(1, 43, 4000);
  const open = {
    at: '2027-01-11T03:05:00.000Z',
    open: 44,
    high: 45,
    low: 43,
    close: 43,
    volume: 4000,
  };
  assert.deepEqual((await read('/quotes/KTB/candles')).items.at(-1), open);

  await step(4, 42, 4100);
  const { items } = await read('/quotes/KTB/candles');
  assert.deepEqual([items.length, items.at(-2), items.at(-1).volume], [3, open, 100]);
  assert.deepEqual((await read('/sparklines')).KTB.at(-1), 43);
});

test('prices are stale after 15 minutes, which blocks new orders but not cancels', async () => {
  const order = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 100, limitPrice: 30 };
  const { id } = bodyOf(await ann.post('/orders', order));
  const { at } = (await read('/quotes')).market;
  await api.step({ at: inMinutes(15), publish: false });
  assert.equal((await read('/quotes')).market.stale, false);

  await api.step({ publish: false });
  const { market } = await read('/quotes');
  assert.deepEqual([market.stale, market.at], [true, at]);
  assert.equal((await ann.post('/orders', order)).body.code, 'pricesStale');
  assert.equal((await ann.delete(`/orders/${id}`)).status, 200);

  await api.step();
  assert.equal((await read('/quotes')).market.stale, false);
});

test('the day rolls at 16:30, and days without a tick leave no candle', async () => {
  await api.step({ at: '2027-01-14T03:00:00Z' });
  const { prevClose, volume, changePct, open } = await read('/quotes/KTB');
  assert.deepEqual([prevClose, volume, changePct, open], [42, 0, 0, 42]);
  assert.deepEqual((await read('/quotes/KTB/candles?range=1M')).items.slice(-2), [
    { at: '2027-01-11T09:30:00.000Z', open: 43.5, high: 45, low: 42, close: 42, volume: 4100 },
    { at: '2027-01-14T09:30:00.000Z', open: 42, high: 42, low: 42, close: 42, volume: 0 },
  ]);
  assert.deepEqual((await read('/sparklines')).KTB, [42]);
});

test('old candles are deleted at the day’s end', async () => {
  const countOf = async (interval) =>
    (await readCandles({ symbols: ['PTT'], interval })).PTT.length;
  await api.step({ at: '2027-02-15T03:00:00Z' });
  assert.equal(await countOf('5m'), 0);
  assert.ok((await countOf('1d')) > 380);
  await pruneCandles(new Date(+api.ctx.market.now() + 6 * 365 * DAY));
  assert.deepEqual([await countOf('30m'), await countOf('1d')], [0, 0]);
});

test('a watchlist is its owner’s own, holds a symbol once and goes with the account', async () => {
  const bob = await api.newUser();
  await Promise.all(
    ['ptt', 'PTT', 'AOT'].map(async (symbol) => bodyOf(await bob.put(`/watchlist/${symbol}`))),
  );
  assert.deepEqual(bodyOf(await bob.delete('/watchlist/AOT')), { symbols: ['PTT'] });
  assert.equal((await bob.put('/watchlist/NOPE')).status, 404);
  assert.deepEqual(await read('/watchlist'), { symbols: [] });
  bodyOf(await bob.delete('/account'));
  assert.equal(await Watchlist.exists({ _id: bob.id }), null);
});
