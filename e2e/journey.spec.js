import { expect, goToTab, test } from './support/index.js';

test.use({ backendEnv: { DEMO_MASTERS: 'on' } });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const shown = (locator) => locator.filter({ visible: true });

test('a newcomer signs up, trades, follows a Master and gets the copy', async ({ page, api }) => {
  test.slow();
  await api.step({ quotes: [{ symbol: 'PTT', last: 35, prevClose: 35 }] });

  await test.step('create an account', async () => {
    await page.goto('/');
    await button(page, 'Sign in or create account').click();
    await page.getByRole('tab', { name: 'Create account' }).click();
    await field(page, 'Username').fill('newcomer');
    await field(page, 'Password').fill('my first portfolio');
    await button(page, 'Create account').click();
    await field(page, 'Display name').fill('Newcomer');
    await button(page, 'Start trading').click();
    await expect(page.getByTestId('nav')).toContainText('1,000,000');
  });

  await test.step('buy a share', async () => {
    await goToTab(page, 'Market');
    await page.getByRole('textbox', { name: 'Search symbol or company' }).fill('ptt');
    await page.getByTestId('quote-PTT').click();
    await button(page, 'Buy').click();
    await expect(page.getByTestId('ticket-net')).toContainText('3,550');
    await button(page, 'Place buy order').click();
    await expect(page.getByTestId('toast')).toContainText('Order placed: Buy 100 PTT');
    await api.step();
    await expect(page.getByTestId('position')).toContainText('100');
  });

  await test.step('set a conditional order', async () => {
    await button(page, 'Buy').click();
    await page.getByRole('tab', { name: 'Conditional' }).click();
    await field(page, 'Trigger price').fill('30');
    await field(page, 'Day volume').fill('1M');
    await button(page, 'Place buy order').click();
    await expect(page).toHaveURL(/\/ticker\/PTT$/);
    await button(page, 'Back').click();
    await goToTab(page, 'Home');
    await expect(page.getByTestId('cash')).toContainText('996,450');
    await expect(shown(page.getByTestId('order-row'))).toContainText('Waiting');
  });

  await test.step('follow a simulated Master', async () => {
    await goToTab(page, 'Masters');
    await page.getByRole('button', { name: /^Rank 4,.*Simulated/ }).click();
    await button(page, 'Follow').click();
    await expect(page.getByText(/trades copied/)).toBeVisible();
    await button(page, 'Start copying').click();
    await expect(button(page, 'Edit follow')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('hold what the Master holds, a tick later', async () => {
    await api.step();
    await goToTab(page, 'Home');
    await expect(shown(page.getByText(/copied from .* Bot/i)).first()).toBeVisible();
  });
});
