import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MasterPodium from '../components/masters/MasterPodium';
import MasterRow from '../components/masters/MasterRow';
import MyStanding from '../components/masters/MyStanding';
import RankingControls, { NO_FILTER } from '../components/masters/RankingControls';
import AppText from '../components/ui/AppText';
import EmptyState from '../components/ui/EmptyState';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';
import useDebounced from '../hooks/useDebounced';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import { useGetFollowsQuery } from '../store/followsApi';
import { useGetMastersInfiniteQuery, useGetMyStandingQuery } from '../store/mastersApi';

const POLL_MS = 10_000;
const PODIUM_SIZE = 3;

export default function MastersScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [sort, setSort] = useState('return');
  const [filter, setFilter] = useState(NO_FILTER);
  const q = useDebounced(filter.q.trim()) || undefined;
  const query = useLiveQuery(useGetMastersInfiniteQuery, { sort, q, risk: filter.risk }, POLL_MS);
  const standing = useLiveQuery(useGetMyStandingQuery, sort, POLL_MS);
  const follows = useGetFollowsQuery().data?.items ?? [];
  const followedIds = follows.filter(({ active }) => active).map(({ masterId }) => masterId);
  const open = useCallback((id) => navigation.navigate('MasterProfile', { id }), [navigation]);

  const masters = itemsOf(query.error ? query.currentData : query.data);
  const filtered = Boolean(q || filter.risk);
  const podium = !filtered && masters.length >= PODIUM_SIZE ? masters.slice(0, PODIUM_SIZE) : [];

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={masters.slice(podium.length)}
        onRefresh={() => Promise.all([query.refetch(), standing.refetch()])}
        header={
          <Stack>
            <RankingControls
              sort={sort}
              onSort={setSort}
              filter={filter}
              onFilter={setFilter}
              onFollows={follows.length > 0 && (() => navigation.navigate('Follows'))}
            />
            {podium.length > 0 && (
              <MasterPodium
                masters={podium}
                sort={sort}
                myId={profile.id}
                followedIds={followedIds}
                onOpen={open}
              />
            )}
          </Stack>
        }
        renderItem={({ item }) => (
          <MasterRow
            master={item}
            sort={sort}
            mine={item.id === profile.id}
            following={followedIds.includes(item.id)}
            onOpen={open}
          />
        )}
        empty={
          masters.length === 0 && (
            <EmptyState
              icon="crown-outline"
              title={t(filtered ? 'masters.noMatch' : 'masters.empty')}
              text={t(filtered ? 'masters.noMatchText' : 'masters.emptyText')}
            />
          )
        }
        footer={
          masters.some((master) => master.simulated) && (
            <AppText variant="caption" tone="dim" align="center">
              {t('masters.simulatedNote')}
            </AppText>
          )
        }
      />
      {standing.data && <MyStanding standing={standing.data} sort={sort} />}
    </Screen>
  );
}
