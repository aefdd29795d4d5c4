import { exposureOf, profitOf } from '../holdings.js';

/** Open losses count, so a Master who never sells a loser cannot slip past the limit. */
export const losesTooMuch = (lossLimit, exposure, prices) =>
  -profitOf(exposure, prices) >= lossLimit;

export const reachedLossLimit = (follow, portfolio, prices) =>
  Boolean(follow.lossLimit) &&
  losesTooMuch(follow.lossLimit, exposureOf(portfolio, follow._id), prices);
