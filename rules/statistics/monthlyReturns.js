import { growth } from './returns.js';

/**
 * `[{month: 'YYYY-MM', change}]` from `[{date, nav}]`, oldest first. A month runs from the last
 * value of the month before; the first one runs from the first value.
 */
export function monthlyReturns(points) {
  const closes = new Map(points.slice(1).map(({ date, nav }) => [date.slice(0, 7), nav]));
  const navs = [points[0].nav, ...closes.values()];
  return [...closes.keys()].map((month, index) => ({
    month,
    change: growth(navs[index], navs[index + 1]),
  }));
}
