import { bangkokDate, DAY } from '../calendar.js';

export const HISTORY_DAYS = 90;

/**
 * One count a day up to today, from `changes`: [{date, count}] for the days on which it changed,
 * oldest first. It starts the day before the first Follower came, or HISTORY_DAYS ago.
 */
export function followersByDay(changes, now) {
  if (changes.length === 0) return [];
  const dayBeforeFirst = bangkokDate(Date.parse(changes[0].date) - DAY);
  return Array.from({ length: HISTORY_DAYS }, (_, day) =>
    bangkokDate(now - (HISTORY_DAYS - 1 - day) * DAY),
  )
    .filter((date) => date >= dayBeforeFirst)
    .map((date) => ({ date, count: changes.filter((day) => day.date <= date).pop()?.count ?? 0 }));
}
