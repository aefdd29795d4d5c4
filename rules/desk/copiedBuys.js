import { affordableQty, roundDownToLots } from '../fees.js';
import { sumOf } from '../lists.js';
import { holdingsOf } from './origins.js';

/** What a copied buy's limits allow at the price that it really fills at: {qty} or {reason}. */
export function fitCopiedBuy(desk, order, price) {
  const { maxPrice, maxGross, budget } = order.copy;
  if (maxPrice && price > maxPrice) return { reason: 'priceMoved' };
  const withinCap = maxGross ? roundDownToLots(maxGross / price) : Infinity;
  if (withinCap === 0) return { reason: 'overCap' };

  const holdings = holdingsOf(desk.portfolio(order.portfolioId), order.origin);
  const left = budget - sumOf(holdings, ({ cost }) => cost);
  const withinBudget = budget ? affordableQty(left, price) : Infinity;
  if (withinBudget === 0) return { reason: 'budgetUsed' };
  return { qty: Math.min(order.qty, withinCap, withinBudget) };
}
