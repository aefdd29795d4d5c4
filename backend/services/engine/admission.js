import { BookChange } from '../../models/BookChange.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { bookEntryOf } from '../ledger/bookEntry.js';
import { createOrderBook } from './orderBook.js';

export async function loadOrderBook(market, marks) {
  const book = createOrderBook({ marks, quoteOf: market.quote });
  const orders = Order.collection.find({ ...UNFILLED_ORDERS, expiresAt: { $gt: new Date(0) } });
  for await (const order of orders) book.add(bookEntryOf(order));
  return book;
}

/**
 * Takes every committed change into the book. They are read from the database before each tick,
 * since a change stream lags. Returns their ids, for the tick to delete, and the refs of orders
 * that committed just too late for the roll that should have expired them.
 */
export async function admitChanges(book, at) {
  const changes = await BookChange.collection.find().sort({ _id: 1 }).toArray();
  const overdue = [];
  for (const { added } of changes) {
    for (const entry of added) {
      if (entry.expiresAt <= at) overdue.push(entry.ref);
      else book.add(entry);
    }
  }
  // After every addition, so that the order in which the changes were read does not matter.
  for (const { removed } of changes) removed.forEach(book.remove);
  return { changeIds: changes.map((change) => change._id), overdue };
}
