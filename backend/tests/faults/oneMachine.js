import { setTimeout as sleep } from 'node:timers/promises';
import { connect, disconnect } from '../../database/connection.js';
import { runningLocalUri, startLocalDatabase } from '../../database/localDatabase.js';
import { mongodPidIn } from '../../database/mongodProcess.js';
import { launch } from '../support/backendProcess.js';
import {
  eventually,
  removeFolder,
  spawnBackend,
  temporaryFolder,
  TEST_SETTINGS,
} from '../support/index.js';
import { LIVE, seedCrowd } from './crowd.js';

const LONGEST_START_MS = 4000;
// Longer than the driver takes to give up on a silent server.
const FREEZE_MS = 9000;

/** One backend that runs its own MongoDB, as `npm start` does. */
export async function startOneMachine(cleanUps) {
  const env = { ...TEST_SETTINGS, ...LIVE, DATA_DIR: temporaryFolder(), MONGODB_URI: '' };
  cleanUps.add(() => removeFolder(env.DATA_DIR));
  const database = await startLocalDatabase(env.DATA_DIR);
  const crowd = await seedCrowd(database.uri).finally(database.stop);
  let backend = null;
  let watchedUri;

  const everStarted = [];

  async function start() {
    backend = await spawnBackend(env);
    everStarted.push(backend);
  }

  function stopBackend(signal) {
    const stopping = backend?.stop(signal);
    backend = null;
    return stopping;
  }

  /** Signals the running mongod, waiting for one other than `except` if need be. */
  async function signalMongod(signal, except) {
    const pid = await eventually(() => {
      const running = mongodPidIn(env.DATA_DIR);
      return running !== except && running;
    });
    process.kill(pid, signal);
    return pid;
  }

  cleanUps.add(async () => {
    await disconnect();
    await stopBackend('SIGTERM');
    await eventually(() => mongodPidIn(env.DATA_DIR) === null);
  });
  await start();
  return {
    crowd,
    urls: () => (backend ? [backend.url] : []),
    everStarted,

    /** Connects this process to the database, whose port may change with a restart. */
    async watch() {
      const uri = await eventually(() => runningLocalUri(env.DATA_DIR));
      if (uri === watchedUri) return;
      await disconnect();
      await connect(uri);
      watchedUri = uri;
    },

    // Nothing here restarts mongod or reconnects the backend. They must do that by themselves.
    faults: {
      async 'kill the backend'() {
        await stopBackend('SIGKILL');
        await start();
      },
      async 'kill mongod'() {
        await signalMongod('SIGKILL');
      },
      async 'kill both'() {
        await signalMongod('SIGKILL');
        await stopBackend('SIGKILL');
        await start();
      },
      async 'kill the backend, and again as it starts'(draw) {
        await stopBackend('SIGKILL');
        const starting = launch(env);
        await sleep(draw() * LONGEST_START_MS);
        await starting.stop('SIGKILL');
        await start();
      },
      async 'kill mongod, and again as it recovers'(draw) {
        const first = await signalMongod('SIGKILL');
        await sleep(draw() * LONGEST_START_MS);
        await signalMongod('SIGKILL', first);
      },
      async 'freeze mongod for 9 s'() {
        const pid = await signalMongod('SIGSTOP');
        await sleep(FREEZE_MS);
        process.kill(pid, 'SIGCONT');
      },
    },
  };
}
