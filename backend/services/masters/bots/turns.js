import { placeOrNote } from '../../../../rules/copying/placeCopy.js';
import { decideTurn, decideWelcome } from '../../../../rules/masters/bots/decide.js';
import { isTurnDue, isWelcomeDue } from '../../../../rules/masters/bots/schedule.js';
import { LOOKBACK_DAYS, STYLES } from '../../../../rules/masters/bots/styles.js';
import { SYMBOLS } from '../../../../rules/tickers.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';

export const isDue = (bot, { now, calendar }) =>
  !bot.retired && (isWelcomeDue(bot, now()) || isTurnDue(bot, now(), calendar));

async function recentCloses(ctx) {
  const days = (await ctx.dailyCloses()).slice(-LOOKBACK_DAYS);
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
export async function takeTurn(ctx, id) {
  const { market } = ctx;
  const closes = await recentCloses(ctx);

  await ctx.ledger.change(id, async (desk) => {
    const { now } = desk;
    const { session } = desk.storage;
    const bot = await SimulatedMaster.collection.findOne({ _id: id }, { session });
    const portfolio = desk.portfolio(id);
    // Its last orders settle first, so that it never decides on cash or shares that are held.
    if (!isDue(bot, market) || portfolio.unfilled > 0) return;

    const view = { style: STYLES[bot.style], portfolio, now, prices: market.prices(), closes };
    const { drafts, done } = decide(bot, view);
    for (const draft of drafts) {
      const { note } = placeOrNote(desk, id, draft);
      if (note) ctx.log.warn({ style: bot.style, draft, note }, 'A bot’s order was refused');
    }
    await SimulatedMaster.collection.updateOne({ _id: id }, { $set: done }, { session });
    desk.storage.publish('botChanged');
  });
}
