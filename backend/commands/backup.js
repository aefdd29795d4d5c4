import { writeBackup } from '../database/backup.js';
import { progressLine } from './progress.js';
import { withDatabase } from './withDatabase.js';

export default async function backup(config, file) {
  const count = await withDatabase(config, () => writeBackup(file, progressLine('Backing up')));
  console.log(`Wrote ${count} documents to ${file}. It holds password hashes, so keep it private.`);
}
