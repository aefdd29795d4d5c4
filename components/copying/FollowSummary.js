import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';
import CopiedHoldings from './CopiedHoldings';
import FollowComparison from './FollowComparison';
import FollowDetails from './FollowDetails';
import FollowHeading from './FollowHeading';
import FollowProtections from './FollowProtections';
import FollowResult from './FollowResult';
import { stateText } from './followText';
import TheirHoldings from './TheirHoldings';

/** Everything on a follow's screen above its list of copies and skips. */
export default function FollowSummary({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const theirs = follow.active && follow.mode === 'alert' && <TheirHoldings follow={follow} />;
  const hasTraded = follow.fees > 0;

  return (
    <>
      <Card
        label={t('follows.openMaster', { masterName: follow.masterName })}
        onPress={() => navigation.navigate('MasterProfile', { id: follow.masterId })}
      >
        <FollowHeading follow={follow} />
      </Card>
      <Banner text={stateText(follow, t, format)} />
      {!hasTraded && theirs}
      <FollowResult follow={follow} />
      {!follow.endedAt && <FollowProtections follow={follow} />}
      <FollowComparison follow={follow} />
      <FollowDetails follow={follow} />
      <CopiedHoldings follow={follow} />
      {hasTraded && theirs}
      <SectionTitle title={t('follows.activity')} />
    </>
  );
}
