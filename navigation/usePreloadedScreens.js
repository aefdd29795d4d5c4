import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import useOffline from '../hooks/useOffline';
import { loadPracticeKit } from '../services/practiceKit';
import { keepForOffline } from '../services/webPage';
import { motion } from '../components/ui/SlideIn';
import { preloadScreens } from './loadedScreens';

const AFTER_FIRST_SCREEN_MS = 1500;
const report = (error) => console.info('Some screens will load on first use', error);

async function preloadTheRest(practises) {
  await preloadScreens();
  await motion.preload();
  if (practises) await loadPracticeKit();
  await keepForOffline();
}

/** Fetches the other screens once one is up, so that all open at once, offline too. */
export default function usePreloadedScreens(firstScreenUp) {
  const offline = useOffline();
  const practises = useSelector(({ preferences }) => Boolean(preferences.practiceRooms));

  useEffect(() => {
    if (offline || !firstScreenUp) return undefined;
    const timer = setTimeout(() => preloadTheRest(practises).catch(report), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [offline, firstScreenUp, practises]);
}
