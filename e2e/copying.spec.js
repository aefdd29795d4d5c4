import { bodyOf } from '../backend/tests/support/index.js';
import { makeMaster } from '../backend/tests/support/makeMaster.js';
import { openAs } from './support/app.js';
import { expect, expectAccessible, test } from './support/index.js';

const quote = (api, last = 40) => api.step({ quotes: [{ symbol: 'PTT', last, prevClose: 40 }] });
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A Master, and a user with 100,000 baht who follows them if `settings` are given. */
async function meet(api, settings) {
  const [master, user] = [await api.newUser(), await api.newUser({ startCash: 100_000 })];
  await makeMaster(api, master);
  await quote(api);
  const terms = { masterId: master.id, allocationPct: 10, perTradeCapThb: 100_000, ...settings };
  const follow = settings && bodyOf(await user.post('/follows', terms));

  async function masterOrders(side, qty, more) {
    bodyOf(await master.post('/orders', { symbol: 'PTT', side, qty, type: 'market', ...more }));
    await quote(api);
  }
  return { master, user, follow, masterOrders };
}

test('check 6: a Master buys in one browser, and the Follower copies it in another', async ({
  page,
  browser,
  api,
  open,
}) => {
  const { master, user } = await meet(api);
  await open(user, `/masters/${master.id}`);
  await button(page, 'Follow').click();
  await page.getByRole('tab', { name: 'Alert only' }).click();
  await button(page, 'Start following').click();
  await expect(page.getByTestId('toast')).toContainText('You now follow');
  await page.goto('/');

  const mastersPage = await browser.newPage();
  await openAs(mastersPage, api.url, master, '/ticket/PTT?side=buy&qty=1000');
  await button(mastersPage, 'Place buy order').click();
  await expect(mastersPage.getByTestId('toast')).toContainText('Order placed');
  await quote(api);

  await expect(page.getByTestId('alert-bell')).toContainText('1');
  await expect(page.getByTestId('latest-alert')).toContainText('bought 1,000 PTT at ฿40.00');
  await page.getByTestId('alert-bell').click();
  await expect(page.getByTestId('alert')).toContainText(/1[45]m left/);
  await expectAccessible(page);
  await button(page, 'Copy now').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('200');
  await button(page, 'Place buy order').click();
  await expect(page.getByText('Order placed: Buy 200 PTT')).toBeVisible();
  await quote(api, 40.1);

  await page.goto('/alerts');
  await expect(page.getByTestId('alert')).toContainText('You bought 200 at ฿40.10');
  await mastersPage.goto(`${api.url}/followers`);
  await expect(mastersPage.getByTestId('follower-count')).toHaveText('1');
  await mastersPage.close();
});

