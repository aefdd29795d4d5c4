import { bodyOf, startTestBackend } from '../support/index.js';
import { makeMaster } from '../support/makeMaster.js';

export const LIVE = { MARKET_MODE: 'live', MARKET_HOURS: 'always', LOG_LEVEL: 'info' };

const several = (count, make) => Promise.all(Array.from({ length: count }, make));

/** Fills a new database with people to trade and copy, and leaves no backend running on it. */
export async function seedCrowd(uri) {
  const api = await startTestBackend({ env: { ...LIVE, LOG_LEVEL: 'warn', MONGODB_URI: uri } });
  try {
    const user = () => api.newUser({ startCash: 100_000_000 });
    const crowd = {
      masters: await several(2, user),
      autoFollowers: await several(12, user),
      handFollowers: await several(2, user),
      traders: await several(4, user),
      prober: await user(),
      since: new Date(),
    };
    for (const master of crowd.masters) {
      await makeMaster(api, master);
      for (const follower of [...crowd.autoFollowers, ...crowd.handFollowers]) {
        const mode = crowd.autoFollowers.includes(follower) ? 'auto' : 'alert';
        const terms = { masterId: master.id, mode, allocationPct: 1, perTradeCapThb: 20_000 };
        bodyOf(await follower.post('/follows', terms));
      }
    }
    return crowd;
  } finally {
    await api.stop();
  }
}
