import { withDividends } from '../../../rules/desk/dividends.js';
import { portfolioView } from '../../../rules/views/portfolio.js';
import { BY_STATUS, Order } from '../../models/Order.js';
import { Profile } from '../../models/Profile.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { previousNav } from '../nav/history.js';

/** Returns `nameOf(masterId)` for these Masters. */
export async function readNames(ids) {
  const filter = { _id: { $in: ids } };
  const profiles = ids.length
    ? await Profile.collection.find(filter, { projection: { displayName: 1 } }).toArray()
    : [];
  return (id) => profiles.find(({ _id }) => _id === id)?.displayName;
}

const readWaitingSells = ({ _id: portfolioId, unfilled, positions }) =>
  unfilled > 0 && positions.length > 0
    ? Order.collection
        .find({ portfolioId, status: 'waiting', side: 'sell' }, { hint: BY_STATUS })
        .toArray()
    : [];

export async function readPortfolio(ctx, id) {
  const portfolio = await requirePortfolio(id);
  const [lastNav, waiting, nameOf] = await Promise.all([
    previousNav(portfolio),
    readWaitingSells(portfolio),
    readNames(portfolio.origins.flatMap(({ masterId }) => masterId ?? [])),
  ]);
  const { market } = ctx;
  return portfolioView(withDividends(portfolio, market.state.payouts), {
    market,
    previousNav: lastNav,
    waiting,
    nameOf,
  });
}
