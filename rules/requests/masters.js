import { z } from 'zod';
import { SORTS } from '../masters/ranking.js';
import { PERIODS, USUAL_PERIOD } from '../masters/record.js';
import { RISK_LEVELS } from '../statistics/risk.js';
import { baht, id, page } from './fields.js';

export const HISTORY_DAYS = { '1W': 7, '1M': 30, '1Y': 365 };

const sort = z.enum(SORTS).default('return');
const period = z
  .enum(PERIODS)
  .default(USUAL_PERIOD)
  .meta({ description: 'Of the return, the lead and the drawdown' });

export const rankingQuery = page.extend({
  sort,
  period,
  q: z.string().max(100).optional().meta({ description: 'Part of a display name' }),
  risk: z.enum(RISK_LEVELS).optional().meta({ description: 'Scores 1–3, 4–6 or 7–10' }),
});

export const standingQuery = z.object({ sort, period });

export const previewQuery = z.object({
  allocationPct: z.coerce.number().int().min(1).max(100),
  perTradeCapThb: z.coerce.number().pipe(baht),
});

export const reportBody = z.object({
  masterId: id,
  orderId: id
    .optional()
    .meta({ description: 'The order whose note is meant. Without it, the bio' }),
});

export const closeReportQuery = z.object({ clear: z.stringbool().default(false) });

export const historyQuery = z.object({ range: z.enum(Object.keys(HISTORY_DAYS)).default('1M') });
