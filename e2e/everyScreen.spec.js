import { PUSHED, TABS } from '../navigation/screens.js';
import { expect, expectAccessible, test } from './support/index.js';
import { findLayoutProblems, followLink, settled } from './support/layout.js';
import { playScene, SCENE_ENV } from './support/scene.js';

// What a missing text, or a missing value in one, looks like on screen.
const RAW = /undefined|NaN|\[object|{{|\b[a-z]{3,}\.[a-zA-Z]{3,}/;

test.use({ backendEnv: SCENE_ENV, viewport: { width: 320, height: 1400 } });

const LARGE_TEXT = 1.4;
let scene;

for (const locale of ['en', 'th']) {
  test(`every screen passes axe in ${locale}, and fits 320 wide, with large text too`, async ({
    page,
    api,
    open,
  }) => {
    test.slow();
    const { user, paths } = (scene ??= await playScene(api));
    const names = [...TABS, ...PUSHED].map(({ name }) => name);
    expect(Object.keys(paths).sort()).toEqual(names.sort());

    await user.patch('/profile', { locale });
    await open(user);
    await settled(page);
    for (const [name, path] of Object.entries(paths)) {
      await followLink(page, path);
      await settled(page);
      expect(new URL(page.url()).pathname).toBe(path.split('?')[0]);
      expect.soft(await page.evaluate(findLayoutProblems), name).toEqual([]);
      expect
        .soft(await page.evaluate(findLayoutProblems, LARGE_TEXT), `${name}, large`)
        .toEqual([]);
      expect.soft(await page.getByRole('main').innerText(), name).not.toMatch(RAW);
      await expectAccessible(page, name);
    }
  });
}
