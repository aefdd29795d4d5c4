import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { orderTotals } from '../fees.js';
import { isMetBy } from '../orders/conditions.js';
import { stepPrice } from '../tickTable.js';
import { feeStoryOf } from './feeStory.js';
import { CHOICES } from './form.js';
import { progressOf } from './progress.js';
import { attachExit, sizeByRisk } from './shortcuts.js';
import { qtyForShare, roundTripProfit } from './sizing.js';
import { after, codesOf, review, SEEDED, setting } from './ticket.fixture.js';

const price = fc.integer({ min: 26_00, max: 44_00 }).map((satang) => (satang / 100).toFixed(2));
const buys = fc.record({
  type: fc.constantFrom(...CHOICES.type),
  limitPrice: price,
  condPrice: price,
  condPriceOp: fc.constantFrom(...CHOICES.condPriceOp),
  condVolumeMin: fc.constantFrom('', '100K', '1M'),
  condJoin: fc.constantFrom(...CHOICES.condJoin),
});

/** Where a buy fills if volume comes and the price stays, or if the price walks to it and then volume comes. */
function fillsOf(draft) {
  const walk = (last, direction) =>
    isMetBy(draft, { last, volume: draft.condJoin === 'and' ? 1e9 : setting.quote.volume })
      ? [last]
      : Math.abs(last - 35_00) < 10_00
        ? walk(last + direction, direction)
        : [];
  const flat = isMetBy(draft, { last: 35_00, volume: 1e9 }) ? [35_00] : [];
  return [...flat, ...walk(35_00, 1), ...walk(35_00, -1)];
}

test('100% of the cash is accepted, and still fits wherever the buy fills', () => {
  fc.assert(
    fc.property(buys, (fields) => {
      const qty = qtyForShare(review(fields), 100, setting);
      const { draft, problems, warnings } = review({ ...fields, qty: String(qty) });
      assert.deepEqual([problems, warnings.includes('mayNotFit')], [{}, false]);
      for (const fill of fillsOf(draft)) {
        assert.ok(orderTotals('buy', qty, fill).net <= setting.means.cash);
      }
    }),
    SEEDED,
  );
  const either = { type: 'conditional', condPrice: '33', condVolumeMin: '1M', condJoin: 'or' };
  assert.deepEqual(review({ ...either, qty: '30,000' }).warnings, ['mayNotFit']);
});

test('100% at market still fills after an uptick, and leaves little over', () => {
  const cashes = fc.integer({ min: 0, max: 5_000_000_00 });
  fc.assert(
    fc.property(cashes, fc.integer({ min: 1_00, max: 400_00 }), (cash, last) => {
      const market = { quote: { last, prevClose: last }, means: { cash } };
      const qty = qtyForShare(review({}, market), 100, market);
      assert.ok(qty === 0 || orderTotals('buy', qty, stepPrice(last, 1)).net <= cash);
      assert.ok(orderTotals('buy', qty + 100, Math.ceil(last * 1.01)).net > cash);
    }),
    SEEDED,
  );
});

test('suggested exits are clear of wherever the buy fills, whichever was set first', () => {
  const attach = (form) => attachExit(form, 'bracket');
  fc.assert(
    fc.property(buys, (fields) => {
      const { draft } = review(after(fields, attach));
      assert.deepEqual(review(after(attach, fields)).draft, draft);
      for (const fill of fillsOf(draft)) {
        assert.ok(draft.stopLoss < fill * 0.951 && draft.takeProfit > fill * 1.09);
      }
    }),
    SEEDED,
  );
  const own = after(attach, { stopLoss: '20' }, { type: 'limit', limitPrice: '30' });
  assert.deepEqual([own.stopLoss, own.takeProfit], ['20', '33.00']);
});

