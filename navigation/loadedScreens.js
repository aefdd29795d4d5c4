import onDemand from '../components/ui/onDemand';
import HomeScreen from '../screens/HomeScreen';
import { PUSHED, TABS } from './screens';

const later = [...TABS, ...PUSHED]
  .filter(({ name }) => name !== 'Home')
  .map(({ name }) => [
    name,
    onDemand(async () => ({ default: (await import('./laterScreens'))[name] })),
  ]);

/** {Component} by screen name. */
export const loadedScreens = { Home: { Component: HomeScreen }, ...Object.fromEntries(later) };

export const preloadScreens = () => Promise.all(later.map(([, screen]) => screen.preload()));
