import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertRefused, limit, useMarket, when, whenPrice } from './support.js';

const market = useMarket();

test('check 1: a new account has NAV 1,000,000 and no orders', async () => {
  const ann = await market.trader();
  assertHas(await ann.portfolio(), {
    nav: 1_000_000,
    cash: 1_000_000,
    dayChange: 0,
    positions: [],
  });
  assert.deepEqual((await ann.get('/orders')).body, { items: [], next: null });
});

test('check 2: 100 shares at 35.00 cost 3,550, held until the fill', async () => {
  const ann = await market.trader({ last: 35 });
  const order = await ann.place('buy', 100);
  assertHas(await ann.portfolio(), { cash: 1_000_000, availableCash: 996_450, nav: 1_000_000 });

  await market.quote(35);
  assertHas(await ann.read(order), { status: 'filled', fillPrice: 35, fee: 50 });
  const portfolio = await ann.portfolio();
  assertHas(portfolio, { cash: 996_450, availableCash: 996_450, nav: 999_950, dayChange: -50 });
  assertHas(portfolio.positions[0], { symbol: 'PTT', qty: 100, availableQty: 100, avgCost: 35.5 });
  assertHas((await ann.get('/trades')).body.items[0], { orderId: order.id, price: 35, qty: 100 });
});

test('check 3: 150 shares are refused, in the caller’s language', async () => {
  const ann = await market.trader();
  const message = 'Quantity must be a multiple of 100';
  assertRefused(await ann.send('buy', 150), { field: 'qty', message });
  const inThai = await ann.send('buy', 150, {}, { 'accept-language': 'th' });
  assertRefused(inThai, { message: 'ซื้อขายได้ทีละ 100 หุ้น เช่น 100, 200, 300' });
});

