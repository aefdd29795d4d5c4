import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/calendar.js';
import { assertHas, assertRefused, limit, useMarket, whenPrice } from './support.js';

const market = useMarket();
const STOP_LIMIT = { ...whenPrice('lte', 38), limitPrice: 37.5 };

test('a stop-limit opens over a gap, takes its hold, and fills at its limit or better', async () => {
  const ann = await market.trader({ holding: 1000 });
  const order = await ann.place('sell', 1000, STOP_LIMIT);
  assertHas(order, { kind: 'stopLimit', status: 'waiting' });
  assertHas((await ann.portfolio()).positions[0], { availableQty: 1000, stop: 38 });

  await market.quote(36);
  assertHas(await ann.read(order), { kind: 'limit', status: 'open' });
  assertHas((await ann.portfolio()).positions[0], { availableQty: 0, stop: null });
  await market.quote(37.6);
  const { timeline } = await ann.read(order);
  assert.deepEqual(
    timeline.slice(1).map(({ event, price }) => `${event} ${price}`),
    ['triggered 36', 'filled 37.6'],
  );
  assert.equal((await ann.notices())[0], 'Sold 1,000 PTT at 37.60: −฿2,521.83');
});

test('a stop-limit fills on the quote that triggers it, if its limit allows', async () => {
  const ann = await market.trader({ holding: 1000 });
  const order = await ann.place('sell', 1000, STOP_LIMIT);
  await market.quote(37.5);
  assertHas(await ann.read(order), { status: 'filled', fillPrice: 37.5 });
});

test('a triggered stop-limit forgets its condition, through an edit and a restart', async () => {
  const ann = await market.trader({ holding: 1000 });
  const order = await ann.place('sell', 1000, STOP_LIMIT);
  const edit = (changes) => ann.patch(`/orders/${order.id}`, changes);
  await market.quote(36);
  assertRefused(await edit({ condPrice: 35 }), { status: 409, code: 'alreadyTriggered' });
  assertHas((await edit({ limitPrice: 39 })).body, { status: 'open', kind: 'limit' });
  await market.api.restart();
  await market.quote(41);
  assertHas(await ann.read(order), { status: 'filled', fillPrice: 41 });
});

test('of two stop-limit buys that one cash must hold, the younger is rejected', async () => {
  const ann = await market.trader({ startCash: 50_000 });
  const terms = { ...whenPrice('gte', 42), limitPrice: 42.5 };
  const [older, younger] = [
    await ann.place('buy', 1000, terms),
    await ann.place('buy', 1000, terms),
  ];
  await market.quote(44);
  assertHas(await ann.read(older), { status: 'open', heldCash: 42_566.73 });
  assertHas(await ann.read(younger), { status: 'rejected', reasonCode: 'insufficientCash' });
});

test('a refused sell names the open order that holds the shares', async () => {
  const ann = await market.trader({ holding: 1000 });
  await ann.place('sell', 1000, limit(44));
  const { body } = await ann.send('sell', 100);
  assert.equal(body.code, 'insufficientShares');
  assert.match(body.message, /open order to sell 1,000 at 44\.00/);
});

test('a note stays one line of plain text, on the order and on its trade', async () => {
  const ann = await market.trader();
  const order = await ann.place('buy', 100, { ...limit(39), note: '🙂'.repeat(140) });
  await ann.patch(`/orders/${order.id}`, { note: ' งบดี\r\n<b>{{qty}}</b>\u202E ' });
  await market.quote(39);
  const note = 'งบดี <b>{{qty}}</b>';
  assertHas(await ann.read(order), { note });
  assertHas((await ann.get('/trades')).body.items[0], { note });
});

test('a market order outlasts days without a quote, and fills on the first', async () => {
  const ann = await market.trader();
  const order = await ann.place('buy', 100);
  await market.api.step({ at: new Date(+market.api.ctx.market.now() + 3 * DAY), publish: false });
  assertHas(await ann.read(order), { status: 'open' });
  await market.quote(41);
  assertHas(await ann.read(order), { status: 'filled', fillPrice: 41 });
});
