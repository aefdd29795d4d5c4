import mongoose from 'mongoose';
import { idField } from './ids.js';

// One transaction's facts, for every process, read through one change stream. Nobody reads it afterwards.
const bulletinSchema = new mongoose.Schema(
  {
    _id: idField,
    origin: String,
    facts: [Object],
    createdAt: Date,
  },
  { versionKey: false, minimize: false },
);

bulletinSchema.index({ createdAt: 1 }, { expireAfterSeconds: 60 });

export const Bulletin = mongoose.model('Bulletin', bulletinSchema);
