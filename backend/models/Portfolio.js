import mongoose from 'mongoose';
import { part } from './part.js';

const position = part({
  symbol: String,
  qty: Number,
  heldQty: Number,
  // The total paid, buy fees included.
  cost: Number,
  openedAt: Date,
  copied: [part({ followId: String, qty: Number, cost: Number })],
});

const copyBook = part({
  followId: String,
  masterId: String,
  fills: Number,
  fees: Number,
  realizedPnl: Number,
  gapBps: Number,
});

// Everything that a fill changes for its owner is in this one document. Only the ledger writes it.
const portfolioSchema = new mongoose.Schema(
  {
    _id: String,
    cash: Number,
    heldCash: Number,
    startCash: Number,
    resetAt: Date,
    epoch: Number,
    seq: Number,
    unfilled: Number,
    positions: [position],
    copyBooks: [copyBook],
    stats: part({
      fills: Number,
      closingTrades: Number,
      wins: Number,
      grossProfit: Number,
      grossLoss: Number,
      heldMs: Number,
    }),
    points: Number,
    pointsDay: part({ day: Number, total: Number, fromTrades: Number }),
    streak: part({ day: Number, length: Number }),
    suspended: Boolean,
    optedIn: Boolean,
    optedInAt: Date,
    // When the closing trades that a Master needs were last reached.
    qualifiedAt: Date,
    followed: Boolean,
    // How many follows the owner has.
    following: Number,
    // One for each active tournament that the owner is in. See rules/tournaments/scoring.js.
    tallies: { type: [Object], default: undefined },
    strategyEdits: Number,
  },
  { versionKey: false },
);

portfolioSchema.index({ optedIn: 1 }, { partialFilterExpression: { optedIn: true } });

export const Portfolio = mongoose.model('Portfolio', portfolioSchema);
