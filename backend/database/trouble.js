// Why the database is away, in one message for the operator and one word for the API's answers.

import fs from 'node:fs';
import path from 'node:path';
import { SetupError } from '../config/SetupError.js';
import { isDatabaseAway, onDatabaseChange } from './connection.js';

// mongod makes its journal files whole, 100 MB at a time.
const LEAST_FREE_BYTES = 200 * 2 ** 20;

let current;

/** 'folderGone', 'diskFull' or 'databaseDown' while the database is away. */
export const databaseTrouble = () => current;

export const mongodLogIn = (folder) => path.join(folder, 'mongod.log');

/** The first error that mongod logged after it last began. */
function complaintIn(logPath) {
  if (!fs.existsSync(logPath)) return '';
  const lastRun = fs.readFileSync(logPath, 'utf8').split('"MongoDB starting"').at(-1);
  const [line] = /^\{.*"s":"[EF]".*\}$/m.exec(lastRun) ?? [];
  if (!line) return '';
  const { msg, attr } = JSON.parse(line);
  return ` It said: ${typeof attr?.error === 'string' ? attr.error : msg}`;
}

/** `{ cause, message }`. `folder` is the local database's, or null for an outside one. */
export function diagnose(folder) {
  if (!folder) {
    const message = 'The replica set at MONGODB_URI cannot be reached, or has no primary.';
    return { cause: 'databaseDown', message };
  }
  if (!fs.existsSync(path.join(folder, 'db'))) {
    const message = `The data folder ${folder} has been moved or deleted. Put it back, or stop TamTrade and set DATA_DIR to its new place.`;
    return { cause: 'folderGone', message };
  }
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < LEAST_FREE_BYTES) {
    const message = `The disk that holds ${folder} is full, so MongoDB cannot run. Free at least 500 MB.`;
    return { cause: 'diskFull', message };
  }
  const logPath = mongodLogIn(folder);
  const message = `MongoDB has stopped or does not answer. Its log is ${logPath}.${complaintIn(logPath)}`;
  return { cause: 'databaseDown', message };
}

const folderOf = ({ mongodbUri, dataDir }) => (mongodbUri ? null : dataDir);

/** Runs a command. If the database goes away under it, it fails with the cause. */
export const explainingOutage = (config, run) =>
  run().catch((cause) => {
    throw isDatabaseAway(cause)
      ? new SetupError(diagnose(folderOf(config)).message, { cause })
      : cause;
  });

/** Logs one line when the database goes away, and one when it is back. Returns how to stop. */
export const reportTrouble = (config, log) =>
  onDatabaseChange((up) => {
    const trouble = up ? null : diagnose(folderOf(config));
    current = trouble?.cause;
    if (trouble) log.error(trouble.message);
    else log.warn('The database is back');
  });
