import { hash } from 'node:crypto';
import { openAlert } from '../../../rules/copying/alerts.js';
import { FEED_PAGE } from '../../../rules/copying/limits.js';
import { isUnfilled } from '../../../rules/orders/conditions.js';
import { alertView, feedView, nextExpiryOf } from '../../../rules/views/alerts.js';

const lineOf = ({ tradeId }, view) => ({ tradeId, json: JSON.stringify(view) });
const withoutBrace = (object) => JSON.stringify(object).slice(1);

/**
 * One user's feed as JSON, an alert at a time. A new alert leaves the others as they are, so it can
 * be added without reading or rendering the rest again.
 */
export function renderFeed(stored, reader) {
  const { items, pending, notices } = feedView(stored, reader);
  return {
    lines: stored.alerts.map((alert, index) => lineOf(alert, items[index])),
    rest: withoutBrace({ pending, notices }).slice(0, -1),
    expiresAt: nextExpiryOf({ items }),
    pendingSells: pending.filter(({ side }) => side === 'sell').map(({ symbol }) => symbol),
    reader: { ...reader, copyOrders: reader.copyOrders.filter(isUnfilled) },
  };
}

/** Returns false if the fill changes more than that, and the feed has to be read again. */
export function addAlert(feed, id, signal, now) {
  const follow = feed.reader.follows.find(({ masterId }) => masterId === signal.masterId);
  // An unfilled sell is scaled by the Master's position, which this fill has changed.
  if (!follow || feed.pendingSells.includes(signal.symbol)) return false;
  if (feed.lines.some(({ tradeId }) => tradeId === signal.tradeId)) return true;

  const view = alertView(openAlert(id, follow, signal), { ...feed.reader, now });
  feed.lines = [lineOf(signal, view), ...feed.lines]
    .sort((a, b) => (a.tradeId < b.tradeId ? 1 : -1))
    .slice(0, FEED_PAGE);
  feed.expiresAt = Math.min(feed.expiresAt, nextExpiryOf({ items: [view] }));
  return true;
}

/** {cursor, json}. The cursor covers everything but `now`. */
export function answerOf({ lines, rest }, now) {
  const content = `{"items":[${lines.map(({ json }) => json).join()}],${rest},`;
  const cursor = hash('sha1', content, 'base64url');
  return { cursor, json: content + withoutBrace({ cursor, now }) };
}
