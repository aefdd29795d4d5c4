// A whole TamTrade in plain collections. Lists are kept oldest first. Nothing here reads a clock or
// draws a random number, so the same settings and the same requests always give the same world.

import { createDesk } from '../rules/desk/desk.js';
import { DEFAULT_POINT_RULES } from '../rules/pointRules.js';
import { isUnfilled } from '../rules/orders/conditions.js';
import { slicePage } from '../rules/paging.js';
import { Refusal } from '../rules/refusal.js';
import { createMarket } from './market.js';

/** Ids in the shape of the backend's, each sorting after the one before. */
function countingIds() {
  let made = 0;
  return () => `00000000-0000-7000-8000-${String((made += 1)).padStart(12, '0')}`;
}

/** `config` is the market's settings, and `translate(locale, key, params)` gives the texts. */
export function createWorld({ parts, config, translate }) {
  const listeners = new Set();
  const world = {
    parts,
    config,
    translate,
    newId: countingIds(),
    market: createMarket(config),
    pointRules: DEFAULT_POINT_RULES,

    portfolios: new Map(),
    orders: [],
    /** Those of `orders` that still wait, so that a tick never walks the past. */
    unfilled: [],
    trades: [],
    cashRecords: [],
    pointEntries: [],
    notices: [],
    snapshots: [],

    /** Hears of every step and every request that may have changed something. Returns a stop. */
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changed: () => listeners.forEach((listener) => listener()),
  };
  for (const part of parts) Object.assign(world, part.open?.(world));
  return world;
}

/** Calls one of the hooks that `parts/index.js` lists. */
export function tellParts(world, hook, detail) {
  for (const part of world.parts) part[hook]?.(world, detail);
}

export function keepJournal(world, { newOrders, trades, cashRecords, pointEntries, notices }) {
  world.orders.push(...newOrders);
  world.unfilled = [...world.unfilled, ...newOrders].filter(isUnfilled);
  world.trades.push(...trades);
  world.cashRecords.push(...cashRecords);
  world.pointEntries.push(...pointEntries);
  world.notices.push(...notices);
}

/** Keeps a portfolio's NAV at a day's close, given as `{date, nav}`. */
export const keepClose = (world, { _id, epoch }, close) =>
  world.snapshots.push({ portfolioId: _id, epoch, ...close });

/** The simulator's ledger: `work` gets the real desk, with every portfolio and unfilled order on it. */
export function change(world, work) {
  const { market } = world;
  const desk = createDesk({
    portfolios: [...world.portfolios.values()],
    orders: world.unfilled,
    now: market.now(),
    tickSeq: market.state.seq,
    stale: market.isStale(),
    quoteOf: market.quote,
    calendar: market.calendar,
    pointRules: world.pointRules,
    newId: world.newId,
  });
  try {
    return work(desk);
  } finally {
    tellParts(world, 'afterChange', desk);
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

export const newestFirst = (list, query, view) => pageOf([...list].reverse(), query, view);