test('check 7: auto-copy with 10% of 100,000 buys 200 at 40', async ({ page, api, open }) => {
  const { master, user, masterOrders } = await meet(api);
  await open(user, `/masters/${master.id}`);
  await button(page, 'Follow').click();
  await page.getByLabel('Allocation of cash').fill('150');
  await page.getByLabel('Per-trade cap').fill('๕๐,๐๐๐');
  await button(page, 'Start copying').click();
  await expect(page.getByText('The allocation must be a whole number from 1 to 100')).toBeVisible();
  await page.getByLabel('Allocation of cash').fill('10');
  await expect(page.getByText('the next buy is up to ฿10,000')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start copying').click();
  await button(page, 'My copies').click();
  await expect(page.getByText('10% of cash a trade, up to ฿50,000')).toBeVisible();

  await masterOrders('buy', 1000);
  await expect(page.getByTestId('alert')).toContainText('Your order for 200 shares is waiting');
  await quote(api);
  await expect(page.getByTestId('alert')).toContainText('You bought 200 at ฿40.00');
  await expect(page.getByTestId('copy-profit')).toContainText('−฿50.00');
  await expectAccessible(page);
});

test('check 8: a copy that is too small says so, and can be dismissed', async ({
  page,
  api,
  open,
}) => {
  const { user, masterOrders } = await meet(api, { mode: 'auto', allocationPct: 1 });
  await open(user, '/alerts');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await masterOrders('buy', 1000);
  await expect(page.getByTestId('alert')).toContainText('too small');
  expect(bodyOf(await user.get('/orders')).items).toEqual([]);

  await button(page, 'Dismiss').click();
  await expect(page.getByTestId('alert')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Trades' }).click();
  await expect(page.getByTestId('alert')).toContainText('Dismissed');
});

test("a Master's unfilled order opens as the same order, scaled", async ({ page, api, open }) => {
  const { user, masterOrders } = await meet(api, { mode: 'alert' });
  await open(user, '/alerts');
  await masterOrders('buy', 5000, { type: 'limit', limitPrice: 32 });
  await expect(page.getByTestId('pending-order')).toContainText('Not yet filled');
  await button(page, 'Place the same order').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('300');
  await expect(page.getByRole('textbox', { name: 'Limit price' })).toHaveValue('32.00');
});

test('a follow is edited, paused, resumed and ended with a sale', async ({ page, api, open }) => {
  const { user, masterOrders } = await meet(api, { mode: 'auto' });
  await masterOrders('buy', 1000);
  await quote(api);
  await open(user, '/follows');
  await page.getByRole('button', { name: /Profit/ }).click();

  await button(page, 'Edit').click();
  await button(page, 'Protections').click();
  await page.getByRole('textbox', { name: 'Loss limit' }).fill('10');
  await button(page, 'Save').click();
  await expect(page.getByText('This follow has already lost 50.00 THB')).toBeVisible();
  await page.getByRole('textbox', { name: 'Loss limit' }).fill('2,000');
  await button(page, 'Save').click();
  await expect(page.getByText('฿50 of ฿2,000')).toBeVisible();

  await button(page, 'Pause').click();
  await expect(page.getByText('nothing is copied')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Unfollow').click();
  await button(page, 'Sell them').click();
  await expect(page.getByText('You follow nobody yet')).toBeVisible();
  await quote(api);
  expect(bodyOf(await user.get('/portfolio')).positions).toEqual([]);

  await page.goto('/alerts');
  await page.getByRole('tab', { name: 'Pending' }).click();
  await expect(page.getByText('Follow a Master to get alerts')).toBeVisible();
});

test('an amount matches the portfolio, gives funds back and stays as a past follow', async ({
  page,
  api,
  open,
}) => {
  const { master, user, masterOrders } = await meet(api);
  await masterOrders('buy', 20_000);
  await open(user, `/masters/${master.id}`);
  await button(page, 'Follow').click();
  await expect(page.getByRole('switch', { name: 'Start with their holdings' })).toBeChecked();
  await page.getByRole('tab', { name: 'Match their portfolio' }).click();
  await button(page, 'Start copying').click();
  await expect(page.getByText('Not enough cash')).toBeVisible();
  await page.getByRole('textbox', { name: 'Match their portfolio with' }).fill('๕๐,๐๐๐');
  await button(page, 'Start copying').click();
  await button(page, 'My copies').click();
  await quote(api);
  await quote(api, 44);
  await expect(page.getByTestId('copy-profit')).toContainText('+7.87%');
  await button(page, 'Why you differ from the Master').click();
  await expect(page.getByTestId('gap-feesPct')).toContainText('−0.13%');
  await expectAccessible(page);

  await button(page, 'Add or take out funds').click();
  await page.getByRole('tab', { name: 'Take out' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('30,000');
  await expect(page.getByText('a part of every holding is sold')).toBeVisible();
  await button(page, 'Take out').click();
  await expect(page.getByText('Shares are being sold')).toBeVisible();
  await quote(api, 44);
  expect(bodyOf(await user.get('/portfolio')).availableCash).toBe(80_000);

  await button(page, 'Unfollow').click();
  await button(page, 'Keep the shares').click();
  await expect(button(page, 'Follow')).toBeVisible();
  await page.goto('/follows');
  await expect(page.getByTestId('copy-profit')).toContainText('+฿3,887.20');
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByRole('button', { name: /Profit/ }).click();
  await expect(page.getByText('You unfollowed on')).toBeVisible();
});

test("an alert-only follow opens on the Master's holdings, to buy the same", async ({
  page,
  api,
  open,
}) => {
  const { master, user, masterOrders } = await meet(api);
  await masterOrders('buy', 5000);
  await open(user, `/masters/${master.id}`);
  await button(page, 'Follow').click();
  await page.getByRole('tab', { name: 'Alert only' }).click();
  await button(page, 'Start following').click();
  await button(page, 'Buy the same').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('200');
  await button(page, 'Place buy order').click();
  await expect(page.getByText('Order placed: Buy 200 PTT')).toBeVisible();
  await quote(api);
  expect(bodyOf(await user.get('/follows')).items[0].holdings[0].qty).toBe(200);
});

test('the sheet opens fresh, asks before dropping text and sends only changes', async ({
  page,
  api,
  open,
}) => {
  const { user, follow } = await meet(api, { mode: 'auto' });
  const path = `/follows/${follow.id}`;
  const allocation = page.getByLabel('Allocation of cash');
  await open(user, path);
  await button(page, 'Edit').click();
  await allocation.fill('55');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await button(page, 'Edit').click();
  await expect(allocation).toHaveValue('10');

  bodyOf(await user.patch(path, { lossLimitThb: 3000 }));
  await allocation.fill('20');
  await button(page, 'Save').click();
  await expect(page.getByText('20% of cash a trade')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Loss limit' })).toHaveValue('3,000');
});

test('a card says what became of its copy, and advises only what still applies', async ({
  page,
  api,
  open,
}) => {
  const { user, follow, masterOrders } = await meet(api, { mode: 'auto', maxPriceMovePct: 1 });
  const change = async (fields) => bodyOf(await user.patch(`/follows/${follow.id}`, fields));
  const card = (text) => page.getByTestId('alert').filter({ hasText: text });
  await open(user, '/alerts');
  await masterOrders('buy', 100, { note: 'Cheap after results' });
  await quote(api, 42);
  await expect(card('Cheap after results')).toContainText('Not filled');

  await change({ paused: true });
  await masterOrders('buy', 200);
  await expect(card('Not copied: paused')).toContainText('Resume the follow');
  await change({ paused: false, budgetThb: 1000 });
  await expect(card('Not copied: paused')).not.toContainText('Resume the follow');
  await button(page, 'Copy now').click();
  await expect(page.getByText(/budget.*1,000/)).toBeVisible();
});

test('an alert past the newest 50 can be dismissed', async ({ page, api, open }) => {
  const { master, user, masterOrders } = await meet(api, { mode: 'alert' });
  await masterOrders('buy', 700);
  const order = { symbol: 'PTT', side: 'buy', qty: 100, type: 'market' };
  await Promise.all(Array.from({ length: 50 }, () => master.post('/orders', order)));
  await quote(api);
  await open(user, '/alerts');
  const oldest = page.getByTestId('alert').filter({ hasText: 'Bought 700' });
  await page.getByTestId('alert').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(oldest).toBeVisible({ timeout: 500 });
  }).toPass();
  await button(oldest, 'Dismiss').click();
  await expect(oldest).toHaveCount(0);
});

test('"Copy now" pays from the cash that the follow has set aside', async ({ page, api, open }) => {
  const all = { amountThb: 100_000, allocationPct: undefined, perTradeCapThb: undefined };
  const { user, follow, masterOrders } = await meet(api, { mode: 'auto', ...all });
  bodyOf(await user.patch(`/follows/${follow.id}`, { paused: true }));
  await masterOrders('buy', 5000);
  await open(user, '/alerts');
  await button(page, 'Copy now').click();
  await button(page, 'Place buy order').click();
  await expect(page.getByText('Order placed: Buy 500 PTT')).toBeVisible();
});
