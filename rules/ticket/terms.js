// Between the API's baht and the rules' satang. A `draft` is an order as the rules check it, and its
// `terms` are the same order as the API speaks it.

import { toBaht, toSatang } from '../money.js';
import { PRICE_FIELDS } from '../orders/validation.js';
import { quoteForOrders } from '../views/market.js';

function convertPrices(order, convert) {
  const present = PRICE_FIELDS.filter((field) => order[field] != null);
  return { ...order, ...Object.fromEntries(present.map((name) => [name, convert(order[name])])) };
}

export const draftOf = (terms) => convertPrices(terms, toSatang);
export const termsOf = (draft) => convertPrices(draft, toBaht);

export function quoteFromApi(view) {
  const { last, prevClose, volume } = quoteForOrders(view);
  return { last: toSatang(last), prevClose: toSatang(prevClose), volume };
}

/** The highest price that a trailing stop has seen, this quote included. */
export const highWaterFromApi = (order, quote) =>
  toSatang(Math.max(order?.highWater ?? 0, quote.last));

/** What an order may use, from the API's portfolio. One being `edited` may reuse what it holds. */
export function meansFromApi(portfolio, symbol, edited) {
  const position = portfolio.positions.find((held) => held.symbol === symbol);
  const ownHold = edited?.status === 'open' && edited.side === 'sell' ? edited.qty : 0;
  return {
    cash: toSatang(portfolio.availableCash) + toSatang(edited?.heldCash ?? 0),
    shares: (position?.availableQty ?? 0) + ownHold,
    owned: position?.qty ?? 0,
    cost: toSatang(position?.cost ?? 0),
    nav: toSatang(portfolio.nav),
  };
}
