import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { Account } from '../models/Account.js';
import { Receipt } from '../models/Receipt.js';
import { bodyOf, startTestBackend } from './support/index.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const KEY = { 'idempotency-key': 'one' };
const CHECK = { ...KEY, 'idempotency-check': '1' };
const BUY = { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 };
const STRATEGY = {
  name: 'Trend',
  kind: 'rule',
  symbols: 'PTT',
  maxPositionThb: 100_000,
  ruleJson: { type: 'priceCross', period: 20 },
};

const countOf = async (user, path) => bodyOf(await user.get(path)).items.length;
const ownedBy = ({ id }) => ({ _id: new RegExp(`^${id}`) });

test('repeats, at once and after a restart, all get the first answer and make nothing more', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const save = async (user, name) =>
    bodyOf(await user.put('/strategies', { ...STRATEGY, name }, KEY));
  const answers = await Promise.all(['A', 'B', 'C', 'D'].map((name) => save(ann, name)));
  await api.restart();
  for (const answer of [...answers, await save(ann, 'E')]) assert.deepEqual(answer, answers[0]);
  assert.equal(await countOf(ann, '/strategies'), 1);

  assert.equal((await save(bob, 'His own')).name, 'His own');
  assert.equal(bodyOf(await ann.post('/orders', BUY, KEY)).symbol, 'PTT');
});

test('a refusal leaves its key free', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const rename = (displayName) => ann.patch('/profile', { displayName }, KEY);
  assert.equal((await rename(bob.displayName)).status, 409);
  assert.equal(bodyOf(await rename('Free name')).displayName, 'Free name');
});

test('a check gives the answer of what was done, and withdraws what has not arrived', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const placed = bodyOf(await ann.post('/orders', BUY, KEY));
  assert.deepEqual(bodyOf(await ann.post('/orders', BUY, CHECK)), placed);

  for (const headers of [CHECK, KEY]) {
    assert.equal((await bob.post('/orders', BUY, headers)).body.code, 'neverArrived');
  }
  assert.equal(await countOf(bob, '/orders'), 0);
});

test('after a crash in mid-request, a repeat is never done twice', async () => {
  const ann = await api.newUser();
  bodyOf(await ann.put('/strategies', STRATEGY, KEY));
  const { id } = bodyOf(await ann.post('/orders', BUY, KEY));
  const abandoned = { state: 'working', startedAt: new Date(Date.now() - 60_000) };
  await Receipt.updateMany(ownedBy(ann), { ...abandoned, $unset: { answer: 1 } });

  assert.equal((await ann.put('/strategies', STRATEGY, KEY)).body.code, 'outcomeUnknown');
  assert.equal(bodyOf(await ann.post('/orders', BUY, KEY)).id, id);
  assert.deepEqual([await countOf(ann, '/strategies'), await countOf(ann, '/orders')], [1, 1]);
});

test('a repeated sign-up signs in, but only with its key and its password', async () => {
  const signUp = (password, headers) =>
    api.anonymous.post('/auth/signup', { username: 'twice', password }, headers);
  const both = await Promise.all([signUp('long enough', KEY), signUp('long enough', KEY)]);
  for (const answer of both) {
    assert.equal((await api.client(bodyOf(answer).token).get('/quotes')).status, 200);
  }
  assert.equal(await Account.countDocuments({ username: 'twice' }), 1);
  assert.equal((await signUp('long enough')).status, 409);
  assert.equal((await signUp('not the same', KEY)).status, 401);
});

test('no receipt holds a token or a reset code, or outlives its account', async () => {
  const ann = await api.newUser();
  bodyOf(await ann.post('/orders', BUY, KEY));
  const { code } = bodyOf(await api.admin.post(`/admin/users/${ann.id}/reset-code`, {}, KEY));
  const passwords = { currentPassword: ann.password, newPassword: 'another one' };
  const { token } = bodyOf(await ann.post('/auth/password', passwords, KEY));
  const stored = JSON.stringify(await Receipt.find().lean());
  assert.ok(!stored.includes(token) && !stored.includes(code));

  bodyOf(await api.client(token).delete('/account', undefined, KEY));
  assert.equal(await Receipt.countDocuments(ownedBy(ann)), 0);
});
