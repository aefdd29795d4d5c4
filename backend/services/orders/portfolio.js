import { withDividends } from '../../../rules/desk/dividends.js';
import { displayNameIn } from '../../../rules/masters/voice.js';
import { portfolioView } from '../../../rules/views/portfolio.js';
import { BY_STATUS, Order } from '../../models/Order.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { previousNav } from '../nav/history.js';

/** Returns `nameOf(masterId)` for these Masters. */
export async function readNames({ readMasters }, ids, locale) {
  const masters = await readMasters(ids);
  return (id) => (masters.has(id) ? displayNameIn(masters.get(id), locale) : null);
}

const readWaitingSells = ({ _id: portfolioId, unfilled, positions }) =>
  unfilled > 0 && positions.length > 0
    ? Order.collection
        .find({ portfolioId, status: 'waiting', side: 'sell' }, { hint: BY_STATUS })
        .toArray()
    : [];

export async function readPortfolio(ctx, id, locale) {
  const portfolio = await requirePortfolio(id);
  const [lastNav, waiting, nameOf] = await Promise.all([
    previousNav(portfolio),
    readWaitingSells(portfolio),
    readNames(
      ctx,
      portfolio.origins.flatMap(({ masterId }) => masterId ?? []),
      locale,
    ),
  ]);
  const { market } = ctx;
  return portfolioView(withDividends(portfolio, market.state.payouts), {
    market,
    previousNav: lastNav,
    waiting,
    nameOf,
  });
}
