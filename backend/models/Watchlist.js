import mongoose from 'mongoose';

const watchlistSchema = new mongoose.Schema(
  {
    _id: String, // the owner's id
    symbols: [String],
  },
  { versionKey: false },
);

export const Watchlist = mongoose.model('Watchlist', watchlistSchema);
