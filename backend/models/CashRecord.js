import mongoose from 'mongoose';
import { required, unsigned, whole } from './amounts.js';
import { idField } from './ids.js';

// A change of cash that is not a trade. A reset's record is the last of the epoch that it ends.
const cashRecordSchema = new mongoose.Schema(
  {
    _id: idField,
    portfolioId: String,
    epoch: Number,
    seq: Number,
    kind: { type: String, enum: ['dividend', 'reset'] },
    amount: required(whole),
    symbol: String,
    qty: unsigned,
    perShare: unsigned,
    tickSeq: Number,
    at: Date,
  },
  { versionKey: false },
);

cashRecordSchema.index({ portfolioId: 1, seq: -1 }, { unique: true });

export const CashRecord = mongoose.model('CashRecord', cashRecordSchema);
