import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { fileURLToPath } from 'node:url';

export const BIN = fileURLToPath(new URL('../../bin/tamtrade.js', import.meta.url));

/** Runs a command with the settings `env`, away from the checkout's own .env. */
export function launch(env, [program, ...args] = [process.execPath, BIN]) {
  const child = spawn(program, args, { cwd: os.tmpdir(), env: { ...process.env, ...env } });
  const run = {
    child,
    pid: child.pid,
    stdout: '',
    stderr: '',
    exited: once(child, 'close').then(([code]) => code),
    /** Sends the signal, and resolves with the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return run.exited;
    },
  };
  child.stdout.on('data', (text) => (run.stdout += text));
  child.stderr.on('data', (text) => (run.stderr += text));
  return run;
}

/** Runs `tamtrade ...args` to its end. */
export async function runCommand(env, ...args) {
  const run = launch(env, [process.execPath, BIN, ...args]);
  const code = await run.exited;
  return { code, stdout: run.stdout, stderr: run.stderr };
}

/** Starts the backend as a process of its own, and resolves once it has printed its `url`. */
export async function spawnBackend(env, command) {
  const run = launch({ PORT: '0', ...env }, command);
  run.url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const printed = /running at (\S+)\n/.exec(run.stdout);
      if (printed) resolve(printed[1]);
    });
    run.exited.then((code) => reject(new Error(`The backend ended with ${code}: ${run.stderr}`)));
  });
  return run;
}
