import { probePort } from '../backend/config/ports.js';
import { loadConfig } from '../backend/config/settings.js';
import { runOrExplain } from '../backend/config/SetupError.js';
import { step } from '../simulator/clock.js';
import { addUser } from '../fake/controls.js';
import { startFake } from '../fake/server.js';
import { buildWebIfStale } from './webBuild.js';

const TICK_MS = 1000;

await runOrExplain(async () => {
  const config = loadConfig();
  await probePort(config);
  await buildWebIfStale(config.webDir);
  const { world, url } = await startFake({ ...config, startAt: new Date() });

  // The same quotes are published again each second, so that orders fill. A step that an admin
  // makes may have put the market's clock ahead of the wall's.
  const tick = () => step(world, { at: new Date(Math.max(Date.now(), world.market.now())) });
  setInterval(tick, TICK_MS);

  const admin = addUser(world, {
    username: 'admin',
    displayName: 'Admin',
    locale: 'en',
    role: 'admin',
  });
  console.log(`TamTrade's stand-in is running at ${url}. It keeps nothing when it stops.`);
  console.log(`Create an account, or sign in as ${admin.username} with ${admin.password}`);
});
