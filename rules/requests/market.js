import { z } from 'zod';
import { CHART_RANGES } from '../market/candles.js';
import { MAX_SEARCH_LENGTH } from '../market/filters.js';
import { INDEX_SYMBOL } from '../market/marketIndex.js';
import { symbol } from './fields.js';

// `?side=&minPct=` asks for no filter, not for a bound of zero.
const filter = (schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

export const quotesQuery = z
  .object({
    side: filter(z.enum(['buy', 'sell'])),
    minPct: filter(z.coerce.number()),
    maxPct: filter(z.coerce.number()),
    q: filter(z.string().max(MAX_SEARCH_LENGTH)),
  })
  .refine(({ minPct, maxPct }) => !(minPct > maxPct), {
    message: 'rangeReversed',
    path: ['minPct'],
  });

export const symbolParams = z.object({ symbol });
export const chartParams = z.object({ symbol: z.union([z.literal(INDEX_SYMBOL), symbol]) });
export const chartQuery = z.object({ range: z.enum(Object.keys(CHART_RANGES)).default('1D') });
