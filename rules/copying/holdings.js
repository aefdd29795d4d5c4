// What a Follower holds and has earned through one follow, read from the portfolio.

import { copyBookOf, EMPTY_BOOK } from '../desk/copiedLots.js';
import { sumOf } from '../lists.js';

export const bookOrEmpty = (portfolio, followId) => copyBookOf(portfolio, followId) ?? EMPTY_BOOK;

/** [{symbol, qty, cost}] */
export const copiedHoldings = (portfolio, followId) =>
  portfolio.positions.flatMap(({ symbol, copied }) =>
    copied
      .filter((lot) => lot.followId === followId)
      .map(({ qty, cost }) => ({ symbol, qty, cost })),
  );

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
