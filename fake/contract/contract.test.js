// Each scenario is played on the real backend and on the stand-in. Its own assertions must hold on
// both, and the two must give the same answer to every request, field for field.

import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, test } from 'node:test';
import backendRoutes from '../../backend/routes/index.js';
import { startTestBackend } from '../../backend/tests/support/index.js';
import { makeMaster } from '../../backend/tests/support/makeMaster.js';
import { SEED } from '../../simulator/market.js';
import ROOM_ROUTES from '../../simulator/routes.js';
import { HANDLERS, keyOf } from '../routes.js';
import { spawnFake } from '../spawnFake.js';
import { transcribing } from './transcript.js';

// Trading comes first, since it counts on the opening prices. Accounts come last, since asking for
// the AI models starts their training.
const turnOf = (file) => ({ 'trading.js': -1, 'accounts.js': 1 })[file] ?? 0;
const files = readdirSync(import.meta.dirname)
  .filter((file) => !file.endsWith('.test.js'))
  .sort((a, b) => turnOf(a) - turnOf(b));
const modules = await Promise.all(files.map((file) => import(`./${file}`)));
const SCENARIOS = Object.assign({}, ...modules.map((module) => module.default));

let servers;
let [real, fake] = [];

before(async () => {
  servers = await Promise.all([startTestBackend({ env: { MARKET_SEED: SEED } }), spawnFake()]);
  const [backend, standIn] = servers;

  async function newUser({ master, ...options } = {}) {
    const user = await backend.newUser(options);
    if (master) await makeMaster(backend, user);
    return user;
  }
  [real, fake] = [{ ...backend, newUser }, standIn].map(transcribing);
});

after(() => Promise.all(servers.map((server) => server.stop())));

test('the stand-in has a handler for each of the backend’s routes, and no other', () => {
  assert.deepEqual(Object.keys(HANDLERS).sort(), backendRoutes.map(keyOf).sort());
});

test('a practice room reads each of its routes with the backend’s own schemas', () => {
  for (const [key, schemas] of Object.entries(ROOM_ROUTES)) {
    const route = backendRoutes.find((candidate) => keyOf(candidate) === key);
    for (const part of ['params', 'query', 'body']) {
      assert.ok(route && schemas[part] === route[part], `${key}: ${part}`);
    }
  }
});

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`backend and stand-in agree: ${name}`, async () => {
    const [start, fakeStart] = [real, fake].map(({ transcript }) => transcript.length);
    await scenario(real);
    await scenario(fake);
    real.transcript.slice(start).forEach((answer, line) => {
      assert.deepEqual(fake.transcript[fakeStart + line], answer);
    });
  });
}

test('the scenarios call every route', () => {
  const called = real.transcript.map(({ request }) => request.split('?')[0]);
  const isCalled = (key) =>
    called.some((call) => RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(call));
  assert.deepEqual(
    backendRoutes.map(keyOf).filter((key) => !isCalled(key)),
    [],
  );
});
