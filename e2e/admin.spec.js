import { expect, expectAccessible, goToTab, test } from './support/index.js';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const field = (page, label) => page.getByLabel(label, { exact: true });

test('an admin creates a tournament and edits it', async ({ page, api, open }) => {
  await open(api.admin);
  await goToTab(page, 'Profile');
  await press(page, 'Admin');
  await press(page, 'Tournaments');
  await press(page, 'New tournament');
  await press(page, 'Win rate');
  await press(page, 'Monthly');
  await expect(field(page, 'End')).toHaveValue('2027-02-01T00:00');
  await press(page, 'Save');
  await expect(page.getByText('Enter a name of 1 to 60 characters')).toBeVisible();
  await field(page, 'Name').fill('January Cup');
  await expectAccessible(page);
  await press(page, 'Save');

  await press(page, 'January Cup');
  await expect(field(page, 'Start')).toBeDisabled();
  await field(page, 'End').fill('2027-01-05T10:00');
  await press(page, 'Save');
  await expect(page.getByText('The end must be in the future')).toBeVisible();
  await field(page, 'End').fill('2027-01-20T16:30');
  await press(page, 'Save');
  await expect(page.getByText('Ends in 9d 6h')).toBeVisible();
  expect((await api.admin.get('/tournaments')).body.items).toMatchObject([
    { name: 'January Cup', metric: 'winRate', period: 'custom', endAt: '2027-01-20T09:30:00.000Z' },
  ]);
});

test('an admin sets the point rules, typed as people type them', async ({ page, api, open }) => {
  await open(api.admin, '/admin/points');
  await field(page, 'Tournament rank 1').fill('200,000');
  await press(page, 'Save');
  await expect(page.getByText('Enter a whole number from 0 to 100,000')).toBeVisible();
  await field(page, 'Tournament rank 1').fill('๑,๐๐๐');
  await press(page, 'Save');
  await expect(page.getByTestId('toast')).toContainText('Point rules saved');
  expect((await api.admin.get('/points')).body.rules.ranks).toEqual([1000, 50, 25]);
});

test('an admin suspends, restores and helps a user, and the log says so', async ({
  page,
  api,
  open,
}) => {
  const user = await api.newUser({ displayName: 'Noisy Trader' });
  const dialog = page.getByRole('dialog');
  await open(api.admin, '/admin/users');
  await press(page, `Suspend: ${api.admin.displayName}`);
  await expect(dialog).toContainText('Suspend your own account?');
  await press(dialog, 'Suspend myself');
  await expect(dialog).toContainText('The last admin cannot be suspended');
  await press(dialog, 'Cancel');

  await field(page, 'Display name or username').pressSequentially('noisy');
  await expect(
    page.getByRole('button', { name: `Suspend: ${api.admin.displayName}` }),
  ).toBeHidden();
  await press(page, 'Suspend: Noisy Trader');
  await press(dialog, 'Suspend');
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  expect((await user.get('/profile')).body.suspended).toBe(true);
  await press(page, 'Restore: Noisy Trader');
  await press(dialog, 'Restore');

  await press(page, 'Reset code: Noisy Trader');
  await press(dialog, 'Issue code');
  const code = await page.getByTestId('reset-code').textContent();
  const reset = { username: user.username, code, newPassword: 'a-new-password' };
  expect((await api.anonymous.post('/auth/reset', reset)).body.profile.suspended).toBe(false);

  await open(api.admin, '/admin/log');
  await expect(page.getByText(/Noisy Trader$/)).toHaveText([
    'Issued a password-reset code for Noisy Trader',
    'Restored Noisy Trader',
    'Suspended Noisy Trader',
  ]);
});

test.describe('with simulated Masters', () => {
  test.use({ backendEnv: { DEMO_MASTERS: 'on' } });

  test('there is a weekly tournament, and an admin retires a Master', async ({
    page,
    api,
    open,
  }) => {
    await open(api.admin, '/tournaments');
    await press(page, 'Join TamTrade Weekly Cup');
    await expect(page.getByText('Joined', { exact: true })).toBeVisible();

    const ranked = async () =>
      (await api.admin.get('/masters')).body.items.map((row) => row.displayName);
    const [name] = await ranked();
    await open(api.admin, '/admin/masters');
    await press(page, `Retire: ${name}`);
    await press(page.getByRole('dialog'), 'Retire');
    await expect(page.getByText('Retired', { exact: true })).toBeVisible();
    expect(await ranked()).not.toContain(name);
  });
});
