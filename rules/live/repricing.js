// Answers of the API, brought up to the prices of a newer board.

import { toBaht, toSatang } from '../money.js';
import { trailStopOf } from '../orders/kinds.js';
import { indexView, quoteDetailView, quoteView } from '../views/market.js';
import { portfolioAt } from '../views/portfolioAtPrices.js';

export const quotesAt = (answer, { quotes, index, market }) => ({
  ...answer,
  items: quotes.map((quote) => quoteView(quote)),
  index: indexView(index),
  market,
});

export function quoteAt({ sessionOver, ...answer }, { quotes, market }) {
  const quote = quotes.find(({ symbol }) => symbol === answer.symbol);
  return { ...answer, ...quoteDetailView(quote), market };
}

/** Only a trailing stop moves with the price. */
export function orderAt(order, { prices }) {
  const last = prices[order.symbol];
  if (order.highWater == null || last <= toSatang(order.highWater)) return order;
  return { ...order, highWater: toBaht(last), trailStop: toBaht(trailStopOf(order, last)) };
}

export function ordersAt(page, board) {
  const items = page.items.map((order) => orderAt(order, board));
  return items.some((order, place) => order !== page.items[place]) ? { ...page, items } : page;
}

export const portfolioOn = (answer, { quotes }) =>
  portfolioAt(answer, Object.fromEntries(quotes.map(({ symbol, last }) => [symbol, toBaht(last)])));
