import { Suspense } from 'react';
import onDemand from './onDemand';

// Reanimated is the app's largest library, so it is fetched after the first screen is up.
export const motion = onDemand(() => import('./SlideInMotion'));

/** Springs into place from `from` points below, or above if negative. */
export default function SlideIn(props) {
  return (
    <Suspense>
      <motion.Component {...props} />
    </Suspense>
  );
}
