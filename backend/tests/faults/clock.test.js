import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../rules/calendar.js';
import { Lease } from '../../models/Lease.js';
import { audit } from '../../services/audit/audit.js';
import { createMarketClock } from '../../services/marketClock.js';
import { bodyOf, eventually, startTestBackend } from '../support/index.js';
import { moveWallClock } from './wallClock.js';

let api, ann;
before(async () => {
  api = await startTestBackend({ env: { MARKET_MODE: 'live', LOG_LEVEL: 'error' } });
  ann = await api.newUser();
});
after(async () => assert.deepEqual(await audit().finally(api.stop), []));

/** A limit order, since one that was dated wrongly would expire in place of filling. */
async function assertTrades() {
  const before = api.ctx.market.state.at;
  const { last } = bodyOf(await ann.get('/quotes/PTT'));
  const terms = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 100 };
  const { id } = bodyOf(
    await ann.post('/orders', { ...terms, limitPrice: Math.ceil(1.15 * last) }),
  );
  const order = await eventually(async () => {
    const current = bodyOf(await ann.get(`/orders/${id}`));
    return current.status !== 'open' && current;
  });
  assert.equal(order.status, 'filled');
  assert.ok(new Date(order.createdAt) >= before && new Date(order.filledAt) > before);
  assert.equal((await api.anonymous.get('/health')).status, 200);
}

test('the market’s clock runs slow until the wall clock catches up, and says so', () => {
  const said = [];
  const clock = createMarketClock({ warn: (message) => said.push(message) });
  const before = clock.now();
  moveWallClock(-HOUR);
  assert.ok(clock.now() >= before);
  moveWallClock(HOUR + 1000);
  assert.ok(clock.now() <= Date.now());
  assert.match(said.join('\n'), /^.*3600 s behind.*\n.*caught up.*$/);
});

test('the clock goes back an hour', async () => {
  moveWallClock(-HOUR);
  await assertTrades();
  moveWallClock(HOUR);
});

test('the machine sleeps for a weekend', async () => {
  const { dayEndsAt, seq } = api.ctx.market.state;
  moveWallClock(3 * DAY);
  await eventually(() => api.ctx.market.state.at > +dayEndsAt + 2 * DAY);
  await assertTrades();
  assert.ok(api.ctx.market.seq - seq < 100, 'missed ticks are not replayed');
});

test('with no engine, health is 503 with the tick’s age, until one takes a lease dated ahead', async () => {
  await api.restart({ env: { ROLE: 'api' } });
  moveWallClock(MINUTE);
  const { status, body } = await api.anonymous.get('/health');
  assert.deepEqual([status, body.code], [503, 'marketStalled']);
  assert.ok(body.tickAgeSeconds >= 60 && body.message.includes(body.tickAgeSeconds));

  // What a killed engine leaves when the database's clock then goes back an hour.
  await Lease.updateOne({}, { expiresAt: new Date(Date.now() + HOUR) });
  await api.restart({ env: { ROLE: 'all' } });
  await assertTrades();
});

test('the clock runs ahead past the roll and is corrected, before and after a restart', async () => {
  const { dayEndsAt } = api.ctx.market.state;
  moveWallClock(DAY);
  await eventually(() => api.ctx.market.state.at > dayEndsAt);
  moveWallClock(-DAY);
  await assertTrades();
  await api.restart();
  await assertTrades();
});