test('a buy sized by risk is the largest whose stop loses no more, fees included', () => {
  const byRisk = (form) => sizeByRisk(form, setting.means);
  fc.assert(
    fc.property(
      fc.integer({ min: 300, max: 40_000 }),
      fc.constantFrom('bracket', 'trailing'),
      (risk, attach) => {
        const { draft, outcomes } = review(after({ attach }, byRisk, { risk: String(risk) }));
        assert.ok(-outcomes[0].profit <= risk * 100);
        assert.ok(-roundTripProfit(draft.qty + 100, 35_00, outcomes[0].price) > risk * 100);
      },
    ),
    SEEDED,
  );
  assert.equal(after(byRisk).risk, '10,000');
  assert.equal(review(after(byRisk, { risk: '900K' })).draft.qty, 28_300);
  assert.equal(review(after(byRisk, { qty: '200' })).draft.qty, 200);
  assert.deepEqual(codesOf(review(after(byRisk, { risk: '200' }))), { risk: 'riskTooSmall' });
  assert.deepEqual(codesOf(review(after(byRisk, { stopLoss: '36' }))), { risk: 'riskNeedsStop' });
});

test('a sale shows its profit at each price that it may sell at', () => {
  assert.deepEqual(review({ side: 'sell' }).outcomes, [
    { name: 'sale', price: 35_00, profit: 445_00 },
  ]);
  assert.equal(review({ side: 'sell', type: 'limit', limitPrice: '30' }).outcomes[0].price, 35_00);
  const exit = {
    side: 'sell',
    type: 'conditional',
    kind: 'bracket',
    stopLoss: '28',
    takeProfit: '40',
  };
  assert.deepEqual(review(exit).outcomes, [
    { name: 'stopLoss', price: 28_00, profit: -2100_00 },
    { name: 'takeProfit', price: 40_00, profit: 9887_20 },
  ]);
});

test('a copy is warned of its follow’s budget and loss limit', () => {
  const warningsFor = (follow, fields) => review(fields, { follow }).warnings;
  assert.deepEqual(warningsFor({ budgetLeft: 3550_00 }), []);
  assert.deepEqual(warningsFor({ budgetLeft: 3549_99 }), ['pastBudget']);
  assert.deepEqual(warningsFor({ pastLossLimit: true }), ['pastLossLimit']);
  assert.deepEqual(warningsFor({ pastLossLimit: true, budgetLeft: 0 }, { side: 'sell' }), []);
});

test('the first fee is explained with the price that pays for both fees', () => {
  assert.deepEqual(feeStoryOf(100, 40_00), { feePct: 1.25, breakEven: 41_00, isMinimum: true });
  assert.equal(feeStoryOf(10_000, 40_00).breakEven, 40_14);
});

test('progress starts empty, and agrees with the engine on when it is met', () => {
  const order = { side: 'buy', type: 'conditional', condPriceOp: 'lte', condPrice: 38_00 };
  const both = { ...order, condVolumeMin: 1_000_000, condJoin: 'and' };
  const exit = { side: 'sell', type: 'conditional' };
  const [level, volume] = progressOf(both, { last: 40_00, volume: 250_000 }, { from: 42_00 });
  assert.deepEqual(
    [level.movePct, level.share, level.isStop, volume.share],
    [-5, 0.5, false, 0.25],
  );
  for (const terms of [{ stopLoss: 39_00 }, { trailPct: 2 }]) {
    const [stop] = progressOf({ ...exit, ...terms }, { last: 40_00 }, { from: 40_00 });
    assert.deepEqual([stop.share, stop.isStop], [0, true]);
  }

  const orders = [
    both,
    { ...both, condJoin: 'or' },
    { ...exit, stopLoss: 38_00, takeProfit: 38_05 },
    { ...exit, trailPct: 5 },
  ];
  const quotes = fc.record({
    last: fc.integer({ min: 37_95, max: 38_10 }),
    volume: fc.integer({ min: 999_999, max: 1_000_001 }),
  });
  fc.assert(
    fc.property(fc.constantFrom(...orders), quotes, (waiting, quote) => {
      const met = progressOf(waiting, quote, { highWater: 40_00 }).map((step) => step.met);
      const isMet = waiting.condJoin === 'and' ? !met.includes(false) : met.includes(true);
      assert.equal(isMet, isMetBy(waiting, quote, 40_00));
    }),
    SEEDED,
  );
});
