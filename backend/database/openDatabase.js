import { checkpointWhenBusy } from './checkpoints.js';
import { connect, disconnect } from './connection.js';
import { startLocalDatabase } from './localDatabase.js';

/** Connects to MONGODB_URI, or else starts the local database. Resolves with how to close it. */
export async function openDatabase({ mongodbUri, dataDir, cacheMb }, report) {
  const local = mongodbUri ? null : await startLocalDatabase(dataDir, { report, cacheMb });
  const stopCheckpoints = local && checkpointWhenBusy();
  const close = async () => {
    stopCheckpoints?.();
    await disconnect();
    await local?.stop();
  };
  try {
    await connect(mongodbUri ?? local.uri);
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}
