import mongoose from 'mongoose';
import { idField } from './ids.js';

// The stored status is never `copied` or `expired`. Both are worked out in rules/copying/alerts.js.
const schema = new mongoose.Schema(
  {
    _id: idField,
    followerId: String,
    followId: String,
    status: { type: String, enum: ['new', 'dismissed'] },
    automatic: Boolean,
    note: String,
    readAt: Date,
    tradeId: String,
    tickSeq: Number,
    masterId: String,
    masterOrderId: String,
    symbol: String,
    side: { type: String, enum: ['buy', 'sell'] },
    qty: Number,
    price: Number,
    positionBefore: Number,
    masterNav: Number,
    masterNote: String,
    masterWhy: String,
    createdAt: Date,
    originId: String,
    originOwnerId: String,
  },
  { versionKey: false },
);

// Trade ids rise with time, so one index both orders the feed and keeps out a second alert.
schema.index({ followerId: 1, tradeId: -1 }, { unique: true });
schema.index({ followId: 1, tradeId: -1 });
schema.index({ masterId: 1 }, { partialFilterExpression: { masterNote: { $exists: true } } });

export const Alert = mongoose.model('Alert', schema);
