// The ranking at one moment, and its pages.
//
// Ranks move with every tick, so a cursor carries the prices that its first page was ranked at.
// Any process can rank at those prices again, and go on in the same order.

import { withDividends } from '../desk/dividends.js';
import { searchKeyOf } from '../foldText.js';
import { badCursor } from '../paging.js';
import { SYMBOLS } from '../tickers.js';
import { indexView, masterView } from '../views/masters.js';
import { isMaster } from './eligibility.js';
import { matchesFilter, rankedIds, standingOf } from './ranking.js';
import { PERIOD_DAYS, USUAL_PERIOD, lastDays } from './periods.js';

// How many rows one board ranks again for cursors. Past that, they go on in the present order.
const MOST_RANKED_AGAIN = 5000;

const RADIX = 36;
const CURSOR = new RegExp(`^([0-9a-z]{1,11}(?:-[0-9a-z]{1,6}){${SYMBOLS.length}})\\.(\\d{1,9})$`);

/** Names the order of one board: its edition, and then its prices. */
const stampOf = (edition, prices) =>
  [edition, ...SYMBOLS.map((symbol) => prices[symbol])]
    .map((number) => number.toString(RADIX))
    .join('-');

function pricesIn(stamp) {
  const [, ...prices] = stamp.split('-');
  return Object.fromEntries(SYMBOLS.map((symbol, at) => [symbol, parseInt(prices[at], RADIX)]));
}

function readCursor(cursor) {
  const [, stamp, start] = CURSOR.exec(cursor) ?? [];
  if (!stamp) throw badCursor();
  return { stamp, start: Number(start) };
}

/**
 * `candidates` come from `candidateOf`, and `closes` from `closesOfCandles`.
 * `keepOrder(key, rank)` may remember what `rank()` gives, which is the costly part. Boards
 * that share one need an `edition` each.
 */
export function createBoard({
  candidates,
  closes,
  market,
  edition = 0,
  keepOrder = (_, rank) => rank(),
}) {
  const moment = { now: market.now(), prices: market.prices(), level: market.state.index.last };
  const masters = candidates
    .filter(({ portfolio }) => isMaster(portfolio, moment.now))
    .map((master) => {
      const portfolio = withDividends(master.portfolio, market.state.payouts);
      return portfolio === master.portfolio ? master : { ...master, portfolio };
    });
  const masterById = new Map(masters.map((master) => [master.portfolio._id, master]));
  const stampNow = stampOf(edition, moment.prices);

  const standingsAt = (period, prices) => {
    const then = { ...moment, prices };
    return masters.map((master) => standingOf(master, period, then));
  };
  const standingsNow = {};
  let rankedAgain = 0;

  const orderOf = (sort, period, stamp) =>
    keepOrder(`${sort} ${period} ${stamp}`, () => {
      if (stamp === stampNow) {
        return rankedIds((standingsNow[period] ??= standingsAt(period, moment.prices)), sort);
      }
      if (rankedAgain >= MOST_RANKED_AGAIN) return orderOf(sort, period, stampNow);
      rankedAgain += masters.length;
      return rankedIds(standingsAt(period, pricesIn(stamp)), sort);
    });

  return {
    page({ sort, period, q = '', risk, cursor, limit }, locale) {
      const { stamp, start } = cursor ? readCursor(cursor) : { stamp: stampNow, start: 0 };
      const ids = orderOf(sort, period, stamp);
      const filter = { searchKey: searchKeyOf(q), risk };
      const page = { items: [], next: null, total: masters.length };
      for (let place = start; place < ids.length && !page.next; place += 1) {
        const master = masterById.get(ids[place]);
        if (!master || !matchesFilter(master, filter)) continue;
        if (page.items.length === limit) page.next = `${stamp}.${place}`;
        else page.items.push(masterView(standingOf(master, period, moment), place + 1, locale));
      }
      const levels = lastDays(closes, moment.now, PERIOD_DAYS[period]).map(({ level }) => level);
      return { ...page, ...indexView(levels, moment.level) };
    },

    /** `{standing, rank, total}`, with only the total for someone who is no Master. */
    placeOf(id, { sort = 'return', period = USUAL_PERIOD } = {}) {
      const master = masterById.get(id);
      if (!master) return { total: masters.length };
      return {
        standing: standingOf(master, period, moment),
        rank: orderOf(sort, period, stampNow).indexOf(id) + 1,
        total: masters.length,
      };
    },
  };
}
