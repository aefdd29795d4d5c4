import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/calendar.js';
import { FEED_PAGE } from '../../../rules/copying/limits.js';
import { openPortfolio } from '../../../rules/desk/portfolio.js';
import { Alert } from '../../models/Alert.js';
import { newId } from '../../models/ids.js';
import { Notice } from '../../models/Notice.js';
import { Portfolio } from '../../models/Portfolio.js';
import { readHistories } from '../../services/feed/histories.js';
import { WHOLE_FEEDS_KEPT } from '../../services/feed/keptFeeds.js';
import { limit, when, whenPrice } from '../orders/support.js';
import { bodyOf, createClient, spawnBackend } from '../support/index.js';
import { assertHas, assertRefused, useCopying } from './support.js';

const market = useCopying();
const alerted = (settings, options) => market.pair({ mode: 'alert', ...settings }, options);

/** What a poll that was waiting while `change` happened is answered. */
async function pollDuring(user, change) {
  const { cursor } = bodyOf(await user.get('/alerts'));
  const waiting = user.get(`/alerts?after=${cursor}&wait=5`);
  // A second request behind it, so that the first has arrived before anything changes.
  assert.deepEqual(bodyOf(await user.get(`/alerts?after=${cursor}`)), { unchanged: true, cursor });
  await change();
  return bodyOf(await waiting);
}

test("check 6: a Master's buy answers a waiting poll with an alert to copy", async () => {
  const { master, follower } = await alerted();
  const original = await master.place('buy', 1000);
  const { items } = await pollDuring(follower, () => market.quote(40));

  assertHas(items[0], {
    followerId: follower.id,
    masterOrderId: original.id,
    masterName: master.displayName,
    symbol: 'PTT',
    side: 'buy',
    price: 40,
    status: 'new',
    suggestedQty: 200,
    note: null,
    orderId: null,
  });
  assert.deepEqual(await follower.orders(), []);

  const order = bodyOf(await follower.post(`/alerts/${items[0].id}/copy`, {}));
  assertHas(order, { qty: 200, type: 'market', source: 'copy', sourceRef: original.id });
  assertHas(await follower.alert(), { status: 'copied', orderId: order.id, read: true });
});

test('an unchanged poll reads nothing, and is held until its time is up', async (t) => {
  const { follower } = await alerted();
  const { cursor } = await follower.feed();
  const reads = t.mock.method(Alert.collection, 'find');
  const answer = await follower.get(`/alerts?after=${cursor}&wait=0.05`);
  assert.deepEqual(answer.body, { unchanged: true, cursor });
  assert.equal(reads.mock.callCount(), 0);

  assert.equal(bodyOf(await follower.get('/alerts?after=unknown&wait=5')).cursor, cursor);
  assertRefused(await follower.get('/alerts?wait=soon'), { field: 'wait' });
});

test('a new alert is answered from memory, exactly as the database would give it', async (t) => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  await master.place('buy', 200);
  const reads = t.mock.method(Alert.collection, 'find');
  const woken = await pollDuring(follower, () => market.quote(40));
  assert.equal(reads.mock.callCount(), 1);
  assert.deepEqual(woken, await follower.feed());
  assert.equal(reads.mock.callCount(), 2);
});

test('a poll in another process wakes too, with the same cursor', async (t) => {
  const { master, follower } = await alerted();
  const other = await spawnBackend({ ...market.api.env, PORT: '0', ROLE: 'api' });
  t.after(() => other.stop());
  const there = createClient(() => other.url, follower.token);

  const { items, cursor } = await pollDuring(there, () => master.trades('buy', 100));
  assert.equal(items.length, 1);
  assert.equal(cursor, (await follower.feed()).cursor);
});

test('an alert expires after 15 minutes, which wakes a waiting poll', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  await market.pass(15 * MINUTE - 1);
  const { id, status } = await follower.alert();
  assert.equal(status, 'new');

  const { items } = await pollDuring(follower, () => market.pass(1));
  assert.equal(items[0].status, 'expired');
  assertRefused(await follower.post(`/alerts/${id}/copy`, {}), {
    status: 409,
    code: 'alertExpired',
  });
});

