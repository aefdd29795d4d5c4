// The real engine and database beside a model that has no index and no storage: a desk whose
// orders are found by scanning them all. Both get the same random life, and must end the same.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../../rules/calendar.js';
import { createDesk } from '../../../rules/desk/desk.js';
import { toBaht } from '../../../rules/money.js';
import { PRICE_FIELDS } from '../../../rules/orders/validation.js';
import { isOverdue } from '../../../rules/orders/validity.js';
import { Refusal } from '../../../rules/refusal.js';
import { newId } from '../../models/ids.js';
import { Order } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Trade } from '../../models/Trade.js';
import { anyPrice, anyQty, anyTerms, anyTrail, anyVolume, scanFor } from '../support/orderScan.js';
import { useMarket } from './support.js';

const market = useMarket();
const SYMBOLS = ['PTT', 'KTB'];

const event = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: fc.nat(2), pick: fc.nat(), ...fields }),
});
const anyEvent = fc.oneof(
  event(45, 'place', {
    terms: anyTerms,
    qty: anyQty,
    symbol: fc.constantFrom(...SYMBOLS),
    days: fc.nat(2),
  }),
  event(30, 'tick', { lasts: fc.tuple(anyPrice, anyPrice), traded: fc.nat(2) }),
  event(14, 'edit', {
    qty: anyQty,
    limitPrice: anyPrice,
    condPrice: anyPrice,
    condVolumeMin: anyVolume,
    trailPct: anyTrail,
  }),
  event(6, 'cancel'),
  event(3, 'roll'),
  event(2, 'dividend'),
  event(2, 'restart'),
);

const inBaht = (terms) =>
  Object.fromEntries(
    Object.entries(terms).map(([field, value]) => [
      field,
      PRICE_FIELDS.includes(field) ? toBaht(value) : value,
    ]),
  );

function refusalOf(action) {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}

async function createLife(api) {
  const users = await Promise.all([0, 1, 2].map(() => api.newUser({ startCash: 150_000 })));
  await api.step({ quotes: SYMBOLS.map((symbol) => ({ symbol, last: 40 })) });
  await market.nextDay();
  const portfolios = await Portfolio.find({ _id: { $in: users.map(({ id }) => id) } }).lean();
  const { calendar, now } = api.ctx.market;
  const quoteOf = (symbol) => api.ctx.market.quote(symbol);
  const desk = createDesk({ portfolios, now: now(), quoteOf, calendar, newId });
  const unfilled = () => users.flatMap(({ id }) => desk.unfilledOf(id));

  async function step({ dividends = [], ...body }) {
    const paid = dividends.map(({ symbol, perShare }) => ({ symbol, perShare: toBaht(perShare) }));
    desk.now = new Date((await api.step({ ...body, dividends: paid })).at);
    for (const order of unfilled()) if (isOverdue(order, desk.now)) desk.expire(order);
    desk.tickSeq = api.ctx.market.seq;
    desk.payDividends(dividends.map((paid) => ({ ...paid, tickSeq: desk.tickSeq })));
    const due = SYMBOLS.flatMap((symbol) => scanFor(unfilled(), quoteOf(symbol)));
    for (const order of due.sort((a, b) => a.seq - b.seq)) {
      desk.fill(order, {
        ...quoteOf(order.symbol),
        marks: [{ until: Infinity, high: order.peak }],
      });
    }
    for (const armed of unfilled()) armed.peak ??= quoteOf(armed.symbol).last;
  }

  async function change({ who, pick }, method, changesFor, inModel) {
    const orders = desk.unfilledOf(users[who].id);
    if (orders.length === 0) return;
    const order = orders[pick % orders.length];
    const twin = await Order.findOne({ portfolioId: order.portfolioId, seq: order.seq });
    const changes = changesFor(order);
    const { body } = await users[who][method](`/orders/${twin._id}`, inBaht(changes));
    assert.equal(
      body.code,
      refusalOf(() => inModel(order, changes)),
    );
  }

  const on = {
    async place({ who, terms, qty, symbol, days }) {
      const draft = {
        ...terms,
        qty,
        symbol,
        validUntil: terms.untilSold ? null : calendar.tradingDate(+desk.now + days * DAY),
      };
      const { body } = await users[who].post('/orders', inBaht(draft));
      const place = () => (desk.place(users[who].id, draft).peak = quoteOf(symbol).last);
      assert.equal(body.code, refusalOf(place));
    },
    tick: ({ lasts, traded }) =>
      step({
        quotes: SYMBOLS.map((symbol, index) => ({
          symbol,
          last: toBaht(lasts[index]),
          volume: quoteOf(symbol).volume + traded * 500,
        })),
      }),
    edit(terms) {
      const sameFields = (order) =>
        Object.fromEntries(Object.entries(terms).filter(([field]) => field in order));
      return change(terms, 'patch', sameFields, desk.edit);
    },
    cancel: (choice) =>
      change(
        choice,
        'delete',
        () => ({}),
        (order) => desk.cancel(order),
      ),
    roll: () => step({ at: calendar.dayEnd(desk.now) }),
    dividend: ({ pick }) => step({ dividends: [{ symbol: SYMBOLS[pick % 2], perShare: 35 }] }),
    restart: () => api.restart(),
  };
  return { on, desk, users };
}

const orderFacts = ({ seq, status, reason, qty, fillPrice, finishedAt }) => ({
  seq,
  status,
  reason,
  qty,
  fillPrice,
  finishedAt,
});
const tradeFacts = ({ seq, symbol, side, qty, price, fee, realizedPnl, at }) => ({
  seq,
  symbol,
  side,
  qty,
  price,
  fee,
  realizedPnl,
  at,
});

test('the engine gives exactly the fills of a scan, and the books balance', async () => {
  const statuses = new Set();
  const check = async (events) => {
    const { on, desk, users } = await createLife(market.api);
    for (const next of events) await on[next.kind](next);

    for (const { id } of users) {
      const stored = (Model) => Model.find({ portfolioId: id }).sort({ seq: 1 }).lean();
      const modelled = (items) => [...items].filter((item) => item.portfolioId === id);
      const orders = await stored(Order);
      assert.deepEqual(orders.map(orderFacts), modelled(desk.journal.newOrders).map(orderFacts));
      assert.deepEqual(
        (await stored(Trade)).map(tradeFacts),
        modelled(desk.journal.trades).map(tradeFacts),
      );
      assert.deepEqual(await Portfolio.findById(id, '-changeId').lean(), desk.portfolio(id));
      for (const order of orders) statuses.add(order.status);
    }
  };

  const life = fc.array(anyEvent, { minLength: 150, maxLength: 150 });
  const numRuns = Number(process.env.PROPERTY_RUNS ?? 3);
  await fc.assert(fc.asyncProperty(life, check), { seed: 4, numRuns, endOnFailure: true });
  assert.equal(statuses.size, 6, 'the lives reached every status');
});
