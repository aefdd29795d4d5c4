import mongoose from 'mongoose';

const strategySchema = new mongoose.Schema(
  {
    _id: String,
    ownerId: { type: String, required: true },
    revision: { type: Number, required: true }, // counts the owner's saves
    name: { type: String, required: true },
    kind: { type: String, enum: ['rule', 'ai'], required: true },
    symbols: [String],
    ruleJson: Object,
    modelVersion: String,
    threshold: Number,
    maxPosition: { type: Number, required: true }, // satang, for each symbol
    enabled: { type: Boolean, required: true },
    createdAt: Date,
    nextRunAt: Date,
    lastRunAt: Date,
    lastOutcomes: Array, // [{symbol, side, qty, orderId} or {symbol, side, skipped}]
    lastError: String,
    errorsInARow: Number,
    signals: Object, // {SYMBOL: side}, as the last run saw them
  },
  { versionKey: false, minimize: false },
);

strategySchema.index({ ownerId: 1, _id: -1 });
strategySchema.index({ nextRunAt: 1 }, { partialFilterExpression: { enabled: true } });

export const Strategy = mongoose.model('Strategy', strategySchema);
