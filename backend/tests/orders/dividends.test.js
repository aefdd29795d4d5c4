import assert from 'node:assert/strict';
import { test } from 'node:test';
import dividends from '../../jobs/dividends.js';
import { CashRecord } from '../../models/CashRecord.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { audit } from '../../services/audit/audit.js';
import { assertHas, useMarket } from './support.js';

const market = useMarket();

const goXd = (last = 38.5) =>
  market.api.step({
    quotes: [{ symbol: 'PTT', last }],
    dividends: [{ symbol: 'PTT', perShare: 1.5 }],
  });
const paidTo = async ({ id }) =>
  (await CashRecord.find({ portfolioId: id, kind: 'dividend' }).lean()).map(({ amount }) => amount);

test('a dividend adds cash, and moves neither the NAV nor the day’s change', async () => {
  const ann = await market.trader({ holding: 1000 });
  await market.nextDay();
  const { cash, nav } = await ann.portfolio();
  await goXd();
  assertHas(await ann.portfolio(), { cash: cash + 1500, nav, dayChange: 0, fills: 1 });
  assertHas((await ann.get('/quotes/PTT')).body, { changePct: 0 });
  assertHas((await ann.get('/dividends')).body.items[0], {
    qty: 1000,
    perShare: 1.5,
    amount: 1500,
  });
  assert.deepEqual(await ann.notices(), [
    'PTT paid you a dividend of ฿1,500.00: ฿1.50 on each of 1,000 shares',
  ]);

  await market.api.step({ publish: false });
  await market.api.restart();
  await market.nextDay();
  assert.deepEqual(await paidTo(ann), [1500_00]);
});

test('a sale on the XD tick is paid, and a buy on it is not', async () => {
  const [seller, adder, buyer] = [
    await market.trader({ holding: 1000 }),
    await market.trader({ holding: 100 }),
    await market.trader(),
  ];
  await seller.place('sell', 1000);
  for (const user of [adder, buyer]) await user.place('buy', 1000);
  await goXd();
  assert.deepEqual(await Promise.all([seller, adder, buyer].map(paidTo)), [
    [1500_00],
    [150_00],
    [],
  ]);
});

test('while the sweep is held up, every read, fill and snapshot counts the dividends once', async (context) => {
  const [idle, seller] = [
    await market.trader({ holding: 1000 }),
    await market.trader({ holding: 1000 }),
  ];
  const { nav } = await idle.portfolio();
  const heldUp = context.mock.method(dividends.tasks, 'dividends', () => 'wait');
  await market.api.restart();

  await goXd(38.5);
  await market.nextDay();
  await goXd(37);
  await seller.place('sell', 1000);
  await market.nextDay();
  assert.deepEqual(await Promise.all([idle, seller].map(paidTo)), [[], [1500_00, 1500_00]]);
  assertHas(await idle.portfolio(), { nav, dayChange: 0 });
  assertHas((await idle.get('/portfolio/performance')).body, { nav, dividends: 3000 });
  const closes = await NavSnapshot.find({ portfolioId: idle.id }).lean();
  assert.deepEqual(
    closes.map((close) => close.nav / 100),
    [nav, nav],
  );
  assert.deepEqual(await audit(), []);

  heldUp.mock.restore();
  await market.api.restart();
  await market.quote(37);
  for (const user of [idle, seller]) assert.deepEqual(await paidTo(user), [1500_00, 1500_00]);
});
