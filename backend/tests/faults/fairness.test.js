import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import jobs from '../../jobs/index.js';
import { noCrowds, settlementTasks } from '../../services/engine/settlement.js';
import { laneOf } from '../../services/ledger/lanes.js';
import { useMarket } from '../orders/support.js';
import { bodyOf } from '../support/index.js';
import { makeMaster } from '../support/makeMaster.js';

const turns = [];
let engine;
jobs.push({
  name: 'Planted',
  start: (ctx) => (engine = ctx.engine),
  tasks: {
    planted: (ctx, { payload }) => ctx.ledger.change(payload.id, () => turns.push(payload.master)),
  },
});

const market = useMarket();
const TICK = { at: new Date(0), quotes: [{ symbol: 'PTT', last: 40_00, volume: 0 }] };
// Ids that end alike share a lane.
const due = (name, masterId, id = name) => ({
  id,
  owner: `${name}-00`,
  revision: 0,
  symbol: 'PTT',
  masterId,
});
const ownIn = (tasks) =>
  tasks.find(({ queue }) => queue === 'settle:own:0').payload.due.map(({ id }) => id);

test('own orders and small crowds settle ahead of a large one, but not of their owner’s copies', () => {
  const crowds = noCrowds();
  const crowd = Array.from({ length: 1000 }, (_, index) => due(`follower${index}`, 'large'));
  const first = [...crowd, due('ann', 'small'), due('follower1', null, 'own order')];
  assert.deepEqual(ownIn(settlementTasks(first, TICK, crowds)), ['follower1', 'own order', 'ann']);
  assert.deepEqual(ownIn(settlementTasks([due('follower2'), due('ann')], TICK, crowds)), ['ann']);
});

test('440 portfolios of one lane with 500 due orders each make 440 small tasks', () => {
  const entries = Array.from({ length: 440 * 500 }, (_, id) => due(id % 440, null, id));
  const tasks = settlementTasks(entries, TICK);
  assert.equal(tasks.length, 440);
  assert.ok(tasks.every((task) => mongoose.mongo.BSON.calculateObjectSize(task) < 100_000));
});

test('in a lane, a request overtakes the engine’s waiting work', async () => {
  const { lanes } = market.api.ctx;
  const order = [];
  const run = (name, urgent) => lanes.run(0, { urgent }, () => order.push(name));
  await Promise.all([run('copies', false), run('more copies', false), run('request', true)]);
  assert.deepEqual(order, ['request', 'copies', 'more copies']);
});

test('Masters take turns, however much one of them is owed', async () => {
  const { id } = await market.trader();
  const task = (master) => ({
    kind: 'planted',
    queue: `copies:${master}:0`,
    payload: { id, master },
  });
  await engine.owe([...Array(30).fill('large'), 'small'].map(task));
  await market.api.step();
  assert.equal(turns.length, 31);
  assert.ok(turns.indexOf('small') < 15, turns.join());
});

test('a Master’s copies wait in queues of that Master’s own', async () => {
  const [master, ann] = [await market.trader(), await market.trader()];
  await makeMaster(market.api, master);
  const settings = { mode: 'auto', allocationPct: 10, perTradeCapThb: 50_000 };
  bodyOf(await ann.post('/follows', { masterId: master.id, ...settings }));
  const woken = [];
  market.api.ctx.bus.on('tasksOwed', ({ queues }) => woken.push(...queues));
  await master.place('buy', 100);
  await market.quote(40);
  assert.ok(woken.includes(`copies:${master.id}:${laneOf(ann.id)}`), woken.join());
});
