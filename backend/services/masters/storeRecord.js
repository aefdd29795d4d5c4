import { NavSnapshot } from '../../models/NavSnapshot.js';
import { Order } from '../../models/Order.js';
import { PointEntry } from '../../models/PointEntry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Trade } from '../../models/Trade.js';
import { snapshotOf } from '../nav/snapshots.js';

/** Stores the past that a replay desk made for a portfolio with no history of its own. */
export async function storeRecord({ portfolio, journal, snapshots }, session) {
  const insert = (Model, documents) =>
    documents.length > 0 && Model.collection.insertMany(documents, { session });

  await Portfolio.collection.replaceOne({ _id: portfolio._id }, portfolio, {
    session,
    upsert: true,
  });
  await insert(Order, [...journal.newOrders]);
  await insert(Trade, journal.trades);
  await insert(PointEntry, journal.pointEntries);
  await insert(
    NavSnapshot,
    snapshots.map((close) => snapshotOf(portfolio, close)),
  );
}
