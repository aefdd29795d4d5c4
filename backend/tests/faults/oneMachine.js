import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { calendarFor, DAY, HOUR, MINUTE } from '../../../rules/calendar.js';
import { connect, disconnect } from '../../database/connection.js';
import { runningLocalUri, startLocalDatabase } from '../../database/localDatabase.js';
import { mongodPidIn } from '../../database/mongodProcess.js';
import { MarketState } from '../../models/MarketState.js';
import { BIN, launch } from '../support/backendProcess.js';
import {
  eventually,
  removeFolder,
  spawnBackend,
  temporaryFolder,
  TEST_SETTINGS,
} from '../support/index.js';
import { LIVE, seedCrowd, SYMBOLS } from './crowd.js';

const LONGEST_START_MS = 4000;
// Longer than the driver takes to give up on a silent server.
const FREEZE_MS = 9000;
const COMMAND = [process.execPath, '--import', import.meta.resolve('./wallClock.js'), BIN];

const readMarket = () => eventually(() => MarketState.collection.findOne());

/** One backend that runs its own MongoDB, as `npm start` does. */
export async function startOneMachine(cleanUps, seed) {
  const env = { ...TEST_SETTINGS, ...LIVE, DATA_DIR: temporaryFolder(), MONGODB_URI: '' };
  cleanUps.add(() => removeFolder(env.DATA_DIR));
  const database = await startLocalDatabase(env.DATA_DIR);
  const crowd = await seedCrowd(database.uri, seed).finally(database.stop);
  let backend = null;
  let watchedUri;

  const everStarted = [];

  env.WALL_CLOCK_SHIFT = path.join(env.DATA_DIR, 'shift');
  /** The backend's alone. */
  const setClock = (time) => writeFileSync(env.WALL_CLOCK_SHIFT, `${time - Date.now()}`);
  setClock(Date.now());

  async function jumpTo(time) {
    setClock(time);
    await eventually(async () => (await readMarket()).at >= time);
  }

  async function start() {
    backend = await spawnBackend(env, COMMAND);
    everStarted.push(backend);
  }

  function stopBackend(signal) {
    const stopping = backend?.stop(signal);
    backend = null;
    return stopping;
  }

  async function killAndStart() {
    await stopBackend('SIGKILL');
    await start();
  }

  /** Connects this process to the database, whose port may change with a restart. */
  async function watch() {
    const uri = await eventually(() => runningLocalUri(env.DATA_DIR));
    if (uri === watchedUri) return;
    await disconnect();
    await connect(uri);
    watchedUri = uri;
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
    watch,

    // Nothing here restarts mongod or reconnects the backend. They must do that by themselves.
    faults: {
      'kill the backend': killAndStart,
      async 'kill mongod'() {
        await signalMongod('SIGKILL');
      },
      async 'kill both'() {
        await signalMongod('SIGKILL');
        await killAndStart();
      },
      async 'kill the backend, and again as it starts'(draw) {
        await stopBackend('SIGKILL');
        const starting = launch(env, COMMAND);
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
      async 'sleep for a weekend'() {
        await jumpTo(+(await readMarket()).now + 2.5 * DAY);
      },
      async 'die on the tick that pays dividends'() {
        const { dayEndsAt } = await readMarket();
        const xd = { date: calendarFor('always').tradingDate(dayEndsAt), perShare: 25 };
        const $set = Object.fromEntries(SYMBOLS.map((symbol) => [`companies.${symbol}.xd`, xd]));
        await MarketState.collection.updateOne({}, { $set });
        // The first restart is only for the engine to read those dates.
        await killAndStart();
        await watch();
        await jumpTo(+dayEndsAt + MINUTE);
        await killAndStart();
      },
      async 'set the clock back an hour'() {
        setClock((await readMarket()).now - HOUR);
        await eventually(() => backend.stderr.includes('s behind the market'));
      },
      async 'run the clock past the roll, correct it and restart'() {
        const { now, dayEndsAt } = await readMarket();
        await jumpTo(+dayEndsAt + MINUTE);
        setClock(+now);
        await killAndStart();
      },
    },
  };
}
