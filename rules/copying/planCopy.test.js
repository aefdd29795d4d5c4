import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calendarFor } from '../calendar.js';
import { createDesk } from '../desk/desk.js';
import { EMPTY_RESULTS, holdingsOf, OWN } from '../desk/origins.js';
import { orderTotals } from '../fees.js';
import { copyFill } from './autoCopy.js';
import { planCopy } from './planCopy.js';
import { openReplay } from './replay.js';
import { sizeSell } from './sizeSell.js';

const NO_CAP = 1e11;
const lot = (origin, qty, cost = qty * 40_00) => ({ origin, qty, cost });

function plan({ follow, cash = 100_000_00, heldCash = 0, position, book, fill, last, unsettled }) {
  const trade = { symbol: 'PTT', side: 'buy', qty: 1000, price: 40_00, ...fill };
  const portfolio = {
    _id: 'me',
    cash,
    heldCash,
    positions: position ? [{ symbol: 'PTT', heldQty: 0, ...position }] : [],
    origins: [
      { id: OWN, source: 'manual' },
      { id: 'other', source: 'copy' },
      { id: 'ours', source: 'copy', ...EMPTY_RESULTS, heldCash: 0, ...book },
    ],
  };
  const terms = { allocationPct: 10, perTradeCap: NO_CAP, keepOwnShares: true, ...follow };
  const { qty, note } = planCopy(
    createDesk({ portfolios: [portfolio], orders: unsettled }),
    { _id: 'ours', followerId: 'me', ...terms },
    trade,
    { PTT: last ?? trade.price },
  );
  return note ? { note } : { qty };
}

const sell = (qty, positionBefore) => ({ side: 'sell', qty, positionBefore });
const copyOrder = (side, qty, origin = 'ours') => ({
  ...{ _id: 'earlier', portfolioId: 'me', symbol: 'PTT', type: 'market', status: 'open' },
  ...{ side, qty, origin, reach: 'own', heldCash: side === 'buy' ? qty * 40_00 + 50_00 : 0 },
});
const holding = (qty) => ({ qty, lots: [lot('ours', qty)] });
const mixed = { qty: 1000, lots: [lot(OWN, 300), lot('ours', 200), lot('other', 500)] };
const SELLS_OWN = { keepOwnShares: false };
const matching = (cash, fill) => ({
  follow: { amount: 100_000_00 },
  book: { cash },
  fill: { masterNav: 1_000_000_00, positionBefore: 0, ...fill },
});

