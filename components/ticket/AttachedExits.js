import { useTranslation } from 'react-i18next';
import { MAX_VALIDITY_DAYS } from '../../rules/orders/validity';
import { attachExits } from '../../rules/ticket/shortcuts';
import Card from '../ui/Card';
import SwitchRow from '../ui/SwitchRow';
import PriceInput from './PriceInput';

export default function AttachedExits({ ticket }) {
  const { t } = useTranslation();
  const { form, review, change } = ticket;

  return (
    <Card>
      <SwitchRow
        label={t('ticket.attach')}
        help={t('ticket.attachHelp', { days: MAX_VALIDITY_DAYS })}
        value={form.attach}
        onChange={(attach) => change(attachExits(form, attach, review.price))}
      />
      {form.attach && (
        <>
          <PriceInput ticket={ticket} name="stopLoss" from={review.price} />
          <PriceInput ticket={ticket} name="takeProfit" from={review.price} />
        </>
      )}
    </Card>
  );
}
