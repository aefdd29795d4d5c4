import { migrate } from '../database/migrate.js';
import { audit } from '../services/audit/audit.js';
import { progressLine } from './progress.js';
import { withDatabase } from './withDatabase.js';

export default async function reportAudit(config) {
  const problems = await withDatabase(config, async () => {
    await migrate();
    return audit(progressLine('Auditing'));
  });
  for (const problem of problems) console.log(problem);
  console.log(problems.length > 0 ? `Problems found: ${problems.length}` : 'The books balance.');
  if (problems.length > 0) process.exitCode = 1;
}
