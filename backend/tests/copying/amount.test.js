import assert from 'node:assert/strict';
import { test } from 'node:test';
import { audit } from '../../services/audit/audit.js';
import { bodyOf } from '../support/index.js';
import { assertHas, assertRefused, useCopying } from './support.js';

const market = useCopying();
const AOT = { symbol: 'AOT' };

/** A Follower with 1,000,000, of which 300,000 match the Master's portfolio. */
async function matching(settings) {
  await market.api.step({ quotes: [{ ...AOT, last: 20, prevClose: 20 }] });
  const pair = await market.pair({ amountThb: 300_000, ...settings }, { startCash: 1_000_000 });
  const funds = (amountThb) => pair.follower.post(`${pair.path}/funds`, { amountThb });
  const held = async () =>
    Object.fromEntries((await pair.read()).holdings.map(({ symbol, qty }) => [symbol, qty]));
  return { ...pair, funds, held };
}

test('three buys of 1,000 are copied as one of 3,000 would be', async () => {
  const { master, follower, read } = await matching();
  for (let buy = 0; buy < 3; buy += 1) await master.trades('buy', 1000);
  await market.quote(40);
  assert.equal(await follower.shares(), 900);
  assertHas(await read(), { amountThb: 300_000, cash: 263_850, value: 299_850, returnPct: -0.05 });
  assert.equal((await follower.portfolio()).availableCash, 700_000);
});

test('an amount is set aside, and must fit the cash and the other settings', async () => {
  const { follower, follow, path } = await matching();
  assertHas(follow, { cash: 300_000, value: 300_000, allocationPct: null, perTradeCapThb: null });
  assertRefused(await follower.send('buy', 18_000), { code: 'insufficientCash' });
  assertRefused(await follower.patch(path, { mode: 'alert' }), { field: 'mode' });
  assertRefused(await follower.patch(path, { allocationPct: 5 }), { field: 'allocationPct' });

  const { id: masterId } = await market.master();
  const post = (fields) =>
    follower.post('/follows', { masterId, mode: 'auto', amountThb: 5000, ...fields });
  assertRefused(await post({ amountThb: 700_000.01 }), {
    code: 'insufficientCash',
    field: 'amountThb',
  });
  assertRefused(await post({ mode: 'alert' }), { code: 'amountNeedsAuto' });
  assertRefused(await post({ allocationPct: 10 }), { code: 'oneSizing' });
});

test('it starts at their weights, and never trades against their direction', async () => {
  const [master, follower] = [await market.master(), await market.person()];
  await master.trades('buy', 10_000);
  const { id } = await follower.follows(master, { amountThb: 300_000 });
  await market.quote(40);
  assert.equal(await follower.shares(), 3000);

  await follower.trades('sell', 2000);
  await master.trades('sell', 1000);
  assertHas(await follower.alert(), { noteCode: 'atWeight', read: true });
  // The proceeds of the sale by hand have stayed in the follow.
  assertHas(bodyOf(await follower.get(`/follows/${id}`)), { cash: 259_686 });
  assert.equal((await follower.portfolio()).availableCash, 700_000);
});

test('added funds buy to weight, and taking out more than its cash sells in proportion', async () => {
  const { master, follower, read, funds, held } = await matching();
  await master.place('buy', 20_000, AOT);
  await master.trades('buy', 10_000);
  await market.quote(40);
  await market.quote(44);
  const { returnPct } = await read();

  assertHas(bodyOf(await funds(104_000)), { amountThb: 404_000, returnPct });
  await market.quote(44);
  assert.deepEqual(await held(), { AOT: 8000, PTT: 4000 });

  const { cash } = await read();
  assertHas(bodyOf(await funds(-cash)), { cash: 0, selling: false });
  const before = (await follower.portfolio()).availableCash;
  assertHas(bodyOf(await funds(-167_000)), { cash: 0, selling: true, value: 169_000 });
  await market.quote(44);
  assert.deepEqual(await held(), { AOT: 4000, PTT: 2000 });
  assert.equal(((await follower.portfolio()).availableCash - before).toFixed(2), '167000.00');

  assertRefused(await funds(-169_000), { code: 'fundsTooMuch', field: 'amountThb' });
  for (const amount of [0, -0.001, '5', 2_000_000])
    assertRefused(await funds(amount), { field: 'amountThb' });
});

