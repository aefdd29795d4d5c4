import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import { useGetSalesInfiniteQuery } from '../../store/performanceApi';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import ExportButton from './ExportButton';
import HistoryCard from './HistoryCard';

export default function SaleList({ since }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useLiveQuery(useGetSalesInfiniteQuery);

  function badgeOf({ exit, source }) {
    if (exit) return t(`trading.exit.${exit}`);
    return source === 'manual' ? null : t(`performance.source.${source}`);
  }

  return (
    <PagedList
      query={query}
      header={<ExportButton />}
      empty={<EmptyState title={t('performance.noSales')} text={t('performance.noSalesText')} />}
      renderItem={({ item: sale }) => (
        <HistoryCard
          {...sale}
          since={since}
          amount={sale.realizedPnl}
          badge={badgeOf(sale)}
          detail={t('performance.sold', {
            qty: format.number(sale.qty),
            price: format.price(sale.price),
          })}
          onPress={() => navigation.navigate('OrderDetail', { id: sale.orderId })}
        />
      )}
    />
  );
}
