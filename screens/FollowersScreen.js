import { useTranslation } from 'react-i18next';
import LineChart from '../components/charts/LineChart';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import StatTile from '../components/ui/StatTile';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import { useGetFollowersQuery } from '../store/followsApi';
import { toneOf } from '../styles/theme';

function Following({ summary: { followers, history, copies, points, followersProfit } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = history.map(({ date, count }) => ({ x: Date.parse(date), y: count }));

  return (
    <>
      <Card lead>
        <AppText variant="label" tone="teal">
          {t('followers.now')}
        </AppText>
        <AppText numeric variant="display" testID="follower-count">
          {format.number(followers)}
        </AppText>
        {counts.length > 0 ? (
          <LineChart
            label={t('followers.overTime')}
            series={[{ points: counts, color: 'accent', area: true }]}
            formatX={format.day}
            formatY={(count) => (Number.isInteger(count) ? format.number(count) : '')}
          />
        ) : (
          <AppText tone="muted">{t('followers.none')}</AppText>
        )}
      </Card>
      <Row align="stretch">
        <StatTile
          label={t('followers.copies')}
          value={format.number(copies)}
          caption={t('followers.copiesCaption')}
        />
        <StatTile
          label={t('followers.points')}
          value={format.number(points)}
          tone="gold"
          caption={t('followers.pointsCaption')}
        />
      </Row>
      <Row>
        <StatTile
          label={t('followers.profit')}
          value={format.signedBaht(followersProfit)}
          tone={toneOf(followersProfit)}
          caption={t('followers.profitCaption')}
        />
      </Row>
      <AppText variant="caption" tone="dim">
        {t('followers.whatTheySee')}
      </AppText>
    </>
  );
}

export default function FollowersScreen() {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetFollowersQuery);
  return (
    <Screen title={t('followers.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{(summary) => <Following summary={summary} />}</QueryState>
    </Screen>
  );
}
