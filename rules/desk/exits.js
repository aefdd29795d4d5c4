// Exits and promised sales exist to protect. They clear their own way, sell what is left of their
// quantity, and end when the shares that they guard are gone.

import { isExit } from '../orders/conditions.js';
import { withdraw } from './closing.js';
import { sharesHeldBy } from './holds.js';
import { amendOrder, notifyOfOrder } from './journal.js';
import { lotsFor, qtyOf, sellsBeside, sharesFor } from './lots.js';
import { holdingsOf, openOrigin, originOfDraft } from './origins.js';
import { openOrder } from './placing.js';
import { originOf } from './portfolio.js';

/** Automation's sale at market. It fills on the next quote, so nothing gains by cancelling it. */
export const isSaleUnderWay = ({ side, type, origin }) =>
  side === 'sell' && type === 'market' && origin != null;

function cancelAndTell(desk, order, reason) {
  notifyOfOrder(desk, withdraw(desk, order, reason), 'orderCancelled');
}

/** The shares that a protective sale could sell once it had cleared its way. */
export function sharesToProtect(desk, portfolio, sale) {
  const underWay = sellsBeside(desk, portfolio._id, sale).filter(isSaleUnderWay);
  return sharesHeldBy(sale) || qtyOf(lotsFor(portfolio, sale, underWay));
}

/** Cancels open sells until `qty` shares are free: its own origin's, then those by hand, newest first. */
export function clearWayFor(desk, portfolioId, sale, qty) {
  const nearness = ({ origin, reach }) => {
    if (!sale.origin || origin === sale.origin) return 2;
    return !origin || reach ? 1 : 0;
  };
  const sells = sellsBeside(desk, portfolioId, sale)
    .filter((sell) => !isSaleUnderWay(sell))
    .sort((a, b) => nearness(a) - nearness(b) || a.seq - b.seq);
  const reason = isExit(sale) ? 'exitSold' : 'salePromised';
  while (sharesFor(desk, portfolioId, sale).free < qty) cancelAndTell(desk, sells.pop(), reason);
}

/** After a position has changed: each exit on it notes what it now covers, or ends with none. */
export function reviewExits(desk, portfolio, symbol) {
  for (const order of desk.unfilledOf(portfolio._id)) {
    if (order.symbol !== symbol || !isExit(order)) continue;
    const guarded = qtyOf(lotsFor(portfolio, order));
    const coveredQty = guarded < order.qty ? guarded : null;
    if (guarded === 0) cancelAndTell(desk, order, 'positionClosed');
    else if (coveredQty !== (order.coveredQty ?? null)) amendOrder(desk, order, { coveredQty });
  }
}

/** Places the exit that was attached to a buy which has just filled, to guard that buy's shares. */
export function armExitOf(desk, buy) {
  const { symbol, qty, origin, takeProfit, stopLoss, trailPct } = buy;
  openOrder(desk, buy.portfolioId, {
    ...{ symbol, qty, origin, takeProfit, stopLoss, trailPct },
    side: 'sell',
    type: 'conditional',
    untilSold: true,
    parentId: buy._id,
    why: buy.exitWhy,
  });
}

/**
 * A sale that nothing may refuse and that never expires: of `qty` shares, or of all in its reach.
 * Returns null when there is nothing left to promise.
 */
export function promiseSale(desk, portfolioId, request) {
  const portfolio = desk.portfolio(portfolioId);
  const origin = originOfDraft(request);
  const sale = { ...request, origin: origin.id, side: 'sell', type: 'market', kind: 'promised' };
  const qty = Math.min(request.qty ?? Infinity, sharesToProtect(desk, portfolio, sale));
  if (qty <= 0 || portfolio.suspended) return null;
  openOrigin(desk, portfolioId, origin);
  clearWayFor(desk, portfolioId, sale, qty);
  return openOrder(desk, portfolioId, { ...sale, qty });
}

/** Promises to sell all that an origin holds. Returns its sales under way, earlier ones too. */
export function promiseSales(desk, portfolioId, id) {
  const portfolio = desk.portfolio(portfolioId);
  for (const { symbol } of holdingsOf(portfolio, id)) {
    const { source, masterId, name } = originOf(portfolio, id);
    const seller = masterId
      ? { copy: { followId: id, masterId } }
      : { sourceRef: id, sourceName: name };
    promiseSale(desk, portfolioId, { symbol, source, ...seller });
  }
  return desk.unfilledOf(portfolioId).filter((sale) => sale.origin === id && isSaleUnderWay(sale));
}
