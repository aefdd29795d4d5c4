import assert from 'node:assert/strict';
import fs, { cpSync, readFileSync, renameSync, statSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import mongoose from 'mongoose';
import { listen } from '../config/ports.js';
import { VERSION } from '../config/version.js';
import { mongodPidIn } from '../database/mongodProcess.js';
import { diagnose } from '../database/trouble.js';
import {
  bodyOf,
  createClient,
  eventually,
  removeFolder,
  runCommand,
  spawnBackend,
  temporaryFolder,
  TEST_SETTINGS,
} from './support/index.js';

const folder = temporaryFolder();
const env = { ...TEST_SETTINGS, DATA_DIR: path.join(folder, 'data') };
const inData = (name) => path.join(env.DATA_DIR, name);
const databasePort = () => JSON.parse(readFileSync(inData('database.json'), 'utf8')).port;
let backend;

after(async () => {
  await backend?.stop();
  removeFolder(folder);
});

async function occupy(context, port) {
  const server = net.createServer((socket) => socket.destroy());
  context.after(() => server.close());
  return listen(server, { port, host: '127.0.0.1' });
}

function assertOneMessage({ code, stderr }, pattern) {
  assert.equal(code, 1);
  assert.match(stderr, pattern);
  assert.doesNotMatch(stderr, /^\s+at /m, 'no stack trace');
}

test('--version and --help answer without a database', async () => {
  assert.equal((await runCommand(env, '--version')).stdout.trim(), VERSION);
  assert.match((await runCommand(env, '--help')).stdout, /grant <username>[^]*DATA_DIR/);
});

test('a taken port gets one clear message', async (context) => {
  const PORT = String(await occupy(context, 0));
  assertOneMessage(await runCommand({ ...env, PORT }), /already in use.*set PORT/);
});

test('no mongod to be had gets one clear message', async () => {
  const nowhere = { PATH: folder, XDG_CACHE_HOME: folder, HOME: folder };
  const noDownload = { MONGOMS_RUNTIME_DOWNLOAD: 'false' };
  const result = await runCommand({ ...env, ...nowhere, ...noDownload });
  assertOneMessage(result, /Install MongoDB 8.0 .* or set MONGODB_URI/);
});

test('a DATA_DIR that cannot be a folder gets one clear message', async () => {
  const DATA_DIR = path.join(import.meta.filename, 'data');
  assertOneMessage(
    await runCommand({ ...env, DATA_DIR }),
    /A file stands where a folder is needed/,
  );
});

describe('one data folder, through its life', () => {
  const anonymous = createClient(() => backend.url);
  const healthIs = (status) =>
    eventually(async () => (await anonymous.get('/health')).status === status);
  let ann;

  async function start() {
    backend = await spawnBackend(env);
    await healthIs(200);
  }

  test('the local database wants a password, which only its owner can read', async () => {
    await start();
    const credentials = { username: 'ann', password: 'a long secret' };
    ann = createClient(
      () => backend.url,
      bodyOf(await anonymous.post('/auth/signup', credentials)).token,
    );
    bodyOf(await ann.post('/profile', { displayName: 'Ann', locale: 'en' }));

    const uri = `mongodb://127.0.0.1:${databasePort()}/tamtrade?directConnection=true`;
    const stranger = await mongoose.mongo.MongoClient.connect(uri);
    const read = stranger.db().collection('accounts').findOne();
    await assert.rejects(
      read.finally(() => stranger.close()),
      /requires authentication/,
    );
    for (const name of ['database.json', 'database.key']) {
      assert.equal(statSync(inData(name)).mode & 0o777, 0o600);
    }
  });

  test('grant on a copy of the running folder changes only the copy', async () => {
    const DATA_DIR = path.join(folder, 'copy');
    // Held still, so that the copy is of one instant.
    const mongod = mongodPidIn(env.DATA_DIR);
    process.kill(mongod, 'SIGSTOP');
    cpSync(env.DATA_DIR, DATA_DIR, { recursive: true });
    process.kill(mongod, 'SIGCONT');
    assert.equal((await runCommand({ ...env, DATA_DIR }, 'grant', 'ann')).code, 0);
    assert.equal((await eventually(async () => bodyOf(await ann.get('/profile')))).role, 'user');
  });

  test('grant reaches a token that the running server has already seen', async () => {
    assert.equal((await ann.post('/admin/market/step', {})).status, 403);
    assertOneMessage(await runCommand(env, 'grant', 'bob'), /Nobody has the username "bob"/);
    assert.equal((await runCommand(env, 'admin', 'grant', ' Ann ')).code, 0);
    await eventually(async () => bodyOf(await ann.post('/admin/market/step', {})));
  });

  test('while a crashed mongod is away the API answers 503, and both come back unaided', async () => {
    process.kill(mongodPidIn(env.DATA_DIR), 'SIGKILL');
    await healthIs(503);
    await eventually(async () =>
      bodyOf(await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 })),
    );
    assert.match(backend.stderr, /^.*MongoDB has stopped.*\n.*The database is back.*\n$/);
  });

  test('a moved folder is named in the log and in the 503, until it is put back', async () => {
    const [mongod, elsewhere] = [mongodPidIn(env.DATA_DIR), path.join(folder, 'elsewhere')];
    backend.stderr = '';
    renameSync(env.DATA_DIR, elsewhere);
    // Left alone, it would fail by itself at its next checkpoint.
    process.kill(mongod, 'SIGKILL');
    await eventually(async () =>
      /data folder has been moved/.test((await anonymous.get('/health')).body.message),
    );
    renameSync(elsewhere, env.DATA_DIR);
    await healthIs(200);
    assert.match(backend.stderr, /^.*has been moved or deleted.*\n(.*is back.*\n)?$/);
  });

  test('a full disk is named', (context) => {
    context.mock.method(fs, 'statfsSync', () => ({ bavail: 3, bsize: 4096 }));
    assert.match(diagnose(env.DATA_DIR).message, /The disk that holds .* is full/);
  });

  test('kill -9 leaves no mongod, and the next start copes with its port being taken', async (context) => {
    await backend.stop('SIGKILL');
    await eventually(() => mongodPidIn(env.DATA_DIR) === null);
    await eventually(() => occupy(context, databasePort()));
    await start();
    assert.equal(bodyOf(await ann.get('/profile')).role, 'admin');
  });

  test('SIGINT stops the backend and its database cleanly', async () => {
    assert.equal(await backend.stop('SIGINT'), 0);
    // Not by a signal, which on Windows would kill it.
    assert.match(
      readFileSync(inData('mongod.log'), 'utf8'),
      /via shutdown command[^]*"exitCode":0/,
    );
    assert.equal(mongodPidIn(env.DATA_DIR), null);
  });

  test('an admin command starts the database for itself, and stops it again', async () => {
    assert.deepEqual(await runCommand(env, 'audit'), {
      code: 0,
      stdout: 'The books balance.\n',
      stderr: '',
    });
    assert.equal(mongodPidIn(env.DATA_DIR), null);
  });
});
