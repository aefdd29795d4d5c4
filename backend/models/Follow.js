import mongoose from 'mongoose';
import { unsigned } from './amounts.js';
import { idField } from './ids.js';

// rules/copying/follows.js has its states, and stakes.js and marks.js what its return rests on.
export const followFields = {
  _id: idField,
  followerId: { type: String, required: true },
  masterId: { type: String, required: true },
  mode: { type: String, enum: ['alert', 'auto'], required: true },
  // Either these two or `amount`, which is what it began with.
  allocationPct: Number,
  perTradeCap: Number,
  amount: Number,
  lossLimit: Number,
  sellOnLossLimit: Boolean,
  limitActedOn: Boolean,
  budget: Number,
  investedBeforeBudget: unsigned,
  maxPriceMoveBps: Number,
  keepOwnShares: Boolean,
  active: { type: Boolean, required: true },
  stopReason: String,
  paused: Boolean,
  halted: Boolean,
  raising: Boolean,
  sinceTick: { type: Number, required: true },
  mirrored: [{ _id: false, symbol: String, qty: Number, orderId: String, note: String }],
  stakes: [Object],
  start: Object,
  createdAt: { type: Date, required: true },
};

const schema = new mongoose.Schema(followFields, { versionKey: false });

schema.index({ followerId: 1, masterId: 1 }, { unique: true });
schema.index({ followerId: 1, _id: -1 });
// Holds all that alerting needs, so a Master's Followers are read from the index alone.
schema.index({ masterId: 1, active: 1, followerId: 1, _id: 1, mode: 1, sinceTick: 1 });
schema.index({ lossLimit: 1 }, { partialFilterExpression: { lossLimit: { $gt: 0 } } });

export const Follow = mongoose.model('Follow', schema);
