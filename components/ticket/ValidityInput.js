import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { MAX_VALIDITY_DAYS, validDates } from '../../rules/orders/validity';
import { validityOf } from '../../rules/ticket/form';
import Banner from '../ui/Banner';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import Control from './Control';
import DayGrid from './DayGrid';

export default function ValidityInput({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const { calendar, now } = ticket.setting;
  const validity = validityOf(ticket.form, ticket.setting);
  const { validUntil } = ticket.review.draft;
  const dates = validDates(calendar, now);
  const latest = dates[dates.length - 1];
  const isPicked = validUntil !== undefined && validUntil !== latest;

  function choose(chosen) {
    ticket.change({ validity: chosen });
    setPicking(false);
  }
  const chipFor = (value) => ({ selected: validity === value, onPress: () => choose(value) });

  return (
    <Stack gap={0}>
      <SectionTitle title={t('ticket.fields.validUntil')} hint={t('ticket.validityHelp')} />
      <Control name="validity">
        <Row wrap gap={4}>
          {ticket.review.protects && (
            <Chip label={t('orders.untilSold')} {...chipFor('untilSold')} />
          )}
          <Chip label={t('ticket.dayOrder')} {...chipFor('day')} />
          <Chip label={t('ticket.days', { days: MAX_VALIDITY_DAYS })} {...chipFor(latest)} />
          <Chip
            icon="calendar-outline"
            label={isPicked ? format.day(validUntil) : t('ticket.pickDay')}
            selected={isPicked}
            onPress={() => setPicking(true)}
          />
        </Row>
      </Control>
      <Banner tone="down" text={ticket.errorOf('validUntil')} />
      <Sheet visible={picking} onClose={() => setPicking(false)} title={t('ticket.lastDay')}>
        <DayGrid dates={dates} value={validUntil ?? dates[0]} onChange={choose} />
      </Sheet>
    </Stack>
  );
}
