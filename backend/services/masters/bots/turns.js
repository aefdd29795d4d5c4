import { placeOrNote } from '../../../../rules/copying/placeCopy.js';
import { decideTurn, decideWelcome } from '../../../../rules/masters/bots/decide.js';
import { isTurnDue, isWelcomeDue } from '../../../../rules/masters/bots/schedule.js';
import { LOOKBACK_DAYS, STYLES } from '../../../../rules/masters/bots/styles.js';
import { SYMBOLS } from '../../../../rules/tickers.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';

export const isDue = (bot, { now, calendar }) =>
  !bot.retired && (isWelcomeDue(bot, now()) || isTurnDue(bot, now(), calendar));

async function recentCloses(engine) {
  const days = (await engine.dailyCloses()).slice(-LOOKBACK_DAYS);
  return Object.fromEntries(
    SYMBOLS.map((symbol) => [symbol, days.map(({ prices }) => prices[symbol])]),
  );
}

/** `{drafts, done}`: the orders to place, and the fields that record the turn as taken. */
function decide(bot, view) {
  if (view.portfolio.suspended)
    return { drafts: [], done: { lastTurnAt: view.now, welcomeAt: null } };
  if (!isWelcomeDue(bot, view.now)) {
    return { drafts: decideTurn(view), done: { lastTurnAt: view.now } };
  }
  const drafts = decideWelcome(view);
  // A sale only frees the cash, and the buy is still owed.
  return { drafts, done: drafts[0]?.side === 'sell' ? {} : { welcomeAt: null } };
}

/** Places a bot's orders on the same desk as anyone's, and marks its turn in that transaction. */
export async function takeTurn(engine, id) {
  const { market } = engine;
  const closes = await recentCloses(engine);

  await engine.ledger.change(id, async (unit) => {
    const { session, now } = unit;
    const bot = await SimulatedMaster.collection.findOne({ _id: id }, { session });
    const portfolio = unit.portfolio(id);
    // Its last orders settle first, so that it never decides on cash or shares that are held.
    if (!isDue(bot, market) || portfolio.unfilled > 0) return;

    const view = { style: STYLES[bot.style], portfolio, now, prices: market.prices(), closes };
    const { drafts, done } = decide(bot, view);
    for (const draft of drafts) {
      const { note } = placeOrNote(unit, id, draft);
      if (note) engine.log.warn({ style: bot.style, draft, note }, 'A bot’s order was refused');
    }
    await SimulatedMaster.collection.updateOne({ _id: id }, { $set: done }, { session });
    unit.publish('simulatedMasters');
  });
}
