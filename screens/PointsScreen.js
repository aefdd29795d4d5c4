import { useTranslation } from 'react-i18next';
import PointRow from '../components/points/PointRow';
import PointsSummary from '../components/points/PointsSummary';
import Card from '../components/ui/Card';
import EmptyState from '../components/ui/EmptyState';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import { useGetPointsInfiniteQuery } from '../store/pointsApi';

export default function PointsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useLiveQuery(useGetPointsInfiniteQuery);
  const summary = query.data?.pages[0];

  const captionOf = ({ at, rank }) =>
    [rank && t('tournaments.place', { rank }), format.dateTime(at)].filter(Boolean).join(' · ');

  return (
    <Screen title={t('points.title')} scroll={false}>
      <PagedList
        query={query}
        header={summary && <PointsSummary {...summary} />}
        empty={
          <EmptyState
            icon="star-circle-outline"
            title={t('points.empty')}
            text={t('points.emptyText')}
            action={t('points.openMarket')}
            onAction={() => navigation.navigate('Market')}
          />
        }
        renderItem={({ item }) => (
          <Card>
            <PointRow
              reason={item.reason}
              caption={captionOf(item)}
              amount={`+${format.number(item.amount)}`}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
