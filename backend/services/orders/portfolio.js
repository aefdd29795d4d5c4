import { portfolioView } from '../../../rules/views/orders.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { previousNav } from '../nav/history.js';

export async function readPortfolio(ctx, id) {
  const portfolio = await requirePortfolio(id);
  return portfolioView(portfolio, ctx.market.prices(), await previousNav(portfolio));
}
