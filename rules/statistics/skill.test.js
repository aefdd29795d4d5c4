import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomLcg, randomNormal } from 'd3-random';
import { skillOf, skillVerdict } from './skill.js';

const normal = randomNormal.source(randomLcg(7))();
const draws = (days, spread) => Array.from({ length: days }, () => normal() * spread);

/** The share of 500 records that score 90 or more. `returnOn` gives a day's, from the index's. */
function skilledShare(days, returnOn) {
  const scores = Array.from({ length: 500 }, () => {
    const index = draws(days, 0.01).map((change) => change + 0.0005);
    return skillOf(index.map(returnOn), index).score;
  });
  return scores.filter((score) => score >= 90).length / scores.length;
}

for (const days of [30, 90, 365]) {
  test(`luck seldom scores 90 in ${days} days`, () => {
    const unskilled = {
      'random picks': (index) => index + normal() * 0.007,
      'a gambler': (index) => index + normal() * 0.025,
      'twice the index': (index) => 2 * index + normal() * 0.01,
      'one lucky bet, then cash': (index, day) => (day < 12 ? 0.02 + normal() * 0.02 : 0),
    };
    for (const [name, returnOn] of Object.entries(unskilled)) {
      assert.ok(skilledShare(days, returnOn) <= 0.05, name);
    }
  });
}

test('a steady edge mostly does within a year', () => {
  assert.ok(skilledShare(365, (index) => index + 0.0007 + normal() * 0.006) > 0.5);
});

test('the score agrees with one worked out by hand', () => {
  // Beta 0.5, an edge of 0.1% and noise under the floor: z = (0.1 ÷ 0.03) × 0.6.
  const index = draws(100, 0.01);
  const { score } = skillOf(
    index.map((change) => change / 2 + 0.001),
    index,
  );
  assert.ok(Math.abs(score - 97.72) <= 0.02, `${score}`);
});

test('a year in cash is too early to tell, and a flat index divides nothing by zero', () => {
  const inCash = skillOf(Array(365).fill(0), draws(365, 0.01));
  assert.deepEqual([inCash.score, skillVerdict(inCash)], [50, 'tooEarly']);
  const verdictAt = (change) => skillVerdict(skillOf(Array(90).fill(change), Array(90).fill(0)));
  assert.deepEqual([-0.001, 0.0001, 0.001].map(verdictAt), ['noEdge', 'maybeLuck', 'skilled']);
});
