import { growth } from '../statistics/returns.js';

/** Positions at `prices`, largest first, each with its share of `nav` and its open result. */
export const holdingsOf = (portfolio, prices, nav) =>
  portfolio.positions
    .map(({ symbol, qty, cost }) => {
      const value = qty * prices[symbol];
      return { symbol, weight: value / nav, pnl: value - cost, change: growth(cost, value) };
    })
    .sort((a, b) => b.weight - a.weight);

/** The losses not yet taken, as zero or less. A win rate counts none of them. */
export const openLoss = (holdings) => holdings.reduce((sum, { pnl }) => sum + Math.min(0, pnl), 0);
