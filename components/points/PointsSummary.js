import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { STREAK_DAYS } from '../../rules/pointRules';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Stack from '../ui/Stack';
import PointRow from './PointRow';

export default function PointsSummary({ balance, today, rules }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = {
    trade: `+${rules.trade}`,
    streak: `+${rules.streak}`,
    copied_by: `+${rules.copied}`,
    tournament_rank: rules.ranks.join(' / '),
  };

  return (
    <Stack>
      <Card lead>
        <AppText variant="label" tone="muted">
          {t('points.balance')}
        </AppText>
        <Row between wrap>
          <Row>
            <Icon name="star-circle" size={32} tone="gold" />
            <AppText variant="display" tone="gold" numeric testID="points-balance">
              {format.number(balance)}
            </AppText>
          </Row>
          <Badge label={t('points.today', { points: format.number(today) })} tone="teal" />
        </Row>
      </Card>
      <SectionTitle title={t('points.howToEarn')} />
      <Card style={styles.rules}>
        {Object.entries(amounts).map(([reason, amount]) => (
          <PointRow
            key={reason}
            reason={reason}
            amount={amount}
            caption={t(`points.rules.${reason}`, { cap: rules.tradeDailyCap, days: STREAK_DAYS })}
          />
        ))}
      </Card>
      <SectionTitle title={t('points.history')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  rules: { gap: 14 },
});
