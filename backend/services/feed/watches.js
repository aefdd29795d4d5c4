// What this process remembers of the feeds it has served: a cursor for each, until anything that
// went into it changes. That is all an unchanged poll needs. As far as memory allows it keeps the
// feeds themselves too, and then a new alert is answered without a read.

import { addAlert } from './renderedFeed.js';

const FORGET_AFTER_MS = 60_000;
// A full feed takes up to about 60 kB.
const FEEDS_KEPT = 1000;

export function createWatches({ bus, market }) {
  const byUser = new Map();
  const byMaster = new Map();
  const waitedOn = new Set();
  const withFeeds = new Set();
  const wakeAll = (watch, changed) => watch.wakers.forEach((wake) => wake(changed));

  function drop(watch) {
    if (!watch || watch.stale) return;
    watch.stale = true;
    byUser.delete(watch.userId);
    withFeeds.delete(watch);
    for (const masterId of watch.masterIds) {
      const watches = byMaster.get(masterId);
      watches.delete(watch);
      if (watches.size === 0) byMaster.delete(masterId);
    }
    wakeAll(watch, true);
  }

  function open(userId) {
    const watch = {
      userId,
      cursors: {},
      reads: 0,
      expiresAt: Infinity,
      masterIds: new Set(),
      wakers: new Set(),
    };
    if (withFeeds.size < FEEDS_KEPT) withFeeds.add(Object.assign(watch, { feeds: {} }));
    byUser.set(userId, watch);
    return watch;
  }

  function hearAlert(watch, id, signal) {
    // A read that is under way may or may not see the alert.
    if (!watch?.feeds || watch.reads > 0) return drop(watch);
    for (const feed of Object.values(watch.feeds)) {
      if (!addAlert(feed, id, signal, market.now())) return drop(watch);
      watch.expiresAt = Math.min(watch.expiresAt, feed.expiresAt);
    }
    watch.cursors = {};
    return wakeAll(watch, true);
  }

  const dropUsers = ({ ids }) => ids.forEach((id) => drop(byUser.get(id)));
  const dropMasters = ({ ids }) => ids.forEach((id) => byMaster.get(id)?.forEach(drop));
  const dropIfExpired = (watch, now) => watch?.expiresAt <= now && drop(watch);

  bus.on('alertsRaised', ({ signal, followerIds, ids }) =>
    followerIds.forEach((userId, index) => hearAlert(byUser.get(userId), ids[index], signal)),
  );
  bus.on(['alertChanged', 'followChanged', 'noticeGiven', 'portfolioChanged'], dropUsers);
  bus.on(
    ['restingOrderChanged', 'profileChanged', 'suspensionChanged', 'accountDeleted'],
    dropMasters,
  );
  bus.on('factsMissed', () => byUser.forEach(drop));
  bus.on('marketMoved', () => {
    const now = +market.now();
    waitedOn.forEach((watch) => dropIfExpired(watch, now));
  });

  const sweeper = setInterval(() => {
    const cutoff = Date.now() - FORGET_AFTER_MS;
    byUser.forEach((watch) => watch.usedAt < cutoff && drop(watch));
  }, FORGET_AFTER_MS).unref();

  return {
    /** Take it before reading the feed: a change during the read then makes it stale. */
    of(userId) {
      dropIfExpired(byUser.get(userId), +market.now());
      const watch = byUser.get(userId) ?? open(userId);
      watch.usedAt = Date.now();
      return watch;
    },

    forget: (userId) => drop(byUser.get(userId)),

    /** Call it before reading these Masters' orders and names. */
    include(watch, masterIds) {
      if (watch.stale) return;
      for (const masterId of masterIds) {
        watch.masterIds.add(masterId);
        if (!byMaster.has(masterId)) byMaster.set(masterId, new Set());
        byMaster.get(masterId).add(watch);
      }
    },

    /** Resolves true when the feed may have changed, and false after `ms` or on `signal`. */
    changed(watch, ms, signal) {
      if (signal.aborted) return false;
      if (watch.stale) return true;
      return new Promise((resolve) => {
        const giveUp = () => wake(false);
        const timer = setTimeout(giveUp, ms);
        function wake(changed) {
          clearTimeout(timer);
          signal.removeEventListener('abort', giveUp);
          watch.wakers.delete(wake);
          if (watch.wakers.size === 0) waitedOn.delete(watch);
          resolve(changed);
        }
        signal.addEventListener('abort', giveUp);
        watch.wakers.add(wake);
        waitedOn.add(watch);
      });
    },

    close() {
      clearInterval(sweeper);
      waitedOn.forEach((watch) => wakeAll(watch, false));
    },
  };
}
