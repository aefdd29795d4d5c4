import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CancelOrderDialog from '../components/orders/CancelOrderDialog';
import OrderActions from '../components/orders/OrderActions';
import OrderRow from '../components/orders/OrderRow';
import EmptyState from '../components/ui/EmptyState';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import Segmented from '../components/ui/Segmented';
import useLiveQuery from '../hooks/useLiveQuery';
import { isUnfilled } from '../rules/orders/conditions';
import { QUOTE_POLL_MS, useGetQuotesQuery } from '../store/marketApi';
import { ORDER_POLL_MS, useGetOrderPagesInfiniteQuery } from '../store/ordersApi';
import { spacing } from '../styles/theme';

// A poll reads every loaded page again, so the long histories are polled seldom.
const HISTORY_POLL_MS = 15_000;

const TABS = {
  open: { status: 'unfilled', pollMs: ORDER_POLL_MS },
  filled: { status: 'filled', pollMs: HISTORY_POLL_MS },
  cancelled: { status: 'cancelled,rejected,expired', pollMs: HISTORY_POLL_MS },
};

function OrderList({ tab, navigation, onCancel }) {
  const { t } = useTranslation();
  const { status, pollMs } = TABS[tab];
  const orders = useLiveQuery(useGetOrderPagesInfiniteQuery, { status }, pollMs);
  const quotes = useLiveQuery(useGetQuotesQuery, undefined, QUOTE_POLL_MS, {
    skip: tab !== 'open',
  });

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
      empty={
        <EmptyState
          icon="clipboard-text-outline"
          title={t(`orders.empty.${tab}`)}
          text={t(`orders.emptyHelp.${tab}`)}
          action={t('orders.openMarket')}
          onAction={() => navigation.navigate('Market')}
        />
      }
    />
  );
}

export default function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('open');
  const [cancelling, setCancelling] = useState(null);
  const tabs = Object.keys(TABS).map((value) => ({ value, label: t(`orders.tabs.${value}`) }));

  return (
    <Screen title={t('orders.title')} scroll={false}>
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
