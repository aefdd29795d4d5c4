import { searchKeyOf } from '../foldText.js';
import { BAND_PCT } from '../tickTable.js';
import { TICKERS, tickerOf } from '../tickers.js';
import { EVERYDAY_NAMES } from './everydayNames.js';

// These work on quotes as the API gives them.

export const MAX_SEARCH_LENGTH = 100;

// Borrowed words are spelled with tone marks and without (เดลต้า, เดลตา), so those do not count, nor
// do dots, hyphens and brackets.
const searchForm = (text) => searchKeyOf(text).replace(/[.()-]|[\u0e47-\u0e4c]/g, '');

const searchForms = new Map(
  TICKERS.map(({ symbol, nameEn, nameTh }) => [
    symbol,
    [symbol, nameEn, nameTh, ...(EVERYDAY_NAMES[symbol] ?? [])].map(searchForm),
  ]),
);

// Spaces do not count, but a symbol is never found across them: KBANK is not BANGKOK BANK.
function isFound(symbol, sought) {
  if (!searchForms.get(symbol).some((form) => form.includes(sought))) return false;
  const asSymbol = tickerOf(sought.toUpperCase())?.symbol;
  return !asSymbol || symbol.includes(asSymbol) || tickerOf(symbol).nameEn.includes(asSymbol);
}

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
      isFound(quote.symbol, sought),
  );
}

export const WHOLE_RANGE = [-BAND_PCT, BAND_PCT];

const GAINS = [0.25, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 7, 10, 15, 20, BAND_PCT];

/** Where the slider's thumbs can stand: close together near zero, where most shares are. */
export const RANGE_STOPS = [...GAINS.map((gain) => -gain).reverse(), 0, ...GAINS];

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
  const leads = (quote) => Number(quote.symbol.startsWith(sought.toUpperCase()));
  return [...quotes].sort(
    (a, b) => leads(b) - leads(a) || ORDERS[sort](a, b) || (a.symbol < b.symbol ? -1 : 1),
  );
}
