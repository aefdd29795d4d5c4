// The backend on the local network, and Expo's development server for a phone on that network.
import { runOrExplain } from '../backend/config/SetupError.js';
import { loadConfig } from '../backend/config/settings.js';
import { startBackend } from '../backend/server.js';
import { runExpo } from './run.js';

await runOrExplain(async () => {
  const backend = await startBackend({ ...loadConfig(), host: '0.0.0.0' }, console.error);
  const { port } = new URL(backend.url);
  console.error(`The backend is listening on port ${port} of every network this computer is on.`);
  try {
    await runExpo('The development server', ['start', ...process.argv.slice(2)], {
      env: {
        PORT: port,
        // Expo Go on an iPhone opens a project only if the command line is signed in.
        EXPO_OFFLINE: process.env.EXPO_OFFLINE,
        // One bundle. Split, each part would carry its own copy of the libraries.
        EXPO_NO_METRO_LAZY: '1',
      },
      stdio: 'inherit',
    });
  } finally {
    await backend.stop();
  }
});
