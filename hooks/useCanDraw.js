import { useFonts } from 'expo-font';
import { fontFiles } from '../styles/fontFiles';

/** Loads the fonts. A phone has them in the app, and cannot draw text in one before it is loaded. */
export default function useCanDraw() {
  const [loaded, failure] = useFonts(fontFiles);
  return loaded || Boolean(failure);
}
