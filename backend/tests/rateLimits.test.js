import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { RATE_LIMITS } from '../middleware/rateLimits.js';
import { Account } from '../models/Account.js';
import { startTestBackend } from './support/index.js';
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

test('one address cannot hash passwords without end, whatever address it claims', async () => {
  const claim = (index) =>
    api.anonymous.post('/auth/signup', {}, { 'x-forwarded-for': `10.0.0.${index % 250}` });
  const statuses = await statusesOf(RATE_LIMITS.address.limit + 1, claim, 20);
  assert.deepEqual(Object.keys(statuses), ['400', '429']);
});
