import mongoose from 'mongoose';
import { SetupError } from '../config/SetupError.js';
import { hasLocalDatabase, runningLocalUri } from '../database/localDatabase.js';
import { SNAPSHOT_SECONDS } from '../database/mongodProcess.js';
import { openDatabase } from '../database/openDatabase.js';

const LONGEST_COMMAND_SECONDS = 3600;

/** For speed, the local mongod forgets a snapshot within seconds. Backups and audits need longer. */
async function keepingSnapshots(work) {
  const keepFor = (seconds) =>
    mongoose.connection.db
      .admin()
      .command({ setParameter: 1, minSnapshotHistoryWindowInSeconds: seconds });
  await keepFor(LONGEST_COMMAND_SECONDS);
  try {
    return await work();
  } finally {
    await keepFor(SNAPSHOT_SECONDS);
  }
}

/** Runs `work` on the database of a running backend, or else starts it for just that long. */
export async function withDatabase(config, work, { create = false } = {}) {
  const { mongodbUri, dataDir } = config;
  if (!create && !mongodbUri && !hasLocalDatabase(dataDir)) {
    throw new SetupError(
      `There is no database in ${dataDir}. Start TamTrade once, or set DATA_DIR.`,
    );
  }
  const uri = mongodbUri ?? (await runningLocalUri(dataDir));
  const database = await openDatabase({ ...config, mongodbUri: uri });
  try {
    return await (mongodbUri ? work() : keepingSnapshots(work));
  } finally {
    await database.close();
  }
}
