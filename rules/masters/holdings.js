import { sumOf } from '../lists.js';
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

/**
 * How much of two portfolios' shares is the same, as a fraction, from their
 * `[{symbol, weightPct}]`. Cash is left out. It is 0 when either holds nothing.
 */
export function overlapOf(first, second) {
  const partsOf = (holdings) => {
    const total = sumOf(holdings, ({ weightPct }) => weightPct);
    return new Map(holdings.map(({ symbol, weightPct }) => [symbol, weightPct / total || 0]));
  };
  const others = partsOf(second);
  return sumOf([...partsOf(first)], ([symbol, part]) => Math.min(part, others.get(symbol) ?? 0));
}
