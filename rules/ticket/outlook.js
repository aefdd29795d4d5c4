// Which chances the ticket states, and how it words them.

import { bangkokDate, DAY } from '../calendar.js';
import { validDates } from '../orders/validity.js';
import { chancesOf } from './likelihood.js';

/** A longer validity is offered when it adds this much to the chance. */
const WORTH_OFFERING = 0.1;

/**
 * One or two chances, as [{ span, date, chance, isOffer }]: over the order's own life, and then over a
 * longer one that would help. `span` is 'today', 'date', 'week' or 'month'. An order that never expires
 * gets a week and a month.
 */
export function outlookOf(draft, study, setting, neverExpires = draft.untilSold) {
  const { calendar, now } = setting;
  const dates = validDates(calendar, now);
  const chances = chancesOf(draft, study, setting, dates.length);
  const by = (span, date) => ({ span, date, chance: chances[dates.indexOf(date)] });

  const inAWeek = bangkokDate(+now + 7 * DAY);
  const week = by('week', dates.findLast((date) => date <= inAWeek) ?? dates[0]);
  const month = by('month', dates.at(-1));
  if (neverExpires) return [week, month];

  const lastDay = draft.validUntil ?? dates[0];
  const own =
    [month, week].find(({ date }) => date === draft.validUntil) ??
    by(lastDay === bangkokDate(now) ? 'today' : 'date', lastDay);
  const longer = [week, month].find(({ chance }) => chance >= own.chance + WORTH_OFFERING);
  return longer ? [own, { ...longer, isOffer: true }] : [own];
}

// prettier-ignore
const ODDS = [[1, 50], [1, 20], [1, 10], [1, 7], [1, 5], [1, 4], [1, 3], [2, 5], [1, 2], [3, 5], [2, 3], [3, 4], [4, 5], [9, 10]];

/** A chance as people say it: { wording: 'about', times: 1, outOf: 10 }, or 'rare', or 'sure'. */
export function oddsOf(chance) {
  if (chance < 0.015) return { wording: 'rare' };
  if (chance > 0.95) return { wording: 'sure' };
  const miss = ([times, outOf]) => Math.abs(times / outOf - chance);
  const [times, outOf] = ODDS.reduce((best, odds) => (miss(odds) < miss(best) ? odds : best));
  return { wording: 'about', times, outOf };
}
