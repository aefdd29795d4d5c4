import { SetupError } from '../config/SetupError.js';
import { hasLocalDatabase, runningLocalUri } from '../database/localDatabase.js';
import { openDatabase } from '../database/openDatabase.js';

/** Runs `work` on the database of a running backend, or else starts it for just that long. */
export async function withDatabase({ mongodbUri, dataDir }, work, { create = false } = {}) {
  if (!create && !mongodbUri && !hasLocalDatabase(dataDir)) {
    throw new SetupError(
      `There is no database in ${dataDir}. Start TamTrade once, or set DATA_DIR.`,
    );
  }
  const uri = mongodbUri ?? (await runningLocalUri(dataDir));
  const database = await openDatabase({ mongodbUri: uri, dataDir });
  try {
    return await work();
  } finally {
    await database.close();
  }
}
