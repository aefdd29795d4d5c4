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
    recentActions: Array, // the last few of those, each with its time
    waiting: Boolean, // its model had too little history at the last run
    lastError: String,
    errorsInARow: Number,
    signals: Object, // {SYMBOL: side}, those that last and have been acted on
  },
  { versionKey: false, minimize: false },
);

strategySchema.index({ ownerId: 1, _id: -1 });
strategySchema.index({ nextRunAt: 1 }, { partialFilterExpression: { enabled: true } });

export const Strategy = mongoose.model('Strategy', strategySchema);
