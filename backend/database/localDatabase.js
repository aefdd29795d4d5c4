import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { probePort } from '../config/ports.js';
import { SetupError } from '../config/SetupError.js';
import { findMongod } from './findMongod.js';
import { mongodPidIn, runMongod } from './mongodProcess.js';
import { askToShutDown, localUri, prepareReplicaSet } from './replicaSet.js';

const HANDOVER_MS = 10_000;

const accessFile = (dataDir) => path.join(dataDir, 'database.json');
const newSecret = () => randomBytes(32).toString('hex');

function writePrivately(file, text) {
  writeFileSync(`${file}.new`, text, { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
}

export const hasLocalDatabase = (dataDir) => existsSync(accessFile(dataDir));

const readAccess = (dataDir) =>
  hasLocalDatabase(dataDir) ? JSON.parse(readFileSync(accessFile(dataDir), 'utf8')) : null;

/** Tells a folder from a copy of it, which has the same lock file, port and password. */
function identityOf(dataDir) {
  const { dev, ino } = statSync(dataDir, { bigint: true });
  return `${dev}:${ino}`;
}

/** The last port if it is still free, which spares a reconfiguration. */
const choosePort = (port) => probePort({ port }).catch(() => probePort());

/** The address of the database in `dataDir`, if some process is running it now. */
export async function runningLocalUri(dataDir) {
  const access = readAccess(dataDir);
  if (!access || access.folder !== identityOf(dataDir) || !mongodPidIn(dataDir)) return null;
  // After a power cut the lock file may name a process that is no mongod.
  return (await choosePort(access.port)) === access.port ? null : localUri(access);
}

/** The mongod of a backend that was killed a moment ago is still shutting down. */
async function waitForFolder(dataDir) {
  const deadline = performance.now() + HANDOVER_MS;
  while (await runningLocalUri(dataDir)) {
    if (performance.now() > deadline) {
      throw new SetupError(
        `Another TamTrade is using ${dataDir}. Stop it, or set DATA_DIR to another folder.`,
      );
    }
    await sleep(100);
  }
}

/** Starts the password-protected MongoDB of `dataDir`, creating it the first time. */
export async function startLocalDatabase(dataDir, { report = () => {}, cacheMb } = {}) {
  const program = await findMongod(report);
  report(`Starting the database in ${dataDir}`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  await waitForFolder(dataDir);

  const stored = readAccess(dataDir);
  const folder = identityOf(dataDir);
  const access = {
    folder,
    password: stored?.password ?? newSecret(),
    // A copy must not answer where its original is expected.
    port: await choosePort(stored?.folder === folder ? stored.port : 0),
  };
  const keyFile = path.join(dataDir, 'database.key');
  writePrivately(accessFile(dataDir), JSON.stringify(access));
  writePrivately(keyFile, newSecret());

  const mongod = await runMongod(program, { folder: dataDir, port: access.port, keyFile, cacheMb });
  try {
    await prepareReplicaSet(access);
  } catch (error) {
    await mongod.stop();
    throw error;
  }
  return { uri: localUri(access), stop: () => mongod.stop(() => askToShutDown(access)) };
}
