import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/calendar.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { Trade } from '../../models/Trade.js';
import { checkCopying } from '../../services/audit/copyChecks.js';
import { bodyOf, eventually } from '../support/index.js';
import { assertHas, useCopying } from './support.js';

const market = useCopying();

/** Owes a Master's last fill once more, as a crash before its task was deleted would. */
async function oweAgain(master) {
  const trade = await Trade.findOne({ portfolioId: master.id }).sort({ seq: -1 }).lean();
  await market.api.ctx.ledger.change(master.id, (desk) =>
    desk.storage.owe('masterFills', `master:${master.id}`, { masterId: master.id, fills: [trade] }),
  );
}

test('check 7: 10% of 100,000 copies a buy at 40 as 200 shares, at the next quote', async () => {
  const { master, follower, read } = await market.pair();
  const original = await master.trades('buy', 1000);

  const [order] = await follower.orders();
  assertHas(order, {
    qty: 200,
    type: 'market',
    status: 'open',
    source: 'copy',
    sourceRef: original.id,
  });
  assertHas(await follower.alert(), {
    status: 'copied',
    suggestedQty: 200,
    orderId: order.id,
    note: null,
  });

  await market.quote(40.2);
  assertHas((await follower.alert()).copy, { status: 'filled', qty: 200, fillPrice: 40.2 });
  assertHas(await read(), { copies: 1, invested: 8090, fees: 50, profit: -50, averageGapPct: 0.5 });
});

test('check 8: a copy that rounds to nothing places no order and says "too small"', async () => {
  const { master, follower } = await market.pair({ allocationPct: 1 });
  await master.trades('buy', 1000);

  assert.deepEqual(await follower.orders(), []);
  assertHas(await follower.alert(), {
    status: 'new',
    note: 'too small',
    noteCode: 'tooSmall',
    orderId: null,
  });
  const thai = bodyOf(await follower.get('/alerts', undefined, { 'accept-language': 'th' }));
  assert.equal(thai.items[0].note, 'จำนวนน้อยเกินไป');
});

test('copying with all the cash leaves room for the fee', async () => {
  const { master, follower } = await market.pair({ allocationPct: 100 });
  await master.trades('buy', 100);
  await market.quote(40);
  assert.equal(await follower.shares(), 2400);
  assert.equal((await follower.portfolio()).cash, 3849.28);
});

test('a copied buy shrinks when the price rises before it fills', async () => {
  const { master, follower } = await market.pair({ allocationPct: 100 });
  await master.trades('buy', 100);
  await market.quote(43);
  assert.equal(await follower.shares(), 2300);
});

test('a fill that is processed again is copied once and paid once', async () => {
  const { master, follower } = await market.pair();
  await master.trades('buy', 1000);
  await oweAgain(master);
  await market.quote(40);
  await oweAgain(master);
  await market.quote(40);

  assert.equal((await follower.feed()).items.length, 1);
  assert.equal((await follower.orders()).length, 1);
  assertHas(bodyOf(await master.get('/followers')), {
    followers: 1,
    copies: 1,
    points: 2,
    followersProfit: -50,
  });
});

