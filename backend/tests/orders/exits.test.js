import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/calendar.js';
import { portfolioAt } from '../../../rules/views/portfolioAtPrices.js';
import { assertHas, assertRefused, limit, useMarket, when, whenPrice } from './support.js';

const market = useMarket();
const PAIR = { takeProfit: 44, stopLoss: 38 };

for (const [first, second] of [
  [44, 38],
  [38, 44],
]) {
  test(`of two separate sells, ${first} fills and ${second} is rejected`, async () => {
    const ann = await market.trader({ holding: 1000 });
    const sells = {
      38: await ann.place('sell', 1000, whenPrice('lte', 38)),
      44: await ann.place('sell', 1000, whenPrice('gte', 44)),
    };
    await market.quote(first);
    await market.quote(second);
    assertHas(await ann.read(sells[first]), { status: 'filled', fillPrice: first });
    assertHas(await ann.read(sells[second]), {
      status: 'rejected',
      reasonCode: 'insufficientShares',
    });
    assertHas(await ann.portfolio(), { positions: [] });
  });

  test(`a pair sells at ${first}, and then not again at ${second}`, async () => {
    const ann = await market.trader({ holding: 1000 });
    const pair = await ann.place('sell', 400, when(PAIR));
    await market.quote(first);
    await market.quote(second);
    assertHas(await ann.read(pair), { status: 'filled', fillPrice: first });
    assertHas((await ann.portfolio()).positions[0], { qty: 600 });
  });
}

test('a pair attached to a buy is armed by its fill, until sold, from the next quote', async () => {
  const ann = await market.trader();
  const buy = await ann.place('buy', 500, { ...limit(39), ...PAIR });
  await market.quote(45);
  assert.equal((await ann.get('/orders')).body.items.length, 1);

  await market.quote(37);
  const [exit] = (await ann.get('/orders?status=waiting')).body.items;
  assertHas(exit, { ...PAIR, side: 'sell', qty: 500, parentId: buy.id, expiresAt: null });
  await market.quote(37.5);
  assertHas(await ann.read(exit), { status: 'filled', fillPrice: 37.5 });
});

test('a trailing stop follows the high, through an edit, a roll and a restart', async () => {
  const ann = await market.trader({ holding: 1000 });
  const stop = await ann.place('sell', 1000, when({ trailPct: 20, validUntil: '2027-01-20' }));
  assertHas(stop, { highWater: 40, trailStop: 32 });
  await market.quote(50);
  await market.quote(46);
  await ann.patch(`/orders/${stop.id}`, { trailPct: 10 });
  await market.nextDay();
  await market.api.restart();
  await market.quote(45.01);
  assertHas(await ann.read(stop), { status: 'waiting', highWater: 50, trailStop: 45 });
  await market.quote(45);
  assertHas(await ann.read(stop), { status: 'filled', fillPrice: 45 });
});

test('an exit sells what is left, and cancels the open sells in its way', async () => {
  const ann = await market.trader({ holding: 1000 });
  const exit = await ann.place('sell', 1000, when(PAIR));
  await ann.place('sell', 300);
  const inTheWay = await ann.place('sell', 500, limit(50));
  await market.quote(40);
  await market.quote(37);
  assertHas(await ann.read(exit), { status: 'filled', qty: 700, requestedQty: 1000 });
  assertHas(await ann.read(inTheWay), { status: 'cancelled', reasonCode: 'exitSold' });
  assertHas(await ann.portfolio(), { positions: [] });
});

test('an exit ends with its position, and leaves a later one alone', async () => {
  const ann = await market.trader({ holding: 1000 });
  const exit = await ann.place('sell', 1000, when({ trailPct: 5 }));
  await ann.place('sell', 1000);
  await ann.place('buy', 200);
  await market.quote(40);
  await market.quote(30);
  assertHas(await ann.read(exit), { status: 'cancelled', reasonCode: 'positionClosed' });
  assertHas((await ann.portfolio()).positions[0], { qty: 200 });
  assert.deepEqual(await ann.notices(), [
    'Sell 1,000 PTT was cancelled: The position it protected is closed',
  ]);
});

test('a trailing stop attached to a buy trails from the fill, and its sale names it', async () => {
  const ann = await market.trader();
  await ann.place('buy', 1000, { ...limit(36), trailPct: 5 });
  for (const last of [45, 36, 35, 40]) await market.quote(last);
  const [stop] = (await ann.get('/orders?status=waiting')).body.items;
  assertHas(stop, { kind: 'trailing', highWater: 40, trailStop: 38, untilSold: true });
  await market.quote(38);
  assertHas(await ann.read(stop), { exit: 'trailing', realizedPnl: 1883.82 });
  assert.deepEqual(await ann.notices(), [
    'Trailing stop sold 1,000 PTT: +฿1,883.82',
    'Buy 1,000 PTT filled at 36.00',
  ]);
});

test('an exit for 500 with 300 held says so, and can be edited but not raised', async () => {
  const ann = await market.trader({ holding: 500 });
  const exit = await ann.place('sell', 500, when(PAIR));
  const edit = (changes) => ann.patch(`/orders/${exit.id}`, changes);
  await ann.place('sell', 200);
  await market.quote(40);
  assertHas((await edit({ stopLoss: 39 })).body, { qty: 500, coveredQty: 300, stopLoss: 39 });
  assertRefused(await edit({ qty: 600 }), { field: 'qty' });
  await ann.place('buy', 100);
  await market.quote(40);
  assertHas(await ann.read(exit), { coveredQty: 400 });
});

test('a position shows its stops and what is at risk, as the app works them out too', async () => {
  const ann = await market.trader({ holding: 1000 });
  assertHas((await ann.portfolio()).positions[0], { stop: null, atRisk: 40_000 });
  await ann.place('sell', 400, when({ stopLoss: 38 }));
  await ann.place('sell', 400, when({ trailPct: 10 }));
  await ann.place('sell', 1000, when({ takeProfit: 50 }));
  const before = await ann.portfolio();
  assertHas(before.positions[0], { stop: 38, protectedQty: 800 });
  assertHas(before, { atRisk: 400 * 2 + 400 * 4 + 200 * 40, unprotectedValue: 8000 });

  await market.quote(45);
  const after = await ann.portfolio();
  assertHas(after.positions[0], { stop: 40.5 });
  assert.deepEqual(portfolioAt(before, { PTT: 45 }), after);
});

test('an exit until sold outlives any date, and an edit can give it one or take it away', async () => {
  const ann = await market.trader({ holding: 300 });
  const exit = await ann.place('sell', 300, when({ stopLoss: 38, untilSold: true }));
  const edit = async (changes) => (await ann.patch(`/orders/${exit.id}`, changes)).body;
  assertHas(await edit({ validUntil: '2027-01-20' }), {
    untilSold: false,
    expiresAt: '2027-01-20T09:30:00.000Z',
  });
  assertHas(await edit({ untilSold: true }), { validUntil: null, expiresAt: null });
  await market.api.step({ at: new Date(+market.api.ctx.market.now() + 32 * DAY) });
  await market.api.restart();
  await market.quote(21);
  assert.deepEqual(await ann.notices(), ['Stop-loss sold 300 PTT: −฿5,800.00']);
});
