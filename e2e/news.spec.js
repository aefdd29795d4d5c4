import { expect, expectAccessible, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('Market shows nine shares and the newest headline, which leads to my shares’ news and dates', async ({
  page,
  api,
  open,
}) => {
  const ann = await api.newUser();
  await ann.put('/watchlist/AOT');
  await open(ann, '/market');
  await expect(page.getByTestId('quote-BH')).toBeInViewport({ ratio: 1 });

  await api.step({ news: [{ kind: 'rumour', symbol: 'TU', tone: 'good' }] });
  await expect(page.getByTestId('latest-news')).toContainText(/Simulated.*TU/);
  await page.getByTestId('latest-news').click();
  await expect(page.getByTestId('news-item').first()).toContainText(/TU.*tends to fade/);

  await button(page, 'My shares').click();
  await expect(page.getByTestId('news-item').first()).toContainText('AOT');
  await expect(page.getByTestId('news-item').filter({ hasNotText: 'AOT' })).toHaveCount(0);
  await tab(page, 'Calendar').click();
  await expect(page.getByTestId('calendar-event').last()).toContainText(/AOT.*quarterly results/);
  await expectAccessible(page);

  await button(page, 'What differs at a real broker').click();
  await expect(page.getByText('Real patterns are much less dependable')).toBeVisible();
});

test('Ticker Detail says why a share moved, and its company follows its results', async ({
  page,
  api,
  open,
}) => {
  await api.step({ at: '2027-01-12T03:00:00Z' });
  await open(await api.newUser(), '/ticker/BH');
  await expect(page.getByTestId('cause-own')).toContainText('no news');

  await api.step({
    quotes: [{ symbol: 'BH', prevClose: 200, last: 212, volume: 10_350_000 }],
    news: [{ kind: 'results', symbol: 'BH', tone: 'good' }],
  });
  await expect(page.getByTestId('cause-own')).toContainText(/\+5\.\d\d%.*Simulated.*BH.*8%/);
  await expect(page.getByText('Volume 2.3× usual')).toBeVisible();

  await tab(page, 'Company').click();
  await expect(page.getByTestId('quarter')).toHaveCount(4);
  await expect(page.getByTestId('quarter').last()).toContainText(/\+8%.*Jan 2027/);
  await expectAccessible(page);
  await tab(page, 'News').click();
  await expect(page.getByTestId('news-item').first()).toContainText('creep higher');
  await button(page, 'All BH news').click();
  await expect(page.getByRole('heading', { name: 'BH news' })).toBeVisible();
});
