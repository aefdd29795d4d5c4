import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limit } from '../orders/support.js';
import { bodyOf } from '../support/index.js';
import { assertHas, assertRefused, useCopying } from './support.js';

const market = useCopying();

test('a paused follow is alerted and copies nothing', async () => {
  const { master, follower, path } = await market.pair();
  bodyOf(await follower.patch(path, { paused: true }));
  await master.trades('buy', 100);
  assertHas(await follower.alert(), { status: 'new', note: 'paused' });

  bodyOf(await follower.patch(path, { paused: false }));
  await master.trades('buy', 100);
  assert.equal((await follower.orders()).length, 1);
});

test('the loss limit counts an open loss, stops the copying and sells', async () => {
  const { master, follower, path, read } = await market.pair({
    lossLimitThb: 450,
    sellOnLossLimit: true,
  });
  await master.trades('buy', 100);
  await market.quote(40);
  await market.quote(38.02);
  assert.equal((await read()).paused, false);

  await market.quote(38);
  assert.equal((await read()).pausedBy, 'lossLimit');
  await master.trades('buy', 100, 38);
  assert.equal(await follower.shares(), 0);
  assert.equal((await follower.alert()).note, 'loss limit reached');
  assert.deepEqual(await follower.notices(), [
    `Copying ${master.displayName} has stopped at your loss limit of 450.00 THB, and its shares are being sold`,
  ]);

  assertRefused(await follower.patch(path, { paused: false }), {
    code: 'lossLimitPassed',
    field: 'lossLimitThb',
  });
  const resumed = bodyOf(await follower.patch(path, { paused: false, lossLimitThb: 1000 }));
  assertHas(resumed, { paused: false, realizedPnl: -500 });
});

test('a loss limit outlives a restart, and keeps the shares unless told to sell', async () => {
  const { master, follower, read } = await market.pair({ lossLimitThb: 450 });
  await master.trades('buy', 100);
  await market.quote(40);
  await market.api.restart();
  await market.quote(37);
  await market.quote(37);
  assert.equal((await read()).pausedBy, 'lossLimit');
  assert.equal(await follower.shares(), 200);
});

test('the budget covers buys that have not filled yet', async () => {
  const { master, follower } = await market.pair({ budgetThb: 13_000 });
  await master.place('buy', 100);
  await master.place('buy', 100);
  await master.trades('buy', 100);
  const alerts = (await follower.feed()).items.reverse();
  assert.deepEqual(
    alerts.map(({ copy, note }) => copy?.qty ?? note),
    [200, 100, 'budget used up'],
  );
});

test('a buy whose price has moved too far by its fill is not made', async () => {
  const { master, follower } = await market.pair({ maxPriceMovePct: 1 });
  await master.trades('buy', 100);
  await market.quote(40.42);
  assert.equal(await follower.shares(), 0);
  assert.equal((await follower.alert()).note, 'price moved too far');
});

for (const [keepOwnShares, left] of [
  [false, 0],
  [true, 500],
]) {
  test(`keepOwnShares ${keepOwnShares} leaves ${left} of 500 own shares`, async () => {
    const { master, follower } = await market.pair({ keepOwnShares }, { holding: 500 });
    await master.trades('buy', 100);
    await master.trades('sell', 100);
    await market.quote(40);
    assert.equal(await follower.shares(), left);
  });
}

const SELLING_AT_200 = { allocationPct: 5, lossLimitThb: 200, sellOnLossLimit: true };
const RICH = { startCash: 1_000_000 };

test('a resting sell does not block the sale at a loss limit', async () => {
  const { follower } = await market.invested(SELLING_AT_200);
  const resting = await follower.place('sell', 100, limit(44));
  await market.quote(37);
  await market.quote(37);
  assert.equal((await follower.read(resting)).status, 'cancelled');
  assert.equal(await follower.shares(), 0);
});

test('the sale at a loss limit outlasts the roll', async () => {
  const { follower, read } = await market.invested(SELLING_AT_200);
  await market.lastTick(37);
  assertHas(await read(), { pausedBy: 'lossLimit', selling: true });
  await market.quote(37);
  assert.equal(await follower.shares(), 0);
});

test("past the loss limit, the Master's sells are still copied", async () => {
  const { master, follower } = await market.invested({ lossLimitThb: 2000 }, RICH);
  await market.quote(39);
  await master.trades('sell', 1000, 39);
  await market.quote(39);
  await market.quote(30);
  assert.equal((await follower.portfolio()).nav, 997_189.92);
});

