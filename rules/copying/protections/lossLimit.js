import { profitOf } from '../../desk/origins.js';
import { bahtText } from '../../money.js';
import { Refusal } from '../../refusal.js';
import { cancelBuys } from '../placeCopy.js';
import { copyRefOf, keepFollow } from '../terms.js';

/** Open losses count, so a Master who never sells a loser cannot slip past the limit. */
export const reachedLossLimit = (follow, portfolio, prices) =>
  Boolean(follow.lossLimit) && -profitOf(portfolio, follow._id, prices) >= follow.lossLimit;

/** A limit that would act on the next tick is refused, with the loss that the follow has now. */
export function requireRoomForLoss(follow, portfolio, prices) {
  if (!reachedLossLimit(follow, portfolio, prices)) return;
  const loss = bahtText(-profitOf(portfolio, follow._id, prices));
  throw new Refusal('lossLimitPassed', { field: 'lossLimitThb', params: { loss } });
}

/**
 * A limit guards whatever state its follow is in. It acts once for each setting, so that a sale
 * which the owner has cancelled stays cancelled.
 */
export const lossLimitIsDue = (follow, portfolio, prices) =>
  !follow.limitActedOn && !portfolio.suspended && reachedLossLimit(follow, portfolio, prices);

/** At the limit, stops the follow's buying and sells if it was told to. Returns the follow. */
export function guardLossLimit(desk, follow, prices) {
  const { _id, followerId } = follow;
  if (!lossLimitIsDue(follow, desk.portfolio(followerId), prices)) return follow;

  cancelBuys(desk, follow, 'lossLimit');
  const sales = follow.sellOnLossLimit ? desk.promiseSales(followerId, _id) : [];
  if (sales.length > 0 || !follow.halted) {
    const params = { ...copyRefOf(follow), limit: bahtText(follow.lossLimit) };
    desk.notify(followerId, sales.length > 0 ? 'lossLimitSold' : 'lossLimitReached', params);
  }
  return keepFollow(desk, follow, { ...follow, halted: true, limitActedOn: true });
}
