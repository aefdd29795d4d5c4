import { toBaht } from '../money.js';

export const priceAlertView = (alert) => ({
  id: alert._id,
  symbol: alert.symbol,
  condPriceOp: alert.condPriceOp ?? null,
  condPrice: alert.condPrice == null ? null : toBaht(alert.condPrice),
  condVolumeMin: alert.condVolumeMin ?? null,
  condJoin: alert.condJoin ?? null,
  createdAt: alert.createdAt,
});
