import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { MAX_STRATEGIES } from '../../rules/strategies/terms.js';
import { TrainedModel } from '../models/TrainedModel.js';
import { bodyOf, eventually, startTestBackend } from './support/index.js';
import { corruptModel, stepToNextRun } from './support/strategies.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const RULE = {
  name: 'Trend',
  kind: 'rule',
  symbols: ['PTT'],
  ruleJson: { type: 'priceCross', period: 2 },
  maxPositionThb: 100_000,
};
const AI = { name: 'Robot', kind: 'ai', symbols: ['AOT'], threshold: 0.5, maxPositionThb: 50_000 };

const save = async (user, body) => bodyOf(await user.put('/strategies', body));
const listOf = async (user, path) => bodyOf(await user.get(path)).items;
const strategyOf = async (user) => (await listOf(user, '/strategies'))[0];

describe('saving', () => {
  test('a strategy is created, updated and deleted by its owner alone', async () => {
    const [ann, bob] = [await api.newUser(), await api.newUser()];
    const created = await save(ann, { ...RULE, symbols: ' ptt,AOT\nPtt ' });
    assert.deepEqual(created.symbols, ['PTT', 'AOT']);
    assert.deepEqual(created.ruleJson, { type: 'priceCross', average: 'sma', period: 2 });
    assert.deepEqual([created.enabled, created.lastRunAt, created.lastError], [true, null, null]);

    const { id } = created;
    await save(ann, { ...created, name: '$where {{x}}' });
    await save(ann, { id, enabled: false, ownerId: bob.id });
    assert.deepEqual(await listOf(ann, '/strategies'), [
      { ...created, name: '$where {{x}}', enabled: false },
    ]);

    assert.deepEqual(await listOf(bob, '/strategies'), []);
    assert.equal((await bob.put('/strategies', { id, enabled: true })).status, 404);
    assert.equal((await bob.delete(`/strategies/${id}`)).status, 404);
    assert.equal((await ann.delete(`/strategies/${id}`)).status, 200);
    assert.deepEqual(await listOf(ann, '/strategies'), []);
  });

  test('a refusal names its field, in the user’s language', async () => {
    const ann = await api.newUser({ locale: 'th' });
    for (const [body, field] of [
      [{}, 'name'],
      [{ ...RULE, kind: undefined }, 'kind'],
      [{ ...RULE, symbols: ['NOPE'] }, 'symbols'],
      [{ ...RULE, ruleJson: null }, 'ruleJson'],
      [{ ...RULE, ruleJson: { type: 'magic' } }, 'ruleJson.type'],
      [{ ...RULE, ruleJson: { type: 'rsi', period: 1.5 } }, 'ruleJson.period'],
      [{ ...RULE, maxPositionThb: undefined }, 'maxPositionThb'],
      [{ ...AI, threshold: undefined }, 'threshold'],
      [{ ...AI, threshold: 0.995 }, 'threshold'],
      [{ ...AI, modelVersion: 'oracle' }, 'modelVersion'],
    ]) {
      const refusal = await ann.put('/strategies', body, { 'accept-language': 'th' });
      assert.deepEqual([refusal.status, refusal.body.field], [400, field]);
      assert.match(refusal.body.message, /[ก-ฮ]/);
    }
  });

  test('the limit holds when saves arrive together', async () => {
    const ann = await api.newUser();
    const put = () => ann.put('/strategies', { ...RULE, enabled: false });
    const answers = await Promise.all(Array.from({ length: MAX_STRATEGIES + 2 }, put));
    assert.equal(answers.filter(({ status }) => status === 409).length, 2);
  });

  test('openapi.json describes every rule', async () => {
    const { paths } = bodyOf(await api.anonymous.get('/openapi.json'));
    const described = JSON.stringify(paths['/strategies'].put.requestBody);
    for (const word of ['priceCross', 'averagesCross', 'rsi', 'oversold', 'gru-1']) {
      assert.ok(described.includes(word), word);
    }
  });
});

