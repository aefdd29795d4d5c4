import { bodyOf } from '../backend/tests/support/index.js';
import { corruptModel, stepToNextRun } from '../backend/tests/support/strategies.js';
import { expect, expectAccessible, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function startStrategy(page, name, tickers) {
  await button(page, 'New strategy').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Tickers').fill(tickers);
}

test('a rule strategy is created, switched off and deleted', async ({ page, api, open }) => {
  const ann = await api.newUser();
  await open(ann, '/strategies');
  await expect(page.getByText('No strategies yet')).toBeVisible();

  await startStrategy(page, 'Golden cross', 'ptt, aot\nnope');
  await button(page, 'Average cross').click();
  await page.getByLabel('Maximum position for each ticker').fill('฿25,000');
  await button(page, 'Save').click();
  await expect(page.getByText('There is no ticker NOPE in this market')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').last().click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Tickers').fill('ptt, aot\nPTT');
  await button(page, 'Save').click();
  const card = page.getByTestId('strategy-card');
  await expect(card).toContainText(/SMA 10 crosses SMA 30.*PTT, AOT.*฿25,000.*Not run yet/);

  await stepToNextRun(api);
  await card.getByRole('switch').click();
  await expect(card).toContainText(/Off.*Last run/);
  await expectAccessible(page);

  await button(page, 'Edit Golden cross').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete “Golden cross”?')).toBeVisible();
  expect(bodyOf(await ann.get('/strategies')).items).toHaveLength(1);
  await button(page, 'Delete').last().click();
  await expect(page.getByText('No strategies yet')).toBeVisible();
});

test('check 11: a strategy whose model fails 3 times is disabled and its owner notified', async ({
  page,
  api,
  open,
}) => {
  await open(await api.newUser(), '/strategies');
  await startStrategy(page, 'Robot', 'KBANK');
  await page.getByRole('tab', { name: 'AI model' }).click();
  const network = page.getByRole('radio', { name: /GRU network/ });
  await expect(network).toContainText(/%Accuracy.*%Guessing one way.*%Reaches 0.55/, {
    timeout: 30_000,
  });
  await network.click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  const card = page.getByTestId('strategy-card');
  await expect(card.getByRole('switch')).toBeChecked();

  await corruptModel(api, 'gru-1');
  for (let run = 0; run < 3; run += 1) await stepToNextRun(api);

  await page.reload();
  await expect(card).toContainText('Switched off after 3 errors in a row');
  await expect(card.getByRole('switch')).not.toBeChecked();
  await page.goto('/alerts');
  await expect(page.getByText('Your strategy “Robot” was switched off').first()).toBeVisible();
});
