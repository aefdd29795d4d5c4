import { comingEvents, ratiosOf } from '../market/companies.js';
import { aboutCompany, headlineOf } from '../market/headlines.js';
import { toBaht } from '../money.js';

// A quarter's earnings can be a few satang a share, so they keep four decimals of a baht.
const epsView = (eps) => Math.round(eps * 100) / 1_0000;

const quarterView = ({ eps, estimate, surprisePct }) => ({
  eps: epsView(eps),
  estimate: epsView(estimate),
  surprisePct,
});

export const newsView = (item, locale) => ({
  id: String(item.seq),
  at: item.at,
  kind: item.kind,
  symbol: item.symbol,
  sector: item.sector,
  tone: item.tone,
  headline: headlineOf(item, locale),
  movePct: item.movePct,
  ...(item.kind === 'results' && quarterView(item)),
  ...(item.kind === 'dividend' && { perShare: toBaht(item.perShare) }),
});

export function companyView(company, { symbol, last }, locale) {
  const { eps, ...ratios } = ratiosOf(company, last);
  return {
    about: aboutCompany(symbol, locale),
    eps: toBaht(eps),
    ...ratios,
    quarters: company.quarters
      .filter(({ date }) => date)
      .map((quarter) => ({ date: quarter.date, ...quarterView(quarter) })),
  };
}

/** What is still to come, each with the instant `at` which its trading day opens. */
export function calendarView({ state, calendar, now }, filter) {
  function eventView({ date, perShare, ...event }) {
    // The hours may have been changed since the date was set.
    const at = calendar.dayStart(new Date(date));
    const dividend = perShare && { perShare: toBaht(perShare) };
    return { date: calendar.tradingDate(at), at, ...event, ...dividend };
  }
  return comingEvents(state.companies, filter)
    .map(eventView)
    .filter(({ at }) => at > now());
}
