import { sumOf } from '../lists.js';

// What a Follower holds and has earned through one follow, read from the portfolio.

const NO_BOOK = { fills: 0, fees: 0, realizedPnl: 0, gapBps: 0 };

export const copyBookOf = (portfolio, followId) =>
  portfolio.copyBooks.find((book) => book.followId === followId) ?? NO_BOOK;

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
  realizedPnl: copyBookOf(portfolio, followId).realizedPnl,
  holdings: copiedHoldings(portfolio, followId),
});

/** Realised and unrealised profit together, after fees. */
export const profitOf = ({ realizedPnl, holdings }, prices) =>
  realizedPnl + unrealizedPnlOf(holdings, prices);
