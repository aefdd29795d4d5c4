import { z } from 'zod';
import { SORTS } from '../masters/ranking.js';
import { PERIODS, USUAL_PERIOD } from '../masters/periods.js';
import { RISK_LEVELS } from '../statistics/risk.js';
import { settingFields, storedSettings } from './copying.js';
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

const typed = (schema) => z.coerce.number().pipe(schema).optional();

/** A preview needs an allocation with its cap, or an amount, or both. */
function checkWays({ allocationPct, perTradeCapThb, amountThb }, context) {
  if (amountThb && !allocationPct && !perTradeCapThb) return;
  for (const [field, value] of Object.entries({ allocationPct, perTradeCapThb })) {
    if (!value) context.addIssue({ code: 'custom', path: [field], message: 'fieldRequired' });
  }
}

export const previewQuery = z
  .object({
    allocationPct: typed(settingFields.allocationPct),
    perTradeCapThb: typed(baht),
    amountThb: typed(baht),
    mirror: z.stringbool().optional(),
    lossLimitThb: typed(baht),
    sellOnLossLimit: z.stringbool().optional(),
    budgetThb: typed(baht),
  })
  .superRefine(checkWays);

/** A parsed `previewQuery`, as `previewOf` takes it. */
export const previewTermsOf = ({ mirror, ...fields }) => ({
  mirror,
  settings: storedSettings(fields),
});

export const reportBody = z.object({
  masterId: id,
  orderId: id
    .optional()
    .meta({ description: 'The order whose note is meant. Without it, the bio' }),
});

export const closeReportQuery = z.object({ clear: z.stringbool().default(false) });

export const historyQuery = z.object({ range: z.enum(Object.keys(HISTORY_DAYS)).default('1M') });
