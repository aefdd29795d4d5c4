import assert from 'node:assert/strict';
import { test } from 'node:test';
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
