// Made from the route table, so a new route is tried at once. The lists below say what is meant to
// be open; whatever they do not name must be shut.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import jwt from 'jsonwebtoken';
import { Account } from '../models/Account.js';
import { Session } from '../models/Session.js';
import routes from '../routes/index.js';
import { openSession } from '../services/accounts/sessions.js';
import { bodyOf, eventually, startTestBackend } from './support/index.js';
import { buildWorld, nameOf } from './support/world.js';

const PUBLIC = ['GET /health', 'POST /auth/signup', 'POST /auth/signin', 'POST /auth/reset'];
const SHARED_THINGS = /^\/(admin|masters|practice|quotes|tournaments|watchlist)\//;
const OPEN_TO_SUSPENDED = [
  ...[
    'POST /auth/signout',
    'POST /auth/password',
    'POST /profile',
    'PATCH /profile',
    'DELETE /account',
  ],
  ...['DELETE /orders/:id', 'DELETE /follows/:id', 'DELETE /strategies/:id'],
  ...[
    'POST /price-alerts',
    'DELETE /price-alerts/:id',
    'POST /reports',
    'PUT /practice/lessons/:id',
  ],
  ...[
    'POST /alerts/read',
    'POST /alerts/:id/dismiss',
    'PUT /watchlist/:symbol',
    'DELETE /watchlist/:symbol',
  ],
];

const guarded = routes.filter((route) => !PUBLIC.includes(nameOf(route)));
const isAdmins = ({ path }) => path.startsWith('/admin/');
const isRead = ({ method }) => method === 'get';

let api;
let world;
before(async () => {
  api = await startTestBackend();
  world = await buildWorld(api);
  // In a process of its own from here, so that its log can be read.
  await api.restart({ child: true, env: { LOG_LEVEL: 'debug' } });
});
after(() => api.stop());

async function assertAllAnswer(status, client, some) {
  assert.ok(some.length > 0);
  const answers = await Promise.all(some.map((route) => world.call(client, route)));
  const others = some.flatMap((route, index) =>
    answers[index].status === status ? [] : `${nameOf(route)} answered ${answers[index].status}`,
  );
  assert.deepEqual(others, []);
}

const readAll = (client, some) =>
  Promise.all(some.filter(isRead).map(async (route) => (await world.call(client, route)).body));

test('no route but the public ones takes a missing, malformed or forged token', async () => {
  const claims = jwt.decode(world.ann.token);
  const forged = [
    jwt.sign(claims, 'a guessed secret'),
    jwt.sign(claims, '', { algorithm: 'none' }),
  ];
  for (const token of [undefined, 'nonsense', ...forged]) {
    await assertAllAnswer(401, api.client(token), guarded);
  }
});

test('a token lasts 30 days, and one that the server remembers still expires', async () => {
  const claims = jwt.decode(world.ann.token);
  assert.equal(claims.exp - claims.iat, 30 * 24 * 60 * 60);
  const exp = Math.floor(Date.now() / 1000) + 3;
  const shortLived = api.client(jwt.sign({ ...claims, exp }, api.config.tokenKey));
  assert.equal((await shortLived.get('/profile')).status, 200);
  await eventually(async () => (await shortLived.get('/profile')).status === 401, {
    interval: 250,
  });
  await assertAllAnswer(401, shortLived, guarded);
});

test('no route takes a token after sign-out, a password change or deletion', async () => {
  const revocations = [
    (user) => user.post('/auth/signout'),
    (user) =>
      user.post('/auth/password', {
        currentPassword: user.password,
        newPassword: 'another secret',
      }),
    (user) => user.delete('/account'),
  ];
  for (const revoke of revocations) {
    const user = await api.newUser();
    bodyOf(await user.get('/portfolio'));
    bodyOf(await revoke(user));
    await assertAllAnswer(401, user, guarded);
    assert.equal(await Session.exists({ _id: jwt.decode(user.token).jti }), null);
  }
});

test('an account with no profile can only see the market and look after its sign-in', async () => {
  const { id } = await Account.create({ username: 'half.way', passwordHash: 'none' });
  const open = /^\/(auth|quotes|sparklines|news|calendar|profile|account)\b/;
  const client = api.client(await openSession(api.config.tokenKey, id));
  await assertAllAnswer(
    403,
    client,
    guarded.filter(({ path }) => !open.test(path)),
  );
});

test('every admin route refuses a non-admin, and a suspended admin', async () => {
  await assertAllAnswer(403, world.ann, guarded.filter(isAdmins));
  const former = await api.newUser({ role: 'admin' });
  bodyOf(await api.admin.post(`/admin/users/${former.id}/suspension`));
  await assertAllAnswer(403, former, guarded.filter(isAdmins));
});

