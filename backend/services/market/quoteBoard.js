import { LRUCache } from 'lru-cache';
import { newsPageOf } from '../../../rules/market/newsPages.js';
import { quoteListOf } from '../../../rules/market/quoteBoard.js';
import { readNews } from './news.js';
import { createReadCache } from './readCache.js';

/** What everyone asks for at once: a list is serialised once a tick, and news read once an item. */
export function createQuoteBoard({ market }) {
  const lists = new LRUCache({
    max: 50,
    memoMethod: (key, stale, { context: filters }) =>
      Buffer.from(JSON.stringify(quoteListOf(market, filters))),
  });
  const remembered = createReadCache(500);
  const readOnce = (request) => remembered(request, () => readNews(request));

  return {
    news: (query, locale) => newsPageOf(market, readOnce, query, locale),
    list(filters) {
      // Also made anew each second without a tick, since that is how prices go stale.
      const key = JSON.stringify([market.state.version, Math.floor(market.now() / 1000), filters]);
      return lists.memo(key, { context: filters });
    },
  };
}
