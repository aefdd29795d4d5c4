// Builds the web app into WEB_DIR, unless the build there is of the present sources.
import { runOrExplain } from '../backend/config/SetupError.js';
import { loadConfig } from '../backend/config/settings.js';
import { buildWebIfStale } from './webBuild.js';

await runOrExplain(() => buildWebIfStale(loadConfig().webDir));
