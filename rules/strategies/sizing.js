// What a signal orders: { draft } for the desk, or { skipped }, the reason why nothing.

import { availableCash, positionOf } from '../desk/portfolio.js';
import { affordableQty, roundDownToLots } from '../fees.js';
import { sumOf } from '../lists.js';
import { mulDivFloor } from '../money.js';
import { priceBand } from '../tickTable.js';

export const BUY_SLACK_PCT = 1;

const sumOfQty = (items) => sumOf(items, ({ qty }) => qty);

/**
 * Buys up to the maximum position, which counts every share of the symbol that is held or on
 * order. A market order could fill past the maximum after a jump, so the order carries a limit.
 */
function sizeBuy({ portfolio, unfilled, quote, maxPosition }) {
  const { symbol, last, prevClose } = quote;
  const onOrder = unfilled.filter((order) => order.symbol === symbol && order.side === 'buy');
  const committed = (positionOf(portfolio, symbol)?.qty ?? 0) + sumOfQty(onOrder);
  const room = roundDownToLots(maxPosition / last - committed);
  if (room <= 0) return { skipped: committed > 0 ? 'positionFull' : 'lotTooDear' };

  const highest = Math.min(
    mulDivFloor(last, 100 + BUY_SLACK_PCT, 100),
    priceBand(prevClose).ceiling,
  );
  const qty = Math.min(room, affordableQty(availableCash(portfolio), highest));
  if (qty <= 0) return { skipped: 'noCash' };

  const limitPrice = Math.min(highest, Math.floor(maxPosition / (committed + qty)));
  return { draft: { symbol, side: 'buy', type: 'limit', qty, limitPrice } };
}

/** Sells the `shares` that the strategy bought itself, and no others. */
function sizeSell({ shares: { unsold, free }, quote: { symbol } }) {
  if (free <= 0) return { skipped: unsold > 0 ? 'sharesHeld' : 'nothingToSell' };
  return { draft: { symbol, side: 'sell', type: 'market', qty: free } };
}

export const sizeSignal = (side, situation) => (side === 'buy' ? sizeBuy : sizeSell)(situation);
