import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/calendar.js';
import { MAX_FOLLOWS } from '../../../rules/copying/limits.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { bodyOf } from '../support/index.js';
import { assertHas, assertRefused, AUTO, useCopying } from './support.js';

const market = useCopying();

const { invested } = market;

test('a follow is stored as asked, and keeps own shares unless told otherwise', async () => {
  const { master, follower, follow } = await market.pair({ perTradeCapThb: 12_345.67 });
  assertHas(follow, {
    followerId: follower.id,
    masterId: master.id,
    mode: 'auto',
    allocationPct: 10,
    perTradeCapThb: 12_345.67,
    active: true,
    lossLimitThb: null,
    budgetThb: null,
    maxPriceMovePct: null,
    keepOwnShares: true,
  });
  assert.deepEqual(bodyOf(await follower.get('/follows')), { items: [follow], next: null });
});

test('the portfolio counts its follows, and a Master’s name is never out of date', async () => {
  const { master, follower, follow } = await market.pair();
  const nameIn = async (list) => bodyOf(await follower.get(list)).items[0].masterName;
  const counted = async () => bodyOf(await follower.get('/portfolio')).follows;
  assert.deepEqual([await counted(), await nameIn('/follows')], [1, master.displayName]);
  bodyOf(await master.patch('/profile', { displayName: 'Renamed Master' }));
  assert.equal(await nameIn('/follows'), 'Renamed Master');
  bodyOf(await follower.delete(`/follows/${follow.id}`));
  assert.equal(await counted(), 0);
  bodyOf(await master.delete('/account'));
  assert.equal(await nameIn('/follows?status=past'), 'A former Master');
});

