import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Follow } from '../../models/Follow.js';
import { Order } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { checkCopying } from '../../services/audit/copyChecks.js';
import { laneOf } from '../../services/ledger/lanes.js';
import { limit } from '../orders/support.js';
import { bodyOf } from '../support/index.js';
import { assertHas, useCopying } from './support.js';

const market = useCopying();

test('five small sells come to the same as one large', async () => {
  const { master, follower } = await market.invested();
  for (let sale = 0; sale < 5; sale += 1) await master.trades('sell', 100);
  await market.quote(40);
  assert.equal(await follower.shares(), 100);
});

test('the cap does not hold back a sell', async () => {
  const { master, follower, path } = await market.invested(
    { allocationPct: 34 },
    { startCash: 1_000_000 },
  );
  bodyOf(await follower.patch(path, { perTradeCapThb: 100_000 }));
  await master.trades('sell', 500);
  assertHas((await follower.orders())[0], { side: 'sell', qty: 4300 });
});

test('own shares are kept, and "Copy now" suggests the same fraction of them', async () => {
  const [master, follower] = [await market.master(), await market.person({ holding: 1000 })];
  await master.trades('buy', 12_000);
  await follower.follows(master);
  await master.trades('sell', 100);
  assert.equal((await follower.alert()).soldPct, 0.8);
  await master.trades('sell', 11_900);
  await market.quote(40);
  assert.equal(await follower.shares(), 1000);
  assertHas(await follower.alert(), { noteCode: 'ownShares', suggestedQty: 1000, read: false });

  bodyOf(await follower.copies());
  await market.quote(40);
  assert.equal(await follower.shares(), 0);
});

test('a skip is final, though its batch is tried again', async () => {
  const { master, follower, path } = await market.invested();
  let other = await market.person();
  while (laneOf(other.id) !== laneOf(follower.id)) other = await market.person();
  await other.follows(master);
  bodyOf(await follower.patch(path, { paused: true }));
  await master.place('buy', 1000);
  await master.trades('sell', 1000);
  assertHas(await follower.alert(), { noteCode: 'paused', noteStands: true });

  bodyOf(await follower.patch(path, { paused: false }));
  await market.quote(40);
  await market.quote(40);
  assert.deepEqual([await follower.shares(), await other.shares()], [200, 1200]);
  assertHas(await follower.alert(), { noteCode: 'paused', noteStands: false });
});

const promises = {
  "a Master's selling out": ({ master }) => master.trades('sell', 1000),
  'unfollowing with a sale': ({ follower, path }) => follower.delete(`${path}?shares=sell`),
};

for (const [cause, promise] of Object.entries(promises)) {
  test(`${cause} clears a resting sell out of its way`, async () => {
    const pair = await market.invested();
    await pair.follower.place('sell', 200, limit(44));
    await promise(pair);
    await market.quote(40);
    assert.equal(await pair.follower.shares(), 0);
  });
}

test('the audit notices a sale left undone, a passed budget and own shares sold', async () => {
  const settings = { keepOwnShares: false, budgetThb: 9000, lossLimitThb: 5000 };
  const { master, follower, follow } = await market.invested(settings, { holding: 200 });
  async function planted({ collection }, filter, $set) {
    const before = await collection.findOneAndUpdate(filter, { $set });
    const problems = await checkCopying();
    await collection.replaceOne({ _id: before._id }, before);
    return problems.join();
  }
  const promised = { limitActedOn: true, sellOnLossLimit: true };
  assert.match(await planted(Follow, { _id: follow.id }, promised), /sale of PTT is not under way/);
  const dearer = { 'positions.0.lots.1.cost': 9001_00 };
  assert.match(await planted(Portfolio, { _id: follower.id }, dearer), /with a budget of 900000/);

  await master.trades('sell', 1000);
  await market.quote(40);
  const sale = { portfolioId: follower.id, side: 'sell' };
  assert.match(await planted(Order, sale, { reach: null }), /sold 200 shares that it never bought/);
});

test("a copy that waits holds up no other Master's", async () => {
  const { master, follower } = await market.invested();
  const other = await market.master();
  await follower.follows(other);
  await master.place('buy', 1000);
  await master.place('sell', 1000);
  for (let buy = 0; buy < 5; buy += 1) await other.place('buy', 100);
  await market.quote(40);
  const theirs = (await follower.feed()).items.filter(({ masterId }) => masterId === other.id);
  assert.deepEqual(
    theirs.map(({ status }) => status),
    Array(5).fill('copied'),
  );
});