describe('a rule', () => {
  const runAt = (last) => stepToNextRun(api, [{ symbol: 'PTT', last, prevClose: 40 }]);

  /** Leaves the next run to find a candle that closed at 40, above its average. */
  async function crossUpwards(user, terms) {
    for (const last of [41, 40, 39, 40]) await runAt(last);
    return save(user, { ...RULE, ...terms });
  }

  test('buys once on a cross, runs every five minutes, and sells on the cross back', async () => {
    const ann = await api.newUser();
    const { id } = await crossUpwards(ann);
    await api.step();
    assert.equal((await strategyOf(ann)).lastRunAt, null);

    const { at } = await runAt(40);
    await api.step();
    await api.restart();
    await api.step();
    assert.equal((await strategyOf(ann)).lastRunAt, at);
    for (const last of [41, 42, 38, 38]) await runAt(last);
    await api.step();

    const orders = (await listOf(ann, '/orders')).reverse();
    assert.deepEqual(
      orders.map((order) => [
        order.side,
        order.qty,
        order.fillPrice,
        order.source,
        order.sourceRef,
      ]),
      [
        ['buy', 2500, 40, 'strategy', id],
        ['sell', 2500, 38, 'strategy', id],
      ],
    );
  });

  test('counts unfilled buys, its own owner’s and other strategies’, toward the maximum', async () => {
    const ann = await api.newUser();
    await crossUpwards(ann);
    await save(ann, RULE);
    const resting = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 1000, limitPrice: 30 };
    bodyOf(await ann.post('/orders', resting));
    await runAt(40);
    const quantities = (await listOf(ann, '/orders')).map(({ qty }) => qty);
    assert.deepEqual(quantities, [1500, 1000]);
  });

  test('a buy that a jump would take past the maximum is cancelled, not filled', async () => {
    const [ann, bob] = [await api.newUser(), await api.newUser()];
    await crossUpwards(ann);
    const { id } = await save(bob, RULE);
    await runAt(40);
    await save(bob, { id, enabled: false });
    await runAt(44);
    for (const user of [ann, bob]) {
      const statuses = (await listOf(user, '/orders')).map(({ status }) => status);
      assert.deepEqual(statuses, ['cancelled']);
    }
  });

  test('sells only what it bought, and its orders and card name it', async () => {
    const ann = await api.newUser();
    bodyOf(await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 1000 }));
    const { id } = await crossUpwards(ann);
    await runAt(40);
    // A new name leaves its waiting buy alone.
    await save(ann, { id, name: 'Renamed' });
    for (const last of [40, 42, 38, 38, 38]) await runAt(last);

    assert.equal(bodyOf(await ann.get('/portfolio')).positions[0].qty, 1000);
    assert.equal((await listOf(ann, '/orders'))[0].sourceName, 'Renamed');
    const { recentActions } = await strategyOf(ann);
    assert.deepEqual(
      recentActions.map(({ side, qty }) => `${side} ${qty}`),
      ['sell 1500', 'buy 1500'],
    );
  });

  test('having no cash is a skip, not an error', async () => {
    const ann = await api.newUser({ startCash: 100 });
    await crossUpwards(ann);
    await runAt(40);
    const { lastOutcomes, lastError, errorsInARow } = await strategyOf(ann);
    assert.deepEqual(lastOutcomes, [{ symbol: 'PTT', side: 'buy', skipped: 'noCash' }]);
    assert.deepEqual([lastError, errorsInARow], [null, 0]);
  });
});

