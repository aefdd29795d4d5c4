import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import OrderCard from '../orders/OrderCard';
import MenuRow from '../ui/MenuRow';
import QueryState from '../ui/QueryState';
import SectionTitle from '../ui/SectionTitle';

export default function OpenOrders({ query, portfolio: { fills, unfilled } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowOf = (order) => (
    <OrderCard
      key={order.id}
      order={order}
      onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
    />
  );
  const none = (
    <MenuRow
      icon="clipboard-text-outline"
      tone="muted"
      label={t(fills > 0 ? 'home.noOpenOrders' : 'home.noOrders')}
      onPress={() => navigation.navigate('Market')}
    />
  );
  return (
    <>
      <SectionTitle
        title={t('home.openOrders')}
        action={t('common.seeAll')}
        onAction={() => navigation.navigate('Orders')}
      />
      {unfilled === 0 ? (
        none
      ) : (
        <QueryState query={query}>
          {({ items }) => (items.length > 0 ? items.map(rowOf) : none)}
        </QueryState>
      )}
      {unfilled > 0 && query.data?.next && (
        <MenuRow
          icon="dots-horizontal"
          tone="muted"
          label={t('home.moreOrders', { shown: query.data.items.length })}
          onPress={() => navigation.navigate('Orders')}
        />
      )}
    </>
  );
}
