import { stringify } from 'csv-stringify/sync';
import { ORDER_STATUSES } from '../../../rules/orders/conditions.js';
import { Refusal } from '../../../rules/refusal.js';
import { orderView, tradeView } from '../../../rules/views/orders.js';
import { CSV_OPTIONS, tradeRow } from '../../../rules/views/tradesCsv.js';
import { Order } from '../../models/Order.js';
import { Trade } from '../../models/Trade.js';
import { findPage } from '../paging.js';
import { translate } from '../translate.js';

const NEWEST_FIRST = { seq: -1 };
const ROWS_PER_PIECE = 100;

export const presentOrder = (ctx, order, locale) =>
  orderView(order, ctx.market, (key) => translate(locale, key));

function found(order) {
  if (!order) throw new Refusal('orderNotFound', { status: 404 });
  return order;
}

export const findOrder = async (portfolioId, _id) =>
  found(await Order.collection.findOne({ _id, portfolioId }));

// In the owner's lane and one transaction, so it happens wholly before a fill or not at all.
const changeOrder = (ctx, portfolioId, _id, change) =>
  ctx.ledger.change(portfolioId, async (desk) => {
    // The others too, since they decide which shares this one may sell.
    await desk.storage.loadUnfilled(portfolioId);
    if (!desk.order(_id)) await desk.storage.loadOrders({ _id, portfolioId });
    return change(desk, found(desk.order(_id)));
  });

export const cancelOrder = (ctx, ownerId, id) =>
  changeOrder(ctx, ownerId, id, (desk, order) => desk.cancel(order));

export const editOrder = (ctx, ownerId, id, changes) =>
  changeOrder(ctx, ownerId, id, (desk, order) => desk.edit(order, changes));

export function listOrders(ctx, portfolioId, query, locale) {
  // Naming every status lets one index serve any choice of them, already in order.
  const { status = ORDER_STATUSES, symbol } = query;
  const filter = { portfolioId, status: { $in: status }, ...(symbol && { symbol }) };
  const view = (order) => presentOrder(ctx, order, locale);
  return findPage(Order, filter, query, { sort: NEWEST_FIRST, view });
}

export function listTrades(portfolioId, { symbol, side, ...page }) {
  const filter = { portfolioId, ...(symbol && { symbol }), ...(side && { side }) };
  return findPage(Trade, filter, page, { sort: NEWEST_FIRST, view: tradeView });
}

/** Every fill as CSV, in pieces small enough that no other request waits for one. */
export async function* exportTrades(portfolioId) {
  yield stringify([], CSV_OPTIONS);
  const page = { limit: ROWS_PER_PIECE };
  do {
    const { items, next } = await findPage(Trade, { portfolioId }, page, {
      sort: NEWEST_FIRST,
      view: tradeRow,
    });
    yield stringify(items, { ...CSV_OPTIONS, bom: false, header: false });
    page.cursor = next;
  } while (page.cursor);
}
