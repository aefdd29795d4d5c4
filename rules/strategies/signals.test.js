import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { indicators } from './indicators.js';
import { modelSignal, ruleSignal } from './signals.js';

const published = JSON.parse(readFileSync(new URL('./chartSchool.fixture.json', import.meta.url)));

for (const [name, indicator] of Object.entries(indicators)) {
  test(`${name} matches the published table`, () => {
    const { closes, period, firstIndex, expected, tolerance } = published[name];
    const values = indicator(closes, period);
    assert.equal(values.length, firstIndex + expected.length);
    assert.deepEqual(values.slice(0, firstIndex), Array(firstIndex).fill(null));
    expected.forEach((value, index) => {
      const ours = values[firstIndex + index];
      assert.ok(Math.abs(ours - value) <= tolerance, `${index}: ${ours}, not ${value}`);
    });
  });
}

/** Every signal that a rule gives as the closes arrive, as {index: side}. */
function signalsAlong(rule, closes) {
  const signals = closes.map((_, index) => [index, ruleSignal(rule, closes.slice(0, index + 1))]);
  return Object.fromEntries(signals.filter(([, side]) => side));
}

const priceCross = { type: 'priceCross', average: 'sma', period: 3 };

test('a price signals once as it crosses its average, each way', () => {
  const closes = [14, 13, 12, 11, 15, 16, 17, 12, 11, 10];
  assert.deepEqual(signalsAlong(priceCross, closes), { 4: 'buy', 7: 'sell' });
});

test('touching the average and turning back is no cross', () => {
  assert.deepEqual(signalsAlong(priceCross, [10, 11, 12, 12, 12, 13]), {});
});

test('a flat price gives no signal, and its first move does', () => {
  for (const average of ['sma', 'ema']) {
    const closes = [...Array(40).fill(3333), 3335];
    assert.deepEqual(signalsAlong({ ...priceCross, average, period: 7 }, closes), { 40: 'buy' });
  }
});

test('two averages signal when the fast one crosses the slow one', () => {
  const rule = { type: 'averagesCross', average: 'sma', fast: 2, slow: 4 };
  const closes = [20, 18, 16, 14, 12, 15, 18, 21, 20, 14, 10];
  assert.deepEqual(signalsAlong(rule, closes), { 6: 'buy', 9: 'sell' });
});

test('RSI buys as it falls below one level and sells as it rises above the other', () => {
  const rule = { type: 'rsi', period: 14, oversold: 40, overbought: 67 };
  assert.deepEqual(signalsAlong(rule, published.rsi.closes), { 17: 'sell', 26: 'buy', 30: 'buy' });
});

test('too few closes give no signal', () => {
  for (const average of ['sma', 'ema']) {
    assert.deepEqual(signalsAlong({ ...priceCross, average, period: 50 }, [1, 9, 1, 9]), {});
  }
});

test('a model acts at its threshold and not below it', () => {
  assert.equal(modelSignal(0.75, 0.75), 'buy');
  assert.equal(modelSignal(0.25, 0.75), 'sell');
  assert.equal(modelSignal(0.7499, 0.75), null);
  assert.equal(modelSignal(0.2501, 0.75), null);
  assert.equal(modelSignal(NaN, 0.5), null);
});
