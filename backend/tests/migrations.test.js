import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import { parseConfig } from '../config/settings.js';
import { withInstallation } from '../database/installation.js';
import { migrate, MIGRATION_LOCK } from '../database/migrate.js';
import { openDatabase } from '../database/openDatabase.js';
import '../routes/index.js';
import { removeFolder, temporaryFolder } from './support/index.js';

const folder = temporaryFolder();
let database;
let db;

before(async () => {
  database = await openDatabase({ dataDir: folder });
  db = mongoose.connection.db;
});
after(async () => {
  await database.close();
  removeFolder(folder);
});

/** A folder with one migration, whose `up(db)` has the given body. */
function migrationsOf(name, body) {
  const migrations = path.join(folder, name);
  mkdirSync(migrations);
  writeFileSync(path.join(migrations, `${name}.js`), `exports.up = async (db) => { ${body} };`);
  return migrations;
}

test('a migration that several starts race for runs once, and all of them wait for it', async () => {
  const slow = `await new Promise((done) => setTimeout(done, 300));
    await db.collection('runs').insertOne({});`;
  const migrations = migrationsOf('slow', slow);
  const start = () => migrate(migrations).then(() => db.collection('runs').countDocuments());
  assert.deepEqual(await Promise.all([start(), start(), start(), start()]), [1, 1, 1, 1]);
});

test('a database with a migration that this version lacks is refused, and left alone', async () => {
  await assert.rejects(migrate(), /written by a newer TamTrade \(migration slow.js\)/);
  assert.equal(await db.listCollections({ name: 'accounts' }).hasNext(), false);
  await db.dropDatabase();
});

test('a failed migration is not recorded, and lets go of the lock', async () => {
  await assert.rejects(migrate(migrationsOf('broken', `throw new Error('no');`)), /broken.js: no/);
  assert.equal(await db.collection('migrations').countDocuments(), 0);
  assert.equal(await db.collection(MIGRATION_LOCK).countDocuments(), 0);
});

test('the lock of a process that died lapses, and the migrations build every index', async () => {
  await db.collection(MIGRATION_LOCK).insertOne({ _id: 'lock', holder: 'dead', until: new Date() });
  assert.ok((await migrate()).length > 0);
  for (const model of Object.values(mongoose.models)) {
    assert.deepEqual(await model.diffIndexes(), { toDrop: [], toCreate: [] }, model.modelName);
  }
  assert.deepEqual(await migrate(), []);
});

test('processes that start together share one set of generated secrets', async () => {
  const [one, other] = await Promise.all([1, 2].map(() => withInstallation(parseConfig({}))));
  assert.ok(one.tokenKey.equals(other.tokenKey));
  assert.match(one.marketSeed, /^[0-9a-f]{64}$/);
  assert.equal(one.marketSeed, other.marketSeed);
});

test('a database refuses to start in the other market mode', async () => {
  const scripted = parseConfig({ MARKET_MODE: 'scripted' });
  await assert.rejects(withInstallation(scripted), /holds a live market. Set MARKET_MODE=live/);
});
