import { sumOf } from '../lists.js';
import { toBaht, toSatang } from '../money.js';
import { trailStopOf } from '../orders/kinds.js';
import { toPercent } from '../statistics/returns.js';

const percentOf = (change, base) => (base ? toPercent(change / base) : 0);
const sumOfBaht = (items, field) => sumOf(items, (item) => toSatang(item[field]));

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

/** Adds all that follows from prices. `lastOf(position)` gives satang. */
export function valued(view, lastOf) {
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
