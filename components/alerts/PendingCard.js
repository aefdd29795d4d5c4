import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { TERMS } from '../../rules/orders/validation';
import { sentenceOf } from '../orders/orderText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import FeedHeading from './FeedHeading';
import MasterNote from './MasterNote';

/** The Master's terms with the Follower's quantity. */
function ticketFor(order) {
  const scaled = { ...order, qty: order.suggestedQty || null, note: null };
  const fields = ['symbol', 'side', 'type', ...TERMS].filter((field) => scaled[field] != null);
  return Object.fromEntries(fields.map((field) => [field, scaled[field]]));
}

/** A Master's limit or conditional order that has not filled. */
export default function PendingCard({ order, last, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const badge = { label: t('alerts.notFilled'), tone: 'gold', icon: 'timer-sand' };

  return (
    <Card testID="pending-order">
      <FeedHeading entry={order} now={now} badge={badge} />
      <AppText tone="muted">{sentenceOf(order, t, format)}</AppText>
      <MasterNote entry={order} />
      <KeyValue label={t('alerts.lastPrice')} value={format.price(last)} />
      <KeyValue
        label={t('alerts.yourQty')}
        value={order.suggestedQty > 0 ? format.number(order.suggestedQty) : order.note}
      />
      {order.autoCopied && (
        <AppText variant="caption" tone="dim">
          {t('alerts.willBeCopied')}
        </AppText>
      )}
      {order.noteCode !== 'noHolding' && (
        <Button
          small
          needsNetwork
          variant="secondary"
          title={t('alerts.placeSame')}
          onPress={() => navigation.navigate('OrderTicket', ticketFor(order))}
        />
      )}
    </Card>
  );
}
