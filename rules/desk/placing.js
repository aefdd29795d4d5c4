import { isExit, isTrailing } from '../orders/conditions.js';
import { CONDITION_TERMS, kindOf, KINDS } from '../orders/kinds.js';
import { checkOrder, isSet, MAX_UNFILLED_ORDERS, TERMS } from '../orders/validation.js';
import { expiryOf } from '../orders/validity.js';
import { Refusal } from '../refusal.js';
import { requireUnfilled } from './closing.js';
import { cashToHold, releaseHold, takeHold } from './holds.js';
import { refile } from './journal.js';
import { meansFor } from './means.js';
import { openOrigin, originOfDraft } from './origins.js';
import { nextSeq } from './portfolio.js';

const DRAFT_FIELDS = [
  ...TERMS,
  ...['origin', 'reach', 'sourceRef', 'sourceName', 'key', 'copy', 'parentId', 'why', 'exitWhy'],
];
const NO_CONDITIONS = Object.fromEntries(CONDITION_TERMS.map((field) => [field, null]));
const EDITS_KEPT = 20;

function quoteToTradeOn(desk, portfolio, symbol) {
  if (portfolio.suspended) throw new Refusal('suspendedFromTrading', { status: 403 });
  const quote = desk.quoteOf(symbol);
  if (!quote) throw new Refusal('symbolUnknown', { field: 'symbol' });
  if (desk.stale) throw new Refusal('pricesStale', { status: 409 });
  return quote;
}

/** Records an order that has passed its checks, and whose origin is open. */
export function openOrder(desk, portfolioId, draft) {
  const portfolio = desk.touch(portfolioId);
  const kind = kindOf(draft);
  const { last } = desk.quoteOf(draft.symbol);
  const order = {
    _id: desk.newId(),
    portfolioId,
    epoch: portfolio.epoch,
    seq: nextSeq(portfolio),
    revision: 0,
    symbol: draft.symbol,
    side: draft.side,
    type: draft.type,
    kind,
    status: KINDS[kind].status,
    source: draft.source ?? 'manual',
    fee: 0,
    createdAt: desk.now,
    expiresAt: draft.expiresAt ?? null,
  };
  for (const field of DRAFT_FIELDS) if (isSet(draft[field])) order[field] = draft[field];
  if (order.type !== 'market') order.placedPrice = last;
  if (isTrailing(order)) order.markFrom = desk.tickSeq;
  order.heldCash = cashToHold(order, last);

  takeHold(portfolio, order);
  portfolio.unfilled += 1;
  desk.track([order]);
  desk.journal.newOrders.add(order);
  return order;
}

/** Places an order, or throws a Refusal and changes nothing. */
export function place(desk, portfolioId, request) {
  const portfolio = desk.portfolio(portfolioId);
  const origin = originOfDraft(request);
  const draft = { ...request, origin: origin?.id };
  const quote = quoteToTradeOn(desk, portfolio, draft.symbol);
  checkOrder(draft, quote, meansFor(desk, portfolio, draft));
  if (portfolio.unfilled >= MAX_UNFILLED_ORDERS) {
    throw new Refusal('tooManyOrders', { status: 409, params: { max: MAX_UNFILLED_ORDERS } });
  }
  draft.expiresAt = expiryOf(draft, desk.calendar, desk.now);
  if (origin) openOrigin(desk, portfolioId, origin);
  return openOrder(desk, portfolioId, draft);
}

/** Gives an unfilled order new terms, and the hold that they need. */
export function restate(desk, order, fields, last) {
  const portfolio = desk.portfolio(order.portfolioId);
  releaseHold(portfolio, order);
  refile(desk, order, { ...fields, heldCash: cashToHold({ ...order, ...fields }, last) });
  takeHold(portfolio, order);
}

/** What else an edit changes: the order's life, and its kind until a trigger has settled that. */
function consequencesOf(desk, order, fields) {
  const follows = {};
  if (fields.untilSold && !fields.validUntil) follows.validUntil = null;
  if (fields.validUntil && !fields.untilSold) follows.untilSold = null;
  const edited = { ...order, ...fields, ...follows };
  if ('validUntil' in fields || 'untilSold' in fields) {
    follows.expiresAt = expiryOf(edited, desk.calendar, desk.now);
  }
  if (!order.trigger) follows.kind = kindOf({ ...edited, kind: null });
  if (follows.kind === 'trailing' && !isTrailing(order)) follows.markFrom = desk.tickSeq;
  return follows;
}

/** Changes an unfilled order's terms; null clears one. Throws a Refusal and changes nothing. */
export function edit(desk, order, changes) {
  requireUnfilled(order);
  if (order.type === 'market') throw new Refusal('marketOrderNotEditable', { status: 409 });
  const portfolio = desk.portfolio(order.portfolioId);
  const quote = quoteToTradeOn(desk, portfolio, order.symbol);
  const valueOf = (field) => (isSet(changes[field]) ? changes[field] : null);
  const changed = TERMS.filter(
    (field) => changes[field] !== undefined && valueOf(field) !== (order[field] ?? null),
  );
  if (changed.length === 0) return order;
  // A stop-limit that has triggered keeps its conditions only as history.
  const spent = order.trigger && changed.find((field) => field in NO_CONDITIONS);
  if (spent) throw new Refusal('alreadyTriggered', { status: 409, field: spent });

  const asked = Object.fromEntries(changed.map((field) => [field, valueOf(field)]));
  const fields = { ...asked, ...consequencesOf(desk, order, asked) };
  const edited = { ...order, ...fields, ...(order.trigger && NO_CONDITIONS) };
  const means = meansFor(desk, portfolio, order);
  const covers = isExit(edited) && edited.qty > means.owned ? means.owned : null;
  // An exit for more than is now held may keep its quantity, or lower it.
  if (isExit(order) && isExit(edited) && edited.qty <= order.qty) means.owned = order.qty;
  checkOrder(edited, quote, means);

  const edits = [...(order.edits ?? []), { at: desk.now, fields: changed }].slice(-EDITS_KEPT);
  restate(desk, order, { ...fields, coveredQty: covers, edits }, quote.last);
  return order;
}
