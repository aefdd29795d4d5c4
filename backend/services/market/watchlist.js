import { Watchlist } from '../../models/Watchlist.js';
import { readById } from '../batchedReads.js';

const viewOf = (watchlist) => ({ symbols: watchlist?.symbols ?? [] });

const change = async (ownerId, update) =>
  viewOf(
    await Watchlist.findByIdAndUpdate(ownerId, update, {
      upsert: true,
      returnDocument: 'after',
    }).lean(),
  );

export const readWatchlist = async (ownerId) => viewOf(await readById(Watchlist, ownerId));
export const watch = (ownerId, symbol) => change(ownerId, { $addToSet: { symbols: symbol } });
export const unwatch = (ownerId, symbol) => change(ownerId, { $pull: { symbols: symbol } });

export const deleteWatchlist = (ownerId, session) =>
  Watchlist.deleteOne({ _id: ownerId }, { session });