test('a bad order names its field and stores nothing', async () => {
  const ann = await market.trader({ holding: 100 });
  const both = { condPriceOp: 'lte', condPrice: 39, condVolumeMin: 10 };
  const mistakes = [
    ['buy', 0, {}, 'qty'],
    ['buy', -100, {}, 'qty'],
    ['buy', 100.5, {}, 'qty'],
    ['buy', 25_000, {}, 'qty'],
    ['sell', 200, {}, 'qty'],
    ['sell', 200, whenPrice('lte', 38), 'qty'],
    ['buy', 100, { symbol: 'NOPE' }, 'symbol'],
    ['buy', 100, { limitPrice: 39 }, 'limitPrice'],
    ['buy', 100, limit(), 'limitPrice'],
    ['buy', 100, limit(39.005), 'limitPrice'],
    ['buy', 100, limit(27.99), 'limitPrice'],
    ['sell', 100, limit(52.01), 'limitPrice'],
    ['buy', 100, when(), 'condPrice'],
    ['buy', 100, when({ condPrice: 39 }), 'condPriceOp'],
    ['buy', 100, when(both), 'condJoin'],
    ['buy', 100, { trailPct: 5, stopLoss: 38 }, 'trailPct'],
    ['buy', 100, { ...limit(39), untilSold: true }, 'untilSold'],
    ['buy', 100, { note: 'ก'.repeat(141) }, 'note'],
    ['sell', 100, { ...whenPrice('lte', 38), limitPrice: 20 }, 'limitPrice'],
    ['sell', 100, when({ stopLoss: 38, limitPrice: 37 }), 'limitPrice'],
    ['sell', 100, when({ stopLoss: 38, untilSold: true, validUntil: '2027-01-20' }), 'validUntil'],
    ['sell', 100, when({ trailPct: 51 }), 'trailPct'],
    ['sell', 100, when({ stopLoss: 44, takeProfit: 38 }), 'stopLoss'],
    ['buy', 100, { ...limit(39), validUntil: '2028-01-11' }, 'validUntil'],
  ];
  const before = await ann.portfolio();
  for (const [side, qty, terms, field] of mistakes) {
    const refused = await ann.send(side, qty, terms);
    assertRefused(refused, { field });
    assert.doesNotMatch(refused.body.message, /errors\.|\{\{/);
  }
  assert.deepEqual(await ann.portfolio(), before);
  assert.equal((await ann.get('/orders')).body.items.length, 1);
});

test('the same cash cannot be spent twice', async () => {
  const ann = await market.trader({ startCash: 100_000 });
  const answers = await Promise.all([ann.send('buy', 1500), ann.send('buy', 1500)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400]);
  await market.quote(40);
  assertHas(await ann.portfolio(), { cash: 39_905.8 });
});

test('the same shares cannot be sold twice', async () => {
  const ann = await market.trader({ holding: 1000 });
  const answers = await Promise.all([ann.send('sell', 600), ann.send('sell', 600)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400]);
  assertHas((await ann.portfolio()).positions[0], { qty: 1000, availableQty: 400 });
});

test('the ends of the band are allowed, to the satang', async () => {
  const ann = await market.trader({ last: 4.6, holding: 100 });
  assertHas(await ann.place('buy', 100, limit(5.98)), { limitPrice: 5.98 });
  assertHas(await ann.place('sell', 100, limit(3.22)), { limitPrice: 3.22 });
  assertRefused(await ann.send('buy', 100, limit(5.99)), { code: 'limitOutsideBand' });
});

test('a repeated idempotency key returns the first order, for its owner only', async () => {
  const [ann, bob] = [await market.trader(), await market.trader()];
  const key = { 'idempotency-key': 'one tap' };
  const together = await Promise.all([1, 2, 3].map(() => ann.place('buy', 100, {}, key)));
  await market.quote(40);
  const later = await ann.place('buy', 100, {}, key);
  assert.equal(new Set([...together, later].map(({ id }) => id)).size, 1);
  assertHas(later, { status: 'filled' });
  assert.notEqual((await bob.place('buy', 100, {}, key)).id, later.id);
});

test('cancelling frees the hold, once, and only for the owner', async () => {
  const [ann, bob] = [await market.trader(), await market.trader()];
  const order = await ann.place('buy', 100, { ...limit(39), symbol: ' ptt ' });
  const path = `/orders/${order.id}`;
  assert.equal((await bob.delete(path)).status, 404);
  assertHas((await ann.delete(path)).body, { status: 'cancelled', reason: 'Cancelled by you' });
  assert.equal((await ann.delete(path)).status, 409);
  await market.quote(38);
  assertHas(await ann.portfolio(), { cash: 1_000_000, availableCash: 1_000_000 });
});

test('orders are listed newest first, by status, in pages', async () => {
  const ann = await market.trader({ holding: 100 });
  const placed = [];
  for (const terms of [limit(30), whenPrice('lte', 30), limit(31)]) {
    placed.unshift((await ann.place('buy', 100, terms)).id);
  }
  const first = (await ann.get('/orders?status=unfilled&limit=2')).body;
  const second = (await ann.get(`/orders?status=unfilled&limit=2&cursor=${first.next}`)).body;
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    placed,
  );
  assert.equal(second.next, null);
  assert.equal((await ann.get('/orders?status=filled,waiting')).body.items.length, 2);
  assertRefused(await ann.get('/orders?status=lost'), { field: 'status' });
});

test('stale prices block new orders and edits, never cancels', async () => {
  const ann = await market.trader();
  const order = await ann.place('buy', 100, limit(39));
  const at = new Date(+market.api.ctx.market.now() + 15 * 60_000 + 1);
  await market.api.step({ at, publish: false });
  const stale = { status: 409, code: 'pricesStale' };
  assertRefused(await ann.send('buy', 100), stale);
  assertRefused(await ann.patch(`/orders/${order.id}`, { qty: 200 }), stale);
  assert.equal((await ann.delete(`/orders/${order.id}`)).status, 200);
});

test('a refused step of the scripted market changes nothing', async () => {
  const { admin, ctx } = market.api;
  await market.quote(40, { volume: 5000 });
  const before = ctx.market.state;
  const falling = { quotes: [{ symbol: 'PTT', last: 41, volume: 4000 }] };
  assertRefused(await admin.post('/admin/market/step', falling), { code: 'volumeFell' });
  assertRefused(await admin.post('/admin/market/step', { at: new Date(0) }), { field: 'at' });
  assert.equal(ctx.market.state, before);
});
