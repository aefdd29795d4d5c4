import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isMetBy, markGroupOf } from '../../../rules/orders/conditions.js';
import { anyPrice, anyTerms, scanFor } from '../../tests/support/orderScan.js';
import { bookEntryOf, readRef } from '../ledger/bookEntry.js';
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
      },
      tick({ last, traded }) {
        Object.assign(quote, { last, volume: quote.volume + traded });
        tickSeq += 1;
        const due = scanFor(orders, quote);
        const ids = book.trigger([quote]).map((ref) => readRef(ref).id);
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
  fc.assert(fc.property(events, check), { seed: 4, numRuns: 600 });
  assert.ok(triggered.size >= 8, 'every shape of trigger fired at least once');
});

test('a quote that meets both sides of a pair triggers it once', () => {
  const book = createOrderBook({ quoteOf: () => ({ last: 40_00 }) });
  book.add({ ref: 'pair', symbol: 'PTT', atMost: 41_00, atLeast: 39_00 });
  assert.deepEqual(book.trigger([{ symbol: 'PTT', last: 40_00, volume: 0 }]), ['pair']);
});
