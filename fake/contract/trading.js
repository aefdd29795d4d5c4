import assert from 'node:assert/strict';
import { bodyOf } from '../../backend/tests/support/client.js';
import { DAY, MINUTE } from '../../rules/calendar.js';

export const market = (side, qty, symbol) => ({ symbol, side, type: 'market', qty });

/** Moves the market's clock on by `ms`. */
export async function pass(api, ms, options) {
  const { at } = bodyOf(await api.step());
  await api.step({ at: new Date(Date.parse(at) + ms), ...options });
}

export default {
  async 'a stop-limit, an exit and a dividend show in the results'(api) {
    const ann = await api.newUser();
    await api.quote('PTT', 40, { prevClose: 40 });
    await ann.post('/orders', { ...market('buy', 1000, 'PTT'), trailPct: 20, note: '=งบดี' });
    await api.step();
    const stopLimit = { type: 'conditional', condPriceOp: 'lte', condPrice: 38, limitPrice: 37.5 };
    await ann.post('/orders', { ...market('sell', 400, 'PTT'), ...stopLimit });
    await api.step({ dividends: [{ symbol: 'PTT', perShare: 1.5 }] });
    for (const last of [36, 37.6, 32]) {
      await api.quote('PTT', last);
      await ann.post('/orders', market('sell', 1000, 'PTT'));
      for (const route of ['/portfolio', '/orders', '/portfolio/performance']) await ann.get(route);
    }
    assert.equal(bodyOf(await ann.get('/dividends?symbol=PTT')).items[0].amount, 1500);
    assert.equal(bodyOf(await ann.get('/trades?side=sell')).items[0].exit, 'trailing');
    assert.equal((await ann.get('/trades.csv')).status, 200);
  },

  async 'quotes, charts and the watchlist'(api) {
    const ann = await api.newUser();
    await api.anonymous.get('/health');
    await api.quote('KBANK', 150, { prevClose: 140, volume: 5000, bidVol: 100, offerVol: 900 });
    await api.quote('KBANK', 150, { volume: 1 });
    await ann.get('/quotes');
    assert.equal(bodyOf(await ann.get('/quotes?side=sell&minPct=5')).items[0].symbol, 'KBANK');
    await ann.get('/quotes/kbank');
    await ann.get('/quotes/NOPE');
    for (const range of ['1D', '1Y']) await ann.get(`/quotes/KBANK/candles?range=${range}`);
    await ann.get('/sparklines');
    for (const symbol of ['PTT', 'AOT', 'PTT']) await ann.put(`/watchlist/${symbol}`);
    await ann.delete('/watchlist/PTT');
    assert.deepEqual(bodyOf(await ann.get('/watchlist')).symbols, ['AOT']);
  },

  async 'an order is validated, placed once and charged its fee'(api) {
    const [ann, bob] = [await api.newUser(), await api.newUser({ locale: 'th' })];
    await api.quote('PTT', 35, { prevClose: 35 });
    for (const user of [ann, bob]) await user.post('/orders', market('buy', 150, 'PTT'));
    await ann.post('/orders', market('sell', 100, 'PTT'));
    const once = () => ann.post('/orders', market('buy', 100, 'PTT'), { 'Idempotency-Key': 'a' });
    const { id } = bodyOf(await once());
    assert.equal(bodyOf(await once()).id, id);
    await ann.get('/portfolio');
    await api.step();

    assert.equal(bodyOf(await ann.get('/portfolio')).cash, 996_450);
    assert.equal((await bob.get(`/orders/${id}`)).status, 404);
    assert.equal((await ann.delete(`/orders/${id}`)).status, 409);
    await ann.get('/trades?symbol=PTT');
    await ann.get('/points');
    await ann.post('/portfolio/reset');
  },

  async 'conditions and exits trigger, and what is left expires'(api) {
    const ann = await api.newUser();
    await api.quote('AOT', 31, { prevClose: 31 });
    const place = async (side, terms) =>
      bodyOf(await ann.post('/orders', { ...market(side, 500, 'AOT'), ...terms })).id;
    const dip = await place('buy', {
      type: 'conditional',
      condPriceOp: 'lte',
      condPrice: 30,
      condVolumeMin: 1_000_000,
      condJoin: 'and',
      stopLoss: 25,
    });
    const limit = await place('buy', { type: 'limit', limitPrice: 24 });
    await ann.delete(`/orders/${await place('buy', { type: 'limit', limitPrice: 23 })}`);
    await ann.patch(`/orders/${limit}`, { qty: 700 });
    await api.quote('AOT', 29.9, { volume: 1_200_000 });
    assert.equal(bodyOf(await ann.get(`/orders/${dip}`)).fillPrice, 29.9);

    await place('sell', { type: 'conditional', trailPct: 5 });
    for (const last of [29, 33, 32, 31.3]) {
      await ann.get('/orders?status=unfilled');
      await api.quote('AOT', last);
    }
    await pass(api, 16 * MINUTE, { publish: false });
    assert.equal((await ann.post('/orders', market('buy', 100, 'AOT'))).body.code, 'pricesStale');

    await pass(api, 2 * DAY);
    const { next } = bodyOf(await ann.get('/orders?limit=3'));
    await ann.get(`/orders?cursor=${next}`);
    assert.equal(bodyOf(await ann.get(`/orders/${limit}`)).status, 'expired');
    await ann.get('/alerts');
    await ann.get('/portfolio');
    await ann.get('/portfolio/history?range=1W');
  },

  async 'a tournament is joined, ranked, finished and paid'(api) {
    const [ann, bob] = [await api.newUser(), await api.newUser()];
    const now = Date.parse(bodyOf(await api.quote('BBL', 100)).at);
    const window = { startAt: new Date(now + MINUTE), endAt: new Date(now + 10 * MINUTE) };
    const draft = { name: 'Sprint', metric: 'winRate', period: 'custom', ...window };
    const { id } = bodyOf(await api.admin.post('/admin/tournaments', draft));
    await api.admin.patch(`/admin/tournaments/${id}`, { metric: 'nav' });
    const rules = bodyOf(await api.admin.get('/admin/point-rules'));
    await api.admin.put('/admin/point-rules', { ...rules, ranks: [70, 50, 25] });
    for (const user of [bob, bob]) await user.post(`/tournaments/${id}/join`);
    await bob.get('/tournaments?status=upcoming');

    await pass(api, 2 * MINUTE);
    await ann.post('/orders', market('buy', 1000, 'BBL'));
    await ann.post(`/tournaments/${id}/join`);
    await api.step();
    await api.quote('BBL', 101);
    await ann.get(`/tournaments/${id}`);

    await pass(api, 10 * MINUTE);
    assert.equal(bodyOf(await ann.get('/points')).balance, 71);
    await bob.delete('/account');
    await ann.get(`/tournaments/${id}/leaderboard`);
    await ann.get('/tournaments');
  },
};
