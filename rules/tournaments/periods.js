import { bangkok, DAY, fromBangkok } from '../calendar.js';
import { Refusal } from '../refusal.js';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };

export const PERIODS = [...Object.keys(UNITS), 'custom'];
export const STATUSES = ['active', 'upcoming', 'finished'];
export const MAX_WINDOW_DAYS = 1830;

/** One period after `startAt`, by Bangkok's calendar. */
export const periodEnd = (period, startAt) => fromBangkok(bangkok(startAt).add(1, UNITS[period]));

/** The Bangkok day, week (from Monday), month or year that `at` falls in. */
export function periodAround(period, at) {
  const clock = bangkok(at);
  const start =
    period === 'weekly'
      ? clock.startOf('day').subtract((clock.day() + 6) % 7, 'day')
      : clock.startOf(UNITS[period]);
  const startAt = fromBangkok(start);
  return { startAt, endAt: periodEnd(period, startAt) };
}

/** Fills in the times that were left out from the period. A custom period needs its end. */
export function completeWindow({ period, startAt, endAt }, now) {
  if (period === 'custom') {
    if (!endAt) throw new Refusal('tournamentEndRequired', { field: 'endAt' });
    return { startAt: startAt ?? now, endAt };
  }
  const start = startAt ?? periodAround(period, now).startAt;
  return { startAt: start, endAt: endAt ?? periodEnd(period, start) };
}

export function checkWindow({ startAt, endAt }, now) {
  const field = 'endAt';
  if (endAt <= startAt) throw new Refusal('tournamentEndBeforeStart', { field });
  if (endAt <= now) throw new Refusal('tournamentEndPassed', { field });
  if (endAt - startAt > MAX_WINDOW_DAYS * DAY) {
    throw new Refusal('tournamentTooLong', { field, params: { days: MAX_WINDOW_DAYS } });
  }
}

/** The window's full length, so that every entrant is divided by the same figure. */
export const monthsIn = ({ startAt, endAt }) => (endAt - startAt) / (30 * DAY);

/** How much of the window has passed, from 0 to 1. */
export const elapsedShare = ({ startAt, endAt }, now) =>
  Math.min(1, Math.max(0, (now - startAt) / (endAt - startAt)));
