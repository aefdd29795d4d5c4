import { isUnfilled } from '../../../rules/orders/conditions.js';
import { BookChange } from '../../models/BookChange.js';
import { newId } from '../../models/ids.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { Portfolio } from '../../models/Portfolio.js';
import { bookEntryOf } from '../ledger/bookEntry.js';
import { insertRecords } from '../ledger/writeJournal.js';
import { snapshotOf } from '../nav/snapshots.js';

/** Stores the past that a replay desk made for a portfolio with no history of its own. */
export async function storeRecord({ portfolio, journal, snapshots }, session) {
  await Portfolio.collection.replaceOne({ _id: portfolio._id }, portfolio, {
    session,
    upsert: true,
  });
  await insertRecords(journal, session);

  const closes = snapshots.map((close) => snapshotOf(portfolio, close));
  if (closes.length > 0) await NavSnapshot.collection.insertMany(closes, { session });

  // Exits that still wait go on guarding their positions.
  const added = [...journal.newOrders].filter(isUnfilled).map(bookEntryOf);
  if (added.length > 0) {
    await BookChange.collection.insertOne({ _id: newId(), added, removed: [] }, { session });
  }
}
