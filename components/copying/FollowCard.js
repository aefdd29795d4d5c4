import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toneOf } from '../../styles/theme';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import FollowHeading from './FollowHeading';

export default function FollowCard({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, masterName, profit, returnPct, invested, copies, endedAt } = follow;

  return (
    <Card
      label={`${masterName}, ${t('follows.profit')} ${format.signedBaht(profit)}`}
      onPress={() => navigation.navigate('FollowDetail', { id })}
    >
      <FollowHeading follow={follow} />
      <Figures
        items={[
          { label: t('follows.profit'), value: format.signedBaht(profit), tone: toneOf(profit) },
          {
            label: t('follows.returnPct'),
            value: format.signedPercent(returnPct),
            tone: toneOf(returnPct),
          },
          endedAt
            ? { label: t('follows.copies'), value: format.number(copies) }
            : { label: t('follows.invested'), value: format.bahtShort(Math.round(invested)) },
        ]}
      />
    </Card>
  );
}
