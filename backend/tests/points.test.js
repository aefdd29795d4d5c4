import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bangkokMidnight, DAY, HOUR } from '../../rules/calendar.js';
import { DEFAULT_POINT_RULES } from '../../rules/pointRules.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { makeMaster } from './support/makeMaster.js';
import { tournamentSteps } from './support/tournaments.js';

const api = await startTestBackend();
after(() => api.stop());
const { later, newUsers, trade } = tournamentSteps(api);

const pointsOf = async (user, query = '') => bodyOf(await user.get(`/points${query}`));
const earned = async (user, wanted) =>
  (await pointsOf(user)).items
    .filter(({ reason }) => reason === wanted)
    .map(({ amount }) => amount);

test('fills earn 20 points a day at most, restarting at Bangkok midnight but not at a reset', async () => {
  const ann = await api.newUser();
  await trade(Array(21).fill(ann), 'buy', 30);
  bodyOf(await ann.post('/portfolio/reset'));
  await trade(ann, 'buy', 30);
  const first = await pointsOf(ann, '?limit=15');
  const second = await pointsOf(ann, `?cursor=${first.next}`);
  assert.deepEqual([first.balance, first.today], [20, 20]);
  assert.equal(bodyOf(await ann.get('/profile')).pointsToday, 20);
  assert.deepEqual([first.items.length, second.items.length, second.next], [15, 5, null]);

  await api.step({ at: bangkokMidnight(later(DAY)).toISOString() });
  assert.equal((await pointsOf(ann)).today, 0);
  assert.equal(bodyOf(await ann.get('/profile')).pointsToday, 0);
  await trade(ann, 'buy', 30);
  const { balance, today, items } = await pointsOf(ann);
  assert.deepEqual([balance, today, items[0].at], [21, 1, later(0)]);
});

test('the fifth trading day in a row earns the streak', async () => {
  const ann = await api.newUser();
  for (let day = 1; day <= 5; day += 1) {
    assert.deepEqual(await earned(ann, 'streak'), []);
    await api.step({ at: later(DAY) });
    await trade(ann, 'buy', 30);
  }
  assert.deepEqual(await earned(ann, 'streak'), [5]);
  assert.equal((await pointsOf(ann)).balance, 10);
});

test('five dates in a row earn the streak, whichever side of 16:30 each fill falls', async () => {
  const ann = await api.newUser();
  for (const hour of [10, 20, 10, 20, 20]) {
    await api.step({ at: new Date(+bangkokMidnight(later(DAY)) + hour * HOUR).toISOString() });
    await trade(ann, 'buy', 30);
  }
  assert.deepEqual(await earned(ann, 'streak'), [5]);
});

test('a Master earns 2 points when a copy fills', async () => {
  const [master, follower] = await newUsers(2);
  await makeMaster(api, master);
  const follow = { masterId: master.id, mode: 'auto', allocationPct: 10, perTradeCapThb: 50_000 };
  bodyOf(await follower.post('/follows', follow));
  await trade(master, 'buy', 30);
  assert.deepEqual(await earned(master, 'copied_by'), []);
  await api.step();
  assert.deepEqual(await earned(master, 'copied_by'), [2]);
});

test("an admin's point rules apply to the future only, and survive a restart", async () => {
  const ann = await api.newUser();
  await trade(ann, 'buy', 30);
  const rules = { ...DEFAULT_POINT_RULES, trade: 7, tradeDailyCap: 10 };
  assert.deepEqual(bodyOf(await api.admin.put('/admin/point-rules', rules)), rules);
  await trade(ann, 'buy', 30);
  await api.restart();
  await trade(ann, 'buy', 30);

  assert.deepEqual(await earned(ann, 'trade'), [2, 7, 1]);
  assert.deepEqual(bodyOf(await api.admin.get('/admin/point-rules')), rules);
  assert.deepEqual((await pointsOf(ann)).rules, rules);

  for (const [change, field] of [
    [{ trade: -1 }, 'trade'],
    [{ streak: 1.5 }, 'streak'],
    [{ ranks: [1, 2, 100_001] }, 'ranks.2'],
  ]) {
    const { status, body } = await api.admin.put('/admin/point-rules', { ...rules, ...change });
    assert.deepEqual([status, body.code, body.field], [400, 'pointAmount', field]);
  }
});
