import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CancelOrderDialog from '../components/orders/CancelOrderDialog';
import OrderActions from '../components/orders/OrderActions';
import OrderRow from '../components/orders/OrderRow';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import Segmented from '../components/ui/Segmented';
import useLiveQuery from '../hooks/useLiveQuery';
import { isUnfilled } from '../rules/orders/conditions';
import { useGetQuotesQuery } from '../store/marketApi';
import { useGetOrderPagesInfiniteQuery, useGetOrdersQuery } from '../store/ordersApi';
import { spacing } from '../styles/theme';

const TABS = { open: 'unfilled', filled: 'filled', cancelled: 'cancelled,rejected,expired' };
const ANY_ORDER = { limit: 1 };

/** "No orders yet" is only for someone who has never placed one. */
function Nothing({ tab, navigation }) {
  const { t } = useTranslation();
  const isNewcomer = useGetOrdersQuery(ANY_ORDER).data?.items.length === 0;
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={isNewcomer ? t('home.noOrders') : t(`orders.empty.${tab}`)}
      text={t(`orders.emptyHelp.${tab}`)}
      action={t('orders.openMarket')}
      onAction={() => navigation.navigate('Market')}
    />
  );
}

function OrderList({ tab, navigation, onCancel }) {
  const orders = useLiveQuery(useGetOrderPagesInfiniteQuery, { status: TABS[tab] });
  const quotes = useLiveQuery(useGetQuotesQuery, undefined, { skip: tab !== 'open' });

  const renderOrder = ({ item: order }) => (
    <OrderRow
      order={order}
      quote={quotes.data?.items.find((quote) => quote.symbol === order.symbol)}
      onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
    >
      {isUnfilled(order) && <OrderActions small order={order} onCancel={() => onCancel(order)} />}
    </OrderRow>
  );

  return (
    <PagedList
      query={orders}
      renderItem={renderOrder}
      empty={<Nothing tab={tab} navigation={navigation} />}
    />
  );
}

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('open');
  const [cancelling, setCancelling] = useState(null);
  const tabs = Object.keys(TABS).map((value) => ({ value, label: t(`orders.tabs.${value}`) }));

  const toAlerts = (
    <IconButton
      icon="bell-ring-outline"
      label={t('alerting.title')}
      onPress={() => navigation.navigate('PriceAlerts')}
    />
  );

  return (
    <Screen title={t('orders.title')} right={toAlerts} scroll={false}>
      <Segmented
        label={t('orders.title')}
        options={tabs}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <OrderList key={tab} tab={tab} navigation={navigation} onCancel={setCancelling} />
      <CancelOrderDialog order={cancelling} onClose={() => setCancelling(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.side, marginVertical: spacing.xs },
});