describe('an AI model', () => {
  test('is not trained before it is needed, and a run waits for its training', async () => {
    assert.equal(await TrainedModel.countDocuments(), 0);
    const [ann, bob] = [await api.newUser(), await api.newUser()];
    const symbols = api.ctx.market.quotes().map(({ symbol }) => symbol);
    assert.equal((await save(ann, { ...AI, symbols })).modelVersion, 'logistic-1');
    await save(bob, { ...AI, symbols, threshold: 0.99 });
    await stepToNextRun(api);

    const eager = await strategyOf(ann);
    assert.deepEqual([eager.lastError, eager.lastOutcomes.length], [null, symbols.length]);
    assert.deepEqual((await strategyOf(bob)).lastOutcomes, []);
  });

  test('a lasting signal is used once by an order, and never by a skip', async () => {
    // Once the prices have stood still for a whole window, every run sees the same.
    for (let run = 0; run < 10; run += 1) await stepToNextRun(api);
    const [ann, twin] = [await api.newUser(), await api.newUser()];
    const { id } = await save(ann, { ...AI, maxPositionThb: 100 });
    await stepToNextRun(api);
    await save(ann, { id, maxPositionThb: AI.maxPositionThb });
    await save(twin, AI);
    await stepToNextRun(api);

    const outcomeOf = async (user) => ({ ...(await strategyOf(user)).lastOutcomes[0], orderId: 0 });
    assert.ok((await outcomeOf(ann)).confidence >= 0.5);
    assert.deepEqual(await outcomeOf(ann), await outcomeOf(twin));
  });

  test('both models report their held-out accuracy and reach', async () => {
    const ann = await api.newUser();
    const statuses = (models) => models.map(({ status }) => status).join();
    assert.equal(statuses(await listOf(ann, '/strategies/models')), 'ready,training');
    const models = await eventually(async () => {
      const items = await listOf(ann, '/strategies/models');
      return statuses(items) === 'ready,ready' && items;
    });
    for (const { accuracyPct, baselinePct, reach, heldOutExamples } of models) {
      assert.ok(
        accuracyPct > 35 && accuracyPct < 70 && baselinePct >= 50 && heldOutExamples > 1000,
      );
      assert.deepEqual([reach.length, reach[0]], [50, { threshold: 0.5, pct: 100 }]);
    }
  });

  test('only errors in a row count', async () => {
    const ann = await api.newUser();
    await save(ann, { ...AI, modelVersion: 'gru-1' });
    const intact = await TrainedModel.findById('gru-1').lean();
    const counts = [];
    for (const damaged of [true, true, false, true]) {
      await TrainedModel.replaceOne({ _id: 'gru-1' }, intact);
      if (damaged) await corruptModel(api, 'gru-1');
      await stepToNextRun(api);
      counts.push((await strategyOf(ann)).errorsInARow);
    }
    assert.deepEqual(counts, [1, 2, 0, 1]);
  });

  test('check 11: a strategy whose model fails 3 times is disabled and its owner notified', async () => {
    const ann = await api.newUser();
    const { id } = await save(ann, AI);
    await corruptModel(api, 'logistic-1');
    const states = [];
    for (let run = 0; run < 4; run += 1) {
      await stepToNextRun(api);
      states.push((await strategyOf(ann)).enabled);
    }
    assert.deepEqual(states, [true, true, false, false]);
    assert.equal((await strategyOf(ann)).lastError, 'The model could not make a prediction');
    const { notices } = bodyOf(await ann.get('/alerts'));
    assert.deepEqual(
      notices.map(({ kind }) => kind),
      ['strategySwitchedOff'],
    );

    // Switching it on again trains the damaged model afresh.
    await save(ann, { id, enabled: true });
    await stepToNextRun(api);
    const { enabled, lastError } = await strategyOf(ann);
    assert.deepEqual([enabled, lastError], [true, null]);
  });
});

test('with the exchange’s hours, nothing runs while the market is closed', async () => {
  await api.restart({ env: { MARKET_HOURS: 'set' } });
  const ann = await api.newUser();
  await save(ann, RULE);
  await api.step({ at: '2027-01-12T06:00:00Z' });
  assert.equal((await strategyOf(ann)).lastRunAt, null);
  const { at } = await api.step({ at: '2027-01-12T07:00:00Z' });
  assert.equal((await strategyOf(ann)).lastRunAt, at);
});
