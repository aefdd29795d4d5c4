import { newMaster } from '../backend/tests/masters/trading.js';
import { bodyOf } from '../backend/tests/support/index.js';
import { expect, expectAccessible, goToTab, test } from './support/index.js';

test.use({ backendEnv: { DEMO_MASTERS: 'on' } });

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const rows = (page) => page.getByRole('button', { name: /^Rank \d+,/ });
const dialog = (page) => page.getByRole('dialog').last();

async function search(page, name) {
  await button(page, 'Search and filter').click();
  await page.getByRole('textbox', { name: 'Search Masters by name' }).fill(name);
}

test('check 12: a Master who resets disappears from another user’s ranking', async ({
  page,
  api,
  open,
}) => {
  const master = await newMaster(api, { displayName: 'Quitter', profits: [9000] });
  const viewer = await api.newUser();
  await open(viewer, '/masters');
  await search(page, 'quit');
  await expect(rows(page)).toHaveText([/Quitter.*\+0\.90%in 31 days/]);

  await open(master, '/masters');
  await expect(page.getByRole('button', { name: /^Your rank, #\d+ of 13/ })).toBeVisible();
  await goToTab(page, 'Profile');
  await button(page, 'Reset portfolio').click();
  await dialog(page)
    .getByRole('button', { name: /^Reset/ })
    .click();
  await expect(page.getByTestId('toast')).toContainText('Portfolio reset');
  await goToTab(page, 'Masters');
  await expect(page.getByText('0 of 30 days, 0 of 20 closing trades')).toBeVisible();

  await open(viewer, '/masters');
  await search(page, 'quit');
  await expect(page.getByText('No Master matches')).toBeVisible();
  await open(viewer, `/masters/${master.id}`);
  await expect(page.getByText('Not a Master at the moment')).toBeVisible();
});

test('the ranking sorts and filters, and the preview follows the settings', async ({
  page,
  api,
  open,
}) => {
  const viewer = await api.newUser();
  const ranked = async (query) => bodyOf(await viewer.get(`/masters?${query}`)).items;
  await open(viewer, '/masters');

  await page.getByRole('tab', { name: 'Win rate' }).click();
  const fourth = (await ranked('sort=winRate'))[3];
  await expect(page.getByRole('button', { name: `Rank 4, ${fourth.displayName}` })).toBeVisible();

  await page.getByText('Lowest drawdown').click();
  await search(page, 'bot');
  await page.getByText('Low risk').click();
  const calm = await ranked('sort=drawdown&risk=low&q=bot');
  await expect(rows(page)).toHaveCount(calm.length);
  await expectAccessible(page);

  await page.getByRole('button', { name: `Rank 1, ${calm[0].displayName}` }).click();
  await expect(page.getByText('Last 20 trades')).toBeVisible();
  await button(page, 'Follow').click();
  await expect(page.getByText(/The past is no promise/)).toBeVisible();
  await page.getByLabel('Per-trade cap', { exact: true }).fill('50');
  await expect(page.getByText(/^0 of \d+ trades copied/)).toBeVisible();
  await expect(page.getByText(/copies would have been too small/)).toBeVisible();
});

test('the own card opts in, and asks before leaving', async ({ page, api, open }) => {
  const user = await newMaster(api, { optIn: false });
  const optIn = page.getByRole('switch', { name: 'List me as a Master' });
  await open(user, '/masters');
  await page.getByText('You qualify.').click();
  await optIn.click();
  await expect(page.getByText('My public profile')).toBeVisible();

  await optIn.click();
  await button(dialog(page), 'Leave the ranking').click();
  await expect(page.getByText('Days of record')).toBeVisible();
  expect(bodyOf(await user.get('/profile')).optedIn).toBe(false);
});
