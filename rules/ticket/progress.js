import { isMetBy, trailStopOf, triggerOf } from '../orders/conditions.js';
import { exitKindOf, kindOf } from '../orders/kinds.js';
import { percentAway, USUAL_STOP_PCT } from './prices.js';

const LIMIT = { name: 'limit', field: 'limitPrice' };
const CONDITION = { name: 'price', field: 'condPrice' };

/** What each kind calls the prices that trigger it from above and from below. */
const LEVELS = {
  limit: { falling: LIMIT, rising: LIMIT },
  conditional: { falling: CONDITION, rising: CONDITION },
  stopLimit: { falling: CONDITION, rising: CONDITION },
  bracket: {
    falling: { name: 'stopLoss', field: 'stopLoss' },
    rising: { name: 'takeProfit', field: 'takeProfit' },
  },
  trailing: { falling: { name: 'trailing', field: 'trailPct' } },
};

/** The prices that trigger a draft, as [{ name, field, price, rising }]. `field` is what sets it. */
export function levelsOf(draft, highWater) {
  const names = LEVELS[kindOf(draft)];
  if (!names) return [];
  const { atMost, atLeast, trail } = triggerOf(draft);
  return [
    { ...names.falling, price: trail ? trailStopOf(draft, highWater) : atMost, rising: false },
    { ...names.rising, price: atLeast, rising: true },
  ].filter((level) => level.price != null);
}

const isReached = ({ price, rising }, last) => (rising ? last >= price : last <= price);

/** The exit that a buy's fill will place, or null. */
export function exitArmedBy({ side, qty, stopLoss, takeProfit, trailPct }) {
  const exit = { side: 'sell', type: 'conditional', qty, stopLoss, takeProfit, trailPct };
  return side === 'buy' && exitKindOf(exit) ? exit : null;
}

/**
 * The lowest and highest price that a draft can be expected to fill at, gaps aside. That is not always
 * its own price: one already passed fills at last, and so may one that volume alone can trigger.
 */
export function fillRangeOf(draft, quote, highWater = quote.last) {
  const { last } = quote;
  const awaited = isMetBy(draft, quote, highWater)
    ? []
    : levelsOf(draft, highWater).filter((level) => !isReached(level, last));
  const mayFillAtLast = awaited.length === 0 || draft.condJoin === 'or';
  const better = draft.side === 'buy' ? Math.min : Math.max;
  const prices = [...awaited.map((level) => level.price), ...(mayFillAtLast ? [last] : [])].map(
    (price) => Math.max(1, better(price, draft.limitPrice ?? price)),
  );
  return { low: Math.min(...prices), high: Math.max(...prices) };
}

/**
 * How near `quote` is to each of an order's conditions. `share` runs from 0, at the price that the order
 * set out `from`, to 1 when met. A step `isStop` if reaching it is bad news for a holder.
 */
export function progressOf(draft, quote, { highWater = quote.last, from } = {}) {
  const steps = levelsOf(draft, highWater).map((level) => {
    const start = level.name === 'trailing' ? highWater : from;
    const wholeWay =
      start && !isReached(level, start)
        ? Math.abs(level.price - start)
        : (level.price * USUAL_STOP_PCT) / 100;
    const met = isReached(level, quote.last);
    return {
      ...level,
      met,
      movePct: percentAway(quote.last, level.price),
      share: met ? 1 : Math.max(0, 1 - Math.abs(level.price - quote.last) / wholeWay),
      isStop: draft.side === 'sell' && !level.rising,
    };
  });
  const { volume } = triggerOf(draft);
  if (volume == null) return steps;

  const share = Math.min(1, quote.volume / volume);
  return [...steps, { name: 'volume', volume, met: share === 1, share }];
}
