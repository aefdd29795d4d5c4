import serve from '../backend/commands/serve.js';
import { probePort } from '../backend/config/ports.js';
import { loadConfig } from '../backend/config/settings.js';
import { runOrExplain } from '../backend/config/SetupError.js';
import { buildWebIfStale } from './webBuild.js';

await runOrExplain(async () => {
  const config = loadConfig();
  // Before the build, so that nobody waits a minute to learn that the port is taken.
  await probePort(config);
  if (config.role !== 'engine') await buildWebIfStale(config.webDir);
  await serve(config);
});
