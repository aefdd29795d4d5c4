import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changedFields } from '../changedFields.js';
import { createDesk } from '../desk/desk.js';
import { openPortfolio } from '../desk/portfolio.js';
import { meansOf } from '../desk/testDesk.js';
import { isMetBy } from '../orders/conditions.js';
import { kindOf } from '../orders/kinds.js';
import { Refusal } from '../refusal.js';
import {
  CHOICES,
  CONDITIONAL_KINDS,
  draftOfLink,
  EXIT_KINDS,
  formOf,
  formOfOrder,
} from './form.js';
import { eventsWithin } from './review.js';
import { limitTheFill, openForm, PRESETS, stepField, switchUnit } from './shortcuts.js';
import { meansFromApi } from './terms.js';
import { after, codesOf, formWith, review, SEEDED, setting } from './ticket.fixture.js';

test('a new ticket is a market buy of one lot, ready to send', () => {
  const { draft, problems, totals, warnings } = review({});
  assert.deepEqual(draft, { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 });
  assert.deepEqual(totals, { gross: 3500_00, fee: 50_00, net: 3550_00 });
  assert.deepEqual([problems, warnings], [{}, []]);
});

test('text in fields that are not on show is no part of the order', () => {
  const left = { limitPrice: 'x', condPrice: '30', stopLoss: '20', validity: '2027-01-20' };
  assert.deepEqual(review(left).draft, review({}).draft);
});

test('each problem is named on its own field', () => {
  const sellExit = { side: 'sell', type: 'conditional', kind: 'bracket' };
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
    [{ attach: 'bracket' }, { stopLoss: 'exitPriceRequired' }],
    [sellExit, { stopLoss: 'exitPriceRequired' }],
    [{ ...sellExit, stopLoss: '40', takeProfit: '30' }, { stopLoss: 'stopAboveTarget' }],
    [{ ...sellExit, kind: 'trailing', trailPct: '900' }, { trailPct: 'trailOutOfRange' }],
    [
      { type: 'limit', limitPrice: '30', validity: '2027-01-10' },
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
    [
      { ...conditional, side: 'sell', condPrice: '33', withLimit: true, limitPrice: '34' },
      ['limitFallsShort', 'limitMayMiss'],
    ],
    [{ attach: 'bracket', takeProfit: '34' }, ['exitMet']],
  ];
  for (const [fields, said] of cases) {
    const { warnings, cautions } = review(fields);
    assert.deepEqual([...warnings, ...cautions], said);
  }

  const penny = { quote: { last: 40, prevClose: 40, volume: 0 } };
  assert.deepEqual(review({ side: 'sell' }, penny).warnings, ['feeExceedsSale']);
});

