import { createKeptFeeds } from './keptFeeds.js';
import { createPendingOrders } from './pendingOrders.js';
import { createWaitingRoom } from './waitingRoom.js';

// A restless Master's orders reach a held poll this late, which is inside the 5 s promised. It
// varies, so that their Followers are not all answered in the same moment.
const restlessHoldMs = () => 2000 + 2000 * Math.random();

/**
 * Serves `GET /alerts`. A cursor is a digest of the feed's content, never a position in it, so it
 * cannot skip an alert that committed late, and it means the same to every process.
 */
export function createFeed(ctx) {
  const room = createWaitingRoom(ctx);
  const pending = createPendingOrders(ctx, room.wake);
  const feeds = createKeptFeeds(ctx, pending, room.wake);

  async function poll(userId, { after, wait, changes }, locale) {
    const [arrivedAt, holdMs] = [performance.now(), restlessHoldMs()];
    const timeLeft = (ms = Infinity) =>
      room.isClosed() ? 0 : arrivedAt + Math.min(ms, wait * 1000) - performance.now();
    // Opening the app or pulling to refresh always reads the database.
    if (!after) feeds.forget(userId);

    // What the caller has, if this process knows it.
    let shown;
    for (;;) {
      const outline = feeds.outlineOf(userId);
      if (outline?.cursor === after && outline?.locale === locale) shown = outline;
      const ownPartStands = shown && feeds.ownPartStands(shown);

      const hold = timeLeft(holdMs);
      if (ownPartStands && hold > 0 && shown.masterIds.some(pending.isRestless)) {
        await room.wait([userId], { ms: hold, until: shown.expiresAt });
      } else if (ownPartStands && pending.stand(shown.pending)) {
        const ms = timeLeft();
        if (ms <= 0) break;
        await room.wait([userId, ...shown.masterIds], { ms, until: shown.expiresAt });
      } else {
        const read = await feeds.read(userId, locale, changes && shown);
        const { cursor } = read.outline;
        if (cursor === after) {
          if (timeLeft() <= 0) break;
          shown = read.outline;
        } else if (read.entries) return { ...read.entries, cursor, now: ctx.market.now() };
        else feeds.forget(userId);
      }
    }
    return { unchanged: true, cursor: after };
  }

  return { poll, close: room.close };
}
