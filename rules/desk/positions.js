import { REQUIRED_CLOSING_TRADES } from '../masters/eligibility.js';
import { mulDivRound } from '../money.js';
import { positionOf } from './portfolio.js';

/** Takes `qty` from a position or a copied lot, and returns the cost that leaves with it. */
export function removeShares(holding, qty) {
  const cost = mulDivRound(holding.cost, qty, holding.qty);
  holding.qty -= qty;
  holding.cost -= cost;
  return cost;
}

export function bookBuy(portfolio, { symbol, qty, at }, net) {
  if (!positionOf(portfolio, symbol)) {
    portfolio.positions.push({ symbol, qty: 0, heldQty: 0, cost: 0, openedAt: at, copied: [] });
  }
  const position = positionOf(portfolio, symbol);
  position.qty += qty;
  position.cost += net;
  // The average time of purchase, weighted by shares, from which holding time is measured.
  const later = ((at - position.openedAt) * qty) / position.qty;
  position.openedAt = new Date(+position.openedAt + Math.round(later));
  portfolio.cash -= net;
}

/** Returns the realised profit. */
export function bookSell(portfolio, { symbol, qty, at }, net) {
  const position = positionOf(portfolio, symbol);
  const profit = net - removeShares(position, qty);
  if (position.qty === 0) portfolio.positions.splice(portfolio.positions.indexOf(position), 1);
  portfolio.cash += net;

  const { stats } = portfolio;
  stats.closingTrades += 1;
  if (stats.closingTrades === REQUIRED_CLOSING_TRADES) portfolio.qualifiedAt = at;
  stats.heldMs += at - position.openedAt;
  if (profit > 0) {
    stats.wins += 1;
    stats.grossProfit += profit;
  } else {
    stats.grossLoss -= profit;
  }
  return profit;
}
