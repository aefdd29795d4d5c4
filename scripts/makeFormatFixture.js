// Writes a small backup in today's stored format, which backend/tests/storedData.test.js opens.
// Once a format is released its fixture stays as it is: a later format gets a file of its own.
import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DAY } from '../rules/calendar.js';
import { writeBackup } from '../backend/database/backup.js';
import { appliedMigrations } from '../backend/database/migrate.js';
import { Installation } from '../backend/models/Installation.js';
import { Session } from '../backend/models/Session.js';
import { pruneCandles } from '../backend/services/market/candles.js';
import { startTestBackend } from '../backend/tests/support/index.js';
import { buildWorld } from '../backend/tests/support/world.js';

const api = await startTestBackend();
try {
  await buildWorld(api);
  // The invented history of prices is most of a new database.
  await pruneCandles(new Date(+api.ctx.market.now() + 5 * 365 * DAY));
  await Session.deleteMany();
  await Installation.updateOne({}, { tokenSecret: '00'.repeat(32) });

  // A format's migrations share their number: 002a, 002b and so on.
  const format = Math.max(...(await appliedMigrations()).map((name) => parseInt(name, 10)));
  const file = fileURLToPath(
    new URL(`../backend/tests/fixtures/format-${format}.jsonl.gz`, import.meta.url),
  );
  rmSync(file, { force: true });
  console.log(`Wrote ${await writeBackup(file)} documents to ${file}`);
} finally {
  await api.stop();
}
