import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as upgradeEngine } from '../../migrations/002f-engine.js';
import { Lease } from '../../models/Lease.js';
import { Order } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';
import { audit } from '../../services/audit/audit.js';
import { bookEntryOf } from '../../services/ledger/bookEntry.js';
import { settlementTasks } from '../../services/engine/settlement.js';
import { Deposed, laneOf } from '../../services/ledger/lanes.js';
import { assertHas, limit, useMarket, when } from './support.js';

const market = useMarket();

test('an order triggered before a crash keeps that tick’s price, and fills once', async () => {
  const ann = await market.trader();
  const order = await ann.place('buy', 100, limit(39));
  const entry = bookEntryOf(await Order.findById(order.id).lean());
  const tick = {
    at: market.api.ctx.market.now(),
    quotes: [{ symbol: 'PTT', last: 38_50, volume: 0 }],
  };
  // What a crash leaves behind: the tick's task, here twice over, and no settlement.
  await Task.insertMany(
    [1, 2].map((tickSeq) => ({ ...settlementTasks([entry], tick)[0], tickSeq })),
  );

  await market.api.restart();
  await market.quote(37);
  assertHas(await ann.read(order), { status: 'filled', fillPrice: 38.5 });
  assert.equal((await ann.get('/trades')).body.items.length, 1);
});

test('a settlement that format 1 left unfinished is finished at its own prices', async () => {
  const ann = await market.trader({ holding: 100 });
  const orders = [
    await ann.place('buy', 100, limit(39)),
    await ann.place('sell', 100, when({ trailPct: 2 })),
  ];
  const refs = orders.map(({ id }) => `${ann.id} ${id} 0`);
  const { seq: tickSeq, state } = market.api.ctx.market;
  const payload = { refs, at: state.at, prices: { PTT: { last: 38_50, volume: 0 } } };
  await Task.create({ kind: 'settle', queue: `settle:${laneOf(ann.id)}`, tickSeq, payload });

  await upgradeEngine(Task.db.db);
  await market.api.restart();
  for (const order of orders)
    assertHas(await ann.read(order), { status: 'filled', fillPrice: 38.5 });
});

test('an engine whose term is over cannot commit', async () => {
  const ann = await market.trader();
  const { term } = await Lease.findById('engine');
  await market.api.restart();
  await assert.rejects(
    market.api.ctx.ledger.change(ann.id, (desk) => desk.awardPoints(ann.id, 'streak', 5), { term }),
    Deposed,
  );
  assertHas((await ann.get('/points')).body, { balance: 0 });
});

test('the audit catches a planted error in cash, holds, shares, points or a trade', async () => {
  const ann = await market.trader({ holding: 200 });
  const errors = [
    [Portfolio, { _id: ann.id }, 'cash', /cash is/],
    [Portfolio, { _id: ann.id }, 'heldCash', /held cash is 1, should be 0/],
    [Portfolio, { _id: ann.id }, 'positions.0.qty', /PTT shares is 201, should be 200/],
    [Portfolio, { _id: ann.id }, 'points', /points is 2, should be 1/],
    [Trade, { portfolioId: ann.id }, 'price', /one trade for each filled order/],
  ];
  for (const [Model, filter, field, complaint] of errors) {
    await Model.collection.updateOne(filter, { $inc: { [field]: 1 } });
    assert.match((await audit()).join('\n'), complaint);
    await Model.collection.updateOne(filter, { $inc: { [field]: -1 } });
  }
});
