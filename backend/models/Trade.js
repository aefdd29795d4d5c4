import mongoose from 'mongoose';
import { SIDES } from '../../rules/orders/conditions.js';
import { idField } from './ids.js';

// The record from which every balance can be worked out again. A trade never changes.
const tradeSchema = new mongoose.Schema(
  {
    _id: idField,
    orderId: String,
    portfolioId: String,
    epoch: Number,
    seq: Number,
    tickSeq: Number,
    symbol: String,
    side: { type: String, enum: SIDES },
    qty: Number,
    price: Number,
    fee: Number,
    realizedPnl: Number,
    positionBefore: Number,
    source: String,
    followId: String,
    at: Date,
  },
  { versionKey: false, minimize: false },
);

tradeSchema.index({ portfolioId: 1, seq: -1 }, { unique: true });

export const Trade = mongoose.model('Trade', tradeSchema);
