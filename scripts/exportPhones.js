// Bundles the app for Android and iOS, which needs neither SDK and catches web-only imports.
import { runOrExplain } from '../backend/config/SetupError.js';
import { runExpo } from './run.js';

// Hermes's compiler ships for x64 only.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
const platforms = ['--platform', 'android', '--platform', 'ios'];

await runOrExplain(() =>
  runExpo('The phone export', ['export', ...platforms, '--output-dir', 'dist-phones', ...bytecode]),
);
