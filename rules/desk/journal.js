import { bahtText, countText, profitText } from '../money.js';
import { nextSeq } from './portfolio.js';

/** Everything that a desk has changed, for its caller to store. */
export const openJournal = () => ({
  portfolios: new Set(),
  newOrders: new Set(),
  /** Stored order → the fields that changed, null for one that was cleared. */
  changedOrders: new Map(),
  /** Orders, as they were, that must no longer trigger: cancelled, or filed anew. */
  withdrawn: [],
  trades: [],
  /** Every change of cash that is not a trade. */
  cashRecords: [],
  pointEntries: [],
  notices: [],
  /** Master's id → { copies, cash, shares }. */
  copyCredits: new Map(),
  /** Origins that have ended, each with its `portfolioId` and final `profit`. */
  released: [],
  /** Follows that have changed, as { before, after }. */
  follows: [],
  resets: [],
});

/** Changes fields that have no bearing on when the order triggers. */
export function amendOrder(desk, order, fields) {
  const { newOrders, changedOrders } = desk.journal;
  desk.touch(order.portfolioId);
  Object.assign(order, fields);
  if (!newOrders.has(order)) changedOrders.set(order, { ...changedOrders.get(order), ...fields });
}

/** Changes an unfilled order and has the order book file it anew, under its next revision. */
export function refile(desk, order, fields) {
  desk.journal.withdrawn.push({ ...order });
  amendOrder(desk, order, { ...fields, revision: order.revision + 1 });
}

export function recordCash(desk, portfolio, record) {
  const { _id: portfolioId, epoch } = portfolio;
  const place = { _id: desk.newId(), portfolioId, epoch, seq: nextSeq(portfolio) };
  desk.journal.cashRecords.push({ ...place, ...record });
}

/** Adds to the totals of all of a Master's Followers. An origin with no Master adds nothing. */
export function creditMaster(desk, { masterId }, { copies = 0, cash = 0, symbol, shares }) {
  if (!masterId) return;
  const { copyCredits } = desk.journal;
  if (!copyCredits.has(masterId)) copyCredits.set(masterId, { copies: 0, cash: 0, shares: {} });
  const credit = copyCredits.get(masterId);
  credit.copies += copies;
  credit.cash += cash;
  if (shares) credit.shares[symbol] = (credit.shares[symbol] ?? 0) + shares;
}

/** Leaves a message in the owner's feed. Its text is `notices.<kind>`. */
export function notify(desk, profileId, kind, params = {}) {
  desk.journal.notices.push({ _id: desk.newId(), profileId, kind, params, createdAt: desk.now });
}

export function notifyOfOrder(desk, order, kind) {
  const { _id: orderId, symbol, side, qty, reason, realizedPnl, exit } = order;
  const price = order.fillPrice ?? order.limitPrice;
  notify(desk, order.portfolioId, kind, {
    orderId,
    symbol,
    side,
    qty: countText(qty),
    ...(reason ? { reason } : { price: bahtText(price) }),
    // The context picks the wording that shows the profit.
    ...(realizedPnl != null && { context: 'sale', profit: profitText(realizedPnl) }),
    ...(exit && { exit }),
  });
}
