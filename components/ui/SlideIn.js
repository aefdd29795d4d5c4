import { lazy, Suspense } from 'react';

// Reanimated is the app's largest library, so it is fetched after the first screen is up.
export const loadMotion = () => import('./SlideInMotion');
const SlideInMotion = lazy(loadMotion);

/** Springs into place from `from` points below, or above if negative. */
export default function SlideIn(props) {
  return (
    <Suspense>
      <SlideInMotion {...props} />
    </Suspense>
  );
}
