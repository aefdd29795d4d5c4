// The engine's work in the engine's order, by a plain scan and all at once.

import { targetOf } from '../backend/services/engine/scriptedSteps.js';
import { snapshotOf } from '../backend/services/nav/snapshots.js';
import { bangkokDate } from '../rules/calendar.js';
import { navOf } from '../rules/desk/portfolio.js';
import { isMetBy, isTrailing, isUnfilled, markGroupOf } from '../rules/orders/conditions.js';
import { copyFills, haltLosingFollows } from './copying.js';
import { runTournaments } from './tournaments.js';
import { change } from './world.js';

function rollDay(world) {
  const { market } = world;
  const at = market.state.dayEndsAt;
  change(world, (desk) => {
    const overdue = world.orders.filter((order) => isUnfilled(order) && order.expiresAt <= at);
    desk.now = at;
    overdue.forEach((order) => desk.expire(order));
  });
  const prices = market.prices();
  for (const portfolio of world.portfolios.values()) {
    const close = { date: bangkokDate(at), nav: navOf(portfolio, prices) };
    world.snapshots.push(snapshotOf(portfolio, close));
  }
  const rolled = market.source.roll(market.state, at);
  market.publish({ ...rolled, now: at, dayEndsAt: market.calendar.dayEnd(at) });
}

const highWaterOf = (market, { symbol, markFrom }) =>
  markGroupOf(market.state.marks[symbol] ?? [], markFrom)?.high ?? market.quote(symbol).last;

/** The trailing stops' high-water marks once `quotes` are out. Each stop is a group of its own. */
function marksAfter({ market }, unfilled, quotes) {
  const stops = unfilled.filter(isTrailing).sort((a, b) => a.markFrom - b.markFrom);
  const marksOf = ({ symbol, last }) =>
    stops
      .filter((stop) => stop.symbol === symbol)
      .map((stop) => ({ until: stop.markFrom, high: Math.max(last, highWaterOf(market, stop)) }));
  return Object.fromEntries(quotes.map((quote) => [quote.symbol, marksOf(quote)]));
}

function publishTick(world, next, at) {
  const { market } = world;
  const unfilled = world.orders.filter(isUnfilled);
  const marks = marksAfter(world, unfilled, next.quotes);
  market.publish({ ...next, seq: next.seq + 1, now: at, marks });
  if (!market.calendar.isOpen(at)) return;

  const due = unfilled.filter((order) =>
    isMetBy(order, market.quote(order.symbol), highWaterOf(market, order)),
  );
  const fills = change(world, (desk) => {
    desk.fillAll(due);
    return desk.journal.trades.map((trade) => ({ ...trade, copy: desk.order(trade.orderId).copy }));
  });
  copyFills(world, fills);
  haltLosingFollows(world);
}

/** One step of the market, with the body of `POST /admin/market/step`. */
export function step(world, { at: asked, publish = true, quotes = [] } = {}) {
  const { market } = world;
  const at = targetOf(asked, market.now());
  while (market.state.dayEndsAt <= at) rollDay(world);

  const next = publish && market.source.tick(market.state, at, quotes);
  market.state = { ...market.state, now: at };
  runTournaments(world);
  if (next) publishTick(world, next, at);
  return { at };
}