test('dividends stay in the follow, and do not count as a loss', async () => {
  const { master, read } = await matching({ lossLimitThb: 1000 });
  await master.trades('buy', 10_000);
  await market.quote(40);
  const { cash, value } = await read();
  await market.api.step({
    quotes: [{ symbol: 'PTT', last: 38.5 }],
    dividends: [{ symbol: 'PTT', perShare: 1.5 }],
  });
  assertHas(await read(), { dividends: 4500, cash: cash + 4500, value, paused: false });
});

test('its cash is freed when the Master leaves, and it starts again only with a new amount', async () => {
  const { master, follower, path, funds } = await matching();
  bodyOf(await master.patch('/profile', { isMaster: false }));
  await market.quote(40);
  assert.equal((await follower.portfolio()).availableCash, 1_000_000);

  bodyOf(await master.patch('/profile', { isMaster: true }));
  assertRefused(await funds(1000), { status: 409, code: 'amountFreed' });
  assertRefused(await follower.patch(path, { active: true }), { status: 409, code: 'amountFreed' });
  assertHas(await follower.follows(master, { amountThb: 50_000 }), {
    amountThb: 50_000,
    cash: 50_000,
  });
});

test("the Follower's reset ends it", async () => {
  const { master, follower } = await matching();
  await master.trades('buy', 1000);
  await market.quote(40);
  assertHas(bodyOf(await follower.post('/portfolio/reset')), { availableCash: 1_000_000 });
  assert.deepEqual(bodyOf(await follower.get('/follows')).items, []);
  const past = bodyOf(await follower.get('/follows?status=past'));
  assertHas(past.items[0], { stopReason: 'followerReset', profit: -50 });
  assert.equal(past.profit, 0);
  assert.equal(bodyOf(await master.get('/followers')).followers, 0);
});

test('a follow that has traded starts again with just its new amount set aside', async () => {
  const { master, follower, path } = await matching();
  await master.trades('buy', 10_000);
  await market.quote(40);
  bodyOf(await follower.patch(path, { active: false }));
  assertHas(await follower.follows(master, { amountThb: 800_000 }), { amountThb: 800_000 });
  assert.equal((await follower.portfolio()).availableCash, 79_811.6);
  assert.deepEqual(await audit(), []);
});

test('funds that their sales do not raise stay in, and the return stays true', async () => {
  const { master, follower, read, funds } = await matching();
  await master.trades('buy', 10_000);
  await market.quote(40);
  bodyOf(await funds(-250_000));
  bodyOf(await follower.delete(`/orders/${(await follower.orders())[0].id}`));
  assertHas(await read(), { cash: 0, cashOwed: 0, value: 120_000, returnPct: -0.06 });

  // All but a few baht, of shares that then sell for 1% less.
  bodyOf(await funds(-119_800));
  await market.quote(39.6);
  assertHas(await read(), { cashOwed: 0, value: 0, returnPct: -1.22 });
  assertHas(bodyOf(await funds(100_000)), { value: 100_000, returnPct: -1.22 });
});

test('a loss limit outlives a deleted Master, and a suspended Follower cannot sell out', async () => {
  const { master, follower, read, path } = await matching({
    lossLimitThb: 2000,
    sellOnLossLimit: true,
  });
  await master.trades('buy', 10_000);
  await market.quote(40);
  const suspension = `/admin/users/${follower.id}/suspension`;
  bodyOf(await market.api.admin.post(suspension));
  assertRefused(await follower.delete(`${path}?shares=sell`), { status: 403 });
  bodyOf(await market.api.admin.delete(suspension));

  bodyOf(await master.delete('/account'));
  await market.quote(40);
  assertHas(await read(), { masterName: 'A former Master', stopReason: 'deleted', cash: null });
  for (const part of ['comparison', 'alerts']) bodyOf(await follower.get(`${path}/${part}`));
  await market.quote(39);
  await market.quote(39);
  assert.equal(await follower.shares(), 0);
  assert.match((await follower.notices()).join(), /Copying A former Master has stopped at/);
});
