import { z } from 'zod';
import { FEED_PAGE, MAX_PRICE_MOVE_PCT } from '../copying/limits.js';
import { baht, id } from './fields.js';
import { orderBody } from './orders.js';

export const MAX_WAIT_SECONDS = 5;

const settingFields = {
  mode: z.enum(['alert', 'auto']),
  allocationPct: z
    .number()
    .int('allocationRange')
    .min(1, 'allocationRange')
    .max(100, 'allocationRange'),
  perTradeCapThb: baht,
  lossLimitThb: baht.nullish(),
  sellOnLossLimit: z.boolean().optional(),
  budgetThb: baht.nullish(),
  maxPriceMovePct: z
    .number()
    .min(0.01, 'priceMoveRange')
    .max(MAX_PRICE_MOVE_PCT, 'priceMoveRange')
    .transform((percent) => Math.round(percent * 100))
    .nullish(),
  keepOwnShares: z.boolean().optional(),
};

// Stored in satang and basis points, so under names without the API's units.
const STORED_NAMES = {
  perTradeCapThb: 'perTradeCap',
  lossLimitThb: 'lossLimit',
  budgetThb: 'budget',
  maxPriceMovePct: 'maxPriceMoveBps',
};

const storedSettings = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [STORED_NAMES[name] ?? name, value]),
  );

export const followBody = z
  .object({ masterId: id, ...settingFields, mirror: z.boolean().optional() })
  .transform(({ masterId, mirror, ...fields }) => ({
    masterId,
    mirror,
    settings: storedSettings(fields),
  }));

export const followChangesBody = z
  .object({ ...settingFields, active: z.boolean(), paused: z.boolean() })
  .partial()
  .transform(({ active, paused, ...fields }) => ({
    active,
    paused,
    settings: storedSettings(fields),
  }));

export const unfollowQuery = z.object({ shares: z.enum(['keep', 'sell']).default('keep') });

export const feedQuery = z.object({
  after: z.string().max(100).optional().meta({ description: 'An earlier `cursor`' }),
  wait: z.coerce
    .number()
    .min(0)
    .default(0)
    .meta({ description: `Seconds to hold the answer, ${MAX_WAIT_SECONDS} at most` })
    .transform((seconds) => Math.min(seconds, MAX_WAIT_SECONDS)),
});

export const copyAlertBody = orderBody.partial();

export const markReadBody = z.object({ ids: z.array(id).max(2 * FEED_PAGE) });
