import { checkBackup, restoreBackup } from '../database/restore.js';
import { progressLine } from './progress.js';
import { withDatabase } from './withDatabase.js';

export default async function restore(config, file) {
  const count = await checkBackup(file);
  const show = progressLine('Restoring');
  await withDatabase(config, () => restoreBackup(file, (done) => show(done, count)), {
    create: true,
  });
  console.log(`Restored ${count} documents from ${file}.`);
}
