import { FEED_LISTS, FEED_PAGE } from '../rules/copying/limits';
import { api, paged } from './api';
import { baseQuery, linkOf } from './baseQuery';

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
    getAlertHistory: build.infiniteQuery(
      // Its first half is what the feed already holds.
      paged(() => ({ url: '/alerts/history', params: { limit: 2 * FEED_PAGE } }), {
        providesTags: ['Alerts'],
      }),
    ),
    dismissAlert: build.mutation({
      query: (id) => ({ url: `/alerts/${id}/dismiss`, method: 'post' }),
      invalidatesTags: ['Alerts'],
    }),
    markRead: build.mutation({
      query: (ids) => ({ url: '/alerts/read', method: 'post', data: { ids }, harmless: true }),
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

/** The whole feed, from an answer in which a number stands for that entry of the one shown. */
function withUnchanged(changes, shown) {
  const lists = FEED_LISTS.map((list) => {
    const known = shown[list].filter((entry) => !entry.local);
    return [list, changes[list].map((entry) => (typeof entry === 'number' ? known[entry] : entry))];
  });
  return { ...changes, ...Object.fromEntries(lists) };
}

/** One poll, which the server holds until the feed differs from `cursor` or the period is over. */
export const awaitFeedChange = (cursor, signal) => async (dispatch, getState) => {
  const params = { after: cursor, wait: FEED_POLL_MS / 1000, changes: 1 };
  const request = { url: FEED_URL, params, cache: false };
  const { data } = await baseQuery(request, { dispatch, getState, signal });
  const shown = alertsApi.endpoints.getAlertFeed.select()(getState()).data;
  if (!data || data.unchanged || signal.aborted || shown?.cursor !== cursor) return;

  const feed = withUnchanged(data, shown);
  dispatch(linkOf).keep?.({ endpointName: 'getAlertFeed' }, feed);
  dispatch(changeFeed(() => mergeFeeds(shown, withClock(feed))));
};
