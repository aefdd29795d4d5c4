import serve from '../backend/commands/serve.js';
import { probePort } from '../backend/config/ports.js';
import { loadConfig } from '../backend/config/settings.js';
import { runOrExplain } from '../backend/config/SetupError.js';
import { buildWebIfStale } from './webBuild.js';

// npm cannot pass `kill -9` on, which would leave the backend and its database running unseen.
const parent = process.ppid;
setInterval(() => process.ppid === parent || process.kill(process.pid, 'SIGTERM'), 1000).unref();

await runOrExplain(async () => {
  const config = loadConfig();
  // Before the build, so that nobody waits a minute to learn that the port is taken.
  await probePort(config);
  if (config.role !== 'engine') await buildWebIfStale(config.webDir);
  await serve(config);
});
