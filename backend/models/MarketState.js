import mongoose from 'mongoose';

// The newest tick, and all that the price model needs to carry on from it.
const marketStateSchema = new mongoose.Schema(
  {
    _id: String,
    // Counts every save, rolls and clock moves too; `seq` counts ticks.
    version: Number,
    seq: Number,
    at: Date,
    // The market's clock, which never goes back from here.
    now: Date,
    dayEndsAt: Date,
    // False until the first start has made all that a new installation needs.
    ready: Boolean,
    // The price model's fields, as services/market/packedMarket.js packs them.
    ticking: Buffer,
    traded: Boolean,
    candles: Object,
    lastSessions: [Object],
    companies: Object,
    newsCount: Number,
    news: [Object],
    dividends: [Object],
    // Dividends that some holder may still be owed.
    payouts: [Object],
    // The high-water marks of trailing stops, by symbol.
    marks: Object,
    // The names of the jobs and tasks that keep failing.
    setAside: [String],
    // The seed and the model's state. Never published.
    hidden: Object,
    hiddenTicking: Buffer,
  },
  { versionKey: false, minimize: false },
);

export const MARKET_ID = 'market';

export const MarketState = mongoose.model('MarketState', marketStateSchema);
