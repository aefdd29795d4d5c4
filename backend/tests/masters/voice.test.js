import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { audit } from '../../services/audit/audit.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { follow, newMaster, passDays, trade } from './trading.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const profileOf = async ({ id }) => bodyOf(await api.admin.get(`/masters/${id}`));
const reports = async () => bodyOf(await api.admin.get('/admin/reports')).items;
const close = async ({ id }, clear) =>
  bodyOf(await api.admin.delete(`/admin/reports/${id}?clear=${clear}`));
const feedOf = async (user) => bodyOf(await user.get('/alerts'));
const noticeCount = async (user, wanted) =>
  (await feedOf(user)).notices.filter(({ kind }) => kind === wanted).length;

test('a bio shows as typed, is listed once however many report it, and is cleared', async () => {
  const [master, ann, bob] = [await newMaster(api), await api.newUser(), await api.newUser()];
  const bio = '<b>กำไรชัวร์</b> $t(masters.title) {{name}}';
  assert.equal((await ann.post('/reports', { masterId: master.id })).status, 404);
  bodyOf(await master.patch('/profile', { bio }));
  assert.equal((await profileOf(master)).bio, bio);

  await Promise.all(
    [ann, bob].map((user) => user.post('/reports', { masterId: master.id }).then(bodyOf)),
  );
  const [report, ...others] = await reports();
  assert.deepEqual([report.kind, report.text, others], ['bio', bio, []]);

  await close(report, true);
  assert.equal((await profileOf(master)).bio, null);
  assert.equal(await noticeCount(master, 'bioCleared'), 1);
  assert.equal(bodyOf(await api.admin.get('/admin/actions')).items[0].action, 'bioCleared');
  assert.equal((await api.admin.delete(`/admin/reports/${report.id}`)).status, 404);
});

test('a text that is kept, or rewritten since its report, stays', async () => {
  const master = await newMaster(api);
  for (const [next, clear] of [
    ['Rude', false],
    ['Polite', true],
  ]) {
    bodyOf(await master.patch('/profile', { bio: 'Rude' }));
    bodyOf(await api.admin.post('/reports', { masterId: master.id }));
    bodyOf(await master.patch('/profile', { bio: next }));
    await close((await reports())[0], clear);
    assert.deepEqual([(await profileOf(master)).bio, await reports()], [next, []]);
  }
});

test('a cleared note leaves the profile, the alert and the waiting order', async () => {
  const [master, ann] = [await newMaster(api), await api.newUser()];
  await follow(ann, master, { mode: 'alert' });
  const buy = { symbol: 'PTT', side: 'buy', qty: 100, note: 'Join my group' };
  const orders = [
    bodyOf(await master.post('/orders', { ...buy, type: 'market' })),
    bodyOf(await master.post('/orders', { ...buy, type: 'conditional', condVolumeMin: 5e9 })),
  ];
  async function shown() {
    await api.step();
    const { items, pending } = await feedOf(ann);
    return [(await profileOf(master)).trades[0].note, items[0].masterNote, pending[0].masterNote];
  }
  assert.deepEqual(await shown(), Array(3).fill(buy.note));

  const misdirected = await ann.post('/reports', { masterId: ann.id, orderId: orders[0].id });
  assert.equal(misdirected.status, 404);
  for (const { id } of orders)
    bodyOf(await ann.post('/reports', { masterId: master.id, orderId: id }));
  for (const report of await reports()) await close(report, true);
  assert.deepEqual(await shown(), [null, null, null]);
  assert.deepEqual(await audit(), []);
});

test('a deleted account leaves no reported text behind', async () => {
  const master = await newMaster(api);
  bodyOf(await master.patch('/profile', { bio: 'My phone number' }));
  bodyOf(await api.admin.post('/reports', { masterId: master.id }));
  bodyOf(await master.delete('/account'));
  assert.deepEqual(await reports(), []);
});

test('a Master is told once on qualifying, by time, by a sale or by opting in', async () => {
  const users = [
    await newMaster(api, { days: 29 }),
    await newMaster(api, { closingTrades: 19 }),
    await newMaster(api, { optIn: false }),
  ];
  const [, seller, shy] = users;
  const told = () => Promise.all(users.map((user) => noticeCount(user, 'becameMaster')));
  await trade(api, seller, 'buy', 100, 'PTT', 35);
  assert.deepEqual(await told(), [0, 0, 0]);

  await trade(api, seller, 'sell', 100, 'PTT', 35);
  assert.deepEqual(await told(), [0, 1, 0]);
  bodyOf(await shy.patch('/profile', { isMaster: true }));
  await passDays(api, 1);
  assert.deepEqual(await told(), [1, 1, 1]);

  for (const isMaster of [false, true]) bodyOf(await shy.patch('/profile', { isMaster }));
  await api.restart();
  await api.step();
  assert.deepEqual(await told(), [1, 1, 1]);
});
