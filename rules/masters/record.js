import { DAY, bangkokDate, calendarFor } from '../calendar.js';
import { drawdownOf, extendDrawdown } from '../statistics/drawdown.js';
import { growth, returnsOf } from '../statistics/returns.js';
import { riskScore } from '../statistics/risk.js';

// A NAV series is `[{date, nav}]`, oldest first, of one epoch: a day's value is its 16:30 close.

export const WINDOW_DAYS = 90;

/** The date of the last 16:30 that is at least `days` before `now`. */
export const closeDateBefore = (now, days) =>
  bangkokDate(calendarFor('always').dayEnd(now) - (days + 1) * DAY);

/** A portfolio's closes, led by its starting cash, which counts as the close before it began. */
export const navSeries = (portfolio, snapshots) => [
  { date: closeDateBefore(portfolio.resetAt, 0), nav: portfolio.startCash },
  ...snapshots.map(({ date, nav }) => ({ date, nav })),
];

/** The part of a series that covers the last `days`, from the value that it had when they began. */
export function lastDays(series, now, days) {
  const firstDate = closeDateBefore(now, days);
  const start = series.findLastIndex(({ date }) => date <= firstDate);
  return series.slice(Math.max(0, start));
}

/** What the closed days of the 3-month window settle. It changes only at 16:30. */
export function closedRecord(series, now) {
  const navs = lastDays(series, now, WINDOW_DAYS).map(({ nav }) => nav);
  return { navs, drawdown: drawdownOf(navs), riskScore: riskScore(returnsOf(navs)) };
}

/** The window's return and deepest fall, as fractions, with today's NAV as its last value. */
export const liveRecord = (closed, nav) => ({
  change: growth(closed.navs[0], nav),
  maxDrawdown: extendDrawdown(closed.drawdown, nav).worst,
});

/** At most `count` evenly spaced values, with the first and the last. */
export function thinOut(values, count) {
  if (values.length <= count) return values;
  const step = (values.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => values[Math.round(index * step)]);
}
