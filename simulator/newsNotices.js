import { positionOf } from '../rules/desk/portfolio.js';
import {
  dividendsOfTomorrow,
  isWorthTelling,
  noticeOfNews,
  readersOf,
  warningOfDividend,
} from '../rules/market/notices.js';

const idsOf = (map, passes) => [...map].filter(([, value]) => passes(value)).map(([id]) => id);

/** Tells holders and watchers of the tick's news, and owners of stops of tomorrow's dividends. */
export function tellNews(world) {
  const { market } = world;
  const tell = (profileId, notice) =>
    world.notices.push({ _id: world.newId(), profileId, ...notice, createdAt: market.now() });

  for (const item of market.state.news.filter(isWorthTelling)) {
    const holders = idsOf(world.portfolios, (portfolio) => positionOf(portfolio, item.symbol));
    const watchers = idsOf(world.watchlists, (symbols) => symbols.has(item.symbol));
    for (const id of readersOf(item, { holders, watchers })) tell(id, noticeOfNews(item));
  }

  if (market.mode !== 'live' || !market.state.isOpening) return;
  const dividends = dividendsOfTomorrow(market, market.now());
  for (const order of world.unfilled) {
    const warning = warningOfDividend(order, market, dividends);
    if (warning) tell(order.portfolioId, warning);
  }
}
