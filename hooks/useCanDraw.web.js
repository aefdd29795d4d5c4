import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FontDisplay, loadAsync } from 'expo-font';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { fontFiles } from '../styles/fontFiles';

const loadFace = ([name, uri]) => loadAsync(name, { uri, display: FontDisplay.SWAP });

/** A browser draws in its own font meanwhile, which on a poor connection saves a second. */
export default function useCanDraw() {
  // The launch's own requests go first.
  const launched = useSelector(({ session }) => session.ready);
  useLayoutEffect(() => {
    Promise.allSettled(
      launched ? Object.entries(fontFiles).map(loadFace) : [MaterialCommunityIcons.loadFont()],
    );
  }, [launched]);
  return true;
}
