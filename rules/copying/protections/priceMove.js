import { mulDivFloor } from '../../money.js';

/** The highest price that a buy may pay. One below the Master's is the Follower's gain. */
export const highestCopyPrice = ({ maxPriceMoveBps }, masterPrice) =>
  maxPriceMoveBps ? mulDivFloor(masterPrice, 10_000 + maxPriceMoveBps, 10_000) : Infinity;
