import { CashRecord } from '../../models/CashRecord.js';
import { CopyTotals } from '../../models/CopyTotals.js';
import { Order } from '../../models/Order.js';
import { PointEntry } from '../../models/PointEntry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Profile } from '../../models/Profile.js';
import { Trade } from '../../models/Trade.js';
import { removeAccount } from '../accounts/accounts.js';
import { deleteReceipts } from '../accounts/receipts.js';
import { anonymiseActions } from '../admin/actionLog.js';
import { stopFollowsBy, stopFollowsOn } from '../copying/stopFollows.js';
import { deleteWatchlist } from '../market/watchlist.js';
import { deleteReportsOf } from '../masters/reports.js';
import { deleteMasterYear } from '../masters/yearOfNavs.js';
import { deleteNavHistory } from '../nav/history.js';
import { removePriceAlertsOf } from '../priceAlerts.js';
import { removeStrategiesOf } from '../strategies/strategies.js';
import { anonymiseEntries } from '../tournaments/entries.js';
import { activeTournamentsOf, rankSmallTournaments } from '../tournaments/standings.js';
import { requireAnotherAdmin } from './lastAdmin.js';

/** Years of trading would not fit in one transaction. Nothing reads or adds to it any more. */
export const eraseHistory = (id) =>
  Promise.all([
    Order.collection.deleteMany({ portfolioId: id }),
    Trade.collection.deleteMany({ portfolioId: id }),
    CashRecord.collection.deleteMany({ portfolioId: id }),
    PointEntry.collection.deleteMany({ profileId: id }),
    deleteNavHistory(id),
    deleteReceipts(id),
    deleteReportsOf(id),
    deleteMasterYear(id),
  ]);

async function closePortfolio(desk, id) {
  const { session } = desk.storage;
  await desk.storage.loadUnfilled(id);
  desk.cancelAll(id, 'accountDeleted');
  await removeStrategiesOf(desk, id);
  await stopFollowsBy(desk, id, { remove: true });
  stopFollowsOn(desk, id, 'deleted');
  await anonymiseEntries(id, session);
  await anonymiseActions(id, session);
  await deleteWatchlist(id, session);
  await removePriceAlertsOf(id, session);
  await CopyTotals.collection.deleteOne({ _id: id }, { session });
  await Portfolio.collection.deleteOne({ _id: id }, { session });
  // The request erases it too. This covers a crash in between.
  desk.storage.owe('eraseHistory', `erase:${id}`, { id });
}

/** An account that never made its profile has no portfolio, and loses only its sign-in. */
export async function deleteAccount(ctx, id) {
  const tournamentIds = await ctx.ledger.change(id, async (desk) => {
    const { session } = desk.storage;
    await requireAnotherAdmin(await Profile.collection.findOne({ _id: id }, { session }), session);
    if (desk.portfolio(id)) await closePortfolio(desk, id);
    await removeAccount(id, session);
    desk.storage.publish('accountDeleted', { ids: [id] });
    return activeTournamentsOf(desk.portfolio(id));
  });
  await eraseHistory(id);
  await rankSmallTournaments(ctx, tournamentIds);
}
