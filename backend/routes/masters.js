import { idParams } from '../../rules/requests/fields.js';
import {
  HISTORY_DAYS,
  historyQuery,
  previewQuery,
  previewTermsOf,
  rankingQuery,
  standingQuery,
} from '../../rules/requests/masters.js';
import { listBots, retireBot } from '../services/masters/bots/roster.js';
import { previewFollow } from '../services/masters/previews.js';
import { readMaster, readOwnStanding } from '../services/masters/profiles.js';
import { readNavHistory } from '../services/nav/history.js';

export default [
  {
    method: 'get',
    path: '/masters',
    access: 'user',
    summary: 'The Masters ranking, best first',
    query: rankingQuery,
    handle: (ctx, { query, locale }) => ctx.ranking.page(query, locale),
  },
  {
    method: 'get',
    path: '/masters/me',
    access: 'user',
    summary: 'Your progress toward Master, and your row once you are ranked',
    query: standingQuery,
    handle: (ctx, { user, query, locale }) => readOwnStanding(ctx, user.id, query, locale),
  },
  {
    method: 'get',
    path: '/masters/:id',
    access: 'user',
    summary: "A Master's statistics, NAV history, holdings and last 20 trades",
    params: idParams,
    handle: (ctx, { params, locale }) => readMaster(ctx, params.id, locale),
  },
  {
    method: 'get',
    path: '/masters/:id/preview',
    access: 'user',
    summary: 'What copying this Master for the last 90 days would have made, with these settings',
    params: idParams,
    query: previewQuery,
    limits: ['heavy'],
    handle: (ctx, { user, params, query }) =>
      previewFollow(ctx, user.id, params.id, previewTermsOf(query)),
  },
  {
    method: 'get',
    path: '/portfolio/history',
    access: 'user',
    summary: 'Your NAV at each close since the last reset, oldest first, ending with the NAV now',
    query: historyQuery,
    handle: (ctx, { user, query }) => readNavHistory(ctx, user.id, HISTORY_DAYS[query.range]),
  },
  {
    method: 'get',
    path: '/admin/simulated-masters',
    access: 'admin',
    summary: 'The simulated Masters, retired ones too',
    handle: (ctx, { locale }) => listBots(locale),
  },
  {
    method: 'delete',
    path: '/admin/simulated-masters/:id',
    access: 'admin',
    summary: 'Retire a simulated Master for good',
    params: idParams,
    handle: (ctx, { user, params }) => retireBot(ctx, user, params.id),
  },
];
