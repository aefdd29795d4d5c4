import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clearMasterNote } from '../../services/copying/masterNotes.js';
import { limit } from '../orders/support.js';
import { bodyOf } from '../support/index.js';
import { assertHas, assertRefused, useCopying } from './support.js';

const market = useCopying();
const pastOf = async (user) => bodyOf(await user.get('/follows?status=past'));

for (const [shares, profit] of [
  ['keep', -450],
  ['sell', -700],
]) {
  test(`unfollowing to ${shares} the shares leaves a past follow that made ${profit}`, async () => {
    const { master, follower, follow, path } = await market.invested();
    await market.quote(38);
    bodyOf(await follower.delete(`${path}?shares=${shares}`));
    assert.equal((await pastOf(follower)).profit, -450);
    await market.quote(37);
    await market.quote(30);

    const past = await pastOf(follower);
    assertHas(past.items[0], { id: follow.id, active: false, holdings: [], profit });
    assert.ok(past.items[0].endedAt);
    assert.equal(past.profit, profit);
    assert.deepEqual(bodyOf(await follower.get(`${path}?status=any`)), past.items[0]);
    assert.equal(bodyOf(await follower.get(`${path}/comparison`)).returnPct, profit / 1000);
    assertHas(await follower.follows(master), { profit: 0, endedAt: null });
  });
}

test('the gap to the Master is split into fees, price, sizing and skips', async () => {
  const { master, follower, path } = await market.pair({ amountThb: 100_000 });
  const compare = async () => bodyOf(await follower.get(`${path}/comparison`));
  // 540 shares round to 500, which fill 0.20 dearer and pay the minimum fee.
  await master.trades('buy', 5400);
  await market.quote(40.2);
  await market.lastTick(44);
  await market.quote(40);
  bodyOf(await follower.patch(path, { paused: true }));
  await master.trades('buy', 1000);
  await market.quote(50);

  const { history, gap, ...returns } = await compare();
  assertHas(returns, { returnPct: 4.85, masterReturnPct: 6.36 });
  assert.deepEqual(gap, {
    totalPct: -1.51,
    feesPct: -0.01,
    pricePct: -0.1,
    sizingPct: -0.4,
    skipsPct: -1,
  });
  assert.equal(history.length, 3);
  assertHas(history[1], { returnPct: 1.85, masterReturnPct: 2.13 });

  // What the skip cost is fixed once both have sold out.
  bodyOf(await follower.patch(path, { paused: false }));
  await master.trades('sell', 6400, 50);
  await market.quote(50);
  await market.quote(45);
  assertHas((await compare()).gap, { sizingPct: -0.4, skipsPct: -1 });

  bodyOf(await master.patch('/profile', { isMaster: false }));
  assertHas(await compare(), { masterReturnPct: null, gap: null });
});

test("an alert-only follow lists the Master's holdings, and buys the same for itself", async () => {
  const [master, follower] = [await market.master(), await market.person()];
  await master.trades('buy', 1000);
  const path = `/follows/${(await follower.follows(master, { mode: 'alert' })).id}`;
  const holding = async () => bodyOf(await follower.get(`${path}/holdings`)).items[0];
  assertHas(await holding(), { symbol: 'PTT', weightPct: 4, suggestedQty: 1000, heldQty: 0 });

  assertRefused(await follower.post(`${path}/buys`, { symbol: 'AOT' }), {
    code: 'masterHoldsNone',
  });
  bodyOf(await follower.post(`${path}/buys`, { symbol: 'ptt' }));
  await market.quote(40);
  assertHas(await holding(), { suggestedQty: 0, heldQty: 1000 });
  assert.equal(bodyOf(await master.get('/followers')).points, 0);
});

test('a day of copies is one digest, and a day of new Followers one notice', async () => {
  const { master, follower } = await market.invested();
  const [stays, leaves] = [await market.person(), await market.person()];
  await stays.follows(master, { mode: 'alert' });
  bodyOf(await leaves.delete(`/follows/${(await leaves.follows(master)).id}`));
  await master.trades('buy', 1000);
  await master.trades('sell', 2000);
  await market.quote(40);
  const { items, notices } = await follower.feed();
  assert.deepEqual([items.map(({ read }) => read), notices], [[true, true, true], []]);

  await market.nextDay();
  await market.nextDay();
  assert.deepEqual(await follower.notices(), [
    'Auto-copy made 3 trades in the last trading day: 2 bought, 1 sold',
  ]);
  const told = (await master.notices()).filter((text) => text.includes('new Follower'));
  assert.deepEqual(told, ['You have 2 new Followers']);
});

test("a Master's note reaches the feed as text, until it is cleared", async () => {
  const { master, follower } = await market.pair({ mode: 'alert' });
  const note = '<b>{{x}}</b> $t(alerts.title)';
  const { id } = await master.place('buy', 100, { ...limit(39), note });
  assert.equal((await follower.feed()).pending[0].masterNote, note);
  await market.quote(39);
  assert.equal((await follower.alert()).masterNote, note);

  await market.api.ctx.ledger.change(master.id, (desk) =>
    clearMasterNote(desk, { _id: id, portfolioId: master.id }),
  );
  await market.quote(39);
  assert.equal((await follower.alert()).masterNote, null);
});
