import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** Edit and Cancel, for an unfilled order. */
export default function OrderActions({ order, onCancel, small }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = { variant: 'secondary', needsNetwork: true, grow: true, small };

  return (
    <Row>
      {order.type !== 'market' && (
        <Button
          {...shared}
          title={t('common.edit')}
          onPress={() =>
            navigation.navigate('OrderTicket', { symbol: order.symbol, editId: order.id })
          }
        />
      )}
      <Button {...shared} title={t('orders.cancel.action')} onPress={onCancel} />
    </Row>
  );
}
