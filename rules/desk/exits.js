// Position exits exist to protect: they clear their own way, and end when the position does.

import { isExit } from '../orders/conditions.js';
import { latestValidDate } from '../orders/validity.js';
import { cancel } from './closing.js';
import { sharesHeldBy } from './holds.js';
import { notifyOfOrder } from './journal.js';
import { openOrder } from './placing.js';
import { availableQty } from './portfolio.js';

const othersInSymbol = (desk, order) =>
  desk.unfilledOf(order.portfolioId).filter((other) => other.symbol === order.symbol);

function cancelAndTell(desk, order, reason) {
  notifyOfOrder(desk, cancel(desk, order, reason), 'orderCancelled');
}

/** Cancels open sells, newest first, until `qty` shares are free. */
export function clearWayFor(desk, exit, qty) {
  const portfolio = desk.portfolio(exit.portfolioId);
  const sells = othersInSymbol(desk, exit).filter(sharesHeldBy);
  while (availableQty(portfolio, exit.symbol) < qty) cancelAndTell(desk, sells.pop(), 'exitSold');
}

export function endExitsAfter(desk, closingSell) {
  for (const exit of othersInSymbol(desk, closingSell).filter(isExit)) {
    cancelAndTell(desk, exit, 'positionClosed');
  }
}

/** Places the take-profit and stop-loss that were attached to a buy which has just filled. */
export function armExitOf(desk, buy) {
  const { symbol, qty, takeProfit, stopLoss } = buy;
  openOrder(desk, buy.portfolioId, {
    symbol,
    side: 'sell',
    type: 'conditional',
    qty,
    takeProfit,
    stopLoss,
    validUntil: latestValidDate(desk.calendar, desk.now),
    parentId: buy._id,
  });
}
