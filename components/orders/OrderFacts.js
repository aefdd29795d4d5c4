import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { orderTotals } from '../../rules/fees';
import { toBaht, toSatang } from '../../rules/money';
import { isUnfilled } from '../../rules/orders/conditions';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import { kindNameOf, sourceOf } from './orderText';

function settlementOf(order, format) {
  const { gross, net } = orderTotals(order.side, order.qty, toSatang(order.fillPrice));
  return {
    requestedQty: order.requestedQty !== order.qty && format.number(order.requestedQty),
    fillPrice: format.baht(order.fillPrice),
    total: format.baht(toBaht(gross)),
    fee: format.baht(order.fee),
    net: format.baht(toBaht(net)),
  };
}

const waitingFactsOf = (order, t, format) => ({
  requestedQty: order.coveredQty !== order.qty && format.number(order.qty),
  highWater: order.highWater && format.baht(order.highWater),
  heldCash: order.heldCash && format.baht(order.heldCash),
  expiresAt: order.expiresAt ? format.dateTime(order.expiresAt) : t('orders.neverExpires'),
});

export default function OrderFacts({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = {
    type: kindNameOf(order, t),
    source: sourceOf(order, t),
    ...(order.status === 'filled' && settlementOf(order, format)),
    ...(isUnfilled(order) && waitingFactsOf(order, t, format)),
  };

  return (
    <Card>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <KeyValue
            key={name}
            label={t(`orders.facts.${name}`)}
            value={value}
            strong={name === 'net'}
          />
        ))}
    </Card>
  );
}
