import { loadConfig } from '../../backend/config/settings.js';
import { startTestBackend } from '../../backend/tests/support/index.js';

/** The test backend, serving the built web app too. */
export const startApp = (env) =>
  startTestBackend({ env: { WEB_DIR: loadConfig().webDir, ...env } });

/** Opens a screen as `user`, with the token that signing in would have stored. */
export async function openAs(page, url, user, path = '/') {
  // Storage needs a page of the app's origin, and an icon is the lightest.
  await page.goto(`${url}/icons/maskable-512.png`);
  await page.evaluate((token) => {
    localStorage.clear();
    localStorage.setItem('tamtrade.token', token);
  }, user.token);
  await page.goto(url + path);
}
