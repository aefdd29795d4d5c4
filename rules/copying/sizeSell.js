import { lotOf, OWN } from '../desk/origins.js';
import { BOARD_LOT, roundDownToLots } from '../fees.js';
import { sumOf } from '../lists.js';
import { mulDivRound } from '../money.js';
import { ownSharesAtStake } from './protections/keepOwnShares.js';

/**
 * The shares that a follow's sells apply to: its copied ones and the Follower's own. A copied sell
 * takes its follow's shares first and own shares next, so those not yet filled are counted as gone.
 */
export function sharesAtStake(follow, position, unsettledSells) {
  const copiedBy = (followId) => lotOf(position, followId)?.qty ?? 0;
  const selling = new Map();
  for (const { copy, qty } of unsettledSells) {
    selling.set(copy.followId, (selling.get(copy.followId) ?? 0) + qty);
  }
  const own =
    copiedBy(OWN) - sumOf([...selling], ([followId, qty]) => Math.max(0, qty - copiedBy(followId)));
  const copied = copiedBy(follow._id) - (selling.get(follow._id) ?? 0);
  return Math.max(0, copied) + ownSharesAtStake(follow, Math.max(0, own));
}

/** The fraction that the Master sold, to the nearest lot. Selling out ignores the cap. */
export function sizeSell({ perTradeCap }, shares, { qty, positionBefore, price }) {
  if (qty >= positionBefore) return shares;
  const lots = mulDivRound(shares, qty, positionBefore * BOARD_LOT);
  return Math.min(lots * BOARD_LOT, roundDownToLots(perTradeCap / price));
}
