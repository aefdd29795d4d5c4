import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { MINUTE } from '../../../rules/calendar.js';
import { APP_NAME } from '../../database/connection.js';
import jobs from '../../jobs/index.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { laneOf } from '../../services/ledger/lanes.js';
import { assertHas, limit, useMarket, when } from '../orders/support.js';
import { bodyOf, eventually, TEST_SETTINGS } from '../support/index.js';

TEST_SETTINGS.LOG_LEVEL = 'silent';
const broken = new Set();
const calls = [];
let engine;

function act(name) {
  calls.push(name);
  if (broken.has(name)) throw new Error(`${name} is broken`);
}

jobs.unshift({
  name: 'Planted',
  start: (ctx) => (engine = ctx.engine),
  beforeTick: () => act('beforeTick'),
  afterTick: () => act('afterTick'),
  dayEnd: () => act('dayEnd'),
  tasks: { planted: (_ctx, { payload }) => act(payload.name) },
});

const market = useMarket();
const timesCalled = (name) => calls.filter((call) => call === name).length;
const setAside = async () => bodyOf(await market.api.anonymous.get('/health')).setAside;

async function twoInOneLane() {
  const seen = new Map();
  for (;;) {
    const user = await market.trader();
    if (seen.has(laneOf(user.id))) return [seen.get(laneOf(user.id)), user];
    seen.set(laneOf(user.id), user);
  }
}

/** Writes a portfolio in a transaction that is then left open, as by a process that was killed. */
async function lockPortfolio(context, _id, appName) {
  const client = await mongoose.mongo.MongoClient.connect(market.api.env.MONGODB_URI, { appName });
  context.after(() => client.close());
  const session = client.startSession();
  session.startTransaction();
  const portfolios = client.db().collection(Portfolio.collection.name);
  await portfolios.updateOne({ _id }, { $inc: { seq: 1 } }, { session });
  return session;
}

test('a job that throws is tried three times, set aside and reported, and the market goes on', async () => {
  const ann = await market.trader();
  const resting = await ann.place('buy', 100, limit(35));
  const hooks = ['dayEnd', 'beforeTick', 'afterTick'];
  hooks.forEach((hook) => broken.add(hook));
  calls.length = 0;
  await market.nextDay();
  const order = await ann.place('buy', 100);
  await market.quote(40);
  assertHas(await ann.read(resting), { status: 'expired' });
  assertHas(await ann.read(order), { status: 'filled' });
  assert.deepEqual(hooks.map(timesCalled), [3, 3, 3]);
  assert.deepEqual(
    await setAside(),
    hooks.map((hook) => `Planted (${hook})`),
  );

  broken.clear();
  await market.api.step({ at: new Date(+market.api.ctx.market.now() + MINUTE) });
  await market.api.step();
  assert.deepEqual(await setAside(), ['Planted (dayEnd)']);
});

test('a task that throws is set aside, its queue moves on, and the next start tries it again', async () => {
  broken.add('first');
  await engine.owe(
    ['first', 'second'].map((name) => ({ kind: 'planted', queue: 'q', payload: { name } })),
  );
  await market.api.step();
  await market.api.step();
  assert.deepEqual(['first', 'second'].map(timesCalled), [3, 1]);
  assert.ok((await setAside()).includes('Task planted'));

  broken.clear();
  await market.api.restart();
  await market.api.step();
  assert.deepEqual(
    [timesCalled('first'), await setAside(), await Task.countDocuments()],
    [4, [], 0],
  );
});

test('a portfolio that cannot be stored costs its lane no fill and no roll', async () => {
  const [ann, bob] = await twoInOneLane();
  const orders = [await ann.place('buy', 100), await bob.place('buy', 100)];
  const resting = await bob.place('buy', 100, limit(35));
  const setCash = (cash) =>
    Portfolio.collection.updateOne(
      { _id: ann.id },
      { $set: { cash } },
      { bypassDocumentValidation: true },
    );
  await setCash(NaN);
  await market.quote(40);
  await market.nextDay();
  assertHas(await bob.read(orders[1]), { status: 'filled' });
  assertHas(await bob.read(resting), { status: 'expired' });

  await setCash(1_000_000_00);
  await market.api.restart();
  assertHas(await ann.read(orders[0]), { status: 'filled', fillPrice: 40 });
});

test('an open transaction holds up only its own portfolio', async (context) => {
  const [ann, bob] = await twoInOneLane();
  const held = await ann.place('buy', 100);
  const session = await lockPortfolio(context, ann.id, 'another program');
  const placing = ann.place('buy', 100, limit(35));
  const order = await bob.place('buy', 100);
  const stepping = market.quote(41);
  await eventually(async () => (await bob.read(order)).status === 'filled');
  assertHas(await ann.read(held), { status: 'open' });

  // It would fail if Bob had had to wait for MongoDB to end the transaction.
  await session.commitTransaction();
  await Promise.all([placing, stepping]);
  assertHas(await ann.read(held), { status: 'filled', fillPrice: 41 });
});

test('and one that a TamTrade process left is ended before MongoDB would', async (context) => {
  const admin = mongoose.connection.db.admin();
  await admin.command({ setParameter: 1, transactionLifetimeLimitSeconds: 3600 });
  const ann = await market.trader();
  await lockPortfolio(context, ann.id, `${APP_NAME} killed`);
  assertHas(await ann.place('buy', 100), { status: 'open' });
});

test('a trailing stop that is edited between its trigger and its settlement sells', async () => {
  const ann = await market.trader({ last: 50, holding: 200 });
  const stop = await ann.place('sell', 100, when({ trailPct: 5 }));
  await market.quote(50);

  // The edit takes the lane first, and commits only once the tick has triggered the old terms.
  const { ledger, market: view } = market.api.ctx;
  const editing = ledger.change(ann.id, async (desk) => {
    await eventually(() => view.quote('PTT').last === 47_00);
    const [order] = await desk.storage.loadOrders({ _id: stop.id });
    desk.edit(order, { qty: 200 });
  });
  await Promise.all([editing, market.quote(47)]);
  assertHas(await ann.read(stop), { status: 'filled', qty: 200, fillPrice: 47 });
});
