import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Alert } from '../../models/Alert.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';
import { audit } from '../../services/audit/audit.js';
import { makeMaster } from '../support/makeMaster.js';
import { anySettings, anyTrade, seeded, SYMBOLS, trade } from './arbitraries.js';
import { useCopying } from './support.js';

const market = useCopying();
const PEOPLE = 5;

const someone = fc.nat(PEOPLE - 1);
const anyScenario = fc.record({
  // A ring through everyone, so that there is always a cycle, and then any other follows.
  ring: fc.array(anySettings, { minLength: PEOPLE, maxLength: PEOPLE }),
  others: fc.array(fc.tuple(someone, someone, anySettings), { maxLength: 10, size: 'max' }),
  ticks: fc.array(
    fc.record({
      last: fc.integer({ min: 38, max: 42 }),
      trades: fc.array(fc.tuple(someone, anyTrade), { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 6, maxLength: 6 },
  ),
});

const tick = (last) => market.api.step({ quotes: SYMBOLS.map((symbol) => ({ symbol, last })) });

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
  let [relayed, weighted] = [0, 0];
  const property = fc.asyncProperty(anyScenario, async (scenario) => {
    const { people, follows } = await buildGraph(scenario);
    const ids = people.map(({ id }) => id);
    for (const { last, trades } of scenario.ticks) {
      for (const [who, wanted] of trades) await trade(people[who], wanted);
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
    const withAmount = follows.filter(({ amountThb }) => amountThb).map(({ id }) => id);
    weighted += copies.filter((order) => withAmount.includes(order.origin)).length;

    const automatic = follows.filter(({ mode }) => mode === 'auto').map(({ id }) => id);
    const unskipped = alerts.filter((alert) => automatic.includes(alert.followId) && !alert.note);
    assert.deepEqual(
      unskipped.map((alert) => alert.followerId + alert.masterOrderId).sort(),
      copies.map((order) => order.portfolioId + order.sourceRef).sort(),
    );
    assert.deepEqual(await audit(), []);
  });

  await fc.assert(property, seeded({ seed: 19, runs: 4 }));
  assert.ok(weighted > 0, 'no follow with an amount ever copied');
  assert.ok(relayed > 0, 'no copy was ever copied on');
});
