import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import JoinButton from './JoinButton';
import TournamentBanner from './TournamentBanner';
import TournamentClock from './TournamentClock';

export default function TournamentCard({ tournament, joinable, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, period, entrants, prizes, me } = tournament;
  const standing = me?.rank
    ? t('tournaments.yourRank', { rank: me.rank })
    : t('tournaments.joined');

  return (
    <Card lead={Boolean(me)} style={styles.card}>
      <Touchable label={name} style={styles.card} onPress={onPress}>
        <TournamentBanner tournament={tournament} />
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
      </Touchable>
      {joinable && !me && tournament.status !== 'finished' && (
        <JoinButton small tournament={tournament} />
      )}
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
});
