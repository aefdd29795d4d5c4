import { useTranslation } from 'react-i18next';
import useForm from '../../../hooks/useForm';
import useFormat from '../../../hooks/useFormat';
import useToast from '../../../hooks/useToast';
import { toBaht, toSatang } from '../../../rules/money';
import { isMetBy, trailStopOf } from '../../../rules/orders/conditions';
import { draftOf, quoteFromApi } from '../../../rules/ticket/terms';
import { useEditOrderMutation } from '../../../store/ordersApi';
import { sentenceOf } from '../../orders/orderText';
import ConfirmDialog from '../../ui/ConfirmDialog';

/** A trailing stop has no price of its own, so its line sets the distance under the high. */
function changeFor({ field, to, highWater }) {
  if (field !== 'trailPct') return { changes: { [field]: to }, price: to };
  const trailPct = Math.round((1 - toSatang(to) / highWater) * 10_000) / 100;
  return { changes: { trailPct }, price: toBaht(trailStopOf({ trailPct }, highWater)) };
}

/** Asks before a dragged line changes its order. */
export default function MoveOrderDialog({ move, quote, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const form = useForm({});
  const [edit] = useEditOrderMutation();
  const { changes, price } = changeFor(move);
  const moved = { ...move.order, ...changes };
  const words = { name: move.name, from: format.price(move.price), to: format.price(price) };
  const atOnce = isMetBy(draftOf(moved), quoteFromApi(quote), move.highWater);

  async function confirm() {
    if (!(await form.submit(() => edit({ id: moved.id, changes }).unwrap()))) return;
    toast(t('chart.moved', words));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={t('chart.moveTitle', words)}
      message={[sentenceOf(moved, t, format), atOnce && t('chart.fillsAtOnce')]
        .filter(Boolean)
        .join('\n\n')}
      confirmLabel={t('chart.move')}
      danger={atOnce}
      loading={form.busy}
      error={form.error}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
