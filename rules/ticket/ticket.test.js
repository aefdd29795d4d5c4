import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calendarFor } from '../calendar.js';
import { createDesk } from '../desk/desk.js';
import { meansOf, openPortfolio } from '../desk/portfolio.js';
import { orderTotals } from '../fees.js';
import { isMetBy } from '../orders/conditions.js';
import { Refusal } from '../refusal.js';
import { stepPrice } from '../tickTable.js';
import { changesOf, CHOICES, CONDITIONAL_KINDS, draftOfLink, formOf, termsOf } from './form.js';
import { progressOf } from './progress.js';
import { meansFromApi, reviewTicket } from './review.js';
import { applyPreset, chooseSide, openForm, PRESETS, qtyForShare, stepField } from './shortcuts.js';

const SEEDED = { seed: 4, numRuns: 1000 };
const setting = {
  quote: { last: 35_00, prevClose: 35_00, volume: 400_000 },
  means: { cash: 1_000_000_00, shares: 1000, owned: 1000 },
  calendar: calendarFor('always'),
  now: new Date('2027-01-11T03:00:00Z'),
};

const formWith = (fields) => ({ ...formOf({ symbol: 'PTT' }), ...fields });
const review = (fields, other) => reviewTicket(formWith(fields), { ...setting, ...other });
const codesOf = ({ problems }) =>
  Object.fromEntries(Object.entries(problems).map(([field, { code }]) => [field, code]));

test('a new ticket is a market buy of one lot, ready to send', () => {
  const { draft, problems, totals, warnings } = review({});
  assert.deepEqual(draft, { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 });
  assert.deepEqual(totals, { gross: 3500_00, fee: 50_00, net: 3550_00 });
  assert.deepEqual([problems, warnings], [{}, []]);
});

test('text in fields that are not on show is no part of the order', () => {
  const left = { limitPrice: 'x', condPrice: '30', stopLoss: '20', validUntil: '2027-01-20' };
  assert.deepEqual(review(left).draft, review({}).draft);
});

test('each problem is named on its own field', () => {
  const sellExit = { side: 'sell', type: 'conditional', kind: 'pair' };
  const cases = [
    [{ qty: '150' }, { qty: 'boardLot' }],
    [{ qty: '' }, { qty: 'numberMissing' }],
    [{ qty: '30,000' }, { qty: 'insufficientCash' }],
    [
      { qty: '150', type: 'limit', limitPrice: '35,50' },
      { qty: 'boardLot', limitPrice: 'numberComma' },
    ],
    [{ type: 'limit', limitPrice: '45.51' }, { limitPrice: 'limitOutsideBand' }],
    [{ type: 'conditional' }, { condPrice: 'conditionRequired' }],
    [{ attach: true }, { stopLoss: 'exitPriceRequired' }],
    [sellExit, { stopLoss: 'exitPriceRequired' }],
    [{ ...sellExit, stopLoss: '40', takeProfit: '30' }, { stopLoss: 'stopAboveTarget' }],
    [{ ...sellExit, kind: 'trail', trailPct: '900' }, { trailPct: 'trailOutOfRange' }],
    [
      { type: 'limit', limitPrice: '30', validUntil: '2027-01-10' },
      { validUntil: 'validUntilOutOfRange' },
    ],
  ];
  for (const [fields, codes] of cases) assert.deepEqual(codesOf(review(fields)), codes);
});

test('it warns of what is allowed but may surprise', () => {
  const conditional = { type: 'conditional' };
  const cases = [
    [{ ...conditional, condPrice: '36' }, ['alreadyMet']],
    [{ ...conditional, condPrice: '36', condVolumeMin: '1M' }, []],
    [{ ...conditional, condPrice: '3.5' }, ['outOfReach']],
    [{ ...conditional, side: 'sell', condPrice: '33' }, ['stopSlips']],
    [{ ...conditional, condPriceOp: 'gte', condPrice: '36' }, ['stopSlips']],
    [{ type: 'limit', limitPrice: '36' }, ['limitMet']],
    [{ attach: true, takeProfit: '34' }, ['exitMet']],
  ];
  for (const [fields, warnings] of cases) assert.deepEqual(review(fields).warnings, warnings);

  const penny = { quote: { last: 40, prevClose: 40, volume: 0 } };
  assert.deepEqual(review({ side: 'sell' }, penny).warnings, ['feeExceedsSale']);
});

