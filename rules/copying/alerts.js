// An alert is one Master's fill as one Follower sees it. It is written once: that it was copied is
// read from the Follower's order, and that it has expired from the clock and the follow.

import { Refusal } from '../refusal.js';
import { alertExpiry } from './limits.js';

/** What all alerts of one trade share. `copy` is set when the Master's order was itself a copy. */
export function signalOf(trade) {
  const { _id, portfolioId, orderId, symbol, side, qty, price, positionBefore, at, copy } = trade;
  return {
    tradeId: _id,
    tickSeq: trade.tickSeq,
    masterId: portfolioId,
    masterOrderId: orderId,
    symbol,
    side,
    qty,
    price,
    positionBefore,
    createdAt: at,
    ...(copy?.originId && { originId: copy.originId, originOwnerId: copy.originOwnerId }),
  };
}

/** A follow gets only the fills of ticks after it began. */
export const hearsOf = (follow, trade) => follow.sinceTick < trade.tickSeq;

export const openAlert = (id, follow, signal) => ({
  _id: id,
  followerId: follow.followerId,
  followId: follow._id,
  status: 'new',
  ...signal,
});

// Order keys are unique in a portfolio. An automatic copy is keyed by the order that began the
// chain of copies, which ends every loop, and a copy by hand by the order it was alerted to.
export const handCopyKey = (signal) => `copy:${signal.masterOrderId}`;
export const autoCopyKey = (signal) => `copy:${signal.originId ?? signal.masterOrderId}`;
export const copyKeysOf = (signal) => [...new Set([handCopyKey(signal), autoCopyKey(signal)])];

/** Which of the Follower's orders with those keys, if any, copied this very alert. */
export const copyOf = (signal, keyedOrders) =>
  keyedOrders.find((order) => order.sourceRef === signal.masterOrderId);

export const isFollowing = (follow, signal) => Boolean(follow?.active) && hearsOf(follow, signal);

/** An alert expires with time, or when its follow stops. */
export function alertStatus(alert, { copy, follow, now }) {
  if (copy) return 'copied';
  if (alert.status !== 'new') return alert.status;
  return isFollowing(follow, alert) && now < alertExpiry(alert.createdAt) ? 'new' : 'expired';
}

const REFUSALS = { copied: 'alertCopied', dismissed: 'alertDismissed', expired: 'alertExpired' };

export function requireNewAlert(alert, { keyedOrders, follow, now }) {
  const status = alertStatus(alert, { copy: copyOf(alert, keyedOrders), follow, now });
  if (status !== 'new') throw new Refusal(REFUSALS[status], { status: 409 });
}

/** Dismissing twice is no error, and an expired alert may be cleared away too. */
export function requireDismissable(alert, keyedOrders) {
  if (copyOf(alert, keyedOrders)) throw new Refusal(REFUSALS.copied, { status: 409 });
}