test('"Copy now" sent twice places one order', async () => {
  const { master, follower } = await market.pair({ mode: 'alert' });
  await master.trades('buy', 1000);
  const path = `/alerts/${(await follower.alert()).id}/copy`;
  const answers = await Promise.all([follower.post(path, {}), follower.post(path, {})]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  await market.quote(40);
  assert.equal(await follower.shares(), 200);
  assert.equal(bodyOf(await master.get('/followers')).points, 2);
});

for (const [when, between] of [
  ['on separate ticks', () => market.quote(40)],
  ['on one tick', () => null],
]) {
  test(`two half sales ${when} each sell 100`, async () => {
    const { master, follower } = await market.pair();
    await master.trades('buy', 1000);
    await market.quote(40);
    await master.place('sell', 500);
    await between();
    await master.trades('sell', 500);
    await market.quote(40);

    const sells = (await follower.orders()).filter(({ side }) => side === 'sell');
    assert.deepEqual(
      sells.map(({ qty, status }) => [qty, status]),
      [
        [100, 'filled'],
        [100, 'filled'],
      ],
    );
  });
}

test('a fully invested Follower sells out with the Master', async () => {
  const { master, follower, path } = await market.pair(
    { allocationPct: 100 },
    { startCash: 201_314 },
  );
  await master.trades('buy', 300);
  await market.quote(40);
  assertHas(await follower.portfolio(), { cash: 1000 });
  bodyOf(await follower.patch(path, { perTradeCapThb: 1000 }));

  await master.trades('sell', 300);
  assertHas((await follower.orders())[0], { side: 'sell', qty: 5000 });
  await market.quote(40);
  assert.equal(await follower.shares(), 0);
});

test('two Masters who copy each other copy once', async () => {
  const [a, b] = [await market.master(), await market.master()];
  await a.follows(b);
  await b.follows(a);
  await a.trades('buy', 100);
  for (let tick = 0; tick < 3; tick += 1) await market.quote(40);

  assert.deepEqual([await a.shares(), await b.shares()], [100, 2500]);
  assertHas(await a.alert(), { masterId: b.id, status: 'new', noteCode: 'ownTrade' });
});

test('a trade that arrives through two Masters is copied once', async () => {
  const { master, follower } = await market.pair();
  const relay = await market.master();
  await relay.follows(master);
  await follower.follows(relay);
  await master.trades('buy', 100);
  await market.quote(40);

  assert.equal((await follower.orders()).length, 1);
  assertHas(await follower.alert(), { masterId: relay.id, noteCode: 'copiedElsewhere' });
});

test('a sale one tick after the buy strands nothing', async () => {
  const { master, follower } = await market.pair();
  await master.trades('buy', 1000);
  await master.trades('sell', 1000);
  assertHas((await follower.orders())[0], { side: 'sell', qty: 200 });
  await market.quote(40);
  assert.equal(await follower.shares(), 0);
});

test('a sale on the same tick waits for the buy, but its alert does not', async () => {
  const { master, follower } = await market.pair();
  await master.trades('buy', 1000);
  await market.quote(40);
  await master.place('buy', 1000);
  await master.trades('sell', 1000);
  assert.deepEqual(
    (await follower.feed()).items.map(({ side, status }) => `${side} ${status}`),
    ['sell new', 'buy copied', 'buy copied'],
  );

  await market.quote(40);
  assertHas((await follower.orders())[0], { side: 'sell', qty: 200 });
});

test('a sale on the day’s last tick is still copied, on the next day’s first', async () => {
  const { master, follower } = await market.pair();
  await master.trades('buy', 1000);
  await market.quote(40);
  await master.place('sell', 1000);
  await market.api.step({ at: new Date(market.api.ctx.market.state.dayEndsAt - 1000) });
  await market.api.step();
  assert.equal(await follower.shares(), 0);
});

test('a follow gets no fill from before it began', async () => {
  const master = await market.master();
  await master.trades('buy', 100);
  const late = await market.person();
  await late.follows(master);
  await oweAgain(master);
  await market.quote(40);
  assert.deepEqual((await late.feed()).items, []);
});

test('a copy that is still owed when its alert has expired is skipped', async () => {
  const { master, follower, path } = await market.pair({ mode: 'alert' });
  await master.trades('buy', 100);
  await market.pass(15 * MINUTE);
  bodyOf(await follower.patch(path, { mode: 'auto' }));
  await oweAgain(master);

  await eventually(async () => (await follower.alert()).noteCode === 'tooLate');
  assert.deepEqual(await follower.orders(), []);
});

test('the audit notices a lost alert and a wrong count', async () => {
  const { master, follower, follow } = await market.pair();
  await master.trades('buy', 100);
  await master.trades('buy', 100);
  const lost = await Alert.findByIdAndDelete((await follower.alert()).id).lean();
  assert.deepEqual(await checkCopying(), [`Follow ${follow.id}: 1 alerts for 2 fills`]);
  await Alert.create(lost);

  await Follow.updateOne({ _id: follow.id }, { active: false });
  assert.deepEqual(await checkCopying(), [
    `Master ${master.id}: counts 1 Followers, has 0`,
    `Follow ${follow.id}: its portfolio has other terms`,
  ]);
  await Follow.updateOne({ _id: follow.id }, { active: true });
});
