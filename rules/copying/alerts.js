// An alert is one Master's fill as one Follower sees it. It is written once: that it was copied is
// read from the Follower's order, and that it has expired from the clock and the follow.

import { positionOf } from '../desk/portfolio.js';
import { Refusal } from '../refusal.js';
import { alertExpiry, FEED_PAGE } from './limits.js';

/**
 * A Master's fill: what all alerts of one trade share. `copy` is set when their order was itself a
 * copy, and `masterNav` is what a follow with an amount measures its weights against.
 */
export function fillOf(trade, masterNav) {
  const { _id, portfolioId, orderId, symbol, side, qty, price, positionBefore, copy } = trade;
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
    masterNav,
    createdAt: trade.at,
    ...(trade.note && { masterNote: trade.note }),
    ...(trade.why && { masterWhy: trade.why }),
    ...(copy?.originId && { originId: copy.originId, originOwnerId: copy.originOwnerId }),
  };
}

/** A Master's unfilled limit and conditional orders as their Followers see them, newest first. */
export const pendingOrdersOf = (master, unfilled) =>
  unfilled
    .filter((order) => order.type !== 'market')
    .sort((a, b) => b.seq - a.seq)
    .slice(0, FEED_PAGE)
    .map((order) => ({
      ...order,
      master,
      positionBefore: positionOf(master, order.symbol)?.qty ?? 0,
    }));

/** A follow gets only the fills of ticks after it began. */
export const hearsOf = (follow, trade) => follow.sinceTick < trade.tickSeq;

export const openAlert = (id, follow, fill) => ({
  _id: id,
  followerId: follow.followerId,
  followId: follow._id,
  status: 'new',
  automatic: follow.mode === 'auto',
  ...fill,
});

// Order keys are unique in a portfolio. An automatic copy is keyed by the order that began the
// chain of copies, which ends every loop, and a copy by hand by the order it was alerted to.
export const handCopyKey = (fill) => `copy:${fill.masterOrderId}`;
export const autoCopyKey = (fill) => `copy:${fill.originId ?? fill.masterOrderId}`;
export const copyKeysOf = (fill) => [...new Set([handCopyKey(fill), autoCopyKey(fill)])];

/** Which of the Follower's orders with those keys, if any, copied this very alert. */
export const copyOf = (fill, keyedOrders) =>
  keyedOrders.find((order) => order.sourceRef === fill.masterOrderId);

export const isFollowing = (follow, fill) => Boolean(follow?.active) && hearsOf(follow, fill);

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
