import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import { profitOf } from '../../../rules/desk/origins.js';
import { openDatabase } from '../../database/openDatabase.js';
import { up } from '../../migrations/002a-ledger.js';
import { checkPortfolios } from '../../services/audit/portfolioChecks.js';
import { removeFolder, temporaryFolder } from '../support/index.js';
import { assertHas } from './support.js';

const folder = temporaryFolder();
const at = new Date('2027-01-11T03:00:00Z');
const collection = (name) => mongoose.connection.db.collection(name);
const read = (name, _id) => collection(name).findOne({ _id });

const copied = { source: 'copy', copy: { followId: 'follow', masterId: 'master' } };
const by = (sourceRef) => ({ source: 'strategy', sourceRef });

// Format 1, in which shares knew only whether they were copied. Every fee here is the least, ฿50.
const FILLS = [
  ['buy', 100, 30_00, { epoch: 0 }],
  ['buy', 100, 40_00],
  ['buy', 300, 40_00, by('alive')],
  ['buy', 100, 40_00, by('deleted')],
  ['buy', 200, 40_00, { ...copied, stopLoss: 30_00 }],
  ['sell', 300, 38_00, { type: 'conditional', stopLoss: 38_00 }, -735_71],
];
const UNFILLED = {
  armed: {
    side: 'sell',
    type: 'conditional',
    status: 'waiting',
    qty: 200,
    stopLoss: 30_00,
    parentId: 'order4',
  },
  resting: {
    side: 'buy',
    type: 'limit',
    status: 'open',
    qty: 100,
    limitPrice: 35_00,
    heldCash: 3550_00,
    ...by('alive'),
  },
};
const PORTFOLIO = {
  ...{ _id: 'ann', epoch: 2, seq: 20, unfilled: 2, points: 0, resetAt: at, following: 1 },
  ...{ startCash: 100_000_00, cash: 83_150_00, heldCash: 3550_00 },
  positions: [
    {
      symbol: 'PTT',
      qty: 400,
      heldQty: 0,
      cost: 16_114_29,
      openedAt: at,
      copied: [{ followId: 'follow', qty: 200, cost: 8050_00 }],
    },
  ],
  copyBooks: [{ ...copied.copy, fills: 1, fees: 50_00, realizedPnl: 0, gapBps: 7 }],
};

async function storeFormat1() {
  const common = { portfolioId: 'ann', epoch: 2, symbol: 'PTT', source: 'manual' };
  const order = { ...common, type: 'market', heldCash: 0, expiresAt: at };
  for (const [seq, [side, qty, price, more, realizedPnl]] of FILLS.entries()) {
    const filled = {
      ...order,
      _id: `order${seq}`,
      status: 'filled',
      side,
      qty,
      fillPrice: price,
      ...more,
    };
    const { _id: orderId, epoch, source } = filled;
    await collection('orders').insertOne(filled);
    await collection('trades').insertOne({
      ...common,
      ...{ _id: `trade${seq}`, orderId, epoch, seq, tickSeq: seq, source, side, qty, price, at },
      ...{ fee: 50_00, realizedPnl },
    });
  }
  await collection('orders').insertMany(
    Object.entries(UNFILLED).map(([_id, terms]) => ({ ...order, _id, ...terms })),
  );
  await collection('strategies').insertOne({ _id: 'alive', ownerId: 'ann', name: 'Trend' });
  await collection('portfolios').insertOne(PORTFOLIO);
}

let database;
before(async () => {
  database = await openDatabase({ dataDir: folder });
  await storeFormat1();
  await up(mongoose.connection.db);
  // As if the first run had crashed just before its last write.
  await collection('portfolios').replaceOne({ _id: 'ann' }, PORTFOLIO);
  await up(mongoose.connection.db);
});
after(async () => {
  await database.close();
  removeFolder(folder);
});

test('a strategy’s shares and results are worked out from the trades', async () => {
  const portfolio = await read('portfolios', 'ann');
  // The sale by hand took 200 own shares, 100 of them the deleted strategy's, and 100 of this one's.
  assert.deepEqual(portfolio.positions[0].lots, [
    { origin: 'alive', qty: 200, cost: 8033_33 },
    { origin: 'follow', qty: 200, cost: 8050_00 },
  ]);
  const profits = portfolio.origins.map(({ id }) => [id, profitOf(portfolio, id, { PTT: 40_00 })]);
  assert.deepEqual(Object.fromEntries(profits), { own: -533_33, alive: -266_67, follow: -50_00 });
  assertHas(portfolio.stats, {
    fees: 250_00,
    copyFills: 1,
    stopped: { PTT: { qty: 300, gross: 11_400_00 } },
  });
});

test('an armed exit lasts until sold and guards its buy’s shares, and a past sale shows its profit', async () => {
  assertHas(await read('orders', 'armed'), { kind: 'bracket', origin: 'follow', expiresAt: null });
  assertHas(await read('orders', 'order5'), { exit: 'stopLoss', realizedPnl: -735_71 });
});

test('each past reset gets its cash record, and the audit replays the whole history', async () => {
  const records = await collection('cashrecords').find().sort({ seq: 1 }).toArray();
  assert.deepEqual(
    records.map(({ amount }) => amount),
    [3050_00, 0],
  );
  assert.deepEqual(await checkPortfolios(), []);
});
