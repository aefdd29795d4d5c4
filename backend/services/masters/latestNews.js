import { readNews } from '../market/news.js';

/** The newest published items, of one kind if that is given, oldest first. */
export async function latestNews({ market }, limit, kind) {
  const before = market.state.newsCount + 1;
  return (await readNews({ anyOf: [{}], kind, before, limit })).reverse();
}
