import { idParams } from '../../rules/requests/fields.js';
import {
  idempotencyKeyOf,
  orderBody,
  orderChangesBody,
  ordersQuery,
  tradesQuery,
} from '../../rules/requests/orders.js';
import {
  cancelOrder,
  editOrder,
  findOrder,
  listOrders,
  listTrades,
  presentOrder,
} from '../services/orders/orders.js';
import { readPortfolio } from '../services/orders/portfolio.js';

const answeringOrder = (work) => async (ctx, call) =>
  presentOrder(ctx, await work(ctx, call), call.locale);

export default [
  {
    method: 'get',
    path: '/portfolio',
    access: 'user',
    summary: 'Your cash, NAV and positions',
    handle: (ctx, { user, locale }) => readPortfolio(ctx, user.id, locale),
  },
  {
    method: 'post',
    path: '/orders',
    access: 'trader',
    summary: 'Place an order. A repeated Idempotency-Key header returns the first one',
    body: orderBody,
    repeatable: true,
    handle: answeringOrder((ctx, { user, body, headers }) =>
      ctx.placeOrder(user.id, { ...body, key: idempotencyKeyOf(headers) }),
    ),
  },
  {
    method: 'get',
    path: '/orders',
    access: 'user',
    summary: 'Your orders, newest first',
    query: ordersQuery,
    handle: (ctx, { user, query, locale }) => listOrders(ctx, user.id, query, locale),
  },
  {
    method: 'get',
    path: '/orders/:id',
    access: 'user',
    summary: 'One of your orders, with its timeline',
    params: idParams,
    handle: answeringOrder((ctx, { user, params }) => findOrder(user.id, params.id)),
  },
  {
    method: 'patch',
    path: '/orders/:id',
    access: 'trader',
    summary: 'Edit an unfilled limit or conditional order. Null clears a field',
    params: idParams,
    body: orderChangesBody,
    handle: answeringOrder((ctx, { user, params, body }) =>
      editOrder(ctx, user.id, params.id, body),
    ),
  },
  {
    method: 'delete',
    path: '/orders/:id',
    access: 'user',
    summary: 'Cancel an unfilled order',
    params: idParams,
    handle: answeringOrder((ctx, { user, params }) => cancelOrder(ctx, user.id, params.id)),
  },
  {
    method: 'get',
    path: '/trades',
    access: 'user',
    summary: 'Your fills, newest first',
    query: tradesQuery,
    handle: (ctx, { user, query }) => listTrades(user.id, query),
  },
];