const interruptions = {
  paused: ({ follower, path }) => follower.patch(path, { paused: true }),
  stopped: ({ follower, path }) => follower.patch(path, { active: false }),
  "after the Master's reset": ({ master }) => master.post('/portfolio/reset'),
};

for (const [state, interrupt] of Object.entries(interruptions)) {
  test(`${state}, a follow's loss limit still guards`, async () => {
    const settings = { mode: 'alert', lossLimitThb: 2000, sellOnLossLimit: true };
    const pair = await market.invested(settings, RICH);
    bodyOf(await interrupt(pair));
    await market.quote(39);
    await market.quote(39);
    assertHas((await pair.follower.orders())[0], { side: 'sell', qty: 2500, fillPrice: 39 });
  });
}

test('switching the sale on past the limit sells, and a cancelled sale stays cancelled', async () => {
  const { follower, path, read } = await market.invested({ lossLimitThb: 200 });
  await market.quote(37);
  assert.equal(bodyOf(await follower.patch(path, { sellOnLossLimit: true })).selling, true);
  bodyOf(await follower.delete(`/orders/${(await follower.orders())[0].id}`));
  await market.quote(36);
  await market.quote(36);
  assert.equal(await follower.shares(), 200);
  assert.equal((await read()).selling, false);
});

test('the exit of a copy sells that follow’s shares', async () => {
  const { master, follower, read } = await market.pair({ mode: 'alert' }, { holding: 100 });
  await master.trades('buy', 100);
  bodyOf(await follower.copies({ qty: 100, stopLoss: 38 }));
  await market.quote(40);
  await market.quote(38);
  assertHas(await read(), { holdings: [], realizedPnl: -300 });
  assert.equal(await follower.shares(), 100);
});

test('the budget holds at the price of the fill', async () => {
  const { master, follower, read } = await market.pair({ budgetThb: 50_000 }, RICH);
  await market.quote(2.86, { prevClose: 2.86 });
  await master.trades('buy', 100, 2.86);
  await market.quote(2.88);
  assert.equal(await follower.shares(), 17_300);
  assert.equal((await read()).invested, 49_902.22);
});

for (const [guard, settings, outcome] of [
  ['price guard', { maxPriceMovePct: 0.5 }, { qty: 0, noteCode: 'priceMoved' }],
  ['cap', { perTradeCapThb: 8000 }, { qty: 100, noteCode: null }],
]) {
  test(`starting holdings keep to the ${guard} at their fill`, async () => {
    const [master, follower] = [await market.master(), await market.person()];
    await master.trades('buy', 5000);
    const { id } = await follower.follows(master, { ...settings, mirror: true });
    await market.quote(41);
    assert.equal(await follower.shares(), outcome.qty);
    assertHas(bodyOf(await follower.get(`/follows/${id}`)).mirrored[0], outcome);
  });
}

test('starting holdings count what the follow already holds', async () => {
  const [master, follower] = [await market.master(), await market.person()];
  await master.trades('buy', 1000);
  const { id } = await follower.follows(master, { mirror: true });
  await market.quote(40);
  bodyOf(await follower.patch(`/follows/${id}`, { active: false }));
  await follower.follows(master, { mirror: true });
  await market.quote(40);
  assert.equal(await follower.shares(), 1000);
});

test('a copy by hand is warned of the protections, and held to them', async () => {
  const settings = { budgetThb: 9000, lossLimitThb: 500, maxPriceMovePct: 1 };
  const { master, follower } = await market.invested(settings);
  await master.trades('buy', 100);
  assertHas(await follower.alert(), { noteCode: 'budgetUsed', suggestedQty: 0, budgetLeft: 950 });
  assertRefused(await follower.copies(), { code: 'budgetPassed' });
  assertRefused(await follower.copies({ qty: 100 }), { code: 'budgetPassed', field: 'qty' });
  await market.quote(41);
  assertRefused(await follower.copies({ qty: 100 }), { code: 'priceGuardPassed' });
  await market.quote(37);
  assertHas(await follower.alert(), { suggestedQty: 0, pastLossLimit: true });
  assertRefused(await follower.copies({ qty: 100 }), { code: 'lossLimitHalted' });
});

test("a follow that its owner had stopped hears of the Master's reset, once", async () => {
  const { master, follower, path, read } = await market.pair({ mode: 'alert' });
  bodyOf(await follower.patch(path, { active: false }));
  bodyOf(await master.post('/portfolio/reset'));
  bodyOf(await master.post('/portfolio/reset'));
  await market.quote(40);
  assert.equal((await read()).stopReason, 'reset');
  assert.equal((await follower.notices()).length, 1);
});
