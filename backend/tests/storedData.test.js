import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import mongoose from 'mongoose';
import { startLocalDatabase } from '../database/localDatabase.js';
import { migrate, UNFINISHED_RESTORE } from '../database/migrate.js';
import { checkBackup } from '../database/restore.js';
import routes from '../routes/index.js';
import { audit } from '../services/audit/audit.js';
import {
  bodyOf,
  removeFolder,
  runCommand,
  startTestBackend,
  temporaryFolder,
} from './support/index.js';
import { PASSWORD } from './support/users.js';
import { buildWorld } from './support/world.js';

const FIXTURES = fileURLToPath(new URL('./fixtures', import.meta.url));
const folder = temporaryFolder();
const backupFile = path.join(folder, 'backup.gz');
let database;
before(async () => (database = await startLocalDatabase(folder)));
after(async () => {
  await database.stop();
  removeFolder(folder);
});

const settingsFor = (name) => ({ MONGODB_URI: database.uri.replace('/tamtrade?', `/${name}?`) });

async function succeed(env, ...command) {
  const { code, stderr } = await runCommand(env, ...command);
  assert.equal(code, 0, stderr);
}

async function startFrom(context, file, name) {
  await succeed(settingsFor(name), 'restore', file);
  const api = await startTestBackend({ env: settingsFor(name) });
  context.after(() => api.stop());
  return api;
}

async function assertIndexesAreTheModels() {
  for (const model of Object.values(mongoose.models)) {
    const advice = `${model.modelName}: a changed index needs a migration`;
    assert.deepEqual(await model.diffIndexes(), { toDrop: [], toCreate: [] }, advice);
  }
}

describe('a backup', () => {
  let tokens;
  let seenBefore;
  const OWN = [
    '/profile',
    '/portfolio',
    '/orders',
    '/trades',
    '/follows',
    '/strategies',
    '/points',
  ];
  const readOwn = (client) =>
    Promise.all(OWN.map(async (route) => bodyOf(await client.get(route))));

  test('is taken while trading goes on, is private, and overwrites nothing', async (context) => {
    const api = await startTestBackend({ env: { MONGODB_URI: database.uri } });
    context.after(() => api.stop());
    const { ann, bob } = await buildWorld(api);
    tokens = { ann: ann.token, bob: bob.token };
    seenBefore = await readOwn(ann);

    let finished = false;
    const backup = succeed({ DATA_DIR: folder }, 'backup', backupFile).finally(
      () => (finished = true),
    );
    for (let round = 0; !finished; round += 1) {
      const side = round % 2 === 0 ? 'buy' : 'sell';
      bodyOf(await bob.post('/orders', { symbol: 'PTT', side, type: 'market', qty: 100 }));
      await api.step();
    }
    await backup;

    assert.equal(statSync(backupFile).mode & 0o777, 0o600);
    assert.match((await runCommand(api.env, 'backup', backupFile)).stderr, /Name a new file/);
    assert.match((await runCommand(api.env, 'restore', backupFile)).stderr, /not empty/);
  });

  test('restores to books that balance, with the same tokens, answers and indexes', async (context) => {
    const api = await startFrom(context, backupFile, 'restored');
    assert.deepEqual(await audit(), []);
    assert.deepEqual(await readOwn(api.client(tokens.ann)), seenBefore);
    assert.ok(bodyOf(await api.client(tokens.bob).get('/trades')).items.length > 0);
    await assertIndexesAreTheModels();

    await mongoose.connection.db.createCollection(UNFINISHED_RESTORE);
    await assert.rejects(migrate(), /restore into this database has not finished/);
  });

  test('that is cut short, of another kind or of a newer format is refused unread', async () => {
    const whole = readFileSync(backupFile);
    const newer = gunzipSync(whole).toString().replace('"migrations":[', '$&"999-later.js",');
    const refusals = [
      [whole.subarray(0, whole.length - 100), /not a whole TamTrade backup/],
      [gzipSync('{"hello": 1}\n'), /not a TamTrade backup/],
      [gzipSync(newer.slice(0, newer.indexOf('\n') + 1)), /newer TamTrade/],
    ];
    for (const [content, message] of refusals) {
      writeFileSync(path.join(folder, 'bad.gz'), content);
      await assert.rejects(checkBackup(path.join(folder, 'bad.gz')), message);
    }
  });
});

for (const fixture of readdirSync(FIXTURES).filter((name) => name.startsWith('format-'))) {
  test(`the stored data of ${fixture} opens, and trading carries on from it`, async (context) => {
    const api = await startFrom(context, path.join(FIXTURES, fixture), fixture.split('.')[0]);
    await assertIndexesAreTheModels();
    const credentials = { username: 'ann.signs.in', password: PASSWORD };
    const ann = api.client(bodyOf(await api.anonymous.post('/auth/signin', credentials)).token);
    for (const { method, path: route, access } of routes) {
      if (method === 'get' && access !== 'admin' && !route.includes(':'))
        bodyOf(await ann.get(route));
    }
    assert.equal(bodyOf(await ann.get('/portfolio')).cash, 996_450);

    // The stored limit order to buy 100 at 30.
    await api.step({ quotes: [{ symbol: 'PTT', last: 30 }] });
    const { cash, positions } = bodyOf(await ann.get('/portfolio'));
    assert.deepEqual([cash, positions[0].qty], [993_400, 200]);
    assert.deepEqual(await audit(), []);
  });
}
