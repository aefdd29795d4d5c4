import { useEffect, useState } from 'react';
import useAlertFeed from './useAlertFeed';
import useIsLive from './useIsLive';

/** The market's time in milliseconds, renewed every `everyMs` while the screen is in view. */
export default function useMarketClock(everyMs) {
  const { clockAhead } = useAlertFeed();
  const live = useIsLive();
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!live) return undefined;
    const renew = () => setDeviceTime(Date.now());
    const timers = [setTimeout(renew), setInterval(renew, everyMs)];
    return () => timers.forEach(clearInterval);
  }, [everyMs, live, clockAhead]);

  return deviceTime + clockAhead;
}
