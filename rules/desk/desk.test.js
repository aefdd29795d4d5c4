import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { calendarFor, DAY, fromBangkok } from '../calendar.js';
import { MAX_UNFILLED_ORDERS } from '../orders/validation.js';
import { createDesk } from './desk.js';
import { openPortfolio, originOf, positionOf } from './portfolio.js';

function setUp(startCash) {
  const now = fromBangkok('2027-01-11 10:00');
  const portfolio = openPortfolio('ann', now, startCash);
  const quote = { last: 40_00, prevClose: 40_00, volume: 0 };
  const desk = createDesk({
    portfolios: [portfolio],
    now,
    quoteOf: () => quote,
    calendar: calendarFor('always'),
    newId: randomUUID,
  });
  const place = (side, qty, more) =>
    desk.place('ann', { symbol: 'PTT', type: 'market', side, qty, ...more });
  function trade(side, qty, price = quote.last, more) {
    const order = place(side, qty, more);
    quote.last = price;
    desk.fill(order, quote);
    return order;
  }
  return { desk, portfolio, place, trade };
}

const copied = (followId, more) => ({
  source: 'copy',
  copy: { followId, masterId: `master ${followId}`, masterPrice: 40_00, originId: 'x', ...more },
});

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

test('a copied buy is rejected past its highest price', () => {
  const order = setUp().trade('buy', 100, 40_42, copied('a', { maxPrice: 40_40 }));
  assert.deepEqual([order.status, order.reason], ['rejected', 'priceMoved']);
});

test('an own sell takes own shares first, then copied ones, oldest follow first', () => {
  const { portfolio, trade } = setUp();
  trade('buy', 300, 40_00, copied('b'));
  trade('buy', 200, 40_00, copied('a'));
  trade('buy', 100);
  trade('sell', 400, 50_00);
  const lots = positionOf(portfolio, 'PTT').lots.map(({ origin, qty }) => [origin, qty]);
  assert.deepEqual(lots, [['b', 200]]);
  // 200 × 50 less half of the 50 baht fee, against 200 × 40 plus its own fee.
  assert.equal(originOf(portfolio, 'a').realizedPnl, 9975_00 - 8050_00);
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
