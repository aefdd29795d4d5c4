import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { isUnfilled } from '../../rules/orders/conditions';
import { cardSurface, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';
import { headlineOf, kindNameOf, lifeOf, sentenceOf, sideTone, sourceOf } from './orderText';
import StatusBadge from './StatusBadge';

function Outcome({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const filled = { price: format.baht(order.fillPrice), fee: format.baht(order.fee) };
  return (
    <AppText variant="caption" tone="muted">
      {order.status === 'filled'
        ? t('orders.filledAt', filled)
        : (order.reason ?? sentenceOf(order, t, format))}
    </AppText>
  );
}

/** A fill needs no badge, since its row says so. A sale shows its profit in that place. */
function Standing({ order: { status, realizedPnl } }) {
  if (status !== 'filled') return <StatusBadge status={status} />;
  return realizedPnl == null ? null : <Change kind="baht" variant="strong" value={realizedPnl} />;
}

/** `progress` takes the place of the order's sentence, and `children` are its actions. */
export default function OrderCard({ order, progress, onPress, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const details = [
    order.exit ? t(`orders.result.${order.exit}`) : kindNameOf(order, t),
    order.source !== 'manual' && sourceOf(order, t),
    isUnfilled(order)
      ? lifeOf(order, t, format)
      : format.dateTime(order.timeline[order.timeline.length - 1].at),
  ];

  return (
    <View style={styles.card} testID="order-row">
      <Touchable onPress={onPress} style={styles.body}>
        <Stack gap={2}>
          <Row between>
            <AppText variant="strong" tone={sideTone(order.side)} style={styles.title}>
              {headlineOf(order, t, format)}
            </AppText>
            <Standing order={order} />
          </Row>
          <AppText variant="caption" tone="dim">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Stack>
        {progress || <Outcome order={order} />}
        {order.note ? (
          <AppText variant="caption" tone="dim" numberOfLines={2}>
            {`“${order.note}”`}
          </AppText>
        ) : null}
      </Touchable>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: cardSurface,
  body: { gap: 10, padding: 14 },
  title: { flex: 1 },
  actions: { paddingBottom: spacing.md, paddingHorizontal: 14 },
});
