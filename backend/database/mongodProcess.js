import { fork } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '../config/SetupError.js';
import { IDLE_CHECKPOINT_SECONDS } from './checkpoints.js';
import { diagnose, mongodLogIn } from './trouble.js';

const KEEPER = new URL('./keeper.js', import.meta.url);
const READY_LINE = 'Waiting for connections';
// An idle database’s newest snapshot is already up to 10 s old.
export const SNAPSHOT_SECONDS = 20;
const DEFAULT_CACHE_MB = Math.max(256, Math.min(2048, Math.floor(os.totalmem() / 2 ** 20 / 4)));
const SHUTDOWN_MS = 10_000;

const FIXED_OPTIONS = [
  '--bind_ip=127.0.0.1',
  '--replSet=tamtrade',
  '--oplogSize=512',
  `--syncdelay=${IDLE_CHECKPOINT_SECONDS}`,
  '--quiet',
  // Of no use on loopback, and before 8.0.17 it leaked memory to anyone (CVE-2025-14847).
  '--networkMessageCompressors=disabled',
  '--slowms=2000',
  '--setParameter=transactionLifetimeLimitSeconds=10',
  '--setParameter=diagnosticDataCollectionEnabled=false',
  `--setParameter=minSnapshotHistoryWindowInSeconds=${SNAPSHOT_SECONDS}`,
  '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0',
  ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
];

// This turns off the per-CPU caches of mongod's allocator, which crash on Linux 6.19 to 7.0.13.
const ENVIRONMENT = { GLIBC_TUNABLES: 'glibc.pthread.rseq=1' };

/** The id of the live mongod that has `folder` open, if there is one. */
export function mongodPidIn(folder) {
  try {
    const pid = Number(readFileSync(path.join(folder, 'db', 'mongod.lock'), 'utf8'));
    return pid > 0 && process.kill(pid, 0) ? pid : null;
  } catch (error) {
    if (['ENOENT', 'ESRCH', 'EPERM'].includes(error.code)) return null;
    throw error;
  }
}

/** Runs one replica-set member in `folder`, on loopback. Resolves once it takes connections. */
export async function runMongod(program, { folder, port, keyFile, cacheMb = DEFAULT_CACHE_MB }) {
  const dbPath = path.join(folder, 'db');
  const logPath = mongodLogIn(folder);
  mkdirSync(dbPath, { recursive: true, mode: 0o700 });
  const log = openSync(logPath, 'w', 0o600);
  const options = [
    `--dbpath=${dbPath}`,
    `--port=${port}`,
    `--keyFile=${keyFile}`,
    `--wiredTigerCacheSizeGB=${cacheMb / 1024}`,
  ];
  // Detached, so that Ctrl-C reaches the backend alone and it can finish its writes first.
  const keeper = fork(KEEPER, [program, ...options, ...FIXED_OPTIONS], {
    detached: true,
    execArgv: [],
    env: { ...process.env, ...ENVIRONMENT },
    stdio: ['ignore', log, log, 'ipc'],
  });
  closeSync(log);
  const exited = once(keeper, 'exit');

  while (!readFileSync(logPath, 'utf8').includes(READY_LINE)) {
    if (keeper.exitCode !== null || keeper.signalCode) {
      throw new SetupError(diagnose(folder).message);
    }
    await sleep(50);
  }
  keeper.send('started');

  keeper.once('exit', (code, signal) => {
    const orphan = signal && mongodPidIn(folder);
    if (orphan) process.kill(orphan, 'SIGTERM');
  });
  return {
    /** `askToStop` says whether mongod agreed to. If not it gets a signal, which on Windows kills. */
    async stop(askToStop) {
      if (keeper.connected) keeper.send('stopping');
      if (await askToStop?.())
        await Promise.race([exited, sleep(SHUTDOWN_MS, null, { ref: false })]);
      if (keeper.connected) keeper.disconnect();
      await exited;
    },
  };
}
