import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import routes from '../routes/index.js';
import { audit } from '../services/audit/audit.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { anything, pathSegment, queryText, variationsOf } from './support/requestArbitraries.js';
import { buildWorld, nameOf } from './support/world.js';

// For a longer search: INPUT_SEED=7 INPUT_RUNS=500 node --test backend/tests/input.test.js
const seed = Number(process.env.INPUT_SEED ?? 2027);
const numRuns = Number(process.env.INPUT_RUNS ?? 30);

let api;
let world;
before(async () => {
  api = await startTestBackend();
  world = await buildWorld(api);
  await api.restart({ child: true, env: { NODE_OPTIONS: '--max-old-space-size=192' } });
});
after(() => api.stop());

async function sendRaw(path, body, headers) {
  const response = await fetch(`${api.url}/api${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${world.bob.token}`, ...headers },
    body,
  });
  return [response.status, (await response.json()).code];
}

test('a body that is too large, too deep or too long is refused, under a memory cap', async () => {
  const large = JSON.stringify({ symbol: 'x'.repeat(2_000_000) });
  const flood = await Promise.all(Array.from({ length: 40 }, () => sendRaw('/orders', large)));
  assert.deepEqual(new Set(flood.map(String)), new Set(['413,bodyTooLarge']));
  const bomb = gzipSync(Buffer.alloc(50_000_000, ' '));
  assert.deepEqual(await sendRaw('/orders', bomb, { 'content-encoding': 'gzip' }), [
    413,
    'bodyTooLarge',
  ]);
  assert.deepEqual(await sendRaw('/orders', '['.repeat(30_000) + ']'.repeat(30_000)), [
    400,
    'bodyTooDeep',
  ]);
  const list = JSON.stringify({ ids: Array(201).fill('a') });
  assert.deepEqual(await sendRaw('/alerts/read', list), [400, 'bodyListTooLong']);
  assert.equal((await api.anonymous.get('/health')).status, 200);
});

test('what is not JSON, or not a path, gets a refusal in JSON', async () => {
  assert.deepEqual(await sendRaw('/orders', '{"qty": '), [400, 'bodyNotJson']);
  assert.deepEqual(await sendRaw('/orders', 'qty=100'), [400, 'bodyNotJson']);
  assert.deepEqual(await sendRaw('/orders'), [400, 'fieldRequired']);
  assert.deepEqual(await sendRaw('/alerts/%E0%A4/copy'), [400, 'requestInvalid']);
  assert.deepEqual(await sendRaw('/no/such/route'), [404, 'notFound']);
});

test('an amount has at most two decimals, whatever binary fractions make of it', async () => {
  const limit = (limitPrice) =>
    world.bob.post('/orders', {
      symbol: ' ptt ',
      side: 'buy',
      type: 'limit',
      qty: 100,
      limitPrice,
    });
  const { symbol, limitPrice } = bodyOf(await limit(32.45));
  assert.deepEqual([symbol, limitPrice], ['PTT', 32.45]);
  assert.deepEqual((await limit(32.455)).body, {
    code: 'amountDecimals',
    message: 'Use at most two decimals',
    field: 'limitPrice',
  });
});

test('operators and patterns in text stay text', async () => {
  const { ann, bob } = world;
  const operator = await api.anonymous.post('/auth/signin', {
    username: { $ne: '' },
    password: ann.password,
  });
  assert.deepEqual([operator.status, operator.body.field], [400, 'username']);
  for (const path of ['/quotes', '/masters', '/admin/users']) {
    assert.deepEqual(bodyOf(await api.admin.get(`${path}?q=.*`)).items, [], path);
  }
  const cursor = Buffer.from('[{"$gt":""}]').toString('base64url');
  assert.equal((await ann.get(`/orders?cursor=${cursor}`)).body.code, 'cursorInvalid');
  for (const displayName of ['$cash', '<b>{{name}}</b>', '.*|(']) {
    assert.equal(bodyOf(await bob.patch('/profile', { displayName })).displayName, displayName);
  }
});

test('pages hold every item once, and never more than asked', async () => {
  const whole = bodyOf(await world.master.get('/trades?limit=100000')).items;
  assert.equal(whole.length, 41);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, next } = bodyOf(await world.master.get(`/trades?limit=7&cursor=${cursor}`));
    assert.ok(items.length <= 7);
    paged.push(...items);
    cursor = next;
  }
  assert.deepEqual(paged, whole);
});

function requestsFor(route) {
  const path = fc.constant(world.pathOf(route));
  const oddPath = pathSegment.map((segment) => route.path.replace(/:\w+/, segment));
  return fc.record({
    path: route.params
      ? fc.oneof({ arbitrary: path, weight: route.body || route.query ? 4 : 0 }, oddPath)
      : path,
    query: route.query ? variationsOf(route.query).map(queryText) : fc.constant(''),
    body: route.body
      ? fc.oneof({ arbitrary: variationsOf(route.body, world.bodyFor(route)), weight: 9 }, anything)
      : fc.constant(undefined),
    language: fc.constantFrom('th', 'en'),
  });
}

for (const route of routes.filter(({ params, query, body }) => params || query || body)) {
  test(`${nameOf(route)} answers any input with a result or a readable refusal`, async () => {
    const client = route.access === 'admin' ? api.admin : world.ann;
    const property = fc.asyncProperty(requestsFor(route), async (request) => {
      const headers = { 'accept-language': request.language };
      const { status, body } = await client[route.method](
        request.path + request.query,
        request.body,
        headers,
      );
      assert.ok(status < 500, `${status}: ${api.child.stderr.slice(-1500)}`);
      if (status < 400) return;
      assert.doesNotMatch(body.message, /^errors\.|undefined|NaN|\{\{(min|max|choices)/);
      if (request.language === 'th') assert.match(body.message, /[ก-๙]/);
    });
    // These hash a password for each request that is well formed.
    const runs = route.limits?.includes('address') ? Math.ceil(numRuns / 3) : numRuns;
    await fc.assert(property, { seed, numRuns: runs, endOnFailure: true });
  });
}

test('after all that the market still moves, the books balance and the log is empty', async () => {
  await api.step();
  assert.deepEqual(await audit(), []);
  assert.equal(api.child.stderr, '');
});
