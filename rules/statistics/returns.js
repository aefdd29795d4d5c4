import { mean } from '../lists.js';

// Returns are simple and per period, as fractions. The risk-free rate is 0.
// A statistic that its input cannot define is null.

/** The change from one value to another, as a fraction. */
export const growth = (from, to) => (from > 0 ? (to - from) / from : 0);

export const returnsOf = (values) =>
  values.slice(1).map((value, index) => growth(values[index], value));

/** The sample deviation (n − 1). */
export function deviation(returns) {
  if (returns.length < 2) return null;
  const centre = mean(returns);
  const squares = returns.reduce((sum, value) => sum + (value - centre) ** 2, 0);
  return Math.sqrt(squares / (returns.length - 1));
}

export function sharpe(returns, periodsPerYear) {
  const spread = deviation(returns);
  return spread ? (mean(returns) / spread) * Math.sqrt(periodsPerYear) : null;
}

/** Sharpe with only the losing periods counted as risk. Infinity when there are gains alone. */
export function sortino(returns, periodsPerYear) {
  if (returns.length < 2) return null;
  const downside = Math.sqrt(mean(returns.map((value) => Math.min(value, 0) ** 2)));
  const ratio = (mean(returns) / downside) * Math.sqrt(periodsPerYear);
  return Number.isNaN(ratio) ? null : ratio;
}

/** A fraction as a percentage with two decimals; null stays null. */
export const toPercent = (fraction) =>
  fraction === null ? null : Math.round(fraction * 10_000) / 100 || 0;

/** Values as percent gained since the first of them. */
export const gainsOf = (values) => values.map((value) => toPercent(growth(values[0], value)));
