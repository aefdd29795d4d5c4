import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import { Trade } from '../models/Trade.js';
import routes from '../routes/index.js';
import { follow, newMaster, passDays, quote, trade } from './masters/trading.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { tourRoutes } from './support/routeTour.js';
import { nameOf } from './support/world.js';

const READ_WHOLE = [
  // Every entry is wanted: by a start, a tick or a day's roll.
  /^migration/,
  /^(system\.profile|pricealerts|bookchanges|tasks) \S+ \{\}/,
  /^orders expiresAt_1 /,
  /^(portfolios|followercounts) COLLSCAN \{"untold/,
  // A share's holders are found a few times a day, in the background. An index would tax every fill.
  /^portfolios .*"positions/,
  // These stop soon: they pass over only the simulated Masters, or one day's worth that is to be pruned.
  /^profiles _id_ \{"simulated"/,
  /^(alerts|notices) _id_ \{"createdAt"/,
];
// How the profiler writes the bounds of any value, of any text and of any date or number.
const UNBOUNDED =
  /M(in|ax)Key.*M(in|ax)Key|"".*\{\}|\{\}.*""|Date\((0|-\d{19})\).*Date\(\d{19}|-inf.*inf/;

let api, master, tournament;
const database = () => mongoose.connection.db;

/** The scans in a plan that nothing bounds. A limit does, unless a filter comes before it. */
function walksIn(plan, limited = false) {
  const { stage, filter, indexName, indexBounds, inputStage, inputStages = [] } = plan;
  const stops = (limited || stage === 'LIMIT') && !filter && stage !== 'SORT';
  if (!indexBounds)
    return [inputStage ?? [], inputStages].flat().flatMap((input) => walksIn(input, stops));
  return !stops && UNBOUNDED.test(Object.values(indexBounds)[0].join()) ? [indexName] : [];
}

/** What MongoDB's profiler has seen go through a whole collection, or the whole of an index. */
async function scans() {
  const found = new Set();
  for await (const seen of database().collection('system.profile').find()) {
    const { ns, command, planSummary, execStats = {} } = seen;
    const query = JSON.stringify(command.filter ?? command.q ?? command.query ?? command.pipeline);
    for (const walk of /COLLSCAN/.test(planSummary) ? ['COLLSCAN'] : walksIn(execStats)) {
      // A change stream reads the oplog from its end, and so has no query when it asks for more.
      if (query && !query.includes('$changeStream'))
        found.add(`${ns.replace(/^\w+\./, '')} ${walk} ${query}`);
    }
  }
  return [...found].filter((scan) => !READ_WHOLE.some((allowed) => allowed.test(scan)));
}

before(async () => {
  api = await startTestBackend({ env: { DEMO_MASTERS: 'on' } });
  master = await newMaster(api);
  const contest = { name: 'Open', metric: 'nav', period: 'daily' };
  tournament = bodyOf(await api.admin.post('/admin/tournaments', contest));
  await database().createCollection('system.profile', { capped: true, size: 2 ** 28 });
  await database().command({ profile: 1, filter: { planSummary: /SCAN/ } });
});
after(() => api.stop());

test('no route scans a collection or a whole index', async () => {
  const unvisited = new Set(routes.map(nameOf));
  function watch(name, request) {
    unvisited.delete(name);
    return request();
  }
  const cast = { url: api.url, admin: api.admin, master, tournamentId: tournament.id };
  await tourRoutes(cast, { username: 'tourist', watch });

  // These are off the tour: one works only once, one starts training a model, and one is a file.
  const [bot] = bodyOf(await api.admin.get('/admin/simulated-masters')).items;
  bodyOf(await api.admin.delete(`/admin/simulated-masters/${bot.id}`));
  bodyOf(await master.get('/strategies/models'));
  const headers = { authorization: `Bearer ${master.token}` };
  assert.match(await (await fetch(`${api.url}/api/trades.csv`, { headers })).text(), /PTT/);
  assert.deepEqual([...unvisited].sort(), [
    'DELETE /admin/simulated-masters/:id',
    'GET /strategies/models',
    'GET /trades.csv',
  ]);
  assert.deepEqual(await scans(), []);
});

test('no job does, and neither does a start', async () => {
  const user = await api.newUser();
  await follow(user, master, { lossLimitThb: 500, sellOnLossLimit: true });
  bodyOf(await user.post(`/tournaments/${tournament.id}/join`));
  const rule = { kind: 'rule', ruleJson: { type: 'rsi' }, symbols: 'AOT', maxPositionThb: 9000 };
  bodyOf(await user.put('/strategies', { name: 'Swing', ...rule }));
  const waiting = { type: 'conditional', condVolumeMin: 1e9 };
  bodyOf(await master.post('/orders', { symbol: 'AOT', side: 'buy', qty: 100, ...waiting }));

  // A copy, news, a loss limit, then an expiry, two rolls, a finish, strategies and the bots' turns.
  await trade(api, master, 'buy', 1000, 'AOT', 50);
  await api.step();
  await api.step({
    dividends: [{ symbol: 'AOT', perShare: 1 }],
    news: [{ kind: 'company', symbol: 'AOT', tone: 'bad' }],
  });
  await quote(api, 'AOT', 40);
  await api.restart();
  await passDays(api, 2);
  bodyOf(await master.delete('/account'));
  await api.step();

  assert.equal(bodyOf(await user.get(`/tournaments/${tournament.id}`)).status, 'finished');
  assert.deepEqual(await scans(), []);
});

test('the profiler does catch a scan, and a walk of a whole index', async () => {
  await Trade.collection.findOne({ symbol: 'NONE' });
  await Trade.collection.findOne({ symbol: 'NONE' }, { sort: { _id: -1 } });
  await Trade.collection.findOne({ portfolioId: /NONE/ });
  const caught = (await scans()).filter((scan) => scan.startsWith('trades '));
  assert.equal(caught.length, 3, caught.join('\n'));
});
