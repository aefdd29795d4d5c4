import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { eventsWithin } from '../../rules/ticket/review';
import { useGetCalendarQuery } from '../../store/newsApi';
import Banner from '../ui/Banner';

/** Warns of results and XD days that fall within the order's life. */
export default function ComingEvents({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, review, setting } = ticket;
  const { data } = useGetCalendarQuery({ symbol: form.symbol });

  return eventsWithin(data?.items ?? [], review, setting.now).map(({ kind, at, perShare }) => (
    <Banner
      key={kind + at}
      testID={`ticket-event-${kind}`}
      icon="calendar-alert"
      text={t(`ticket.events.${kind}`, {
        day: format.day(at),
        time: format.time(at),
        perShare: format.baht(perShare),
      })}
    />
  ));
}
