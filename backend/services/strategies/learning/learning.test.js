import assert from 'node:assert/strict';
import { test } from 'node:test';
import { featuresAt, HORIZON, splitExamples } from '../../../../rules/strategies/examples.js';
import { MODEL_VERSIONS } from '../../../../rules/strategies/terms.js';
import { randomFor } from '../../../../rules/market/random.js';
import { predict, shuffled, trainOnExamples } from './worker.js';

const CANDLES = 400;
const MOST = { training: 3000, heldOut: 1500 };

/** Random walks in which each move keeps `momentum` of the one before. */
function walks(seed, momentum) {
  const { normal, uniform } = randomFor(seed, 'walks');
  return Array.from({ length: 30 }, () => {
    let [move, close] = [0, 100_00];
    return Array.from({ length: CANDLES }, () => {
      move = momentum * move + 0.001 * normal();
      close *= Math.exp(move);
      return { close, high: close + uniform(), low: close - uniform(), volume: 1000 * uniform() };
    });
  });
}

function withShuffledAnswers(examples) {
  const answers = shuffled(shuffled(examples.map(({ rose }) => rose)));
  return examples.map(({ features }, index) => ({ features, rose: answers[index] }));
}

const planted = splitExamples(walks('planted', 0.9), MOST);

for (const modelVersion of MODEL_VERSIONS) {
  test(`${modelVersion} learns a planted signal, and its stored weights repeat it`, async () => {
    const { accuracy, reach, weights } = await trainOnExamples(modelVersion, planted);
    assert.ok(accuracy > 0.7, `accuracy ${accuracy}`);
    assert.deepEqual(reach[0], { threshold: 0.5, share: 1 });
    assert.equal(reach.at(-1).threshold, 0.99);
    assert.ok(reach[20].share > 0.3 && reach[20].share < reach[10].share);

    const rows = planted.heldOut.map(({ features }) => features);
    const chances = predict({ modelVersion, weights: structuredClone(weights), rows });
    const right = planted.heldOut.filter(({ rose }, index) => rose === chances[index] >= 0.5);
    assert.equal(right.length / rows.length, accuracy);
  });

  test(`${modelVersion} shows no skill on shuffled labels`, async () => {
    const { accuracy, reach } = await trainOnExamples(modelVersion, {
      training: withShuffledAnswers(planted.training),
      heldOut: withShuffledAnswers(planted.heldOut),
    });
    assert.ok(Math.abs(accuracy - 0.5) < 0.04, `accuracy ${accuracy}`);
    assert.ok(reach[20].share < 0.01);
  });
}

test('a random walk cannot be predicted, as it could if an answer leaked in', async () => {
  const examples = splitExamples(walks('noise', 0), MOST);
  const { accuracy } = await trainOnExamples(MODEL_VERSIONS[0], examples);
  assert.ok(Math.abs(accuracy - 0.5) < 0.05, `accuracy ${accuracy}`);
});

test('features use no later candle, and training no held-out one', () => {
  const [histories, others] = [walks('past', 0), walks('future', 0)];
  const spliced = (from) =>
    histories.map((candles, symbol) => [...candles.slice(0, from), ...others[symbol].slice(from)]);
  assert.deepEqual(featuresAt(spliced(101)[0], 100), featuresAt(histories[0], 100));

  const all = { training: Infinity, heldOut: Infinity };
  const boundary = CANDLES * 0.8;
  const { training, heldOut } = splitExamples(histories, all);
  assert.deepEqual(splitExamples(spliced(boundary), all).training, training);
  assert.deepEqual(heldOut[0], {
    features: featuresAt(histories[0], boundary),
    rose: histories[0][boundary + HORIZON].close > histories[0][boundary].close,
  });
});

test('too little history is an error, not a model', async () => {
  const short = walks('short', 0).map((candles) => candles.slice(0, 30));
  await assert.rejects(trainOnExamples('gru-1', splitExamples(short, MOST)), /too little history/);
});
