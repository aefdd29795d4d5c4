import { loadConfig } from '../backend/config/settings.js';
import { runOrExplain } from '../backend/config/SetupError.js';
import { findMongod } from '../backend/database/findMongod.js';
import { runNode } from './run.js';
import { buildWebIfStale } from './webBuild.js';

await runOrExplain(async () => {
  const { webDir } = loadConfig();
  await findMongod(console.error);
  await buildWebIfStale(webDir);
  const playwright = ['node_modules/@playwright/test/cli.js', 'test', ...process.argv.slice(2)];
  await runNode('The browser tests', playwright, { env: { WEB_DIR: webDir }, stdio: 'inherit' });
});
