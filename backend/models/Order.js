import mongoose from 'mongoose';
import { ORDER_STATUSES, ORDER_TYPES, SIDES, UNFILLED } from '../../rules/orders/conditions.js';
import { idField } from './ids.js';
import { part } from './part.js';

const orderSchema = new mongoose.Schema(
  {
    _id: idField,
    portfolioId: String,
    epoch: Number,
    seq: Number,
    revision: Number,
    // Makes placing it a second time harmless: an idempotency key, a copied order or a signal.
    key: String,
    symbol: String,
    side: { type: String, enum: SIDES },
    type: { type: String, enum: ORDER_TYPES },
    qty: Number,
    requestedQty: Number,
    limitPrice: Number,
    condPriceOp: { type: String, enum: ['gte', 'lte'] },
    condPrice: Number,
    condVolumeMin: Number,
    condJoin: { type: String, enum: ['and', 'or'] },
    takeProfit: Number,
    stopLoss: Number,
    trailPct: Number,
    markFrom: Number,
    validUntil: String,
    heldCash: Number,
    status: { type: String, enum: ORDER_STATUSES },
    reason: String,
    trigger: part({ price: Number, volume: Number }),
    edits: { type: [part({ at: Date, fields: [String] })], default: undefined },
    fillPrice: Number,
    fee: Number,
    source: { type: String, enum: ['manual', 'copy', 'strategy'] },
    sourceRef: String,
    parentId: String,
    copy: part({
      followId: String,
      masterId: String,
      masterPrice: Number,
      maxPrice: Number,
      requestKey: String,
      originId: String,
      originOwnerId: String,
    }),
    createdAt: Date,
    expiresAt: Date,
    finishedAt: Date,
  },
  { versionKey: false },
);

/** The filter that the index on `expiresAt` covers. */
export const UNFILLED_ORDERS = { status: { $in: UNFILLED } };

export const BY_STATUS = { portfolioId: 1, status: 1, seq: -1 };
export const BY_KEY = { portfolioId: 1, key: 1 };

orderSchema.index(BY_STATUS);
orderSchema.index(BY_KEY, { unique: true, partialFilterExpression: { key: { $exists: true } } });
orderSchema.index({ expiresAt: 1 }, { partialFilterExpression: UNFILLED_ORDERS });

export const Order = mongoose.model('Order', orderSchema);
