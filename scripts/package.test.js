import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from './run.js';

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');

const listing = execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], {
  cwd: ROOT,
});
const packed = JSON.parse(listing)[0].files.map((file) => file.path);
const imports = packed
  .filter((file) => file.endsWith('.js') && !file.startsWith('dist/'))
  .flatMap((file) =>
    [...read(file).matchAll(/(?:\bfrom |^import |\bimport\()'([^']+)'/gm)].map(([, name]) => ({
      file,
      name,
    })),
  );

test('the package holds every file that it imports, and no tests, data or settings', () => {
  const missing = imports
    .filter(({ name }) => name.startsWith('.'))
    .filter(({ file, name }) => !packed.includes(path.posix.join(file, '..', name)));
  assert.deepEqual(missing, []);
  assert.deepEqual(
    packed.filter((file) => /\.test\.js$|\btests\/|^data\/|^\.env$/.test(file)),
    [],
  );
});

test('the dependencies are exactly the libraries that the package imports', () => {
  const libraries = imports
    .filter(({ name }) => !/^(\.|node:)/.test(name))
    .map(({ name }) => /^(@[^/]+\/)?[^/]+/.exec(name)[0]);
  const { dependencies } = JSON.parse(read('package.json'));
  assert.deepEqual([...new Set(libraries)].sort(), Object.keys(dependencies).sort());
});
