import { calendarFor } from '../../rules/calendar';

const { endOfDate } = calendarFor('always');

/**
 * The daily NAVs as chart points, each at its close, ending on the live NAV. The API dates that one by the
 * day being traded, which from 16:30 on is tomorrow, so it is drawn at `now`.
 */
export function navPoints(days, nav, now) {
  const closes = days.slice(0, -1).map((day) => ({ x: +endOfDate(day.date), y: day.nav }));
  return [...closes, { x: Math.max(now, (closes.at(-1)?.x ?? 0) + 1), y: nav }];
}
