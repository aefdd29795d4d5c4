import { useMemo } from 'react';
import { calendarFor, MINUTE } from '../rules/calendar';
import { studyCandles } from '../rules/ticket/likelihood';
import { outlookOf } from '../rules/ticket/outlook';
import { useGetCandlesQuery } from '../store/marketApi';
import useDebounced from './useDebounced';

/** The chances that a draft triggers (see `outlookOf`), or none until the share's candles are in. */
export default function useOutlook(draft, { quote, calendar, now, highWater }, neverExpires) {
  const { qty: _qty, note: _note, ...order } = draft;
  const daily = useGetCandlesQuery({ symbol: draft.symbol, range: '1Y' }).currentData?.items;
  const intraday = useGetCandlesQuery({ symbol: draft.symbol, range: '1W' }).currentData?.items;
  const { hours } = calendar;

  const study = useMemo(
    () =>
      daily &&
      intraday &&
      studyCandles({ daily: daily.slice(0, -1), intraday, calendar: calendarFor(hours) }),
    [daily, intraday, hours],
  );

  // Replaying a year is too much for every key and tick, so only what could move the answer counts.
  const question = useDebounced(
    JSON.stringify({
      order,
      quote: { last: quote.last, volume: Number(quote.volume.toPrecision(3)) },
      at: +now - (+now % MINUTE),
      highWater,
    }),
  );

  return useMemo(() => {
    if (!study) return [];
    const { order: asked, at, ...market } = JSON.parse(question);
    const setting = { ...market, calendar: calendarFor(hours), now: new Date(at) };
    return outlookOf(asked, study, setting, neverExpires);
  }, [study, question, hours, neverExpires]);
}
