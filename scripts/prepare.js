// npm runs this before it packs, and in an install from git: the package carries its web app built.
import { parseConfig } from '../backend/config/settings.js';
import { runOrExplain } from '../backend/config/SetupError.js';
import { buildWebIfStale } from './webBuild.js';

await runOrExplain(() => buildWebIfStale(parseConfig({}).webDir));
