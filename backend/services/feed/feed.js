import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import { Refusal } from '../../../rules/refusal.js';
import { feedView, nextExpiryOf } from '../../../rules/views/alerts.js';
import { translatorFor } from '../translate.js';
import { loadFeeds } from './loadFeeds.js';
import { createWatches } from './watches.js';

const FEEDS_PER_READ = 200;

// Suggested sizes and the fate of copies come from the portfolio, so a Follower's feed moves with it.
function announceFollowers({ journal, publish }) {
  const ids = [...journal.portfolios]
    .filter(({ following }) => following > 0)
    .map(({ _id }) => _id);
  if (ids.length > 0) publish('feed', { ids });
}

/**
 * Serves `GET /alerts`. A cursor is a digest of the feed's content, never a position in it, so it
 * cannot skip an alert that committed late, and it means the same to every process.
 */
export function createFeed(ctx) {
  const { market } = ctx;
  const watches = createWatches(ctx);
  ctx.ledger.onWrite(announceFollowers);

  // One fill wakes all of a Master's waiting Followers at once, and they share one set of queries.
  const loader = new DataLoader(
    (batch) =>
      loadFeeds(
        batch.map((watch) => watch.userId),
        (index, masterIds) => watches.include(batch[index], masterIds),
      ),
    { cache: false, maxBatchSize: FEEDS_PER_READ },
  );

  async function read(watch, locale) {
    const loaded = await loader.load(watch);
    if (!loaded) throw new Refusal('portfolioGone', { status: 401 });
    const now = market.now();
    const setting = { prices: market.prices(), now, translate: translatorFor(locale) };
    const feed = feedView(loaded.stored, { ...loaded.reader, ...setting });

    const content = JSON.stringify(feed);
    const cursor = hash('sha1', content, 'base64url');
    watch.cursors[locale] = cursor;
    watch.expiresAt = Math.min(watch.expiresAt ?? Infinity, nextExpiryOf(feed));
    // Joined as text, since the content is the bulk of the answer and is JSON already.
    return { cursor, json: `${content.slice(0, -1)},${JSON.stringify({ cursor, now }).slice(1)}` };
  }

  return {
    async poll(userId, { after, wait, locale, signal }) {
      const deadline = Date.now() + wait * 1000;
      for (;;) {
        const watch = watches.of(userId);
        if (!after || watch.cursors[locale] !== after) {
          const { cursor, json } = await read(watch, locale);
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
