import {
  button,
  field,
  ordersOf,
  place,
  quote,
  rows,
  sentence,
  tab,
  traderAt,
} from './support/orders.js';
import { expect, expectAccessible, test } from './support/index.js';

test('check 2: the ticket totals 100 shares at 35.00, and the fill leaves 996,450', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'PTT', 35);
  await open(ann, '/ticker/PTT');
  await button(page, 'Buy').click();

  await expect(field(page, 'Quantity')).toHaveValue('100');
  await expect(page.getByTestId('ticket-total')).toContainText('฿3,500.00');
  await expect(page.getByTestId('ticket-fee')).toContainText('฿50.00');
  await expect(page.getByTestId('ticket-net')).toContainText('฿3,550.00');
  await place(page, 'buy', 'Buy 100 PTT');
  await expect(page).toHaveURL(/\/ticker\/PTT$/);

  await api.step();
  await button(page, 'Back').click();
  await expect(page.getByTestId('cash')).toContainText('996,450');
});

test('check 3: 150 shares is refused inline, and numbers are read as people type them', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'PTT', 35);
  await open(ann, '/ticket/PTT?side=buy');
  await field(page, 'Quantity').fill('150');
  await expect(page.getByText('Quantity must be a multiple of 100')).toBeVisible();
  await button(page, 'Place buy order').click();

  await field(page, 'Quantity').fill('๑,๐๐๐');
  await tab(page, 'Limit').click();
  await field(page, 'Limit price').fill('34,50');
  await expect(page.getByText(/The comma is unclear/)).toBeVisible();
  await field(page, 'Limit price').fill('฿34.5');
  await button(page, 'Increase Limit price').click();
  await button(page, 'Pick a day').click();
  await page.getByRole('radio', { name: '20 Jan 2027' }).click();
  await expect(sentence(page)).toHaveText('Buy 1,000 PTT at ฿34.52 or lower.');
  await place(page, 'buy', 'Buy 1,000 PTT');

  expect(await ordersOf(ann)).toMatchObject([
    { qty: 1000, limitPrice: 34.52, expiresAt: '2027-01-20T09:30:00.000Z' },
  ]);
});

test('check 4: a price AND volume buy waits at 31, and fills at 29.9 on 1.2M', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'AOT', 31);
  await open(ann, '/ticket/AOT?side=buy');
  await tab(page, 'Conditional').click();
  await field(page, 'Trigger price').fill('32');
  await expect(page.getByText(/This condition already holds/)).toBeVisible();
  await field(page, 'Trigger price').fill('30');
  await field(page, 'Day volume').fill('1M');
  await expect(sentence(page)).toHaveText(
    'Buy 100 AOT when the price is ฿30.00 or lower and the day’s volume reaches 1,000,000.',
  );
  await expectAccessible(page);
  await place(page, 'buy', 'Buy 100 AOT');

  await quote(api, 'AOT', 31, { volume: 400_000 });
  await open(ann, '/orders');
  await expect(rows(page)).toContainText(/Waiting.*Now 31.00 · 3.23% to go.*Now 400K · 40%/);
  await quote(api, 'AOT', 29.9, { volume: 900_000 });
  await expect(rows(page)).toContainText(/Waiting.*Now 29.90 · met.*Now 900K · 90%/);

  await quote(api, 'AOT', 29.9, { volume: 1_200_000 });
  await tab(page, 'Filled').click();
  await rows(page).getByText('Filled at ฿29.90').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /Placed/,
    /Triggered.*฿29.90, day volume 1,200,000/,
    /Filled.*At ฿29.90/,
  ]);
});

test('a double tap whose answer is lost places one order', async ({ page, api, open }) => {
  const ann = await traderAt(api, 'PTT', 35);
  await open(ann, '/ticket/PTT?side=buy');
  // The server gets the order, but its answer never arrives.
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await button(page, '100% of your cash').click();
  await button(page, 'Place buy order').evaluate((element) => [element.click(), element.click()]);

  await expect(page.getByTestId('toast')).toContainText('Order placed: Buy 28,300 PTT');
  await quote(api, 'PTT', 35.1);
  expect(await ordersOf(ann)).toMatchObject([{ status: 'filled', qty: 28_300 }]);
});

test('exits: a pair attached to a buy is armed by its fill, and a trailing stop follows the price', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'BBL', 40);
  await open(ann, '/ticket/BBL?side=buy&qty=1000');
  await page.getByRole('switch', { name: 'Add stop-loss and take-profit' }).click();
  await expect(sentence(page)).toContainText(
    'then sell when the price falls to ฿38.00 or rises to ฿44.00',
  );
  await expect(page.getByText(/it can fill worse than your price/)).toBeVisible();
  await place(page, 'buy', 'Buy 1,000 BBL');
  await api.step();

  await button(page, 'Sell').click();
  await tab(page, 'Conditional').click();
  await tab(page, 'Trailing').click();
  await expect(button(page, 'Until sold')).toHaveAttribute('aria-pressed', 'true');
  await place(page, 'sell', 'Sell 1,000 BBL');

  await api.step();
  await quote(api, 'BBL', 43);
  await open(ann, '/orders');
  await expect(rows(page)).toHaveText([
    /Until sold.*Trailing stop ≤ 40.85/,
    /Stop-loss ≤ 38.00.*Take-profit ≥ 44.00/,
  ]);

  await quote(api, 'BBL', 40.8);
  await tab(page, 'Cancelled').click();
  await expect(rows(page)).toContainText('The position it protected is closed');
});

test('an order that holds all the cash is edited, then cancelled', async ({ page, api, open }) => {
  const ann = await traderAt(api, 'PTT', 35, { startCash: 35_000 });
  await ann.post('/orders', {
    symbol: 'PTT',
    side: 'buy',
    type: 'limit',
    qty: 1000,
    limitPrice: 33,
  });
  await open(ann, '/orders');
  await button(page, 'Edit').click();
  await field(page, 'Limit price').fill('34');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(rows(page)).toContainText('Limit ≤ 34.00');

  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText('No open orders').filter({ visible: true })).toBeVisible();
  const [{ timeline }] = await ordersOf(ann);
  expect(timeline.map(({ event }) => event)).toEqual(['placed', 'edited', 'cancelled']);
});

test('a long history pages in as it is scrolled', async ({ page, api, open }) => {
  const ann = await traderAt(api, 'PTT', 1);
  const buy = (qty) => ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty });
  await buy(700);
  await Promise.all(Array.from({ length: 55 }, () => buy(100)));
  await api.step();

  await open(ann, '/orders');
  await tab(page, 'Filled').click();
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Buy 700 PTT')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('the ticket is blocked while prices are stale, and while offline', async ({
  page,
  api,
  open,
  context,
}) => {
  const ann = await traderAt(api, 'PTT', 35);
  await open(ann, '/ticket/PTT?side=buy');
  await field(page, 'Quantity').fill('500');

  const { at } = await api.step();
  await api.step({ at: new Date(Date.parse(at) + 16 * 60_000), publish: false });
  await expect(page.getByText(/Prices are delayed, so new orders are paused/)).toBeVisible();
  await expect(button(page, 'Place buy order')).toBeDisabled();

  await api.step();
  await expect(button(page, 'Place buy order')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Offline')).toBeDisabled();
  await context.setOffline(false);
  await place(page, 'buy', 'Buy 500 PTT');
});
