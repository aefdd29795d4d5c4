import { isUnfilled } from '../../../rules/orders/conditions.js';
import { BookChange } from '../../models/BookChange.js';
import { CashRecord } from '../../models/CashRecord.js';
import { newId } from '../../models/ids.js';
import { Notice } from '../../models/Notice.js';
import { Order } from '../../models/Order.js';
import { PointEntry } from '../../models/PointEntry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Trade } from '../../models/Trade.js';
import { bookEntryOf } from './bookEntry.js';
import { storeTasks } from './tasks.js';
import { recordConsequences } from './consequences.js';

/** Orders that changed alike, as a crowd of copies does, share one update. */
function orderUpdates(changedOrders) {
  const groups = new Map();
  for (const [order, fields] of changedOrders) {
    const likeness = Object.entries(fields)
      .map(([name, value]) => name + (value instanceof Date ? +value : JSON.stringify(value)))
      .join();
    if (!groups.has(likeness)) groups.set(likeness, { fields, ids: [] });
    groups.get(likeness).ids.push(order._id);
  }
  return [...groups.values()].map(({ fields, ids }) => ({
    updateMany: { filter: { _id: { $in: ids } }, update: { $set: fields } },
  }));
}

function bookChanges({ newOrders, changedOrders, withdrawn }) {
  const refiled = [...changedOrders.keys()].filter((order) => changedOrders.get(order).revision);
  const added = [...newOrders, ...refiled].filter(isUnfilled).map(bookEntryOf);
  const removed = withdrawn.map(bookEntryOf);
  return added.length + removed.length > 0 ? [{ _id: newId(), added, removed }] : [];
}

const insert = (model, documents, session) =>
  documents.length && model.collection.insertMany(documents, { session, ordered: false });

/** Stores a journal's new orders, trades, cash records and point entries. */
export async function insertRecords(journal, session) {
  await insert(Order, [...journal.newOrders], session);
  await insert(Trade, journal.trades, session);
  await insert(CashRecord, journal.cashRecords, session);
  await insert(PointEntry, journal.pointEntries, session);
}

/** Stores all that a desk has changed, in its transaction. */
export async function writeJournal(desk) {
  const { journal, storage, tickSeq } = desk;
  const options = { session: storage.session, ordered: false };
  const update = (model, changes) => changes.length && model.collection.bulkWrite(changes, options);

  await update(
    Portfolio,
    [...journal.portfolios].map((portfolio) => ({
      replaceOne: { filter: { _id: portfolio._id }, replacement: portfolio },
    })),
  );
  await update(Order, orderUpdates(journal.changedOrders));
  await insertRecords(journal, storage.session);
  await insert(Notice, journal.notices, storage.session);
  await insert(BookChange, bookChanges(journal), storage.session);

  recordConsequences(desk);
  await storeTasks(storage.owed, { ...storage, tickSeq });
}
