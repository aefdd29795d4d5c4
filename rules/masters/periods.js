import { DAY, bangkokDate, calendarFor } from '../calendar.js';

export const WINDOW_DAYS = 90;
export const YEAR_DAYS = 365;
export const PERIOD_DAYS = { '1M': 30, '3M': WINDOW_DAYS, '1Y': YEAR_DAYS };
export const PERIODS = Object.keys(PERIOD_DAYS);
export const USUAL_PERIOD = '3M';

/** A Master with no fill for this long is labelled inactive. */
export const INACTIVE_DAYS = 14;

/** The date of the last 16:30 that is at least `days` before `now`. */
export const closeDateBefore = (now, days) =>
  bangkokDate(calendarFor('always').dayEnd(now) - (days + 1) * DAY);

/** A series from the value that it had on `firstDate`. */
export function fromDate(series, firstDate) {
  const start = series.findLastIndex(({ date }) => date <= firstDate);
  return series.slice(Math.max(0, start));
}

/** The part of a series that covers the last `days`, from the value that it had when they began. */
export const lastDays = (series, now, days) => fromDate(series, closeDateBefore(now, days));
