import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertRefused, limit, useMarket, when, whenPrice } from './support.js';

const market = useMarket();

// Each row: side, terms, the quotes that follow a last of 40, and the fill price on the final one.
const FILLS = {
  'a market buy takes the next quote': ['buy', {}, [40.5], 40.5],
  'a market sell takes the next quote': ['sell', {}, [39.5], 39.5],
  'a sell stop fills through a gap': ['sell', whenPrice('lte', 38), [40, 36], 36],
  'a buy stop fills through a gap': ['buy', whenPrice('gte', 42), [40, 44], 44],
  'a buy limit above the market fills at last': ['buy', limit(45), [40], 40],
  'a buy limit fills at the better price': ['buy', limit(39), [39.01, 38.5], 38.5],
  'a sell limit under the market': ['sell', limit(35), [40], 40],
  'a sell limit at the better price': ['sell', limit(41), [40.99, 41.5], 41.5],
  'a limit fills on touch': ['buy', limit(39.37), [39.38, 39.37], 39.37],
};

for (const [name, [side, terms, quotes, fillPrice]] of Object.entries(FILLS)) {
  test(name, async () => {
    const ann = await market.trader({ holding: 1000 });
    const order = await ann.place(side, 1000, terms);
    for (const last of quotes) {
      assertHas(await ann.read(order), { fillPrice: null });
      await market.quote(last);
    }
    assertHas(await ann.read(order), { status: 'filled', fillPrice });
  });
}

test('cash follows the real price', async () => {
  const ann = await market.trader({ last: 35 });
  await ann.place('buy', 100);
  await market.quote(35.5);
  assertHas(await ann.portfolio(), { cash: 996_400 });

  const bob = await market.trader({ holding: 1000 });
  await bob.place('sell', 1000, whenPrice('lte', 38));
  await market.quote(36);
  assertHas(await bob.portfolio(), { cash: 995_880.68, positions: [] });
});

test('check 4: price ≤ 30 AND volume ≥ 1,000,000 waits for one quote that has both', async () => {
  await market.nextDay();
  const ann = await market.trader({ last: 31 });
  const terms = { ...whenPrice('lte', 30), condVolumeMin: 1_000_000, condJoin: 'and' };
  const order = await ann.place('buy', 100, terms);
  assertHas(await ann.portfolio(), { availableCash: 1_000_000 });
  for (const [last, volume] of [
    [29.5, 999_999],
    [31, 1_100_000],
  ]) {
    await market.quote(last, { volume });
    assertHas(await ann.read(order), { status: 'waiting' });
  }
  const { at } = await market.quote(29.9, { volume: 1_200_000 });
  assert.deepEqual((await ann.read(order)).timeline.slice(1), [
    { event: 'triggered', at, price: 29.9, volume: 1_200_000 },
    { event: 'filled', at, price: 29.9 },
  ]);
  assert.deepEqual(await ann.notices(), [
    'Buy 100 PTT: the condition was met, and it filled at 29.90',
  ]);
});

test('an OR order fills once, on whichever condition comes first', async () => {
  await market.nextDay();
  const ann = await market.trader();
  await ann.place('buy', 100, { ...whenPrice('lte', 39), condVolumeMin: 500, condJoin: 'or' });
  await market.quote(41, { volume: 500 });
  await market.quote(38);
  assert.deepEqual(
    (await ann.get('/trades')).body.items.map(({ price }) => price),
    [41],
  );
});

test('a buy that no longer fits is rejected, with a reason', async () => {
  const ann = await market.trader({ last: 35 });
  const order = await ann.place('buy', 28_500);
  await market.quote(35.25);
  assertHas(await ann.read(order), { status: 'rejected', reasonCode: 'insufficientCash' });
  assertHas(await ann.portfolio(), { cash: 1_000_000, availableCash: 1_000_000 });
  assert.deepEqual(await ann.notices(), [
    'Buy 28,500 PTT was rejected: Not enough cash at the fill price',
  ]);
});

test('the fee on 32,500 is 51.03, buying and selling', async () => {
  const ann = await market.trader({ last: 32.5, holding: 1000 });
  await ann.place('sell', 1000);
  await market.quote(32.5);
  assert.deepEqual(
    (await ann.get('/trades')).body.items.map(({ fee }) => fee),
    [51.03, 51.03],
  );
});

