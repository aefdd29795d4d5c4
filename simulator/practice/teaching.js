// What the lessons' files share. CONTRIBUTING.md describes a lesson.

import { sumOf } from '../../rules/lists.js';
import { toBaht } from '../../rules/money.js';

// A figure in a text is the name of its format, and its value.
export const baht = (satang) => ['bahtShort', Math.round(toBaht(Math.abs(satang)))];
export const price = (satang) => ['baht', toBaht(satang)];
export const percent = (fraction, digits = 1) => ['percent', Math.abs(fraction) * 100, digits];
export const count = (value) => ['number', value];

/** Little chance and no news but the lesson's own, so that its story always shows. */
export const HUSH = { volatility: 0.3, quiet: true };

/** An event's climate in which these shares move by so many percent a day, and the rest are still. */
export const trending = (percents) => ({
  shares: Object.fromEntries(
    Object.entries(percents).map(([symbol, driftPct]) => [symbol, { driftPct }]),
  ),
});

/** A price about `pct` percent away that is easy to type. */
export const near = (satang, pct) => Math.round((satang * (1 + pct / 100)) / 10) * 10;

export const placing = (order) => ({ method: 'post', url: '/orders', data: order });
export const atMarket = (side, symbol, qty) => placing({ symbol, side, type: 'market', qty });
export const exitFor = (symbol, qty, terms) =>
  placing({ symbol, side: 'sell', type: 'conditional', qty, untilSold: true, ...terms });

export const fillsOf = ({ fills }, side, symbol) =>
  fills.filter((fill) => fill.side === side && (!symbol || fill.symbol === symbol));

export const ordersOf = ({ waiting }, side, symbol) =>
  waiting.filter((order) => order.side === side && order.symbol === symbol);

/** The price that a fall must reach to set this sell off, if that is all that it waits for. */
export function stopPriceOf(order, { prices }) {
  const { symbol, trailPct, stopLoss, condPriceOp, condPrice, condJoin } = order;
  if (trailPct) return Math.round(prices[symbol] * (1 - trailPct / 100));
  return stopLoss ?? (condPriceOp === 'lte' && condJoin !== 'and' ? condPrice : null);
}

export const stopsOf = (situation, symbol) =>
  ordersOf(situation, 'sell', symbol).filter((order) => stopPriceOf(order, situation));

/** Whether shares are held, and these orders are for all of them. */
export const cover = (orders, held) => held > 0 && sumOf(orders, ({ qty }) => qty) >= held;
