import { tickerOf } from '../tickers.js';

export const INDEX_SYMBOL = 'TAM50';

/** Like a price in satang, the index is a whole number of hundredths. */
export const INDEX_START = 1000_00;

/**
 * Every share weighs the same each day: the index moves by their average change. A dividend comes
 * off the share's previous close, so the index includes dividends.
 */
export function indexLevel(prevClose, quotes) {
  const growth = quotes.reduce((total, quote) => total + quote.last / quote.prevClose, 0);
  return Math.round((prevClose * growth) / quotes.length);
}

/** Each sector's average change, largest sector first, from quotes as the API gives them. */
export function sectorChanges(quotes) {
  const sectors = new Map();
  for (const { symbol, changePct } of quotes) {
    const { sectorEn, sectorTh } = tickerOf(symbol);
    const { count = 0, total = 0 } = sectors.get(sectorEn) ?? {};
    sectors.set(sectorEn, { sectorEn, sectorTh, count: count + 1, total: total + changePct });
  }
  return [...sectors.values()]
    .map(({ total, ...sector }) => ({ ...sector, changePct: total / sector.count }))
    .sort((a, b) => b.count - a.count);
}
