import { DAY } from '../calendar.js';
import { openReplay } from '../copying/replay.js';
import { navOf } from '../desk/portfolio.js';
import { previewView } from '../views/masters.js';
import { WINDOW_DAYS } from './record.js';

/**
 * What auto-copying a Master would have done, through the real sizing and the real desk. Each copy
 * fills at the Master's own price, since the quote after it is not kept.
 *
 *   settings  {allocationPct, perTradeCap}
 *   trades    the Master's, oldest first
 *   days      [{at, prices}]: each day's close since the first trade or earlier, and then now
 */
export function previewCopying({ settings, startCash, startAt, trades, days, calendar }) {
  const { desk, portfolio, copy } = openReplay({
    settings,
    startCash,
    startAt,
    prices: {},
    calendar,
  });
  const skipped = { tooSmall: 0, noHolding: 0 };

  function copyTrade(fill) {
    const { note } = copy(fill);
    if (note in skipped) skipped[note] += 1;
  }

  let next = 0;
  const navs = days.map((day) => {
    // A trade at 16:30 sharp belongs to the day that begins then.
    const isInDay = (trade) => day === days.at(-1) || trade.at < day.at;
    for (; next < trades.length && isInDay(trades[next]); next += 1) copyTrade(trades[next]);
    return navOf(portfolio, day.prices);
  });

  const copies = desk.journal.trades;
  return {
    navs: [startCash, ...navs],
    fees: copies.reduce((sum, { fee }) => sum + fee, 0),
    trades: trades.length,
    copied: copies.length,
    ...skipped,
  };
}

export const TRADES_REPLAYED = 2000;

/** Replays the Master's last 90 days for a Follower who began with the viewer's NAV in cash. */
export function previewOf(market, { master, viewer, trades, closes, settings }) {
  const now = market.now();
  const recordStart = trades.length === TRADES_REPLAYED ? trades.at(-1).at : master.resetAt;
  const startAt = new Date(Math.max(now - WINDOW_DAYS * DAY, recordStart));

  const result = previewCopying({
    settings,
    startAt,
    startCash: navOf(viewer, market.prices()),
    trades: trades.filter(({ at }) => at >= startAt).reverse(),
    days: [...closes.filter(({ at }) => at > startAt), { at: now, prices: market.prices() }],
    calendar: market.calendar,
  });
  return previewView(result, Math.max(1, Math.floor((now - startAt) / DAY)));
}
