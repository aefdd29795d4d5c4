// Installs the package outside the checkout, from `npm pack` and from the git URL of HEAD, and runs
// the main job on each. Name one of them, `tarball` or `git`, to try it alone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { VERSION } from '../backend/config/version.js';
import { spawnBackend } from '../backend/tests/support/backendProcess.js';
import { bodyOf, createClient } from '../backend/tests/support/client.js';
import { eventually } from '../backend/tests/support/eventually.js';
import { removeFolder, temporaryFolder } from '../backend/tests/support/temporaryFolder.js';
import { ROOT } from './run.js';

const output = (program, args, options) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 2],
    ...options,
  }).trim();

const SOURCES = {
  tarball(folder) {
    const packed = output('npm', ['pack', '--silent', '--pack-destination', folder], { cwd: ROOT });
    return path.join(folder, packed.split('\n').at(-1));
  },
  git: () => `git+${pathToFileURL(path.resolve(ROOT))}`,
};

const contentsOf = (folder) =>
  readdirSync(folder, { recursive: true }).map(
    (file) => `${file} ${statSync(path.join(folder, file)).mtimeMs}`,
  );

/** A follow with an amount buys the Master's holdings at once, and one of the top three has some. */
async function tradeAndCopy(url) {
  const anonymous = createClient(() => url);
  await eventually(async () => bodyOf(await anonymous.get('/health')));
  const credentials = { username: 'newcomer', password: 'a long secret' };
  const user = createClient(
    () => url,
    bodyOf(await anonymous.post('/auth/signup', credentials)).token,
  );
  bodyOf(await user.post('/profile', { displayName: 'Newcomer', locale: 'en' }));
  bodyOf(await user.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 }));

  await eventually(async () => bodyOf(await user.get('/masters')).items[2]);
  for (const { id } of bodyOf(await user.get('/masters?limit=3')).items) {
    bodyOf(await user.post('/follows', { masterId: id, mode: 'auto', amountThb: 300_000 }));
  }
  async function bothFilled() {
    const sources = bodyOf(await user.get('/orders?status=filled')).items.map(
      ({ source }) => source,
    );
    return sources.includes('manual') && sources.includes('copy');
  }
  await eventually(bothFilled, { interval: 1000 });
  assert.ok(bodyOf(await user.get('/strategies/models')).items.length > 0);
  return user;
}

async function assertServesApp(url) {
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(`${url}/market`)).text());
  assert.match((await fetch(url + script)).headers.get('content-type'), /javascript/);
}

async function check(source, folder) {
  writeFileSync(path.join(folder, 'package.json'), '{}');
  output('npm', ['install', '--no-audit', '--no-fund', SOURCES[source](folder)], { cwd: folder });
  const modules = path.join(folder, 'node_modules');
  const installed = contentsOf(modules);
  const bin = path.join(modules, '.bin', 'tamtrade');
  const tamtrade = (...args) => output(bin, args, { cwd: folder });

  assert.equal(tamtrade('--version'), VERSION);
  assert.match(tamtrade('--help'), /grant <username>/);
  const backend = await spawnBackend({ DATA_DIR: path.join(folder, 'data') }, [bin]);
  try {
    await assertServesApp(backend.url);
    const user = await tradeAndCopy(backend.url);
    tamtrade('grant', 'newcomer');
    await eventually(async () => bodyOf(await user.get('/admin/users')));
    tamtrade('backup', 'backup.gz');
  } finally {
    await backend.stop();
  }
  assert.equal(backend.stderr, '');
  assert.equal(tamtrade('audit'), 'The books balance.');
  assert.deepEqual(contentsOf(modules), installed, 'It wrote inside its package');
}

for (const source of process.argv[2] ? [process.argv[2]] : Object.keys(SOURCES)) {
  console.log(`Installing from ${source}…`);
  const folder = temporaryFolder();
  await check(source, folder).finally(() => removeFolder(folder));
  console.log(`From ${source}: it installs, trades, copies, backs up and balances.`);
}
