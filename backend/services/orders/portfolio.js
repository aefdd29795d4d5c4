import { Refusal } from '../../../rules/refusal.js';
import { portfolioView } from '../../../rules/views/orders.js';
import { Portfolio } from '../../models/Portfolio.js';
import { previousNav } from '../nav/history.js';

export async function readPortfolio(ctx, id) {
  const portfolio = await Portfolio.collection.findOne({ _id: id });
  if (!portfolio) throw new Refusal('portfolioGone', { status: 401 });
  return portfolioView(portfolio, ctx.market.prices(), await previousNav(portfolio));
}
