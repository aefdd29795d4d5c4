import { followersByDay } from '../copying/followerHistory.js';
import { copiedHoldings, bookOrEmpty, unrealizedPnlOf } from '../copying/holdings.js';
import { sumOf } from '../lists.js';
import { toBaht } from '../money.js';
import { avgCostView, bahtOrNull } from './orders.js';

/** `master` is a Profile, or undefined once the account is deleted. */
export const masterFields = (masterId, master, translate) => ({
  masterId,
  masterName: master?.displayName ?? translate('copying.formerMaster'),
  simulated: Boolean(master?.simulated),
});

export const noteFields = (code, translate) => ({
  note: code ? translate(`notes.${code}`) : null,
  noteCode: code ?? null,
});

function resultsOf(follow, portfolio, prices) {
  const book = bookOrEmpty(portfolio, follow._id);
  const holdings = copiedHoldings(portfolio, follow._id);
  const unrealizedPnl = unrealizedPnlOf(holdings, prices);
  return {
    copies: book.copies,
    invested: toBaht(sumOf(holdings, ({ cost }) => cost)),
    realizedPnl: toBaht(book.realizedPnl),
    unrealizedPnl: toBaht(unrealizedPnl),
    profit: toBaht(book.realizedPnl + unrealizedPnl),
    fees: toBaht(book.fees),
    // Positive when the Follower's prices were worse than the Master's.
    averageGapPct: book.copies ? Math.round(book.gapBps / book.copies) / 100 : null,
    holdings: holdings.map(({ symbol, qty, cost }) => ({
      symbol,
      qty,
      avgCost: avgCostView(cost, qty),
      last: toBaht(prices[symbol]),
      value: toBaht(qty * prices[symbol]),
      unrealizedPnl: toBaht(qty * prices[symbol] - cost),
    })),
  };
}

export const followView = (follow, { master, portfolio, prices, translate }) => ({
  id: follow._id,
  followerId: follow.followerId,
  ...masterFields(follow.masterId, master, translate),
  mode: follow.mode,
  allocationPct: follow.allocationPct,
  perTradeCapThb: toBaht(follow.perTradeCap),
  lossLimitThb: bahtOrNull(follow.lossLimit),
  sellOnLossLimit: follow.sellOnLossLimit,
  budgetThb: bahtOrNull(follow.budget),
  maxPriceMovePct: follow.maxPriceMoveBps && follow.maxPriceMoveBps / 100,
  keepOwnShares: follow.keepOwnShares,
  active: follow.active,
  stopReason: follow.stopReason,
  paused: Boolean(follow.pausedBy),
  pausedBy: follow.pausedBy,
  createdAt: follow.createdAt,
  mirrored: (follow.mirrored ?? []).map(({ symbol, qty = 0, note }) => ({
    symbol,
    qty,
    ...noteFields(note, translate),
  })),
  ...resultsOf(follow, portfolio, prices),
});

/** What a Master sees of their own following. `totals` is their CopyTotals, if any. */
export function followersView({ changes, totals, prices, now }) {
  const { copies = 0, points = 0, cash = 0, shares = {} } = totals ?? {};
  const held = sumOf(Object.entries(shares), ([symbol, qty]) => qty * prices[symbol]);
  return {
    followers: changes[changes.length - 1]?.count ?? 0,
    copies,
    points,
    followersProfit: toBaht(cash + held),
    history: followersByDay(changes, now),
  };
}
