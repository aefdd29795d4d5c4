import { batchedReads } from '../batchedReads.js';
import { stillThere } from '../ledger/portfolios.js';
import { translatorFor } from '../translate.js';
import { loadFeeds } from './loadFeeds.js';
import { answerOf, renderFeed } from './renderedFeed.js';
import { createWatches } from './watches.js';

const FEEDS_PER_READ = 200;

/**
 * Serves `GET /alerts`. A cursor is a digest of the feed's content, never a position in it, so it
 * cannot skip an alert that committed late, and it means the same to every process.
 */
export function createFeed(ctx) {
  const { market } = ctx;
  const watches = createWatches(ctx);

  // One fill wakes all of a Master's waiting Followers at once, and they share one set of queries.
  const load = batchedReads(
    (batch) =>
      loadFeeds(
        batch.map((watch) => watch.userId),
        (index, masterIds) => watches.include(batch[index], masterIds),
      ),
    FEEDS_PER_READ,
  );

  async function read(watch, locale) {
    watch.reads += 1;
    const loaded = await load(watch).catch((error) => {
      watches.forget(watch.userId);
      throw error;
    });
    watch.reads -= 1;
    stillThere(loaded);
    const setting = {
      prices: market.prices(),
      now: market.now(),
      translate: translatorFor(locale),
    };
    const feed = renderFeed(loaded.stored, { ...loaded.reader, ...setting });
    watch.expiresAt = Math.min(watch.expiresAt, feed.expiresAt);
    if (watch.feeds) watch.feeds[locale] = feed;
    return feed;
  }

  return {
    async poll(userId, { after, wait, locale, signal }) {
      const deadline = Date.now() + wait * 1000;
      // Opening the app or pulling to refresh always reads the database.
      if (!after) watches.forget(userId);
      for (;;) {
        const watch = watches.of(userId);
        if (!after || watch.cursors[locale] !== after) {
          const feed = watch.feeds?.[locale] ?? (await read(watch, locale));
          const { cursor, json } = answerOf(feed, market.now());
          watch.cursors[locale] = cursor;
          if (cursor !== after) return Buffer.from(json);
        }
        const left = deadline - Date.now();
        if (left <= 0 || !(await watches.changed(watch, left, signal))) {
          return { unchanged: true, cursor: after };
        }
      }
    },
    close: watches.close,
  };
}
