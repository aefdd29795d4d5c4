import { ROOM_PUSHED, ROOM_TABS } from './roomScreens';
import { PUSHED, TABS } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const stackOf = (tabs, pushed) => ({
  // A link straight to a pushed screen still has the tabs to go back to.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(pushed) },
});

const config = stackOf(TABS, PUSHED);
// The room has the same screens again, under its own address.
config.screens.PracticeRoom = {
  path: config.screens.PracticeRoom,
  ...stackOf(ROOM_TABS, [...ROOM_PUSHED, { name: 'Elsewhere', path: 'elsewhere' }]),
};

export const linking = { prefixes: ['tamtrade://'], config };
