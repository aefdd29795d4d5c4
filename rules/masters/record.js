import { drawdownOf, extendDrawdown } from '../statistics/drawdown.js';
import { deviation, growth, returnsOf } from '../statistics/returns.js';
import { riskScore } from '../statistics/risk.js';
import { skillOf } from '../statistics/skill.js';
import {
  YEAR_DAYS,
  PERIOD_DAYS,
  PERIODS,
  USUAL_PERIOD,
  closeDateBefore,
  fromDate,
  lastDays,
} from './periods.js';

// A NAV series is `[{date, nav}]`, oldest first, of one epoch: a day's value is its 16:30 close.

const OUTLINE_POINTS = 23;

/** A portfolio's closes, led by its starting cash, which counts as the close before it began. */
export const navSeries = (portfolio, snapshots) => [
  { date: closeDateBefore(portfolio.resetAt, 0), nav: portfolio.startCash },
  ...snapshots.map(({ date, nav }) => ({ date, nav })),
];

/**
 * The index's level on each date of a series, from `closes` (`[{date, level}]`, oldest first).
 * A day on which the market never ticked takes the close before it.
 */
export function indexLevelsFor(series, closes) {
  let day = 0;
  return series.map(({ date }) => {
    while (closes[day + 1]?.date <= date) day += 1;
    return closes[day].level;
  });
}

/** The skill of a series' last year. */
export function skillOfSeries(series, closes, now) {
  const year = lastDays(series, now, YEAR_DAYS);
  return skillOf(returnsOf(year.map(({ nav }) => nav)), returnsOf(indexLevelsFor(year, closes)));
}

function closedPeriod(series, closes, firstDate) {
  // A short record is held against the index on its own days.
  const [, date] = [firstDate, series[0].date].sort();
  const navs = fromDate(series, firstDate).map(({ nav }) => nav);
  return {
    outline: outlineOf(navs),
    drawdown: drawdownOf(navs),
    swing: deviation(returnsOf(navs)) ?? 0,
    indexStart: indexLevelsFor([{ date }], closes)[0],
  };
}

/** What the closed days settle, for each period. It changes only at 16:30. */
export function closedRecord(series, closes, now) {
  const periods = Object.fromEntries(
    PERIODS.map((period) => [
      period,
      closedPeriod(series, closes, closeDateBefore(now, PERIOD_DAYS[period])),
    ]),
  );
  return {
    periods,
    riskScore: riskScore(periods[USUAL_PERIOD].swing),
    skill: skillOfSeries(series, closes, now),
  };
}

/** A closed period's return and deepest fall, as fractions, with today's NAV as its last value. */
export const liveRecord = ({ outline, drawdown }, nav) => ({
  change: growth(outline[0], nav),
  maxDrawdown: extendDrawdown(drawdown, nav).worst,
});

/** At most `count` evenly spaced values, with the first and the last. */
export function thinOut(values, count) {
  if (values.length <= count) return values;
  const step = (values.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => values[Math.round(index * step)]);
}

/** Enough of a period's closes for a sparkline. */
export const outlineOf = (values) => thinOut(values, OUTLINE_POINTS);
