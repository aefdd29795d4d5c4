import { readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import migrateMongo from 'migrate-mongo';
import mongoose from 'mongoose';
import { SetupError } from '../config/SetupError.js';
import { newId } from '../models/ids.js';
import { duplicateKeyOf } from './connection.js';

const CHANGELOG = 'migrations';
export const MIGRATION_LOCK = 'migrationlock';
export const UNFINISHED_RESTORE = 'unfinishedrestore';
const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
const LOCK_MS = 15_000;

/** migrate-mongo's own lock looks and then writes, so two processes can both take it. */
async function holdingLock(db, work) {
  const locks = db.collection(MIGRATION_LOCK);
  const holder = newId();
  const extend = [{ $set: { holder, until: { $add: ['$$NOW', LOCK_MS] } } }];
  for (;;) {
    try {
      const lapsed = { _id: 'lock', until: { $lt: new Date() } };
      await locks.updateOne(lapsed, extend, { upsert: true });
      break;
    } catch (error) {
      if (!duplicateKeyOf(error)) throw error;
      await sleep(200);
    }
  }

  const finished = work();
  const settled = Promise.allSettled([finished]);
  while (!(await Promise.race([settled, sleep(LOCK_MS / 3, false, { ref: false })]))) {
    await locks.updateOne({ holder }, extend);
  }
  await locks.deleteOne({ holder });
  return finished;
}

export const appliedMigrations = () =>
  mongoose.connection.db.collection(CHANGELOG).distinct('fileName');

/** Refuses a database, or a backup, that has had migrations which this version does not know. */
export async function refuseNewerFormat(appliedNames, migrationsDir = MIGRATIONS_DIR) {
  const known = await readdir(migrationsDir);
  const unknown = appliedNames.find((name) => !known.includes(name));
  if (unknown) {
    throw new SetupError(
      `This data was written by a newer TamTrade (migration ${unknown}). Upgrade TamTrade, or restore an older backup.`,
    );
  }
}

/** Runs each pending migration once, however many processes start together. */
export async function migrate(migrationsDir = MIGRATIONS_DIR) {
  const { db } = mongoose.connection;
  if (await db.listCollections({ name: UNFINISHED_RESTORE }).hasNext()) {
    throw new SetupError('A restore into this database has not finished. Run the restore again.');
  }
  migrateMongo.config.set({
    migrationsDir,
    changelogCollectionName: CHANGELOG,
    moduleSystem: 'esm',
  });
  return holdingLock(db, async () => {
    await refuseNewerFormat(await appliedMigrations(), migrationsDir);
    return migrateMongo.up(db, mongoose.connection.getClient());
  });
}
