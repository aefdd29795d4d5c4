import { isMetBy } from '../../rules/orders/conditions.js';
import { openPriceAlert, orderLike, raisePriceAlert } from '../../rules/priceAlerts.js';
import { priceAlertView } from '../../rules/views/priceAlerts.js';
import { change, newestFirst, removeWhere, requireOne, where } from '../world.js';

export default {
  open: () => ({ priceAlerts: [] }),

  handlers: {
    'post /price-alerts'({ priceAlerts, market, newId }, { user: { id: ownerId }, body }) {
      const waiting = where(priceAlerts, { ownerId }).length;
      priceAlerts.push(openPriceAlert(body, { id: newId(), ownerId, waiting, now: market.now() }));
      return priceAlertView(priceAlerts.at(-1));
    },

    'get /price-alerts'({ priceAlerts }, { user, query: { symbol, ...page } }) {
      const own = where(priceAlerts, { ownerId: user.id, ...(symbol && { symbol }) });
      return newestFirst(own, page, priceAlertView);
    },

    'delete /price-alerts/:id'({ priceAlerts }, { user, params }) {
      requireOne(priceAlerts, { _id: params.id, ownerId: user.id }, 'priceAlertNotFound');
      removeWhere(priceAlerts, { _id: params.id });
    },
  },

  afterTick(world) {
    const { priceAlerts, portfolios, market } = world;
    world.priceAlerts = priceAlerts.filter((alert) => {
      if (!portfolios.has(alert.ownerId)) return false;
      const quote = market.quote(alert.symbol);
      const met = isMetBy(orderLike(alert), quote);
      if (met) change(world, (desk) => raisePriceAlert(desk, alert, quote));
      return !met;
    });
  },
};
