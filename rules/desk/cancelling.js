import { isUnfilled } from '../orders/conditions.js';
import { withdraw } from './closing.js';
import { afterSaleEnded } from './releasing.js';

export function cancel(desk, order, reason = 'byOwner') {
  afterSaleEnded(desk, withdraw(desk, order, reason));
  return order;
}

export function cancelAll(desk, portfolioId, reason) {
  for (const order of desk.unfilledOf(portfolioId)) {
    if (isUnfilled(order)) cancel(desk, order, reason);
  }
  if (desk.portfolio(portfolioId).unfilled !== 0) {
    throw new Error(`The desk was not given every unfilled order of ${portfolioId}`);
  }
}
