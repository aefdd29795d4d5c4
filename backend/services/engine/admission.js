import { BookChange } from '../../models/BookChange.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { PriceAlert } from '../../models/PriceAlert.js';
import { bookEntryOf } from '../ledger/bookEntry.js';
import { bookEntryOfAlert } from '../priceAlerts.js';
import { createOrderBook } from './orderBook.js';

export async function loadOrderBook(market, marks) {
  const book = createOrderBook({ marks, quoteOf: market.quote });
  // That index holds the unfilled orders and no others.
  const orders = Order.collection.find(UNFILLED_ORDERS, { hint: { expiresAt: 1 } });
  for await (const order of orders) book.add(bookEntryOf(order));
  for await (const alert of PriceAlert.collection.find()) book.add(bookEntryOfAlert(alert));
  book.dropUnusedMarks();
  return book;
}

/**
 * Takes every committed change into the book. They are read from the database before each tick,
 * since a change stream lags. Returns their ids, for the tick to delete, and the entries of orders
 * that committed just too late for the roll that should have expired them.
 */
export async function admitChanges(book, at) {
  const changes = await BookChange.collection.find().sort({ _id: 1 }).toArray();
  const overdue = [];
  for (const entry of changes.flatMap(({ added }) => added)) {
    if (entry.expiresAt && entry.expiresAt <= at) overdue.push(entry);
    else book.add(entry);
  }
  // After every addition, so that the order in which the changes were read does not matter.
  for (const { removed } of changes) removed.forEach(book.remove);
  return { changeIds: changes.map((change) => change._id), overdue };
}

/** In the transaction of the tick that admitted them. */
export async function forgetChanges(changeIds, session) {
  const deletes = changeIds.map((_id) => ({ deleteOne: { filter: { _id } } }));
  if (deletes.length > 0) await BookChange.collection.bulkWrite(deletes, { session });
}
