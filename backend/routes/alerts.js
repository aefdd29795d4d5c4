import { copyAlertBody, feedQuery, markReadBody } from '../../rules/requests/copying.js';
import { idParams, page } from '../../rules/requests/fields.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { copyAlert, dismissAlert, listAlerts, markRead } from '../services/feed/alerts.js';
import { presentOrder } from '../services/orders/orders.js';

export default [
  {
    method: 'get',
    path: '/alerts',
    access: 'user',
    summary: "Your feed: alerts, Masters' unfilled orders and notices. Can wait for a change",
    query: feedQuery,
    handle: (ctx, { user, query, locale }) => ctx.feed.poll(user.id, query, locale),
  },
  {
    method: 'get',
    path: '/alerts/history',
    access: 'user',
    summary: 'All your alerts, newest first',
    query: page,
    handle: (ctx, { user, query, locale }) => listAlerts(ctx, user.id, { page: query, locale }),
  },
  {
    method: 'post',
    path: '/alerts/read',
    access: 'user',
    summary: 'Mark alerts and notices as read',
    body: markReadBody,
    status: 200,
    handle: (ctx, { user, body }) => markRead(ctx, user.id, body.ids),
  },
  {
    method: 'post',
    path: '/alerts/:id/copy',
    access: 'trader',
    summary: 'Copy an alert: the suggested quantity at market, or with edited order fields',
    params: idParams,
    body: copyAlertBody,
    repeatable: true,
    async handle(ctx, { user, params, body, headers, locale }) {
      const request = { edits: body, requestKey: idempotencyKeyOf(headers) };
      return presentOrder(ctx, await copyAlert(ctx, user.id, params.id, request), locale);
    },
  },
  {
    method: 'post',
    path: '/alerts/:id/dismiss',
    access: 'user',
    summary: 'Dismiss an alert',
    params: idParams,
    status: 200,
    handle: (ctx, { user, params, locale }) => dismissAlert(ctx, user.id, params.id, locale),
  },
];
