import { withDividends } from '../../../rules/desk/dividends.js';
import { navOf } from '../../../rules/desk/portfolio.js';
import { closeDateBefore, lastDays } from '../../../rules/masters/periods.js';
import { navSeries } from '../../../rules/masters/record.js';
import { navPointView } from '../../../rules/views/masters.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { requirePortfolio } from '../ledger/portfolios.js';

// A range that begins on a holiday starts from the close before it.
const LONGEST_CLOSURE_DAYS = 10;

/** Snapshots after this date are all that the last `days` need. */
export const historyStart = (now, days) => closeDateBefore(now, days + LONGEST_CLOSURE_DAYS);

/** The NAV at the last roll, or the starting cash if this epoch has seen none. */
export async function previousNav({ _id, epoch, startCash }) {
  const last = await NavSnapshot.collection.findOne({ portfolioId: _id }, { sort: { date: -1 } });
  return last?.epoch === epoch ? last.nav : startCash;
}

/** This epoch's NAV over the last `days`, ending with the NAV now under the day being traded. */
export async function readNavSeries({ market }, portfolio, days) {
  const now = market.now();
  const nav = navOf(withDividends(portfolio, market.state.payouts), market.prices());
  const today = { date: market.calendar.tradingDate(now), nav };
  const stored = await NavSnapshot.collection
    .find({ portfolioId: portfolio._id, date: { $gt: historyStart(now, days) } })
    .sort({ date: 1 })
    .toArray();
  const closes = stored.filter(({ epoch, date }) => epoch === portfolio.epoch && date < today.date);
  return [...lastDays(navSeries(portfolio, closes), now, days), today];
}

export async function readNavHistory(ctx, ownerId, days) {
  const series = await readNavSeries(ctx, await requirePortfolio(ownerId), days);
  return { items: series.map(navPointView) };
}

export const deleteNavHistory = (portfolioId, session) =>
  NavSnapshot.collection.deleteMany({ portfolioId }, { session });
