import mongoose from 'mongoose';

// Put into words in the reader's language when it is read.
const newsItemSchema = new mongoose.Schema(
  {
    _id: Number, // counts from 1, in the order of publication
    at: { type: Date, required: true },
    kind: { type: String, required: true },
    symbol: String,
    sector: String,
    tone: String,
    story: Number, // picks the headline's template and figure
    movePct: Number,
    // Satang a share.
    eps: Number,
    estimate: Number,
    perShare: Number,
    surprisePct: Number,
  },
  { versionKey: false },
);

newsItemSchema.index({ symbol: 1, _id: -1 });
newsItemSchema.index({ kind: 1, _id: -1 });

export const NewsItem = mongoose.model('NewsItem', newsItemSchema);
