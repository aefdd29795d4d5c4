import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { GUESSES_FROM_SUSPECT, RATE_LIMITS } from '../middleware/rateLimits.js';
import { Account } from '../models/Account.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { PASSWORD, passwordHash } from './support/users.js';

let api;
before(async () => (api = await startTestBackend({ env: { RATE_LIMIT: 'on' } })));
after(() => api.stop());

const signIn = ({ username, password }) =>
  api.anonymous.post('/auth/signin', { username, password });

/** How many of `count` calls, made `together` at a time, got each status. */
async function statusesOf(count, call, together = count) {
  const statuses = {};
  let made = 0;
  async function keepCalling() {
    while (made < count) {
      const { status } = await call(made++);
      statuses[status] = (statuses[status] ?? 0) + 1;
    }
  }
  await Promise.all(Array.from({ length: together }, keepCalling));
  return statuses;
}

test('guesses at one account are stopped, in any letter case, and its neighbour is not', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const spellings = [ann.username, ` ${ann.username.toUpperCase()}`];
  const guess = (index) => signIn({ username: spellings[index % 2], password: `guess ${index}` });
  assert.deepEqual(await statusesOf(15, guess), { 401: 10, 429: 5 });

  const { status, body, headers } = await signIn(ann);
  assert.deepEqual([status, body.code], [429, 'tooManyRequests']);
  assert.ok(headers.get('retry-after') > 0);
  assert.equal((await ann.get('/portfolio')).status, 200);
  assert.deepEqual(await statusesOf(12, () => signIn(bob), 1), { 200: 12 });
});

test('300 students behind one address all get in, each after a typing mistake', async () => {
  const students = Array.from({ length: 300 }, (_, seat) => ({
    username: `seat${seat}`,
    password: PASSWORD,
  }));
  await Account.insertMany(students.map(({ username }) => ({ username, passwordHash })));
  const mistype = (index) => signIn({ ...students[index], password: 'oops' });
  assert.deepEqual(await statusesOf(300, mistype), { 401: 300 });
  assert.deepEqual(await statusesOf(300, (index) => signIn(students[index])), { 200: 300 });
});

test('an account that floods the API is slowed alone', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const { limit } = RATE_LIMITS.account;
  // Creating the profile was the first request.
  assert.deepEqual(await statusesOf(limit, () => ann.get('/quotes/PTT'), 20), {
    200: limit - 1,
    429: 1,
  });
  assert.equal((await bob.get('/quotes/PTT')).status, 200);
});

test('2,000 guesses at one name lock out no neighbour, and the admin’s code rescues its owner', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const guess = (index) => signIn({ ...ann, password: `guess ${index}` });
  assert.deepEqual(await statusesOf(2000, guess, 20), { 401: 10, 429: 1990 });
  assert.deepEqual(await statusesOf(4, () => signIn({ ...bob, password: 'oops' }), 1), { 401: 4 });
  assert.equal((await signIn(bob)).status, 200);

  const { code } = bodyOf(await api.admin.post(`/admin/users/${ann.id}/reset-code`));
  const reset = (typed) =>
    api.anonymous.post('/auth/reset', {
      username: ann.username,
      code: typed,
      newPassword: 'a new one',
    });
  assert.deepEqual(await statusesOf(30, (index) => reset(`JUNK${index}`)), { 400: 30 });
  assert.equal((await reset(code)).status, 200);
  assert.equal((await signIn({ ...ann, password: 'a new one' })).status, 200);
});

test('an address that tries many names gets fewer guesses, whatever it claims, but its class gets in', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const spray = (index) =>
    api.anonymous.post(
      '/auth/signin',
      { username: `nobody${index}`, password: 'password' },
      { 'x-forwarded-for': `10.0.0.${index % 250}` },
    );
  const { limit } = RATE_LIMITS.guessingAddress;
  assert.deepEqual(await statusesOf(limit, spray, 100), { 401: limit });

  const guess = (index) => signIn({ ...ann, password: `guess ${index}` });
  assert.deepEqual(await statusesOf(GUESSES_FROM_SUSPECT + 1, guess, 1), {
    401: GUESSES_FROM_SUSPECT,
    429: 1,
  });
  assert.equal((await signIn(bob)).status, 200);
  const newcomer = { username: 'newcomer', password: PASSWORD };
  assert.equal((await api.anonymous.post('/auth/signup', newcomer)).status, 201);
});
