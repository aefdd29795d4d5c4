import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import TriggerChart from '../orders/TriggerChart';
import Stack from '../ui/Stack';
import Remark from './Remark';

/** A complete order's prices on a chart, and its small print. */
export default function ReadBack({ ticket, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, expiresAt, price, cautions } = ticket.review;
  const order = { ...ticket.terms, highWater: toBaht(ticket.setting.highWater) };

  return (
    <Stack gap={8}>
      {expiresAt && (draft.type !== 'market' || !quote.market.open) && (
        <Remark
          icon="clock-outline"
          text={t('ticket.expires', { day: format.date(expiresAt), time: format.time(expiresAt) })}
        />
      )}
      {cautions.map((name) => (
        <Remark key={name} icon="alert-outline" tone="gold" text={t(`ticket.cautions.${name}`)} />
      ))}
      {draft.type === 'conditional' && (
        <Remark
          icon="calculator-variant-outline"
          text={t('ticket.estimatedAt', { price: format.baht(toBaht(price)) })}
        />
      )}
      <TriggerChart order={order} quote={quote} />
    </Stack>
  );
}
