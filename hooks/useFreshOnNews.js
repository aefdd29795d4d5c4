import { useEffect, useRef } from 'react';
import useIsLive from './useIsLive';

/** Reads a query again once the market's `newsCount` has moved and the screen is in view. */
export default function useFreshOnNews(query, newsCount) {
  const live = useIsLive();
  const { refetch, isUninitialized } = query;
  const readAt = useRef(newsCount);

  useEffect(() => {
    if (!live || newsCount === undefined) return;
    if (readAt.current !== undefined && readAt.current !== newsCount && !isUninitialized) refetch();
    readAt.current = newsCount;
  }, [live, newsCount, isUninitialized, refetch]);

  return query;
}
