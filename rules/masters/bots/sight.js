// All that a simulated Master can see of the market. It is made of closes, published news and the
// last prices, which every user can read, and of nothing else.

import { median } from '../../lists.js';
import { deviation, growth, returnsOf } from '../../statistics/returns.js';

/** The most closes that any style reads. */
export const LOOKBACK_DAYS = 60;

/** For how many trading days a reader takes a story to matter. */
export const STORY_DAYS = 40;

/** More items than those days bring. */
export const NEWS_IN_SIGHT = 400;

const USUAL_VOLUME_DAYS = 20;

/** Each share's stories, newest first. `age` counts the closes since. */
function storiesBySymbol(news, closes, kinds) {
  const stories = new Map();
  let age = 0;
  for (let at = news.length - 1; at >= 0; at -= 1) {
    const item = news[at];
    while (age < closes.length && closes[closes.length - 1 - age].at > item.at) age += 1;
    if (age >= STORY_DAYS) break;
    if (!item.tone || !kinds.includes(item.kind)) continue;
    if (!stories.has(item.symbol)) stories.set(item.symbol, []);
    stories.get(item.symbol).push({ item, age, good: item.tone === 'good' });
  }
  return stories;
}

/** `closes` are the days that have ended and `news` the items so far, both oldest first. */
export function sightOf({ closes, news, prices }) {
  const lastCloses = (symbol, days) => closes.slice(-days).map((close) => close.prices[symbol]);

  function storiesOf(...kinds) {
    let stories;
    return (symbol) => (stories ??= storiesBySymbol(news, closes, kinds)).get(symbol) ?? [];
  }

  return {
    prices,
    change: (symbol, days) =>
      growth((closes.at(-days) ?? closes[0]).prices[symbol], prices[symbol]),
    swing: (symbol, days) => deviation(returnsOf(lastCloses(symbol, days))) ?? 0,
    high: (symbol, days) => Math.max(...lastCloses(symbol, days)),
    usualVolume: (symbol) =>
      median(closes.slice(-USUAL_VOLUME_DAYS).map((close) => close.volumes[symbol])),
    confirmed: storiesOf('results', 'company'),
    rumours: storiesOf('rumour'),
  };
}
