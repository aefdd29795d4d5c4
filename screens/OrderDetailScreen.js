import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CancelOrderDialog from '../components/orders/CancelOrderDialog';
import OrderActions from '../components/orders/OrderActions';
import OrderFacts from '../components/orders/OrderFacts';
import OrderProgress from '../components/orders/OrderProgress';
import { headlineOf, sentenceOf, sideTone } from '../components/orders/orderText';
import OrderTimeline from '../components/orders/OrderTimeline';
import SaleResult from '../components/orders/SaleResult';
import StatusBadge from '../components/orders/StatusBadge';
import TriggerChart from '../components/orders/TriggerChart';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import MenuRow from '../components/ui/MenuRow';
import QueryState from '../components/ui/QueryState';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import { isUnfilled } from '../rules/orders/conditions';
import { useGetQuoteQuery } from '../store/marketApi';
import { useGetOrderQuery } from '../store/ordersApi';

function WaitingFor({ order }) {
  const { t } = useTranslation();
  const { data: quote } = useLiveQuery(useGetQuoteQuery, order.symbol);
  if (!quote) return null;
  return (
    <>
      <SectionTitle title={t('orders.waitingFor')} />
      <Card>
        <OrderProgress order={order} quote={quote} />
        <TriggerChart order={order} quote={quote} />
      </Card>
    </>
  );
}

function OrderDetail({ order, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol, parentId } = order;

  return (
    <>
      <Card lead>
        <Row between wrap>
          <AppText variant="title" tone={sideTone(order.side)}>
            {headlineOf(order, t, format)}
          </AppText>
          <StatusBadge status={order.status} />
        </Row>
        <AppText tone="muted">{sentenceOf(order, t, format)}</AppText>
        {order.realizedPnl != null && <SaleResult order={order} />}
      </Card>
      {isUnfilled(order) && <WaitingFor order={order} />}
      {order.note ? (
        <>
          <SectionTitle title={t('ticket.fields.note')} />
          <Card>
            <AppText>{order.note}</AppText>
          </Card>
        </>
      ) : null}
      <SectionTitle title={t('orders.timeline.title')} />
      <Card>
        <OrderTimeline events={order.timeline} />
      </Card>
      <SectionTitle title={t('orders.details')} />
      <OrderFacts order={order} />
      {parentId && (
        <MenuRow
          icon="link-variant"
          label={t('orders.seeParent')}
          onPress={() => navigation.push('OrderDetail', { id: parentId })}
        />
      )}
      <MenuRow
        icon="chart-line"
        label={t('orders.seeTicker', { symbol })}
        onPress={() => navigation.navigate('TickerDetail', { symbol })}
      />
    </>
  );
}

export default function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetOrderQuery, route.params.id);
  const [cancelling, setCancelling] = useState(null);
  const order = query.data;

  return (
    <Screen
      title={t('orders.detailTitle')}
      onRefresh={query.refetch}
      footer={
        order && isUnfilled(order) ? (
          <OrderActions order={order} onCancel={() => setCancelling(order)} />
        ) : null
      }
    >
      <QueryState query={query}>
        {(loaded) => <OrderDetail order={loaded} navigation={navigation} />}
      </QueryState>
      <CancelOrderDialog order={cancelling} onClose={() => setCancelling(null)} />
    </Screen>
  );
}
