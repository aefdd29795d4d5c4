import { calendarFor } from '../../../rules/calendar.js';
import { nameKeyOf } from '../../../rules/displayName.js';
import { isMaster, seasonedAt } from '../../../rules/masters/eligibility.js';
import { matchesFilter, rankStandings, standingOf } from '../../../rules/masters/ranking.js';
import { closedRecord } from '../../../rules/masters/record.js';
import { Refusal } from '../../../rules/refusal.js';
import { masterView } from '../../../rules/views/masters.js';
import { newId } from '../../models/ids.js';
import { createCandidates } from './candidates.js';

const PAGES_KEPT = 200;
const ORDERS_KEPT = 300;
const CURSOR = /^([\w-]{1,40})\.(\d{1,9})$/;

function remember(map, key, value, most) {
  map.set(key, value);
  if (map.size > most) map.delete(map.keys().next().value);
  return value;
}

/** The Masters at one set of prices. Each order is sorted when it is first asked for. */
function buildBoard(candidates, market) {
  const now = market.now();
  const dayEnd = +calendarFor('always').dayEnd(now);
  const standings = new Map();
  const orders = new Map();
  // Time alone moves the window at 16:30, and makes a Master of someone whose 30 days are up.
  let validUntil = dayEnd;

  for (const [id, candidate] of candidates) {
    const seasoned = +seasonedAt(candidate.portfolio);
    if (seasoned > now) validUntil = Math.min(validUntil, seasoned);
    if (!isMaster(candidate.portfolio, now)) continue;
    if (candidate.closedOn !== dayEnd) {
      Object.assign(candidate, { closed: closedRecord(candidate.series, now), closedOn: dayEnd });
    }
    standings.set(id, standingOf(candidate, market.prices(), now));
  }

  function orderBy(sort) {
    if (!orders.has(sort)) {
      const ids = rankStandings(standings.values(), sort).map(({ id }) => id);
      orders.set(sort, { id: newId(), ids });
    }
    return orders.get(sort);
  }

  return { standings, orderBy, validUntil, pages: new Map() };
}

/** The ranking, kept in memory and worked out again at most once for each tick or change. */
export function createRanking(ctx, currentCandidates = createCandidates(ctx)) {
  const { market } = ctx;
  const pagedOrders = new Map();
  let board;

  async function currentBoard() {
    const { version, byId } = await currentCandidates();
    const { state } = market;
    if (board?.version !== version || board.state !== state || market.now() >= board.validUntil) {
      board = { ...buildBoard(byId, market), version, state };
    }
    return board;
  }

  // Ranks move with every tick, so a cursor names the order that its first page came from.
  // One that has been forgotten, or is another process's, goes on from its place in today's order.
  function resume(cursor, current) {
    if (!cursor) return { order: current, start: 0 };
    const [, orderId, start] = CURSOR.exec(cursor) ?? [];
    if (!orderId) throw new Refusal('cursorInvalid', { field: 'cursor' });
    return { order: pagedOrders.get(orderId) ?? current, start: Number(start) };
  }

  function pageOf({ standings, orderBy }, { sort, q = '', risk, cursor, limit }) {
    const { order, start } = resume(cursor, orderBy(sort));
    const filter = { nameKey: nameKeyOf(q), risk };
    const page = { items: [], next: null, total: standings.size };
    for (let place = start; place < order.ids.length && !page.next; place += 1) {
      const standing = standings.get(order.ids[place]);
      if (!standing || !matchesFilter(standing.master, filter)) continue;
      if (page.items.length < limit) page.items.push(masterView(standing, place + 1));
      else page.next = `${order.id}.${place}`;
    }
    if (page.next) remember(pagedOrders, order.id, order, ORDERS_KEPT);
    return page;
  }

  return {
    /** A page as ready JSON, the same for every reader. */
    async page(query) {
      const current = await currentBoard();
      const key = JSON.stringify(query);
      const render = () => Buffer.from(JSON.stringify(pageOf(current, query)));
      return current.pages.get(key) ?? remember(current.pages, key, render(), PAGES_KEPT);
    },

    /** `{standing, rank, total}`, with no standing for someone who is no Master. */
    async placeOf(id, sort = 'return') {
      const { standings, orderBy } = await currentBoard();
      const standing = standings.get(id);
      return {
        standing,
        rank: standing && orderBy(sort).ids.indexOf(id) + 1,
        total: standings.size,
      };
    },
  };
}
