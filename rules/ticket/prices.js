// Prices that the app suggests, always on the tick table.

import { mulDivFloor } from '../money.js';
import { stepPrice, tickSizeAt } from '../tickTable.js';

export const USUAL_STOP_PCT = 5;
const USUAL_TARGET_PCT = 10;

/** The price that is `percent` away from `price`, and for any but 0 at least a tick away. */
export function priceAway(price, percent) {
  if (percent === 0) return price;
  // Half a hundredth over, so that a price's own rounded percentage leads back to it.
  const exact = mulDivFloor(price, Math.round((100.005 + percent) * 1000), 100_000);
  const onTable = exact - (exact % tickSizeAt(exact));
  const moved = percent > 0 ? onTable > price : onTable < price && onTable > 0;
  return moved ? onTable : stepPrice(price, Math.sign(percent));
}

export const percentAway = (from, price) => ((price - from) * 100) / from;

export const usualStopFor = (price) => priceAway(price, -USUAL_STOP_PCT);
export const usualTargetFor = (price) => priceAway(price, USUAL_TARGET_PCT);
