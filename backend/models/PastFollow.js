import mongoose from 'mongoose';
import { followFields } from './Follow.js';

// A follow that has ended, under the id that it had. `results` and `end` come with its last sale.
const schema = new mongoose.Schema(
  {
    ...followFields,
    endedAt: Date,
    endId: String,
    kept: [Object],
    results: Object,
    end: Object,
  },
  { versionKey: false },
);

schema.index({ followerId: 1, endId: -1 });

export const PastFollow = mongoose.model('PastFollow', schema);
