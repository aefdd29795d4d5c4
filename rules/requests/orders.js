import { z } from 'zod';
import { BOARD_LOT } from '../fees.js';
import { ORDER_STATUSES, ORDER_TYPES, SIDES, UNFILLED } from '../orders/conditions.js';
import { MAX_NOTE } from '../orders/validation.js';
import { Refusal } from '../refusal.js';
import { baht, page, symbol } from './fields.js';

const MAX_KEY_LENGTH = 200;
const MAX_VOLUME = 1e12;

const volume = z.number().int().min(0).max(MAX_VOLUME);
// Line breaks, other control characters and those that reverse the direction of text.
const NOT_PLAIN = /[\p{Cc}\u2028-\u202E\u2066-\u2069]+/gu;
const note = z.string().overwrite((text) => text.replace(NOT_PLAIN, ' ').trim().normalize());
const optional = (schema, description) => schema.nullish().meta({ description });

// Only their shapes. Whether they make sense together is for checkOrder, which the ticket shares.
const terms = {
  qty: z.number().meta({ multipleOf: BOARD_LOT, minimum: BOARD_LOT }),
  limitPrice: optional(baht, 'For a limit order. Makes a conditional order a stop-limit'),
  condPriceOp: optional(z.enum(['gte', 'lte']), 'How last is compared with condPrice'),
  condPrice: optional(baht, 'The price condition'),
  condVolumeMin: optional(volume, 'The day volume to wait for'),
  condJoin: optional(z.enum(['and', 'or']), 'Required with two conditions'),
  trailPct: optional(
    z.number().multipleOf(0.01, 'trailTooFine'),
    'Makes a conditional sell a trailing stop; on a buy, armed by its fill',
  ),
  takeProfit: optional(baht, 'On a conditional sell, an exit; on a buy, armed by its fill'),
  stopLoss: optional(baht, 'As takeProfit; whichever is reached first sells'),
  validUntil: optional(z.iso.date(), 'A trading day up to 30 days ahead; today by default'),
  untilSold: optional(z.boolean(), 'For an exit that never expires'),
  note: optional(note, `Why you trade, in ${MAX_NOTE} characters at most. Followers see it`),
};

export const orderBody = z.object({
  symbol,
  side: z.enum(SIDES),
  type: z.enum(ORDER_TYPES),
  ...terms,
});

export const orderChangesBody = z.object(terms).partial();

const statuses = z
  .string()
  .max(100)
  .meta({ description: 'One status, several separated by commas, or `unfilled`' })
  .transform((text) => text.split(',').flatMap((name) => (name === 'unfilled' ? UNFILLED : name)))
  .refine((names) => names.every((name) => ORDER_STATUSES.includes(name)), 'orderStatusUnknown');

export const symbolPage = page.extend({ symbol: symbol.optional() });
export const tradesQuery = symbolPage.extend({ side: z.enum(SIDES).optional() });
export const ordersQuery = symbolPage.extend({ status: statuses.optional() });

/** The order's `key` for this request, if it has one. The prefix keeps it apart from the engine's. */
export function idempotencyKeyOf(headers) {
  const key = headers['idempotency-key'];
  if (key?.length > MAX_KEY_LENGTH) {
    throw new Refusal('idempotencyKeyTooLong', { params: { max: MAX_KEY_LENGTH } });
  }
  return key ? `request:${key}` : undefined;
}
