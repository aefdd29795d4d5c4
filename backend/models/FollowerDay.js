import mongoose from 'mongoose';
import { idField } from './ids.js';

// A Master's follower count at the end of a Bangkok day on which it changed.
const schema = new mongoose.Schema(
  { _id: idField, masterId: String, date: String, count: Number },
  { versionKey: false },
);

schema.index({ masterId: 1, date: 1 }, { unique: true });

export const FollowerDay = mongoose.model('FollowerDay', schema);
