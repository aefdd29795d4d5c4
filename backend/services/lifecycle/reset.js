import { stopFollowsOn } from '../copying/stopFollows.js';
import { stillThere } from '../ledger/portfolios.js';
import { readPortfolio } from '../orders/portfolio.js';

export async function resetPortfolio(ctx, id) {
  await ctx.ledger.change(id, async (unit) => {
    stillThere(unit.portfolio(id));
    await unit.loadUnfilled(id);
    unit.reset(id);
    stopFollowsOn(unit, id, 'reset');
  });
  return readPortfolio(ctx, id);
}
