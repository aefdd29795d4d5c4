import { z } from 'zod';
import { PERIODS, STATUSES } from '../tournaments/periods.js';
import { MAX_NAME_LENGTH } from '../tournaments/schedule.js';
import { METRICS } from '../tournaments/scoring.js';
import { instant, page } from './fields.js';

export const tournamentsQuery = page.extend({ status: z.enum(STATUSES).optional() });

export const tournamentBody = z.object({
  name: z.string().trim().min(1, 'tournamentName').max(MAX_NAME_LENGTH, 'tournamentName'),
  metric: z.enum(METRICS),
  period: z.enum(PERIODS),
  startAt: instant.optional().meta({ description: 'By default, the start of the current period' }),
  endAt: instant.optional().meta({ description: 'By default, one period after the start' }),
});

export const tournamentChangesBody = tournamentBody.partial();
