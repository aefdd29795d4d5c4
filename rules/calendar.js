import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { HOLIDAYS } from './holidays.js';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const STALE_AFTER = 15 * MINUTE;

// Bangkok has no daylight saving, so a fixed shift is exact, on Hermes too.
export const BANGKOK_OFFSET = 7 * HOUR;
const DAY_END = 16.5 * HOUR;
const SESSIONS = [
  [10 * HOUR, 12.5 * HOUR],
  [14 * HOUR, DAY_END],
];

/** A dayjs whose fields read as Bangkok's wall clock. For display; `fromBangkok` goes back. */
export const bangkok = (at) => dayjs.utc(+new Date(at) + BANGKOK_OFFSET);
export const fromBangkok = (wallClock) => new Date(+dayjs.utc(wallClock) - BANGKOK_OFFSET);

// Days are counted from 1970 in Bangkok, which keeps the engine's hot paths to arithmetic.
export const dayNumber = (at) => Math.floor((+new Date(at) + BANGKOK_OFFSET) / DAY);
const midnightOf = (day) => day * DAY - BANGKOK_OFFSET;
const dayOfDate = (date) => Date.parse(date) / DAY;

/** 'YYYY-MM-DD' in Bangkok. */
export const bangkokDate = (at) => new Date(dayNumber(at) * DAY).toISOString().slice(0, 10);
export const bangkokMidnight = (at) => new Date(midnightOf(dayNumber(at)));

const holidays = new Set(HOLIDAYS.map(dayOfDate));
const isWeekend = (day) => [0, 6].includes((day + 4) % 7);
const isExchangeDay = (day) => !isWeekend(day) && !holidays.has(day);

function createCalendar(hours) {
  const alwaysOpen = hours === 'always';
  const trades = alwaysOpen ? () => true : isExchangeDay;

  const sessionsOf = (day) =>
    trades(day) ? SESSIONS.map((session) => session.map((time) => midnightOf(day) + time)) : [];

  /** The number of the trading day that `at` belongs to. From 16:30 on, that is the next one. */
  function tradingDay(at) {
    let day = dayNumber(+new Date(at) + DAY - DAY_END);
    while (!trades(day)) day += 1;
    return day;
  }

  function previousTradingDay(day) {
    return trades(day - 1) ? day - 1 : previousTradingDay(day - 1);
  }

  const dayEnd = (at) => new Date(midnightOf(tradingDay(at)) + DAY_END);

  /** When the trading day that `at` belongs to opens. */
  const dayStart = (at) =>
    new Date(alwaysOpen ? dayEnd(at) - DAY : midnightOf(tradingDay(at)) + SESSIONS[0][0]);

  const isOpen = (at) =>
    alwaysOpen || sessionsOf(dayNumber(at)).some(([from, to]) => +at >= from && +at < to);

  /** Milliseconds of open market between two times. */
  function openTimeBetween(start, end) {
    if (alwaysOpen) return end - start;
    let total = 0;
    for (let day = dayNumber(start); day <= dayNumber(end); day += 1) {
      for (const [from, to] of sessionsOf(day)) {
        total += Math.max(0, Math.min(to, +end) - Math.max(from, +start));
      }
    }
    return total;
  }

  return {
    hours,
    isOpen,
    tradingDay,
    previousTradingDay,
    dayStart,
    dayEnd,
    openTimeBetween,
    tradingDate: (at) => bangkokDate(dayEnd(at)),
    isTradingDate: (date) => trades(dayOfDate(date)),
    endOfDate: (date) => new Date(midnightOf(dayOfDate(date)) + DAY_END),
    isStale: (quotedAt, now) => isOpen(now) && openTimeBetween(quotedAt, now) > STALE_AFTER,

    /** The next opening or closing. A market that never closes gives its next day's roll. */
    nextChange: (at) =>
      alwaysOpen
        ? dayEnd(at)
        : new Date(
            sessionsOf(tradingDay(at))
              .flat()
              .find((time) => time > +at),
          ),
  };
}

const calendars = { always: createCalendar('always'), set: createCalendar('set') };

/** `always` never closes; `set` keeps the Thai exchange's hours and holidays. Times are Dates. */
export const calendarFor = (hours) => calendars[hours];
