import { useEffect } from 'react';
import useOffline from '../../hooks/useOffline';
import { keepForOffline } from '../../services/webPage';
import { loadMotion } from '../ui/SlideIn';
import { PUSHED, TABS } from './screens';

const AFTER_FIRST_SCREEN_MS = 1500;

async function preload() {
  for (const load of [loadMotion, ...[...TABS, ...PUSHED].map((screen) => screen.load)])
    await load();
  await keepForOffline();
}

/** Once the first screen is up, fetches the others, so that they open at once and offline too. */
export default function usePreloadedScreens() {
  const offline = useOffline();
  useEffect(() => {
    if (offline) return undefined;
    const report = (error) => console.info('Some screens will load on first use', error);
    const timer = setTimeout(() => preload().catch(report), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [offline]);
}