test('the suggested quantity follows the cash that is left', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  const { items } = await pollDuring(follower, () => follower.place('buy', 1000));
  assert.equal(items[0].suggestedQty, 100);
});

test('a copy takes edited fields, and a refused one leaves the alert new', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  const copy = async (body, headers) =>
    follower.post(`/alerts/${(await follower.alert()).id}/copy`, body, headers);

  assertRefused(await copy({ qty: 150 }), { code: 'boardLot', field: 'qty' });
  assertRefused(await copy({ qty: 100_000 }), { code: 'insufficientCash' });
  assertRefused(await copy({ symbol: 'AOT' }), { code: 'copyDiffers', field: 'symbol' });
  assertRefused(await copy({ side: 'sell' }), { code: 'copyDiffers', field: 'side' });
  assert.equal((await follower.alert()).status, 'new');

  const edits = { symbol: 'ptt', side: 'buy', qty: 300, ...limit(39) };
  const order = bodyOf(await copy(edits, { 'idempotency-key': 'one' }));
  assertHas(order, { qty: 300, type: 'limit', limitPrice: 39, source: 'copy' });
  assert.equal(bodyOf(await copy(edits, { 'idempotency-key': 'one' })).id, order.id);
  assertRefused(await copy(edits, { 'idempotency-key': 'two' }), { status: 409 });
  assertRefused(await follower.post(`/alerts/${(await follower.alert()).id}/dismiss`), {
    status: 409,
  });
});

test('a sale of shares that the Follower lacks suggests nothing', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  await master.trades('sell', 100);
  const alert = await follower.alert();
  assertHas(alert, { side: 'sell', soldPct: 100, suggestedQty: 0, note: 'no holding' });
  assertRefused(await follower.post(`/alerts/${alert.id}/copy`, {}), { code: 'nothingToCopy' });
});

test('a dismissed alert cannot be copied', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  const path = `/alerts/${(await follower.alert()).id}`;
  assert.equal(bodyOf(await follower.post(`${path}/dismiss`)).status, 'dismissed');
  assert.equal((await follower.alert()).status, 'dismissed');
  assertRefused(await follower.post(`${path}/copy`, {}), { status: 409, code: 'alertDismissed' });
});

test("a Master's unfilled orders are shown, scaled, until they end", async () => {
  const { master, follower } = await market.pair();
  let order;
  const { pending } = await pollDuring(follower, async () => {
    order = await master.place('buy', 5000, limit(30));
  });
  assertHas(pending[0], {
    masterOrderId: order.id,
    type: 'limit',
    limitPrice: 30,
    suggestedQty: 300,
  });

  await master.place('buy', 100, whenPrice('lte', 35));
  bodyOf(await master.delete(`/orders/${order.id}`));
  assert.deepEqual(
    (await follower.feed()).pending.map(({ condPrice }) => condPrice),
    [35],
  );
  assert.deepEqual(await follower.orders(), []);

  await market.quote(35);
  const feed = await follower.feed();
  assert.deepEqual([feed.pending, feed.items[0].status], [[], 'copied']);
});

test('only what is named is marked read, and only by its owner', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  await follower.place('buy', 100, whenPrice('lte', 40));
  await master.trades('buy', 100);
  const { items, notices } = await follower.feed();
  bodyOf(await follower.post('/alerts/read', { ids: [items[1].id, notices[0].id] }));
  bodyOf(await master.post('/alerts/read', { ids: [items[0].id] }));

  const feed = await follower.feed();
  assert.deepEqual(
    [...feed.items, ...feed.notices].map(({ read }) => read),
    [false, true, true],
  );
});

