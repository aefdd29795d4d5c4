import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import { Trade } from '../models/Trade.js';
import routes from '../routes/index.js';
import { follow, newMaster, passDays, quote, trade } from './masters/trading.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { tourRoutes } from './support/routeTour.js';
import { nameOf } from './support/world.js';

// A change stream reads the oplog from its end, and the list of migrations is read once a start.
const READ_WHOLE = /\.(bulletins|migration\w*|changelog|system\.profile)$/;

let api, master, tournament;
const database = () => mongoose.connection.db;

/** What MongoDB's profiler has seen scan a collection. */
async function scans() {
  const seen = await database().collection('system.profile').find().toArray();
  const described = seen
    .filter(({ ns }) => !READ_WHOLE.test(ns))
    .map(({ ns, command }) => `${ns} ${JSON.stringify(command.filter ?? command.q ?? command)}`);
  return [...new Set(described)];
}

before(async () => {
  api = await startTestBackend({ env: { DEMO_MASTERS: 'on' } });
  master = await newMaster(api);
  const contest = { name: 'Open', metric: 'nav', period: 'daily' };
  tournament = bodyOf(await api.admin.post('/admin/tournaments', contest));
  await database().command({ profile: 1, filter: { planSummary: /COLLSCAN/ } });
});
after(() => api.stop());

test('no route scans a collection', async () => {
  const unvisited = new Set(routes.map(nameOf));
  function watch(name, request) {
    unvisited.delete(name);
    return request();
  }
  const cast = { url: api.url, admin: api.admin, master, tournamentId: tournament.id };
  await tourRoutes(cast, { username: 'tourist', watch });

  // These two are off the tour: one works only once, and the other starts training a model.
  const [bot] = bodyOf(await api.admin.get('/admin/simulated-masters')).items;
  bodyOf(await api.admin.delete(`/admin/simulated-masters/${bot.id}`));
  bodyOf(await master.get('/strategies/models'));
  assert.deepEqual([...unvisited].sort(), [
    'DELETE /admin/simulated-masters/:id',
    'GET /strategies/models',
  ]);
  assert.deepEqual(await scans(), []);
});

test('no job scans a collection, and neither does a start', async () => {
  const user = await api.newUser();
  await follow(user, master, { lossLimitThb: 500, sellOnLossLimit: true });
  bodyOf(await user.post(`/tournaments/${tournament.id}/join`));
  const rule = { kind: 'rule', ruleJson: { type: 'rsi' }, symbols: 'AOT', maxPositionThb: 9000 };
  bodyOf(await user.put('/strategies', { name: 'Swing', ...rule }));
  const waiting = { type: 'conditional', condVolumeMin: 1e9 };
  bodyOf(await master.post('/orders', { symbol: 'AOT', side: 'buy', qty: 100, ...waiting }));

  // A copy, a loss limit, and then an expiry, two rolls, a finish, strategies and the bots' turns.
  await trade(api, master, 'buy', 1000, 'AOT', 50);
  await api.step();
  await quote(api, 'AOT', 40);
  await api.restart();
  await passDays(api, 2);
  bodyOf(await master.delete('/account'));
  await api.step();

  assert.equal(bodyOf(await user.get(`/tournaments/${tournament.id}`)).status, 'finished');
  assert.deepEqual(await scans(), []);
});

test('the profiler does catch a scan', async () => {
  await Trade.collection.findOne({ symbol: 'NONE' });
  assert.ok((await scans()).some((scan) => scan.endsWith('.trades {"symbol":"NONE"}')));
});
