import { LESSON_IDS } from '../../../rules/practice/progress.js';
import { bodyOf, createClient } from './client.js';

const PASSWORD = 'a long secret';
const BUY = { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 };
const STRATEGY = {
  name: 'Crossing',
  kind: 'rule',
  symbols: ['PTT'],
  ruleJson: { type: 'priceCross', period: 20 },
  maxPositionThb: 50_000,
};

/** Each `send(client, 'POST /orders/:id', {id, query, body})` must succeed, and gives its body. */
const senderOf =
  (watch) =>
  (client, name, { id, query = '', body } = {}) => {
    const [method, path] = name.split(' ');
    const address = path.replace(/:\w+/, id) + (query && `?${query}`);
    return watch(name, async () => bodyOf(await client[method.toLowerCase()](address, body)));
  };

async function signUp(send, { url, admin }, username) {
  const client = (token) => createClient(() => url, token);
  const account = { username, password: PASSWORD };
  const first = client((await send(client(), 'POST /auth/signup', { body: account })).token);
  const profile = { displayName: username, locale: 'en' };
  const { id } = await send(first, 'POST /profile', { body: profile });
  await send(first, 'POST /auth/signout');

  const { code } = await send(admin, 'POST /admin/users/:profileId/reset-code', { id });
  await send(client(), 'POST /auth/reset', { body: { username, code, newPassword: PASSWORD } });
  const second = client((await send(client(), 'POST /auth/signin', { body: account })).token);
  const change = { currentPassword: PASSWORD, newPassword: `${PASSWORD}!` };
  return { id, ...client((await send(second, 'POST /auth/password', { body: change })).token) };
}

async function tradeAndCopy(send, { admin, master, tournamentId }, user) {
  const settings = { mode: 'alert', allocationPct: 10, perTradeCapThb: 50_000 };
  const follow = await send(user, 'POST /follows', { body: { masterId: master.id, ...settings } });
  await send(user, 'PATCH /follows/:id', { id: follow.id, body: { lossLimitThb: 9000 } });
  await send(user, 'PATCH /profile', { body: { locale: 'th', isMaster: true } });
  await send(user, 'POST /tournaments/:id/join', { id: tournamentId });
  await send(user, 'PUT /watchlist/:symbol', { id: 'PTT' });
  const strategy = await send(user, 'PUT /strategies', { body: STRATEGY });
  const order = await send(user, 'POST /orders', {
    body: { ...BUY, type: 'limit', limitPrice: 30 },
  });
  await send(user, 'PATCH /orders/:id', { id: order.id, body: { qty: 200 } });
  await send(user, 'POST /price-alerts', { body: { symbol: 'PTT', condVolumeMin: 1e9 } });
  await send(user, 'DELETE /price-alerts/:id', (await send(user, 'GET /price-alerts')).items[0]);

  const noted = { ...BUY, note: 'Cheap' };
  for (const trader of [user, master, master]) await send(trader, 'POST /orders', { body: noted });
  await send(admin, 'POST /admin/market/step', { body: { quotes: [{ symbol: 'PTT', last: 35 }] } });
  const [copied, dismissed] = (await send(user, 'GET /alerts')).items;
  await send(user, 'POST /alerts/:id/copy', { id: copied.id, body: {} });
  await send(user, 'POST /alerts/:id/dismiss', { id: dismissed.id });
  await send(user, 'POST /alerts/read', { body: { ids: [copied.id] } });
  await send(user, 'POST /follows/:id/buys', { id: follow.id, body: BUY });
  await send(user, 'POST /reports', {
    body: { masterId: master.id, orderId: copied.masterOrderId },
  });
  await send(user, 'PUT /practice/lessons/:id', { id: LESSON_IDS[0], body: { passed: true } });
  return { follow, strategy, order };
}

