import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import { parseConfig } from '../config/settings.js';
import { eventually } from '../tests/support/eventually.js';
import { removeFolder, temporaryFolder } from '../tests/support/temporaryFolder.js';
import { checkpointWhenBusy } from './checkpoints.js';
import { openDatabase } from './openDatabase.js';

const DATA_DIR = temporaryFolder();
let database;
before(
  async () => (database = await openDatabase(parseConfig({ DATA_DIR, MONGODB_CACHE_MB: '384' }))),
);
after(async () => {
  await database.close();
  removeFolder(DATA_DIR);
});

const status = () => mongoose.connection.db.admin().serverStatus();

test('mongod’s cache is as large as the setting says', async () => {
  assert.equal((await status()).wiredTiger.cache['maximum bytes configured'], 384 * 2 ** 20);
});

test('a busy minute ends with a checkpoint', async (context) => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  checkpointWhenBusy();
  await mongoose.connection.db.collection('busy').insertOne({ bytes: randomBytes(10 * 2 ** 20) });
  context.mock.timers.tick(60_000);
  await eventually(async () => (await status()).metrics.commands.fsync.total === 1);
});
