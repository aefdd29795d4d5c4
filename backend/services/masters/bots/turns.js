import { placeOrNote } from '../../../../rules/copying/placeCopy.js';
import { decideTurn } from '../../../../rules/masters/bots/decide.js';
import { isTurnDue } from '../../../../rules/masters/bots/schedule.js';
import { LOOKBACK_DAYS, STYLES } from '../../../../rules/masters/bots/styles.js';
import { SYMBOLS } from '../../../../rules/tickers.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';

export const isDue = (bot, { now, calendar }) => !bot.retired && isTurnDue(bot, now(), calendar);

async function recentCloses(ctx) {
  const days = (await ctx.dailyCloses()).slice(-LOOKBACK_DAYS);
  return Object.fromEntries(
    SYMBOLS.map((symbol) => [symbol, days.map(({ prices }) => prices[symbol])]),
  );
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
    const drafts = portfolio.suspended ? [] : decideTurn(view);
    for (const draft of drafts) {
      const { note } = placeOrNote(desk, id, draft);
      if (note) ctx.log.warn({ style: bot.style, draft, note }, 'A bot’s order was refused');
    }
    await SimulatedMaster.collection.updateOne(
      { _id: id },
      { $set: { lastTurnAt: now } },
      { session },
    );
    desk.storage.publish('botChanged');
  });
}
