export const START_CASH = 1_000_000_00;

/** The part of a portfolio that a reset starts afresh. */
export const freshEpoch = (startCash, at) => ({
  cash: startCash,
  heldCash: 0,
  resetAt: at,
  positions: [],
  copyBooks: [],
  stats: { fills: 0, closingTrades: 0, wins: 0, grossProfit: 0, grossLoss: 0, heldMs: 0 },
});

/** A portfolio has its owner's id. */
export const openPortfolio = (id, at, startCash = START_CASH) => ({
  _id: id,
  startCash,
  epoch: 0,
  seq: 0,
  unfilled: 0,
  suspended: false,
  optedIn: false,
  followed: false,
  points: 0,
  pointsDay: { day: 0, total: 0, fromTrades: 0 },
  streak: { day: 0, length: 0 },
  ...freshEpoch(startCash, at),
});

/** Numbers the portfolio's orders, trades and point entries in the order they were made. */
export const nextSeq = (portfolio) => (portfolio.seq += 1);

export const positionOf = (portfolio, symbol) =>
  portfolio.positions.find((position) => position.symbol === symbol);

export const availableCash = (portfolio) => portfolio.cash - portfolio.heldCash;

export function availableQty(portfolio, symbol) {
  const position = positionOf(portfolio, symbol);
  return position ? position.qty - position.heldQty : 0;
}

export const meansOf = (portfolio, symbol) => ({
  cash: availableCash(portfolio),
  shares: availableQty(portfolio, symbol),
  owned: positionOf(portfolio, symbol)?.qty ?? 0,
});

/** `prices` is { SYMBOL: last }. */
export const navOf = (portfolio, prices) =>
  portfolio.positions.reduce((nav, { symbol, qty }) => nav + qty * prices[symbol], portfolio.cash);
