import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useOffline from '../../hooks/useOffline';
import useToast from '../../hooks/useToast';
import { useDismissAlertMutation } from '../../store/alertsApi';
import Button from '../ui/Button';
import Row from '../ui/Row';
import { copyTicket } from './copyTicket';

const NOTHING_TO_SELL = ['noHolding', 'sharesHeld'];

export default function AlertActions({ alert }) {
  const { t } = useTranslation();
  const toast = useToast();
  const offline = useOffline();
  const navigation = useNavigation();
  const [dismiss, { isLoading }] = useDismissAlertMutation();
  const { id, side, suggestedQty, noteCode } = alert;
  // A copy that is too small can still be made by hand, starting from one lot.
  const canCopy = suggestedQty > 0 || !NOTHING_TO_SELL.includes(noteCode);
  const ticket = { ...copyTicket(alert), alertId: id };

  async function onDismiss() {
    const { error } = await dismiss(id);
    if (error) toast(error.message, 'down');
  }

  return (
    <Row>
      <Button
        small
        grow
        variant="secondary"
        title={t('alerts.dismiss')}
        disabled={offline}
        loading={isLoading}
        onPress={onDismiss}
      />
      {canCopy && (
        <Button
          small
          grow
          needsNetwork
          variant={side}
          title={t('alerts.copyNow')}
          onPress={() => navigation.navigate('OrderTicket', ticket)}
        />
      )}
    </Row>
  );
}
