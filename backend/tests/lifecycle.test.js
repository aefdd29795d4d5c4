import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import mongoose from 'mongoose';
import { DAY } from '../../rules/calendar.js';
import { audit } from '../services/audit/audit.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { makeMaster } from './support/makeMaster.js';
import { tournamentSteps } from './support/tournaments.js';

const api = await startTestBackend();
after(() => api.stop());
const { create, join, later, newUsers, setPrice, trade } = tournamentSteps(api);

const WAITING_BUY = {
  symbol: 'PTT',
  side: 'buy',
  qty: 100,
  type: 'conditional',
  condPriceOp: 'lte',
  condPrice: 5,
};
const itemsOf = async (user, path) => bodyOf(await user.get(path)).items;
const isRanked = async ({ id }) =>
  (await itemsOf(api.admin, '/masters')).some((row) => row.id === id);
const suspension = ({ id }) => `/admin/users/${id}/suspension`;

async function follow(follower, master) {
  const settings = { mode: 'auto', allocationPct: 10, perTradeCapThb: 50_000 };
  bodyOf(await follower.post('/follows', { masterId: master.id, ...settings }));
}

/** A Master who uses every feature: follows, is followed, holds shares and has an order waiting. */
async function busyMaster(options) {
  const user = await api.newUser(options);
  const [leader, follower] = await newUsers(2);
  await makeMaster(api, user);
  await makeMaster(api, leader);
  await follow(user, leader);
  await follow(follower, user);
  await setPrice(30);
  await trade([user, leader], 'buy', 30);
  await api.step();
  await api.step();
  bodyOf(await user.put('/watchlist/PTT'));
  bodyOf(
    await user.put('/strategies', {
      name: 'Cross',
      kind: 'rule',
      symbols: ['AOT'],
      ruleJson: { type: 'priceCross' },
      maxPositionThb: 10_000,
      enabled: true,
    }),
  );
  const order = bodyOf(await user.post('/orders', WAITING_BUY));
  return { user, leader, follower, order };
}

/** The collections in which any document holds this text. */
async function collectionsHolding(text) {
  const holding = [];
  for (const collection of await mongoose.connection.db.collections()) {
    const documents = await collection.find().toArray();
    if (JSON.stringify(documents).toLowerCase().includes(text.toLowerCase())) {
      holding.push(collection.collectionName);
    }
  }
  return holding.sort();
}

test('a reset cancels orders and clears positions, and keeps points and history', async () => {
  const { user, follower, order } = await busyMaster();
  const kept = () => Promise.all([itemsOf(user, '/trades'), itemsOf(user, '/points')]);
  const before = await kept();
  assert.ok(await isRanked(user));

  const { cash, availableCash, nav, positions } = bodyOf(await user.post('/portfolio/reset'));
  assert.deepEqual([cash, availableCash, nav, positions], [1_000_000, 1_000_000, 1_000_000, []]);
  assert.equal(await isRanked(user), false);
  await api.step();
  assert.equal(bodyOf(await user.get(`/orders/${order.id}`)).status, 'cancelled');
  assert.deepEqual(await kept(), before);
  assert.equal((await itemsOf(follower, '/follows'))[0].active, false);
  assert.ok(bodyOf(await follower.get('/portfolio')).positions[0].qty > 0);
  assert.equal((await itemsOf(user, '/follows'))[0].active, true);
});

