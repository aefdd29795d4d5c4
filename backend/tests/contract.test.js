// The routes that outside programs rely on: one row and one test each, run in order on one world.
// A row is the route, the fields that its answer must have, and optionally who calls it.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import routes from '../routes/index.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { buildWorld, nameOf } from './support/world.js';

const inside = (path, fields) => fields.replace(/\S+/g, (field) => `${path}.${field}`);
const listOf = (fields) => `next ${inside('items.0', fields)}`;

const PROFILE = 'id authId displayName locale role isMaster masterSince suspended points createdAt';
const QUOTE = 'symbol last prevClose changePct volume bidVol offerVol at';
const ORDER = `id portfolioId symbol side type qty limitPrice condPriceOp condPrice condVolumeMin
  condJoin status fillPrice fee source sourceRef createdAt filledAt reason expiresAt`;
const TRADE = 'id orderId portfolioId symbol side qty price realizedPnl at';
const MASTER = 'id displayName simulated returnPct winRate followers';
const FOLLOW = 'id followerId masterId mode allocationPct perTradeCapThb active';
const ALERT =
  'id followerId masterOrderId status createdAt symbol side price suggestedQty note orderId';
const TOURNAMENT = 'id name metric period startAt endAt status';
const STRATEGY = `id ownerId name kind symbols ruleJson modelVersion threshold maxPositionThb enabled
  lastRunAt lastError`;
const POSITION = inside('positions.0', 'symbol qty availableQty avgCost');
const DEPTH = 'depth.bids.0.price depth.bids.0.volume depth.offers.0.price depth.offers.0.volume';

const CONTRACT = [
  ['GET /health', '', 'anonymous'],
  ['POST /auth/signup', 'token profile', 'anonymous'],
  ['POST /profile', PROFILE, 'newcomer'],
  ['POST /auth/signout', '', 'newcomer'],
  ['POST /auth/signin', `token ${inside('profile', PROFILE)}`, 'anonymous'],
  ['GET /profile', PROFILE],
  ['PATCH /profile', PROFILE],
  ['GET /portfolio', `cash availableCash nav dayChange ${POSITION}`],
  ['GET /quotes', `${inside('items.49', QUOTE)} ${inside('market', 'open stale at')}`],
  ['GET /quotes/:symbol', `${QUOTE} ${DEPTH}`],
  ['POST /orders', ORDER],
  ['GET /orders', listOf(ORDER)],
  ['GET /orders/:id', ORDER],
  ['DELETE /orders/:id', ORDER],
  ['GET /trades', listOf(TRADE)],
  ['GET /masters', listOf(MASTER)],
  ['GET /masters/:id', `${MASTER} trades.19.symbol`],
  ['POST /follows', FOLLOW],
  ['GET /follows', listOf(FOLLOW)],
  ['PATCH /follows/:id', FOLLOW],
  ['GET /alerts', `pending notices cursor ${inside('items.0', ALERT)}`],
  ['GET /alerts/history', listOf(ALERT)],
  ['POST /alerts/:id/copy', ORDER],
  ['POST /admin/market/step', 'at', 'admin'],
  ['POST /alerts/:id/dismiss', ''],
  ['DELETE /follows/:id', ''],
  ['GET /tournaments', listOf(TOURNAMENT)],
  [
    'GET /tournaments/:id',
    `${TOURNAMENT} ${inside('leaderboard', listOf('profileId displayName score rank'))}`,
  ],
  ['POST /tournaments/:id/join', '', 'bob'],
  ['PUT /strategies', STRATEGY],
  ['GET /strategies', listOf(STRATEGY)],
  ['DELETE /strategies/:id', ''],
  ['GET /points', `balance today ${listOf('id profileId reason amount at')}`],
  ['POST /admin/tournaments', TOURNAMENT, 'admin'],
  ['PATCH /admin/tournaments/:id', TOURNAMENT, 'admin'],
  ['POST /admin/users/:profileId/suspension', '', 'admin'],
  ['DELETE /admin/users/:profileId/suspension', '', 'admin'],
  ['POST /portfolio/reset', ''],
  ['DELETE /account', ''],
];

let api;
let world;
let callers;
before(async () => {
  api = await startTestBackend();
  world = await buildWorld(api);
  callers = { ...world, anonymous: api.anonymous, admin: api.admin };
});
after(() => api.stop());

/** What a row leaves ready for a later one. */
const AFTERWARDS = {
  'POST /auth/signup': ({ token }) => (callers.newcomer = api.client(token)),
  'POST /alerts/:id/copy': () =>
    world.master.post('/orders', { symbol: 'PTT', side: 'sell', type: 'market', qty: 100 }),
  'POST /admin/market/step': async () =>
    (world.ids.alerts = bodyOf(await world.ann.get('/alerts')).items[0].id),
};

const valueAt = (body, path) => path.split('.').reduce((value, key) => value?.[key], body);

for (const [name, fields, caller = 'ann'] of CONTRACT) {
  test(`${name} keeps its contract`, async () => {
    const route = routes.find((candidate) => nameOf(candidate) === name);
    const body = bodyOf(await world.call(callers[caller], route));
    await AFTERWARDS[name]?.(body);
    const missing = fields.split(/\s+/).filter((path) => path && valueAt(body, path) === undefined);
    assert.deepEqual(missing, []);
  });
}

test('GET /openapi.json describes every route, from the schemas that validate it', async () => {
  const { paths } = bodyOf(await api.anonymous.get('/openapi.json'));
  for (const route of routes) {
    const operation = paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method];
    assert.ok(operation.summary, nameOf(route));
    assert.equal(Boolean(operation.requestBody), Boolean(route.body), nameOf(route));
  }
  const order = paths['/orders'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(order.required, ['symbol', 'side', 'type', 'qty']);
  assert.equal(order.properties.qty.multipleOf, 100);
  assert.deepEqual(paths['/quotes'].get.parameters.map(({ name }) => name).sort(), [
    'maxPct',
    'minPct',
    'q',
    'side',
  ]);
});
