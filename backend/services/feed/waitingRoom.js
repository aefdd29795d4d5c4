// Polls that run out are answered together on a beat, so that the process wakes less often.
const BEAT_MS = 100;

function untilBeatAfter(ms) {
  const now = performance.now();
  return Math.ceil(Math.ceil((now + ms) / BEAT_MS) * BEAT_MS - now);
}

/** Where held polls wait for news of their user or of a Master, or for an alert to expire. */
export function createWaitingRoom({ bus, market }) {
  const waiters = new Set();
  const byId = new Map();
  let closed = false;

  bus.on('marketMoved', () => {
    const now = +market.now();
    for (const waiter of waiters) if (waiter.until <= now) waiter.wake();
  });
  const wakeAll = () => waiters.forEach((waiter) => waiter.wake());
  bus.on('factsMissed', wakeAll);

  return {
    /** Resolves on news of one of `ids`, at the market's time `until`, or after `ms`. */
    wait: (ids, { until, ms }) =>
      new Promise((resolve) => {
        const waiter = { until, wake };
        const timer = setTimeout(wake, untilBeatAfter(ms));
        function wake() {
          clearTimeout(timer);
          waiters.delete(waiter);
          for (const id of ids) {
            byId.get(id).delete(waiter);
            if (byId.get(id).size === 0) byId.delete(id);
          }
          resolve();
        }
        waiters.add(waiter);
        for (const id of ids) byId.set(id, (byId.get(id) ?? new Set()).add(waiter));
      }),

    wake: (id) => byId.get(id)?.forEach((waiter) => waiter.wake()),
    isClosed: () => closed,

    close() {
      closed = true;
      wakeAll();
    },
  };
}
