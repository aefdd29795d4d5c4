import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { pendingOrdersOf, requireDismissable } from '../../rules/copying/alerts.js';
import { copyByHand } from '../../rules/copying/handCopy.js';
import { FEED_PAGE } from '../../rules/copying/limits.js';
import { alertView, feedView, newestPending, withoutLivePrices } from '../../rules/views/alerts.js';
import { orderView } from '../../rules/views/orders.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';
import { keyedOrdersOf } from '../copying.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';

const LOOK_AGAIN_MS = 250;

const readerOf = (world, { user, locale, translate }) => ({
  portfolio: world.portfolios.get(user.id),
  follows: where(world.follows, { followerId: user.id, active: true }),
  copyOrders: where(world.orders, { portfolioId: user.id, source: 'copy' }),
  masters: world.profiles,
  prices: world.market.prices(),
  now: world.market.now(),
  locale,
  translate,
});

export function listAlerts(world, call, fields) {
  const reader = readerOf(world, call);
  return newestFirst(where(world.alerts, fields), call.query, (alert) => alertView(alert, reader));
}

const pendingOf = (world, { masterId }) =>
  pendingOrdersOf(world.portfolios.get(masterId), where(world.unfilled, { portfolioId: masterId }));

function feedOf(world, call) {
  const reader = readerOf(world, call);
  const newest = (list) => list.slice(-FEED_PAGE).reverse();
  const stored = {
    alerts: newest(where(world.alerts, { followerId: call.user.id })),
    pending: newestPending(reader.follows.map((follow) => pendingOf(world, follow))),
    notices: newest(where(world.notices, { profileId: call.user.id })),
  };
  const content = JSON.stringify(feedView(stored, withoutLivePrices(reader)));
  const cursor = bytesToHex(sha256(utf8ToBytes(content)));
  if (cursor === call.query.after) return { unchanged: true, cursor };
  return { ...feedView(stored, reader), cursor, now: reader.now };
}

const ownAlert = (world, { user, params }) =>
  requireOne(world.alerts, { _id: params.id, followerId: user.id }, 'alertNotFound');

const markRead = (world, item) => (item.readAt ??= world.market.now());

export default {
  async 'get /alerts'(world, call) {
    let feed = feedOf(world, call);
    let left = call.query.wait * 1000;
    for (; feed.unchanged && left > 0; left -= LOOK_AGAIN_MS) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(left, LOOK_AGAIN_MS)));
      feed = feedOf(world, call);
    }
    return feed;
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
        prices: world.market.prices(),
        requestKey: idempotencyKeyOf(call.headers),
      }),
    );
    markRead(world, alert);
    return orderView(order, world.market, call.translate);
  },

  'post /alerts/:id/dismiss'(world, call) {
    const alert = ownAlert(world, call);
    requireDismissable(alert, keyedOrdersOf(world, alert));
    alert.status = 'dismissed';
    markRead(world, alert);
    return alertView(alert, readerOf(world, call));
  },
};
