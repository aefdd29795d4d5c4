// What a launch waits for, and what it asks for.

import { expect, test } from './support/index.js';
import { traderAt } from './support/orders.js';

/** Holds the requests for `url`, and returns how to let them go. */
async function hold(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

test('Home shows before the fonts have come, and takes them when they do', async ({
  page,
  api,
  open,
}) => {
  const release = await hold(page, '**/*.ttf');
  const loadedFaces = () =>
    page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    );
  const opening = open(await api.newUser());
  await expect(page.getByTestId('nav')).toContainText('1,000,000.00');
  expect(await loadedFaces()).toEqual([]);
  release();
  await opening;
  await expect
    .poll(loadedFaces)
    .toEqual(expect.arrayContaining(['material-community', 'DMSans_700Bold']));
});

test('a launch asks for nothing twice, and still shows a fill that came meanwhile', async ({
  page,
  api,
  open,
}) => {
  const ann = await traderAt(api, 'PTT', 35);
  const asked = [];
  let connect;
  // The app's one message, its token, is held back until `connect`.
  const connected = new Promise((resolve) => (connect = resolve));
  page.on('request', (request) => asked.push(request.url().slice(api.url.length)));
  await page.routeWebSocket('**/api/live', (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) => connected.then(() => server.send(message)));
  });
  await open(ann);
  await expect(page.getByTestId('cash')).toContainText('1,000,000.00');
  await expect.poll(() => asked.some((path) => path.includes('wait='))).toBe(true);
  expect(asked.filter((path) => /^\/api\/(profile|portfolio)$/.test(path)).sort()).toEqual([
    '/api/portfolio',
    '/api/profile',
  ]);

  await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 });
  await api.step();
  connect();
  await expect(page.getByTestId('cash')).toContainText('996,450.00');
});
