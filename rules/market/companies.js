// What anyone may know of a company. `market.companies[symbol]` is
//   usualVolume  shares on a typical day
//   quarters     the last four, oldest first: {eps, estimate, surprisePct, date}
//   dividends    the last two, oldest first: {perShare, date}
//   results      the next: {quarter, date, estimate}
//   xd           a declared dividend, {date, perShare}, or null
// Earnings are satang a share, with fractions. An entry with no date is a starting figure, which
// was never published. Dates are trading dates.
import { sumOf } from '../lists.js';

const twoDecimals = (number) => Math.round(number * 100) / 100;

/** A year's earnings in whole satang a share, and what they and the dividends are to the price. */
export function ratiosOf({ quarters, dividends }, last) {
  const eps = Math.max(1, Math.round(sumOf(quarters, (quarter) => quarter.eps)));
  const paid = sumOf(dividends, ({ perShare }) => perShare);
  return { eps, pe: twoDecimals(last / eps), dividendYieldPct: twoDecimals((100 * paid) / last) };
}

/** The announced results and XD days, soonest first. Nothing here tells of an outcome. */
export function comingEvents(companies, { symbol: only } = {}) {
  return (only ? [only] : Object.keys(companies))
    .flatMap((symbol) => {
      const { results, xd } = companies[symbol];
      return [
        { date: results.date, kind: 'results', symbol },
        ...(xd ? [{ date: xd.date, kind: 'dividend', symbol, perShare: xd.perShare }] : []),
      ];
    })
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}
