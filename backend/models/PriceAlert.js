import mongoose from 'mongoose';
import { idField } from './ids.js';

// One that is still waiting. It is deleted as its notice is written.
const priceAlertSchema = new mongoose.Schema(
  {
    _id: idField,
    ownerId: String,
    symbol: String,
    condPriceOp: String,
    condPrice: Number,
    condVolumeMin: Number,
    condJoin: String,
    createdAt: Date,
  },
  { versionKey: false },
);

priceAlertSchema.index({ ownerId: 1, _id: -1 });

export const PriceAlert = mongoose.model('PriceAlert', priceAlertSchema);
