import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { MAX_VALIDITY_DAYS, validDates } from '../../rules/orders/validity';
import Banner from '../ui/Banner';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Sheet from '../ui/Sheet';
import DayGrid from './DayGrid';

export default function ValidityInput({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const { calendar, now } = ticket.setting;
  const { validUntil } = ticket.form;
  const dates = validDates(calendar, now);
  const latest = dates[dates.length - 1];
  const isPicked = validUntil !== null && validUntil !== latest;

  function choose(date) {
    ticket.change({ validUntil: date });
    setPicking(false);
  }
  const chipFor = (date) => ({ selected: validUntil === date, onPress: () => choose(date) });

  return (
    <>
      <SectionTitle title={t('ticket.fields.validUntil')} hint={t('ticket.validityHelp')} />
      <Row wrap>
        <Chip label={t('ticket.dayOrder')} {...chipFor(null)} />
        <Chip label={t('ticket.days', { days: MAX_VALIDITY_DAYS })} {...chipFor(latest)} />
        <Chip
          icon="calendar-outline"
          label={isPicked ? format.day(validUntil) : t('ticket.pickDay')}
          selected={isPicked}
          onPress={() => setPicking(true)}
        />
      </Row>
      <Banner tone="down" text={ticket.errorOf('validUntil')} />
      <Sheet visible={picking} onClose={() => setPicking(false)} title={t('ticket.lastDay')}>
        <DayGrid dates={dates} value={validUntil ?? dates[0]} onChange={choose} />
      </Sheet>
    </>
  );
}
