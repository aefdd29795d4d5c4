// The pooled side of the books: cash, each position's total cost, and the running totals.

import { REQUIRED_CLOSING_TRADES } from '../masters/eligibility.js';
import { positionOf } from './portfolio.js';
import { costOf } from './saleProfit.js';

/** Takes `qty` from a position or a lot, and returns the cost that leaves with it. */
export function removeShares(holding, qty) {
  const cost = costOf(holding, qty);
  holding.qty -= qty;
  holding.cost -= cost;
  return cost;
}

export function countEarned({ earned }, symbol, amount) {
  earned[symbol] = (earned[symbol] ?? 0) + amount;
}

function countFill({ stats }, { fee, source, at }) {
  stats.fills += 1;
  stats.fees += fee;
  stats.lastFillAt = at;
  if (source === 'copy') stats.copyFills += 1;
}

export function bookBuy(portfolio, trade) {
  const { symbol, qty, price, fee, at, tickSeq } = trade;
  if (!positionOf(portfolio, symbol)) {
    const empty = { qty: 0, heldQty: 0, cost: 0, realizedPnl: 0, lots: [] };
    portfolio.positions.push({ symbol, ...empty, openedAt: at, paidThrough: tickSeq });
  }
  const position = positionOf(portfolio, symbol);
  position.qty += qty;
  position.cost += qty * price + fee;
  // The average time of purchase, weighted by shares, from which holding time is measured.
  const later = ((at - position.openedAt) * qty) / position.qty;
  position.openedAt = new Date(+position.openedAt + Math.round(later));
  portfolio.cash -= qty * price + fee;
  countFill(portfolio, trade);
}

function closePosition(portfolio, position) {
  portfolio.positions.splice(portfolio.positions.indexOf(position), 1);
  portfolio.stats.positionsClosed += 1;
  if (position.realizedPnl > 0) portfolio.stats.positionsWon += 1;
}

function countStop({ stopped }, { symbol, qty, price }) {
  const sold = stopped[symbol] ?? { qty: 0, gross: 0 };
  stopped[symbol] = { qty: sold.qty + qty, gross: sold.gross + qty * price };
}

/** Returns the realised profit. */
export function bookSell(portfolio, trade) {
  const { symbol, qty, price, fee, at, exit } = trade;
  const position = positionOf(portfolio, symbol);
  const profit = qty * price - fee - removeShares(position, qty);
  position.realizedPnl += profit;
  if (position.qty === 0) closePosition(portfolio, position);
  portfolio.cash += qty * price - fee;

  const { stats } = portfolio;
  countFill(portfolio, trade);
  countEarned(stats, symbol, profit);
  if (exit && exit !== 'takeProfit') countStop(stats, trade);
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
