import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ruleFields, strategyFields, strategyRequest } from './form.js';

const requestWith = (typed) =>
  strategyRequest({ ...strategyFields(), name: 'Trend', symbols: 'PTT', ...typed });

test('tickers may be separated by commas, spaces or new lines, repeated, in any case', () => {
  for (const symbols of ['PTT,AOT', ' ptt  Aot ', 'ptt\r\naot\n', 'PTT, ptt,,AOT，ａｏｔ']) {
    assert.deepEqual(requestWith({ symbols }).symbols, ['PTT', 'AOT']);
  }
});

test('amounts and periods are read as people type them', () => {
  const request = requestWith({ maxPositionThb: '฿1,000.50', 'ruleJson.period': ' ๑๒ ' });
  assert.equal(request.maxPositionThb, 1000.5);
  assert.deepEqual(request.ruleJson, { type: 'priceCross', average: 'sma', period: 12 });
});

test('a saved strategy opens as it was saved', () => {
  for (const typed of [
    { ...ruleFields({ type: 'averagesCross', fast: 5 }), average: 'ema' },
    ruleFields({ type: 'rsi', oversold: 25 }),
    { kind: 'ai', modelVersion: 'gru-1', threshold: 0.61, enabled: false },
  ]) {
    const saved = requestWith(typed);
    assert.deepEqual(strategyRequest(strategyFields(saved)), saved);
  }
});

test('a refusal names its field', () => {
  const crossing = ruleFields({ type: 'averagesCross' });
  for (const [typed, field, code] of [
    [{ name: '  ' }, 'name', 'strategyNameLength'],
    [{ symbols: ' , ' }, 'symbols', 'strategySymbolsMissing'],
    [{ symbols: 'PTT NOPE' }, 'symbols', 'strategySymbolUnknown'],
    [{ maxPositionThb: '35,50' }, 'maxPositionThb', 'numberComma'],
    [{ maxPositionThb: '0' }, 'maxPositionThb', 'maxPositionRange'],
    [{ 'ruleJson.period': '101' }, 'ruleJson.period', 'ruleSettingRange'],
    [{ ...crossing, 'ruleJson.fast': '30' }, 'ruleJson.slow', 'ruleSettingOrder'],
    [{ kind: 'ai', threshold: 0.49 }, 'threshold', 'thresholdRange'],
  ]) {
    assert.throws(() => requestWith(typed), { field, code });
  }
});
