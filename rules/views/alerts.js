// A `reader` is one Follower's present state:
//   {portfolio, follows, copyOrders, masters, prices, now, locale, translate}
// `follows` are the active ones. `copyOrders` are their unfilled copy orders and those that carry
// the alerts' keys; `masters` maps an id to a Profile.

import { MINUTE } from '../calendar.js';
import { alertStatus, copyOf } from '../copying/alerts.js';
import { alertExpiry, FEED_PAGE } from '../copying/limits.js';
import { suggestCopy } from '../copying/planCopy.js';
import { navOf } from '../desk/portfolio.js';
import { noteText } from '../masters/voice.js';
import { toBaht } from '../money.js';
import { isUnfilled, referencePrice } from '../orders/conditions.js';
import { SYMBOLS } from '../tickers.js';
import { buyLimitFields, deskToRead, masterFields, noteFields } from './follows.js';
import { bahtOrNull, conditionsView } from './orders.js';

// A protection that stops a copy at its fill leaves the same note as a skip would.
const BLOCKED = ['priceMoved', 'budgetUsed', 'lossLimit', 'overCap'];
const FIXED_PRICES = Object.fromEntries(SYMBOLS.map((symbol) => [symbol, 1_00]));

/** For digests: with live prices, two processes would never agree on one. */
export const withoutLivePrices = (reader) => ({ ...reader, prices: FIXED_PRICES });

const copyView = (order, translate) => ({
  status: order.status,
  qty: order.qty,
  fillPrice: bahtOrNull(order.fillPrice),
  reason: order.reason ? translate(`reasons.${order.reason}`) : null,
});

/** Never 0 for a sale, and 100 only for selling out. */
function soldPctOf({ qty, positionBefore }) {
  const percent = (100 * qty) / positionBefore;
  return percent < 1 ? Number(percent.toPrecision(1)) : Math.floor(percent);
}

/** Sized from the portfolio as it is now, so that a suggestion can always be paid for. */
function offerOf(alert, follow, reader) {
  const desk = deskToRead(reader.portfolio, reader.copyOrders);
  const suggestion = suggestCopy(desk, follow, alert, reader.prices);
  const note = alert.note ?? suggestion.note;
  const causes = { paused: follow.paused, priceMoved: follow.maxPriceMoveBps };
  return {
    qty: suggestion.qty,
    note,
    noteStands: Boolean(note in causes ? causes[note] : note && note === suggestion.note),
    ...(alert.side === 'buy' && buyLimitFields(desk, follow)),
  };
}

function outcomeOf(alert, copy) {
  if (!copy) return { note: alert.note };
  return { qty: copy.qty, note: BLOCKED.includes(copy.reason) ? copy.reason : null };
}

/** An automatic copy asks for attention only if it was skipped or rejected. */
const wentWell = ({ automatic, note }, copy) =>
  automatic && (!note || note === 'atWeight') && copy?.status !== 'rejected';

export function alertView(alert, reader) {
  const { masters, translate } = reader;
  const copy = copyOf(alert, reader.copyOrders);
  const follow = reader.follows.find(({ _id }) => _id === alert.followId);
  const status = alertStatus(alert, { copy, follow, now: reader.now });
  const outcome = status === 'new' ? offerOf(alert, follow, reader) : outcomeOf(alert, copy);
  const { qty = 0, note, ...offer } = outcome;
  return {
    id: alert._id,
    followerId: alert.followerId,
    followId: alert.followId,
    ...masterFields(alert.masterId, masters.get(alert.masterId), reader),
    masterOrderId: alert.masterOrderId,
    masterNote: noteText({ note: alert.masterNote, why: alert.masterWhy }, translate),
    symbol: alert.symbol,
    side: alert.side,
    qty: alert.qty,
    price: toBaht(alert.price),
    soldPct: alert.side === 'sell' ? soldPctOf(alert) : null,
    status,
    suggestedQty: qty,
    ...noteFields(note, translate),
    ...offer,
    orderId: copy?._id ?? null,
    copy: copy ? copyView(copy, translate) : null,
    read: Boolean(alert.readAt || wentWell(alert, copy)),
    createdAt: alert.createdAt,
    expiresAt: alertExpiry(alert.createdAt),
  };
}

/**
 * Whether neither time nor the Follower's portfolio can change this alert any more, given orders
 * that were read at `readAt`. A copy placed in its last moment commits a little later.
 */
export const isSettled = ({ copy, status, expiresAt }, readAt) =>
  copy ? !isUnfilled(copy) : status === 'dismissed' || readAt - expiresAt > MINUTE;

/** Several Masters' `pendingOrdersOf` as one page. */
export const newestPending = (lists) =>
  lists
    .flat()
    .sort((a, b) => (a._id < b._id ? 1 : -1))
    .slice(0, FEED_PAGE);

export function pendingView(order, reader) {
  const { portfolioId: masterId, symbol } = order;
  const { prices, translate } = reader;
  const follow = reader.follows.find((candidate) => candidate.masterId === masterId);
  const price = referencePrice(order, prices[symbol]);
  const fill = { ...order, price, masterNav: navOf(order.master, prices) };
  const desk = deskToRead(reader.portfolio, reader.copyOrders);
  const { qty = 0, note } = suggestCopy(desk, follow, fill, prices);
  return {
    id: order._id,
    masterOrderId: order._id,
    followId: follow._id,
    ...masterFields(masterId, reader.masters.get(masterId), reader),
    masterNote: noteText(order, translate),
    symbol,
    side: order.side,
    type: order.type,
    kind: order.kind,
    status: order.status,
    qty: order.qty,
    ...conditionsView(order),
    suggestedQty: qty,
    autoCopied: follow.mode === 'auto' && !follow.paused && note !== 'lossLimit',
    ...noteFields(note, translate),
    createdAt: order.createdAt,
    expiresAt: order.expiresAt,
  };
}

export function noticeView({ _id, kind, params = {}, readAt, createdAt }, reader) {
  const { masterId } = params;
  const master = masterId && masterFields(masterId, reader.masters.get(masterId), reader);
  return {
    id: _id,
    kind,
    message: reader.translate(`notices.${kind}`, { ...params, ...master }),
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
