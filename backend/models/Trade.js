import mongoose from 'mongoose';
import { SIDES } from '../../rules/orders/conditions.js';
import { required, unsigned, whole } from './amounts.js';
import { idField } from './ids.js';
import { part } from './part.js';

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
    qty: required(unsigned),
    price: required(unsigned),
    fee: required(unsigned),
    realizedPnl: whole,
    positionBefore: Number,
    source: String,
    sourceRef: String,
    sourceName: String,
    origin: String,
    // Whose shares a sell took.
    lots: {
      type: [part({ origin: String, qty: unsigned, fee: unsigned, realizedPnl: whole })],
      default: undefined,
    },
    exit: String,
    note: String,
    why: String,
    at: Date,
  },
  { versionKey: false, minimize: false },
);

tradeSchema.index({ portfolioId: 1, seq: -1 }, { unique: true });
tradeSchema.index({ portfolioId: 1, symbol: 1, seq: -1 });

export const Trade = mongoose.model('Trade', tradeSchema);
