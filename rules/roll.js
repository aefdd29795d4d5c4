// The end of a trading day, for the backend's engine and the simulator alike. In this order:
// orders that are overdue expire, each portfolio's close is kept, and the market rolls.

import { bangkokDate } from './calendar.js';
import { profitOf } from './desk/origins.js';
import { navOf } from './desk/portfolio.js';

/** The day that is ending: `{at, date, prices}`, with its closing prices. */
export const endingDay = ({ dayEndsAt: at, quotes }) => ({
  at,
  date: bangkokDate(at),
  prices: Object.fromEntries(quotes.map(({ symbol, last }) => [symbol, last])),
});

/** `{date, nav}` and each follow's profit, or null for a portfolio that began after the day ended. */
export function closeOf(portfolio, { at, date, prices }) {
  if (portfolio.resetAt >= at) return null;
  const follows = portfolio.origins
    .filter(({ source }) => source === 'copy')
    .map(({ id }) => [id, profitOf(portfolio, id, prices)]);
  const nav = navOf(portfolio, prices);
  return { date, nav, ...(follows.length > 0 && { follows: Object.fromEntries(follows) }) };
}

/** The market's state as the next trading day begins. */
export function rolledState(state, { source, calendar }) {
  const at = state.dayEndsAt;
  return { ...source.roll(state, at), now: at, dayEndsAt: calendar.dayEnd(at) };
}
