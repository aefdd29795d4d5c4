import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { openAs, startApp } from './app.js';

export { expect };

// Chromium itself logs each refusal by the API, and each request made with the network off.
const BROWSER_NOTICE =
  /^Failed to load resource: (the server responded with a status of (4|503)|net::ERR_)/;

function isExpected(message) {
  const text = message.text();
  if (/^WebSocket connection to .*\/api\/live' failed/.test(text)) return true;
  if (!BROWSER_NOTICE.test(text)) return false;
  return text.includes('net::ERR_') || message.location().url.includes('/api/');
}

export const test = base.extend({
  /** Settings for this file's backend: `test.use({ backendEnv: { DEMO_MASTERS: 'on' } })`. */
  backendEnv: [{}, { option: true }],

  backends: [
    // Playwright reads a fixture's dependencies from this pattern, so it must be there.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const running = {};
      await provide(running);
      await running.api?.stop();
    },
    { scope: 'worker' },
  ],

  /** The real backend with a scripted market, new for each file. */
  async api({ backends, backendEnv }, provide, { file }) {
    const key = JSON.stringify([file, backendEnv]);
    if (backends.key !== key) {
      await backends.api?.stop();
      Object.assign(backends, { key: null, api: null });
      Object.assign(backends, { key, api: await startApp(backendEnv) });
    }
    await provide(backends.api);
  },

  baseURL: ({ api }, provide) => provide(api.url),

  /** `await open(user, '/market')` shows a screen, signed in. */
  open: ({ page, api }, provide) => provide((user, path) => openAs(page, api.url, user, path)),

  cleanConsole: [
    async ({ context }, provide) => {
      const complaints = [];
      context.on('weberror', (failure) => complaints.push(failure.error().stack));
      context.on('console', (message) => {
        const loud = ['error', 'warning'].includes(message.type());
        if (loud && !isExpected(message)) complaints.push(message.text());
      });
      await provide();
      expect(complaints, 'the browser console').toEqual([]);
    },
    { auto: true },
  ],
});

export const goToTab = (page, name) =>
  page.getByTestId('tab-bar').getByRole('tab', { name }).click();

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page, screen = page.url()) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
    );
  expect.soft(problems, `axe on ${screen}`).toEqual([]);
}
