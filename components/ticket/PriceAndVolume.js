import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Choice from './Choice';
import TicketField from './TicketField';

/** A price condition, a volume condition or both: of an order, or of a price alert. */
export default function PriceAndVolume({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, setting } = ticket;

  return (
    <>
      <Choice ticket={ticket} name="condPriceOp" />
      <TicketField optional ticket={ticket} name="condPrice" />
      <TicketField
        optional
        ticket={ticket}
        name="condVolumeMin"
        // The full keyboard, for the M and K that a number pad lacks.
        inputMode={form.relative.condVolumeMin ? 'decimal' : 'text'}
        help={t('ticket.volumeNow', {
          volume: format.volume(setting.quote.volume),
          usual: format.volume(setting.usualVolume),
        })}
      />
      {form.condPrice !== '' && form.condVolumeMin !== '' && (
        <Choice ticket={ticket} name="condJoin" />
      )}
    </>
  );
}