test('a cancel that races a tick either wins or loses, wholly', async () => {
  for (const side of ['buy', 'sell']) {
    const ann = await market.trader({ last: 35, holding: 2000 });
    for (let delay = 0; delay < 40; delay += 4) {
      const before = await ann.portfolio();
      const order = await ann.place(side, 100);
      const late = new Promise((resolve) => setTimeout(resolve, delay));
      const [cancel] = await Promise.all([
        late.then(() => ann.delete(`/orders/${order.id}`)),
        market.quote(35),
      ]);
      const moved = Math.round((await ann.portfolio()).cash - before.cash);
      assert.deepEqual(
        [(await ann.read(order)).status, moved],
        cancel.status === 200 ? ['cancelled', 0] : ['filled', side === 'buy' ? -3550 : 3450],
      );
    }
  }
});

test('the buy fee counts against the profit', async () => {
  const ann = await market.trader({ last: 60, holding: 100 });
  await ann.place('sell', 100);
  await market.quote(60.75);
  assertHas((await ann.get('/trades')).body.items[0], { realizedPnl: -25 });
});

test('orders that one quote triggers go oldest first', async () => {
  const ann = await market.trader({ startCash: 50_000 });
  const older = await ann.place('buy', 1000, whenPrice('lte', 38));
  const newer = await ann.place('buy', 1000, whenPrice('lte', 39));
  await market.quote(37);
  assertHas(await ann.read(older), { status: 'filled' });
  assertHas(await ann.read(newer), { status: 'rejected' });
});

test('a restart fires no stop, and price and volume carry on', async () => {
  await market.nextDay();
  const ann = await market.trader({ holding: 1000 });
  const stops = [
    await ann.place('sell', 1000, whenPrice('lte', 38)),
    await ann.place('buy', 100, whenPrice('gte', 42)),
  ];
  await market.quote(40, { volume: 7000 });
  await market.api.restart();
  await market.api.step();
  for (const stop of stops) assertHas(await ann.read(stop), { status: 'waiting' });
  assertHas((await ann.get('/quotes/PTT')).body, { last: 40, volume: 7000 });
  await market.quote(38);
  assertHas(await ann.read(stops[0]), { status: 'filled', fillPrice: 38 });
});

test('at 16:30 a day order expires, and a longer one starts its volume afresh', async () => {
  await market.nextDay();
  const ann = await market.trader();
  const { calendar, now } = market.api.ctx.market;
  const validUntil = calendar.tradingDate(+now() + 86_400_000);
  const today = await ann.place('buy', 100, limit(30));
  const terms = { ...whenPrice('lte', 39), condVolumeMin: 1000, condJoin: 'and', validUntil };
  const longer = await ann.place('buy', 100, terms);
  assert.equal(longer.expiresAt, `${validUntil}T09:30:00.000Z`);
  await market.quote(40, { volume: 5000 });

  await market.nextDay();
  assertHas(await ann.read(today), { status: 'expired' });
  assertHas(await ann.portfolio(), { availableCash: 1_000_000 });
  assert.deepEqual(await ann.notices(), ['Buy 100 PTT expired unfilled']);
  await market.quote(38, { volume: 999 });
  assertHas(await ann.read(longer), { status: 'waiting' });
  await market.quote(38, { volume: 1000 });
  assertHas(await ann.read(longer), { status: 'filled' });
});

test('an edit replaces the terms and the hold, or changes nothing', async () => {
  const ann = await market.trader({ startCash: 50_000 });
  const order = await ann.place('buy', 1000, limit(39));
  const path = `/orders/${order.id}`;
  assertRefused(await ann.patch(path, { qty: 1300 }), { code: 'insufficientCash' });
  assertHas((await ann.patch(path, { qty: 1300, limitPrice: 37 })).body, {
    qty: 1300,
    heldCash: 48_175.52,
  });
  await market.quote(38);
  assertHas(await ann.read(order), { status: 'open' });
  await market.quote(37);
  const { timeline } = await ann.read(order);
  assert.deepEqual(
    timeline.map(({ event }) => event),
    ['placed', 'edited', 'triggered', 'filled'],
  );
  assertRefused(await ann.patch(path, { qty: 100 }), { status: 409 });
});

test('an edit that races a tick never fills the new quantity on the old condition', async () => {
  const ann = await market.trader();
  for (let delay = 0; delay < 40; delay += 4) {
    const order = await ann.place('buy', 100, when({ condPriceOp: 'lte', condPrice: 40 }));
    const late = new Promise((resolve) => setTimeout(resolve, delay));
    const edited = late.then(() => ann.patch(`/orders/${order.id}`, { qty: 200, condPrice: 30 }));
    const [edit] = await Promise.all([edited, market.quote(40)]);
    assertHas(
      await ann.read(order),
      edit.status === 200 ? { status: 'waiting', qty: 200 } : { status: 'filled', qty: 100 },
    );
  }
});
