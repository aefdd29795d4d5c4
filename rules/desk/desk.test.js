import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, fromBangkok } from '../calendar.js';
import { MAX_UNFILLED_ORDERS } from '../orders/validation.js';
import { copied, setUp } from './testDesk.js';

test('a sell worth less than its fee needs cash for the difference', () => {
  const { portfolio, trade, place } = setUp(8050_00 + 45_00);
  trade('buy', 200);
  trade('sell', 100, 10);
  assert.equal(portfolio.cash, 5_00);
  assert.throws(() => place('sell', 100), { code: 'cannotCoverFee' });
});

test('a copied buy shrinks to what the cash buys, and any other buy is rejected', () => {
  const copy = setUp(100_000_00).trade('buy', 2400, 42_00, copied('a'));
  assert.deepEqual([copy.status, copy.qty, copy.requestedQty], ['filled', 2300, 2400]);
  assert.equal(setUp(100_000_00).trade('buy', 2400, 42_00).status, 'rejected');
});

test('settlement checks the terms itself, and puts an order that they fail back in the book', () => {
  const { desk, place } = setUp();
  const order = place('buy', 100, { type: 'limit', limitPrice: 39_00 });
  desk.settle([{ id: order._id, revision: 0 }], () => ({ last: 45_00 }));
  assert.deepEqual([order.status, order.revision], ['open', 1]);
});

test('a trailing stop edited after its trigger still sells, and another order waits', () => {
  const { desk, place, trade } = setUp();
  trade('buy', 1000);
  const orders = [
    place('sell', 1000, { type: 'conditional', trailPct: 5 }),
    place('buy', 100, { type: 'limit', limitPrice: 48_00 }),
  ];
  const due = orders.map(({ _id: id, revision }) => ({ id, revision }));
  for (const order of orders) desk.edit(order, { qty: 900 });
  desk.settle(due, () => ({ last: 47_00, marks: [{ until: desk.tickSeq, high: 50_00 }] }));
  assert.deepEqual(
    orders.map(({ status }) => status),
    ['filled', 'open'],
  );
});

test('a position counts as won by its whole result, however its sale is split', () => {
  const { portfolio, trade } = setUp();
  trade('buy', 300);
  for (const price of [42_00, 42_00, 30_00]) trade('sell', 100, price);
  const { wins, positionsClosed, positionsWon } = portfolio.stats;
  assert.deepEqual([wins, positionsClosed, positionsWon], [2, 1, 0]);
});

test('fills earn 20 points a day at most, which a reset does not restart', () => {
  const { desk, portfolio, trade } = setUp();
  for (let count = 0; count < 21; count += 1) trade('buy', 100);
  desk.reset('ann');
  trade('buy', 100);
  assert.equal(portfolio.points, 20);
  desk.now = fromBangkok('2027-01-12 00:00');
  trade('buy', 100);
  assert.equal(portfolio.points, 21);
});

test('every fifth trading day in a row earns the streak, and a gap restarts the count', () => {
  const { desk, trade } = setUp();
  const start = +desk.now;
  for (const day of [0, 1, 2, 3, 5, 6, 7, 8, 9, 10]) {
    desk.now = new Date(start + day * DAY);
    trade('buy', 100);
  }
  const streaks = desk.journal.pointEntries.filter((entry) => entry.reason === 'streak');
  assert.deepEqual(
    streaks.map(({ amount, at }) => [amount, (at - start) / DAY]),
    [[5, 9]],
  );
});

test('unfilled orders are limited, and a refusal changes nothing', () => {
  const { portfolio, place } = setUp();
  const waiting = { type: 'conditional', condVolumeMin: 1 };
  for (let count = 0; count < MAX_UNFILLED_ORDERS; count += 1) place('buy', 100, waiting);
  const before = structuredClone(portfolio);
  assert.throws(() => place('buy', 100), { code: 'tooManyOrders' });
  assert.deepEqual(portfolio, before);
});

test('an order of an earlier epoch never fills', () => {
  const { desk, portfolio, place } = setUp();
  const order = place('buy', 100);
  portfolio.epoch += 1;
  assert.equal(desk.fill(order, { last: 40_00 }), null);
  assert.deepEqual([order.status, order.reason], ['rejected', 'reset']);
});
