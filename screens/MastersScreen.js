import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IndexRow from '../components/masters/IndexRow';
import MasterPodium from '../components/masters/MasterPodium';
import MasterRow from '../components/masters/MasterRow';
import MyStanding from '../components/masters/MyStanding';
import RankingControls, { USUAL_CHOICE } from '../components/masters/RankingControls';
import AppText from '../components/ui/AppText';
import EmptyState from '../components/ui/EmptyState';
import PagedList, { itemsOf } from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';
import useDebounced from '../hooks/useDebounced';
import useInPractice from '../hooks/useInPractice';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import { useGetFollowsQuery } from '../store/followsApi';
import { useGetMastersInfiniteQuery, useGetMyStandingQuery } from '../store/mastersApi';

const PODIUM_SIZE = 3;

/** A Master who traded between two pages may be on both. */
function withoutRepeats(masters) {
  const seen = new Set();
  return masters.filter(({ id }) => !seen.has(id) && seen.add(id));
}

export default function MastersScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const inPractice = useInPractice();
  const [choice, setChoice] = useState(USUAL_CHOICE);
  const { sort, period, risk } = choice;
  const order = { sort, period };
  const q = useDebounced(choice.q.trim()) || undefined;
  const query = useLiveQuery(useGetMastersInfiniteQuery, { ...order, q, risk });
  const standingQuery = useLiveQuery(useGetMyStandingQuery, order);
  const follows = useGetFollowsQuery().data?.items ?? [];
  const followedIds = follows.filter(({ active }) => active).map(({ masterId }) => masterId);
  const open = useCallback((id) => navigation.navigate('MasterProfile', { id }), [navigation]);

  const data = query.error ? query.currentData : query.data;
  const masters = withoutRepeats(itemsOf(data));
  const filtered = Boolean(q || risk);
  const podium = !filtered && masters.length >= PODIUM_SIZE ? masters.slice(0, PODIUM_SIZE) : [];

  // The own card is pinned once it has something to tell. Until then it waits under the list.
  const standing = !inPractice && standingQuery.data;
  const pinned = standing && standing.eligible;
  const ownCard = standing && <MyStanding {...{ standing, order, pinned }} />;

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={masters.slice(podium.length)}
        onRefresh={() => Promise.all([query.refetch(), standingQuery.refetch()])}
        header={
          <Stack gap={8}>
            <RankingControls
              choice={choice}
              onChange={setChoice}
              onCompare={() => navigation.navigate('CompareMasters')}
              onFollows={follows.length > 0 && (() => navigation.navigate('Follows'))}
            />
            {podium.length > 0 && (
              <MasterPodium
                masters={podium}
                myId={profile.id}
                followedIds={followedIds}
                onOpen={open}
                {...order}
              />
            )}
            {masters.length > 0 && (
              <IndexRow
                returnPct={data.pages[0].indexReturnPct}
                sparkline={data.pages[0].indexSparkline}
                period={period}
              />
            )}
          </Stack>
        }
        renderItem={({ item }) => (
          <MasterRow
            master={item}
            mine={item.id === profile.id}
            following={followedIds.includes(item.id)}
            onOpen={open}
            {...order}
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
          <>
            {!pinned && ownCard}
            {masters.some((master) => master.simulated) && (
              <AppText variant="caption" tone="dim" align="center">
                {t('masters.simulatedNote')}
              </AppText>
            )}
          </>
        }
      />
      {pinned && ownCard}
    </Screen>
  );
}
