import { followsOf } from '../copying/terms.js';
import { soldInTurn } from '../desk/lots.js';
import { availableCash, cashSetAside, originOf } from '../desk/portfolio.js';
import { toBaht } from '../money.js';
import { highWaterOf, isTrailing, stopPriceOf, triggerOf } from '../orders/conditions.js';
import { avgCostView, markedQuote } from './orders.js';
import { valued } from './portfolioAtPrices.js';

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
    follows: followsOf(portfolio).length,
    unfilled: portfolio.unfilled,
    positions: portfolio.positions.map(holdingView),
  };
  return valued(view, ({ symbol }) => market.quote(symbol).last);
}
