import { budgetLeft, qtyWithin } from '../copying/protections/budget.js';
import { reachedLossLimit } from '../copying/protections/lossLimit.js';
import { highestCopyPrice } from '../copying/protections/priceMove.js';
import { followOf } from '../copying/terms.js';
import { roundDownToLots } from '../fees.js';
import { holdingsOf } from './origins.js';

function isHalted(desk, portfolio, follow) {
  if (follow.halted || !follow.lossLimit) return Boolean(follow.halted);
  const held = holdingsOf(portfolio, follow._id);
  const prices = Object.fromEntries(held.map(({ symbol }) => [symbol, desk.quoteOf(symbol).last]));
  return reachedLossLimit(follow, portfolio, prices);
}

/**
 * What a follow's protections, as they are set now, allow of its buy at the price that it really
 * fills at: {qty} or {reason}. The cap sizes buys, so it leaves a quantity typed by hand alone.
 */
export function fitCopiedBuy(desk, { portfolioId, origin, qty, copy }, price) {
  const portfolio = desk.portfolio(portfolioId);
  const follow = followOf(portfolio, origin) ?? {};
  if (isHalted(desk, portfolio, follow)) return { reason: 'lossLimit' };
  if (price > highestCopyPrice(follow, copy.masterPrice)) return { reason: 'priceMoved' };

  const cap = copy.byHand ? null : follow.perTradeCap;
  const withinCap = cap ? roundDownToLots(cap / price) : Infinity;
  if (withinCap === 0) return { reason: 'overCap' };
  const withinBudget = qtyWithin(budgetLeft(follow, portfolio), price);
  if (withinBudget === 0) return { reason: 'budgetUsed' };
  return { qty: Math.min(qty, withinCap, withinBudget) };
}
