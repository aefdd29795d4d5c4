import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FollowSheet from '../components/copying/FollowSheet';
import MasterHeading from '../components/masters/MasterHeading';
import MasterHoldings from '../components/masters/MasterHoldings';
import MasterStatistics from '../components/masters/MasterStatistics';
import MasterTrades from '../components/masters/MasterTrades';
import MonthlyReturns from '../components/masters/MonthlyReturns';
import PerformanceChart from '../components/masters/PerformanceChart';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import { useGetFollowsQuery } from '../store/followsApi';
import { useGetMasterQuery } from '../store/mastersApi';

const POLL_MS = 10_000;

export default function MasterProfileScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const [following, setFollowing] = useState(false);
  const mine = useProfile().id === id;
  const query = useLiveQuery(useGetMasterQuery, id, POLL_MS);
  const follow = useGetFollowsQuery().data?.items.find(({ masterId }) => masterId === id);

  if (query.error?.status === 404) {
    return (
      <Screen title={t('masterProfile.title')}>
        <EmptyState
          icon="account-off-outline"
          title={t('masterProfile.gone')}
          text={t('masterProfile.goneText')}
        />
      </Screen>
    );
  }

  const actions = (
    <Row>
      {follow && (
        <Button
          grow
          variant="secondary"
          title={t('masterProfile.myCopies')}
          onPress={() => navigation.navigate('FollowDetail', { id: follow.id })}
        />
      )}
      <Button
        grow
        needsNetwork
        title={t(follow?.active ? 'masterProfile.editFollow' : 'masterProfile.follow')}
        onPress={() => setFollowing(true)}
      />
    </Row>
  );

  return (
    <Screen
      title={t('masterProfile.title')}
      onRefresh={query.refetch}
      footer={query.data && !mine && actions}
    >
      <QueryState query={query}>
        {(master) => (
          <>
            {mine && <Banner tone="teal" icon="eye-outline" text={t('masterProfile.yourOwn')} />}
            <MasterHeading master={master} />
            <PerformanceChart master={master} />
            <MonthlyReturns months={master.monthlyReturns} />
            <MasterStatistics master={master} />
            <MasterHoldings holdings={master.holdings} cashPct={master.cashPct} />
            <MasterTrades trades={master.trades} now={master.at} />
            <FollowSheet
              master={master}
              follow={follow}
              visible={following}
              onClose={() => setFollowing(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
