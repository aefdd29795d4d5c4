import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import { useGetDividendsInfiniteQuery } from '../../store/performanceApi';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import HistoryCard from './HistoryCard';

export default function DividendList({ since }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useLiveQuery(useGetDividendsInfiniteQuery);

  return (
    <PagedList
      query={query}
      empty={
        <EmptyState title={t('performance.noDividends')} text={t('performance.noDividendsText')} />
      }
      renderItem={({ item: { qty, perShare, ...dividend } }) => (
        <HistoryCard
          {...dividend}
          since={since}
          detail={t('performance.paidOn', {
            qty: format.number(qty),
            perShare: format.baht(perShare),
          })}
          onPress={() => navigation.navigate('TickerDetail', { symbol: dividend.symbol })}
        />
      )}
    />
  );
}
