import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Stepper from '../ui/Stepper';

/** A price in ticks, with its distance from `from` (satang), or from the last price. */
export default function PriceInput({ ticket, name, from }) {
  const { t } = useTranslation();
  const format = useFormat();
  const base = from ?? ticket.setting.quote.last;
  const price = ticket.review.draft[name];
  const move = price && format.signedPercent(((price - base) * 100) / base);

  return (
    <Stepper
      {...ticket.stepper(name)}
      placeholder={name === 'limitPrice' ? undefined : t('ticket.notSet')}
      help={move ? t(from ? 'ticket.fromBuyPrice' : 'ticket.fromLast', { move }) : undefined}
    />
  );
}
