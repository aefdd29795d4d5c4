import { expect, expectAccessible, test } from './support/index.js';
import { findLayoutProblems } from './support/layout.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const clockOf = (page) => page.getByTestId('practice-clock');
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function setSpeed(page, speed) {
  await button(page, 'Speed').click();
  await button(page, speed).click();
}

async function openTicket(page) {
  await page.getByRole('tab', { name: 'Market' }).click();
  await shown(page, 'quote-AOT').click();
  await button(page, 'Buy').click();
}

/** The API's requests from here on, as 'GET /path'. */
function requestsOf(page) {
  const sent = [];
  page.on('request', (request) => {
    const [, path] = new URL(request.url()).pathname.split('/api');
    if (path) sent.push(`${request.method()} ${path}`);
  });
  return sent;
}

test('a newcomer goes from sign-up to a triggered stop-loss and its debrief', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Sign in or create account').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab', { name: 'Create account' }).click();
  await sheet.getByLabel('Username').fill('newcomer');
  await sheet.getByLabel('Password', { exact: true }).fill('a long secret');
  await button(sheet, 'Create account').click();
  await page.getByLabel('Display name').fill('Newcomer');
  await button(page, 'Start trading').click();
  await page.getByTestId('first-step-practise').click();

  const sent = requestsOf(page);
  await expect(page.getByTestId(/^lesson-/)).toHaveCount(8);
  await page.getByTestId('lesson-stop-loss').click();
  for (const symbol of ['GULF', 'TOP']) {
    await expect(page.getByTestId(`spot-protect-${symbol}`)).toBeInViewport();
    await page.getByTestId(`protect-${symbol}`).click();
    await expect(page.getByTestId('paused-for')).toContainText(
      `Stop-loss: Sell 3,000 ${symbol} filled`,
      { timeout: 30_000 },
    );
    await button(page, 'Continue').click();
  }
  const debrief = page.getByTestId('debrief');
  await expect(debrief).toContainText('Well decided!', { timeout: 30_000 });
  await expect(debrief).toContainText(/You lost ฿[\d,]+ less than by doing nothing/);
  await expectAccessible(page);

  await button(page, 'On to the live market').click();
  await expect(page).toHaveURL('/market');
  await expect(page.getByTestId('practice-bar')).toHaveCount(0);
  await expect
    .poll(() => sent.filter((line) => !line.startsWith('GET')))
    .toEqual(['PUT /practice/lessons/stop-loss']);
  const stored = await page.evaluate(() => ({ ...localStorage, 'tamtrade.preferences': '' }));
  expect(JSON.stringify(stored), 'the offline cache').not.toContain('00000000-0000-7000');

  // As on another device.
  await page.evaluate(() => localStorage.removeItem('tamtrade.preferences'));
  await page.goto('/');
  await expect(page.getByTestId('nav')).toContainText('1,000,000.00');
  await expect(page.getByTestId('first-step-trade')).toBeVisible();
  await expect(page.getByTestId('first-step-practise')).toHaveCount(0);
  await page.goto('/practice');
  await expect(page.getByTestId('lesson-stop-loss')).toContainText('Passed');
});

test('free play runs, waits for a ticket, and resumes after a restart', async ({
  api,
  page,
  open,
}) => {
  const user = await api.newUser();
  await open(user, '/practice');
  const sent = requestsOf(page);
  await page.getByTestId('free-play').click();
  await expect(clockOf(page)).toContainText('Day 1/20');
  await expect(clockOf(page)).not.toContainText('10:00');

  await openTicket(page);
  await expect(button(page, 'Play')).toBeDisabled();
  await expect(page.getByTestId('practice-bar')).toBeInViewport();
  await button(page, 'Place buy order').click();
  await button(page, 'Skip to the next news or fill').click();
  await expect(page.getByTestId('paused-for')).toBeVisible();
  const pausedAt = await clockOf(page).textContent();

  await page.reload();
  await expect(clockOf(page)).toHaveText(pausedAt);
  await button(page, 'Leave the practice room').click();
  await page.getByText('Resume: Rising market · 1 month').click();
  await expect(shown(page, 'protect-AOT')).toBeVisible();
  await expect(clockOf(page)).toHaveText(pausedAt);
  await expectAccessible(page);

  expect(sent.filter((line) => !line.startsWith('GET'))).toEqual([]);
  expect((await user.get('/orders')).body.items).toEqual([]);
  expect((await user.get('/profile')).body.points).toBe(0);
});

test('a friend’s code gives the same market, and a mistyped one is refused', async ({
  api,
  page,
  open,
}) => {
  await open(await api.newUser(), '/practice');
  await button(page, 'Other markets').click();
  await button(page, 'Wild market').click();
  await button(page, '1 week').click();
  await button(page, 'Start').click();
  await setSpeed(page, 'Jump to the end');
  const index = await page.getByTestId('result-index').textContent();
  const code = await page.getByTestId('practice-code').textContent();

  await open(await api.newUser(), '/practice');
  await button(page, 'Other markets').click();
  const field = page.getByLabel('Or a friend’s code or link');
  await field.fill(code.slice(0, -1));
  await button(page, 'Start').click();
  await expect(page.getByText('No market has that code')).toBeVisible();
  await field.fill(` ${code.toLowerCase()}`);
  await button(page, 'Start').click();
  await setSpeed(page, 'Jump to the end');
  await expect(page.getByTestId('result-index')).toHaveText(index, { timeout: 30_000 });
});

test('a lesson is played offline on a small phone, and kept on reconnecting', async ({
  api,
  page,
  context,
  open,
}) => {
  const user = await api.newUser({ locale: 'th' });
  await page.setViewportSize({ width: 320, height: 640 });
  await open(user, '/practice');
  await page.getByTestId('free-play').waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  await page.getByTestId('lesson-limit-order').click();
  await expect(page.getByTestId('spot-ticker-buy')).toBeInViewport();
  expect(await page.evaluate(findLayoutProblems)).toEqual([]);
  await page.getByTestId('coach-fill').click();
  await expect(page.getByTestId('spot-ticket-limitPrice')).toBeVisible();
  await button(page, 'ส่งคำสั่งซื้อ').click();
  await page.getByTestId('paused-for').waitFor();
  await button(page, 'ความเร็ว').click();
  await button(page, 'ข้ามไปจนจบ').click();
  await expect(page.getByTestId('debrief')).toContainText('ตัดสินใจได้ดีมาก');
  expect(await page.evaluate(findLayoutProblems)).toEqual([]);

  const lessons = async () => (await user.get('/profile')).body.lessons;
  expect(await lessons()).toEqual({});
  await context.setOffline(false);
  await expect.poll(lessons, { timeout: 30_000 }).toEqual({ 'limit-order': 'passed' });
});

test('a real order’s notice reaches the room, and leads to the real feed', async ({
  api,
  page,
  open,
}) => {
  const user = await api.newUser();
  await user.post('/orders', {
    symbol: 'PTT',
    side: 'buy',
    type: 'limit',
    qty: 100,
    limitPrice: 39,
  });
  await open(user, '/practice/first-trade');
  await expect(page.getByTestId('spot-ticker-buy')).toBeVisible();
  await api.step({ quotes: [{ symbol: 'PTT', last: 39 }] });

  await expect(page.getByTestId('real-alerts')).toContainText('1 new alert in your real portfolio');
  await button(page, 'Go there').click();
  await expect(page).toHaveURL('/alerts');
  await expect(page.getByTestId('practice-bar')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByTestId('coach')).toContainText('lots of 100');
});
