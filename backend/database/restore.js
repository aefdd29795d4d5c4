import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import mongoose from 'mongoose';
import { SetupError } from '../config/SetupError.js';
import { BACKUP_FORMAT, DOCUMENTS_AT_ONCE } from './backup.js';
import { refuseNewerFormat, UNFINISHED_RESTORE } from './migrate.js';

const { EJSON } = mongoose.mongo.BSON;

async function* linesOf(file) {
  const input = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let unfinished = '';
  for await (const text of input) {
    const lines = (unfinished + text).split('\n');
    unfinished = lines.pop();
    yield* lines;
  }
  if (unfinished) yield unfinished;
}

/** Reads the whole file before anything is written. Resolves with its count of documents. */
export async function checkBackup(file) {
  let header;
  let count = 0;
  try {
    for await (const line of linesOf(file)) {
      const entry = JSON.parse(line);
      header ??= entry;
      if (entry.document) count += 1;
    }
  } catch (cause) {
    throw new SetupError(`${file} is not a whole TamTrade backup (${cause.message}).`, { cause });
  }
  if (header?.format !== BACKUP_FORMAT) throw new SetupError(`${file} is not a TamTrade backup.`);
  await refuseNewerFormat(header.migrations);
  return count;
}

/** Leaves the database empty but for a mark, which keeps the backend off it until the end. */
async function claimEmpty(db) {
  const names = (await db.collections()).map((collection) => collection.collectionName);
  if (names.length > 0 && !names.includes(UNFINISHED_RESTORE)) {
    throw new SetupError('This database is not empty. Restore into a new DATA_DIR or database.');
  }
  if (names.length === 0) await db.createCollection(UNFINISHED_RESTORE);
  for (const name of names) if (name !== UNFINISHED_RESTORE) await db.dropCollection(name);
}

export async function restoreBackup(file, onProgress = () => {}) {
  const { db } = mongoose.connection;
  await claimEmpty(db);
  let target;
  const batch = [];
  let count = 0;

  async function flush() {
    if (batch.length === 0) return;
    onProgress((count += batch.length));
    await target.insertMany(batch.splice(0));
  }

  for await (const line of linesOf(file)) {
    const { collection, options, indexes, document } = EJSON.parse(line, { relaxed: false });
    if (collection) {
      await flush();
      target = await db.createCollection(collection, options);
      if (indexes.length > 0) await db.command({ createIndexes: collection, indexes });
    } else if (document && batch.push(document) === DOCUMENTS_AT_ONCE) await flush();
  }
  await flush();
  await db.dropCollection(UNFINISHED_RESTORE);
}
