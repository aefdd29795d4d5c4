// The app learns what became of a request only after the user has been kept waiting.

import { expect, test } from './support/index.js';
import { button, ordersOf, toast, traderAt } from './support/orders.js';

const field = (page, label) => page.getByLabel(label, { exact: true });

/** Opens a ticket for a limit buy at 150, whose request meets `fate(route)`. */
async function sendLimitBuy({ page, api, open }, fate) {
  const ann = await traderAt(api, 'KBANK', 160);
  await open(ann, '/ticket/KBANK?side=buy&qty=100&type=limit&limitPrice=150');
  await page.route('/api/orders', fate);
  await button(page, 'Place buy order').click();
  await expect(page.getByText(/^No answer came/)).toBeVisible();
  await page.unroute('/api/orders');
  return ann;
}

test('changed and sent again, a ticket says that the first order stands', async ({
  page,
  api,
  open,
}) => {
  const ann = await sendLimitBuy({ page, api, open }, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await expect(toast(page)).toContainText('did go through');
  await field(page, 'Limit price').fill('140');
  await button(page, 'Place buy order').click();
  await expect(page.getByText(/through.*150\.00/)).toBeVisible();
  await expect(page.getByText(/^Order placed/)).toHaveCount(0);
  expect((await ordersOf(ann)).map(({ limitPrice }) => limitPrice)).toEqual([150]);
});

test('an order that never arrived is not placed on reconnecting', async ({
  page,
  context,
  api,
  open,
}) => {
  const ann = await sendLimitBuy({ page, api, open }, (route) =>
    context.setOffline(true).then(() => route.abort()),
  );
  await context.setOffline(false);
  await expect(toast(page)).toContainText('did not go through');
  expect(await ordersOf(ann)).toEqual([]);
  await button(page, 'Place buy order').click();
  await expect(toast(page)).toContainText('Order placed');
  expect(await ordersOf(ann)).toHaveLength(1);
});

test('a password change whose answer is late keeps this device signed in', async ({
  page,
  api,
  open,
}) => {
  const ann = await api.newUser();
  await open(ann, '/profile');
  await page.route('/api/auth/password', async (route) => {
    const refused = page.waitForResponse((response) => response.status() === 401);
    const response = await route.fetch();
    await refused;
    await route.fulfill({ response });
  });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(ann.password);
  await field(page, 'New password').fill('a better password');
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('Password changed');
  await page.reload();
  await expect(button(page, 'Sign out')).toBeVisible();
});
