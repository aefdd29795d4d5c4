import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isMetBy, markGroupOf } from '../../../rules/orders/conditions.js';
import { anyPrice, anyTerms, scanFor } from '../../tests/support/orderScan.js';
import { bookEntryOf } from '../ledger/bookEntry.js';
import { createOrderBook } from './orderBook.js';

const event = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const anyEvent = fc.oneof(
  { weight: 8, arbitrary: event('place', { terms: anyTerms }) },
  {
    weight: 8,
    arbitrary: event('tick', { last: anyPrice, traded: fc.nat(2).map((n) => n * 500) }),
  },
  event('cancel', { pick: fc.nat() }),
  event('rebuild', { newDay: fc.boolean() }),
);

test('the book triggers exactly what a scan does, and keeps every high-water mark', () => {
  const triggered = new Set();
  const check = (events) => {
    const quote = { symbol: 'PTT', last: 40_00, volume: 0 };
    const quoteOf = () => quote;
    let book = createOrderBook({ quoteOf });
    let orders = [];
    let tickSeq = 0;
    const filled = new Set();

    const on = {
      place({ terms }, index) {
        const ids = { _id: `${index}`, portfolioId: 'ann', revision: 0 };
        orders.push({ ...ids, ...terms, symbol: 'PTT', markFrom: tickSeq, peak: quote.last });
        book.add(bookEntryOf(orders.at(-1)));
      },
      cancel({ pick }) {
        if (orders.length) book.remove(bookEntryOf(orders.splice(pick % orders.length, 1)[0]));
      },
      rebuild({ newDay }) {
        if (newDay) quote.volume = 0;
        book = createOrderBook({ marks: book.marks(), quoteOf });
        for (const order of orders.toReversed()) book.add(bookEntryOf(order));
        book.dropUnusedMarks();
      },
      tick({ last, traded }) {
        Object.assign(quote, { last, volume: quote.volume + traded });
        tickSeq += 1;
        const due = scanFor(orders, quote);
        const named = new Set(book.trigger([quote]).map(({ id }) => id));
        const ids = [...named].filter((id) => !filled.has(id));
        ids.forEach((id) => filled.add(id));
        assert.deepEqual(ids.sort(), due.map((order) => order._id).sort());
        assert.deepEqual(
          orders.filter((order) => isMetBy(order, quote, order.peak)),
          due,
        );
        for (const order of due) triggered.add(Object.keys(bookEntryOf(order)).join());
        orders = orders.filter((order) => !due.includes(order));
        for (const { markFrom, peak } of orders.filter((order) => order.trailPct)) {
          assert.equal(markGroupOf(book.marks().PTT, markFrom).high, peak);
        }
      },
    };
    events.forEach((next, index) => on[next.kind](next, index));
  };

  const events = fc.array(anyEvent, { maxLength: 120, size: 'max' });
  fc.assert(fc.property(events, check), {
    seed: Number(process.env.PROPERTY_SEED ?? 4),
    numRuns: 600,
  });
  assert.ok(triggered.size >= 8, 'every shape of trigger fired at least once');
});

const newBook = () => createOrderBook({ quoteOf: () => ({ last: 40_00 }) });
const entry = (id, thresholds) => ({ id, revision: 0, symbol: 'PTT', ...thresholds });
const idsAt = (book, last) =>
  book.trigger([{ symbol: 'PTT', last, volume: 0 }]).map(({ id }) => id);

test('an edit holds, in whichever order its changes arrive', () => {
  const book = newBook();
  const [first, edited] = [
    entry('a', { atMost: 39_00 }),
    entry('a', { atMost: 38_00, revision: 1 }),
  ];
  [edited, first].forEach(book.add);
  book.remove(first);
  assert.deepEqual([idsAt(book, 39_00), idsAt(book, 38_00)], [[], ['a']]);
});

test('a trailing stop that comes back edited after its trigger still has its high', () => {
  const book = newBook();
  const stop = entry('stop', { trail: 500, markFrom: 0 });
  book.add(stop);
  assert.deepEqual([idsAt(book, 50_00), idsAt(book, 47_00)], [[], ['stop']]);
  book.add({ ...stop, revision: 1 });
  assert.deepEqual(idsAt(book, 47_50), ['stop']);
});

test('removing 40,000 orders at one price looks at each only a few times', () => {
  const book = newBook();
  let looks = 0;
  const counting = { get: (target, name) => ((looks += 1), target[name]) };
  const entries = Array.from({ length: 40_001 }, (_, id) => entry(id, { atMost: 39_00 }));
  for (const each of entries) book.add(new Proxy(each, counting));
  looks = 0;
  entries.slice(1).reverse().forEach(book.remove);
  assert.ok(looks < 10 * 40_000, `${looks} looks`);
  assert.deepEqual(idsAt(book, 39_00), [0]);
});
