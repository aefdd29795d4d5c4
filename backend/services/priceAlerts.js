// Price alerts wait in the engine's order book, and come and go by the same changes as orders.

import { openPriceAlert, orderLike, raisePriceAlert } from '../../rules/priceAlerts.js';
import { Refusal } from '../../rules/refusal.js';
import { priceAlertView } from '../../rules/views/priceAlerts.js';
import { BookChange } from '../models/BookChange.js';
import { newId } from '../models/ids.js';
import { PriceAlert } from '../models/PriceAlert.js';
import { bookEntryOf } from './ledger/bookEntry.js';
import { stillThere } from './ledger/portfolios.js';
import { findPage } from './paging.js';

export const isPriceAlert = (entry) => entry.priceAlert;

export const bookEntryOfAlert = (alert) => ({
  ...bookEntryOf({ ...orderLike(alert), portfolioId: alert.ownerId, revision: 0 }),
  priceAlert: true,
});

async function tellBook({ session, publish }, ownerId, { added = [], removed = [] }) {
  await BookChange.collection.insertOne({ _id: newId(), added, removed }, { session });
  publish('priceAlertChanged', { ids: [ownerId] });
}

export const setPriceAlert = (ctx, ownerId, terms) =>
  ctx.ledger.change(ownerId, async (desk) => {
    const { session } = desk.storage;
    stillThere(desk.portfolio(ownerId));
    desk.touch(ownerId);
    const waiting = await PriceAlert.collection.countDocuments({ ownerId }, { session });
    const alert = openPriceAlert(terms, { id: newId(), ownerId, waiting, now: desk.now });
    await PriceAlert.collection.insertOne(alert, { session });
    await tellBook(desk.storage, ownerId, { added: [bookEntryOfAlert(alert)] });
    return priceAlertView(alert);
  });

export const deletePriceAlert = (ctx, ownerId, _id) =>
  ctx.ledger.change(ownerId, async ({ storage }) => {
    const { session } = storage;
    const alert = await PriceAlert.collection.findOneAndDelete({ _id, ownerId }, { session });
    if (!alert) throw new Refusal('priceAlertNotFound', { status: 404 });
    await tellBook(storage, ownerId, { removed: [bookEntryOfAlert(alert)] });
  });

export const listPriceAlerts = (ownerId, { symbol, ...page }) =>
  findPage(PriceAlert, { ownerId, ...(symbol && { symbol }) }, page, { view: priceAlertView });

export const removePriceAlertsOf = (ownerId, session) =>
  PriceAlert.collection.deleteMany({ ownerId }, { session });

/** The task for those of one lane that a tick has triggered. */
export const raisePriceAlerts = (ctx, { payload: { due, at, prices } }) =>
  ctx.ledger.change(
    due.map(({ owner }) => owner),
    async (desk) => {
      const { session, publish } = desk.storage;
      const filter = { _id: { $in: due.map(({ id }) => id) } };
      const alerts = await PriceAlert.collection.find(filter, { session }).toArray();
      await PriceAlert.collection.deleteMany(filter, { session });
      desk.now = at;
      for (const alert of alerts) raisePriceAlert(desk, alert, prices[alert.symbol]);
      publish('priceAlertChanged', { ids: alerts.map(({ ownerId }) => ownerId) });
    },
  );
