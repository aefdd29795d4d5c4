import mongoose from 'mongoose';

// One document holds one period of every symbol, so a candle's close is a single write.
const candleSchema = new mongoose.Schema(
  {
    _id: String, // the interval, then the time
    at: { type: Date, required: true },
    bars: { type: Object, required: true }, // {SYMBOL: [open, high, low, close, volume]}
  },
  { versionKey: false },
);

export const Candle = mongoose.model('Candle', candleSchema);
