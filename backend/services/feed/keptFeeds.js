// What this process remembers of the feeds that it has served.
//   outline  the cursor and what it depends on: all that an unchanged poll needs
//   feed     the entries themselves, so that a change reads and renders only what it touches

import { LRUCache } from 'lru-cache';
import { openAlert } from '../../../rules/copying/alerts.js';
import { FEED_PAGE } from '../../../rules/copying/limits.js';
import {
  alertView,
  isSettled,
  newestPending,
  noticeView,
  pendingView,
  withoutLivePrices,
} from '../../../rules/views/alerts.js';
import { batchedReads } from '../batchedReads.js';
import { stillThere } from '../ledger/portfolios.js';
import { readHistories } from './histories.js';
import { digestLines, lineOf } from './lines.js';
import { liveReader, readReaders } from './readers.js';

// An outline takes up to 5 kB, and a full feed about 130 kB.
const OUTLINES_KEPT = 20_000;
export const FEEDS_KEPT = 1000;
const FEEDS_PER_READ = 200;

const isOpen = (view) => view.status === 'new';

function alertLine({ lines }, alert, stored, reader) {
  const kept = lines.get(alert._id);
  if (kept?.settled || (kept?.from === stored && kept.expiresAt > reader.now)) return kept;

  const view = alertView(alert, reader);
  const settled = isSettled(view, stored.readAt);
  const line = {
    ...lineOf(view, isOpen(view) ? alertView(alert, withoutLivePrices(reader)) : view),
    expiresAt: isOpen(view) ? +view.expiresAt : Infinity,
    settled,
    from: settled ? null : stored,
  };
  lines.set(alert._id, line);
  return line;
}

function noticeLine({ lines }, notice, reader) {
  if (!lines.has(notice._id)) lines.set(notice._id, lineOf(noticeView(notice, reader)));
  return lines.get(notice._id);
}

/** A read that was under way when the alert was raised may have seen it already. */
function withAlert({ lines }, history, alert) {
  if (history.alerts.some(({ tradeId }) => tradeId === alert.tradeId)) return history;
  const alerts = [alert, ...history.alerts].sort((a, b) => (a.tradeId < b.tradeId ? 1 : -1));
  for (const { _id } of alerts.splice(FEED_PAGE)) lines.delete(_id);
  return { ...history, alerts };
}

export function createKeptFeeds(ctx, pendingOrders, onChange) {
  const { bus, market } = ctx;
  // One fill wakes all of a Master's waiting Followers at once, and they share one set of queries.
  const readHistory = batchedReads(readHistories, FEEDS_PER_READ);
  const readReader = batchedReads((wanted) => readReaders(ctx, wanted), FEEDS_PER_READ);
  const users = new LRUCache({ max: OUTLINES_KEPT, memoMethod: () => ({ changes: 0 }) });
  const feeds = new LRUCache({ max: FEEDS_KEPT });
  let renames = 0;

  function changed(userId) {
    const user = users.peek(userId);
    if (user) user.changes += 1;
    onChange(userId);
  }

  function forget(userId) {
    feeds.delete(userId);
    changed(userId);
  }

  bus.on('alertsRaised', ({ fill, followerIds, ids, followIds, modes }) => {
    for (const [at, followerId] of followerIds.entries()) {
      const feed = feeds.peek(followerId);
      if (feed) {
        const alert = openAlert(ids[at], { _id: followIds[at], followerId, mode: modes[at] }, fill);
        feed.history = feed.history.then((history) => withAlert(feed, history, alert));
        feed.history.catch(() => feeds.delete(followerId));
      }
      changed(followerId);
    }
  });
  bus.on('portfolioChanged', ({ ids }) => {
    for (const id of ids) {
      if (feeds.has(id)) feeds.peek(id).reader = null;
      changed(id);
    }
  });
  bus.on(['alertChanged', 'followChanged', 'noticeGiven'], ({ ids }) => ids.forEach(forget));
  bus.on(['profileChanged', 'accountDeleted'], ({ ids }) => {
    renames += 1;
    for (const [userId, { outline }] of users.entries()) {
      if (outline?.namedIds.some((id) => ids.includes(id))) forget(userId);
    }
  });
  bus.on('factsMissed', () => [users, feeds].forEach((cache) => cache.clear()));

  /** The kept feed, with whatever it lacks on its way from the database. */
  function feedOf(userId, locale) {
    if (feeds.get(userId)?.locale !== locale) {
      feeds.set(userId, { locale, history: readHistory(userId), lines: new Map() });
    }
    const feed = feeds.get(userId);
    const isUnsettled = ({ _id }) => !feed.lines.get(_id)?.settled;
    feed.reader ??= feed.history.then((history) =>
      readReader({ userId, ...history, unsettled: history.alerts.filter(isUnsettled) }),
    );
    return feed;
  }

  async function read(userId, locale) {
    const user = users.memo(userId);
    // Taken first: a change during the read then leaves the outline out of date.
    const [changes, renamesBefore] = [user.changes, renames];
    const feed = feedOf(userId, locale);
    const [{ alerts, notices }, stored] = await Promise.all([feed.history, feed.reader]);
    const masterIds = stillThere(stored).follows.map((follow) => follow.masterId);
    const pending = masterIds.map(pendingOrders.of);
    const orders = newestPending(await Promise.all(pending.map((list) => list.orders)));

    const reader = liveReader(ctx, stored, locale);
    const lines = {
      items: alerts.map((alert) => alertLine(feed, alert, stored, reader)),
      pending: orders.map((order) =>
        lineOf(pendingView(order, reader), pendingView(order, withoutLivePrices(reader))),
      ),
      notices: notices.map((notice) => noticeLine(feed, notice, reader)),
    };
    const outline = {
      ...{ userId, user, changes, locale, masterIds, pending },
      ...digestLines(lines),
      namedIds: stored.namedIds,
      expiresAt: Math.min(...lines.items.map((line) => line.expiresAt)),
    };
    // Until now nobody knew whose names this feed shows.
    if (renames !== renamesBefore) forget(userId);
    user.outline = outline;
    return { lines, outline, cursor: outline.cursor };
  }

  return {
    forget,
    outlineOf: (userId) => users.get(userId)?.outline,

    /** Whether all but the Masters' unfilled orders is still as this outline has it. */
    ownPartStands: ({ userId, user, changes, expiresAt }) =>
      users.peek(userId) === user && user.changes === changes && expiresAt > market.now(),

    read: (userId, locale) =>
      read(userId, locale).catch((error) => {
        feeds.delete(userId);
        throw error;
      }),
  };
}