// prettier-ignore
const scenarios = [
  ['check 7: 10% of 100,000 at 40', {}, { qty: 200 }],
  ['check 8: under one lot', { follow: { allocationPct: 3 } }, { note: 'tooSmall' }],
  ['steps down to pay the fee', { follow: { allocationPct: 100 } }, { qty: 2400 }],
  ['29% at 29 is exact', { follow: { allocationPct: 29 }, fill: { price: 29_00 } }, { qty: 1000 }],
  ['the cap applies to the gross', { follow: { perTradeCap: 4000_00 } }, { qty: 100 }],
  ['a cap under one lot', { follow: { perTradeCap: 3999_99 } }, { note: 'tooSmall' }],
  ['cash held by open orders is left alone', { heldCash: 50_000_00 }, { qty: 100 }],
  ['half of the position', { position: holding(200), fill: sell(500, 1000) }, { qty: 100 }],
  ['selling out ignores cash and cap', { cash: 1000_00, follow: { perTradeCap: 1_00 }, position: holding(5000), fill: sell(300, 300) }, { qty: 5000 }],
  ['half a lot rounds up', { position: holding(100), fill: sell(500, 1000) }, { qty: 100 }],
  ['less than half a lot', { position: holding(100), fill: sell(400, 1000) }, { note: 'tooSmall' }],
  ['a partial sell is not capped', { follow: { perTradeCap: 9000_00 }, position: holding(5000), fill: sell(500, 1000) }, { qty: 2500 }],
  ['nothing to sell', { fill: sell(100, 100) }, { note: 'noHolding' }],
  ["another Master's shares stay", { follow: SELLS_OWN, position: mixed, fill: sell(100, 100) }, { qty: 500 }],
  ['own shares stay', { position: mixed, fill: sell(100, 100) }, { qty: 200 }],
  ['shares in an open sell stay', { position: { ...holding(500), heldQty: 400 }, fill: sell(100, 200) }, { qty: 100 }],
  ['every share is in an open sell', { position: { ...holding(500), heldQty: 500 }, fill: sell(100, 200) }, { note: 'sharesHeld' }],
  ['selling out takes those too', { position: { ...holding(500), heldQty: 500 }, fill: sell(100, 100) }, { qty: 500 }],
  ['an unfilled copied sell counts as gone', { position: { ...holding(400), heldQty: 200 }, fill: sell(250, 500), unsettled: [copyOrder('sell', 200)] }, { qty: 100 }],
  ['two Masters cannot both sell the own shares', { follow: SELLS_OWN, position: { ...mixed, heldQty: 300 }, fill: sell(100, 100), unsettled: [copyOrder('sell', 300, 'third')] }, { qty: 200 }],
  ['paused', { follow: { paused: true } }, { note: 'paused' }],
  ['the budget shrinks a buy', { follow: { budget: 12_050_00 }, position: holding(200) }, { qty: 100 }],
  ['the budget counts unfilled buys', { follow: { budget: 12_000_00 }, unsettled: [copyOrder('buy', 200)] }, { note: 'budgetUsed' }],
  ['a rise of exactly the limit', { follow: { maxPriceMoveBps: 100 }, last: 40_40 }, { qty: 200 }],
  ['a rise past the limit', { follow: { maxPriceMoveBps: 100 }, last: 40_41 }, { note: 'priceMoved' }],
  ['a fall is no obstacle', { follow: { maxPriceMoveBps: 100 }, last: 30_00 }, { qty: 200 }],
  ['open and realised losses add up', { follow: { lossLimit: 500_00 }, position: holding(200), book: { realizedPnl: -300_00 }, last: 39_00 }, { note: 'lossLimit' }],
  ['a loss under the limit', { follow: { lossLimit: 500_00 }, position: holding(200), last: 39_00 }, { qty: 200 }],
  ['an amount buys to weight, to the nearest lot', matching(100_000_00, { qty: 1500 }), { qty: 200 }],
  ['an amount counts its unfilled buys', { ...matching(100_000_00, { positionBefore: 2000 }), unsettled: [copyOrder('buy', 200)] }, { qty: 100 }],
  ['an amount sells down to weight', { ...matching(80_000_00, sell(3000, 5000)), position: holding(500) }, { qty: 300 }],
  ['an amount never sells on a buy', { ...matching(80_000_00), position: holding(500) }, { note: 'atWeight' }],
  ['an amount steps down to its own cash', matching(100_000_00, { qty: 25_000 }), { qty: 2400 }],
];

for (const [name, given, expected] of scenarios) {
  test(name, () => assert.deepEqual(plan(given), expected));
}

test('with an amount, a buy waits for the sale that pays for it', () => {
  const prices = { PTT: 40_00, AOT: 20_00 };
  const { desk, portfolio, follow } = openReplay({
    settings: { amount: 300_000_00 },
    master: { cash: 200_000_00, positions: [{ symbol: 'PTT', qty: 20_000 }] },
    ...{ prices, startAt: new Date(0), calendar: calendarFor('always') },
  });
  const copy = (fill) =>
    copyFill(
      desk,
      follow(),
      { masterNav: 1_000_000_00, price: prices[fill.symbol], ...fill },
      prices,
    );
  const buy = { symbol: 'AOT', side: 'buy', qty: 40_000, positionBefore: 0 };

  const { order } = copy({ symbol: 'PTT', ...sell(20_000, 20_000) });
  assert.deepEqual(copy(buy), { waits: true });
  desk.fillAll([order]);
  desk.fillAll([copy(buy).order]);
  assert.equal(holdingsOf(portfolio, follow()._id)[0].qty, 12_000);
});

test('many small sells come to the same as one large', () => {
  const lots = (max) => fc.integer({ min: 1, max }).map((count) => count * 100);
  fc.assert(
    fc.property(lots(200), lots(50), fc.array(lots(10), { minLength: 1 }), (held, kept, sales) => {
      const total = sales.reduce((sum, qty) => sum + qty);
      let [shares, carry, positionBefore] = [held, 0, total + kept];
      for (const qty of sales) {
        const sized = sizeSell(shares, sell(qty, positionBefore), carry);
        [shares, carry, positionBefore] = [shares - sized.qty, sized.carry, positionBefore - qty];
      }
      assert.equal(held - shares, sizeSell(held, sell(total, total + kept)).qty);
    }),
    { seed: 26, numRuns: 2000 },
  );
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
