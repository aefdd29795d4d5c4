import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { useCancelOrderMutation } from '../../store/ordersApi';
import ConfirmDialog from '../ui/ConfirmDialog';
import { sentenceOf } from './orderText';

/** Open while it is given an order. */
export default function CancelOrderDialog({ order, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [cancelOrder, { isLoading, error, reset }] = useCancelOrderMutation();
  if (!order) return null;

  function close() {
    reset();
    onClose();
  }

  async function confirm() {
    const { data } = await cancelOrder(order.id);
    if (!data) return;
    toast(t('orders.cancel.done'));
    close();
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('orders.cancel.title')}
      message={sentenceOf(order, t, format)}
      confirmLabel={t('orders.cancel.confirm')}
      cancelLabel={t('orders.cancel.keep')}
      loading={isLoading}
      error={error?.message}
      onConfirm={confirm}
      onCancel={close}
    />
  );
}
