import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CopyingTotal from '../components/copying/CopyingTotal';
import FollowCard from '../components/copying/FollowCard';
import EmptyState from '../components/ui/EmptyState';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import Segmented from '../components/ui/Segmented';
import useLiveQuery from '../hooks/useLiveQuery';
import { MAX_FOLLOWS } from '../rules/copying/limits';
import { useGetFollowsQuery, useGetPastFollowsInfiniteQuery } from '../store/followsApi';

export default function FollowsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('current');
  const queries = {
    current: useLiveQuery(useGetFollowsQuery),
    past: useLiveQuery(useGetPastFollowsInfiniteQuery),
  };
  const follows = itemsOf(queries.current.data);
  const past = queries.past.data?.pages[0];
  const hasPast = past?.items.length > 0;
  const findMaster = {
    action: t('follows.findMaster'),
    onAction: () => navigation.navigate('Masters'),
  };

  const header = (follows.length > 0 || hasPast) && (
    <>
      {past && queries.current.data && <CopyingTotal follows={follows} past={past.profit} />}
      {hasPast && (
        <Segmented
          label={t('follows.title')}
          options={Object.keys(queries).map((value) => ({
            value,
            label: t(`follows.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'current' && follows.length > 0 && (
        <SectionTitle
          title={t('follows.count', { number: follows.length, max: MAX_FOLLOWS })}
          {...findMaster}
        />
      )}
    </>
  );

  return (
    <Screen title={t('follows.title')} scroll={false}>
      <PagedList
        query={queries[tab]}
        renderItem={({ item }) => <FollowCard follow={item} />}
        header={header}
        empty={
          <EmptyState
            icon="account-heart-outline"
            title={t('follows.empty')}
            text={t('follows.emptyText')}
            {...findMaster}
          />
        }
      />
    </Screen>
  );
}
