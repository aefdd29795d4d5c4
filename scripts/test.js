import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { runOrExplain } from '../backend/config/SetupError.js';
import { findMongod } from '../backend/database/findMongod.js';
import { ROOT, runNode } from './run.js';

const NODE_FOLDERS = ['backend', 'fake', 'locales', 'rules', 'scripts', 'simulator'];

const testsIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

await runOrExplain(async () => {
  // Once, here, and not in each of the test files that start together.
  await findMongod(console.error);
  // The API tests spend much of their time waiting for the disk.
  const together = Math.min(availableParallelism() + 1, 8);
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${together}`];
  const files = NODE_FOLDERS.flatMap(testsIn);
  await runNode('The rules and backend tests', [...options, ...files], { stdio: 'inherit' });
  await runNode('The screen tests', ['node_modules/jest/bin/jest.js'], { stdio: 'inherit' });
});
