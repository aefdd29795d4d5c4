export const START_CASH = 1_000_000_00;

/** The part of a portfolio that a reset starts afresh. */
export const freshEpoch = (startCash, at) => ({
  cash: startCash,
  heldCash: 0,
  resetAt: at,
  positions: [],
  origins: [],
  pastOrigins: [],
  // Running totals, so that no figure needs a walk through the trades.
  stats: {
    fills: 0,
    copyFills: 0,
    fees: 0,
    dividends: 0,
    closingTrades: 0,
    wins: 0,
    grossProfit: 0,
    grossLoss: 0,
    heldMs: 0,
    positionsClosed: 0,
    positionsWon: 0,
    // { SYMBOL: realised profit and dividends }
    earned: {},
    // { SYMBOL: { qty, gross } } of what stops have sold.
    stopped: {},
  },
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

/** Numbers the portfolio's orders, trades, cash records and point entries as they are made. */
export const nextSeq = (portfolio) => (portfolio.seq += 1);

export const positionOf = (portfolio, symbol) =>
  portfolio.positions.find((position) => position.symbol === symbol);

export const originOf = (portfolio, id) => portfolio.origins.find((origin) => origin.id === id);

export const unspent = ({ cash, heldCash }) => (cash == null ? 0 : Math.max(0, cash - heldCash));

/** The cash that follows have set aside, less what their buys hold. */
export const cashSetAside = (portfolio) =>
  portfolio.origins.reduce((sum, origin) => sum + unspent(origin), 0);

export const availableCash = (portfolio) =>
  portfolio.cash - portfolio.heldCash - cashSetAside(portfolio);

/** What an origin's next buy may spend: the cash set aside for it if there is any such. */
export function spendableCash(portfolio, originId) {
  const origin = originOf(portfolio, originId);
  return origin?.cash == null ? availableCash(portfolio) : unspent(origin);
}

export function availableQty(portfolio, symbol) {
  const position = positionOf(portfolio, symbol);
  return position ? position.qty - position.heldQty : 0;
}

/** `prices` is { SYMBOL: last }. */
export const navOf = (portfolio, prices) =>
  portfolio.positions.reduce((nav, { symbol, qty }) => nav + qty * prices[symbol], portfolio.cash);
