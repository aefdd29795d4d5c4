import { presentOrder } from '../../backend/services/orders/orders.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { portfolioView, tradeView } from '../../rules/views/orders.js';
import { stopFollowsOn } from '../copying.js';
import { previousNav } from '../navs.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';

function portfolioOf(world, { id }) {
  const portfolio = world.portfolios.get(id);
  return portfolioView(portfolio, world.market.prices(), previousNav(world, portfolio));
}

const ownInSymbol = (list, { user, query: { symbol } }) =>
  where(list, { portfolioId: user.id, ...(symbol && { symbol }) });

/** A handler that does `work(desk, order, body)` to the caller's order, and answers with it. */
const onOwnOrder =
  (work) =>
  (world, { user, params, body, locale }) => {
    const order = requireOne(
      world.orders,
      { _id: params.id, portfolioId: user.id },
      'orderNotFound',
    );
    if (work) change(world, (desk) => work(desk, order, body));
    return presentOrder(world, order, locale);
  };

export default {
  'get /portfolio': (world, { user }) => portfolioOf(world, user),

  'post /portfolio/reset'(world, { user }) {
    change(world, (desk) => {
      desk.reset(user.id);
      stopFollowsOn(world, desk, user.id, 'reset');
    });
    return portfolioOf(world, user);
  },

  'post /orders'(world, { user, body, headers, locale }) {
    const key = idempotencyKeyOf(headers);
    const earlier = key && findOne(world.orders, { portfolioId: user.id, key });
    const order = earlier || change(world, (desk) => desk.place(user.id, { ...body, key }));
    return presentOrder(world, order, locale);
  },

  'get /orders'(world, call) {
    const { query, locale } = call;
    const orders = ownInSymbol(world.orders, call).filter(
      ({ status }) => query.status?.includes(status) ?? true,
    );
    return newestFirst(orders, query, (order) => presentOrder(world, order, locale));
  },

  'get /orders/:id': onOwnOrder(),
  'patch /orders/:id': onOwnOrder((desk, order, changes) => desk.edit(order, changes)),
  'delete /orders/:id': onOwnOrder((desk, order) => desk.cancel(order)),

  'get /trades': (world, call) =>
    newestFirst(ownInSymbol(world.trades, call), call.query, tradeView),
};
