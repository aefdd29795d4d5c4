import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { orderTotals } from '../fees.js';
import { planCopy, waitsForBuy } from './planCopy.js';

const NO_CAP = 1e11;
const lot = (followId, qty, cost = qty * 40_00) => ({ followId, qty, cost });

function plan({ follow, cash = 100_000_00, heldCash = 0, position, book, fill, last, unsettled }) {
  const trade = { symbol: 'PTT', side: 'buy', qty: 1000, price: 40_00, ...fill };
  return planCopy({
    follow: { _id: 'ours', allocationPct: 10, perTradeCap: NO_CAP, ...follow },
    portfolio: {
      cash,
      heldCash,
      positions: position ? [{ symbol: 'PTT', heldQty: 0, copied: [], ...position }] : [],
      copyBooks: book ? [{ followId: 'ours', ...book }] : [],
    },
    fill: trade,
    prices: { PTT: last ?? trade.price },
    unsettled,
  });
}

const sell = (qty, positionBefore) => ({ side: 'sell', qty, positionBefore });
const copyOrder = (side, qty, followId = 'ours') => ({
  symbol: 'PTT',
  side,
  qty,
  copy: { followId, masterPrice: 40_00 },
});
const holding = (qty) => ({ qty, copied: [lot('ours', qty)] });
const mixed = { qty: 1000, copied: [lot('ours', 200), lot('other', 500)] };

// prettier-ignore
const scenarios = [
  ['check 7: 10% of 100,000 at 40', {}, { qty: 200 }],
  ['check 8: under one lot', { follow: { allocationPct: 3 } }, { note: 'tooSmall' }],
  ['case 8: steps down to pay the fee', { follow: { allocationPct: 100 } }, { qty: 2400 }],
  ['case 13: 29% at 29 is exact', { follow: { allocationPct: 29 }, fill: { price: 29_00 } }, { qty: 1000 }],
  ['the cap applies to the gross', { follow: { perTradeCap: 4000_00 } }, { qty: 100 }],
  ['a cap under one lot', { follow: { perTradeCap: 3999_99 } }, { note: 'tooSmall' }],
  ['cash held by open orders is left alone', { heldCash: 50_000_00 }, { qty: 100 }],
  ['case 10: half of the position', { position: holding(200), fill: sell(500, 1000) }, { qty: 100 }],
  ['case 11: selling out ignores cash and cap', { cash: 1000_00, follow: { perTradeCap: 1_00 }, position: holding(5000), fill: sell(300, 300) }, { qty: 5000 }],
  ['half a lot rounds up', { position: holding(100), fill: sell(500, 1000) }, { qty: 100 }],
  ['less than half a lot', { position: holding(100), fill: sell(400, 1000) }, { note: 'tooSmall' }],
  ['a partial sell is capped', { follow: { perTradeCap: 9000_00 }, position: holding(5000), fill: sell(500, 1000) }, { qty: 200 }],
  ['nothing to sell', { fill: sell(100, 100) }, { note: 'noHolding' }],
  ["another Master's shares stay", { position: mixed, fill: sell(100, 100) }, { qty: 500 }],
  ['keepOwnShares', { follow: { keepOwnShares: true }, position: mixed, fill: sell(100, 100) }, { qty: 200 }],
  ['shares in an open sell stay', { position: { ...holding(500), heldQty: 400 }, fill: sell(100, 100) }, { qty: 100 }],
  ['every share is in an open sell', { position: { ...holding(500), heldQty: 500 }, fill: sell(100, 100) }, { note: 'sharesHeld' }],
  ['an unfilled copied sell counts as gone', { position: { ...holding(400), heldQty: 200 }, fill: sell(250, 500), unsettled: [copyOrder('sell', 200)] }, { qty: 100 }],
  ['two Masters cannot both sell the own shares', { position: { ...mixed, heldQty: 300 }, fill: sell(100, 100), unsettled: [copyOrder('sell', 300, 'third')] }, { qty: 200 }],
  ['paused', { follow: { pausedBy: 'owner' } }, { note: 'paused' }],
  ['the budget shrinks a buy', { follow: { budget: 12_050_00 }, position: holding(200) }, { qty: 100 }],
  ['the budget counts unfilled buys', { follow: { budget: 12_000_00 }, unsettled: [copyOrder('buy', 200)] }, { note: 'budgetUsed' }],
  ['a rise of exactly the limit', { follow: { maxPriceMoveBps: 100 }, last: 40_40 }, { qty: 200 }],
  ['a rise past the limit', { follow: { maxPriceMoveBps: 100 }, last: 40_41 }, { note: 'priceMoved' }],
  ['a fall is no obstacle', { follow: { maxPriceMoveBps: 100 }, last: 30_00 }, { qty: 200 }],
  ['open and realised losses add up', { follow: { lossLimit: 500_00 }, position: holding(200), book: { realizedPnl: -300_00 }, last: 39_00 }, { note: 'lossLimit' }],
  ['a loss under the limit', { follow: { lossLimit: 500_00 }, position: holding(200), last: 39_00 }, { qty: 200 }],
];

for (const [name, given, expected] of scenarios) {
  test(name, () => assert.deepEqual(plan(given), expected));
}

test("a sell waits only for its own follow's buy", () => {
  const fill = { symbol: 'PTT', side: 'sell' };
  assert.equal(waitsForBuy({ _id: 'ours' }, fill, [copyOrder('buy', 100)]), true);
  assert.equal(waitsForBuy({ _id: 'ours' }, fill, [copyOrder('buy', 100, 'other')]), false);
});

test('a copied buy is the most whole lots within allocation, cap and cash', () => {
  const amount = fc.integer({ min: 1, max: 5_000_000_00 });
  const percent = fc.integer({ min: 1, max: 100 });
  const prices = fc.integer({ min: 50, max: 400_00 });
  fc.assert(
    fc.property(amount, amount, percent, prices, (cash, perTradeCap, allocationPct, price) => {
      const fits = (qty) =>
        qty * price * 100 <= cash * allocationPct &&
        qty * price <= perTradeCap &&
        orderTotals('buy', qty, price).net <= cash;
      const { qty = 0 } = plan({ cash, follow: { allocationPct, perTradeCap }, fill: { price } });
      return qty % 100 === 0 && (qty === 0 || fits(qty)) && !fits(qty + 100);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
