import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Alert } from '../../models/Alert.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';
import { audit } from '../../services/audit/audit.js';
import { bodyOf } from '../support/index.js';
import { makeMaster } from '../support/makeMaster.js';
import { useCopying } from './support.js';

const market = useCopying();
const PEOPLE = 5;
const SYMBOLS = ['PTT', 'AOT'];

const someone = fc.nat(PEOPLE - 1);
const sometimes = (value) => fc.option(value, { freq: 2 });
const anySettings = fc.record({
  mode: fc.constantFrom('auto', 'auto', 'auto', 'alert'),
  allocationPct: fc.integer({ min: 1, max: 100 }),
  perTradeCapThb: fc.constantFrom(3000, 30_000, 1_000_000),
  keepOwnShares: fc.boolean(),
  budgetThb: sometimes(fc.constantFrom(20_000, 200_000)),
  maxPriceMovePct: sometimes(fc.constant(3)),
  lossLimitThb: sometimes(fc.constantFrom(2000, 50_000)),
  sellOnLossLimit: fc.boolean(),
});
const anyTrade = fc.record({
  who: someone,
  symbol: fc.constantFrom(...SYMBOLS),
  side: fc.constantFrom('buy', 'sell'),
  share: fc.constantFrom(0.3, 0.5, 1),
});
const anyScenario = fc.record({
  // A ring through everyone, so that there is always a cycle, and then any other follows.
  ring: fc.array(anySettings, { minLength: PEOPLE, maxLength: PEOPLE }),
  others: fc.array(fc.tuple(someone, someone, anySettings), { maxLength: 10, size: 'max' }),
  ticks: fc.array(
    fc.record({
      last: fc.integer({ min: 38, max: 42 }),
      trades: fc.array(anyTrade, { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 6, maxLength: 6 },
  ),
});

const tick = (last) => market.api.step({ quotes: SYMBOLS.map((symbol) => ({ symbol, last })) });

async function trade(user, { symbol, side, share }) {
  const { availableCash, positions } = bodyOf(await user.get('/portfolio'));
  const held = positions.find((position) => position.symbol === symbol)?.availableQty ?? 0;
  const qty = 100 * Math.floor((share * (side === 'buy' ? availableCash / 200 : held)) / 100);
  if (qty > 0) bodyOf(await user.post('/orders', { symbol, side, qty, type: 'market' }));
}

async function buildGraph({ ring, others }) {
  const people = await Promise.all(ring.map(() => market.api.newUser()));
  await Promise.all(people.map((person) => makeMaster(market.api, person)));
  const edges = [...ring.map((settings, at) => [at, (at + 1) % PEOPLE, settings]), ...others];
  const follows = [];
  for (const [from, to, settings] of edges) {
    const answer = await people[from].post('/follows', { masterId: people[to].id, ...settings });
    if (answer.status === 201) follows.push(answer.body);
    else assert.match(answer.body.code, /^follow(Self|Exists)$/);
  }
  return { people, follows };
}

async function runUntilQuiet(ids) {
  const busy = async () =>
    (await Order.exists({ portfolioId: ids, ...UNFILLED_ORDERS })) || (await Task.exists({}));
  for (let ticks = 0; await busy(); ticks += 1) {
    assert.ok(ticks < 50, 'the copying never ends');
    await tick(40);
  }
}

test('any follow graph comes to rest with one alert a fill, no trade copied twice and balanced books', async () => {
  let relayed = 0;
  const property = fc.asyncProperty(anyScenario, async (scenario) => {
    const { people, follows } = await buildGraph(scenario);
    const ids = people.map(({ id }) => id);
    for (const { last, trades } of scenario.ticks) {
      for (const wanted of trades) await trade(people[wanted.who], wanted);
      await tick(last);
    }
    await runUntilQuiet(ids);

    const fills = await Trade.find({ portfolioId: ids, tickSeq: { $gt: 0 } }).lean();
    const alerts = await Alert.find({ followerId: ids }).lean();
    const owed = follows.flatMap(({ followerId, masterId }) =>
      fills
        .filter((fill) => fill.portfolioId === masterId)
        .map((fill) => followerId + fill.orderId),
    );
    assert.deepEqual(
      alerts.map((alert) => alert.followerId + alert.masterOrderId).sort(),
      owed.sort(),
    );

    const copies = await Order.find({ portfolioId: ids, 'copy.originId': { $ne: null } }).lean();
    assert.equal(
      new Set(copies.map((order) => order.portfolioId + order.copy.originId)).size,
      copies.length,
    );
    assert.ok(copies.every((order) => order.copy.originOwnerId !== order.portfolioId));
    assert.ok(copies.every((order) => order.reason !== 'insufficientShares'));
    relayed += copies.filter((order) => order.sourceRef !== order.copy.originId).length;

    const automatic = follows.filter(({ mode }) => mode === 'auto').map(({ id }) => id);
    const unskipped = alerts.filter((alert) => automatic.includes(alert.followId) && !alert.note);
    assert.deepEqual(
      unskipped.map((alert) => alert.followerId + alert.masterOrderId).sort(),
      copies.map((order) => order.portfolioId + order.sourceRef).sort(),
    );
    assert.deepEqual(await audit(), []);
  });

  const { FC_SEED = 19, FC_RUNS = 4 } = process.env;
  await fc.assert(property, {
    seed: Number(FC_SEED),
    numRuns: Number(FC_RUNS),
    endOnFailure: true,
  });
  assert.ok(relayed > 0, 'no copy was ever copied on');
});
