import { withDividends } from '../../../rules/desk/dividends.js';
import { Refusal } from '../../../rules/refusal.js';
import { Portfolio } from '../../models/Portfolio.js';
import { readById } from '../batchedReads.js';

/** What was read for a signed-in user, who may have deleted the account since the token was checked. */
export function stillThere(found) {
  if (!found) throw new Refusal('portfolioGone', { status: 401 });
  return found;
}

export const requirePortfolio = async (id) => stillThere(await readById(Portfolio, id));

/** The portfolio with every dividend paid, which its owner need not wait for the sweep to do. */
export async function requirePaidPortfolio({ ledger, market }, id) {
  const portfolio = await requirePortfolio(id);
  if (withDividends(portfolio, market.state.payouts) === portfolio) return portfolio;
  return ledger.change(id, (desk) => stillThere(desk.portfolio(id)));
}
