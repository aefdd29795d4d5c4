import { readFile } from 'node:fs/promises';
import { newMaster } from '../backend/tests/masters/trading.js';
import { bodyOf } from '../backend/tests/support/index.js';
import { expect, expectAccessible, test } from './support/index.js';

const NOTE = '=งบดี น่าจะไปต่อ';

const quote = (api, symbol, last, more) =>
  api.step({ quotes: [{ symbol, last, prevClose: last }], ...more });
const order = async (user, side, qty, symbol, terms) =>
  bodyOf(await user.post('/orders', { symbol, side, qty, type: 'market', ...terms }));

/** Stopped out of DELTA, half out of PTT at a gain, and holding a Master's AOT past its XD day. */
async function traderWithRecord(api) {
  const [user, master] = [await api.newUser(), await newMaster(api, { profits: [9000] })];
  const settings = { mode: 'auto', allocationPct: 10, perTradeCapThb: 60_000 };
  bodyOf(await user.post('/follows', { masterId: master.id, ...settings }));
  for (const [symbol, last] of Object.entries({ DELTA: 200, PTT: 40, AOT: 60 }))
    await quote(api, symbol, last);
  await order(user, 'buy', 300, 'DELTA', { stopLoss: 190 });
  await order(user, 'buy', 1000, 'PTT');
  await order(master, 'buy', 1000, 'AOT');
  await api.step();
  await quote(api, 'DELTA', 185);
  await order(user, 'sell', 500, 'PTT', { note: NOTE });
  await quote(api, 'PTT', 44, { dividends: [{ symbol: 'AOT', perShare: 1.5 }] });
  await quote(api, 'DELTA', 175);
  return { user, master };
}

test('My performance says how the user did, and where that came from', async ({
  page,
  api,
  open,
}) => {
  const { user, master } = await traderWithRecord(api);
  await open(user, '/performance');
  await expect(page.getByTestId('performance-headline')).toContainText('+฿611.66');
  await expect(page.getByText(/^Your stops saved ฿3,000/)).toBeVisible();
  await expect(page.getByTestId('performance-dividends')).toContainText('+฿1,500.00');
  await expect(page.getByText(`${master.displayName}Copying+฿1,405.80`)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Dividends' }).click();
  await expect(page.getByText('฿1.50 on each of 1,000 shares', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Sales' }).click();
  await expect(page.getByText(NOTE)).toBeVisible();
  await page.getByRole('button', { name: /^DELTA Stop-loss −฿4,681\.34/ }).click();
  await expect(page).toHaveURL(/\/orders\//);
});

test('the export is a file that Excel reads as Thai text, and outlives a reset', async ({
  page,
  api,
  open,
}) => {
  const { user } = await traderWithRecord(api);
  await user.post('/portfolio/reset');
  await open(user, '/performance');
  await expect(page.getByText('No results yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Sales' }).click();
  await expect(page.getByText('Before the reset')).toHaveCount(2);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export all fills/ }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFat,/);
  expect(csv).toContain(`,'${NOTE},`);
});
