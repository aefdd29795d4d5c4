import { alertsApi } from '../store/alertsApi';

const EMPTY = { items: [], pending: [], notices: [] };

/** The feed as `useFeedPolling` last received it. Reading it sends no request. */
export default function useAlertFeed() {
  const { data } = alertsApi.endpoints.getAlertFeed.useQueryState();
  const { items, pending, notices, clockAhead = 0 } = data ?? EMPTY;
  const unreadIds = [...items, ...notices].filter(({ read }) => !read).map(({ id }) => id);
  return {
    loaded: Boolean(data),
    items,
    pending,
    notices,
    clockAhead,
    unreadIds,
    unread: unreadIds.length,
    latest: items.find(({ status }) => status !== 'dismissed'),
  };
}
