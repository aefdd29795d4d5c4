// `node --import ./scripts/setUp.js SCRIPT` installs the libraries before SCRIPT's imports load.
import { runOrExplain } from '../backend/config/SetupError.js';
import { installIfMissing } from './install.js';

await runOrExplain(installIfMissing);
if (process.exitCode) process.exit();
