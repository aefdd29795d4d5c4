import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import StatTile from '../ui/StatTile';
import CopiedHoldings from './CopiedHoldings';
import FollowHeading from './FollowHeading';
import FollowProtections from './FollowProtections';
import { haltText } from './followText';
import ProfitCard from './ProfitCard';

/** Everything on a follow's screen above its list of copies and skips. */
export default function FollowSummary({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const gap = follow.averageGapPct;

  return (
    <>
      <Card
        label={t('follows.openMaster', { masterName: follow.masterName })}
        onPress={() => navigation.navigate('MasterProfile', { id: follow.masterId })}
      >
        <FollowHeading follow={follow} />
      </Card>
      <Banner text={haltText(follow, t)} />
      <ProfitCard follows={[follow]} title={t('follows.profitAfterFees')} />
      <Row align="stretch">
        <StatTile
          label={t('follows.copies')}
          value={format.number(follow.copies)}
          caption={t('follows.since', { date: format.date(follow.createdAt) })}
        />
        <StatTile
          label={t('follows.gap')}
          hint={t('follows.gapHint')}
          value={format.percent(gap && Math.abs(gap))}
          caption={
            gap === null ? null : t(`follows.gap${gap > 0 ? 'Worse' : gap < 0 ? 'Better' : 'None'}`)
          }
        />
      </Row>
      <FollowProtections follow={follow} />
      <CopiedHoldings follow={follow} />
      <SectionTitle title={t('follows.activity')} />
    </>
  );
}
