// Each takes a portfolio's running `stats`, and is null until there is something to divide by.

export const winRate = ({ wins, closingTrades }) => (closingTrades ? wins / closingTrades : null);

/** Whole positions closed at a profit. Unlike the win rate, selling in parts does not raise it. */
export const positionsWon = ({ positionsWon: won, positionsClosed }) =>
  positionsClosed ? won / positionsClosed : null;

/** Baht won for each baht lost, over closing trades. */
export const profitFactor = ({ grossProfit, grossLoss }) =>
  grossLoss ? grossProfit / Math.abs(grossLoss) : null;

/** From opening a position to each sale out of it, in milliseconds. */
export const averageHoldingTime = ({ heldMs, closingTrades }) =>
  closingTrades ? heldMs / closingTrades : null;
