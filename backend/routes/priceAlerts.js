import { idParams } from '../../rules/requests/fields.js';
import { priceAlertBody, priceAlertsQuery } from '../../rules/requests/priceAlerts.js';
import { deletePriceAlert, listPriceAlerts, setPriceAlert } from '../services/priceAlerts.js';

export default [
  {
    method: 'post',
    path: '/price-alerts',
    access: 'user',
    summary: 'Be told once when a share reaches a price, a day volume or both',
    body: priceAlertBody,
    handle: (ctx, { user, body }) => setPriceAlert(ctx, user.id, body),
  },
  {
    method: 'get',
    path: '/price-alerts',
    access: 'user',
    summary: 'Your price alerts that are still waiting, newest first',
    query: priceAlertsQuery,
    handle: (_ctx, { user, query }) => listPriceAlerts(user.id, query),
  },
  {
    method: 'delete',
    path: '/price-alerts/:id',
    access: 'user',
    summary: 'Delete a price alert',
    params: idParams,
    handle: (ctx, { user, params }) => deletePriceAlert(ctx, user.id, params.id),
  },
];
