import { symbolPage } from '../../rules/requests/orders.js';
import { listDividends } from '../services/orders/dividends.js';
import { exportTrades } from '../services/orders/orders.js';
import { readPerformance } from '../services/orders/performance.js';

export default [
  {
    method: 'get',
    path: '/portfolio/performance',
    access: 'user',
    summary: 'Your results since the last reset, and where they came from',
    handle: (ctx, { user, locale }) => readPerformance(ctx, user.id, locale),
  },
  {
    method: 'get',
    path: '/dividends',
    access: 'user',
    summary: 'The dividends that you were paid, newest first',
    query: symbolPage,
    handle: (ctx, { user, query }) => listDividends(ctx, user.id, query),
  },
  {
    method: 'get',
    path: '/trades.csv',
    access: 'user',
    summary: 'Every fill of yours, newest first, as a file that Excel opens',
    limits: ['heavy'],
    answers: { type: 'text/csv; charset=utf-8', filename: 'trades.csv' },
    handle: (ctx, { user }) => exportTrades(user.id),
  },
];
