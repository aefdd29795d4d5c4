// Writes android/ and ios/ for a release build. It needs neither platform's SDK.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import dotenv from 'dotenv';
import { runOrExplain, SetupError } from '../backend/config/SetupError.js';
import { ROOT, runExpo } from './run.js';

await runOrExplain(async () => {
  // Gradle and Xcode read the app's config again, and see .env but not always this shell.
  const { parsed } = dotenv.config({ path: path.join(ROOT, '.env'), quiet: true });
  if (!parsed.API_URL?.startsWith('https://')) {
    throw new SetupError('Set API_URL in .env to the backend’s origin, beginning with https://.');
  }
  // Prebuild adds the app's libraries to `dependencies`, which list only what the backend runs.
  const manifest = path.join(ROOT, 'package.json');
  const before = await readFile(manifest);
  try {
    await runExpo('The prebuild', [
      'prebuild',
      '--clean',
      '--no-install',
      ...process.argv.slice(2),
    ]);
  } finally {
    await writeFile(manifest, before);
  }
});
