import { isTrailing } from '../orders/conditions.js';
import { checkOrder, MAX_UNFILLED_ORDERS, TERMS } from '../orders/validation.js';
import { expiryOf } from '../orders/validity.js';
import { Refusal } from '../refusal.js';
import { requireUnfilled } from './closing.js';
import { cashToHold, releaseHold, sharesHeldBy, takeHold } from './holds.js';
import { amendOrder } from './journal.js';
import { meansOf, nextSeq } from './portfolio.js';

const DRAFT_FIELDS = [...TERMS, 'sourceRef', 'key', 'copy', 'parentId'];
const EDITS_KEPT = 20;

function quoteToTradeOn(desk, portfolio, symbol) {
  if (portfolio.suspended) throw new Refusal('suspendedFromTrading', { status: 403 });
  const quote = desk.quoteOf(symbol);
  if (!quote) throw new Refusal('symbolUnknown', { field: 'symbol' });
  if (desk.stale) throw new Refusal('pricesStale', { status: 409 });
  return quote;
}

/** Records an order that has passed its checks. */
export function openOrder(desk, portfolioId, draft) {
  const expiresAt = expiryOf(draft, desk.calendar, desk.now);
  const portfolio = desk.touch(portfolioId);
  const order = {
    _id: desk.newId(),
    portfolioId,
    epoch: portfolio.epoch,
    seq: nextSeq(portfolio),
    revision: 0,
    symbol: draft.symbol,
    side: draft.side,
    type: draft.type,
    status: draft.type === 'conditional' ? 'waiting' : 'open',
    source: draft.source ?? 'manual',
    fee: 0,
    createdAt: desk.now,
    expiresAt,
  };
  for (const field of DRAFT_FIELDS) if (draft[field] != null) order[field] = draft[field];
  if (isTrailing(order)) order.markFrom = desk.tickSeq;
  order.heldCash = cashToHold(order, desk.quoteOf(order.symbol).last);

  takeHold(portfolio, order);
  portfolio.unfilled += 1;
  desk.track([order]);
  desk.journal.newOrders.add(order);
  return order;
}

/** Places an order, or throws a Refusal and changes nothing. */
export function place(desk, portfolioId, draft) {
  const portfolio = desk.portfolio(portfolioId);
  const quote = quoteToTradeOn(desk, portfolio, draft.symbol);
  checkOrder(draft, quote, meansOf(portfolio, draft.symbol));
  if (portfolio.unfilled >= MAX_UNFILLED_ORDERS) {
    throw new Refusal('tooManyOrders', { status: 409, params: { max: MAX_UNFILLED_ORDERS } });
  }
  return openOrder(desk, portfolioId, draft);
}

/** Changes an unfilled order's terms; null clears one. Throws a Refusal and changes nothing. */
export function edit(desk, order, changes) {
  requireUnfilled(order);
  if (order.type === 'market') throw new Refusal('marketOrderNotEditable', { status: 409 });
  const portfolio = desk.portfolio(order.portfolioId);
  const quote = quoteToTradeOn(desk, portfolio, order.symbol);
  const changed = TERMS.filter(
    (field) => changes[field] !== undefined && changes[field] !== (order[field] ?? null),
  );
  if (changed.length === 0) return order;

  const fields = Object.fromEntries(changed.map((field) => [field, changes[field]]));
  const edited = { ...order, ...fields };
  const means = meansOf(portfolio, order.symbol);
  means.cash += order.heldCash;
  means.shares += sharesHeldBy(order);
  checkOrder(edited, quote, means);
  if ('validUntil' in fields) fields.expiresAt = expiryOf(edited, desk.calendar, desk.now);
  if (isTrailing(edited) && !isTrailing(order)) fields.markFrom = desk.tickSeq;

  desk.touch(portfolio._id);
  desk.journal.withdrawn.push({ ...order });
  releaseHold(portfolio, order);
  amendOrder(desk, order, {
    ...fields,
    heldCash: cashToHold(edited, quote.last),
    // A tick that triggered the old terms carries the old revision, and so fills nothing.
    revision: order.revision + 1,
    edits: [...(order.edits ?? []), { at: desk.now, fields: changed }].slice(-EDITS_KEPT),
  });
  takeHold(portfolio, order);
  return order;
}
