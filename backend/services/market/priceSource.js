import { createPriceSource as createPureSource } from '../../../rules/market/priceSource.js';
import { saveCandles } from './candles.js';
import { saveNews } from './news.js';

/** Where the engine's quotes and news come from, and how their past is stored. */
export function createPriceSource(options) {
  const source = createPureSource(options);
  return {
    ...source,

    async storeHistory({ history, news }) {
      await saveCandles(history);
      await saveNews(news);
    },

    async store(previous, next, session) {
      await saveCandles(next.hidden.closed, session);
      await saveNews(next.news, session);
    },
  };
}
