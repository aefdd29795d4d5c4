// What auto-copying a Master would have done, through the real copying rules and the real desk. Each
// copy fills at the Master's own price, since the quote after it is not kept.

import { DAY, calendarFor } from '../calendar.js';
import { openReplay } from '../copying/replay.js';
import { untrackedPct } from '../copying/weights.js';
import { navOf } from '../desk/portfolio.js';
import { sumOf } from '../lists.js';
import { previewView } from '../views/preview.js';
import { WINDOW_DAYS, closeDateBefore } from './periods.js';
import { payReplayDividends } from './replayDesk.js';

export const TRADES_REPLAYED = 2000;

// Past this share of an amount in the wrong place, a copy no longer resembles its Master.
const MOST_UNTRACKED_PCT = 15;
const ROUND_AMOUNTS = [20, 50, 100, 200, 300, 500, 1000].map((thousands) => thousands * 1000_00);

/** A Master's `{cash, positions}`, which can be taken through their trades and dividends either way. */
function walkingBooks({ cash, positions }) {
  const books = { cash, positions: positions.map(({ symbol, qty }) => ({ symbol, qty })) };

  function apply({ kind, amount, symbol, side, qty, price, fee }, direction) {
    if (kind === 'dividend') {
      books.cash += direction * amount;
      return;
    }
    const bought = side === 'buy' ? qty : -qty;
    const position = books.positions.find((held) => held.symbol === symbol);
    if (position) position.qty += direction * bought;
    else books.positions.push({ symbol, qty: direction * bought });
    books.positions = books.positions.filter((held) => held.qty > 0);
    books.cash -= direction * (bought * price + fee);
  }
  return { books, redo: (event) => apply(event, 1), undo: (event) => apply(event, -1) };
}

/** The Master's last 90 days, or as many as their newest trades cover, day by day. */
function masterDays({ master, trades, dividends, closes }, { now, prices: pricesNow }) {
  const oldest = trades.length === TRADES_REPLAYED ? trades.at(-1) : { at: master.resetAt, seq: 0 };
  const windowStart = calendarFor('always').endOfDate(closeDateBefore(now, WINDOW_DAYS));
  const startAt = new Date(Math.max(windowStart, oldest.at));
  const events = [...trades, ...dividends]
    .filter(({ at, seq, epoch }) => at >= startAt && seq >= oldest.seq && epoch === master.epoch)
    .filter(({ seq }) => seq <= master.seq)
    .sort((a, b) => a.seq - b.seq);

  const { books, undo, redo } = walkingBooks(master);
  [...events].reverse().forEach(undo);
  const startPrices = (closes.findLast(({ at }) => at <= startAt) ?? closes[0]).prices;
  const start = { startAt, prices: startPrices, master: walkingBooks(books).books };

  const prices = { ...startPrices };
  const ends = [...closes.filter(({ at }) => at > startAt), { at: now, prices: pricesNow }];
  let next = 0;
  const days = ends.map((end) => {
    const ofTheDay = [];
    // A trade at 16:30 sharp belongs to the day that begins then.
    for (; next < events.length && (end === ends.at(-1) || events[next].at < end.at); next += 1) {
      const event = events[next];
      redo(event);
      prices[event.symbol] = event.price ?? prices[event.symbol] - event.perShare;
      ofTheDay.push({ ...event, masterNav: navOf(books, prices) });
    }
    Object.assign(prices, end.prices);
    return { ...end, events: ofTheDay, masterNav: navOf(books, prices) };
  });
  return { start, days };
}

function replayCopying({ start, days }, follow) {
  const prices = { ...start.prices };
  const replay = openReplay({ ...start, ...follow, prices });
  const notes = [];
  const navs = days.map((day) => {
    for (const event of day.events) {
      if (event.kind === 'dividend') {
        prices[event.symbol] -= event.perShare;
        payReplayDividends(replay.desk, [event]);
      } else {
        notes.push(replay.copy(event).note);
      }
    }
    Object.assign(prices, day.prices);
    replay.guard(day.at);
    return navOf(replay.portfolio, prices);
  });
  return {
    navs: [follow.startCash, ...navs],
    fees: sumOf(replay.desk.journal.trades, ({ fee }) => fee),
    notes,
    halted: Boolean(replay.halted()),
  };
}

/** Whether lots of 100 let `amount` match what the Master holds now, and if not, what would. */
function trackingOf(amount, master, prices) {
  const tracks = (tried) => untrackedPct(tried, master, prices) <= MOST_UNTRACKED_PCT;
  const enough = ROUND_AMOUNTS.find((round) => round > amount && tracks(round));
  return { untrackedPct: untrackedPct(amount, master, prices), tracks: tracks(amount), enough };
}

/**
 *   past    {master (their portfolio), trades (newest first), dividends (their cash records), closes}
 *   market  {now, prices, hours}
 *   terms   from `previewTermsOf`
 * Copying by allocation starts with all of `viewerNav` in cash.
 */
export function previewOf({ past, market, terms: { settings, mirror }, viewerNav }) {
  const { allocationPct, perTradeCap, amount, ...protections } = settings;
  const record = masterDays(past, market);
  const replay = (sizing, startCash) =>
    replayCopying(record, {
      settings: { ...protections, ...sizing },
      mirror,
      startCash,
      calendar: calendarFor(market.hours),
    });

  const { start, days } = record;
  return previewView({
    days: Math.max(1, Math.floor((market.now - start.startAt) / DAY)),
    masterNavs: [navOf(start.master, start.prices), ...days.map(({ masterNav }) => masterNav)],
    byAllocation: allocationPct && replay({ allocationPct, perTradeCap }, viewerNav),
    withAmount: amount && {
      ...replay({ amount }, amount),
      ...trackingOf(amount, past.master, market.prices),
    },
  });
}
