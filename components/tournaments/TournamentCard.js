import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import TournamentClock from './TournamentClock';

export default function TournamentCard({ tournament, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, metric, period, entrants, prizes, me } = tournament;
  const standing = me?.rank
    ? t('tournaments.yourRank', { rank: me.rank })
    : t('tournaments.joined');

  return (
    <Card lead={Boolean(me)} onPress={onPress} label={name} style={styles.card}>
      <Row gap={12}>
        <Icon name="trophy" size={28} tone="gold" />
        <Stack gap={0} style={styles.title}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {`${t(`tournaments.metrics.${metric}`)} · ${format.date(tournament.startAt)}`}
          </AppText>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <Figures
        items={[
          { label: t('tournaments.period'), value: t(`tournaments.periods.${period}`) },
          { label: t('tournaments.entrants'), value: format.number(entrants) },
          {
            label: t('tournaments.firstPrize'),
            value: t('points.amount', { points: format.number(prizes[0]) }),
            tone: 'gold',
          },
        ]}
      />
      <TournamentClock tournament={tournament} />
      {me && (
        <Row>
          <Badge label={standing} tone="accent" icon="check" />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  title: { flex: 1 },
});
