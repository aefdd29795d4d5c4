import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openPortfolio } from '../desk/portfolio.js';
import { meansOf } from '../desk/testDesk.js';
import { checkOrder } from '../orders/validation.js';
import { sizeSignal } from './sizing.js';

const symbol = 'PTT';

function situation({ cash = 1_000_000_00, held = 0, onOrder = 0, last = 40_00, ...rest }) {
  const { maxPosition = 100_000_00, shares } = rest;
  const portfolio = openPortfolio('ann', new Date(0), cash);
  if (held) portfolio.positions.push({ symbol, qty: held, heldQty: 0 });
  const unfilled = [
    { symbol, side: 'buy', qty: onOrder },
    { symbol, side: 'sell', qty: 700 },
    { symbol: 'AOT', side: 'buy', qty: 900 },
  ];
  return { portfolio, unfilled, maxPosition, shares, quote: { symbol, last, prevClose: last } };
}

const buy = (changes) => sizeSignal('buy', situation(changes));
const sell = (changes) => sizeSignal('sell', situation(changes));

test('a buy fills the room left by shares held and on order', () => {
  assert.equal(buy({}).draft.qty, 2500);
  assert.equal(buy({ held: 1000, onOrder: 600 }).draft.qty, 900);
});

test('a buy’s limit is 1% over last, or less if the maximum needs it', () => {
  assert.equal(buy({ maxPosition: 7_000_00 }).draft.limitPrice, 40_40);
  assert.equal(buy({ maxPosition: 4_010_00 }).draft.limitPrice, 40_10);
});

test('a buy that cannot be made says why', () => {
  assert.deepEqual(buy({ held: 2000, onOrder: 500 }), { skipped: 'positionFull' });
  assert.deepEqual(buy({ maxPosition: 3_999_99 }), { skipped: 'lotTooDear' });
  assert.deepEqual(buy({ cash: 4_000_00 }), { skipped: 'noCash' });
});

test('a sell takes the strategy’s free shares, or says why it has none', () => {
  assert.equal(sell({ shares: { unsold: 700, free: 500 } }).draft.qty, 500);
  assert.deepEqual(sell({ shares: { unsold: 300, free: 0 } }), { skipped: 'sharesHeld' });
  assert.deepEqual(sell({ shares: { unsold: 0, free: 0 } }), { skipped: 'nothingToSell' });
});

test('any buy is a valid order that cannot fill past the maximum', () => {
  const lots = fc.integer({ min: 0, max: 50 }).map((count) => count * 100);
  const cases = fc.record({
    cash: fc.integer({ min: 0, max: 2_000_000_00 }),
    last: fc.integer({ min: 1_00, max: 400_00 }),
    maxPosition: fc.integer({ min: 100_00, max: 2_000_000_00 }),
    held: lots,
    onOrder: lots,
  });
  let orders = 0;
  const property = fc.property(cases, (given) => {
    const { portfolio, quote } = situation(given);
    const { draft } = buy(given);
    if (!draft) return;
    orders += 1;
    checkOrder(draft, quote, meansOf(portfolio, symbol));
    assert.ok(draft.limitPrice >= given.last);
    assert.ok((given.held + given.onOrder + draft.qty) * draft.limitPrice <= given.maxPosition);
  });
  fc.assert(property, { seed: 6, numRuns: 2000 });
  assert.ok(orders > 500);
});
