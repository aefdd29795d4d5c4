import { z } from 'zod';
import { FEED_PAGE, MAX_PRICE_MOVE_PCT } from '../copying/limits.js';
import { baht, id, page } from './fields.js';
import { orderBody } from './orders.js';

export const MAX_WAIT_SECONDS = 5;

export const settingFields = {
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
  amountThb: 'amount',
  perTradeCapThb: 'perTradeCap',
  lossLimitThb: 'lossLimit',
  budgetThb: 'budget',
  maxPriceMovePct: 'maxPriceMoveBps',
};

export const storedSettings = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [STORED_NAMES[name] ?? name, value]),
  );

const BY_ALLOCATION = { allocationPct: true, perTradeCapThb: true };

/** A follow has an allocation and a cap, or else an amount. */
function checkSizing(fields, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const hasAmount = fields.amountThb != null;
  if (hasAmount && fields.mode !== 'auto') refuse('mode', 'amountNeedsAuto');
  for (const field of Object.keys(BY_ALLOCATION)) {
    if (hasAmount && fields[field] !== undefined) refuse(field, 'oneSizing');
    if (!hasAmount && fields[field] === undefined) refuse(field, 'fieldRequired');
  }
}

export const followBody = z
  .object({
    masterId: id,
    ...settingFields,
    amountThb: baht.nullish(),
    mirror: z.boolean().optional(),
  })
  .partial(BY_ALLOCATION)
  .superRefine(checkSizing)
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

const signedBaht = z
  .number()
  .refine((amount) => amount !== 0, 'fundsZero')
  .meta({ multipleOf: 0.01, description: 'Baht to add, or to take out if negative' })
  .transform((amount, context) => {
    const { data, error } = baht.safeParse(Math.abs(amount));
    for (const issue of error?.issues ?? []) context.addIssue(issue);
    return Math.sign(amount) * data;
  });

export const fundsBody = z.object({ amountThb: signedBaht });

export const followsQuery = page.extend({
  status: z.enum(['current', 'past']).default('current'),
});

export const followQuery = z.object({
  status: z
    .enum(['current', 'any'])
    .default('current')
    .meta({ description: '`any` finds a past follow too' }),
});

export const unfollowQuery = z.object({ shares: z.enum(['keep', 'sell']).default('keep') });

export const feedQuery = z.object({
  after: z.string().max(100).optional().meta({ description: 'An earlier `cursor`' }),
  wait: z.coerce
    .number()
    .min(0)
    .default(0)
    .meta({ description: `Seconds to hold the answer, ${MAX_WAIT_SECONDS} at most` })
    .transform((seconds) => Math.min(seconds, MAX_WAIT_SECONDS)),
  changes: z
    .stringbool()
    .optional()
    .meta({ description: 'An entry that `after` had too may come as its position in that list' }),
});

export const copyAlertBody = orderBody.partial();

export const buySameBody = orderBody.partial().required({ symbol: true });

export const markReadBody = z.object({ ids: z.array(id).max(2 * FEED_PAGE) });
