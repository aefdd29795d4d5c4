import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../../rules/calendar.js';
import { audit } from '../../services/audit/audit.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { follow, newMaster, passDays, rowOf, trade } from './trading.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const profileOf = async (user) => bodyOf(await user.get('/profile'));

test('check 12: a Master who resets the portfolio disappears from the ranking', async () => {
  const master = await newMaster(api);
  assert.ok(await rowOf(api, master));

  bodyOf(await master.post('/portfolio/reset'));
  assert.equal(await rowOf(api, master), undefined);
  assert.equal((await api.admin.get(`/masters/${master.id}`)).status, 404);
  const own = bodyOf(await master.get('/masters/me'));
  assert.deepEqual(
    [own.isMaster, own.optedIn, own.days, own.closingTrades, own.master],
    [false, true, 0, 0, null],
  );
});

test('after a reset the record starts afresh, and takes 30 days and 20 sales again', async () => {
  const master = await newMaster(api, { profits: [5000] });
  await passDays(api, 2);
  bodyOf(await master.post('/portfolio/reset'));
  await trade(api, master, 'buy', 2000, 'AOT', 50);
  for (let sale = 0; sale < 20; sale += 1) {
    bodyOf(await master.post('/orders', { symbol: 'AOT', side: 'sell', qty: 100, type: 'market' }));
  }
  await api.step();
  await passDays(api, 29);
  assert.equal(await rowOf(api, master), undefined);

  await passDays(api, 1);
  const row = await rowOf(api, master);
  // Fees of 157 and 20 × 50, and nothing of the 5,000 made before the reset.
  assert.deepEqual([row.returnPct, row.returnDays, row.winRate], [-0.12, 30, 0]);
  const { trades } = bodyOf(await master.get(`/masters/${master.id}`));
  assert.ok(trades.every(({ symbol }) => symbol === 'AOT'));
});

test('someone who opted in early is ranked when the 30 days are up, with no tick', async () => {
  const user = await newMaster(api, { days: 30 - 1 / 24 });
  const due = new Date(+api.ctx.market.now() + DAY / 24);
  await api.step({ at: new Date(due - 1), publish: false });
  assert.equal(await rowOf(api, user), undefined);
  assert.equal((await profileOf(user)).isMaster, false);

  await api.step({ at: due, publish: false });
  assert.equal((await rowOf(api, user)).returnDays, 30);
  const { isMaster, masterSince } = await profileOf(user);
  assert.deepEqual([isMaster, masterSince], [true, due.toISOString()]);
});

test('the twentieth closing trade makes a Master as soon as its step has answered', async () => {
  const user = await newMaster(api, { closingTrades: 19 });
  await trade(api, user, 'buy', 100, 'AOT', 50);
  assert.equal(await rowOf(api, user), undefined);
  const refused = await api.admin.get(
    `/masters/${user.id}/preview?allocationPct=5&perTradeCapThb=9`,
  );
  assert.equal(refused.status, 404);

  await trade(api, user, 'sell', 100, 'AOT', 60);
  assert.equal((await rowOf(api, user)).winRate, 5);
});

test('opting in and out shows at once, and opting out stops the follows', async () => {
  const [user, follower] = [await newMaster(api, { optIn: false }), await api.newUser()];
  assert.equal(await rowOf(api, user), undefined);
  assert.equal(bodyOf(await user.get('/masters/me')).eligible, true);

  assert.equal(bodyOf(await user.patch('/profile', { isMaster: true })).isMaster, true);
  await follow(follower, user);
  assert.equal((await rowOf(api, user)).followers, 1);

  bodyOf(await user.patch('/profile', { isMaster: false }));
  assert.equal(await rowOf(api, user), undefined);
  await api.step();
  assert.equal(bodyOf(await follower.get('/follows')).items[0].active, false);
});

test('a new name, a suspension, its lifting and a deletion each show at once', async () => {
  const master = await newMaster(api);
  await rowOf(api, master);
  bodyOf(await master.patch('/profile', { displayName: 'ชื่อใหม่' }));
  assert.equal((await rowOf(api, master)).displayName, 'ชื่อใหม่');

  bodyOf(await api.admin.post(`/admin/users/${master.id}/suspension`, {}));
  assert.equal(await rowOf(api, master), undefined);
  bodyOf(await api.admin.delete(`/admin/users/${master.id}/suspension`));
  assert.ok(await rowOf(api, master));

  bodyOf(await master.delete('/account'));
  assert.equal(await rowOf(api, master), undefined);
});

test('the books balance', async () => assert.deepEqual(await audit(), []));
