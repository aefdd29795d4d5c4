import { bangkokDate, DAY } from '../calendar.js';
import { Refusal } from '../refusal.js';

export const MAX_VALIDITY_DAYS = 30;

/** The trading dates that an order placed now may stay until, soonest first. */
export function validDates(calendar, now) {
  return Array.from({ length: MAX_VALIDITY_DAYS + 1 }, (_, days) =>
    bangkokDate(+now + days * DAY),
  ).filter((date) => calendar.isTradingDate(date) && calendar.endOfDate(date) > now);
}

export const latestValidDate = (calendar, now) => validDates(calendar, now).pop();

export const isOverdue = ({ expiresAt }, now) => expiresAt != null && expiresAt <= now;

/** 16:30 on the chosen trading day, or on the present one when none is chosen. Null for never. */
export function expiryOf({ validUntil, untilSold }, calendar, now) {
  if (untilSold) return null;
  if (validUntil == null) return calendar.dayEnd(now);
  if (!validDates(calendar, now).includes(validUntil)) {
    throw new Refusal('validUntilOutOfRange', {
      field: 'validUntil',
      params: { days: MAX_VALIDITY_DAYS },
    });
  }
  return calendar.endOfDate(validUntil);
}
