// The end of a trading day, for the backend's engine and the simulator alike. In this order:
// orders that are overdue expire, each portfolio's close is kept, and the market rolls.

import { bangkokDate } from './calendar.js';
import { navOf } from './desk/portfolio.js';

/** The day that is ending: `{at, date, prices}`, with its closing prices. */
export const endingDay = ({ dayEndsAt: at, quotes }) => ({
  at,
  date: bangkokDate(at),
  prices: Object.fromEntries(quotes.map(({ symbol, last }) => [symbol, last])),
});

/** `{date, nav}`, or null for a portfolio that began only after the day ended. */
export const closeOf = (portfolio, { at, date, prices }) =>
  portfolio.resetAt < at ? { date, nav: navOf(portfolio, prices) } : null;

/** The market's state as the next trading day begins. */
export function rolledState(state, { source, calendar }) {
  const at = state.dayEndsAt;
  return { ...source.roll(state, at), now: at, dayEndsAt: calendar.dayEnd(at) };
}