test('following yourself, a non-Master or the same Master twice is refused', async () => {
  const { master, follower } = await market.pair();
  const follow = (user, { id }) => user.post('/follows', { masterId: id, ...AUTO });
  assertRefused(await follow(master, master), { code: 'followSelf', field: 'masterId' });
  assertRefused(await follow(master, follower), { status: 404, code: 'masterNotFound' });
  assertRefused(await follow(follower, master), { status: 409, code: 'followExists' });

  const eager = await market.person();
  const answers = await Promise.all([follow(eager, master), follow(eager, master)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
});

test('bad settings are refused at their field', async () => {
  const [master, user] = [await market.master(), await market.person()];
  const bad = {
    mode: ['copy', undefined],
    allocationPct: [0, 101, 2.5, '10', undefined],
    perTradeCapThb: [0, -1, 1.001, null, undefined],
    lossLimitThb: [0, 'x'],
    maxPriceMovePct: [0, 31],
    masterId: [{ $ne: null }],
  };
  for (const [field, values] of Object.entries(bad)) {
    for (const value of values) {
      const answer = await user.post('/follows', { masterId: master.id, ...AUTO, [field]: value });
      assertRefused(answer, { field });
      assert.doesNotMatch(answer.body.message, /errors\.|\{\{/);
    }
  }
  assert.deepEqual(bodyOf(await user.get('/follows')).items, []);
});

test('the number of follows is limited', async () => {
  const [master, user] = [await market.master(), await market.person()];
  await user.follows(await market.master());
  const { origins } = await Portfolio.collection.findOne({ _id: user.id });
  const store = (list) =>
    Portfolio.collection.updateOne({ _id: user.id }, { $set: { origins: list } });
  await store(Array(MAX_FOLLOWS).fill(origins[0]));
  const answer = await user.post('/follows', { masterId: master.id, ...AUTO });
  await store(origins);
  assertRefused(answer, { status: 409, code: 'tooManyFollows' });
});

test('an edit changes only what it names, and null switches a protection off', async () => {
  const { follower, path } = await market.pair({ budgetThb: 5000, maxPriceMovePct: 1.5 });
  const edited = bodyOf(await follower.patch(path, { allocationPct: 25, budgetThb: null }));
  assertHas(edited, { allocationPct: 25, budgetThb: null, maxPriceMovePct: 1.5, mode: 'auto' });
});

test("another user's follow and alerts are not found", async () => {
  const { follower, path } = await invested();
  const alertPath = `/alerts/${(await follower.alert()).id}`;
  const other = await market.person();
  const answers = await Promise.all([
    other.get(path),
    other.get(`${path}/alerts`),
    other.patch(path, { paused: true }),
    other.delete(path),
    other.post(`${alertPath}/copy`, {}),
    other.post(`${alertPath}/dismiss`),
  ]);
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([404]));
});

test('an inactive follow gets nothing until it is started again', async () => {
  const { master, follower, path } = await market.pair();
  bodyOf(await follower.patch(path, { active: false }));
  await master.trades('buy', 100);
  assert.equal(bodyOf(await master.get('/followers')).followers, 0);
  bodyOf(await follower.patch(path, { active: true }));
  await master.trades('buy', 200);
  assert.deepEqual(
    (await follower.feed()).items.map(({ qty }) => qty),
    [200],
  );
});

test('a follow shows its profit, and every copy or skip', async () => {
  const { master, follower, path, read } = await invested();
  await master.trades('sell', 100, 42);
  await master.trades('sell', 500, 42);
  await market.quote(42);

  assertHas(await read(), {
    realizedPnl: 125,
    unrealizedPnl: 175,
    profit: 300,
    fees: 100,
    holdings: [
      { symbol: 'PTT', qty: 100, avgCost: 40.25, last: 42, value: 4200, unrealizedPnl: 175 },
    ],
  });
  const first = bodyOf(await follower.get(`${path}/alerts?limit=2`));
  const rest = bodyOf(await follower.get(`${path}/alerts?cursor=${first.next}`));
  const story = [...first.items, ...rest.items].map(({ copy, note }) => copy?.qty ?? note);
  assert.deepEqual(story, [100, 'too small', 200]);
});

for (const [query, left] of [
  ['', 500],
  ['?shares=sell', 300],
]) {
  test(`unfollowing${query} leaves ${left} shares and cancels an unfilled copy`, async () => {
    const { master, follower, path } = await invested({}, { holding: 300 });
    await master.trades('buy', 100);
    bodyOf(await follower.delete(path + query));
    await master.trades('sell', 1100);
    await market.quote(40);

    assert.equal(await follower.shares(), left);
    assertHas((await follower.alert()).copy, { status: 'cancelled', reason: 'The follow ended' });
    assert.equal((await follower.get(path)).status, 404);
  });
}

test("mirroring buys the Master's holdings at their weights and pays no points", async () => {
  const master = await market.master();
  await master.place('buy', 5000);
  bodyOf(await master.post('/orders', { symbol: 'AOT', side: 'buy', type: 'market', qty: 100 }));
  await market.quote(40);
  const follower = await market.person({ startCash: 100_000 });
  const { mirrored } = await follower.follows(master, { allocationPct: 50, mirror: true });
  assert.deepEqual(
    mirrored.map(({ symbol, qty, note }) => [symbol, note ?? qty]),
    [
      ['PTT', 500],
      ['AOT', 'too small'],
    ],
  );

  await master.trades('sell', 5000);
  assertHas((await follower.orders())[0], { side: 'sell', qty: 500 });
  assert.equal(bodyOf(await master.get('/followers')).points, 0);
});

const departures = {
  reset: [(master) => master.post('/portfolio/reset'), /reset their portfolio/],
  optedOut: [(master) => master.patch('/profile', { isMaster: false }), /no longer a Master/],
  suspended: [
    (master) => market.api.admin.post(`/admin/users/${master.id}/suspension`, {}),
    /no longer a Master/,
  ],
};

for (const [reason, [depart, told]] of Object.entries(departures)) {
  test(`${reason}: follows on a Master stop, alerts expire and the shares stay`, async () => {
    const { master, follower, path, read } = await invested();
    bodyOf(await follower.patch(path, { mode: 'alert' }));
    await master.trades('buy', 100);
    bodyOf(await depart(master));
    await market.quote(40);

    assertHas(await read(), { active: false, stopReason: reason });
    const { id, status } = await follower.alert();
    assert.equal(status, 'expired');
    assertRefused(await follower.post(`/alerts/${id}/copy`, {}), { status: 409 });
    assert.match((await follower.notices()).join(), told);
    assert.equal(await follower.shares(), 200);
    assertRefused(await follower.patch(path, { active: true }), {
      status: 404,
      code: 'masterNotFound',
    });
  });
}

test('a stopped follow starts again, with its results, once the Master is back', async () => {
  const { master, follower, follow } = await invested();
  bodyOf(await master.patch('/profile', { isMaster: false }));
  await market.quote(40);
  bodyOf(await master.patch('/profile', { isMaster: true }));
  assertHas(await follower.follows(master), { id: follow.id, active: true, copies: 1 });
});

test("a deleted Master's follows go, and their name with them", async () => {
  const { master, follower } = await invested();
  bodyOf(await master.delete('/account'));
  await market.quote(40);

  const feed = await follower.feed();
  assert.deepEqual(bodyOf(await follower.get('/follows')).items, []);
  assert.equal(feed.notices[0].kind, 'masterDeleted');
  assert.equal(feed.items[0].masterName, 'A former Master');
  assert.equal(await follower.shares(), 200);
});

test('a deleted Follower leaves no follow or alert, and a suspended one stops', async () => {
  const { master, follower } = await invested();
  const suspended = await market.person();
  await suspended.follows(master);
  bodyOf(await follower.delete('/account'));
  bodyOf(await market.api.admin.post(`/admin/users/${suspended.id}/suspension`, {}));

  const theirs = { followerId: follower.id };
  assert.deepEqual([await Follow.exists(theirs), await Alert.exists(theirs)], [null, null]);
  assertHas(bodyOf(await suspended.get('/follows')).items[0], { active: false });
  assert.equal(bodyOf(await master.get('/followers')).followers, 0);
});

test("a Follower's reset keeps the follow, and starts its budget and loss afresh", async () => {
  const { master, follower, read } = await invested({ budgetThb: 9000, lossLimitThb: 5000 });
  bodyOf(await follower.post('/portfolio/reset'));
  assertHas(await read(), { active: true, invested: 0, profit: 0 });
  await master.trades('buy', 100);
  assertHas((await follower.orders())[0], { qty: 200, status: 'open' });
});

test('a Master sees their Followers day by day', async () => {
  const { master, follower, path } = await market.pair();
  await (await market.person()).follows(master);
  await market.pass(2 * DAY);
  bodyOf(await follower.delete(path));
  const { followers, history } = bodyOf(await master.get('/followers'));
  assert.equal(followers, 1);
  assert.deepEqual(
    history.map(({ count }) => count),
    [0, 2, 2, 1],
  );
});

test("a deleted Master's notes leave their Followers' alerts", async () => {
  const { master, follower } = await market.pair();
  await master.place('buy', 100, { note: 'Ask me on 081 234 5678' });
  await market.quote(40);
  assert.ok((await follower.alert()).masterNote);
  bodyOf(await master.delete('/account'));
  await market.quote(40);
  assert.equal((await follower.alert()).masterNote, null);
});