test('a suspension stops everything at once, is logged once, and can be lifted', async () => {
  const { user, follower, order } = await busyMaster();
  const cup = await create();
  assert.equal(bodyOf(await api.admin.post(suspension(user))).suspended, true);
  bodyOf(await api.admin.post(suspension(user)));

  assert.equal((await user.post('/orders', WAITING_BUY)).status, 403);
  assert.equal((await user.post(`/tournaments/${cup.id}/join`)).status, 403);
  assert.equal(await isRanked(user), false);
  assert.equal(bodyOf(await user.get(`/orders/${order.id}`)).status, 'cancelled');
  assert.equal((await itemsOf(user, '/strategies'))[0].enabled, false);
  assert.equal((await itemsOf(user, '/follows'))[0].active, false);
  await api.step();
  assert.equal((await itemsOf(follower, '/follows'))[0].active, false);

  assert.equal(bodyOf(await api.admin.delete(suspension(user))).suspended, false);
  assert.equal((await user.post('/orders', WAITING_BUY)).status, 201);
  assert.ok(await isRanked(user));
  const logged = (await itemsOf(api.admin, '/admin/actions')).filter(
    ({ userId }) => userId === user.id,
  );
  assert.deepEqual(
    logged.map(({ action }) => action),
    ['userRestored', 'userSuspended'],
  );
  assert.equal((await api.admin.post(suspension({ id: 'nobody' }))).status, 404);
});

test('a deleted account leaves no name in any collection, and nothing of its own', async () => {
  const names = { username: 'leaving.soon', displayName: 'Leaving Trader' };
  const { user, leader, follower } = await busyMaster({ ...names, role: 'admin' });
  const cup = await create({ period: 'daily' });
  await join(cup, user);
  await trade(user, 'buy', 30);
  await api.step({ at: later(2 * DAY) });
  bodyOf(await user.post('/orders', WAITING_BUY));
  bodyOf(await user.post(`/admin/users/${user.id}/reset-code`));
  assert.ok((await collectionsHolding(user.id)).length > 15);

  bodyOf(await user.delete('/account'));
  assert.equal((await user.get('/portfolio')).status, 401);
  assert.equal((await api.anonymous.post('/auth/signin', user)).status, 401);
  await api.step();
  for (const name of Object.values(names)) assert.deepEqual(await collectionsHolding(name), []);

  // The Follower's own alerts, copies and results keep an id that now leads nowhere. Bulletins last a minute.
  assert.deepEqual(await collectionsHolding(user.id), [
    'alerts',
    'bulletins',
    'orders',
    'pastfollows',
    'portfolios',
  ]);
  assert.equal(await mongoose.models.PastFollow.countDocuments({ followerId: user.id }), 0);
  assert.equal(await mongoose.models.Portfolio.countDocuments({ _id: user.id }), 0);
  assert.equal(await mongoose.models.Alert.countDocuments({ followerId: user.id }), 0);
  assert.equal(await mongoose.models.Order.countDocuments({ portfolioId: user.id }), 0);

  assert.deepEqual(await itemsOf(follower, '/follows'), []);
  assert.ok((await itemsOf(follower, '/alerts')).length > 0);
  assert.equal(bodyOf(await follower.get(`/masters/${leader.id}`)).followers, 0);
  assert.equal((await api.newUser(names)).displayName, names.displayName);
  assert.deepEqual(await audit(), []);
});

test('an account that never made a profile can be deleted', async () => {
  const account = { username: 'half.way', password: 'long-enough' };
  const { token } = bodyOf(await api.anonymous.post('/auth/signup', account));
  bodyOf(await api.client(token).delete('/account'));
  assert.deepEqual(await collectionsHolding(account.username), []);
});

test('the last admin cannot be suspended or deleted, not even by two admins at once', async () => {
  for (const answer of [
    await api.admin.post(suspension(api.admin)),
    await api.admin.delete('/account'),
  ]) {
    assert.deepEqual([answer.status, answer.body.code], [409, 'lastAdmin']);
  }
  const other = await api.newUser({ role: 'admin' });
  const answers = await Promise.all([
    api.admin.post(suspension(other)),
    other.post(suspension(api.admin)),
  ]);
  assert.equal(answers.filter(({ status }) => status === 201).length, 1);
  assert.equal(
    await mongoose.models.Profile.countDocuments({ role: 'admin', suspended: false }),
    1,
  );
});
