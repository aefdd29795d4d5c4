import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY } from '../../../rules/calendar.js';
import { MarketState } from '../../models/MarketState.js';
import { Order } from '../../models/Order.js';
import { unpackMarket } from '../../services/market/packedMarket.js';
import { bodyOf, eventually, startTestBackend } from '../support/index.js';

let api;
let ann;
before(async () => {
  api = await startTestBackend({ env: { MARKET_MODE: 'live' } });
  ann = await api.newUser();
});
after(() => api.stop());

const board = async () => bodyOf(await ann.get('/quotes'));
const storedState = async () => unpackMarket(await MarketState.collection.findOne());

test('the live market moves by itself', async () => {
  const first = await board();
  assert.deepEqual([first.market.open, first.market.stale], [true, false]);
  await eventually(async () =>
    (await board()).items.some(({ last }, index) => last !== first.items[index].last),
  );
});

test('after three days down it expires what is overdue and carries on from the stored prices', async () => {
  const { floor } = bodyOf(await ann.get('/quotes/PTT'));
  const terms = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 100, limitPrice: floor };
  const order = bodyOf(await ann.post('/orders', terms));
  await eventually(async () => (await board()).market.at > order.createdAt);

  // With no engine running, move the stored past three days back.
  await api.restart({ env: { ROLE: 'api' } });
  const stopped = await storedState();
  const back = (time) => new Date(new Date(time) - 3 * DAY);
  const times = ['at', 'now', 'dayEndsAt'].map((field) => [field, back(stopped[field])]);
  await MarketState.collection.updateOne({}, { $set: Object.fromEntries(times) });
  await Order.collection.updateOne(
    { _id: order.id },
    { $set: { expiresAt: back(order.expiresAt) } },
  );

  await api.restart();
  assert.equal((await board()).market.stale, true);
  assert.equal((await ann.post('/orders', terms)).body.code, 'pricesStale');

  await api.restart({ env: { ROLE: 'all' } });
  const { items, market } = await board();
  assert.equal(market.stale, false);
  assert.deepEqual(
    items.map(({ prevClose }) => prevClose),
    stopped.quotes.map(({ last }) => last / 100),
  );
  assert.equal(bodyOf(await ann.get(`/orders/${order.id}`)).status, 'expired');
  assert.ok((await storedState()).seq - stopped.seq < 600, 'missed ticks are not replayed');
});

/** Stops the engine, makes the day end, and starts it with these changes to the stored market. */
async function reopenWith(changes) {
  await api.restart({ env: { ROLE: 'api' } });
  const { at, dayEndsAt } = await storedState();
  const yesterday = { at: new Date(at - DAY), dayEndsAt: new Date(dayEndsAt - DAY) };
  await MarketState.collection.updateOne({}, { $set: { ...yesterday, ...changes } });
  await api.restart({ env: { ROLE: 'all' } });
  await eventually(async () => new Date((await board()).market.at) > at);
}

test('a stop is warned the day before XD, and a dividend missed while down is paid once', async () => {
  const notices = async (kind) =>
    bodyOf(await ann.get('/alerts')).notices.filter((notice) => notice.kind === kind);
  const cash = async () => bodyOf(await ann.get('/portfolio')).cash;
  const place = async (terms) =>
    bodyOf(await ann.post('/orders', { symbol: 'BBL', qty: 1000, ...terms }));
  await place({ side: 'buy', type: 'market' });
  await eventually(async () => (await cash()) < 1_000_000);
  const { last } = bodyOf(await ann.get('/quotes/BBL'));
  const stopAt = (part) =>
    place({
      side: 'sell',
      type: 'conditional',
      stopLoss: Math.round(last * part),
      untilSold: true,
    });
  const near = await stopAt(0.85);
  await stopAt(0.5);
  const { calendar } = api.ctx.market;
  const perShare = Math.round(last * 0.25) * 100;
  const xdIn = (days) => ({
    'companies.BBL.xd': { date: calendar.tradingDate(Date.now() + days * DAY), perShare },
  });

  await reopenWith(xdIn(1));
  await eventually(async () => (await notices('stopNearDividend')).length > 0);
  assert.deepEqual(
    (await notices('stopNearDividend')).map(({ params }) => params.orderId),
    [near.id],
  );
  bodyOf(await ann.delete(`/orders/${near.id}`));

  const [before, { newsCount }] = [await cash(), (await board()).market];
  await reopenWith(xdIn(-2));
  await reopenWith({});
  assert.equal(Math.round((await cash()) - before), perShare * 10);
  const { items } = bodyOf(await ann.get('/news?symbol=BBL&kind=dividend'));
  assert.equal(items.filter(({ id }) => id > newsCount).length, 1);
});

test('market:sample prints candles or ticks in baht, and explains bad options', async () => {
  const script = fileURLToPath(new URL('../../scripts/marketSample.js', import.meta.url));
  const sample = async (...options) =>
    JSON.parse((await promisify(execFile)(process.execPath, [script, ...options])).stdout);

  const days = await sample('--seed', '7', '--days', '3');
  assert.deepEqual([Object.keys(days).length, days.PTT.length], [50, 3]);
  assert.deepEqual(Object.keys(days.PTT[0]), ['open', 'high', 'low', 'close', 'volume']);
  const { PTT } = await sample('--seed', '7', '--ticks', '4');
  assert.ok(PTT.length === 4 && PTT.every((last) => last > 28 && last < 53));
  const { candles, news } = await sample('--seed', '7', '--days', '3', '--news');
  assert.deepEqual(candles, days);
  assert.ok(news.length > 0 && news.every(({ day, kind }) => day < 3 && kind));
  await assert.rejects(sample('--days', 'many'), /--days must be a whole number/);
});
