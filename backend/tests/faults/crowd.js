import { bodyOf, startTestBackend } from '../support/index.js';
import { makeMaster } from '../support/makeMaster.js';

export const LIVE = { MARKET_MODE: 'live', MARKET_HOURS: 'always', LOG_LEVEL: 'info' };

export const SYMBOLS = ['PTT', 'AOT', 'CPALL'];

const BY_AMOUNT = { amountThb: 20_000_000 };
const BY_ALLOCATION = { allocationPct: 1, perTradeCapThb: 20_000 };

const several = (count, make) => Promise.all(Array.from({ length: count }, make));

/** Fills a new database with people to trade and copy, and leaves no backend running on it. */
export async function seedCrowd(uri, seed = 1) {
  const api = await startTestBackend({
    env: { ...LIVE, LOG_LEVEL: 'warn', MONGODB_URI: uri, MARKET_SEED: `${seed}` },
  });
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
      for (const [index, follower] of [...crowd.autoFollowers, ...crowd.handFollowers].entries()) {
        const mode = crowd.autoFollowers.includes(follower) ? 'auto' : 'alert';
        const terms = { masterId: master.id, mode, ...(index < 4 ? BY_AMOUNT : BY_ALLOCATION) };
        bodyOf(await follower.post('/follows', terms));
      }
    }
    return crowd;
  } finally {
    await api.stop();
  }
}
