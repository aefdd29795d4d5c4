// The server takes a request, and its answer never reaches the app.

import routes from '../backend/routes/index.js';
import { bodyOf, eventually } from '../backend/tests/support/index.js';
import { makeMaster } from '../backend/tests/support/makeMaster.js';
import { expect, goToTab, test } from './support/index.js';
import { button, ordersOf, quote, rows, tab, toast } from './support/orders.js';

test.use({ backendEnv: { DEMO_MASTERS: 'on' } });

const CHANGING = routes.filter(({ method, path }) => method !== 'get' && !path.endsWith('/step'));
const nameOf = ({ method, path }) => `${method} ${path}`;

const routeOf = (request) =>
  CHANGING.find(
    ({ method, path }) =>
      method === request.method().toLowerCase() &&
      new RegExp(`^/api${path.replace(/:\w+/g, '[^/]+')}$`).test(new URL(request.url()).pathname),
  );

const field = (page, label) => page.getByLabel(label, { exact: true });
const itemsOf = async (user, path) => bodyOf(await user.get(path)).items;

test('the first answer to every changing request is lost, and each is still done once', async ({
  page,
  api,
  open,
}) => {
  test.slow();
  const dropped = new Set();
  const tried = new Set();
  let repeats = 0;
  await page.route('/api/**', async (route, request) => {
    const changing = routeOf(request);
    if (!changing) return route.continue();
    const response = await route.fetch();
    const identity = [
      request.url(),
      request.postData(),
      request.headers()['idempotency-key'],
    ].join();
    if (tried.has(identity)) {
      await route.fulfill({ response });
      if (changing.path !== '/alerts/read') repeats += 1;
      return undefined;
    }
    tried.add(identity);
    if (response.ok()) dropped.add(nameOf(changing));
    return route.abort();
  });

  const press = (name) => (typeof name === 'string' ? button(page, name).last() : name).click();

  /** Presses these in turn. The last one sends a request, which must end with no complaint. */
  async function send(...names) {
    const before = repeats;
    for (const name of names) await press(name);
    await expect.poll(() => repeats).toBeGreaterThan(before);
    await expect(
      page.getByText(/No answer came|You already|is taken|cannot be reached/),
    ).toHaveCount(0);
  }
  const says = (text) => expect(toast(page)).toContainText(text);

  let ann;
  await test.step('a new account', async () => {
    await page.goto('/');
    await press('Sign in or create account');
    await tab(page, 'Create account').click();
    await field(page, 'Username').fill('unlucky');
    await field(page, 'Password').fill('the first one');
    await send('Create account');
    await field(page, 'Display name').fill('Unlucky');
    await send('Start trading');

    await goToTab(page, 'Profile');
    await press('Change name');
    await field(page, 'Display name').fill('Lucky');
    await send('Save');
    await says('Name saved');
    await press('Change password');
    await field(page, 'Current password').fill('the first one');
    await field(page, 'New password').fill('the second one');
    await send('Save');
    await says('Password changed');
    ann = api.client(await page.evaluate(() => localStorage['tamtrade.token']));
  });

  await test.step('orders, price alerts and the watchlist', async () => {
    await quote(api, 'PTT', 40, { prevClose: 40 });
    await page.goto('/ticket/PTT?side=buy&qty=100&type=limit&limitPrice=39');
    await send('Place buy order');
    await says('Order placed');
    await page.goto('/orders');
    await press('Edit');
    await field(page, 'Limit price').fill('38');
    await send('Save changes');
    await send('Cancel order', 'Yes, cancel');
    await expect(rows(page)).toHaveCount(0);
    const [order, ...others] = await ordersOf(ann);
    expect(others).toEqual([]);
    expect(order.timeline.map(({ event }) => event)).toEqual(['placed', 'edited', 'cancelled']);

    await page.goto('/ticker/PTT');
    await send('Add to watchlist');
    await send('Remove from watchlist');
    await press('Set a price alert');
    await field(page, 'Trigger price').fill('+4%');
    await send('Set alert');
    await says('Alert set');
    expect(await itemsOf(ann, '/price-alerts')).toHaveLength(1);
    await send(
      page.getByRole('button', { name: /price alert/i }),
      page.getByRole('button', { name: /^Remove: / }),
    );
  });

  const master = await api.newUser({ displayName: 'Noisy' });
  await test.step('copying', async () => {
    await makeMaster(api, master);
    await master.patch('/profile', { bio: 'Sure profit' });
    const masterBuys = () =>
      master
        .post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 1000 })
        .then(() => api.step());
    await masterBuys();
    await page.goto(`/masters/${master.id}`);
    await send('Report this bio', 'Report');
    await says('Reported');
    await send('Follow', tab(page, 'Alert only'), 'Start following');
    await says('You now follow');

    const [follow] = await itemsOf(ann, '/follows');
    await page.goto(`/follows/${follow.id}`);
    await send(page.getByRole('button', { name: /Buy the same/ }), 'Place buy order');
    await says('Order placed');
    await masterBuys();
    await masterBuys();
    await page.goto('/alerts');
    await send('Dismiss');
    await expect(button(page, 'Copy now')).toHaveCount(1);
    await send('Copy now', 'Place buy order');
    await says('Order placed');
    expect(await ordersOf(ann)).toHaveLength(3);
    await expect.poll(() => dropped.has('post /alerts/read')).toBe(true);

    await page.goto(`/follows/${follow.id}`);
    await send('Pause');
    await expect(button(page, 'Resume')).toBeVisible();
    await send('Unfollow', 'Sell them');
    await api.step();

    const terms = { masterId: master.id, mode: 'auto', amountThb: 100_000 };
    const funded = bodyOf(await ann.post('/follows', terms));
    await page.goto(`/follows/${funded.id}`);
    await press('Add or take out funds');
    await page.getByRole('dialog').getByRole('textbox').fill('50,000');
    await send('Add funds');
    expect(bodyOf(await ann.get(`/follows/${funded.id}`)).value).toBe(150_000);
  });

  await test.step('strategies, tournaments, lessons and a reset', async () => {
    await page.goto('/strategies');
    await press('New strategy');
    await field(page, 'Name').fill('Trend');
    await page.getByLabel('Tickers').fill('PTT');
    await send('Save');
    expect(await itemsOf(ann, '/strategies')).toHaveLength(1);
    await send('Edit Trend', 'Delete', 'Delete');
    await says('Strategy deleted');

    const cup = { name: 'Cup', metric: 'nav', period: 'monthly' };
    await page.goto(`/tournaments/${bodyOf(await api.admin.post('/admin/tournaments', cup)).id}`);
    await send('Join');

    await page.goto('/practice');
    await press(page.getByTestId('lesson-limit-order'));
    await press(page.getByTestId('coach-fill'));
    await press('Place buy order');
    await page.getByTestId('paused-for').waitFor();
    await send('Speed', 'Jump to the end');

    await page.goto('/profile');
    await send('Reset portfolio', 'Reset');
    await says('Portfolio reset');
    await send('Sign out');
  });

  let code;
  await test.step('administration', async () => {
    await open(api.admin, '/admin/tournaments');
    await press('New tournament');
    await field(page, 'Name').fill('Only Once');
    await send('Save');
    await press('Only Once');
    await field(page, 'Name').fill('Still Once');
    await send('Save');
    const names = (await itemsOf(api.admin, '/tournaments')).map(({ name }) => name);
    expect(names.filter((name) => name.endsWith('Once'))).toEqual(['Still Once']);

    await page.goto('/admin/points');
    await field(page, 'Tournament rank 1').fill('200');
    await send('Save');
    await says('Point rules saved');
    await page.goto('/admin/reports');
    await send(page.getByRole('button', { name: /^Keep/ }), 'Keep');
    await says('Report closed');

    const [bot] = await eventually(() =>
      itemsOf(api.admin, '/admin/simulated-masters').then((all) => all.length > 0 && all),
    );
    await page.goto('/admin/masters');
    await send(`Retire: ${bot.displayName}`, 'Retire');
    await page.goto('/admin/users');
    await page.getByRole('textbox').fill('Noisy');
    await send('Suspend: Noisy', 'Suspend');
    await send('Restore: Noisy', 'Restore');
    await page.getByRole('textbox').fill('Lucky');
    await send('Reset code: Lucky', 'Issue code');
    code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  });

  await test.step('a forgotten password, signing in, and deletion', async () => {
    await page.evaluate(() => localStorage.clear());
    await page.goto('/profile');
    await press('Sign in or create account');
    await field(page, 'Username').fill('unlucky');
    await press('Forgot your password?');
    await field(page, 'Reset code').fill(code);
    await field(page, 'New password').fill('the third one');
    await send('Save and sign in');
    await expect(button(page, 'Sign out')).toBeVisible();

    await page.evaluate(() => localStorage.clear());
    await page.goto('/profile');
    await press('Sign in or create account');
    await field(page, 'Username').fill('unlucky');
    await field(page, 'Password').fill('the third one');
    await send('Sign in');
    await send('Delete account', 'Delete for good');
    await says('Account deleted');
    await expect(page.getByText('You were signed out')).toHaveCount(0);
  });

  expect([...dropped].sort()).toEqual(CHANGING.map(nameOf).sort());
});
