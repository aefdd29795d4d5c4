import { tournamentSteps } from '../backend/tests/support/tournaments.js';
import { expect, expectAccessible, test } from './support/index.js';

test('check 9: a weekly tournament on win rate scores 3 wins out of 4 as 75%', async ({
  page,
  api,
  open,
}) => {
  const { create, winThreeOfFour } = tournamentSteps(api);
  const ann = await api.newUser();
  await open(ann, '/tournaments');
  await expect(page.getByText('No tournaments running')).toBeVisible();

  const cup = await create({ name: 'Sharp Shooters', metric: 'winRate' });
  await page.reload();
  await page.getByRole('button', { name: 'Sharp Shooters', exact: true }).click();
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  const ownPlace = page.getByTestId('own-place');
  await expect(ownPlace).toContainText('Sell some shares to get a rank');

  await winThreeOfFour(ann);
  await expect(ownPlace).toContainText('75.00%');
  await expect(ownPlace).toContainText('#1 of 1');
  await expectAccessible(page);

  await api.step({ at: cup.endAt });
  await open(ann, `/tournaments/${cup.id}`);
  await expect(ownPlace).toContainText('You won 100 points');
  await open(ann, '/points');
  await expect(page.getByTestId('points-balance')).toHaveText('105');
  await expect(page.getByText(/^Rank 1 · /)).toBeVisible();
});

test('a long leaderboard loads its next page on scrolling', async ({ page, api, open }) => {
  const { create, join, newUsers } = tournamentSteps(api);
  const users = await newUsers(55);
  const cup = await create();
  await join(cup, ...users);
  await open(users[0], `/tournaments/${cup.id}`);
  await page.getByText('Leaderboard (55)').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(users.at(-1).displayName)).toBeInViewport({ timeout: 300 });
  }).toPass();
});
