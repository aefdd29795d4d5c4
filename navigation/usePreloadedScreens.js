import { useEffect } from 'react';
import useOffline from '../hooks/useOffline';
import { keepForOffline } from '../services/webPage';
import { motion } from '../components/ui/SlideIn';
import { preloadScreens } from './loadedScreens';

const AFTER_FIRST_SCREEN_MS = 1500;
const report = (error) => console.info('Some screens will load on first use', error);

async function preloadTheRest() {
  await preloadScreens();
  await motion.preload();
  await keepForOffline();
}

/** Fetches the other screens once one is up, so that all open at once, offline too. */
export default function usePreloadedScreens(firstScreenUp) {
  const offline = useOffline();

  useEffect(() => {
    if (offline || !firstScreenUp) return undefined;
    const timer = setTimeout(() => preloadTheRest().catch(report), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [offline, firstScreenUp]);
}
