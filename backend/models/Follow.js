import mongoose from 'mongoose';
import { idField } from './ids.js';

const schema = new mongoose.Schema(
  {
    _id: idField,
    followerId: { type: String, required: true },
    masterId: { type: String, required: true },
    mode: { type: String, enum: ['alert', 'auto'], required: true },
    allocationPct: { type: Number, required: true },
    perTradeCap: { type: Number, required: true },
    lossLimit: Number,
    sellOnLossLimit: Boolean,
    budget: Number,
    maxPriceMoveBps: Number,
    keepOwnShares: Boolean,
    active: { type: Boolean, required: true },
    stopReason: String,
    pausedBy: { type: String, enum: ['owner', 'lossLimit'] },
    sinceTick: { type: Number, required: true },
    mirrored: {
      type: [{ _id: false, symbol: String, qty: Number, note: String }],
      default: undefined,
    },
    createdAt: { type: Date, required: true },
  },
  { versionKey: false },
);

schema.index({ followerId: 1, masterId: 1 }, { unique: true });
// Holds all that alerting needs, so a Master's Followers are read from the index alone.
schema.index({ masterId: 1, active: 1, followerId: 1, _id: 1, mode: 1, sinceTick: 1 });
schema.index({ lossLimit: 1 }, { partialFilterExpression: { lossLimit: { $gt: 0 } } });

export const Follow = mongoose.model('Follow', schema);
