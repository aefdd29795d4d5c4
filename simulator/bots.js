import { takeTurn } from '../rules/masters/bots/decide.js';
import { recordDaysOf, replayBot, replayDays } from '../rules/masters/bots/replay.js';
import { firstTurnMark, isTurnDue } from '../rules/masters/bots/schedule.js';
import { LOOKBACK_DAYS, sightOf } from '../rules/masters/bots/sight.js';
import { STYLES } from '../rules/masters/bots/styles.js';
import { dailyCloses } from './navs.js';
import { addProfile } from './people.js';
import { change, keepClose, keepJournal } from './world.js';

/** Puts the past that a replay desk made in the place of an unused portfolio. */
export function keepRecord(world, { portfolio, journal, snapshots }) {
  world.portfolios.set(portfolio._id, portfolio);
  for (const close of snapshots) keepClose(world, portfolio, close);
  keepJournal(world, journal);
}

/** Adds simulated Masters, each with a record of the market's last `recordDays`, a year by default. */
export function addBots(world, { styles = Object.keys(STYLES), recordDays } = {}) {
  const { market, newId } = world;
  const { calendar, news } = market;
  const now = market.now();
  const pastDays = replayDays({ closes: dailyCloses(world), news, calendar });

  for (const style of styles) {
    const { en: displayName, ...localNames } = STYLES[style].names;
    const bot = { id: newId(), displayName, style, retired: false };
    const days = recordDaysOf(style, pastDays, now, recordDays);
    addProfile(world, bot.id, { displayName, localNames, simulated: true });
    keepRecord(world, replayBot(bot, { days, now, calendar, newId }));
    world.bots.push(bot);
    world.lastTurns.set(bot.id, firstTurnMark(style, now, calendar));
  }
  return world.bots;
}

export function runBots(world) {
  const { market, lastTurns } = world;
  const now = market.now();
  const due = world.bots.filter(({ id, style, retired }) =>
    isTurnDue({ style, retired, lastTurnAt: lastTurns.get(id) }, now, market.calendar),
  );
  if (due.length === 0) return;

  const closes = dailyCloses(world).slice(-LOOKBACK_DAYS);
  const sight = sightOf({ closes, news: market.news, prices: market.prices() });
  change(world, (desk) => due.forEach((bot) => takeTurn(desk, bot, sight)));
  for (const { id } of due) lastTurns.set(id, now);
}
