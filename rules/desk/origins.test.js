import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../calendar.js';
import { MAX_UNFILLED_ORDERS } from '../orders/validation.js';
import { availableCash, originOf } from './portfolio.js';
import { byStrategy, copied, setUp } from './testDesk.js';

const outcome = ({ status, reason }) => [status, reason].filter(Boolean).join(' ');
const limit = (limitPrice) => ({ type: 'limit', limitPrice });

test('a sell by hand takes own shares, then strategies’, then copied ones, oldest first', () => {
  const { portfolio, trade, lots } = setUp();
  trade('buy', 300, 40_00, copied('b'));
  trade('buy', 200, 40_00, copied('a'));
  trade('buy', 100, 40_00, byStrategy('s'));
  trade('buy', 100);
  trade('sell', 100);
  assert.deepEqual(lots(), { s: 100, a: 200, b: 300 });
  trade('sell', 400, 50_00);
  assert.deepEqual(lots(), { b: 200 });
  // 200 × 50 less half of the 50 baht fee, against 200 × 40 plus its own fee.
  assert.equal(originOf(portfolio, 'a').realizedPnl, 9975_00 - 8050_00);
});

test('a sell by hand leaves a follow the shares that it has on sale', () => {
  const { place, tick, trade, lots } = setUp();
  for (const id of ['a', 'b']) trade('buy', 100, 40_00, copied(id));
  const sells = [place('sell', 100), place('sell', 100, copied('a'))];
  tick(40_00);
  assert.deepEqual([sells.map(outcome), lots()], [['filled', 'filled'], {}]);
});

test('automation sells only what it bought, unless its reach is widened', () => {
  const { place, trade, lots } = setUp();
  trade('buy', 1000);
  for (const id of ['a', 'b']) trade('buy', 100, 40_00, copied(id));
  const short = { code: 'insufficientShares' };
  assert.throws(() => place('sell', 100, byStrategy('s')), short);
  assert.throws(() => place('sell', 200, copied('b')), short);
  assert.throws(() => place('sell', 1200, { ...copied('b'), reach: 'own' }), short);
  trade('sell', 300, 40_00, { ...copied('b'), reach: 'own' });
  assert.deepEqual(lots(), { own: 800, a: 100 });
});

test('a sale of wider reach leaves a narrower one the only shares that it may sell', () => {
  const { desk, tick, trade, lots } = setUp();
  trade('buy', 100);
  trade('buy', 100, 40_00, copied('a'));
  const sales = [null, 'own'].map((reach) =>
    desk.promiseSale('ann', { symbol: 'PTT', reach, ...copied('a') }),
  );
  tick(40_00);
  assert.deepEqual([sales.map(outcome), lots()], [['filled', 'filled'], {}]);
});

test('the exit of a copy sells that follow’s shares', () => {
  const { portfolio, tick, trade, lots } = setUp();
  trade('buy', 100);
  trade('buy', 100, 40_00, { ...copied('a'), stopLoss: 38_00 });
  tick(38_00);
  assert.deepEqual([lots(), originOf(portfolio, 'a').realizedPnl], [{ own: 100 }, -300_00]);
});

test('the exit of a copy ends when the follow holds none, and guards kept shares after it', () => {
  const { desk, tick, trade, lots } = setUp();
  trade('buy', 100);
  for (const id of ['a', 'b']) trade('buy', 200, 40_00, { ...copied(id), stopLoss: 38_00 });
  const exits = desk.unfilledOf('ann');
  trade('sell', 200, 40_00, copied('a'));
  desk.releaseOrigin('ann', 'b');
  tick(38_00);
  assert.deepEqual(
    [exits.map(outcome), lots()],
    [['cancelled positionClosed', 'filled'], { own: 100 }],
  );
});

