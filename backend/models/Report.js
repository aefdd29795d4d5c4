import mongoose from 'mongoose';
import { idField } from './ids.js';

// A reported bio, or with an `orderId` a reported note, until an admin has dealt with it.
const schema = new mongoose.Schema(
  { _id: idField, authorId: String, orderId: String, text: String, createdAt: Date },
  { versionKey: false },
);

schema.index({ authorId: 1, orderId: 1, text: 1 }, { unique: true });

export const Report = mongoose.model('Report', schema);
