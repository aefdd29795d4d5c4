import { displayNameIn } from '../../rules/masters/voice.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { orderView, tradeView } from '../../rules/views/orders.js';
import { portfolioView } from '../../rules/views/portfolio.js';
import { stopFollowsOn } from '../copying.js';
import { previousNav } from '../navs.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';

/** `nameOf(masterId)`, which has none for a deleted account. */
export const namesIn =
  ({ profiles }, locale) =>
  (id) =>
    profiles.has(id) ? displayNameIn(profiles.get(id), locale) : null;

function portfolioOf(world, { user: { id }, locale }) {
  const portfolio = world.portfolios.get(id);
  return portfolioView(portfolio, {
    market: world.market,
    previousNav: previousNav(world, portfolio),
    waiting: where(world.unfilled, { portfolioId: id, status: 'waiting' }),
    nameOf: namesIn(world, locale),
  });
}

export const ownMatching = (list, { user, query: { symbol, side } }) =>
  where(list, { portfolioId: user.id, ...(symbol && { symbol }), ...(side && { side }) });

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
  'get /portfolio': portfolioOf,

  'post /portfolio/reset'(world, { user, locale }) {
    change(world, (desk) => {
      desk.reset(user.id, world.market.state.index.last);
      stopFollowsOn(world, desk, user.id, 'reset');
    });
    return portfolioOf(world, { user, locale });
  },

  'post /orders'(world, { user, body, headers, translate }) {
    const key = idempotencyKeyOf(headers);
    const earlier = key && findOne(world.orders, { portfolioId: user.id, key });
    const order = earlier || change(world, (desk) => desk.place(user.id, { ...body, key }));
    return orderView(order, world.market, translate);
  },

  'get /orders'(world, call) {
    const { query, translate } = call;
    const orders = ownMatching(world.orders, call).filter(
      ({ status }) => query.status?.includes(status) ?? true,
    );
    return newestFirst(orders, query, (order) => orderView(order, world.market, translate));
  },

  'get /orders/:id': onOwnOrder(),
  'patch /orders/:id': onOwnOrder((desk, order, changes) => desk.edit(order, changes)),
  'delete /orders/:id': onOwnOrder((desk, order) => desk.cancel(order)),

  'get /trades': (world, call) =>
    newestFirst(ownMatching(world.trades, call), call.query, tradeView),
};
