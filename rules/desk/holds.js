import { orderTotals } from '../fees.js';
import { referencePrice } from '../orders/conditions.js';
import { originOf, positionOf } from './portfolio.js';

// Open orders hold what they need. Waiting ones hold nothing, so a stop-loss never blocks a sale.

/** The cash that an order would hold. */
export const cashToHold = (order, last) =>
  order.status === 'open' && order.side === 'buy'
    ? orderTotals('buy', order.qty, referencePrice(order, last)).net
    : 0;

export const sharesHeldBy = (order) =>
  order.status === 'open' && order.side === 'sell' ? order.qty : 0;

function changeHold(portfolio, order, sign) {
  const shares = sharesHeldBy(order);
  if (shares) positionOf(portfolio, order.symbol).heldQty += sign * shares;
  if (!order.heldCash) return;
  portfolio.heldCash += sign * order.heldCash;
  originOf(portfolio, order.origin).heldCash += sign * order.heldCash;
}

export const takeHold = (portfolio, order) => changeHold(portfolio, order, 1);
export const releaseHold = (portfolio, order) => changeHold(portfolio, order, -1);
