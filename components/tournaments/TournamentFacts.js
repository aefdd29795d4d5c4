import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Figures from '../ui/Figures';
import KeyValue from '../ui/KeyValue';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import StatTile from '../ui/StatTile';
import TournamentBanner from './TournamentBanner';
import TournamentClock from './TournamentClock';

export default function TournamentFacts({ tournament }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { metric, period, startAt, endAt, prizes } = tournament;

  return (
    <Stack gap={8}>
      <Card lead>
        <TournamentBanner tournament={tournament} role="heading" />
        <TournamentClock tournament={tournament} />
        <KeyValue label={t('tournaments.starts')} value={format.dateTime(startAt)} />
        <KeyValue label={t('tournaments.ends')} value={format.dateTime(endAt)} />
        <Divider />
        <Figures
          items={prizes.map((points, index) => ({
            label: t('tournaments.place', { rank: index + 1 }),
            value: t('points.amount', { points: format.number(points) }),
            tone: 'gold',
          }))}
        />
      </Card>
      <Row align="stretch">
        <StatTile label={t('tournaments.metric')} value={t(`tournaments.metrics.${metric}`)} />
        <StatTile label={t('tournaments.period')} value={t(`tournaments.periods.${period}`)} />
      </Row>
      <AppText variant="caption" tone="muted">
        {`${t(`tournaments.scoring.${metric}`)} ${t(`tournaments.rankingRule.${metric}`)} ${t('tournaments.tieRule')}`}
      </AppText>
    </Stack>
  );
}
