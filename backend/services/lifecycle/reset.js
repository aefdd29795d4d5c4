import { Refusal } from '../../../rules/refusal.js';
import { stopFollowsOn } from '../copying/stopFollows.js';
import { readPortfolio } from '../orders/portfolio.js';

export async function resetPortfolio(ctx, id) {
  await ctx.ledger.change(id, async (unit) => {
    if (!unit.portfolio(id)) throw new Refusal('portfolioGone', { status: 401 });
    await unit.loadUnfilled(id);
    unit.reset(id);
    stopFollowsOn(unit, id, 'reset');
  });
  return readPortfolio(ctx, id);
}