test('the ticket accepts a form exactly when the desk places it', () => {
  const price = fc.constantFrom('', '0', '20', '33.5', '฿36', '50');
  const forms = fc.record({
    ...Object.fromEntries(
      Object.entries(CHOICES).map(([name, all]) => [name, fc.constantFrom(...all)]),
    ),
    kind: fc.constantFrom(...CONDITIONAL_KINDS),
    attach: fc.boolean(),
    qty: fc.constantFrom('100', '150', '1,000', '40K'),
    limitPrice: price,
    condPrice: price,
    stopLoss: price,
    takeProfit: price,
    condVolumeMin: fc.constantFrom('', '0', '1.2M'),
    trailPct: fc.constantFrom('0', '5', '2.5%'),
    validUntil: fc.constantFrom(null, '2027-01-20', '2027-03-01'),
  });

  function placeOnDesk(fields) {
    const portfolio = openPortfolio('ann', setting.now);
    portfolio.positions.push({
      symbol: 'PTT',
      qty: 500,
      heldQty: 0,
      cost: 1,
      lots: [{ origin: 'own', qty: 500 }],
    });
    const form = { ...fields, kind: fields.side === 'buy' ? 'conditions' : fields.kind };
    const { draft, problems } = review(form, { means: meansOf(portfolio, 'PTT') });
    if (Object.values(problems).some(({ code }) => /Missing|exitPrice/.test(code))) return;

    const quoteOf = () => setting.quote;
    const desk = createDesk({ ...setting, portfolios: [portfolio], quoteOf, newId: () => 'id' });
    const place = () => desk.place('ann', draft);
    if (Object.keys(problems).length === 0) assert.equal(place().qty, draft.qty);
    else assert.throws(place, (error) => error instanceof Refusal && error.field in problems);
  }
  fc.assert(fc.property(forms, placeOnDesk), SEEDED);
});

test('100% of the cash still fills after an uptick, and leaves little over', () => {
  const cashes = fc.integer({ min: 0, max: 5_000_000_00 });
  fc.assert(
    fc.property(cashes, fc.integer({ min: 1_00, max: 400_00 }), (cash, last) => {
      const qty = qtyForShare(formWith({}), 100, last, { cash });
      assert.ok(qty === 0 || orderTotals('buy', qty, stepPrice(last, 1)).net <= cash);
      assert.ok(orderTotals('buy', qty + 100, Math.ceil(last * 1.01)).net > cash);
    }),
    SEEDED,
  );
});

test('a share of a position is whole lots, and an exit may cover held shares', () => {
  const means = { shares: 700, owned: 1000 };
  const exit = formWith({ side: 'sell', type: 'conditional', kind: 'trail' });
  assert.equal(qtyForShare(formWith({ side: 'sell' }), 50, 35_00, means), 300);
  assert.equal(qtyForShare(exit, 100, 35_00, means), 1000);
});

test('steppers move by lots and ticks, and mend a value that is off them', () => {
  const step = (field, text, direction) =>
    stepField({ [field]: text }, field, direction, setting.quote)[field];
  assert.deepEqual([step('qty', '150', 1), step('qty', '150', -1)], ['200', '100']);
  assert.deepEqual([step('qty', '900', 1), step('qty', '100', -1)], ['1,000', '100']);
  assert.deepEqual([step('limitPrice', '50', 1), step('limitPrice', '50', -1)], ['50.05', '49.98']);
  assert.deepEqual([step('condPrice', '', -1), step('trailPct', '50', 1)], ['34.98', '50']);
});