test('the feed is the newest page, also when many are read together', async () => {
  const master = await market.master();
  const followers = [await market.person(), await market.person(), await market.person()];
  for (const follower of followers) await follower.follows(master, { mode: 'alert' });
  const fills = FEED_PAGE + 30;
  await Promise.all(Array.from({ length: fills }, () => master.place('buy', 100)));
  await market.quote(40);

  const [first] = followers;
  const history = bodyOf(await first.get('/alerts/history?limit=200')).items;
  assert.equal(new Set(history.map((alert) => alert.masterOrderId)).size, fills);
  assert.deepEqual((await first.feed()).items, history.slice(0, FEED_PAGE));

  const newest = history.slice(0, FEED_PAGE).map((alert) => alert.masterOrderId);
  const ids = followers.map(({ id }) => id);
  for (const stored of await readHistories(ids)) {
    assert.deepEqual(
      stored.alerts.map((alert) => alert.masterOrderId),
      newest,
    );
  }
});

test('alerts and notices are deleted after 90 days', async () => {
  const { master, follower } = await alerted();
  await follower.place('buy', 100, whenPrice('lte', 40));
  await master.trades('buy', 100);
  const createdAt = new Date(market.api.ctx.market.now() - 88.5 * DAY);
  await Promise.all([Alert, Notice].map((Model) => Model.updateMany({}, { createdAt })));
  await market.nextDay();
  await master.trades('buy', 200);
  assert.equal((await follower.notices()).length, 1);

  await market.pass(2 * DAY);
  const { items, notices } = await follower.feed();
  assert.deepEqual([items.map(({ qty }) => qty), notices], [[200], []]);
});

test('no live price is part of a cursor', async () => {
  const { master, follower } = await alerted();
  await master.place('buy', 100, when({ condVolumeMin: 1e9 }));
  const before = await follower.feed();
  await market.quote(30);
  const after = await follower.feed();
  assert.deepEqual([before.pending[0].suggestedQty, after.pending[0].suggestedQty], [200, 300]);
  assert.equal(after.cursor, before.cursor);
});

test('with `changes`, entries that the caller has come as their positions', async () => {
  const { master, follower } = await alerted();
  await master.trades('buy', 100);
  await master.trades('buy', 200);
  const { cursor } = await follower.feed();
  await master.trades('buy', 300);
  const { items } = bodyOf(await follower.get(`/alerts?after=${cursor}&changes=1`));
  assert.deepEqual([items[0].qty, ...items.slice(1)], [300, 0, 1]);
  assert.deepEqual(
    bodyOf(await follower.get('/alerts?after=lost&changes=1')),
    await follower.feed(),
  );
});

test('a feed that others have crowded out is read again only for a whole answer', async (t) => {
  const { ctx } = market.api;
  const { master, follower } = await market.invested();
  const { cursor } = await follower.feed();
  const others = Array.from({ length: WHOLE_FEEDS_KEPT }, () =>
    openPortfolio(newId(), ctx.market.now()),
  );
  await Portfolio.collection.insertMany(others);
  await Promise.all(others.map(({ _id }) => ctx.feed.poll(_id, { wait: 0 }, 'en')));

  const reads = t.mock.method(Alert.collection, 'find');
  await master.trades('buy', 300);
  const poll = async (more) => bodyOf(await follower.get(`/alerts?after=${cursor}${more}`)).items;
  assert.deepEqual([(await poll('&changes=1'))[1], reads.mock.callCount()], [0, 0]);
  assert.deepEqual([(await poll(''))[1].qty, reads.mock.callCount()], [1000, 1]);
});

test("a restless Master's orders are answered once, at the end of a held poll", async (t) => {
  const { master, follower } = await alerted();
  const placeTen = () =>
    Promise.all(Array.from({ length: 10 }, () => master.place('buy', 100, limit(30))));
  for (let burst = 0; burst < 4; burst += 1) await master.place('buy', 100, limit(30));
  const reads = t.mock.method(Alert.collection, 'find');
  const { pending } = await pollDuring(follower, () => placeTen().then(placeTen));
  assert.deepEqual([pending.length, reads.mock.callCount()], [24, 1]);
});
