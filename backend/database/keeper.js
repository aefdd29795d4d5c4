// A process of its own, between the backend and mongod. Its IPC channel closes however the backend
// ends, even by kill -9, so mongod is never left behind. It also restarts a mongod that crashes.
import { spawn } from 'node:child_process';

const RESTART_MS = 500;
const SHUTDOWN_MS = 20_000;

const [program, ...options] = process.argv.slice(2);
let mongod = null;
let keepAlive = false;

function run() {
  mongod = spawn(program, options, { stdio: 'inherit' });
  mongod.once('exit', (code) => {
    mongod = null;
    if (keepAlive) setTimeout(run, RESTART_MS);
    else process.exit(code ?? 1);
  });
}

function stop() {
  keepAlive = false;
  if (!mongod) process.exit(0);
  mongod.kill('SIGTERM');
  setTimeout(() => mongod.kill('SIGKILL'), SHUTDOWN_MS);
}

// The backend says when mongod has started well, and when it is about to shut it down.
process.on('message', (message) => (keepAlive = message === 'started'));
process.once('disconnect', stop).on('SIGTERM', stop).on('SIGINT', stop);
if (process.connected) run();
