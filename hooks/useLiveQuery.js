import { useEffect, useRef } from 'react';
import useIsLive from './useIsLive';
import useKeptFresh from './useKeptFresh';

/** A query that is up to date while its screen can be seen, and catches up when it comes back. */
export default function useLiveQuery(useQuery, arg, options) {
  const live = useIsLive();
  const query = useQuery(arg, options);
  const { refetch, isUninitialized } = query;
  const wasLive = useRef(live);
  useKeptFresh(query, live && !isUninitialized);

  useEffect(() => {
    if (live && !wasLive.current && !isUninitialized) refetch();
    wasLive.current = live;
  }, [live, isUninitialized, refetch]);

  return query;
}
