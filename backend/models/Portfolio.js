import mongoose from 'mongoose';
import { SOURCES } from '../../rules/orders/conditions.js';
import { required, unsigned, whole } from './amounts.js';
import { part } from './part.js';

// `cost` is the total paid, buy fees included.
const holding = { qty: required(unsigned), cost: required(unsigned) };
const source = { type: String, enum: SOURCES };

const position = part({
  symbol: String,
  ...holding,
  heldQty: unsigned,
  // Since the position was opened.
  realizedPnl: whole,
  openedAt: Date,
  // The tick up to which its dividends are paid.
  paidThrough: Number,
  lots: [part({ origin: String, ...holding })],
});

// See rules/desk/origins.js.
const origin = part({
  id: String,
  source,
  masterId: String,
  name: String,
  fees: unsigned,
  realizedPnl: whole,
  dividends: unsigned,
  copies: Number,
  gapBps: Number,
  priceGap: Number,
  heldCash: unsigned,
  // What is set aside for it, how much was put in less what was taken out, and its cash flow till then.
  cash: whole,
  funded: whole,
  flowBefore: whole,
  closing: Boolean,
  terms: Object,
  carry: Object,
});

// Everything that a fill changes for its owner is in this one document. Only the ledger writes it.
const portfolioSchema = new mongoose.Schema(
  {
    _id: String,
    changeId: String,
    cash: required(unsigned),
    heldCash: required(unsigned),
    startCash: required(unsigned),
    resetAt: Date,
    // The index at that moment.
    startLevel: Number,
    epoch: Number,
    seq: Number,
    unfilled: Number,
    positions: [position],
    origins: [origin],
    // `ref` is the Master or the strategy.
    pastOrigins: [part({ source, ref: String, name: String, profit: whole })],
    stats: part({
      fills: Number,
      copyFills: Number,
      lastFillAt: Date,
      fees: unsigned,
      dividends: unsigned,
      closingTrades: Number,
      wins: Number,
      grossProfit: unsigned,
      grossLoss: unsigned,
      heldMs: Number,
      positionsClosed: Number,
      positionsWon: Number,
      earned: Object,
      stopped: Object,
    }),
    points: Number,
    pointsDay: part({ day: Number, total: Number, fromTrades: Number }),
    streak: part({ day: Number, length: Number }),
    suspended: Boolean,
    optedIn: Boolean,
    optedInAt: Date,
    // When the closing trades that a Master needs were last reached.
    qualifiedAt: Date,
    // The epoch in which the owner was told of qualifying.
    announcedEpoch: Number,
    followed: Boolean,
    // Automatic copies that await their daily digest.
    untoldCopies: Object,
    // One for each active tournament that the owner is in. See rules/tournaments/scoring.js.
    tallies: { type: [Object], default: undefined },
  },
  { versionKey: false },
);

portfolioSchema.index({ optedIn: 1 }, { partialFilterExpression: { optedIn: true } });

export const Portfolio = mongoose.model('Portfolio', portfolioSchema);
