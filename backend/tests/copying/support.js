import { useMarket } from '../orders/support.js';
import { bodyOf } from '../support/index.js';
import { makeMaster } from '../support/makeMaster.js';

export { assertHas, assertRefused } from '../orders/support.js';

export const AUTO = { mode: 'auto', allocationPct: 10, perTradeCapThb: 1_000_000 };

/** The orders' test market, at 40 a share, with Masters and Followers. */
export function useCopying(options) {
  const market = useMarket(options);

  async function person(options) {
    const user = await market.trader(options);
    const feed = async () => bodyOf(await user.get('/alerts'));
    return {
      ...user,
      feed,
      alert: async () => (await feed()).items[0],
      copies: async (edits = {}) => user.post(`/alerts/${(await feed()).items[0].id}/copy`, edits),
      orders: async () => bodyOf(await user.get('/orders')).items,
      shares: async () => (await user.portfolio()).positions[0]?.qty ?? 0,
      async follows(master, settings) {
        const size = settings?.amountThb ? { mode: 'auto' } : AUTO;
        return bodyOf(await user.post('/follows', { masterId: master.id, ...size, ...settings }));
      },

      /** A market order, and the tick that fills it. */
      async trades(side, qty, price = 40) {
        const order = await user.place(side, qty);
        await market.quote(price);
        return order;
      },
    };
  }

  return Object.assign(market, {
    person,

    async master() {
      const master = await person();
      await makeMaster(market.api, master);
      return master;
    },

    /** A new Master and one Follower with 100,000 baht. */
    async pair(settings, options) {
      const master = await market.master();
      const follower = await person({ startCash: 100_000, ...options });
      const follow = await follower.follows(master, settings);
      const path = `/follows/${follow.id}`;
      return { master, follower, follow, path, read: async () => bodyOf(await follower.get(path)) };
    },

    /** The same, once the Master has bought 1,000 at 40 and the copy has filled: 200 by default. */
    async invested(settings, options) {
      const pair = await market.pair(settings, options);
      await pair.master.trades('buy', 1000);
      if (settings?.mode === 'alert') bodyOf(await pair.follower.copies());
      await market.quote(40);
      return pair;
    },

    /** A tick in the last second of the trading day. */
    lastTick: (last) =>
      market.api.step({
        at: new Date(market.api.ctx.market.state.dayEndsAt - 1000),
        quotes: [{ symbol: 'PTT', last }],
      }),

    /** Moves the clock on without a tick. */
    pass: (ms) =>
      market.api.step({ at: new Date(+market.api.ctx.market.now() + ms), publish: false }),
  });
}
