import { chartOf, sparklinesOf } from '../../rules/market/charts.js';
import { newsPageOf } from '../../rules/market/newsPages.js';
import { quoteDetailOf, quoteListOf } from '../../rules/market/quoteBoard.js';
import { slicePage } from '../../rules/paging.js';
import { calendarView } from '../../rules/views/news.js';
import { step } from '../clock.js';

function watchlistAfter(world, { user, params }, method) {
  const symbols = world.watchlists.get(user.id) ?? new Set();
  if (method) symbols[method](params.symbol);
  world.watchlists.set(user.id, symbols);
  return { symbols: [...symbols] };
}

export default {
  'get /quotes': ({ market }, { query }) => quoteListOf(market, query),
  'get /quotes/:symbol': ({ market }, { params, locale }) =>
    quoteDetailOf(market, params.symbol, locale),
  'get /quotes/:symbol/candles': ({ market }, { params, query }) =>
    chartOf(market, market.readCandles, { ...params, ...query }),
  'get /sparklines': ({ market }) => sparklinesOf(market, market.readCandles),
  'get /news': ({ market }, { query, locale }) =>
    newsPageOf(market, market.readNews, query, locale),
  'get /calendar': ({ market }, { query }) => slicePage(calendarView(market, query), query),
  'get /watchlist': (world, call) => watchlistAfter(world, call),
  'put /watchlist/:symbol': (world, call) => watchlistAfter(world, call, 'add'),
  'delete /watchlist/:symbol': (world, call) => watchlistAfter(world, call, 'delete'),
  'post /admin/market/step': (world, { body }) => step(world, body),
};
