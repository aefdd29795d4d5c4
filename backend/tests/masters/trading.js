import { DAY } from '../../../rules/calendar.js';
import { bodyOf } from '../support/index.js';
import { makeMaster } from '../support/makeMaster.js';

export async function newMaster(api, { displayName, ...record } = {}) {
  const user = await api.newUser({ displayName });
  await makeMaster(api, user, record);
  return user;
}

export const quote = (api, symbol, last) => api.step({ quotes: [{ symbol, last }] });

/** Places a market order and fills it at `price`. */
export async function trade(api, user, side, qty, symbol, price) {
  await quote(api, symbol, price);
  bodyOf(await user.post('/orders', { symbol, side, qty, type: 'market' }));
  await api.step();
}

export const passDays = (api, days, step) =>
  api.step({ at: new Date(+api.ctx.market.now() + days * DAY), ...step });

export const follow = async (user, master, settings) =>
  bodyOf(
    await user.post('/follows', {
      masterId: master.id,
      mode: 'auto',
      allocationPct: 10,
      perTradeCapThb: 50_000,
      ...settings,
    }),
  );

/** The user's row in the ranking, or undefined. */
export const rowOf = async (api, { id }) =>
  bodyOf(await api.admin.get('/masters?limit=200')).items.find((row) => row.id === id);
