import { stopFollowsOn } from '../copying/stopFollows.js';
import { stillThere } from '../ledger/portfolios.js';
import { readPortfolio } from '../orders/portfolio.js';

export async function resetPortfolio(ctx, id) {
  await ctx.ledger.change(id, async (desk) => {
    stillThere(desk.portfolio(id));
    await desk.storage.loadUnfilled(id);
    desk.reset(id, ctx.market.state.index.last);
    stopFollowsOn(desk, id, 'reset');
  });
  return readPortfolio(ctx, id);
}
