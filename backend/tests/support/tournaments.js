import { bodyOf } from './client.js';

/** Scenario steps for tournaments and accounts on the scripted market. Money is in baht. */
export function tournamentSteps(api) {
  const later = (milliseconds) => new Date(+api.ctx.market.now() + milliseconds).toISOString();
  const setPrice = (last, symbol = 'PTT') =>
    api.step({ quotes: [{ symbol, last, prevClose: last }] });

  /** Market orders of all these users, filled on one tick at `price`. */
  async function trade(users, side, price, { symbol = 'PTT', qty = 100 } = {}) {
    for (const user of [users].flat()) {
      bodyOf(await user.post('/orders', { symbol, side, qty, type: 'market' }));
    }
    await setPrice(price, symbol);
  }

  const read = async (id, user = api.admin) => bodyOf(await user.get(`/tournaments/${id}`));

  return {
    later,
    setPrice,
    trade,
    read,
    newUsers: (count) => Promise.all(Array.from({ length: count }, () => api.newUser())),

    /** Starts a second after the last fill so far, and lasts a week, unless told otherwise. */
    async create(fields) {
      await api.step();
      const usual = { name: 'Test Cup', metric: 'nav', period: 'weekly', startAt: later(0) };
      return bodyOf(await api.admin.post('/admin/tournaments', { ...usual, ...fields }));
    },

    async join({ id }, ...users) {
      for (const user of users) bodyOf(await user.post(`/tournaments/${id}/join`));
    },

    /** Buys 400 shares at 30 and sells them in four parts, three of them at a profit. */
    async winThreeOfFour(user) {
      await setPrice(30);
      await trade(user, 'buy', 30, { qty: 400 });
      for (const price of [33, 34, 28, 35]) await trade(user, 'sell', price);
    },

    /** The leaderboard as [profileId, rank, score] rows. */
    board: async ({ id }) =>
      (await read(id)).leaderboard.items.map(({ profileId, rank, score }) => [
        profileId,
        rank,
        score,
      ]),

    prizesOf: async (user) =>
      bodyOf(await user.get('/points'))
        .items.filter(({ reason }) => reason === 'tournament_rank')
        .map(({ amount }) => amount),
  };
}
