import { bodyOf } from '../backend/tests/support/index.js';
import { openAs } from './support/app.js';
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
    .poll(() => page.evaluate(() => localStorage['tamtrade.cache.2:/quotes/PTT']))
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

for (const [what, answer] of [
  ['a Wi-Fi login page', { contentType: 'text/html', body: '<h1>Welcome to the café</h1>' }],
  ['a server fault', { status: 500, json: { code: 'serverFault', message: 'Oops' } }],
]) {
  test(`when every request gets ${what}, Home says that its figures are saved ones`, async ({
    browser,
    api,
  }) => {
    // A page of its own, since Chromium logs each 500.
    const page = await browser.newPage();
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await openAs(page, api.url, await api.newUser());
    await expect.poll(stored).toContain('availableCash');
    await page.route('**/api/**', (route) => route.fulfill(answer));
    for (const start of [() => {}, () => page.reload()]) {
      await start();
      await expect(page.getByText(/^Offline · showing data saved/)).toBeVisible();
      await expect(page.getByTestId('nav')).toContainText('1,000,000.00');
    }
    expect(await stored()).not.toMatch(/café|Oops/);
    await page.close();
  });
}

test('storage that cannot be read, or is an older version’s, holds up no launch', async ({
  page,
  api,
  open,
}) => {
  await open(await api.newUser(), '/favicon.ico');
  await page.evaluate(() =>
    Object.assign(localStorage, {
      'tamtrade.preferences': '{"language":',
      'tamtrade.cache.2:/profile': '{"data":',
      'tamtrade.cache:/portfolio': '{"data":"<html>","savedAt":1}',
    }),
  );
  await page.goto('/');
  await expect(page.getByTestId('nav')).toContainText('1,000,000.00');
  expect(await page.evaluate(() => localStorage['tamtrade.cache:/portfolio'])).toBeUndefined();
});

test('prices and fills catch up after the socket breaks, and while it cannot open', async ({
  page,
  api,
  open,
}) => {
  const ann = await api.newUser();
  const sockets = [];
  let blocked = false;
  await page.routeWebSocket('**/api/live', (socket) =>
    blocked ? socket.close() : sockets.push(socket.connectToServer()),
  );
  await open(ann);
  await expect(page.getByTestId('nav')).toContainText('1,000,000.00');
  await expect.poll(() => sockets.length).toBe(1);

  blocked = true;
  await sockets[0].close();
  bodyOf(await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 }));
  await api.step({ quotes: [{ symbol: 'PTT', last: 35 }] });
  await expect(page.getByTestId('nav')).toContainText('999,950.00');

  blocked = false;
  await expect.poll(() => sockets.length).toBe(2);
  // Only the socket can bring this price.
  await page.route('**/api/portfolio', () => {});
  await api.step({ quotes: [{ symbol: 'PTT', last: 37 }] });
  await expect(page.getByTestId('nav')).toContainText('1,000,150.00');
});

test('after an upgrade and a reload, the new version opens offline', async ({ page, context }) => {
  const savedPage = () => page.evaluate(async () => (await caches.match('/'))?.text());
  await page.goto('/');
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const older = '<script src="/_expo/static/js/web/older.js"></script>';
    const cache = await caches.open('tamtrade-app');
    await cache.put('/', new Response(older, { headers: { 'content-type': 'text/html' } }));
  });
  await page.reload();
  await expect.poll(savedPage).not.toContain('older.js');

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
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
