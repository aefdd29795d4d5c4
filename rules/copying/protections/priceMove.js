import { mulDivFloor } from '../../money.js';

/**
 * The highest price at which a buy may be copied, or null for any. A price below the Master's is
 * the Follower's gain, so only a rise counts.
 */
export const highestCopyPrice = ({ maxPriceMoveBps }, masterPrice) =>
  maxPriceMoveBps ? mulDivFloor(masterPrice, 10_000 + maxPriceMoveBps, 10_000) : null;

export const priceMovedTooFar = (follow, masterPrice, price) =>
  price > (highestCopyPrice(follow, masterPrice) ?? Infinity);
