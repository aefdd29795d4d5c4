import { PUSHED, TABS } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: ['tamtrade://'],
  config: {
    // A link straight to a pushed screen still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PUSHED) },
  },
};
