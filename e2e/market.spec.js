import { bodyOf } from '../backend/tests/support/index.js';
import { expect, test } from './support/index.js';

// Tall enough for the list to draw all 50 rows at once.
const WHOLE_LIST = { width: 390, height: 4200 };

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** The listed symbols, from the top down. The list reuses its rows, so the page's order is not it. */
const listed = (page) =>
  page
    .getByTestId(/^quote-/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid.replace('quote-', '')),
    );

const moved = (symbol, changePct, book) => ({
  symbol,
  prevClose: 100,
  last: 100 + changePct,
  ...book,
});

test('check 5: "Sell side" lists only tickers with more offered than bid', async ({
  page,
  api,
  open,
}) => {
  const ann = await api.newUser();
  const sellSide = async () =>
    bodyOf(await ann.get('/quotes'))
      .items.filter((quote) => quote.offerVol > quote.bidVol)
      .map((quote) => quote.symbol);
  await api.step({
    quotes: [
      moved('AOT', 0, { bidVol: 100, offerVol: 200 }),
      moved('BBL', 0, { bidVol: 200, offerVol: 200 }),
    ],
  });
  await page.setViewportSize(WHOLE_LIST);
  await open(ann, '/market');
  await expect(page.getByTestId(/^quote-/)).toHaveCount(50);

  await button(page, 'Sell side').click();
  await expect.poll(() => listed(page)).toEqual(await sellSide());
  expect(await listed(page)).toContain('AOT');

  await api.step({ quotes: [moved('AOT', 0, { bidVol: 300 }), moved('BBL', 0, { bidVol: 100 })] });
  await expect.poll(() => listed(page)).toEqual(await sellSide());
  expect(await listed(page)).not.toContain('AOT');
});

test('slider, sort, side and search combine, and rows stay put until sorted again', async ({
  page,
  api,
  open,
}) => {
  const bid = { bidVol: 900, offerVol: 100 };
  await api.step({
    quotes: [
      moved('KBANK', 12, bid),
      moved('KTB', 20, bid),
      moved('PTT', 15, bid),
      moved('SCB', 14, { bidVol: 0 }),
    ],
  });
  await open(await api.newUser(), '/market');
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('tab', { name: 'Gainers' }).click();
  await button(page, '% change').click();

  const [low, high] = await Promise.all(
    (await page.getByRole('slider').all()).map((thumb) => thumb.boundingBox()),
  );
  const [x, y] = [low.x + low.width / 2, low.y + low.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + ((high.x - low.x) * 25) / 28, y, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, '+10% to +30%')).toBeVisible();
  await expect.poll(() => listed(page)).toEqual(['KTB', 'PTT', 'SCB', 'KBANK']);

  await button(page, 'Buy side').click();
  await page.getByLabel('Search symbol or company').fill('ธนาคาร');
  await expect.poll(() => listed(page)).toEqual(['KTB', 'KBANK']);

  await api.step({ quotes: [moved('KBANK', 25)] });
  await expect(page.getByTestId('quote-KBANK')).toContainText('+25.00%');
  expect(await listed(page)).toEqual(['KTB', 'KBANK']);
  await button(page, 'Sort again').click();
  await expect.poll(() => listed(page)).toEqual(['KBANK', 'KTB']);

  await page.getByLabel('Search symbol or company').fill('nothing like it');
  await expect(page.getByText('No shares match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page.getByText('50 of 50 shares')).toBeVisible();
});

test('a starred share joins the watchlist, and a sector narrows the list', async ({
  page,
  api,
  open,
}) => {
  await open(await api.newUser(), '/market');
  await page.getByTestId('quote-AWC').click();
  await button(page, 'Add to watchlist').click();
  await expect(button(page, 'Remove from watchlist')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Watchlist').click();
  await expect.poll(() => listed(page)).toEqual(['AWC']);
  await button(page, 'Watchlist').click();
  await button(page, 'Sector').click();
  await page.getByRole('button', { name: /Health Care/ }).click();
  await expect.poll(() => listed(page)).toEqual(['BDMS', 'BH']);
});

test('Ticker Detail draws the user’s trading, and a tap on the depth opens a limit ticket', async ({
  page,
  api,
  open,
}) => {
  const ann = await api.newUser();
  const buy = async (terms) =>
    bodyOf(await ann.post('/orders', { symbol: 'CPF', side: 'buy', qty: 100, ...terms }));
  await open(ann, '/ticker/cpf');
  await expect(page.getByText('You hold no CPF shares.')).toBeVisible();

  await buy({ type: 'market' });
  await buy({ type: 'limit', limitPrice: 22 });
  await api.step({ quotes: [{ symbol: 'CPF', last: 22.5 }] });
  await api.step({ quotes: [{ symbol: 'CPF', last: 24 }] });
  await expect(page.getByTestId('position')).toContainText('+฿100.00');
  for (const level of [/Cost 23.00/, /22.00/]) {
    await expect(page.getByTestId('chart-level').filter({ hasText: level })).toBeVisible();
  }
  await expect(page.getByTestId('fill-buy')).toHaveCount(1);

  await page.getByRole('button', { name: /^Bid 23\.96/ }).click();
  await expect(page.getByLabel('Limit price', { exact: true })).toHaveValue('23.96');
  await expect(button(page, 'Place buy order')).toBeVisible();
});

test('the banner says since when prices are delayed, until they come again', async ({
  page,
  api,
  open,
}) => {
  await api.step({ at: '2027-01-11T03:20:00Z' });
  await api.step({ at: '2027-01-11T03:36:00Z', publish: false });
  await open(await api.newUser(), '/market');
  await expect(page.getByText('Prices delayed since 10:20')).toBeVisible();
  await api.step();
  await expect(page.getByText(/Prices delayed/)).toBeHidden();
});
