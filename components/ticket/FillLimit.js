import { useTranslation } from 'react-i18next';
import { limitTheFill } from '../../rules/ticket/shortcuts';
import SwitchRow from '../ui/SwitchRow';
import TicketCard from './TicketCard';
import TicketField from './TicketField';

/** Makes a conditional order a stop-limit. */
export default function FillLimit({ ticket }) {
  const { t } = useTranslation();
  const { form, review, change } = ticket;

  return (
    <TicketCard>
      <SwitchRow
        label={t('ticket.withLimit')}
        help={t(`ticket.withLimitHelp.${form.side}`)}
        value={form.withLimit}
        onChange={(isOn) => change(limitTheFill(form, isOn, review))}
      />
      {form.withLimit && <TicketField ticket={ticket} name="limitPrice" />}
    </TicketCard>
  );
}
