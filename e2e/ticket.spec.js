import { bodyOf } from '../backend/tests/support/index.js';
import { expect, expectAccessible, test } from './support/index.js';
import {
  button,
  field,
  holderAt,
  ordersOf,
  place,
  quote,
  rows,
  sentence,
  tab,
  toast,
  traderAt,
} from './support/orders.js';

const exitsSwitch = (page) => page.getByRole('switch', { name: 'Add stop-loss and take-profit' });

test('conditions are typed as a percentage and a multiple, and judged, on one screenful', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'PTT', 40);
  const { usualVolume } = bodyOf(await ann.get('/quotes/PTT'));
  await open(ann, '/ticket/PTT?type=conditional');
  await field(page, 'Trigger price').fill('+2%');
  await page.getByTestId('ticket-condVolumeMin-unit').click();
  await field(page, 'Day volume (× usual)').fill('0.5');
  await expect(sentence(page)).toContainText('the price is ฿40.80 or higher and');
  await expect(page.getByTestId('likelihood')).toHaveText(/ today\s+about \d in \d+ within a week/);
  for (const part of [
    sentence(page),
    field(page, 'Day volume (× usual)'),
    field(page, 'Quantity'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);

  await button(page, 'Keep for a week').click();
  await exitsSwitch(page).click();
  await expect(field(page, 'Take-profit price')).toBeInViewport({ ratio: 1 });
  await field(page, 'Why? (optional)').fill(' <b>งบดี</b> {{x}} ');
  await place(page, 'buy', 'Buy 100 PTT');
  await expect(rows(page)).toContainText('“<b>งบดี</b> {{x}}”');
  const condVolumeMin = Math.ceil(usualVolume / 200) * 100;
  expect(await ordersOf(ann)).toMatchObject([
    { condPriceOp: 'gte', condPrice: 40.8, condVolumeMin, validUntil: '2027-01-18' },
  ]);
});

test('the ticket warns of results within the order’s life', async ({ page, api, open }) => {
  const ann = await api.newUser();
  const { items } = bodyOf(await ann.get('/calendar?limit=200'));
  const { symbol } = items.find(({ kind, date }) => kind === 'results' && date > '2027-01-12');
  await open(ann, `/ticket/${symbol}?type=limit`);
  await button(page, '30 days').click();
  await expect(page.getByTestId('ticket-event-results')).toBeInViewport();
  await button(page, 'Day order').click();
  await expect(page.getByTestId('ticket-event-results')).toBeHidden();
});

test('size and exits come from where the order will fill', async ({ page, api, open }) => {
  const ann = await traderAt(api, 'TOP', 63.3);
  await open(ann, '/ticket/TOP?type=conditional&condPrice=60&condVolumeMin=1M');
  await tab(page, 'Either (OR)').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, '100% of your cash').click();
  await place(page, 'buy', 'Buy 15,000 TOP');
  await quote(api, 'TOP', 64, { volume: 1_000_000 });
  expect(await ordersOf(ann)).toMatchObject([{ status: 'filled' }]);

  const ben = await traderAt(api, 'GULF', 65.3);
  await open(ben, '/ticket/GULF?type=limit&limitPrice=70');
  await exitsSwitch(page).click();
  await place(page, 'buy', 'Buy 100 GULF');
  await api.step();
  await api.step();
  expect(await ordersOf(ben, '?status=waiting')).toMatchObject([
    { stopLoss: 62, takeProfit: 71.8 },
  ]);
});

test('a limit buy at 150 whose answer is lost, sent again at 140, ends as one order at 140', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'KBANK', 160);
  await open(ann, '/ticket/KBANK?type=limit&limitPrice=150');
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Place buy order').click();
  await expect(page.getByRole('alert')).toContainText(/No answer/, { timeout: 15_000 });
  await page.unrouteAll({ behavior: 'wait' });

  await field(page, 'Limit price').fill('140');
  await exitsSwitch(page).click();
  await button(page, 'Place buy order').click();
  await expect(page.getByText(/first try went through: Buy 100 KBANK at ฿150.00/)).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(toast(page)).toContainText('Order updated');
  expect(await ordersOf(ann)).toMatchObject([{ limitPrice: 140, stopLoss: 133 }]);
});

test('an edit opens on fresh values, and leaves what another device changes', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'SCB', 100);
  const order = { symbol: 'SCB', side: 'buy', type: 'limit', qty: 100, limitPrice: 90 };
  const { id } = bodyOf(await ann.post('/orders', order));
  // With no word of the other device's changes, the cache goes stale.
  await page.routeWebSocket(/./, () => {});
  await open(ann, `/orders/${id}`);
  await expect(page.getByText('Limit ≤ 90.00').filter({ visible: true })).toBeVisible();
  await ann.patch(`/orders/${id}`, { limitPrice: 91 });
  await button(page, 'Edit').click();
  await expect(field(page, 'Limit price')).toHaveValue('91.00');

  await ann.patch(`/orders/${id}`, { limitPrice: 92, stopLoss: 80 });
  await field(page, 'Quantity').fill('300');
  await button(page, 'Save changes').click();
  await expect(toast(page)).toContainText('Order updated');
  expect(await ordersOf(ann)).toMatchObject([{ qty: 300, limitPrice: 92, stopLoss: 80 }]);
});

test('an exit for 500 with 300 held reads as 300, and can be edited', async ({
  page,
  api,
  open,
}) => {
  const ann = await holderAt(api, 'CPN', 50, 500, { stopLoss: 45 });
  await ann.post('/orders', { symbol: 'CPN', side: 'sell', type: 'market', qty: 200 });
  await api.step();
  await open(ann, '/orders');
  await expect(rows(page)).toContainText('Sell 300 CPN');
  await button(page, 'Edit').click();
  await tab(page, 'Condition').click();
  await tab(page, 'Stop & target').click();
  await field(page, 'Stop-loss price').fill('46');
  await button(page, 'Save changes').click();
  await expect(rows(page)).toContainText(/Sell 300 CPN.*Until sold.*Stop-loss ≤ 46.00/);
});

test('a sale that an open order stands in the way of says so', async ({ page, api, open }) => {
  const ann = await holderAt(api, 'BH', 150, 100);
  await ann.post('/orders', {
    symbol: 'BH',
    side: 'sell',
    type: 'limit',
    qty: 100,
    limitPrice: 170,
  });
  await open(ann, '/ticket/BH?side=sell');
  await expect(page.getByRole('alert')).toContainText('170.00');
});

test('a volume that is nearly reached does not read as reached', async ({ page, api, open }) => {
  const ann = await traderAt(api, 'BEM', 7);
  const order = { symbol: 'BEM', side: 'buy', type: 'conditional', qty: 100 };
  await ann.post('/orders', { ...order, condVolumeMin: 1_000_000 });
  await quote(api, 'BEM', 7, { volume: 999_900 });
  await open(ann, '/orders');
  await expect(rows(page)).toContainText(/Volume ≥ 1,000,000.*Now 999,900 · 99%/);
});