test('a suspended user can read and withdraw, and nothing more', async () => {
  const user = await api.newUser();
  bodyOf(await user.get('/portfolio'));
  bodyOf(await api.admin.post(`/admin/users/${user.id}/suspension`));
  const shut = guarded.filter(
    (route) => !isRead(route) && !OPEN_TO_SUSPENDED.includes(nameOf(route)),
  );
  await assertAllAnswer(403, user, shut);
  assert.equal(bodyOf(await user.get('/profile')).suspended, true);
});

test("another user's things are not found, and are left as they were", async () => {
  const { ann, bob, ids } = world;
  const ordinary = guarded.filter((route) => !isAdmins(route));
  const owned = ordinary.filter(({ path }) => path.includes(':') && !SHARED_THINGS.test(path));
  const before = await readAll(ann, ordinary);

  await assertAllAnswer(404, bob, owned);
  assert.equal(
    (await bob.put('/strategies', { id: ids.strategies, name: 'Mine now' })).status,
    404,
  );
  await bob.post('/alerts/read', { ids: [ids.alerts] });

  assert.deepEqual(await readAll(ann, ordinary), before);
  const seenByBob = JSON.stringify(await readAll(bob, ordinary));
  for (const kind of ['orders', 'alerts', 'follows', 'strategies']) {
    assert.ok(!seenByBob.includes(ids[kind]), kind);
  }
});

test('unknown fields set no role, cash, points or owner', async () => {
  const greedy = {
    role: 'admin',
    cash: 9e9,
    startCash: 9e9,
    points: 9e6,
    status: 'filled',
    fillPrice: 0.01,
  };
  const owners = Object.fromEntries(
    ['_id', 'ownerId', 'portfolioId', 'followerId'].map((name) => [name, world.bob.id]),
  );
  const extra = { ...greedy, ...owners, $set: greedy };
  const post = (client, path) =>
    client.post(path, { ...world.bodyFor({ method: 'post', path }), ...extra });
  const user = api.client(bodyOf(await post(api.anonymous, '/auth/signup')).token);
  bodyOf(await post(user, '/profile'));

  for (const route of guarded.filter(({ body }) => body)) {
    await user[route.method](world.pathOf(route), { ...world.bodyFor(route), ...extra });
  }
  const { role, points } = bodyOf(await user.get('/profile'));
  assert.deepEqual(
    [role, points, bodyOf(await user.get('/portfolio')).cash],
    ['user', 0, 1_000_000],
  );
  assert.deepEqual(
    bodyOf(await user.get('/orders')).items.map(({ status }) => status),
    ['open'],
  );
  for (const path of ['/orders', '/follows', '/strategies']) {
    assert.deepEqual(bodyOf(await world.bob.get(path)).items, []);
  }
});

test("no answer or log line holds a hash, a token, another user's username or the seed", async () => {
  const { ann, bob, master, otherMaster } = world;
  const people = [ann, bob, master, otherMaster, api.admin];
  const secrets = [
    ...['$2b$', ann.password, api.config.marketSeed, api.config.tokenKey.export().toString('hex')],
    new URL(api.env.MONGODB_URI).password,
    ...people.map(({ token }) => token),
  ];
  const leaksIn = (text, reader) =>
    [
      ...secrets,
      ...people.filter((other) => other !== reader).map(({ username }) => username),
    ].filter((secret) => text.includes(secret));

  for (const reader of [ann, bob, master, api.admin]) {
    assert.deepEqual(leaksIn(JSON.stringify(await readAll(reader, routes)), reader), []);
  }
  assert.deepEqual(leaksIn(api.child.stdout + api.child.stderr), []);
});

test('answers carry safe headers, and no other site may read them unless it is named', async () => {
  const headersFor = async (origin) =>
    (await world.ann.get('/portfolio', undefined, { origin })).headers;
  const headers = await headersFor('https://school.example');
  assert.equal(headers.get('access-control-allow-origin'), null);
  assert.equal(headers.get('x-powered-by'), null);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(
    headers.get('content-security-policy'),
    /frame-ancestors 'self'.*script-src 'self';/,
  );

  await api.restart({
    child: false,
    env: { CORS_ORIGINS: 'https://school.example', LOG_LEVEL: '' },
  });
  const allowed = async (origin) => (await headersFor(origin)).get('access-control-allow-origin');
  assert.equal(await allowed('https://school.example'), 'https://school.example');
  assert.equal(await allowed('https://other.example'), null);
});
