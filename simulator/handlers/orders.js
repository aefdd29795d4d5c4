import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { orderView, tradeView } from '../../rules/views/orders.js';
import { portfolioView } from '../../rules/views/portfolio.js';
import { stopFollowsOn } from '../copying.js';
import { previousNav } from '../navs.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';

function portfolioOf(world, { id }) {
  const portfolio = world.portfolios.get(id);
  return portfolioView(portfolio, {
    market: world.market,
    previousNav: previousNav(world, portfolio),
    waiting: where(world.unfilled, { portfolioId: id, status: 'waiting' }),
    nameOf: (masterId) => world.profiles.get(masterId)?.displayName,
  });
}

const ownInSymbol = (list, { user, query: { symbol } }) =>
  where(list, { portfolioId: user.id, ...(symbol && { symbol }) });

/** A handler that does `work(desk, order, body)` to the caller's order, and answers with it. */
const onOwnOrder =
  (work) =>
  (world, { user, params, body, translate }) => {
    const order = requireOne(
      world.orders,
      { _id: params.id, portfolioId: user.id },
      'orderNotFound',
    );
    if (work) change(world, (desk) => work(desk, order, body));
    return orderView(order, world.market, translate);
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

  'post /orders'(world, { user, body, headers, translate }) {
    const key = idempotencyKeyOf(headers);
    const earlier = key && findOne(world.orders, { portfolioId: user.id, key });
    const order = earlier || change(world, (desk) => desk.place(user.id, { ...body, key }));
    return orderView(order, world.market, translate);
  },

  'get /orders'(world, call) {
    const { query, translate } = call;
    const orders = ownInSymbol(world.orders, call).filter(
      ({ status }) => query.status?.includes(status) ?? true,
    );
    return newestFirst(orders, query, (order) => orderView(order, world.market, translate));
  },

  'get /orders/:id': onOwnOrder(),
  'patch /orders/:id': onOwnOrder((desk, order, changes) => desk.edit(order, changes)),
  'delete /orders/:id': onOwnOrder((desk, order) => desk.cancel(order)),

  'get /trades': (world, call) =>
    newestFirst(ownInSymbol(world.trades, call), call.query, tradeView),
};
