import { z } from 'zod';
import { DEFAULT_POINT_RULES } from '../pointRules.js';
import { id, page } from './fields.js';

const MAX_POINTS = 100_000;
const amount = z.int('pointAmount').min(0, 'pointAmount').max(MAX_POINTS, 'pointAmount');

export const pointRulesBody = z
  .object({
    trade: amount,
    tradeDailyCap: amount,
    copied: amount,
    streak: amount,
    ranks: z.array(amount).length(DEFAULT_POINT_RULES.ranks.length),
  })
  .partial();

export const usersQuery = page.extend({
  q: z
    .string()
    .trim()
    .max(64)
    .optional()
    .meta({ description: 'How a display name or username begins' }),
});

export const userParams = z.object({ profileId: id });
