import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useOffline from '../../hooks/useOffline';
import useToast from '../../hooks/useToast';
import { useRemovePriceAlertMutation } from '../../store/priceAlertsApi';
import { cardSurface } from '../../styles/theme';
import OrderProgress from '../orders/OrderProgress';
import { conditionClause } from '../orders/orderText';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

export default function PriceAlertRow({ alert, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const offline = useOffline();
  const navigation = useNavigation();
  const [removeAlert, { isLoading }] = useRemovePriceAlertMutation();
  const { id, symbol } = alert;
  const sentence = t('alerting.sentence', { symbol, when: conditionClause(alert, t, format) });

  async function remove() {
    const { error } = await removeAlert(id);
    if (error) toast(error.message, 'down');
    else toast(t('alerting.removed'));
  }

  return (
    <Row gap={0} align="flex-start" style={styles.card} testID="price-alert">
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate('TickerDetail', { symbol })}
      >
        <AppText variant="strong">{quote ? symbol : sentence}</AppText>
        {quote && <OrderProgress order={{ ...alert, kind: 'conditional' }} quote={quote} />}
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        size={20}
        label={t('alerting.remove', { sentence })}
        disabled={offline || isLoading}
        onPress={remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: cardSurface,
  body: { flex: 1, gap: 6, padding: 14, paddingRight: 0 },
});
