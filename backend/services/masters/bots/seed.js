import { DAY } from '../../../../rules/calendar.js';
import { nameKeyOf } from '../../../../rules/displayName.js';
import { RECORD_DAYS, replayBot, replayDays } from '../../../../rules/masters/bots/replay.js';
import { firstTurnMark } from '../../../../rules/masters/bots/schedule.js';
import { STYLES } from '../../../../rules/masters/bots/styles.js';
import { SYMBOLS } from '../../../../rules/tickers.js';
import { newId } from '../../../models/ids.js';
import { Profile } from '../../../models/Profile.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';
import { readCandles } from '../../market/candles.js';
import { storeRecord } from '../storeRecord.js';
import { findBots } from './roster.js';

const CANDLES_READ = 260;

/** A user may have taken the name while the simulated Masters were switched off. */
async function freeName(wanted, session) {
  for (let number = 1; ; number += 1) {
    const name = number === 1 ? wanted : `${wanted} ${number}`;
    if (!(await Profile.collection.findOne({ nameKey: nameKeyOf(name) }, { session }))) return name;
  }
}

function createBot(ctx, styleKey, days) {
  const { calendar } = ctx.market;
  const style = STYLES[styleKey];
  const id = newId();
  const record = replayBot({ id, style, days, calendar, newId });
  const createdAt = record.portfolio.resetAt;
  Object.assign(record.portfolio, { optedIn: true, optedInAt: createdAt });
  const lastTurnAt = firstTurnMark(styleKey, ctx.market.now(), calendar);

  return ctx.engine.transaction(async (session, publish) => {
    const displayName = await freeName(style.name, session);
    const profile = { _id: id, displayName, nameKey: nameKeyOf(displayName), createdAt };
    await Profile.create([{ ...profile, simulated: true }], { session });
    const bot = { _id: id, style: styleKey, lastTurnAt, retired: false };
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

  const { market } = ctx;
  const candles = await readCandles({ symbols: SYMBOLS, interval: '1d', limit: CANDLES_READ });
  const from = candles[SYMBOLS[0]].at(-1).at - RECORD_DAYS * DAY;
  const days = replayDays(candles, from, market.calendar);
  for (const style of missing) await createBot(ctx, style, days);
}
