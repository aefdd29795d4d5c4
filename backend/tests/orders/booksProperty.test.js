// One portfolio lives through every kind of order from every origin, on a desk in memory. After each
// event its performance must add up to the satang, and at the end the audit must find nothing.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { availableCash } from '../../../rules/desk/portfolio.js';
import { byStrategy, copied, setUp } from '../../../rules/desk/testDesk.js';
import { sumOf } from '../../../rules/lists.js';
import { navSeries } from '../../../rules/masters/record.js';
import { toSatang } from '../../../rules/money.js';
import { Refusal } from '../../../rules/refusal.js';
import { performanceView } from '../../../rules/views/performance.js';
import { problemsIn } from '../../services/audit/bookChecks.js';
import { anyPrice, anyQty, anyTerms } from '../support/orderScan.js';

const ORIGINS = { own: {}, a: copied('a'), b: copied('b'), s: byStrategy('s') };

const event = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    symbol: fc.constantFrom('PTT', 'KTB'),
    origin: fc.constantFrom('a', 'b', 's'),
    reach: fc.constantFrom(null, null, 'own', 'all'),
    pick: fc.nat(999),
    qty: anyQty,
    ...fields,
  }),
});
const anyEvent = fc.oneof(
  event(50, 'place', { terms: anyTerms, origin: fc.constantFrom('own', ...Object.keys(ORIGINS)) }),
  event(20, 'tick', { last: anyPrice }),
  ...['edit', 'cancel', 'fund', 'promise', 'release', 'dividend'].map((kind) => event(4, kind)),
  event(1, 'reset'),
);

function createLife() {
  const { desk, portfolio, place, tick } = setUp(400_000_00);
  const onOrder = (act) => (chosen) => {
    const orders = desk.unfilledOf('ann');
    if (orders.length > 0) act(orders[chosen.pick % orders.length], chosen);
  };
  const on = {
    place: ({ terms, qty, symbol, origin, reach }) =>
      place(terms.side, qty, {
        ...terms,
        symbol,
        ...ORIGINS[origin],
        ...(origin !== 'own' && { reach }),
      }),
    // Odd satang, so that fees and costs must round.
    tick: ({ last, pick }) => tick(last + (pick % 7)),
    edit: onOrder((order, { qty }) => desk.edit(order, { qty })),
    cancel: onOrder((order) => desk.cancel(order)),
    fund: ({ pick }) => desk.setAside('ann', ORIGINS.a.copy, (pick - 200) * 123_45),
    promise: ({ symbol, origin, reach }) =>
      desk.promiseSale('ann', { symbol, reach, ...ORIGINS[origin] }),
    release: ({ origin, pick }) => desk.releaseOrigin('ann', origin, { sell: pick % 2 === 0 }),
    dividend: ({ symbol, pick }) =>
      desk.payDividends([{ symbol, perShare: pick + 1, tickSeq: (desk.tickSeq += 1) }]),
    reset: () => desk.reset('ann'),
  };

  function live(next) {
    // Nothing acts for a follow or a strategy that has ended.
    const actor = next.kind === 'fund' ? 'a' : next.origin;
    const hasEnded = portfolio.origins.some(({ id, closing }) => closing && id === actor);
    if (hasEnded && ['place', 'fund', 'promise'].includes(next.kind)) return;
    try {
      on[next.kind](next);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return { desk, portfolio, live };
}

function assertAddsUp(desk, portfolio) {
  const { last } = desk.quoteOf();
  const market = {
    prices: () => ({ PTT: last, KTB: last }),
    now: () => desk.now,
    state: { index: { last: 1 } },
  };
  const series = navSeries(portfolio, []);
  const view = performanceView(portfolio, {
    market,
    series,
    closes: [],
    startLevel: 1,
    nameOf: String,
  });
  const splits = [
    [view.realizedPnl, view.unrealizedPnl, view.dividends],
    Object.values(view.bySource),
    view.sources.map(({ profit }) => profit),
    view.bySymbol.map(({ profit }) => profit),
  ];
  const nav = portfolio.cash + sumOf(portfolio.positions, ({ qty }) => qty * last);
  for (const parts of splits) assert.equal(sumOf(parts, toSatang), nav - portfolio.startCash);
}

test('performance adds up to the satang, and the books balance, after any life', async () => {
  const seen = new Set();
  async function check(events) {
    const { desk, portfolio, live } = createLife();
    for (const next of events) {
      live(next);
      assertAddsUp(desk, portfolio);
      assert.ok(availableCash(portfolio) >= 0);
      if (next.kind === 'tick')
        assert.ok(desk.unfilledOf('ann').every(({ type }) => type !== 'market'));
    }

    const { trades, cashRecords, newOrders, pointEntries } = desk.journal;
    for (const { orderId, lots = [] } of trades) {
      const { origin, reach, kind } = desk.order(orderId);
      if (origin && !reach) assert.ok(lots.every((lot) => lot.origin === origin));
      seen.add(kind).add(`${Math.min(lots.length, 2)} lots`);
    }
    assert.ok(
      [...newOrders].every(({ kind, status }) => kind !== 'promised' || status !== 'rejected'),
    );
    const records = {
      trades: trades.values(),
      cashRecords: cashRecords.values(),
      orders: newOrders,
      pointEntries,
    };
    assert.deepEqual(await problemsIn(portfolio, records, { dividendTicks: new Map() }), []);
  }

  const life = fc.array(anyEvent, { maxLength: 200, size: 'max' });
  const numRuns = 50 * Number(process.env.PROPERTY_RUNS ?? 3);
  await fc.assert(fc.asyncProperty(life, check), {
    seed: Number(process.env.PROPERTY_SEED ?? 4),
    numRuns,
  });
  for (const wanted of ['promised', 'bracket', 'stopLimit', '2 lots'])
    assert.ok(seen.has(wanted), wanted);
});
