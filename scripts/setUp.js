// `node --import ./scripts/setUp.js SCRIPT` installs the libraries before SCRIPT's imports load.
import { isMainThread } from 'node:worker_threads';
import { runOrExplain } from '../backend/config/SetupError.js';
import { installIfMissing } from './install.js';

// Worker threads inherit the option.
if (isMainThread) {
  await runOrExplain(installIfMissing);
  if (process.exitCode) process.exit();

  // A killed npm or shell passes no signal on, and its script should not outlive it.
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || process.kill(process.pid, 'SIGTERM'), 500).unref();
}
