import { takeTurn } from '../../../../rules/masters/bots/decide.js';
import { isTurnDue } from '../../../../rules/masters/bots/schedule.js';
import { NEWS_IN_SIGHT, sightOf } from '../../../../rules/masters/bots/sight.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';
import { latestNews } from '../latestNews.js';

/** Each bot's orders are placed like anyone's, and its turn is marked in the same transaction. */
export async function takeTurns(ctx, bots) {
  const { market } = ctx;
  const [closes, news] = await Promise.all([ctx.dailyCloses(), latestNews(ctx, NEWS_IN_SIGHT)]);
  const sight = sightOf({ closes, news, prices: market.prices() });

  const turnOf = ({ _id: id }) =>
    ctx.ledger.change(id, async (desk) => {
      const { session, publish, loadUnfilled } = desk.storage;
      const bot = await SimulatedMaster.collection.findOne({ _id: id }, { session });
      if (!isTurnDue(bot, desk.now, market.calendar)) return;

      await loadUnfilled(id);
      takeTurn(desk, { id, style: bot.style }, sight);
      const $set = { lastTurnAt: desk.now };
      await SimulatedMaster.collection.updateOne({ _id: id }, { $set }, { session });
      publish('botChanged');
    });
  await Promise.all(bots.map(turnOf));
}