test('the ticket accepts a form exactly when the desk places it', () => {
  const price = fc.constantFrom('', '0', '20', '33.5', '฿36', '50', '3%', '+40%');
  const forms = fc.record({
    ...Object.fromEntries(
      Object.entries(CHOICES).map(([name, all]) => [name, fc.constantFrom(...all)]),
    ),
    kind: fc.constantFrom(...CONDITIONAL_KINDS),
    attach: fc.constantFrom(null, ...EXIT_KINDS),
    withLimit: fc.boolean(),
    qty: fc.constantFrom('100', '150', '1,000', '40K'),
    limitPrice: price,
    condPrice: price,
    stopLoss: price,
    takeProfit: price,
    condVolumeMin: fc.constantFrom('', '0', '1.2M', '2x'),
    trailPct: fc.constantFrom('0', '5', '2.5%'),
    validity: fc.constantFrom(null, 'day', 'untilSold', '2027-01-20', '2027-03-01'),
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
    const { draft, problems } = review(fields, {
      means: { ...meansOf(portfolio, 'PTT'), cost: 1 },
    });
    if (Object.values(problems).some(({ code }) => /Missing|exitPrice/.test(code))) return;

    const quoteOf = () => setting.quote;
    const desk = createDesk({ ...setting, portfolios: [portfolio], quoteOf, newId: () => 'id' });
    const place = () => desk.place('ann', draft);
    if (Object.keys(problems).length === 0) assert.equal(place().qty, draft.qty);
    else assert.throws(place, (error) => error instanceof Refusal && error.field in problems);
  }
  fc.assert(fc.property(forms, placeOnDesk), SEEDED);
});

test('every preset gives a valid order that waits, at any price', () => {
  const quotes = fc.record({ last: fc.integer({ min: 60, max: 900_00 }), volume: fc.nat(1e9) });
  fc.assert(
    fc.property(quotes, ({ last, volume }) => {
      const quote = { last, volume, prevClose: last };
      for (const [side, presets] of Object.entries(PRESETS)) {
        for (const name of Object.keys(presets)) {
          const form = formWith({ side, type: 'conditional' });
          const changes = presets[name](form, { ...setting, quote });
          const { draft, problems } = review({ ...form, ...changes }, { quote });
          assert.deepEqual(problems, {});
          assert.equal(isMetBy(draft, quote), false);
          assert.equal(draft.untilSold, side === 'sell' ? true : undefined);
        }
      }
    }),
    SEEDED,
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

test('steppers move by lots, ticks and half percents, and mend a value that is off them', () => {
  function step(field, text, direction) {
    const form = formWith({ type: 'conditional', withLimit: true, [field]: text });
    return stepField(form, field, direction, review(form))[field];
  }
  assert.deepEqual([step('qty', '150', 1), step('qty', '150', -1)], ['200', '100']);
  assert.deepEqual([step('qty', '900', 1), step('qty', null, -1)], ['1,000', '100']);
  assert.deepEqual([step('limitPrice', '50', 1), step('limitPrice', '50', -1)], ['50.05', '49.98']);
  assert.deepEqual([step('condPrice', '', -1), step('trailPct', '50', 1)], ['34.98', '50']);
  assert.deepEqual(
    [step('condPrice', '3%', 1), step('condVolumeMin', '1.25M', 1)],
    ['3.5', '1.3M'],
  );
});

test('a price can be typed as a percentage, and a volume as a multiple of the usual', () => {
  const draftAfter = (...changes) => review(after({ type: 'conditional' }, ...changes)).draft;
  for (const condPrice of ['3%', '-3%', '−3 %', ' ๓% ', '３％', '3 เปอร์เซ็นต์']) {
    assert.equal(draftAfter({ condPrice }).condPrice, 33_94, condPrice);
  }
  for (const condVolumeMin of ['1.5x', '1.5X', '1.5 ×', 'x1.5', '๑.๕ เท่า']) {
    assert.equal(draftAfter({ condVolumeMin }).condVolumeMin, 3_000_000, condVolumeMin);
  }
  const rise = draftAfter({ condPrice: '+2%' });
  assert.deepEqual([rise.condPriceOp, rise.condPrice], ['gte', 35_70]);
  assert.equal(draftAfter({ condPrice: '+2%' }, { condPriceOp: 'lte' }).condPrice, 34_30);
  assert.equal(
    codesOf(review({ type: 'conditional', condPrice: '100%' })).condPrice,
    'numberTooLarge',
  );
});

test('switching a field to percent and back keeps its price', () => {
  const prices = fc.integer({ min: 1250, max: 2250 }).map((ticks) => (ticks / 50).toFixed(2));
  fc.assert(
    fc.property(prices, (condPrice) => {
      const flip = (form) => switchUnit(form, 'condPrice', review(form));
      const start = { type: 'conditional', condPrice };
      assert.deepEqual(review(after(start, flip)).draft, review(start).draft);
      assert.equal(after(start, flip, flip).condPrice, condPrice);
    }),
    SEEDED,
  );
});

test('an exit starts with the whole position until sold, and looking at one changes nothing', () => {
  const exit = { symbol: 'PTT', side: 'sell', type: 'conditional', trailPct: 3 };
  assert.deepEqual(review(openForm(exit, setting)).draft, { ...exit, qty: 1000, untilSold: true });
  assert.equal(review(openForm({ ...exit, qty: 100 }, setting)).draft.qty, 100);

  const look = [{ side: 'sell' }, { type: 'conditional' }, { kind: 'trailing' }];
  assert.deepEqual(
    review(after(...look, { type: 'market' })).draft,
    review({ side: 'sell' }).draft,
  );
  assert.equal(review(after(...look, { side: 'buy' })).draft.trailPct, undefined);
});

test('a stop-limit starts with its limit just past its trigger', () => {
  const stop = { side: 'sell', type: 'conditional', condPrice: '33' };
  const { draft, problems } = review(after(stop, (form) => limitTheFill(form, true, review(form))));
  assert.deepEqual([kindOf(draft), draft.limitPrice, problems], ['stopLimit', 32_66, {}]);
});

function editOf(order, ...changes) {
  const opened = formOfOrder({ symbol: 'PTT', ...order });
  const { draft, problems } = review(after(opened, ...changes));
  assert.deepEqual(problems, {});
  return changedFields(review(opened).draft, draft);
}

test('an edit holds only what was changed, and clears with null', () => {
  const buy = { side: 'buy', type: 'limit', qty: 1500, limitPrice: 30_00, stopLoss: 28_50 };
  assert.deepEqual(editOf(buy, { qty: '200' }), { qty: 200 });
  assert.deepEqual(editOf(buy, { attach: null }), { stopLoss: null });

  const sell = {
    side: 'sell',
    type: 'conditional',
    qty: 100,
    condPriceOp: 'lte',
    condPrice: 33_00,
  };
  for (const validUntil of [null, '2027-01-20']) {
    assert.deepEqual(
      editOf({ ...sell, validUntil }, { kind: 'trailing' }, { kind: 'conditional' }),
      {},
    );
  }
  const triggered = { ...sell, kind: 'limit', limitPrice: 36_00 };
  assert.deepEqual(editOf(triggered, { limitPrice: '37' }), { limitPrice: 37_00 });

  const oversized = {
    side: 'sell',
    type: 'conditional',
    qty: 5000,
    coveredQty: 1000,
    stopLoss: 30_00,
  };
  assert.deepEqual(editOf(oversized, { stopLoss: '31' }), { stopLoss: 31_00 });
});

test('an edit may reuse what its order holds', () => {
  const portfolio = {
    availableCash: 0.1,
    positions: [{ symbol: 'PTT', qty: 500, availableQty: 0 }],
  };
  const meansFor = (edited) => meansFromApi(portfolio, 'PTT', edited);
  assert.equal(meansFor({ side: 'buy', heldCash: 0.2 }).cash, 30);
  assert.equal(meansFor({ side: 'sell', status: 'open', qty: 300 }).shares, 300);
});

test('results and XD days are named only if the order, or its exit, lives to see them', () => {
  const events = [
    { kind: 'results', at: '2027-01-11T09:30:00Z' },
    { kind: 'dividend', at: '2027-02-01T09:30:00Z' },
  ];
  const seen = (fields) =>
    eventsWithin(events, review(fields), setting.now).map(({ kind }) => kind);
  const limit = { type: 'limit', limitPrice: '34' };
  assert.deepEqual([seen({}), seen(limit)], [[], []]);
  assert.deepEqual(seen({ ...limit, validity: '2027-01-12' }), ['results']);
  assert.deepEqual(seen({ attach: 'trailing' }), ['results', 'dividend']);
});
