import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../backend/config/SetupError.js';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs a Node script from the project's root, and throws if it fails. Its output goes to standard
 * error unless `stdio` says otherwise, since `npm pack` and `--json` own standard output.
 */
export async function runNode(what, args, { env, stdio = ['ignore', 2, 2] } = {}) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio,
  });
  let interrupted = false;
  const passOn = (signal) => {
    interrupted = true;
    child.kill(signal);
  };
  SIGNALS.forEach((signal) => process.on(signal, passOn));
  const [code] = await once(child, 'exit');
  SIGNALS.forEach((signal) => process.off(signal, passOn));
  if (interrupted) throw new SetupError(`${what} was stopped.`);
  if (code !== 0) throw new SetupError(`${what} failed; the reason is above.`);
}

/** Runs Expo's command line, which would otherwise call home. `env` may undo that. */
export const runExpo = (what, args, { env, stdio } = {}) =>
  runNode(what, ['node_modules/expo/bin/cli', ...args], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
