import { bodyOf } from '../backend/tests/support/client.js';
import { expect, test } from './support/index.js';

/** Plays a touch: `path` lists where each finger is at each moment. */
async function touch(page, path, whileDown) {
  const browser = await page.context().newCDPSession(page);
  for (const [step, fingers] of path.entries()) {
    const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
    await browser.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  const seen = await whileDown?.();
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return seen;
}

test('1D is measured from the previous close, and 1Y reads the touched day’s own prices', async ({
  page,
  api,
  open,
}) => {
  const user = await api.newUser();
  await api.step({ quotes: [{ symbol: 'PTT', last: 38, prevClose: 40 }] });
  await api.step({ quotes: [{ symbol: 'PTT', last: 39, prevClose: 40 }] });
  await open(user, '/ticker/PTT');
  const readout = page.getByTestId('chart-readout');
  await expect(readout).toContainText('−2.50%');
  await expect(page.getByTestId('chart-level')).toHaveText('Previous close 40.00');

  await page.getByRole('tab', { name: '1Y' }).click();
  const { x, y } = await page.getByRole('img', { name: /PTT over 1Y/ }).boundingBox();
  const { items } = bodyOf(await user.get('/quotes/PTT/candles?range=1Y'));
  for (const across of [60, 141, 222]) {
    const text = await touch(page, [[[x + across, y + 100]]], async () => {
      await expect(readout).toContainText('202');
      return readout.innerText();
    });
    const date = new Date(`${text.split('\n')[0]} UTC`).toISOString().slice(0, 10);
    expect(text).toContain(`C ${items.find(({ at }) => at.startsWith(date)).close.toFixed(2)}`);
    await expect(readout).toContainText('Touch');
  }
});

test('the full-screen chart pans, pinches and shows indicators', async ({ page, api, open }) => {
  await open(await api.newUser(), '/ticker/AOT');
  await page.getByRole('tab', { name: '1Y' }).click();
  await page.getByRole('button', { name: 'Full screen' }).click();
  for (const [name, line] of [
    ['SMA 20', 'sma'],
    ['RSI 14', 'rsi'],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByTestId(`study-${line}`)).toBeVisible();
  }

  const readout = page.getByTestId('chart-readout').last();
  async function dayAt(x) {
    const before = await readout.innerText();
    await page.touchscreen.tap(x, 400);
    await expect(readout).not.toHaveText(before, { useInnerText: true });
    return Date.parse((await readout.innerText()).split('\n')[0]) / 86_400_000;
  }
  const [left, right] = [await dayAt(100), await dayAt(250)];
  await touch(
    page,
    [100, 150, 200, 250].map((x) => [[x, 400]]),
  );
  expect(await dayAt(250)).toBe(left);

  await touch(
    page,
    [30, 60, 90].map((gap) => [
      [175 - gap, 400],
      [175 + gap, 400],
    ]),
  );
  const span = Math.abs((await dayAt(100)) - (await dayAt(250)));
  expect(Math.abs(span - (right - left) / 3)).toBeLessThan(2);
});

test('an order’s line is named by its kind, and moves only once confirmed', async ({
  page,
  api,
  open,
}) => {
  const user = await api.newUser();
  await api.step({ quotes: [{ symbol: 'CPALL', last: 40, prevClose: 40 }] });
  const buy = { symbol: 'CPALL', side: 'buy', type: 'market', qty: 100 };
  bodyOf(await user.post('/orders', { ...buy, stopLoss: 39.9, takeProfit: 40.1 }));
  await api.step();
  const stopLoss = async () => bodyOf(await user.get('/orders?status=waiting')).items[0].stopLoss;
  await open(user, '/ticker/CPALL');
  const labels = page.getByTestId('chart-level');
  await expect(labels).toHaveText([
    /Cost/,
    /Take-profit 40.10/,
    /Previous close/,
    /Stop-loss 39.90/,
  ]);
  const boxes = await Promise.all((await labels.all()).map((label) => label.boundingBox()));
  boxes
    .slice(1)
    .forEach(({ y }, above) =>
      expect(y + 0.1).toBeGreaterThan(boxes[above].y + boxes[above].height),
    );

  const { x, y } = boxes.at(-1);
  const dragDown = () =>
    touch(
      page,
      [10, 20, 40].map((down) => [[x + 30, y + down]]),
    );
  await dragDown();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await stopLoss()).toBe(39.9);

  await dragDown();
  const question = await page
    .getByRole('heading', { name: /Stop-loss: move from 39.90/ })
    .innerText();
  await page.getByRole('button', { name: 'Move order' }).click();
  const [, price] = question.match(/to ([\d.]+)/);
  await expect(labels.last()).toContainText(price);
  expect(await stopLoss()).toBe(Number(price));
});
