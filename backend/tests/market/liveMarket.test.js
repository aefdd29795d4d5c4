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

test('market:sample prints candles or ticks in baht, and explains bad options', async () => {
  const script = fileURLToPath(new URL('../../scripts/marketSample.js', import.meta.url));
  const sample = async (...options) =>
    JSON.parse((await promisify(execFile)(process.execPath, [script, ...options])).stdout);

  const days = await sample('--seed', '7', '--days', '3');
  assert.deepEqual([Object.keys(days).length, days.PTT.length], [50, 3]);
  assert.deepEqual(Object.keys(days.PTT[0]), ['open', 'high', 'low', 'close', 'volume']);
  const { PTT } = await sample('--seed', '7', '--ticks', '4');
  assert.ok(PTT.length === 4 && PTT.every((last) => last > 28 && last < 53));
  await assert.rejects(sample('--days', 'many'), /--days must be a whole number/);
});
