import { soldInTurn } from '../desk/lots.js';
import { availableCash, cashSetAside, originOf } from '../desk/portfolio.js';
import { sumOf } from '../lists.js';
import { toBaht, toSatang } from '../money.js';
import { highWaterOf, isTrailing, stopPriceOf, triggerOf } from '../orders/conditions.js';
import { trailStopOf } from '../orders/kinds.js';
import { toPercent } from '../statistics/returns.js';
import { avgCostView, markedQuote } from './orders.js';

const percentOf = (change, base) => (base ? toPercent(change / base) : 0);
const sumOfBaht = (items, field) => sumOf(items, (item) => toSatang(item[field]));

/** A sell that a fall alone sets off. One that also waits for a volume may never come. */
const isStop = (order) =>
  order.side === 'sell' && stopPriceOf(order, 1) != null && !triggerOf(order).needsBoth;

/** A position's stops, highest first, each with the shares that those above it would leave it. */
function stopsOf(portfolio, orders, quote) {
  const stops = orders
    .map((order) => ({ order, high: highWaterOf(order, quote) }))
    .map((stop) => ({ ...stop, price: stopPriceOf(stop.order, stop.high) }))
    .sort((a, b) => b.price - a.price || a.order.seq - b.order.seq);
  const quantities = soldInTurn(
    portfolio,
    stops.map(({ order }) => order),
  );
  return stops
    .map(({ order, high, price }, index) => ({
      orderId: order._id,
      kind: order.kind,
      price: toBaht(price),
      qty: quantities[index],
      trailPct: order.trailPct ?? null,
      highWater: isTrailing(order) ? toBaht(high) : null,
      expiresAt: order.expiresAt,
    }))
    .filter(({ qty }) => qty > 0);
}

function stopAt(stop, last) {
  if (!stop.highWater || last <= toSatang(stop.highWater)) return stop;
  return { ...stop, highWater: toBaht(last), price: toBaht(trailStopOf(stop, last)) };
}

/** At risk is the fall to each stop, and the whole value of the shares that have none. */
function positionAt(position, last) {
  const { qty } = position;
  const unrealizedPnl = qty * last - toSatang(position.cost);
  const stops = position.stops.map((stop) => stopAt(stop, last)).sort((a, b) => b.price - a.price);
  const protectedQty = sumOf(stops, (stop) => stop.qty);
  const secured = sumOf(stops, (stop) => stop.qty * Math.min(last, toSatang(stop.price)));
  return {
    ...position,
    last: toBaht(last),
    value: toBaht(qty * last),
    unrealizedPnl: toBaht(unrealizedPnl),
    unrealizedPct: percentOf(unrealizedPnl, toSatang(position.cost)),
    stops,
    stop: stops[0]?.price ?? null,
    protectedQty,
    unprotectedValue: toBaht((qty - protectedQty) * last),
    atRisk: toBaht(qty * last - secured),
  };
}

function valued(view, lastOf) {
  const positions = view.positions.map((position) => positionAt(position, lastOf(position)));
  const nav = toSatang(view.cash) + sumOfBaht(positions, 'value');
  const dayChange = nav - toSatang(view.previousNav);
  return {
    ...view,
    nav: toBaht(nav),
    dayChange: toBaht(dayChange),
    dayChangePct: percentOf(dayChange, toSatang(view.previousNav)),
    atRisk: toBaht(sumOfBaht(positions, 'atRisk')),
    unprotectedValue: toBaht(sumOfBaht(positions, 'unprotectedValue')),
    positions,
  };
}

/** An answer of `GET /portfolio` at newer prices, `{SYMBOL: baht}`, as the server would give it. */
export const portfolioAt = (view, prices) =>
  valued(view, ({ symbol, last }) => toSatang(prices[symbol] ?? last));

/** Who an origin is. `nameOf(masterId)` gives a Master's name, which is kept nowhere else. */
export const originFields = ({ source, masterId = null, name = null }, nameOf) => ({
  source,
  masterId,
  name: masterId ? (nameOf(masterId) ?? null) : name,
});

/**
 *   previousNav  the NAV at the last roll, from which the day's change is measured
 *   waiting      the portfolio's waiting orders
 */
export function portfolioView(portfolio, { market, previousNav, waiting, nameOf }) {
  const stops = waiting.filter(isStop);
  const holdingView = ({ symbol, qty, heldQty, cost, lots }) => ({
    symbol,
    qty,
    availableQty: qty - heldQty,
    avgCost: avgCostView(cost, qty),
    cost: toBaht(cost),
    lots: lots.map((lot) => ({
      origin: lot.origin,
      ...originFields(originOf(portfolio, lot.origin), nameOf),
      qty: lot.qty,
    })),
    stops: stopsOf(
      portfolio,
      stops.filter((order) => order.symbol === symbol),
      markedQuote(market, symbol),
    ),
  });
  const view = {
    id: portfolio._id,
    ownerId: portfolio._id,
    cash: toBaht(portfolio.cash),
    availableCash: toBaht(availableCash(portfolio)),
    setAside: toBaht(cashSetAside(portfolio)),
    startCash: toBaht(portfolio.startCash),
    resetAt: portfolio.resetAt,
    previousNav: toBaht(previousNav),
    fills: portfolio.stats.fills,
    unfilled: portfolio.unfilled,
    positions: portfolio.positions.map(holdingView),
  };
  return valued(view, ({ symbol }) => market.quote(symbol).last);
}
