import { quoteDetailOf } from '../../rules/market/quoteBoard.js';
import { slicePage } from '../../rules/paging.js';
import {
  calendarQuery,
  chartParams,
  chartQuery,
  newsQuery,
  quotesQuery,
  symbolParams,
} from '../../rules/requests/market.js';
import { calendarView } from '../../rules/views/news.js';
import { readWatchlist, unwatch, watch } from '../services/market/watchlist.js';

export default [
  {
    method: 'get',
    path: '/quotes',
    access: 'account',
    summary: 'Every quote that passes the filters, the index and the market’s state',
    query: quotesQuery,
    handle: (ctx, { query }) => ctx.quoteBoard.list(query),
  },
  {
    method: 'get',
    path: '/quotes/:symbol',
    access: 'account',
    summary: 'One quote, with its depth, the day’s range, floor and ceiling, and its company',
    params: symbolParams,
    handle: (ctx, { params, locale }) => quoteDetailOf(ctx.market, params.symbol, locale),
  },
  {
    method: 'get',
    path: '/quotes/:symbol/candles',
    access: 'account',
    summary: 'The candles of a share or of the index, oldest first',
    params: chartParams,
    query: chartQuery,
    handle: (ctx, { params, query }) => ctx.charts.chart(params.symbol, query.range),
  },
  {
    method: 'get',
    path: '/sparklines',
    access: 'account',
    summary: 'A few prices along today’s path, by symbol',
    handle: (ctx) => ctx.charts.sparklines(),
  },
  {
    method: 'get',
    path: '/news',
    access: 'account',
    summary: 'The simulated news, newest first',
    query: newsQuery,
    handle: (ctx, { query, locale }) => ctx.quoteBoard.news(query, locale),
  },
  {
    method: 'get',
    path: '/calendar',
    access: 'account',
    summary: 'The coming results and XD days, soonest first',
    query: calendarQuery,
    handle: (ctx, { query }) => slicePage(calendarView(ctx.market, query), query),
  },
  {
    method: 'get',
    path: '/watchlist',
    access: 'user',
    summary: 'The symbols that the user watches',
    handle: (ctx, { user }) => readWatchlist(user.id),
  },
  {
    method: 'put',
    path: '/watchlist/:symbol',
    access: 'user',
    summary: 'Watch a symbol',
    params: symbolParams,
    handle: (ctx, { user, params }) => watch(user.id, params.symbol),
  },
  {
    method: 'delete',
    path: '/watchlist/:symbol',
    access: 'user',
    summary: 'Stop watching a symbol',
    params: symbolParams,
    handle: (ctx, { user, params }) => unwatch(user.id, params.symbol),
  },
];
