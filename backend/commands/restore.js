import { checkBackup, restoreBackup } from '../database/restore.js';
import { withDatabase } from './withDatabase.js';

export default async function restore(config, file) {
  const count = await checkBackup(file);
  await withDatabase(config, () => restoreBackup(file), { create: true });
  console.log(`Restored ${count} documents from ${file}.`);
}
