import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PriceAlert } from '../models/PriceAlert.js';
import { assertHas, assertRefused, useMarket } from './orders/support.js';
import { bodyOf } from './support/index.js';

const market = useMarket();
const under = (condPrice) => ({ condPriceOp: 'lte', condPrice });
const set = (user, terms) => user.post('/price-alerts', { symbol: ' ptt ', ...terms });
const waiting = async (user, query = '') => bodyOf(await user.get(`/price-alerts${query}`)).items;
const raised = async (user) =>
  bodyOf(await user.get('/alerts')).notices.filter(({ kind }) => kind === 'priceAlert');

test('an alert on price and volume tells once, with what a ticket needs, and trades nothing', async () => {
  const ann = await market.trader();
  const terms = { ...under(38), condVolumeMin: 1000, condJoin: 'and' };
  assertHas(bodyOf(await set(ann, terms)), { symbol: 'PTT', ...terms });
  await market.quote(37, { volume: 900 });
  await market.quote(39, { volume: 1200 });
  assert.deepEqual([(await waiting(ann)).length, await raised(ann)], [1, []]);

  await market.quote(37.5);
  await market.quote(37);
  assert.deepEqual(
    (await raised(ann)).map(({ message, params }) => [message, params.symbol, params.side]),
    [['Price alert: PTT is at 37.50, with 1,200 shares traded today', 'PTT', 'buy']],
  );
  assert.deepEqual([await waiting(ann), bodyOf(await ann.get('/orders')).items], [[], []]);
});

test('with OR, an alert tells once and an order fills once, whichever conditions are met', async () => {
  const ann = await market.trader();
  for (const [condPrice, condVolumeMin] of [
    [39, 5000],
    [39, 9000],
  ]) {
    const terms = { ...under(condPrice), condVolumeMin, condJoin: 'or' };
    bodyOf(await set(ann, terms));
    await ann.place('buy', 100, { type: 'conditional', ...terms });
  }
  await market.quote(39, { volume: 5000 });
  await market.quote(39, { volume: 9000 });
  assert.deepEqual(
    [(await raised(ann)).length, (await ann.portfolio()).positions[0].qty],
    [2, 200],
  );
});

test('it outlasts a reset, the roll and a restart, and offers a holder the sell side', async () => {
  const ann = await market.trader();
  bodyOf(await set(ann, under(38)));
  bodyOf(await ann.post('/portfolio/reset'));
  await ann.place('buy', 100);
  await market.quote(40);
  await market.nextDay();
  await market.api.restart();
  await market.quote(38);
  assertHas((await raised(ann))[0].params, { side: 'sell', last: 38 });
});

test('only its owner sees or deletes it, and once deleted it tells nobody', async () => {
  const [ann, bob] = [await market.trader(), await market.trader()];
  const { id } = bodyOf(await set(ann, under(38)));
  assert.deepEqual([await waiting(bob), await waiting(ann, '?symbol=AOT')], [[], []]);
  assertRefused(await bob.delete(`/price-alerts/${id}`), {
    status: 404,
    code: 'priceAlertNotFound',
  });
  bodyOf(await ann.delete(`/price-alerts/${id}`));

  bodyOf(await set(bob, under(38)));
  bodyOf(await bob.delete('/account'));
  assert.equal(await PriceAlert.countDocuments({ ownerId: bob.id }), 0);
  await market.quote(37);
  assert.deepEqual(await raised(ann), []);
});

test('its conditions are checked as an order’s are, and the 101st is refused', async () => {
  const ann = await market.trader();
  assertRefused(await set(ann, {}), { code: 'conditionRequired', field: 'condPrice' });
  assertRefused(await set(ann, { ...under(38), condVolumeMin: 1 }), { field: 'condJoin' });
  const answers = await Promise.all(Array.from({ length: 101 }, () => set(ann, under(1))));
  const refused = answers.filter(({ status }) => status !== 201).map(({ body }) => body.code);
  assert.deepEqual(refused, ['tooManyPriceAlerts']);
});
