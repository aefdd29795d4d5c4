import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import AppText from '../ui/AppText';
import TicketField from './TicketField';

/** The fields of an exit of this `kind`, whether it is the order itself or is attached to a buy. */
export default function ExitInputs({ ticket, kind }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stop = ticket.review.outcomes.find(({ name }) => name === 'trailing')?.price;

  return (
    <>
      {kind === 'trailing' ? (
        <TicketField
          ticket={ticket}
          name="trailPct"
          caption={stop && t('ticket.trailNow', { price: format.baht(toBaht(stop)) })}
        />
      ) : (
        <>
          <TicketField optional ticket={ticket} name="stopLoss" />
          <TicketField optional ticket={ticket} name="takeProfit" />
        </>
      )}
      <AppText variant="caption" tone="dim">
        {t(`ticket.exitHelp.${kind}`)}
      </AppText>
    </>
  );
}
