// Turns Masters' fills into Followers' orders, on a desk that holds the Followers' portfolios, their
// unfilled copies, and their unfilled orders in those shares.

import { originOf } from '../desk/origins.js';
import { autoCopyKey, copyOf, isFollowing } from './alerts.js';
import { ALERT_LIFETIME } from './limits.js';
import { copyDraftFor, placeOrNote, unfilledOf } from './placeCopy.js';
import { planCopy, reachOf, sharesToCome } from './planCopy.js';
import { sellsOut } from './sizeSell.js';
import { followsOf } from './terms.js';

// A market order settles on the next tick. A copy edited into a limit order might never.
const aboutToSettle = (desk, follow, side) =>
  unfilledOf(desk, follow, side).filter((order) => order.type === 'market');

function keepCarry(desk, follow, symbol, shares) {
  const origin = originOf(desk.portfolio(follow.followerId), follow._id);
  const { [symbol]: carried = 0, ...others } = origin.carry ?? {};
  if (shares === carried) return;
  origin.carry = shares ? { ...others, [symbol]: shares } : others;
  desk.touch(follow.followerId);
}

function placeSell(desk, follow, fill, draft) {
  const sale = { ...draft, reach: reachOf(follow) };
  if (!sellsOut(fill)) return placeOrNote(desk, follow.followerId, sale);
  const order = desk.promiseSale(follow.followerId, sale);
  return order ? { order } : { note: 'suspendedFromTrading' };
}

/** One follow's copy of one fill: {order}, {note} for a skip, or {waits} for earlier orders. */
export function copyFill(desk, follow, fill, prices) {
  const { symbol, side } = fill;
  const buying = aboutToSettle(desk, follow, 'buy').some((order) => order.symbol === symbol);
  if (side === 'sell' && buying && !follow.paused) return { waits: true };

  const { qty, note, carry, short } = planCopy(desk, follow, fill, prices);
  // A Master who sells one share to buy another has the cash a tick before the follow does.
  if (short && aboutToSettle(desk, follow, 'sell').length > 0) return { waits: true };
  if (carry !== undefined) keepCarry(desk, follow, symbol, carry);
  if (note) return { note };

  const draft = copyDraftFor(follow, fill, qty, autoCopyKey(fill));
  draft.copy.automatic = true;
  if (side === 'sell') return placeSell(desk, follow, fill, draft);
  if (sharesToCome(desk, follow, symbol) === 0) keepCarry(desk, follow, symbol, 0);
  return placeOrNote(desk, follow.followerId, draft);
}

/** A copy may wait through lunch or the night for an earlier order, and selling out never lapses. */
const isTooLate = ({ calendar, now }, fill) =>
  !(fill.side === 'sell' && sellsOut(fill)) &&
  calendar.openTimeBetween(fill.createdAt, now) >= ALERT_LIFETIME;

function copyOnce(desk, { followerId, fill, keyedOrders }, prices) {
  const portfolio = desk.portfolio(followerId);
  // The follow as it is now, so that a pause or an unfollow since the alert counts.
  const follow = portfolio && followsOf(portfolio).find((one) => one.masterId === fill.masterId);
  if (!isFollowing(follow, fill) || follow.mode !== 'auto' || copyOf(fill, keyedOrders)) return {};
  const justPlaced = desk.unfilledOf(followerId).some(({ key }) => key === autoCopyKey(fill));
  if (keyedOrders.length > 0 || justPlaced) return { note: 'copiedElsewhere' };
  if (fill.originOwnerId === followerId) return { note: 'ownTrade' };
  if (isTooLate(desk, fill)) return { note: 'tooLate' };
  return copyFill(desk, follow, fill, prices);
}

/**
 * Places the copies that are `owed`, oldest first: [{followerId, fill, keyedOrders}], the last being
 * the Follower's orders that carry one of the fill's keys. Returns those `skipped`, each with its
 * `note`, and those `waiting`. Only these may be tried again: a skip is final.
 */
export function copyInOrder(desk, owed, prices) {
  const [skipped, waiting] = [[], []];
  const behind = new Set();
  for (const copy of owed) {
    const pair = copy.followerId + copy.fill.masterId;
    const { note, waits } = behind.has(pair) ? { waits: true } : copyOnce(desk, copy, prices);
    if (note) skipped.push({ ...copy, note });
    if (waits) {
      waiting.push(copy);
      behind.add(pair);
    }
  }
  return { skipped, waiting };
}
