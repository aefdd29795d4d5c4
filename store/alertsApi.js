import { offlineCache } from '../services/offlineCache';
import { api, paged } from './api';
import { baseQuery } from './baseQuery';

export const FEED_POLL_MS = 5000;
const FEED_URL = '/alerts';

// Time left is counted on the market's clock, which need not be the phone's.
const withClock = (feed) => ({ ...feed, clockAhead: Date.parse(feed.now) - Date.now() });

/** Alerts that were raised on this device stay, though the server knows nothing of them. */
const mergeFeeds = (shown, fresh) => ({
  clockAhead: shown.clockAhead,
  ...fresh,
  items: [...shown.items.filter((alert) => alert.local), ...fresh.items],
});

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertFeed: build.query({
      query: () => FEED_URL,
      transformResponse: (feed, meta) => (meta?.cached ? feed : withClock(feed)),
      merge: mergeFeeds,
      providesTags: ['Alerts'],
    }),
    getAlertHistory: build.infiniteQuery(paged(() => '/alerts/history')),
    dismissAlert: build.mutation({
      query: (id) => ({ url: `/alerts/${id}/dismiss`, method: 'post' }),
      invalidatesTags: ['Alerts', 'Follows'],
    }),
    markRead: build.mutation({
      query: (ids) => ({ url: '/alerts/read', method: 'post', data: { ids } }),
    }),
  }),
});

export const {
  useGetAlertFeedQuery,
  useGetAlertHistoryInfiniteQuery,
  useDismissAlertMutation,
  useMarkReadMutation,
} = alertsApi;

const changeFeed = (change) => alertsApi.util.updateQueryData('getAlertFeed', undefined, change);

/** Shows an alert from the notifier in the feed, unless it came from there. */
export const addLocalAlert = (alert) =>
  changeFeed((feed) => {
    if (!feed.items.some(({ id }) => id === alert.id)) {
      feed.items.unshift({ ...alert, local: true, read: true });
    }
  });

/** One poll, which the server holds until the feed differs from `cursor` or the period is over. */
export const awaitFeedChange = (cursor, signal) => async (dispatch, getState) => {
  const params = { after: cursor, wait: FEED_POLL_MS / 1000 };
  const request = { url: FEED_URL, params, cache: false };
  const { data } = await baseQuery(request, { dispatch, getState, signal });
  if (!data || data.unchanged || signal.aborted) return;

  offlineCache.write(FEED_URL, data);
  dispatch(changeFeed((shown) => mergeFeeds(shown, withClock(data))));
  dispatch(api.util.invalidateTags(['Portfolio', 'Orders', 'Follows']));
};