function readings({ admin, master, tournamentId }, user, { follow, order }) {
  const preview = 'allocationPct=10&perTradeCapThb=50000';
  const plain = (client, paths) => paths.split(/\s+/).map((path) => [client, `GET ${path}`]);
  return [
    // The Master has a past, and so reads whatever a past makes longer.
    ...plain(master, '/profile /portfolio /portfolio/history /orders /trades /points /followers'),
    ...plain(master, '/masters /masters/me /quotes /sparklines /tournaments /health'),
    ...plain(master, '/portfolio/performance /dividends /news /calendar'),
    ...['symbol=PTT', 'kind=rumour', 'affecting=PTT'].map((query) => [
      user,
      'GET /news',
      { query },
    ]),
    ...plain(user, '/alerts /alerts/history /follows /strategies /watchlist'),
    ...plain(admin, '/admin/users /admin/actions /admin/point-rules /admin/simulated-masters'),
    [admin, 'GET /admin/users', { query: 'q=tour' }],
    [user, 'GET /orders', { query: 'status=open' }],
    [master, 'GET /orders', { query: 'symbol=TOP' }],
    [user, 'GET /orders/:id', { id: order.id }],
    [user, 'GET /quotes/:symbol', { id: 'PTT' }],
    [user, 'GET /quotes/:symbol/candles', { id: 'PTT', query: 'range=1M' }],
    [user, 'GET /masters/:id', { id: master.id }],
    [user, 'GET /masters/:id/preview', { id: master.id, query: preview }],
    [user, 'GET /follows/:id', { id: follow.id }],
    [user, 'GET /follows/:id/alerts', { id: follow.id }],
    [user, 'GET /follows/:id/holdings', { id: follow.id }],
    [user, 'GET /follows/:id/comparison', { id: follow.id }],
    [user, 'GET /tournaments', { query: 'status=active' }],
    [user, 'GET /tournaments/:id', { id: tournamentId }],
    [user, 'GET /tournaments/:id/leaderboard', { id: tournamentId }],
  ];
}

async function administer(send, { admin }, user) {
  const contest = {
    name: 'Later',
    metric: 'nav',
    period: 'weekly',
    startAt: '2028-01-03T00:00:00Z',
  };
  const { id } = await send(admin, 'POST /admin/tournaments', { body: contest });
  await send(admin, 'PATCH /admin/tournaments/:id', { id, body: { name: 'Much later' } });
  await send(
    admin,
    'DELETE /admin/reports/:id',
    (await send(admin, 'GET /admin/reports')).items[0],
  );
  const rules = await send(admin, 'GET /admin/point-rules');
  await send(admin, 'PUT /admin/point-rules', { body: rules });
  await send(admin, 'POST /admin/users/:profileId/suspension', { id: user.id, body: {} });
  await send(admin, 'DELETE /admin/users/:profileId/suspension', { id: user.id });
}

/**
 * A newcomer's whole life, from sign-up to deletion, over HTTP alone and through nearly every
 * route. `cast` is `{url, admin, master, tournamentId}` on a scripted market, and
 * `watch(routeName, request)` runs each request. Reads are repeated `reads` times.
 */
export async function tourRoutes(cast, { username, watch, reads = 1 }) {
  const send = senderOf(watch);
  const user = await signUp(send, cast, username);
  const made = await tradeAndCopy(send, cast, user);
  for (const reading of readings(cast, user, made)) {
    for (let count = 0; count < reads; count += 1) await send(...reading);
  }

  await send(user, 'DELETE /orders/:id', { id: made.order.id });
  await send(user, 'DELETE /strategies/:id', { id: made.strategy.id });
  await send(user, 'DELETE /watchlist/:symbol', { id: 'PTT' });
  await send(user, 'DELETE /follows/:id', { id: made.follow.id });
  const withAmount = { masterId: cast.master.id, mode: 'auto', amountThb: 100_000 };
  const { id } = await send(user, 'POST /follows', { body: withAmount });
  await send(user, 'POST /follows/:id/funds', { id, body: { amountThb: 50_000 } });
  await administer(send, cast, user);
  await send(user, 'POST /portfolio/reset');
  await send(user, 'DELETE /account');
}
