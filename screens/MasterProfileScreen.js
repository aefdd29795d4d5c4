import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FollowSheet from '../components/copying/FollowSheet';
import BioRow from '../components/masters/BioRow';
import MasterHeading from '../components/masters/MasterHeading';
import MasterHoldings from '../components/masters/MasterHoldings';
import MasterStatistics from '../components/masters/MasterStatistics';
import MasterTrades from '../components/masters/MasterTrades';
import MistakeLine from '../components/masters/MistakeLine';
import MonthlyReturns from '../components/masters/MonthlyReturns';
import PerformanceChart from '../components/masters/PerformanceChart';
import SkillCard from '../components/masters/SkillCard';
import Spot from '../components/practice/Spot';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import MenuRow from '../components/ui/MenuRow';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import useInPractice from '../hooks/useInPractice';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import useShareLink from '../hooks/useShareLink';
import { useGetFollowsQuery } from '../store/followsApi';
import { useGetMasterQuery } from '../store/mastersApi';

export default function MasterProfileScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const [following, setFollowing] = useState(false);
  const mine = useProfile().id === id;
  const inPractice = useInPractice();
  const share = useShareLink();
  const query = useLiveQuery(useGetMasterQuery, id);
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
      <Spot grow name="master-follow">
        <Button
          grow
          needsNetwork
          title={t(follow?.active ? 'masterProfile.editFollow' : 'masterProfile.follow')}
          onPress={() => setFollowing(true)}
        />
      </Spot>
    </Row>
  );

  // A practice room's Masters exist on this phone alone.
  const shareButton = query.data && !inPractice && (
    <IconButton
      icon="share-variant-outline"
      label={t('sharing.share')}
      onPress={() =>
        share({
          title: t('masterProfile.shareTitle', { name: query.data.displayName }),
          path: `/masters/${id}`,
        })
      }
    />
  );
  const reportable = !mine && !query.data?.simulated;

  return (
    <Screen
      title={t('masterProfile.title')}
      right={shareButton}
      onRefresh={query.refetch}
      footer={query.data && !mine && actions}
    >
      <QueryState query={query}>
        {(master) => (
          <>
            {mine && <Banner tone="teal" icon="eye-outline" text={t('masterProfile.yourOwn')} />}
            <MasterHeading master={master} reportable={reportable} />
            {mine && <BioRow />}
            <MistakeLine master={master} />
            <SkillCard master={master} />
            <PerformanceChart history={master.navHistory} at={master.at} />
            <MenuRow
              icon="compare-horizontal"
              label={t('compare.withOthers')}
              onPress={() => navigation.navigate('CompareMasters', { ids: id })}
            />
            <MasterHoldings holdings={master.holdings} cashPct={master.cashPct} />
            <MonthlyReturns months={master.monthlyReturns} />
            <MasterStatistics master={master} />
            <MasterTrades trades={master.trades} now={master.at} reportable={reportable} />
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
