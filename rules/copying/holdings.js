// What a Follower holds and has earned through one follow, read from the portfolio.

import { EMPTY_RESULTS, holdingsOf, originOf } from '../desk/origins.js';
import { sumOf } from '../lists.js';

export const bookOrEmpty = (portfolio, followId) => originOf(portfolio, followId) ?? EMPTY_RESULTS;

export const copiedHoldings = holdingsOf;

export const unrealizedPnlOf = (holdings, prices) =>
  sumOf(holdings, ({ symbol, qty, cost }) => qty * prices[symbol] - cost);

/** All that decides a follow's profit besides prices. */
export const exposureOf = (portfolio, followId) => ({
  realizedPnl: bookOrEmpty(portfolio, followId).realizedPnl,
  holdings: copiedHoldings(portfolio, followId),
});

/** Realised and unrealised profit together, after fees. */
export const profitOf = ({ realizedPnl, holdings }, prices) =>
  realizedPnl + unrealizedPnlOf(holdings, prices);
