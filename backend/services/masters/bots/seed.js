import { nameKeyOf } from '../../../../rules/displayName.js';
import { recordDaysOf, replayBot, replayDays } from '../../../../rules/masters/bots/replay.js';
import { firstTurnMark } from '../../../../rules/masters/bots/schedule.js';
import { STYLES } from '../../../../rules/masters/bots/styles.js';
import { newId } from '../../../models/ids.js';
import { Profile } from '../../../models/Profile.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';
import { latestNews } from '../latestNews.js';
import { storeRecord } from '../storeRecord.js';
import { findBots } from './roster.js';

// Twice what a year brings.
const NEWS_READ = 3000;

/** A user may have taken the name before the bot existed. */
async function freeName(wanted, session) {
  for (let number = 1; ; number += 1) {
    const name = number === 1 ? wanted : `${wanted} ${number}`;
    if (!(await Profile.collection.findOne({ nameKey: nameKeyOf(name) }, { session }))) return name;
  }
}

function createBot(ctx, style, pastDays) {
  const { calendar } = ctx.market;
  const now = ctx.market.now();
  const id = newId();
  const days = recordDaysOf(style, pastDays, now);
  const record = replayBot({ id, style }, { days, now, calendar, newId });
  const { en, ...localNames } = STYLES[style].names;

  return ctx.engine.transaction(async (session, publish) => {
    const displayName = await freeName(en, session);
    const names = { displayName, nameKey: nameKeyOf(displayName), localNames };
    const createdAt = record.portfolio.resetAt;
    await Profile.create([{ _id: id, ...names, simulated: true, createdAt }], { session });
    const bot = { _id: id, style, lastTurnAt: firstTurnMark(style, now, calendar), retired: false };
    await SimulatedMaster.collection.insertOne(bot, { session });
    await storeRecord(record, session);
    publish('optInChanged', { ids: [id] });
  });
}

/** Creates each bot that never existed, with its whole record in one transaction. */
export async function seedBots(ctx) {
  const existing = (await findBots()).map(({ style }) => style);
  const missing = Object.keys(STYLES).filter((style) => !existing.includes(style));
  if (missing.length === 0) return;

  const [closes, news] = await Promise.all([ctx.dailyCloses(), latestNews(ctx, NEWS_READ)]);
  const days = replayDays({ closes, news, calendar: ctx.market.calendar });
  for (const style of missing) await createBot(ctx, style, days);
}
