import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useProfile from '../../hooks/useProfile';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import scoreText from './scoreText';

function unrankedBecause({ status, metric }, suspended) {
  if (status === 'finished') return status;
  if (suspended) return 'suspended';
  return status === 'active' && metric === 'winRate' ? 'noSale' : status;
}

/** The reader's own standing, pinned below a leaderboard of any length. */
export default function OwnPlace({ tournament }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { suspended } = useProfile();
  const { me, metric, status, entrants } = tournament;

  return (
    <Card lead>
      <Row gap={12} testID="own-place">
        <Stack gap={0} style={styles.place}>
          <AppText variant="caption" tone={me.prize ? 'gold' : 'teal'}>
            {me.prize
              ? t('tournaments.wonPrize', { points: me.prize })
              : t('tournaments.yourPlace')}
          </AppText>
          <AppText variant="strong">
            {me.rank
              ? t('tournaments.placeOf', { rank: me.rank, entrants: format.number(entrants) })
              : t(`tournaments.unranked.${unrankedBecause(tournament, suspended)}`)}
          </AppText>
        </Stack>
        {status !== 'upcoming' && (
          <AppText variant="heading" tone="gold" numeric>
            {scoreText(format, metric, me.score)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
});
