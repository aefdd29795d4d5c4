import { once } from 'node:events';
import http from 'node:http';
import express from 'express';
import { createLog } from '../backend/config/log.js';
import { listen } from '../backend/config/ports.js';
import { parseConfig } from '../backend/config/settings.js';
import { answerErrors } from '../backend/middleware/answerErrors.js';
import { createHttpApp } from '../backend/middleware/httpApp.js';
import { serveLive } from '../backend/middleware/liveSocket.js';
import { urlOf } from '../backend/server.js';
import { translate } from '../backend/services/translate.js';
import { TOPICS } from '../rules/live/topics.js';
import { addDemo } from '../simulator/demo.js';
import { authenticate } from '../simulator/people.js';
import { createWorld } from '../simulator/world.js';
import { controlRoutes, obeySwitches } from './controls.js';
import { createMemoryReceipts } from './receipts.js';
import routes, { PARTS } from './routes.js';

const FOR_TESTS = { PORT: '0', DEMO_MASTERS: 'off' };

/** Serves the API from memory. `settings` are the backend's, and `startAt` for the market's clock. */
export async function startFake(settings) {
  const config = {
    ...parseConfig(FOR_TESTS),
    ...settings,
    marketMode: 'scripted',
    rateLimit: false,
  };
  const world = createWorld({ parts: PARTS, config, translate });
  world.log = createLog(config);
  if (config.demoMasters) addDemo(world);

  const userOf = (token) => authenticate(world, token);
  const api = createHttpApp(world, [...routes, ...controlRoutes], {
    authenticate: userOf,
    receipts: createMemoryReceipts(),
    isStoreUp: () => true,
  });
  // A failure that was asked for is not worth a log line.
  const answerSwitches = answerErrors(createLog({ logLevel: 'silent' }));
  const app = express().use('/api', obeySwitches(world), answerSwitches).use(api);
  const server = http.createServer({ keepAliveTimeout: 65_000 }, app);
  const port = await listen(server, config);
  const live = serveLive(server, world, userOf);
  world.onChange(() => {
    live.sendBoard();
    live.tell(TOPICS, { urgent: true });
    live.checkTokens();
  });

  async function stop() {
    live.close();
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  }
  return { world, url: urlOf(config.host, port), stop };
}
