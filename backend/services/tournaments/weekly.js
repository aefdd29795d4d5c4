import { bangkokDate } from '../../../rules/calendar.js';
import { periodAround } from '../../../rules/tournaments/periods.js';
import { newId } from '../../models/ids.js';
import { Tournament } from '../../models/Tournament.js';

/**
 * An installation with simulated Masters always has this week's NAV tournament to join.
 * Returns when the next one is due, in milliseconds.
 */
export async function keepWeeklyTournament(ctx, at) {
  if (!ctx.config.demoMasters) return Infinity;
  const week = periodAround('weekly', at);
  const fields = { _id: newId(), metric: 'nav', period: 'weekly', status: 'active', entrants: 0 };
  await ctx.engine.transaction((session) =>
    Tournament.collection.updateOne(
      { weekOf: bangkokDate(week.startAt) },
      { $setOnInsert: { ...fields, ...week } },
      { session, upsert: true },
    ),
  );
  return +week.endAt;
}
