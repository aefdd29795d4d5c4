import mongoose from 'mongoose';

// What all of a Master's Followers have done through copying. It has the Master's id.
const copyTotalsSchema = new mongoose.Schema(
  {
    _id: String,
    copies: Number,
    points: Number,
    // Their profit is `cash` plus the value of `shares`, which is { SYMBOL: qty }.
    cash: Number,
    shares: Object,
  },
  { versionKey: false, minimize: false },
);

export const CopyTotals = mongoose.model('CopyTotals', copyTotalsSchema);
