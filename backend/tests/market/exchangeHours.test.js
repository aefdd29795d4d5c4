import assert from 'node:assert/strict';
import { after, before, mock, test } from 'node:test';
import { bodyOf, startTestBackend } from '../support/index.js';

let api;
let ann;
before(async () => {
  api = await startTestBackend({ env: { MARKET_HOURS: 'set' } });
  ann = await api.newUser();
});
after(() => api.stop());

const bangkokTime = (time) => new Date(`${time}+07:00`).toISOString();
const tickAt = (time, quotes) => api.step({ at: bangkokTime(time), quotes });
const buy = async (terms) =>
  bodyOf(
    await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100, ...terms }),
  );
const statusOf = async ({ id }) => bodyOf(await ann.get(`/orders/${id}`)).status;

async function marketAt(time) {
  await api.step({ at: bangkokTime(time), publish: false });
  const { open, stale, nextChange } = bodyOf(await ann.get('/quotes')).market;
  return [open, stale, nextChange];
}

test('lunch is closed, fills nothing and never counts as stale', async () => {
  await tickAt('2027-01-11T12:25');
  assert.deepEqual(await marketAt('2027-01-11T12:29'), [
    true,
    false,
    bangkokTime('2027-01-11T12:30'),
  ]);
  assert.deepEqual(await marketAt('2027-01-11T13:30'), [
    false,
    false,
    bangkokTime('2027-01-11T14:00'),
  ]);

  const order = await buy();
  await tickAt('2027-01-11T13:31');
  assert.equal(await statusOf(order), 'open');

  assert.deepEqual(await marketAt('2027-01-11T14:05'), [
    true,
    false,
    bangkokTime('2027-01-11T16:30'),
  ]);
  assert.equal((await marketAt('2027-01-11T14:16'))[1], true);
  await api.step();
  assert.equal(await statusOf(order), 'filled');
});

test('a weekend is closed until Monday at 10:00, and the chart skips it', async () => {
  await tickAt('2027-01-15T16:29');
  assert.deepEqual(await marketAt('2027-01-16T11:00'), [
    false,
    false,
    bangkokTime('2027-01-18T10:00'),
  ]);
  await tickAt('2027-01-18T10:00');
  const { items } = bodyOf(await ann.get('/quotes/PTT/candles?range=1M'));
  assert.deepEqual(
    items.slice(-2).map(({ at }) => at),
    ['2027-01-15T16:30', '2027-01-18T16:30'].map(bangkokTime),
  );
});

test('after the close the last session is shown, and orders are judged on the next', async () => {
  const read = async (path) => bodyOf(await ann.get(path));
  await tickAt('2027-01-22T10:00', [{ symbol: 'AOT', prevClose: 50, last: 51 }]);
  await tickAt('2027-01-22T16:29', [{ symbol: 'AOT', last: 60, volume: 7000 }]);
  const { index } = await read('/quotes');
  await tickAt('2027-01-22T17:00');
  await marketAt('2027-01-24T11:00');

  const { changePct, prevClose, volume, open, sessionOver, ceiling } = await read('/quotes/AOT');
  assert.deepEqual(
    [changePct, prevClose, volume, open, sessionOver, ceiling],
    [20, 50, 7000, 51, true, 78],
  );
  assert.equal((await read('/quotes')).index.changePct, index.changePct);
  const day = await read('/quotes/AOT/candles?range=1D');
  assert.deepEqual([day.prevClose, day.items.map(({ close }) => close)], [50, [51, 60]]);
  assert.deepEqual((await read('/sparklines')).AOT, [50, 51, 60]);
  await buy({ symbol: 'AOT', type: 'limit', limitPrice: 78 });

  await tickAt('2027-01-25T10:00');
  const monday = await read('/quotes/AOT');
  assert.deepEqual([monday.changePct, monday.prevClose, monday.sessionOver], [0, 60, undefined]);
});

test('an order placed on the evening before Songkran expires on Friday at 16:30', async () => {
  await tickAt('2027-04-12T16:29');
  assert.deepEqual(await marketAt('2027-04-12T17:00'), [
    false,
    false,
    bangkokTime('2027-04-16T10:00'),
  ]);
  const order = await buy({ type: 'limit', limitPrice: 30 });
  assert.equal(order.expiresAt, bangkokTime('2027-04-16T16:30'));

  await tickAt('2027-04-16T16:29:59');
  assert.equal(await statusOf(order), 'open');
  await marketAt('2027-04-16T16:30');
  assert.equal(await statusOf(order), 'expired');
});

test('past the last year of known holidays, weekdays trade and the log says so', async () => {
  const warn = mock.method(api.ctx.log, 'warn', () => {});
  const warned = () =>
    warn.mock.calls.some((call) => /every weekday trades/.test(call.arguments[0]));
  await marketAt('2027-12-31T11:00');
  assert.equal(warned(), false);
  assert.equal((await marketAt('2028-01-04T11:00'))[0], true);
  assert.equal(warned(), true);
});
