// A backup is gzipped lines of Extended JSON: a header, then for each collection a line that names
// it and its indexes, followed by a line for each document.
import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import mongoose from 'mongoose';
import { SetupError } from '../config/SetupError.js';
import { appliedMigrations, MIGRATION_LOCK } from './migrate.js';

export const BACKUP_FORMAT = 'tamtrade-backup-1';
export const DOCUMENTS_AT_ONCE = 1000;

// Not relaxed and not promoted, so that every number comes back as the type that it was.
const line = (value) => `${mongoose.mongo.BSON.EJSON.stringify(value, { relaxed: false })}\n`;

async function* textOf(db, session, onProgress) {
  yield line({ format: BACKUP_FORMAT, migrations: await appliedMigrations() });
  const collections = await db.listCollections({ type: 'collection' }).toArray();
  const { objects: total } = await db.stats();
  let count = 0;
  for (const { name, options } of collections.sort((a, b) => a.name.localeCompare(b.name))) {
    if (name === MIGRATION_LOCK || name.startsWith('system.')) continue;
    const collection = db.collection(name);
    const indexes = (await collection.indexes()).filter((index) => index.name !== '_id_');
    const lines = [line({ collection: name, options, indexes })];
    const reading = { session, promoteValues: false, batchSize: DOCUMENTS_AT_ONCE };
    for await (const document of collection.find({}, reading)) {
      onProgress((count += 1), total);
      if (lines.push(line({ document })) === DOCUMENTS_AT_ONCE) yield lines.splice(0).join('');
    }
    yield lines.join('');
  }
}

/** Writes every collection as of one instant, while trading goes on. Resolves with the count. */
export async function writeBackup(file, onProgress = () => {}) {
  const output = await open(file, 'wx', 0o600).catch((cause) => {
    throw new SetupError(`Cannot create ${file} (${cause.code}). Name a new file.`, { cause });
  });
  let count = 0;
  const { connection } = mongoose;
  try {
    await connection.getClient().withSession({ snapshot: true }, (session) => {
      const text = textOf(connection.db, session, (done, total) =>
        onProgress((count = done), total),
      );
      return pipeline(text, createGzip(), output.createWriteStream({ flush: true }));
    });
  } catch (error) {
    await rm(file);
    if (error.codeName !== 'SnapshotTooOld') throw error;
    throw new SetupError(
      "The backup outlasted the server's snapshots. Raise its minSnapshotHistoryWindowInSeconds.",
    );
  }
  return count;
}
