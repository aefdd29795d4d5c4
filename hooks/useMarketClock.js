import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useAlertFeed from './useAlertFeed';
import useIsLive from './useIsLive';

// The practice room's time runs at its own speed, and stops.
const selectPracticeTime = ({ session, live }) =>
  session.token === 'practice' && live.board ? Date.parse(live.board.market.now) : null;

/** The market's time in milliseconds, renewed every `everyMs` while the screen is in view. */
export default function useMarketClock(everyMs) {
  const { clockAhead } = useAlertFeed();
  const practiceTime = useSelector(selectPracticeTime);
  const live = useIsLive();
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!live) return undefined;
    const renew = () => setDeviceTime(Date.now());
    const timers = [setTimeout(renew), setInterval(renew, everyMs)];
    return () => timers.forEach(clearInterval);
  }, [everyMs, live, clockAhead]);

  return practiceTime ?? deviceTime + clockAhead;
}
