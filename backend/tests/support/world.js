import { bodyOf } from './client.js';
import { makeMaster } from './makeMaster.js';

const buy = { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 };

/** A valid body for each route that takes one, given the ids of a world. */
const bodiesIn = ({ ann, master, otherMaster }) => ({
  'POST /auth/signup': { username: 'newcomer', password: 'a long secret' },
  'POST /auth/signin': { username: ann.username, password: ann.password },
  'POST /auth/password': { currentPassword: 'not my password', newPassword: 'a long secret' },
  'POST /auth/reset': { username: ann.username, code: 'AAAA', newPassword: 'a long secret' },
  'POST /profile': { displayName: 'Newcomer', locale: 'th' },
  'PATCH /profile': { locale: 'en' },
  'POST /orders': buy,
  'PATCH /orders/:id': { qty: 200 },
  'POST /price-alerts': { symbol: 'PTT', condPriceOp: 'gte', condPrice: 99 },
  'POST /reports': { masterId: master.id },
  'POST /follows': {
    masterId: otherMaster.id,
    mode: 'auto',
    allocationPct: 10,
    perTradeCapThb: 50_000,
  },
  'PATCH /follows/:id': { allocationPct: 20 },
  'POST /follows/:id/buys': { symbol: 'PTT' },
  'POST /follows/:id/funds': { amountThb: 1000 },
  'POST /alerts/read': { ids: [] },
  'POST /alerts/:id/copy': {},
  'PUT /practice/lessons/:id': { passed: true },
  'PUT /strategies': {
    name: 'Crossing',
    kind: 'rule',
    symbols: ['PTT'],
    ruleJson: { type: 'priceCross', period: 20 },
    maxPositionThb: 50_000,
  },
  'POST /admin/market/step': { quotes: [{ symbol: 'PTT', last: 35 }] },
  'POST /admin/tournaments': { name: 'Open', metric: 'nav', period: 'weekly' },
  'PATCH /admin/tournaments/:id': { name: 'Grand Open' },
  'PUT /admin/point-rules': {
    trade: 1,
    tradeDailyCap: 20,
    copied: 2,
    streak: 5,
    ranks: [100, 50, 25],
  },
});

export const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/**
 * One of everything, for the tests that walk the route table: Ann follows a Master, and has a
 * position, an open order, an alert, a strategy and a place in a tournament. Bob has nothing.
 */
export async function buildWorld(api) {
  const [ann, bob, master, otherMaster] = await Promise.all(
    ['ann', 'bob', 'mai', 'nit'].map((name) =>
      api.newUser({ username: `${name}.signs.in`, displayName: name }),
    ),
  );
  const world = { ann, bob, master, otherMaster };
  const bodies = bodiesIn(world);
  const send = async (user, name, changes) => {
    const [method, path] = name.split(' ');
    return bodyOf(await user[method.toLowerCase()](path, { ...bodies[name], ...changes }));
  };

  await makeMaster(api, master);
  await makeMaster(api, otherMaster);
  await send(api.admin, 'POST /admin/market/step');
  const tournament = await send(api.admin, 'POST /admin/tournaments');
  bodyOf(await ann.post(`/tournaments/${tournament.id}/join`));
  bodyOf(await ann.put('/watchlist/PTT'));
  const follow = await send(ann, 'POST /follows', { masterId: master.id, mode: 'alert' });
  const strategy = await send(ann, 'PUT /strategies', { enabled: false });
  await send(ann, 'POST /orders');
  const order = await send(ann, 'POST /orders', { type: 'limit', limitPrice: 30 });
  const priceAlert = await send(ann, 'POST /price-alerts');
  await send(master, 'POST /orders');
  await api.step();
  const [alert] = bodyOf(await ann.get('/alerts')).items;
  bodyOf(await master.patch('/profile', { bio: 'Buy my course' }));
  await send(ann, 'POST /reports');
  const [report] = bodyOf(await api.admin.get('/admin/reports')).items;

  // A path's parameter is known by the word before it.
  const ids = {
    alerts: alert.id,
    follows: follow.id,
    lessons: 'stop-loss',
    masters: master.id,
    orders: order.id,
    'price-alerts': priceAlert.id,
    quotes: 'PTT',
    reports: report.id,
    'simulated-masters': master.id,
    strategies: strategy.id,
    tournaments: tournament.id,
    users: bob.id,
    watchlist: 'PTT',
  };
  const pathOf = ({ path }) =>
    path.replace(/([\w-]+)\/:\w+/g, (whole, kind) => {
      if (!ids[kind]) throw new Error(`The world has no example for ${whole}`);
      return `${kind}/${ids[kind]}`;
    });
  function bodyFor(route) {
    if (route.body && !bodies[nameOf(route)])
      throw new Error(`The world has no body for ${nameOf(route)}`);
    return bodies[nameOf(route)];
  }

  /** Calls a route of the table with a valid request about Ann's things. */
  const call = (client, route) => client[route.method](pathOf(route), bodyFor(route));
  return { ...world, ids, pathOf, bodyFor, call };
}
