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

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('one tap protects a position until sold, and the stop’s sale shows its loss', async ({
  page,
  api,
  open,
}) => {
  const ann = await holderAt(api, 'PTT', 40, 1000);
  await open(ann, '/');
  await expect(shown(page, 'guard-PTT')).toContainText(/No stop.*฿40,000 at risk/);
  await shown(page, 'protect-PTT').evaluate((element) => [element.click(), element.click()]);
  await expect(shown(page, 'guard-PTT')).toContainText(/Stop 38.00.*฿2,000 at risk/);
  await expect(shown(page, 'total-risk')).toContainText(/฿2,000.*every share has a stop/);
  expect(await ordersOf(ann, '?status=waiting')).toMatchObject([{ qty: 1000, expiresAt: null }]);

  await button(page, 'View the stop on PTT').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await quote(api, 'PTT', 37);
  await expect(toast(page)).toContainText(/Stop-loss sold 1,000 PTT.*฿3,120.89/);
  await expect(shown(page, 'sale-result')).toContainText(/Sold by stop-loss.*−฿3,120.89/);
});

test('a sale by hand shows its profit on the ticket, in the toast and in its row', async ({
  page,
  api,
  open,
}) => {
  const ann = await holderAt(api, 'AOT', 60, 300);
  await quote(api, 'AOT', 63);
  await open(ann, '/ticket/AOT?side=sell');
  await expect(shown(page, 'ticket-outcome-sale')).toContainText('+฿233.33');
  await place(page, 'sell', 'Sell 100 AOT');
  await quote(api, 'AOT', 64);
  await expect(toast(page)).toContainText('Sold 100 AOT at ฿64.00: +฿333.33');

  await open(ann, '/orders');
  await tab(page, 'Filled').click();
  await expect(rows(page).first()).toContainText('+฿333.33');
  await expect(rows(page).getByText('Filled', { exact: true })).toHaveCount(0);
});

test('a buy sized by risk arms a trailing stop, and the first fill explains its fee', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'BBL', 40);
  await open(ann, '/ticket/BBL');
  await button(page, 'By risk').click();
  await field(page, 'Most to lose (฿)').fill('2,200');
  await tab(page, 'Trailing').click();
  await expect(shown(page, 'ticket-outcome-trailing')).toContainText(/฿38.00.*−฿2,122.46/);
  await place(page, 'buy', 'Buy 1,000 BBL');
  await api.step();
  await expect(shown(page, 'first-fee')).toContainText(/฿62.80.*break even at ฿40.14/);
  await button(page, 'Got it').click();
  await expect(shown(page, 'first-fee')).toHaveCount(0);

  await quote(api, 'BBL', 44);
  await expect(shown(page, 'guard-BBL')).toContainText(/Trailing stop 41.80.*฿2,200 at risk/);
});

test('a stop-limit waits out a gap, and fills when the price comes back', async ({
  page,
  api,
  open,
}) => {
  const ann = await holderAt(api, 'KTB', 40, 100);
  await open(ann, '/ticket/KTB?side=sell&type=conditional');
  await field(page, 'Trigger price').fill('38');
  await page.getByRole('switch', { name: /stop-limit/ }).click();
  await field(page, 'Limit price').fill('37.5');
  await expect(sentence(page)).toContainText('฿38.00 or lower, but only at ฿37.50 or higher');
  await place(page, 'sell', 'Sell 100 KTB');
  await quote(api, 'KTB', 36);
  await expect(rows(page)).toContainText(/Open.*Limit ≥ 37.50/);
  await quote(api, 'KTB', 37.6);
  expect((await ordersOf(ann))[0]).toMatchObject({ status: 'filled', fillPrice: 37.6 });
});

test('a price alert trades nothing, and its notice opens a ticket that is filled in', async ({
  page,
  api,
  open,
}) => {
  const ann = await holderAt(api, 'CPALL', 50, 200);
  await ann.post('/price-alerts', { symbol: 'CPALL', condVolumeMin: 9_000_000 });
  await open(ann, '/ticker/CPALL');
  await button(page, 'Set a price alert').click();
  await field(page, 'Trigger price').fill('+4%');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Remove: .*9,000,000/ }).click();
  await expect(shown(page, 'price-alert')).toHaveCount(0);
  await button(page, 'Set alert').click();
  await expect(toast(page)).toContainText('Alert set for CPALL');
  expect(bodyOf(await ann.get('/price-alerts')).items).toMatchObject([{ condPrice: 52 }]);

  await quote(api, 'CPALL', 52.5);
  await open(ann, '/alerts');
  await page
    .getByText(/CPALL.*52.50/)
    .filter({ visible: true })
    .click();
  await expect(sentence(page)).toHaveText('Sell 200 CPALL at ฿52.50 or higher.');
  expect(await ordersOf(ann)).toHaveLength(1);
});

test('Home has no chart on a first day, then one that ends today, and says when a list is cut', async ({
  page,
  api,
  open,
}) => {
  const ann = await holderAt(api, 'SCC', 200, 100);
  const order = { symbol: 'SCC', side: 'buy', type: 'limit', qty: 100, limitPrice: 150 };
  await Promise.all(Array.from({ length: 6 }, () => ann.post('/orders', order)));
  const chart = page.getByLabel(/Chart of your NAV/);
  await open(ann, '/');
  await expect(page.getByText('These are the newest 5. See all')).toBeVisible();
  await expect(chart).toHaveCount(0);

  await api.step({ at: '2027-01-11T13:00:00Z' });
  await expect(chart).toContainText('11 Jan');
  await expect(chart).not.toContainText('12 Jan');
});
