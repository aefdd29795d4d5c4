import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareMasters } from './compare.js';

const profileOf = (navs, weights) => ({
  at: '2027-01-14T03:00:00Z',
  navHistory: navs.map((nav, day) => {
    const date = 15 - navs.length + day;
    return { date: `2027-01-${date}`, nav, index: date === 14 ? 1100 : 1000 };
  }),
  holdings: Object.entries(weights).map(([symbol, weightPct]) => ({ symbol, weightPct })),
});

const profiles = [
  profileOf([50, 100, 80, 130], { PTT: 45, AOT: 45 }),
  profileOf([200, 200, 210], { PTT: 10, SCB: 30 }),
  profileOf([100, 100, 100], {}),
];

test('Masters are measured over the days that all of them have', () => {
  const { masters, since, isShortened } = compareMasters(profiles, 30);
  assert.deepEqual([since, isShortened], ['2027-01-12', true]);
  const [{ returnPct, leadPct, maxDrawdownPct }] = masters;
  assert.deepEqual([returnPct, leadPct, maxDrawdownPct], [30, 20, -20]);
});

test('overlap leaves cash out', () => {
  assert.deepEqual(
    compareMasters(profiles, 30).pairs.map(({ overlapPct, symbols }) => [overlapPct, ...symbols]),
    [[25, 'PTT'], [0], [0]],
  );
});
