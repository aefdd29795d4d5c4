// Which shares of a position were copied through which follow, and what each follow has earned.
// A position's `copied` lots are kept oldest follow first; what they leave is the owner's own.

import { mulDivRound } from '../money.js';
import { BASIS_POINTS } from '../orders/conditions.js';
import { positionOf } from './portfolio.js';
import { removeShares } from './positions.js';

export const EMPTY_BOOK = { fills: 0, fees: 0, realizedPnl: 0, gapBps: 0 };

export const copyBookOf = (portfolio, followId) =>
  portfolio.copyBooks.find((book) => book.followId === followId);

export const lotOf = (position, followId) =>
  position?.copied.find((lot) => lot.followId === followId);

export const ownQtyOf = (position) =>
  position.copied.reduce((qty, lot) => qty - lot.qty, position.qty);

function openCopyBook(portfolio, { followId, masterId }) {
  if (!copyBookOf(portfolio, followId)) {
    portfolio.copyBooks.push({ followId, masterId, ...EMPTY_BOOK });
  }
  return copyBookOf(portfolio, followId);
}

/** What this batch changes in the totals of all of a Master's Followers. */
function creditOf(desk, masterId) {
  const { copyCredits } = desk.journal;
  if (!copyCredits.has(masterId)) copyCredits.set(masterId, { copies: 0, cash: 0, shares: {} });
  return copyCredits.get(masterId);
}

function creditFlow(desk, masterId, symbol, shares, cash) {
  const credit = creditOf(desk, masterId);
  credit.cash += cash;
  credit.shares[symbol] = (credit.shares[symbol] ?? 0) + shares;
}

/** Counts a fill that copied one of the Master's. `gapBps` sums how much worse its price was. */
export function countCopy(desk, portfolio, trade, copy) {
  const book = openCopyBook(portfolio, copy);
  const worse = (trade.price - copy.masterPrice) * (trade.side === 'buy' ? 1 : -1);
  book.fills += 1;
  book.gapBps += Math.round((worse * BASIS_POINTS) / copy.masterPrice);
  creditOf(desk, copy.masterId).copies += 1;
}

/** After the position has grown by the trade. */
export function addToLot(desk, portfolio, trade, net, copy) {
  const position = positionOf(portfolio, trade.symbol);
  if (!lotOf(position, copy.followId)) {
    position.copied.push({ followId: copy.followId, qty: 0, cost: 0 });
    position.copied.sort((a, b) => (a.followId < b.followId ? -1 : 1));
  }
  const lot = lotOf(position, copy.followId);
  lot.qty += trade.qty;
  lot.cost += net;
  openCopyBook(portfolio, copy).fees += trade.fee;
  creditFlow(desk, copy.masterId, trade.symbol, trade.qty, -net);
}

/** Before the position shrinks: a sell takes its follow's shares, own shares, then the rest. */
export function takeFromLots(desk, portfolio, trade) {
  const position = positionOf(portfolio, trade.symbol);
  let left = trade.qty;

  function takeFrom(lot) {
    const qty = Math.min(left, lot.qty);
    if (qty === 0) return;
    const fee = mulDivRound(trade.fee, qty, trade.qty);
    const net = qty * trade.price - fee;
    const book = copyBookOf(portfolio, lot.followId);
    book.fees += fee;
    book.realizedPnl += net - removeShares(lot, qty);
    creditFlow(desk, book.masterId, trade.symbol, -qty, net);
    left -= qty;
  }

  const own = ownQtyOf(position);
  const followed = lotOf(position, trade.followId);
  if (followed) takeFrom(followed);
  left -= Math.min(left, own);
  position.copied.forEach(takeFrom);
  position.copied = position.copied.filter((lot) => lot.qty > 0);
}

/**
 * Ends a follow's accounts: its shares become the owner's own, valued at last.
 * Returns its final book, or undefined if it never copied anything.
 */
export function releaseCopies(desk, portfolioId, followId) {
  const portfolio = desk.touch(portfolioId);
  const book = copyBookOf(portfolio, followId);
  if (!book) return undefined;
  for (const position of portfolio.positions) {
    const lot = lotOf(position, followId);
    if (!lot) continue;
    const value = lot.qty * desk.quoteOf(position.symbol).last;
    book.realizedPnl += value - lot.cost;
    creditFlow(desk, book.masterId, position.symbol, -lot.qty, value);
    position.copied.splice(position.copied.indexOf(lot), 1);
  }
  portfolio.copyBooks.splice(portfolio.copyBooks.indexOf(book), 1);
  return book;
}
