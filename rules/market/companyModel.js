// A company's year: four results, and a dividend declared with every second one. companies.js has
// the shape. A company is replaced and never changed, so one tick's can be the next one's too.
import { bangkokDate, DAY } from '../calendar.js';
import { sumOf } from '../lists.js';
import { PROFILES } from './parameters.js';

const QUARTER_DAYS = 365.25 / 4;
const DAYS_TO_XD = 35;
const HIGHEST_DIVIDEND = 0.05; // of the price
/** Earnings beat their estimate by this many percent for a surprise of one. */
const SURPRISE_PCT = 8;

// Companies report in turn all through the quarter, and not in the order of the alphabet.
const turnOf = (index) => ((index * 21) % PROFILES.length) / PROFILES.length;
const dayOf = (date) => Date.parse(date) / DAY;
const reportingDay = (quarter, index) => Math.floor((quarter + turnOf(index)) * QUARTER_DAYS);
const quarterAfter = (date, index) => Math.ceil((dayOf(date) + 1) / QUARTER_DAYS - turnOf(index));
const paysAfter = (quarter, index) => (quarter + index) % 2 === 0;
const tradingDateFrom = (day, calendar) => calendar.tradingDate(new Date(day * DAY));

const roundEps = (eps) => Math.round(eps * 100) / 100;
const fairEps = (price, index) => price / PROFILES[index].pe / 4;

function nextResults(index, { date, calendar }, estimate) {
  const quarter = quarterAfter(date, index);
  return { quarter, date: tradingDateFrom(reportingDay(quarter, index), calendar), estimate };
}

function dividendOf(quarters, price, index) {
  const earned = sumOf(quarters.slice(-2), ({ eps }) => eps);
  const perShare = Math.min(earned * PROFILES[index].payout, price * HIGHEST_DIVIDEND);
  return Math.max(1, Math.round(perShare));
}

/** Companies whose figures fit the quotes, with no past, and nothing due before tomorrow. */
export function newCompanies(quotes, at, calendar) {
  const today = { date: calendar.tradingDate(at), calendar };
  const companies = quotes.map(({ symbol, last }, index) => {
    const eps = roundEps(fairEps(last, index));
    const quarters = Array(4).fill({ eps });
    const perShare = dividendOf(quarters, last, index);
    const results = nextResults(index, today, eps);
    const xdDay = reportingDay(results.quarter - 1, index) + DAYS_TO_XD;
    const isDeclared =
      paysAfter(results.quarter - 1, index) && bangkokDate(xdDay * DAY) > today.date;
    const xd = isDeclared ? { date: tradingDateFrom(xdDay, calendar), perShare } : null;
    const dividends = Array(2).fill({ perShare });
    return [symbol, { usualVolume: PROFILES[index].volume, quarters, dividends, results, xd }];
  });
  return Object.fromEntries(companies);
}

/**
 * The company once it has reported. The next estimate lies between these earnings and the ones
 * that the price implies, which keeps the P/E plausible wherever the price goes.
 */
export function afterResults(company, index, { surprise, price, date }) {
  const { estimate } = company.results;
  const surprisePct =
    Math.sign(surprise) * Math.max(1, Math.round(Math.abs(surprise) * SURPRISE_PCT));
  const eps = roundEps(estimate * (1 + surprisePct / 100));
  return {
    ...company,
    quarters: [...company.quarters.slice(1), { eps, estimate, surprisePct, date }],
    results: { ...company.results, estimate: roundEps(Math.sqrt(eps * fairEps(price, index))) },
  };
}

/** The company once its results day is past, with the dividend of any quarter that has gone by. */
export function afterResultsDay(company, index, { price, date, calendar }) {
  const { quarter, estimate } = company.results;
  const results = nextResults(index, { date, calendar }, estimate);
  if (!paysAfter(quarter, index) && results.quarter === quarter + 1) return { ...company, results };
  const xd = {
    date: tradingDateFrom(dayOf(date) + DAYS_TO_XD, calendar),
    perShare: dividendOf(company.quarters, price, index),
  };
  return { ...company, results, xd };
}

export const afterDividend = (company, { perShare, date }) => ({
  ...company,
  dividends: [...company.dividends.slice(1), { perShare, date }],
});

/** Anything with figures a share, as it would read had the price been `factor` times as high. */
export const scaledFigures = (entry, factor) =>
  entry && {
    ...entry,
    ...(entry.eps && { eps: roundEps(entry.eps * factor) }),
    ...(entry.estimate && { estimate: roundEps(entry.estimate * factor) }),
    ...(entry.perShare && { perShare: Math.max(1, Math.round(entry.perShare * factor)) }),
  };

export const scaledCompany = (company, factor) => ({
  ...company,
  quarters: company.quarters.map((quarter) => scaledFigures(quarter, factor)),
  dividends: company.dividends.map((dividend) => scaledFigures(dividend, factor)),
  results: scaledFigures(company.results, factor),
  xd: scaledFigures(company.xd, factor),
});
