// What this process remembers of each user's feed, so that an unchanged poll reads nothing, and a
// change reads and renders only the entries that it can touch.
//
//   outline  the last answer's cursor and digests, and what they depend on
//   feed     {history, reader}: promises of its lines and of the Follower's state
//   line     {stored, view, digest}. Once nothing can change it, it forgets what is `stored`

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
import { digestLines, entriesOf, lineOf } from './lines.js';
import { liveReader, readReaders } from './readers.js';

// A full feed takes about 15 kB, and 100 kB with the views that only a whole answer needs.
const USERS_KEPT = 10_000;
export const WHOLE_FEEDS_KEPT = 500;
const FEEDS_PER_READ = 200;

const storedOf = (lines) => lines.flatMap(({ stored }) => stored ?? []);
const unrendered = (stored) => ({ stored, tradeId: stored.tradeId });

function renderAlert(line, reader) {
  const { stored } = line;
  if (!stored || (line.from === reader.portfolio && line.expiresAt > reader.now)) return line;
  const view = alertView(stored, reader);
  const open = view.status === 'new';
  return Object.assign(line, {
    ...lineOf(view, open ? alertView(stored, withoutLivePrices(reader)) : view),
    expiresAt: open ? +view.expiresAt : Infinity,
    ...(isSettled(view, reader.readAt) ? { stored: null, from: null } : { from: reader.portfolio }),
  });
}

const renderNotice = (line, reader) =>
  line.stored
    ? Object.assign(line, lineOf(noticeView(line.stored, reader)), { stored: null })
    : line;

/** A read that was under way when the alert was raised may have seen it already. */
function withAlert(history, alert) {
  if (history.alerts.some(({ tradeId }) => tradeId === alert.tradeId)) return history;
  const alerts = [unrendered(alert), ...history.alerts].sort((a, b) =>
    a.tradeId < b.tradeId ? 1 : -1,
  );
  return { ...history, alerts: alerts.slice(0, FEED_PAGE) };
}

function dropViews({ items, notices }, _userId, reason) {
  if (reason !== 'evict') return;
  for (const line of [...items, ...notices]) if (!line.stored) line.view = null;
}

export function createKeptFeeds(ctx, pendingOrders, onChange) {
  const { bus, market } = ctx;
  // One fill wakes all of a Master's waiting Followers at once, and they share one set of queries.
  const readHistory = batchedReads(readHistories, FEEDS_PER_READ);
  const readReader = batchedReads((wanted) => readReaders(ctx, wanted), FEEDS_PER_READ);
  const users = new LRUCache({ max: USERS_KEPT, memoMethod: () => ({ changes: 0 }) });
  const wholeFeeds = new LRUCache({ max: WHOLE_FEEDS_KEPT, dispose: dropViews });
  let renames = 0;

  /** `update(feed)` returns what is left of the kept feed. */
  function changed(userId, update) {
    const user = users.peek(userId);
    if (user)
      Object.assign(user, { changes: user.changes + 1, feed: user.feed && update(user.feed) });
    onChange(userId);
  }
  const forget = (userId) => changed(userId, () => null);

  bus.on('alertsRaised', ({ fill, followerIds, ids, followIds, modes }) => {
    for (const [at, followerId] of followerIds.entries()) {
      changed(followerId, (feed) => {
        const alert = openAlert(ids[at], { _id: followIds[at], followerId, mode: modes[at] }, fill);
        const history = feed.history.then((earlier) => withAlert(earlier, alert));
        history.catch(() => forget(followerId));
        return { ...feed, history };
      });
    }
  });
  bus.on('portfolioChanged', ({ ids }) =>
    ids.forEach((id) => changed(id, (feed) => ({ ...feed, reader: null }))),
  );
  bus.on(['alertChanged', 'followChanged', 'noticeGiven'], ({ ids }) => ids.forEach(forget));
  bus.on(['profileChanged', 'accountDeleted'], ({ ids }) => {
    renames += 1;
    for (const [userId, { feed }] of users.entries()) {
      if (ids.some((id) => feed?.namedIds.has(id))) forget(userId);
    }
  });
  bus.on('factsMissed', () => users.clear());

  /** The kept feed, with whatever it lacks on its way from the database. */
  function feedOf(user, userId, locale) {
    if (user.feed?.locale !== locale) {
      const history = readHistory(userId).then(({ alerts, notices }) => ({
        alerts: alerts.map(unrendered),
        notices: notices.map(unrendered),
      }));
      user.feed = { locale, history, namedIds: new Set() };
    }
    user.feed.reader ??= user.feed.history.then(({ alerts, notices }) =>
      readReader({ userId, alerts: storedOf(alerts), notices: storedOf(notices) }),
    );
    return user.feed;
  }

  async function read(userId, locale, shown) {
    const user = users.memo(userId);
    // Taken first: a change during the read then leaves the outline out of date.
    const [changes, renamesBefore] = [user.changes, renames];
    const feed = feedOf(user, userId, locale);
    const [{ alerts, notices }, stored] = await Promise.all([feed.history, feed.reader]);
    const masterIds = stillThere(stored).follows.map((follow) => follow.masterId);
    const pending = masterIds.map(pendingOrders.of);
    const orders = newestPending(await Promise.all(pending.map((list) => list.orders)));

    const reader = liveReader(ctx, stored, locale);
    const lines = {
      items: alerts.map((line) => renderAlert(line, reader)),
      pending: orders.map((order) =>
        lineOf(pendingView(order, reader), pendingView(order, withoutLivePrices(reader))),
      ),
      notices: notices.map((line) => renderNotice(line, reader)),
    };
    user.outline = {
      ...{ userId, user, changes, locale, masterIds, pending },
      ...digestLines(lines),
      expiresAt: Math.min(...lines.items.map((line) => line.expiresAt)),
    };
    for (const id of stored.namedIds) feed.namedIds.add(id);
    // Until now nobody knew whose names this feed shows.
    if (renames !== renamesBefore) forget(userId);
    wholeFeeds.set(userId, lines);
    return { outline: user.outline, entries: entriesOf(lines, shown) };
  }

  return {
    forget,
    outlineOf: (userId) => users.get(userId)?.outline,

    /** Whether all but the Masters' unfilled orders is still as this outline has it. */
    ownPartStands: ({ userId, user, changes, expiresAt }) =>
      users.peek(userId) === user && user.changes === changes && expiresAt > market.now(),

    /** {outline, entries}. `entries` is null if it would need views that have been dropped. */
    read: (userId, locale, shown) =>
      read(userId, locale, shown).catch((error) => {
        forget(userId);
        throw error;
      }),
  };
}
