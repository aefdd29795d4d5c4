import { marketView } from '../views/market.js';

/** All that an app is told of the market at one moment, as JSON gives it. Prices are in satang. */
export function boardOf({ state, calendar, now }) {
  const { quotes, index, at, newsCount } = state;
  const market = marketView({ calendar, at, now: now(), newsCount });
  return JSON.parse(JSON.stringify({ quotes, index, market }));
}

export const withPrices = (board) => ({
  ...board,
  prices: Object.fromEntries(board.quotes.map(({ symbol, last }) => [symbol, last])),
});
