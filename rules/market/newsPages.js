import { badCursor } from '../paging.js';
import { tickerOf } from '../tickers.js';
import { newsView } from '../views/news.js';

/** The subjects that a query asks about. An item passes if it has all the fields of any one. */
function subjectsOf({ symbol, symbols = symbol && [symbol], affecting }) {
  if (!affecting) return symbols ? symbols.map((each) => ({ symbol: each })) : [{}];
  const sector = tickerOf(affecting).sectorEn;
  return [{ symbol: affecting }, { kind: 'sector', sector }, { kind: 'economy' }];
}

/**
 * A page of `GET /news`. It stops at the newest item whose tick this `market` has seen, so that no
 * process tells of news while it still quotes the old price.
 */
export async function newsPageOf(market, readNews, { cursor, limit, kind, ...query }, locale) {
  if (cursor && !/^\d+$/.test(cursor)) throw badCursor();
  const before = Math.min(Number(cursor || Infinity), market.state.newsCount + 1);
  const found = await readNews({ anyOf: subjectsOf(query), kind, before, limit: limit + 1 });
  const items = found.slice(0, limit).map((item) => newsView(item, locale));
  return { items, next: found.length > limit ? items[limit - 1].id : null };
}
