// What this process remembers of the feeds it has served: a cursor for each, until anything that
// went into it changes. That is all an unchanged poll needs.

const FORGET_AFTER_MS = 60_000;

export function createWatches({ bus, market }) {
  const byUser = new Map();
  const byMaster = new Map();
  const waitedOn = new Set();

  function drop(watch) {
    if (!watch || watch.stale) return;
    watch.stale = true;
    byUser.delete(watch.userId);
    for (const masterId of watch.masterIds) {
      const watches = byMaster.get(masterId);
      watches.delete(watch);
      if (watches.size === 0) byMaster.delete(masterId);
    }
    watch.wakers.forEach((wake) => wake(true));
  }

  const dropUsers = ({ ids }) => ids.forEach((id) => drop(byUser.get(id)));
  const dropMasters = ({ ids }) => ids.forEach((id) => byMaster.get(id)?.forEach(drop));
  const dropIfExpired = (watch, now) => watch?.expiresAt <= now && drop(watch);

  bus.on('feed', dropUsers);
  bus.on('follows', dropUsers);
  bus.on('masterOrders', dropMasters);
  bus.on('users', dropMasters);
  bus.on('resync', () => byUser.forEach(drop));
  bus.on('tick', () => {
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
      if (!byUser.has(userId)) {
        byUser.set(userId, { userId, cursors: {}, masterIds: new Set(), wakers: new Set() });
      }
      const watch = byUser.get(userId);
      watch.usedAt = Date.now();
      return watch;
    },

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
      waitedOn.forEach((watch) => watch.wakers.forEach((wake) => wake(false)));
    },
  };
}
