import { useEffect, useRef } from 'react';
import useIsLive from './useIsLive';

/** Polls while the screen can be seen, and catches up at once when it comes back into view. */
export default function useLiveQuery(useQuery, arg, intervalMs, options) {
  const live = useIsLive();
  const query = useQuery(arg, { pollingInterval: live ? intervalMs : 0, ...options });
  const { refetch, isUninitialized } = query;
  const wasLive = useRef(live);

  useEffect(() => {
    if (live && !wasLive.current && !isUninitialized) refetch();
    wasLive.current = live;
  }, [live, isUninitialized, refetch]);

  return query;
}
