import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { alertsApi, awaitFeedChange, FEED_POLL_MS, useGetAlertFeedQuery } from '../store/alertsApi';
import useForeground from './useForeground';
import useOffline from './useOffline';

/** Polls the feed every five seconds while the app is open, and again at once after a change. */
export default function useFeedPolling() {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const offline = useOffline();
  const live = useForeground() && !offline;
  const cursor = alertsApi.endpoints.getAlertFeed.useQueryState().data?.cursor;
  // Until there is a cursor to wait on, the plain request is what repeats.
  useGetAlertFeedQuery(undefined, { pollingInterval: live && !cursor ? FEED_POLL_MS : 0 });

  useEffect(() => {
    if (!live || !cursor) return undefined;
    const stop = new AbortController();
    let timer;
    async function poll() {
      const due = Date.now() + FEED_POLL_MS;
      await dispatch(awaitFeedChange(cursor, stop.signal));
      if (!stop.signal.aborted) timer = setTimeout(poll, due - Date.now());
    }
    poll();
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [cursor, dispatch, language, live]);
}
