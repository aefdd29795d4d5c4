export const INDEX_SYMBOL = 'TAM50';

/** Like a price in satang, the index is a whole number of hundredths. */
export const INDEX_START = 1000_00;

/** Every share weighs the same each day: the index moves by their average change. */
export function indexLevel(prevClose, quotes) {
  const growth = quotes.reduce((total, quote) => total + quote.last / quote.prevClose, 0);
  return Math.round((prevClose * growth) / quotes.length);
}
