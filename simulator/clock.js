// The engine's work in the engine's order, by a plain scan and all at once.

import { highWaterOf, isMetBy, isTrailing } from '../rules/orders/conditions.js';
import { closeOf, endingDay, rolledState } from '../rules/roll.js';
import { stepTarget } from '../rules/scriptedClock.js';
import { markedQuote } from '../rules/views/orders.js';
import { change, keepClose, tellParts } from './world.js';

function rollDay(world) {
  const { market } = world;
  const day = endingDay(market.state);
  change(world, (desk) => {
    const overdue = world.unfilled.filter(({ expiresAt }) => expiresAt && expiresAt <= day.at);
    desk.now = day.at;
    overdue.forEach((order) => desk.expire(order));
  });
  tellParts(world, 'dayEnd', day);
  for (const portfolio of world.portfolios.values()) {
    const close = closeOf(portfolio, day);
    if (close) keepClose(world, portfolio, close);
  }
  market.publish(rolledState(market.state, market));
}

/** The trailing stops' high-water marks once `quotes` are out. Each stop is a group of its own. */
function marksAfter({ market }, unfilled, quotes) {
  const stops = unfilled.filter(isTrailing).sort((a, b) => a.markFrom - b.markFrom);
  const marksOf = ({ symbol, last }) =>
    stops
      .filter((stop) => stop.symbol === symbol)
      .map((stop) => ({
        until: stop.markFrom,
        high: Math.max(last, highWaterOf(stop, markedQuote(market, symbol))),
      }));
  const trailed = quotes.filter(({ symbol }) => stops.some((stop) => stop.symbol === symbol));
  return Object.fromEntries(trailed.map((quote) => [quote.symbol, marksOf(quote)]));
}

function settle(world, due) {
  if (due.length === 0) return [];
  return change(world, (desk) => {
    desk.fillAll(due, (symbol) => markedQuote(world.market, symbol));
    return desk.journal.trades.map((trade) => ({ ...trade, copy: desk.order(trade.orderId).copy }));
  });
}

function publishTick(world, next, at) {
  const { market, unfilled } = world;
  const marks = marksAfter(world, unfilled, next.quotes);
  market.publish({ ...next, seq: next.seq + 1, now: at, marks });
  if (next.dividends.length > 0) {
    const payouts = next.dividends.map((paid) => ({ ...paid, tickSeq: market.state.seq, at }));
    change(world, (desk) => desk.payDividends(payouts));
  }
  if (!market.calendar.isOpen(at)) return;

  const due = unfilled.filter((order) => isMetBy(order, markedQuote(market, order.symbol)));
  tellParts(world, 'afterTick', { at, fills: settle(world, due) });
}

/** One step of the market, with the body of `POST /admin/market/step`. */
export function step(world, { at: asked, publish = true, ...script } = {}) {
  const { market } = world;
  const at = stepTarget(asked, market.now());
  while (market.state.dayEndsAt <= at) rollDay(world);

  const next = publish && market.source.tick(market.state, at, script);
  market.state = { ...market.state, now: at };
  tellParts(world, 'beforeTick', at);
  if (next) publishTick(world, next, at);
  world.changed();
  return { at };
}
