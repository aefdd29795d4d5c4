// The simulated Masters that exist keep their records and gain their Thai names. New ones are
// created when the engine starts.
import { DAY } from '../../rules/calendar.js';
import { STYLES } from '../../rules/masters/bots/styles.js';
import { REQUIRED_CLOSING_TRADES, REQUIRED_DAYS } from '../../rules/masters/eligibility.js';

export async function up(db) {
  const bots = db.collection('simulatedmasters');
  await bots.updateMany({}, { $unset: { welcomeAt: 1, welcomedAt: 1 } });
  for await (const { _id, style } of bots.find({ style: { $in: Object.keys(STYLES) } })) {
    const { en, ...localNames } = STYLES[style].names;
    await db.collection('profiles').updateOne({ _id }, { $set: { localNames } });
  }

  // Whoever is a Master already is not told that they have just become one.
  const state = await db.collection('marketstates').findOne({ now: { $exists: true } });
  if (!state) return;
  await db.collection('portfolios').updateMany(
    {
      optedIn: true,
      resetAt: { $lte: new Date(state.now - REQUIRED_DAYS * DAY) },
      'stats.closingTrades': { $gte: REQUIRED_CLOSING_TRADES },
    },
    [{ $set: { announcedEpoch: '$epoch' } }],
  );
}
