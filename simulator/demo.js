import { newId } from '../backend/models/ids.js';
import { snapshotOf } from '../backend/services/nav/snapshots.js';
import { DAY } from '../rules/calendar.js';
import { RECORD_DAYS, replayBot, replayDays } from '../rules/masters/bots/replay.js';
import { STYLES } from '../rules/masters/bots/styles.js';
import { SYMBOLS } from '../rules/tickers.js';
import { planTournament } from '../rules/tournaments/schedule.js';
import { addProfile } from './people.js';
import { keepJournal } from './world.js';

/** Puts the past that a replay desk made in the place of an unused portfolio. */
export function keepRecord(world, { portfolio, journal, snapshots }) {
  world.portfolios.set(portfolio._id, portfolio);
  world.snapshots.push(...snapshots.map((close) => snapshotOf(portfolio, close)));
  keepJournal(world, journal);
}

/** The simulated Masters with their records, and this week's tournament. */
export function addDemo(world) {
  const { calendar, now, readCandles } = world.market;
  const candles = readCandles({ symbols: SYMBOLS, interval: '1d', limit: Infinity });
  const days = replayDays(candles, now() - RECORD_DAYS * DAY, calendar);

  for (const [key, style] of Object.entries(STYLES)) {
    const id = newId();
    const record = replayBot({ id, style, days, calendar, newId });
    Object.assign(record.portfolio, { optedIn: true, optedInAt: record.portfolio.resetAt });
    addProfile(world, id, { displayName: style.name, simulated: true });
    keepRecord(world, record);
    world.bots.push({ id, displayName: style.name, style: key, retired: false });
  }

  const weekly = planTournament({ metric: 'nav', period: 'weekly' }, now());
  world.tournaments.push({ _id: newId(), entrants: 0, ...weekly });
}
