import { bodyOf } from '../backend/tests/support/index.js';
import { expect, test } from './support/index.js';

const offlineButtons = (page) => page.getByRole('button', { name: 'Offline' });

test('check 10: offline, order buttons are disabled and cached positions are shown', async ({
  page,
  context,
  api,
  open,
}) => {
  const ann = await api.newUser();
  bodyOf(await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 }));
  await api.step({ quotes: [{ symbol: 'PTT', last: 35 }] });
  await open(ann);
  await page.getByTestId('position-PTT').click();
  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Place buy order' })).toBeEnabled();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => page.evaluate(() => localStorage['tamtrade.cache:/quotes/PTT']))
    .toBeTruthy();

  await context.setOffline(true);
  await expect(offlineButtons(page).first()).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Place buy order' })).toHaveCount(0);

  await test.step('a cold start shows what was saved, with its age', async () => {
    await page.goto('/');
    await expect(page.getByText(/^Offline · showing data saved/)).toBeVisible();
    await expect(page.getByTestId('cash')).toContainText('996,450.00');
    await expect(page.getByTestId('position-PTT')).toContainText('100 shares');
    await page.getByTestId('position-PTT').click();
    await expect(offlineButtons(page).first()).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Buy', exact: true })).toHaveCount(0);
  });

  await test.step('it recovers by itself', async () => {
    await api.step({ quotes: [{ symbol: 'PTT', last: 36 }] });
    await context.setOffline(false);
    await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeEnabled();
    await expect(page.getByTestId('last')).toContainText('36.00');
    await expect(page.getByText(/^Offline/)).toHaveCount(0);
  });
});

test('the web app has what a browser needs to install it', async ({ page }) => {
  await page.goto('/');
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