test('every preset gives a valid order that waits, at any price', () => {
  const quotes = fc.record({ last: fc.integer({ min: 60, max: 900_00 }), volume: fc.nat(1e9) });
  fc.assert(
    fc.property(quotes, ({ last, volume }) => {
      const quote = { last, volume, prevClose: last };
      for (const [side, presets] of Object.entries(PRESETS)) {
        for (const name of Object.keys(presets)) {
          const form = formWith({ side, type: 'conditional' });
          const changes = applyPreset(form, name, { ...setting, quote });
          const { draft, problems } = review({ ...form, ...changes }, { quote });
          assert.deepEqual(problems, {});
          assert.equal(isMetBy(draft, quote), false);
          assert.equal(draft.validUntil, side === 'sell' ? '2027-02-10' : undefined);
        }
      }
    }),
    SEEDED,
  );
});

test('an exit starts with the whole position, unless a quantity was chosen', () => {
  const exit = { symbol: 'PTT', side: 'sell', type: 'conditional', trailPct: 3 };
  const { qty, trailPct, validUntil } = openForm(exit, setting);
  assert.deepEqual([qty, trailPct, validUntil], ['1,000', '3', '2027-02-10']);
  assert.equal(openForm({ ...exit, qty: 100 }, setting).qty, '100');
});

test('changing side drops an exit, which a buy cannot be', () => {
  const exit = formWith({ side: 'sell', type: 'conditional', kind: 'trail', trailPct: '5' });
  assert.equal(review({ ...exit, ...chooseSide(exit, 'buy') }).draft.trailPct, undefined);
});

test('an edit starts from the order, may reuse its hold, and clears with null', () => {
  const order = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 1500, limitPrice: 30_00 };
  const form = formOf({ ...order, stopLoss: 28_50 });
  assert.deepEqual(review(form).draft, { ...order, stopLoss: 28_50 });

  const changes = changesOf(termsOf(review({ ...form, attach: false }).draft));
  assert.deepEqual([changes.limitPrice, changes.stopLoss], [30, null]);

  const portfolio = {
    availableCash: 0.1,
    positions: [{ symbol: 'PTT', qty: 500, availableQty: 0 }],
  };
  assert.equal(meansFromApi(portfolio, 'PTT', { ...order, heldCash: 0.2 }).cash, 30);
  assert.equal(
    meansFromApi(portfolio, 'PTT', { side: 'sell', status: 'open', qty: 300 }).shares,
    300,
  );
});

test('a link fills in what it can, and its nonsense is left out', () => {
  const link = {
    symbol: 'PTT',
    side: 'sell',
    type: 'short',
    qty: '300',
    limitPrice: 35.5,
    condPrice: 'x',
  };
  const { side, type, qty, limitPrice, condPrice } = formOf(draftOfLink(link));
  assert.deepEqual(
    [side, type, qty, limitPrice, condPrice],
    ['sell', 'market', '300', '35.50', ''],
  );
});

test('progress shows each condition, and agrees with the engine on when it is met', () => {
  const order = { side: 'buy', type: 'conditional', condPriceOp: 'lte', condPrice: 38_00 };
  const both = { ...order, condVolumeMin: 1_000_000, condJoin: 'and' };
  const [price, volume] = progressOf(both, { last: 40_00, volume: 250_000 });
  assert.deepEqual([price.movePct, price.share, volume.share], [-5, 0.5, 0.25]);

  const exit = { side: 'sell', type: 'conditional' };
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
      const met = progressOf(waiting, quote, 40_00).map((step) => step.met);
      const expected = isMetBy(waiting, quote, 40_00);
      assert.equal(
        waiting.condJoin === 'and' ? !met.includes(false) : met.includes(true),
        expected,
      );
    }),
    SEEDED,
  );
});
