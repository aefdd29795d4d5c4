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
  await expect(rows(page)).toHaveText([
    /Quitter.*Too early to tell.*Inactive.*\+0\.90%.*vs index in 31 days/,
  ]);

  await open(master, '/masters');
  await expect(page.getByRole('button', { name: /^Your rank, #\d+ of 25/ })).toBeVisible();
  await goToTab(page, 'Profile');
  await button(page, 'Reset portfolio').click();
  await dialog(page)
    .getByRole('button', { name: /^Reset/ })
    .click();
  await expect(page.getByTestId('toast')).toContainText('Portfolio reset');
  await goToTab(page, 'Masters');
  await expect(page.getByTestId('index-row')).toBeInViewport();
  await expect(page.getByText('Become a Master')).not.toBeInViewport();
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

  await search(page, 'bot');
  await page.getByRole('tab', { name: '1Y' }).click();
  const { indexReturnPct } = bodyOf(await viewer.get('/masters?period=1Y'));
  await expect(page.getByTestId('index-row')).toContainText(Math.abs(indexReturnPct).toFixed(2));
  await page.getByText('Lowest drawdown').click();
  await page.getByText('Low risk').click();
  const calm = await ranked('sort=drawdown&risk=low&q=bot&period=1Y');
  await expect(rows(page)).toHaveCount(calm.length);
  await expectAccessible(page);

  await page.getByRole('button', { name: `Rank ${calm[0].rank}, ${calm[0].displayName}` }).click();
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

test('a bot’s mistake is named, and three Masters are compared', async ({ page, api, open }) => {
  const viewer = await api.newUser();
  const [bot] = bodyOf(await viewer.get('/masters?q=day trader')).items;
  const mistake = /Overtrading: .* Fees have cost it ฿[\d,]+/;
  await open(viewer, `/masters/${bot.id}`);
  await expect(page.getByText(mistake)).toBeInViewport();
  await expect(page.getByText('About 8 trades a day')).toBeInViewport();
  await button(page, 'Follow').click();
  await expect(dialog(page).getByText(mistake)).toBeVisible();
  await button(dialog(page), 'Close').last().click();

  await page.getByText('Compare with other Masters').click();
  for (const name of ['Good News Bot', 'Wide Net Bot']) {
    await page.getByText('Add a Master').click();
    await dialog(page).getByRole('textbox').fill(name);
    await expect(rows(dialog(page))).toHaveCount(1);
    await rows(dialog(page)).click();
  }
  await expect(page.getByText('Good News Bot + Wide Net Bot')).toBeVisible();
  await expect(page.getByText('Add a Master')).toBeHidden();
  await expectAccessible(page);
});

test('a bio is written, shared, reported and cleared', async ({ page, context, api, open }) => {
  const master = await newMaster(api);
  const path = `/masters/${master.id}`;
  const bio = '<b>Sure profit</b>, add my LINE';
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open(master, path);
  await page.getByText('Add a bio').click();
  await page.getByLabel('How do you trade?').fill(bio);
  await button(dialog(page), 'Close').last().click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Edit my bio')).toBeVisible();
  await expect(page.getByText(bio)).toBeVisible();

  await open(await api.newUser(), path);
  await button(page, 'Share').click();
  await expect(page.getByTestId('toast')).toContainText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(api.url + path);
  await button(page, 'Report this bio').click();
  await button(dialog(page), 'Report').click();
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();

  await open(api.admin, '/admin/reports');
  await expect(page.getByText(bio)).toBeVisible();
  await button(page, 'Clear').click();
  await button(dialog(page), 'Clear').click();
  await expect(page.getByText('Nothing is reported')).toBeVisible();
  expect(bodyOf(await master.get(path)).bio).toBe(null);
});
