// Everything that the stand-in knows, in plain collections. Lists are kept oldest first.

import { newId } from '../backend/models/ids.js';
import { createCharts } from '../backend/services/market/charts.js';
import { createQuoteBoard } from '../backend/services/market/quoteBoard.js';
import { createRanking } from '../backend/services/masters/ranking.js';
import { slicePage } from '../backend/services/paging.js';
import { keepTallies } from '../backend/services/tournaments/tallies.js';
import { createDesk } from '../rules/desk/desk.js';
import { DEFAULT_POINT_RULES } from '../rules/desk/points.js';
import { isUnfilled } from '../rules/orders/conditions.js';
import { Refusal } from '../rules/refusal.js';
import { createMarket } from './market.js';
import { masterCandidates } from './navs.js';

/** It takes the place of the backend's `ctx`, so the backend's parts that need no database run on it. */
export function createWorld(config, log) {
  const world = {
    config,
    log,
    market: createMarket(config),
    pointRules: DEFAULT_POINT_RULES,

    accounts: new Map(),
    tokens: new Map(),
    profiles: new Map(),
    portfolios: new Map(),
    watchlists: new Map(),
    copyTotals: new Map(),

    orders: [],
    trades: [],
    pointEntries: [],
    notices: [],
    snapshots: [],
    follows: [],
    followerDays: [],
    alerts: [],
    copiesOwed: [],
    tournaments: [],
    entries: [],
    strategies: [],
    bots: [],
    actions: [],
  };
  world.quoteBoard = createQuoteBoard(world);
  world.charts = createCharts(world, world.market.readCandles);
  world.ranking = createRanking(world, () => masterCandidates(world));
  return world;
}

export function keepJournal(world, { newOrders, trades, pointEntries, notices }) {
  world.orders.push(...newOrders);
  world.trades.push(...trades);
  world.pointEntries.push(...pointEntries);
  world.notices.push(...notices);
}

function payMasters(world, desk) {
  for (const [masterId, { copies, cash, shares }] of desk.journal.copyCredits) {
    const master = desk.portfolio(masterId);
    if (!master) continue;
    const totals = world.copyTotals.get(masterId) ?? { copies: 0, cash: 0, points: 0, shares: {} };
    const pointsBefore = master.points;
    desk.awardCopyPoints(masterId, copies);
    totals.copies += copies;
    totals.cash += cash;
    totals.points += master.points - pointsBefore;
    for (const [symbol, qty] of Object.entries(shares)) {
      totals.shares[symbol] = (totals.shares[symbol] ?? 0) + qty;
    }
    world.copyTotals.set(masterId, totals);
  }
}

/** The stand-in's ledger: `work` gets the real desk, with every portfolio and unfilled order on it. */
export function change(world, work) {
  const { market } = world;
  const desk = createDesk({
    portfolios: [...world.portfolios.values()],
    orders: world.orders.filter(isUnfilled),
    now: market.now(),
    tickSeq: market.state.seq,
    stale: market.isStale(),
    quoteOf: market.quote,
    calendar: market.calendar,
    pointRules: world.pointRules,
    newId,
  });
  try {
    return work(desk);
  } finally {
    payMasters(world, desk);
    keepTallies(desk);
    keepJournal(world, desk.journal);
  }
}

const matches = (fields) => (item) =>
  Object.entries(fields).every(([name, value]) => item[name] === value);

export const where = (list, fields) => list.filter(matches(fields));
export const findOne = (list, fields) => list.find(matches(fields));

/** The item with these fields, or a 404 with this code. */
export function requireOne(list, fields, code) {
  const found = findOne(list, fields);
  if (!found) throw new Refusal(code, { status: 404 });
  return found;
}

export function removeWhere(list, fields) {
  for (const item of where(list, fields)) list.splice(list.indexOf(item), 1);
}

export function pageOf(list, query, view) {
  const { items, next } = slicePage(list, query);
  return { items: items.map((item) => view(item)), next };
}

export const newestFirst = (list, query, view) => pageOf(list.toReversed(), query, view);
