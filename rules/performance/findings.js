// A few plain things that a portfolio's own record shows. Each finder gives {kind, ...figures}, or
// nothing when the record does not bear it out. The text is `performance.findings.<kind>`.

import { sumOf } from '../lists.js';
import { holdingsOf } from '../masters/holdings.js';

const ENOUGH_SALES = 5;
const MUCH_LARGER = 1.5;
const ONE_SHARE_DOMINATES = 0.4;
const MOSTLY_CASH = 0.8;

function fees({ portfolio: { stats, startCash }, nav }) {
  if (stats.fees === 0) return null;
  const beforeFees = nav - startCash + stats.fees;
  return nav < startCash && beforeFees > 0
    ? { kind: 'feesMadeLoss', amount: stats.fees, other: beforeFees }
    : { kind: 'fees', amount: stats.fees };
}

function stops({ portfolio, prices }) {
  const sold = Object.entries(portfolio.stats.stopped);
  const saved = sumOf(sold, ([symbol, { qty, gross }]) => gross - qty * prices[symbol]);
  return saved !== 0 && { kind: saved > 0 ? 'stopsSaved' : 'stopsCost', amount: Math.abs(saved) };
}

function losses({ portfolio }) {
  const { closingTrades, wins, grossProfit, grossLoss } = portfolio.stats;
  if (closingTrades < ENOUGH_SALES || wins === 0 || wins === closingTrades) return null;
  const [amount, other] = [grossLoss / (closingTrades - wins), grossProfit / wins].map(Math.round);
  return amount > MUCH_LARGER * other && { kind: 'lossesLarger', amount, other };
}

function concentration({ portfolio, prices, nav }) {
  const [{ symbol, weight } = {}] = holdingsOf(portfolio, prices, nav);
  return weight >= ONE_SHARE_DOMINATES && { kind: 'oneShare', symbol, weight };
}

function idleCash({ portfolio: { cash, stats }, nav }) {
  return stats.fills > 0 && cash / nav >= MOSTLY_CASH && { kind: 'mostlyCash', weight: cash / nav };
}

/** `amount` and `other` are satang, and `weight` is a fraction of the NAV. */
export const findingsOf = (record) =>
  [stops, fees, losses, concentration, idleCash].flatMap((find) => find(record) || []);
