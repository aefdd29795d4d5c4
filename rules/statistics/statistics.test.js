import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { maxDrawdown } from './drawdown.js';
import { monthlyReturns } from './monthlyReturns.js';
import { deviation, sharpe, sortino, toPercent } from './returns.js';
import { riskLevel, riskScore } from './risk.js';
import { averageHoldingTime, profitFactor, winRate } from './tradeStatistics.js';

const published = JSON.parse(readFileSync(new URL('./empyrical.fixture.json', import.meta.url)));

const compound = (returns) =>
  returns.reduce((values, change) => [...values, values.at(-1) * (1 + change)], [100]);

const statistics = { sharpe, sortino, maxDrawdown: (returns) => maxDrawdown(compound(returns)) };

for (const [statistic, compute] of Object.entries(statistics)) {
  for (const { name, returns, periodsPerYear, expected } of published[statistic].cases) {
    test(`${statistic} matches empyrical on "${name}"`, () => {
      const actual = compute(returns, periodsPerYear);
      if (expected === null) assert.equal(actual, null);
      else if (expected === 'Infinity') assert.equal(actual, Infinity);
      else assert.ok(Math.abs(actual - expected) <= published.tolerance, `${actual}`);
    });
  }
}

test('the running drawdown is the worst of every earlier and later pair', () => {
  const navs = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 40 });
  const property = fc.property(navs, (values) => {
    const falls = values.flatMap((from, at) => values.slice(at).map((to) => (to - from) / from));
    assert.ok(Math.abs(maxDrawdown(values) - Math.min(...falls)) < 1e-12);
  });
  fc.assert(property, { seed: 5 });
});

test('a NAV that never moves has no Sharpe or Sortino ratio', () => {
  assert.equal(sharpe([0, 0, 0], 365), null);
  assert.equal(sortino([0, 0, 0], 365), null);
});

test('the risk score rises from 1 to 10 with the daily swing', () => {
  const swinging = (size) => Array.from({ length: 90 }, (_, day) => (day % 2 ? size : -size));
  const scores = [0, 0.005, 0.009, 0.016, 0.08].map((size) => riskScore(deviation(swinging(size))));
  assert.deepEqual(scores, [1, 3, 5, 8, 10]);
  assert.deepEqual([3, 4, 6, 7].map(riskLevel), ['low', 'medium', 'medium', 'high']);
});

test('each month starts where the one before ended', () => {
  const months = monthlyReturns([
    { date: '2026-11-30', nav: 100 },
    { date: '2026-12-05', nav: 300 },
    { date: '2026-12-31', nav: 110 },
    { date: '2027-01-04', nav: 99 },
  ]);
  assert.deepEqual(months, [
    { month: '2026-12', change: 0.1 },
    { month: '2027-01', change: -0.1 },
  ]);
});

test('trade statistics are null until they can be computed', () => {
  const stats = { closingTrades: 4, wins: 3, grossProfit: 900, grossLoss: 600, heldMs: 2000 };
  const none = { closingTrades: 0, wins: 0, grossProfit: 0, grossLoss: 0, heldMs: 0 };
  const all = (of) => [winRate(of), profitFactor(of), averageHoldingTime(of)];
  assert.deepEqual(all(stats), [0.75, 1.5, 500]);
  assert.deepEqual(all(none), [null, null, null]);
});

test('a loss too small to show is 0, not −0', () => assert.equal(toPercent(-1e-9), 0));
