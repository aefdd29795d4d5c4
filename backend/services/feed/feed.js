import { createKeptFeeds } from './keptFeeds.js';
import { answerOf } from './lines.js';
import { createPendingOrders } from './pendingOrders.js';
import { createWaitingRoom } from './waitingRoom.js';

// A restless Master's orders reach a held poll this late, which is still inside the 5 s promised.
const RESTLESS_HOLD_MS = 4000;

/**
 * Serves `GET /alerts`. A cursor is a digest of the feed's content, never a position in it, so it
 * cannot skip an alert that committed late, and it means the same to every process.
 */
export function createFeed(ctx) {
  const room = createWaitingRoom(ctx);
  const pending = createPendingOrders(ctx, room.wake);
  const feeds = createKeptFeeds(ctx, pending, room.wake);

  async function poll(userId, { after, wait, changes, locale, signal }) {
    const arrivedAt = performance.now();
    const timeLeft = (ms = Infinity) =>
      signal?.aborted || room.isClosed()
        ? 0
        : arrivedAt + Math.min(ms, wait * 1000) - performance.now();
    // Opening the app or pulling to refresh always reads the database.
    if (!after) feeds.forget(userId);

    // What the caller has, if this process knows it.
    let shown;
    for (;;) {
      const outline = feeds.outlineOf(userId);
      if (outline?.cursor === after && outline?.locale === locale) shown = outline;
      const ownPartStands = shown && feeds.ownPartStands(shown);

      const hold = timeLeft(RESTLESS_HOLD_MS);
      if (ownPartStands && hold > 0 && shown.masterIds.some(pending.isRestless)) {
        await room.wait([userId], { ms: hold, until: shown.expiresAt, signal });
      } else if (ownPartStands && pending.stand(shown.pending)) {
        const ms = timeLeft();
        if (ms <= 0) break;
        await room.wait([userId, ...shown.masterIds], { ms, until: shown.expiresAt, signal });
      } else {
        const feed = await feeds.read(userId, locale);
        if (feed.cursor !== after) return answerOf(feed, changes && shown, ctx.market.now());
        if (timeLeft() <= 0) break;
        shown = feed.outline;
      }
    }
    return { unchanged: true, cursor: after };
  }

  return { poll, close: room.close };
}