test('a promised sale cancels the sells in its way, and no others', () => {
  const { desk, place, tick, trade, lots } = setUp();
  trade('buy', 100);
  for (const id of ['a', 'b']) trade('buy', 100, 40_00, copied(id));
  const resting = [{}, {}, copied('b')].map((whose) =>
    place('sell', 100, { ...limit(44_00), ...whose }),
  );
  const sales = desk.promiseSales('ann', 'a');
  assert.deepEqual(desk.promiseSales('ann', 'a'), sales);
  tick(37_00);
  assert.deepEqual(resting.map(outcome), ['open', 'cancelled salePromised', 'open']);
  assert.deepEqual(lots(), { own: 100, b: 100 });
});

test('a promised sale outlasts stale prices, the order limit, the roll and an exit', () => {
  const { desk, place, tick, trade, lots } = setUp();
  trade('buy', 300, 40_00, copied('a'));
  const exit = place('sell', 100, { type: 'conditional', stopLoss: 38_00, untilSold: true });
  while (desk.unfilledOf('ann').length < MAX_UNFILLED_ORDERS)
    place('buy', 100, { type: 'conditional', condVolumeMin: 1 });
  desk.stale = true;
  const [sale] = desk.promiseSales('ann', 'a');
  desk.now = new Date(+desk.now + 40 * DAY);
  tick(37_00);
  assert.deepEqual(
    [outcome(sale), outcome(exit), lots()],
    ['filled', 'cancelled positionClosed', {}],
  );
});

test('an ended follow counts sold shares at their fill and the rest at last', () => {
  const { desk, portfolio, tick, trade } = setUp();
  trade('buy', 100, 40_00, copied('a'));
  trade('buy', 100, 40_00, { ...copied('a'), symbol: 'AOT' });
  const [, second] = desk.releaseOrigin('ann', 'a', { sell: true });
  desk.cancel(second);
  assert.deepEqual(desk.journal.released, []);
  tick(45_00);
  // PTT gained 500 less two fees. AOT was kept at the price paid, less its fee.
  assert.deepEqual(
    desk.journal.released.map(({ id, profit }) => [id, profit]),
    [['a', 350_00]],
  );
  assert.deepEqual(portfolio.pastOrigins, [
    { source: 'copy', ref: 'master a', name: null, profit: 350_00 },
  ]);
  assert.deepEqual(portfolio.positions[0].lots, [{ origin: 'own', qty: 100, cost: 4000_00 }]);
});

test('past origins keep their sum when there are too many to name', () => {
  const { desk, portfolio, trade } = setUp();
  for (let id = 1; id <= 105; id += 1) {
    trade('buy', 100, 40_00, byStrategy(`s${id}`));
    desk.releaseOrigin('ann', `s${id}`);
  }
  assert.equal(portfolio.pastOrigins.length, 101);
  assert.equal(portfolio.pastOrigins.find(({ ref }) => !ref).profit, -5 * 50_00);
});

test('cash set aside is the follow’s alone, and keeps its dividends and proceeds', () => {
  const { desk, portfolio, place, trade } = setUp(100_000_00);
  const { copy } = copied('a');
  assert.throws(() => desk.setAside('ann', copy, 100_000_01), { field: 'amountThb' });
  desk.setAside('ann', copy, 97_000_00);
  assert.throws(() => place('buy', 100), { code: 'insufficientCash' });

  // 2,400 at 41 would fit in the whole cash, and do not in the follow's.
  assert.equal(trade('buy', 2400, 41_00, copied('a')).qty, 2300);
  desk.payDividends([{ symbol: 'PTT', perShare: 1_00, tickSeq: desk.tickSeq + 1 }]);
  trade('sell', 2300);
  assert.equal(originOf(portfolio, 'a').cash, 97_000_00 + 2300_00 - 2 * 148_05);
  assert.equal(availableCash(portfolio), 3000_00);
  desk.releaseOrigin('ann', 'a');
  assert.equal(availableCash(portfolio), portfolio.cash);
});
