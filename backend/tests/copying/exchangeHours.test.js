import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useCopying } from './support.js';

const market = useCopying({ env: { MARKET_HOURS: 'set' } });
const tickAt = (time) => market.api.step({ at: `2027-01-${time}+07:00` });

test('sells that wait overnight for a copied buy are still copied', async () => {
  const { master, follower } = await market.pair();
  await master.trades('buy', 1000);
  await tickAt('11T16:29:58');
  await master.place('buy', 1000);
  await master.trades('sell', 1000);
  await tickAt('12T10:00:00');
  await market.quote(40);
  assert.equal(await follower.shares(), 200);
});

test('selling out is copied however long the buy before it took', async () => {
  const { master, follower } = await market.invested();
  await master.place('buy', 1000);
  await master.place('sell', 1000, { type: 'conditional', condPriceOp: 'lte', condPrice: 40 });
  await master.trades('sell', 1000);
  await tickAt('12T11:00:00');
  await market.quote(40);
  assert.equal(await follower.shares(), 0);
});
