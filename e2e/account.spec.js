import { bodyOf } from '../backend/tests/support/index.js';
import { expect, expectAccessible, goToTab, test } from './support/index.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });
const openSignIn = (page) => button(page, 'Sign in or create account');
const sheet = (page) => page.getByRole('dialog');
const statusFor = async (user) => (await user.get('/portfolio')).status;

async function submitSignIn(page, { username, password }) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await button(sheet(page), 'Sign in').click();
}

async function buy(api, user, symbol) {
  bodyOf(await user.post('/orders', { symbol, side: 'buy', type: 'market', qty: 100 }));
  await api.step();
}

test('check 1: a new account signs in to a NAV of 1,000,000 THB and no orders', async ({
  page,
}) => {
  await page.goto('/');
  await expect(openSignIn(page)).toBeVisible();
  await expectAccessible(page, 'Sign-in');
  await openSignIn(page).click();
  await page.getByRole('tab', { name: 'Create account' }).click();
  await field(page, 'Username').fill(' Newcomer ');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('8 characters');
  await expectAccessible(page, 'the sign-in sheet');
  await field(page, 'Password').fill('long enough now');
  await button(page, 'Create account').click();

  await field(page, 'Display name').fill('Al');
  await button(page, 'Start trading').click();
  await expect(page.getByRole('alert')).toContainText('3');
  await expectAccessible(page, 'the first profile');
  await page.reload();
  await field(page, 'Display name').fill('Newcomer');
  await button(page, 'Start trading').click();

  await expect(page.getByTestId('nav')).toHaveText('1,000,000.00THB');
  await expect(page.getByText('No orders yet — open Market')).toBeVisible();
  await expect(page.getByText('Learn in the practice room')).toBeVisible();
  await page.getByText('Make your first trade').click();
  await expect(page).toHaveURL(/\/market$/);
});

test('a wrong password fails, and an admin’s code sets a new one', async ({ page, api }) => {
  const ann = await api.newUser();
  await page.goto('/orders');
  await openSignIn(page).click();
  await submitSignIn(page, { ...ann, password: 'not the password' });
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();

  const { code } = bodyOf(await api.admin.post(`/admin/users/${ann.id}/reset-code`));
  await button(page, 'Forgot your password?').click();
  await expect(field(page, 'Username')).toHaveValue(ann.username);
  await field(page, 'Reset code').fill(code);
  await field(page, 'New password').fill('a better password');
  await button(page, 'Save and sign in').click();
  // The link that was asked for opens after signing in, with Home behind it.
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('nav')).toBeVisible();
});

test('signing out leaves nothing for the next user, and a 401 returns to Sign-in', async ({
  page,
  api,
  open,
}) => {
  const [ann, ben] = [await api.newUser(), await api.newUser()];
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await buy(api, ann, 'PTT');
  await open(ann);
  await expect.poll(stored).toContain('avgCost');
  await goToTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(openSignIn(page)).toBeVisible();
  await expect.poll(stored).not.toMatch(/cache|token/);
  await expect.poll(() => statusFor(ann)).toBe(401);

  await openSignIn(page).click();
  await submitSignIn(page, ben);
  await expect(page.getByTestId('nav')).toContainText('1,000,000.00');
  await expect(page.getByTestId('position-PTT')).toHaveCount(0);

  bodyOf(
    await ben.post('/auth/password', {
      currentPassword: ben.password,
      newPassword: 'from elsewhere',
    }),
  );
  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('signing out offline leaves at once, revokes later, and keeps the user’s switches', async ({
  page,
  context,
  api,
  open,
}) => {
  const [ann, ben] = [await api.newUser(), await api.newUser()];
  const trades = page.getByRole('switch', { name: 'Masters’ trades' });
  await open(ann, '/profile');
  await trades.uncheck();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(openSignIn(page)).toBeVisible();
  expect(await statusFor(ann)).toBe(200);
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await expect.poll(() => statusFor(ann)).toBe(401);

  for (const [user, checked] of [
    [ben, true],
    [ann, false],
  ]) {
    await openSignIn(page).click();
    await submitSignIn(page, user);
    await goToTab(page, 'Profile');
    await expect(trades).toBeChecked({ checked });
    await button(page, 'Sign out').click();
  }
});

test('the longest names fit Profile on a small phone', async ({ page, api, open }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await open(
    await api.newUser({ displayName: 'W'.repeat(20), username: 'w'.repeat(32) }),
    '/profile',
  );
  for (const name of [/^W{20}$/, /^@w{32}$/]) {
    await expect(page.getByText(name)).toBeInViewport({ ratio: 1 });
  }
});

test('Settings change the name, the password and the language', async ({ page, api, open }) => {
  const [ann, ben] = [await api.newUser(), await api.newUser()];
  await open(ann, '/profile');
  await button(page, 'Change name').click();
  await field(page, 'Display name').fill(ben.displayName.toUpperCase());
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toBeVisible();
  await field(page, 'Display name').fill('ใบเฟิร์น');
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Name saved');
  await expect(page.getByText('ใบเฟิร์น')).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(ann.password);
  await button(sheet(page), 'Close').last().click();
  await button(page, 'Change password').click();
  await expect(field(page, 'Current password')).toHaveValue('');
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('a better password');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toBeVisible();
  await field(page, 'Current password').fill(ann.password);
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Password changed');

  await page.getByRole('switch', { name: 'Masters’ trades' }).uncheck();
  await page.getByRole('tab', { name: 'ไทย' }).click();
  await expect(button(page, 'ออกจากระบบ')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'การซื้อขายของมาสเตอร์' })).not.toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'th');
});

test('a reset and a deletion each ask first', async ({ page, api, open }) => {
  const ann = await api.newUser();
  const positions = async () => bodyOf(await ann.get('/portfolio')).positions;
  await buy(api, ann, 'PTT');
  await open(ann, '/profile');
  await button(page, 'Reset portfolio').click();
  await button(sheet(page), 'Cancel').click();
  expect(await positions()).toHaveLength(1);
  await button(page, 'Reset portfolio').click();
  await button(sheet(page), 'Reset').click();
  await expect(page.getByTestId('toast')).toContainText('Portfolio reset');
  expect(await positions()).toEqual([]);

  await button(page, 'Delete account').click();
  await button(sheet(page), 'Delete for good').click();
  await expect(openSignIn(page)).toBeVisible();
  await expect(page.getByText('You were signed out')).toHaveCount(0);
  expect(
    (await api.anonymous.post('/auth/signin', { username: ann.username, password: ann.password }))
      .status,
  ).toBe(401);
});

test('links and the browser’s back button move between screens', async ({ page, api, open }) => {
  await open(await api.newUser());
  await goToTab(page, 'Market');
  await page.getByTestId('quote-AOT').click();
  await expect(page).toHaveURL(/\/ticker\/AOT$/);
  await page.goBack();
  await expect(page.getByTestId('quote-AOT')).toBeVisible();
  await button(page, 'Sector').click();
  await expect(sheet(page)).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('nav')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);

  for (const path of ['/admin', '/no/such/screen']) {
    await page.goto(path);
    await expect(page.getByTestId('nav')).toBeVisible();
  }
});
