import { isExit, isTrailing, trailStopOf, triggerOf } from '../orders/conditions.js';

// A price has no natural start, so its bar fills over the last tenth of the way.
const FULL_BAR_PCT = 10;

/** The prices that trigger a draft, as [{ name, price, rising }]. */
export function levelsOf(draft, highWater) {
  if (draft.type === 'market') return [];
  if (isTrailing(draft)) {
    return [{ name: 'trailStop', price: trailStopOf(draft, highWater), rising: false }];
  }
  const { atMost, atLeast } = triggerOf(draft);
  const plain = draft.type === 'limit' ? 'limit' : 'price';
  return [
    { name: isExit(draft) ? 'stopLoss' : plain, price: atMost, rising: false },
    { name: isExit(draft) ? 'takeProfit' : plain, price: atLeast, rising: true },
  ].filter((level) => level.price != null);
}

/** How near `quote` is to each of an order's conditions. `share` runs from 0 to 1, when met. */
export function progressOf(draft, quote, highWater = quote.last) {
  const steps = levelsOf(draft, highWater).map((level) => {
    const movePct = ((level.price - quote.last) * 100) / quote.last;
    const met = level.rising ? movePct <= 0 : movePct >= 0;
    const share = met ? 1 : Math.max(0, 1 - Math.abs(movePct) / FULL_BAR_PCT);
    return { ...level, movePct, met, share };
  });
  if (draft.condVolumeMin == null) return steps;

  const share = Math.min(1, quote.volume / draft.condVolumeMin);
  return [...steps, { name: 'volume', volume: draft.condVolumeMin, met: share === 1, share }];
}
