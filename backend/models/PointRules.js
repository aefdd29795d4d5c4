import mongoose from 'mongoose';

// The amounts that an admin has set. Until then there is no document, and the defaults hold.
const pointRulesSchema = new mongoose.Schema(
  {
    _id: String,
    trade: Number,
    tradeDailyCap: Number,
    copied: Number,
    streak: Number,
    ranks: [Number],
  },
  { versionKey: false, minimize: false },
);

export const POINT_RULES_ID = 'current';

export const PointRules = mongoose.model('PointRules', pointRulesSchema);
