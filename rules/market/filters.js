import { BAND_PCT } from '../tickTable.js';
import { TICKERS, tickerOf } from '../tickers.js';

// These work on quotes as the API gives them.

export const MAX_SEARCH_LENGTH = 100;

// Case, dots and invisible characters make no difference to a search.
const searchForm = (text) =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[.\u200B-\u200D]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

// Thai is typed with spaces or without. English keeps them, or KBANK would find BANGKOK BANK.
const searchForms = new Map(
  TICKERS.map(({ symbol, nameEn, nameTh }) => [
    symbol,
    [symbol, nameEn, nameTh, nameTh.replace(/ /g, '')].map(searchForm),
  ]),
);

const SIDES = {
  buy: (quote) => quote.bidVol > quote.offerVol,
  sell: (quote) => quote.offerVol > quote.bidVol,
};

/** Keeps the quotes that pass every given filter. Both ends of the range are included. */
export function filterQuotes(quotes, { side, minPct, maxPct, q = '', sector, symbols }) {
  const sought = searchForm(q);
  return quotes.filter(
    (quote) =>
      (!side || SIDES[side](quote)) &&
      quote.changePct >= (minPct ?? -Infinity) &&
      quote.changePct <= (maxPct ?? Infinity) &&
      (!sector || tickerOf(quote.symbol).sectorEn === sector) &&
      (!symbols || symbols.includes(quote.symbol)) &&
      searchForms.get(quote.symbol).some((form) => form.includes(sought)),
  );
}

export const WHOLE_RANGE = [-BAND_PCT, BAND_PCT];

/** A slider's thumb at its end sets no bound. */
export const boundsOf = ([low, high]) => ({
  minPct: low > -BAND_PCT ? low : undefined,
  maxPct: high < BAND_PCT ? high : undefined,
});

const ORDERS = {
  symbol: () => 0,
  gainers: (a, b) => b.changePct - a.changePct,
  losers: (a, b) => a.changePct - b.changePct,
  volume: (a, b) => b.volume - a.volume,
};
export const SORTS = Object.keys(ORDERS);

/** Symbols that begin with the search come first, so "or" leads with OR and not every CORP. */
export function sortQuotes(quotes, { sort, q = '' }) {
  const sought = searchForm(q);
  const leads = (quote) => Number(quote.symbol.startsWith(sought));
  return [...quotes].sort(
    (a, b) => leads(b) - leads(a) || ORDERS[sort](a, b) || (a.symbol < b.symbol ? -1 : 1),
  );
}
