import { useState } from 'react';
import { filterQuotes, sortQuotes } from '../rules/market/filters';

const symbolsOf = (quotes) => quotes.map((quote) => quote.symbol);
const same = (a, b) => a.join() === b.join();

/**
 * The quotes that pass `criteria`, with live figures, in an order that does not move by itself.
 * Rows are sorted when the criteria change or `sortAgain` is called. They enter and leave as they
 * meet the criteria, but never while `held`.
 */
export default function useSteadyQuotes(quotes, criteria, held) {
  const [kept, keep] = useState({ ranking: [], shown: [] });
  const sorted = sortQuotes(quotes, criteria);
  const matching = symbolsOf(filterQuotes(sorted, criteria));

  let current = kept;
  if (kept.criteria !== criteria || kept.ranking.length !== quotes.length) {
    current = { criteria, ranking: symbolsOf(sorted), shown: matching };
  } else if (!held) {
    const shown = kept.ranking.filter((symbol) => matching.includes(symbol));
    if (!same(shown, kept.shown)) current = { ...kept, shown };
  }
  if (current !== kept) keep(current);

  const bySymbol = new Map(quotes.map((quote) => [quote.symbol, quote]));
  return {
    rows: current.shown.map((symbol) => bySymbol.get(symbol)),
    outOfOrder: !same(current.shown, matching),
    sortAgain: () => keep((old) => ({ ...old, criteria: null })),
  };
}
