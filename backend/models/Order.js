import mongoose from 'mongoose';
import {
  ORDER_STATUSES,
  ORDER_TYPES,
  SIDES,
  SOURCES,
  UNFILLED,
} from '../../rules/orders/conditions.js';
import { REACHES } from '../../rules/desk/lots.js';
import { KINDS } from '../../rules/orders/kinds.js';
import { required, unsigned, whole } from './amounts.js';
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
    kind: { type: String, enum: Object.keys(KINDS) },
    qty: required(unsigned),
    // What an exit would sell now, when that is less.
    coveredQty: unsigned,
    requestedQty: unsigned,
    limitPrice: unsigned,
    condPriceOp: { type: String, enum: ['gte', 'lte'] },
    condPrice: unsigned,
    condVolumeMin: Number,
    condJoin: { type: String, enum: ['and', 'or'] },
    takeProfit: unsigned,
    stopLoss: unsigned,
    trailPct: Number,
    markFrom: Number,
    placedPrice: unsigned,
    validUntil: String,
    untilSold: Boolean,
    note: String,
    // A simulated Master's reason for the order, and for the exit that it arms.
    why: String,
    exitWhy: String,
    heldCash: unsigned,
    status: { type: String, enum: ORDER_STATUSES },
    reason: String,
    trigger: part({ price: Number, volume: Number, at: Date }),
    edits: { type: [part({ at: Date, fields: [String] })], default: undefined },
    fillPrice: unsigned,
    fee: unsigned,
    realizedPnl: whole,
    exit: { type: String, enum: ['stopLoss', 'takeProfit', 'trailing'] },
    // Whose shares it buys or sells. See rules/desk/lots.js.
    origin: String,
    reach: { type: String, enum: REACHES },
    source: { type: String, enum: SOURCES },
    sourceName: String,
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
export const BY_SYMBOL = { portfolioId: 1, symbol: 1, status: 1, seq: -1 };
export const BY_KEY = { portfolioId: 1, key: 1 };

orderSchema.index(BY_STATUS);
orderSchema.index(BY_SYMBOL);
orderSchema.index(BY_KEY, { unique: true, partialFilterExpression: { key: { $exists: true } } });
orderSchema.index({ expiresAt: 1 }, { partialFilterExpression: UNFILLED_ORDERS });

export const Order = mongoose.model('Order', orderSchema);
