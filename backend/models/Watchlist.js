import mongoose from 'mongoose';

const watchlistSchema = new mongoose.Schema(
  {
    _id: String, // the owner's id
    symbols: [String],
  },
  { versionKey: false },
);

watchlistSchema.index({ symbols: 1 });

export const Watchlist = mongoose.model('Watchlist', watchlistSchema);
