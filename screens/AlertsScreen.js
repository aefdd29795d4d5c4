import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AlertCard from '../components/alerts/AlertCard';
import { feedEntries } from '../components/alerts/feedEntries';
import NoticeCard from '../components/alerts/NoticeCard';
import PendingCard from '../components/alerts/PendingCard';
import AppText from '../components/ui/AppText';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import Segmented from '../components/ui/Segmented';
import useAlertFeed from '../hooks/useAlertFeed';
import useLastPrices from '../hooks/useLastPrices';
import useMarketClock from '../hooks/useMarketClock';
import useReadFeed from '../hooks/useReadFeed';
import { FEED_PAGE } from '../rules/copying/limits';
import { useGetAlertFeedQuery, useGetAlertHistoryInfiniteQuery } from '../store/alertsApi';
import { useGetFollowsQuery } from '../store/followsApi';

const TABS = ['all', 'trades', 'pending', 'notices'];

function Empty({ tab, onFindMaster }) {
  const { t } = useTranslation();
  const following = useGetFollowsQuery().data?.items.some(({ active }) => active);
  if (following || tab === 'notices') {
    return (
      <EmptyState
        icon="bell-outline"
        title={t(`alerts.empty.${tab}`)}
        text={t(`alerts.emptyText.${tab}`)}
      />
    );
  }
  return (
    <EmptyState
      icon="bell-outline"
      title={t('alerts.followFirst')}
      action={t('follows.findMaster')}
      onAction={onFindMaster}
    />
  );
}

export default function AlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const query = useGetAlertFeedQuery();
  const feed = useAlertFeed();
  // Older alerts are fetched only once the list has been scrolled to its end.
  const [wantsOlder, setWantsOlder] = useState(false);
  const history = useGetAlertHistoryInfiniteQuery(undefined, { skip: !wantsOlder });
  const fresh = useReadFeed(feed.unreadIds);
  const anyOpen = feed.pending.length > 0 || feed.items.some(({ status }) => status === 'new');
  const lastOf = useLastPrices(anyOpen);
  const now = useMarketClock(anyOpen ? 1000 : 30_000);

  function renderItem({ item: { type, id, item } }) {
    const shared = { now, last: lastOf(item.symbol), fresh: fresh.includes(id) };
    if (type === 'alert') return <AlertCard alert={item} {...shared} />;
    if (type === 'pending') return <PendingCard order={item} {...shared} />;
    return <NoticeCard notice={item} {...shared} />;
  }

  const paging = ['all', 'trades'].includes(tab) && {
    hasNextPage: wantsOlder ? history.hasNextPage : feed.items.length >= FEED_PAGE,
    isFetchingNextPage: history.isLoading || history.isFetchingNextPage,
    fetchNextPage: wantsOlder ? history.fetchNextPage : () => setWantsOlder(true),
  };
  const cut = ['pending', 'notices'].filter(
    (list) => ['all', list].includes(tab) && feed[list].length >= FEED_PAGE,
  );
  return (
    <Screen
      title={t('alerts.title')}
      scroll={false}
      right={
        <IconButton
          icon="account-heart-outline"
          label={t('follows.title')}
          onPress={() => navigation.navigate('Follows')}
        />
      }
    >
      <PagedList
        query={{ ...query, ...paging }}
        items={feedEntries(tab, feed, itemsOf(history.data))}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        header={
          <Segmented
            label={t('alerts.title')}
            options={TABS.map((value) => ({ value, label: t(`alerts.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        }
        footer={cut.map((list) => (
          <AppText key={list} variant="caption" tone="dim" align="center">
            {t(`alerts.newestOnly.${list}`, { max: FEED_PAGE })}
          </AppText>
        ))}
        empty={<Empty tab={tab} onFindMaster={() => navigation.navigate('Masters')} />}
      />
    </Screen>
  );
}
