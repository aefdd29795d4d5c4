import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { eventsWithin } from '../../rules/ticket/review';
import { useGetCalendarQuery } from '../../store/newsApi';
import Hint from '../ui/Hint';
import Remark from './Remark';

/** Warns of results and XD days that fall within the order's life. */
export default function ComingEvents({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, review, setting } = ticket;
  const { data } = useGetCalendarQuery({ symbol: form.symbol });

  return eventsWithin(data?.items ?? [], review, setting.now).map(({ kind, at, perShare }) => {
    const text = t(`ticket.events.${kind}`, {
      day: format.day(at),
      time: format.time(at),
      perShare: format.baht(perShare),
    });
    return (
      <Remark
        key={kind + at}
        testID={`ticket-event-${kind}`}
        icon="calendar-alert"
        tone="gold"
        text={text}
      >
        <Hint title={text} text={t(`ticket.eventHints.${kind}`)} />
      </Remark>
    );
  });
}
