// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { runOrExplain } from '../backend/config/SetupError.js';
import { runExpo } from './run.js';

const platforms = ['--platform', 'android', '--platform', 'ios'];
// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await runOrExplain(() =>
  runExpo('The phone bundles', [
    'export',
    ...platforms,
    ...bytecode,
    '--output-dir',
    'dist-phones',
  ]),
);
