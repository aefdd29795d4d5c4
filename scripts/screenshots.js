// Takes the pictures in docs/screenshots/ from the built web app, on a throwaway backend.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { openAs, startApp } from '../e2e/support/app.js';
import { launchOptions, PHONE } from '../e2e/support/chromium.js';
import { settled } from '../e2e/support/layout.js';
import { playScene, SCENE_ENV } from '../e2e/support/scene.js';
import { ROOT } from './run.js';

const CHARTS_DRAWN_MS = 1000;
const PICTURES = [
  { file: 'home-th', screen: 'Home', locale: 'th' },
  { file: 'practice', screen: 'PracticeRoom' },
  { file: 'ticker', screen: 'TickerDetail' },
  { file: 'masters', screen: 'Masters' },
  { file: 'news', screen: 'News' },
  { file: 'ticket', screen: 'OrderTicket' },
  { file: 'performance', screen: 'Performance' },
  { file: 'alerts', screen: 'Alerts' },
];

const api = await startApp(SCENE_ENV);
const browser = await chromium.launch(launchOptions());
try {
  const { user, paths } = await playScene(api, { hours: 5 * 24 + 5, minutesApart: 5 });
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  for (const { file, screen, locale = 'en' } of PICTURES) {
    await user.patch('/profile', { locale });
    await openAs(page, api.url, user, paths[screen]);
    await settled(page);
    await page.waitForTimeout(CHARTS_DRAWN_MS);
    await page.screenshot({ path: path.join(ROOT, 'docs/screenshots', `${file}.png`) });
  }
} finally {
  await browser.close();
  await api.stop();
}
