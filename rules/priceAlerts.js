// A price alert waits for a price, a day volume or both, exactly as a conditional order does.
// It tells its owner once, and trades nothing.

import { positionOf } from './desk/portfolio.js';
import { BOARD_LOT } from './fees.js';
import { bahtText, countText, toBaht } from './money.js';
import { checkTerms, MAX_PRICE_ALERTS } from './orders/validation.js';
import { Refusal } from './refusal.js';

/** The order that would trigger on the same quote. */
export const orderLike = (alert) => ({
  ...alert,
  type: 'conditional',
  side: 'buy',
  qty: BOARD_LOT,
});

/** Throws a Refusal that names the field, unless the conditions make sense. */
export const checkPriceAlert = (terms) => checkTerms(orderLike(terms));

/** `waiting` is how many the owner has already. */
export function openPriceAlert(terms, { id, ownerId, waiting, now }) {
  checkPriceAlert(terms);
  if (waiting >= MAX_PRICE_ALERTS) {
    throw new Refusal('tooManyPriceAlerts', { status: 409, params: { max: MAX_PRICE_ALERTS } });
  }
  return { _id: id, ownerId, ...terms, createdAt: now };
}

/** The notice's `symbol` and `side` are for the ticket that it opens. */
export function raisePriceAlert(desk, { ownerId, symbol }, { last, volume }) {
  desk.notify(ownerId, 'priceAlert', {
    symbol,
    side: positionOf(desk.portfolio(ownerId), symbol) ? 'sell' : 'buy',
    last: toBaht(last),
    price: bahtText(last),
    volume: countText(volume),
  });
}
