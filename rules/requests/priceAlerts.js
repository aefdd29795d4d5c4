import { page, symbol } from './fields.js';
import { orderBody } from './orders.js';

export const priceAlertBody = orderBody.pick({
  symbol: true,
  condPriceOp: true,
  condPrice: true,
  condVolumeMin: true,
  condJoin: true,
});

export const priceAlertsQuery = page.extend({ symbol: symbol.optional() });
