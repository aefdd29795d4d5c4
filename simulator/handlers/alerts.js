import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { presentOrder } from '../../backend/services/orders/orders.js';
import { translatorFor } from '../../backend/services/translate.js';
import { requireDismissable } from '../../rules/copying/alerts.js';
import { FEED_PAGE } from '../../rules/copying/limits.js';
import { copyByHand } from '../../rules/copying/placeCopy.js';
import { positionOf } from '../../rules/desk/portfolio.js';
import { isUnfilled } from '../../rules/orders/conditions.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { alertView, feedView } from '../../rules/views/alerts.js';
import { keyedOrdersOf } from '../copying.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';

const LOOK_AGAIN_MS = 100;

const readerOf = (world, { user, locale }) => ({
  portfolio: world.portfolios.get(user.id),
  follows: where(world.follows, { followerId: user.id, active: true }),
  copyOrders: where(world.orders, { portfolioId: user.id, source: 'copy' }),
  masters: world.profiles,
  prices: world.market.prices(),
  now: world.market.now(),
  translate: translatorFor(locale),
});

export function listAlerts(world, call, fields) {
  const reader = readerOf(world, call);
  return newestFirst(where(world.alerts, fields), call.query, (alert) => alertView(alert, reader));
}

const pendingOf = (world, follows) =>
  world.orders
    .filter((order) => isUnfilled(order) && order.type !== 'market')
    .filter((order) => findOne(follows, { masterId: order.portfolioId }))
    .map((order) => ({
      ...order,
      positionBefore: positionOf(world.portfolios.get(order.portfolioId), order.symbol)?.qty ?? 0,
    }));

function feedOf(world, call) {
  const reader = readerOf(world, call);
  const newest = (list) => list.slice(-FEED_PAGE).reverse();
  const stored = {
    alerts: newest(where(world.alerts, { followerId: call.user.id })),
    pending: newest(pendingOf(world, reader.follows)),
    notices: newest(where(world.notices, { profileId: call.user.id })),
  };
  const feed = feedView(stored, reader);
  return { ...feed, cursor: hash('sha1', JSON.stringify(feed)), now: reader.now };
}

const ownAlert = (world, { user, params }) =>
  requireOne(world.alerts, { _id: params.id, followerId: user.id }, 'alertNotFound');

const markRead = (world, item) => (item.readAt ??= world.market.now());

export default {
  async 'get /alerts'(world, call) {
    const { query, signal } = call;
    const deadline = Date.now() + query.wait * 1000;
    for (;;) {
      const feed = feedOf(world, call);
      if (feed.cursor !== query.after) return feed;
      if (Date.now() >= deadline || signal.aborted) return { unchanged: true, cursor: feed.cursor };
      await sleep(LOOK_AGAIN_MS);
    }
  },

  'get /alerts/history': (world, call) => listAlerts(world, call, { followerId: call.user.id }),

  'post /alerts/read'(world, { user, body }) {
    [
      ...where(world.alerts, { followerId: user.id }),
      ...where(world.notices, { profileId: user.id }),
    ]
      .filter(({ _id }) => body.ids.includes(_id))
      .forEach((item) => markRead(world, item));
  },

  'post /alerts/:id/copy'(world, call) {
    const alert = ownAlert(world, call);
    const order = change(world, (desk) =>
      copyByHand(desk, {
        alert,
        follow: findOne(world.follows, { _id: alert.followId }),
        keyedOrders: keyedOrdersOf(world, alert),
        edits: call.body,
        requestKey: idempotencyKeyOf(call.headers),
      }),
    );
    markRead(world, alert);
    return presentOrder(world, order, call.locale);
  },

  'post /alerts/:id/dismiss'(world, call) {
    const alert = ownAlert(world, call);
    requireDismissable(alert, keyedOrdersOf(world, alert));
    alert.status = 'dismissed';
    markRead(world, alert);
    return alertView(alert, readerOf(world, call));
  },
};
