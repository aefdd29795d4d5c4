import { reportTrouble } from '../database/trouble.js';
import { startBackend } from '../server.js';

const STOP_WITHIN_MS = 15_000;

export default async function serve(config) {
  const backend = await startBackend(config, (step) => console.log(`${step}…`));
  const stopReporting = reportTrouble(config, backend.ctx.log);

  let stopping = false;
  async function stop() {
    // npm passes Ctrl-C on, so the signal comes twice.
    if (stopping) return;
    stopping = true;
    console.log('Stopping…');
    setTimeout(() => process.exit(1), STOP_WITHIN_MS);
    stopReporting();
    await backend.stop();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`TamTrade is running at ${backend.url}`);
}
