// A `reader` is one Follower's present state:
//   {portfolio, follows, copyOrders, masters, prices, now, translate}
// `copyOrders` are their unfilled copy orders and those that carry the alerts' keys; `masters`
// maps an id to a Profile.

import { alertStatus, copyOf } from '../copying/alerts.js';
import { alertExpiry } from '../copying/limits.js';
import { sizeCopy } from '../copying/planCopy.js';
import { toBaht } from '../money.js';
import { isUnfilled, referencePrice } from '../orders/conditions.js';
import { masterFields, noteFields } from './follows.js';
import { bahtOrNull, conditionsView } from './orders.js';

/** Sized from the portfolio as it is now, so that a suggestion can always be paid for. */
const suggest = ({ portfolio, copyOrders }, follow, fill) =>
  sizeCopy({ follow, portfolio, fill, unsettled: copyOrders.filter(isUnfilled) });

const copyView = (order, translate) => ({
  status: order.status,
  qty: order.qty,
  fillPrice: bahtOrNull(order.fillPrice),
  reason: order.reason ? translate(`reasons.${order.reason}`) : null,
});

function outcomeOf(alert, { copy, follow, status }, reader) {
  if (copy) return { qty: copy.qty, note: copy.reason === 'priceMoved' ? copy.reason : null };
  const suggestion = status === 'new' ? suggest(reader, follow, alert) : {};
  return { qty: suggestion.qty, note: alert.note ?? suggestion.note };
}

export function alertView(alert, reader) {
  const { masters, translate } = reader;
  const copy = copyOf(alert, reader.copyOrders);
  const follow = reader.follows.find(({ _id }) => _id === alert.followId);
  const status = alertStatus(alert, { copy, follow, now: reader.now });
  const { qty = 0, note } = outcomeOf(alert, { copy, follow, status }, reader);
  return {
    id: alert._id,
    followerId: alert.followerId,
    followId: alert.followId,
    ...masterFields(alert.masterId, masters.get(alert.masterId), translate),
    masterOrderId: alert.masterOrderId,
    symbol: alert.symbol,
    side: alert.side,
    qty: alert.qty,
    price: toBaht(alert.price),
    soldPct: alert.side === 'sell' ? Math.floor((100 * alert.qty) / alert.positionBefore) : null,
    status,
    suggestedQty: qty,
    ...noteFields(note, translate),
    orderId: copy?._id ?? null,
    copy: copy ? copyView(copy, translate) : null,
    read: Boolean(alert.readAt),
    createdAt: alert.createdAt,
    expiresAt: alertExpiry(alert.createdAt),
  };
}

/** `order` is a Master's unfilled order, with `positionBefore`: the shares they hold of it. */
function pendingView(order, reader) {
  const { portfolioId: masterId, symbol } = order;
  const follow = reader.follows.find((candidate) => candidate.masterId === masterId);
  const price = referencePrice(order, reader.prices[symbol]);
  const { qty = 0, note } = suggest(reader, follow, { ...order, price });
  return {
    id: order._id,
    masterOrderId: order._id,
    followId: follow._id,
    ...masterFields(masterId, reader.masters.get(masterId), reader.translate),
    symbol,
    side: order.side,
    type: order.type,
    status: order.status,
    qty: order.qty,
    ...conditionsView(order),
    suggestedQty: qty,
    autoCopied: follow.mode === 'auto' && !follow.pausedBy,
    ...noteFields(note, reader.translate),
    createdAt: order.createdAt,
    expiresAt: order.expiresAt,
  };
}

function noticeView({ _id, kind, params = {}, readAt, createdAt }, { masters, translate }) {
  const master = params.masterId
    ? masterFields(params.masterId, masters.get(params.masterId), translate)
    : {};
  return {
    id: _id,
    kind,
    message: translate(`notices.${kind}`, { ...params, ...master }),
    params,
    read: Boolean(readAt),
    createdAt,
  };
}

export const feedView = ({ alerts, pending, notices }, reader) => ({
  items: alerts.map((alert) => alertView(alert, reader)),
  pending: pending.map((order) => pendingView(order, reader)),
  notices: notices.map((notice) => noticeView(notice, reader)),
});

/** When time alone will next change this feed, in milliseconds. */
export const nextExpiryOf = ({ items }) =>
  Math.min(...items.filter(({ status }) => status === 'new').map(({ expiresAt }) => +expiresAt));
