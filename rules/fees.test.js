import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { affordableQty, feeOf, orderTotals } from './fees.js';
import { bahtText, mulDivFloor, mulDivRound, toBaht, toSatang } from './money.js';
import { priceBand, stepPrice } from './tickTable.js';

const seeded = { seed: 20270106, numRuns: 2000 };
const amount = fc.integer({ min: 0, max: 1e13 });

test('the fee is 0.157%, half up, and at least 50 baht', () => {
  assert.deepEqual(orderTotals('buy', 100, 35_00), { gross: 3500_00, fee: 50_00, net: 3550_00 });
  assert.equal(feeOf(32_500_00), 51_03);
  assert.equal(orderTotals('sell', 100, 10).net, -40_00);
});

test('baht survive the trip through a binary fraction', () => {
  fc.assert(
    fc.property(amount, (satang) => toSatang(toBaht(satang)) === satang),
    seeded,
  );
  assert.equal(bahtText(1_234_567_05), '1,234,567.05');
});

test('multiplying and dividing agree with exact arithmetic, however large', () => {
  const factor = fc.integer({ min: 1, max: 1e9 });
  fc.assert(
    fc.property(amount, factor, factor, (a, x, y) => {
      const [b, c] = [Math.min(x, y), Math.max(x, y)];
      const product = BigInt(a) * BigInt(b);
      assert.equal(mulDivFloor(a, b, c), Number(product / BigInt(c)));
      assert.equal(mulDivRound(a, b, c), Number((2n * product + BigInt(c)) / (2n * BigInt(c))));
    }),
    seeded,
  );
});

test('the affordable quantity fits, and one more lot does not', () => {
  const cost = (qty, price) => orderTotals('buy', qty, price).net;
  const lots = fc.integer({ min: 1, max: 5000 });
  const nudge = fc.integer({ min: -2, max: 2 });
  fc.assert(
    fc.property(lots, fc.integer({ min: 1, max: 500_00 }), nudge, (count, price, satang) => {
      const cash = cost(count * 100, price) + satang;
      const qty = affordableQty(cash, price);
      assert.ok(qty === 0 || cost(qty, price) <= cash);
      assert.ok(cost(qty + 100, price) > cash);
    }),
    seeded,
  );
});

test('prices step along the tick table, across its boundaries', () => {
  assert.deepEqual([stepPrice(20_00, 1), stepPrice(20_00, -1)], [20_02, 19_99]);
  assert.deepEqual([stepPrice(250_10, 1), stepPrice(250_10, -1)], [250_25, 250_00]);
  assert.equal(stepPrice(1, -1), 1);
  assert.deepEqual(priceBand(4_60), { floor: 3_22, ceiling: 5_98 });
});
