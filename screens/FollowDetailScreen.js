import { useTranslation } from 'react-i18next';
import AlertCard from '../components/alerts/AlertCard';
import { withOlder } from '../components/alerts/feedEntries';
import FollowActions from '../components/copying/FollowActions';
import FollowSummary from '../components/copying/FollowSummary';
import AppText from '../components/ui/AppText';
import EmptyState from '../components/ui/EmptyState';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import useAlertFeed from '../hooks/useAlertFeed';
import useLastPrices from '../hooks/useLastPrices';
import useLiveQuery from '../hooks/useLiveQuery';
import useMarketClock from '../hooks/useMarketClock';
import { useGetFollowAlertsInfiniteQuery, useGetFollowQuery } from '../store/followsApi';

function Activity({ follow, onRefresh }) {
  const { t } = useTranslation();
  const alerts = useGetFollowAlertsInfiniteQuery(follow.id);
  const recent = useAlertFeed().items.filter(({ followId }) => followId === follow.id);
  const items = withOlder(recent, itemsOf(alerts.data));
  const anyOpen = items.some(({ status }) => status === 'new');
  const lastOf = useLastPrices(anyOpen);
  const now = useMarketClock(anyOpen ? 1000 : 30_000);

  return (
    <PagedList
      query={alerts}
      items={items}
      onRefresh={() => Promise.all([onRefresh(), alerts.refetch()])}
      header={<FollowSummary follow={follow} />}
      renderItem={({ item }) => (
        <AlertCard alert={item} now={now} last={lastOf(item.symbol)} withMaster={false} />
      )}
      empty={<AppText tone="muted">{t('follows.noActivity')}</AppText>}
    />
  );
}

export default function FollowDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetFollowQuery, route.params.id);
  const leave = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Follows');

  if (query.error?.status === 404) {
    return (
      <Screen title={t('follows.detailTitle')}>
        <EmptyState
          icon="account-off-outline"
          title={t('follows.gone')}
          action={t('follows.title')}
          onAction={() => navigation.popTo('Follows')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('follows.detailTitle')}
      scroll={false}
      footer={
        query.data?.endedAt === null && <FollowActions follow={query.data} onUnfollowed={leave} />
      }
    >
      <QueryState query={query}>
        {(follow) => <Activity follow={follow} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
