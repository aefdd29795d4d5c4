import onDemand from '../components/ui/onDemand';
import { PUSHED, TABS } from './screens';

/** {Component, preload} by screen name. */
export const loadedScreens = Object.fromEntries(
  [...TABS, ...PUSHED].map(({ name, load }) => [name, onDemand(load)]),
);
