import { SYMBOLS } from '../../../rules/tickers.js';
import { SymbolBook } from './SymbolBook.js';

/**
 * The in-memory index of unfilled orders and price alerts. It is built from the database at every
 * start and every day's roll. It may name an order that has since finished: settlement has the
 * last word.
 */
export function createOrderBook({ marks = {}, quoteOf }) {
  const books = new Map(SYMBOLS.map((symbol) => [symbol, new SymbolBook(marks[symbol])]));

  return {
    add: (entry) => books.get(entry.symbol).add(entry, quoteOf(entry.symbol).last),
    remove: (entry) => books.get(entry.symbol).remove(entry),

    /** Takes out, and returns, the entries that these quotes trigger. */
    trigger(quotes) {
      const due = [];
      for (const quote of quotes) books.get(quote.symbol).trigger(quote, due);
      return due;
    },

    /** The trailing stops' high-water marks, to be stored with the tick. */
    marks: () =>
      Object.fromEntries(
        [...books]
          .map(([symbol, { trailing }]) => [symbol, trailing.marks])
          .filter(([, groups]) => groups.length > 0),
      ),
    dropUnusedMarks: () => books.forEach(({ trailing }) => trailing.dropUnusedMarks()),
  };
}
