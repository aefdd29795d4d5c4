import { LRUCache } from 'lru-cache';
import { quoteListOf } from '../../../rules/market/quoteBoard.js';

/** The answers to `GET /quotes`, from memory. Each list is serialised once a tick. */
export function createQuoteBoard({ market }) {
  const lists = new LRUCache({
    max: 50,
    memoMethod: (key, stale, { context: filters }) =>
      Buffer.from(JSON.stringify(quoteListOf(market, filters))),
  });

  return {
    list(filters) {
      // Also made anew each second without a tick, since that is how prices go stale.
      const key = JSON.stringify([market.state.version, Math.floor(market.now() / 1000), filters]);
      return lists.memo(key, { context: filters });
    },
  };
}
