// A room keeps the exchange's hours, and ticks on a fixed grid of market time. How fast it is
// played changes only how soon each tick comes, so every speed gives the same market.

import { MINUTE } from '../../rules/calendar.js';

/** A Monday at 10:00 in Bangkok: the time of every room's tick 0. */
export const OPENING = new Date('2027-01-11T03:00:00Z');
export const MINUTES_A_DAY = 300;
const [OPENS_AT, LUNCH_AT, LUNCH_MINUTES] = [10 * 60, 12.5 * 60, 90];

export const ticksADay = ({ tickMinutes }) => MINUTES_A_DAY / tickMinutes;

/** The tick at `[day, 'HH:MM']`, where the first day is 1. */
export function tickAt(plan, [day, time]) {
  const [hours, minutes] = time.split(':').map(Number);
  const clock = hours * 60 + minutes;
  const traded = clock - OPENS_AT - (clock > LUNCH_AT ? LUNCH_MINUTES : 0);
  return (day - 1) * ticksADay(plan) + Math.floor(traded / plan.tickMinutes);
}

export function timeAfter(at, { tickMinutes }, calendar) {
  const next = new Date(+at + tickMinutes * MINUTE);
  return calendar.isOpen(next) ? next : calendar.nextChange(next);
}
