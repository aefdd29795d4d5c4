import mongoose from 'mongoose';
import { idField } from './ids.js';

// A portfolio's NAV at 16:30 on a trading day. `date` is 'YYYY-MM-DD' in Bangkok.
const schema = new mongoose.Schema(
  { _id: idField, portfolioId: String, epoch: Number, date: String, nav: Number },
  { versionKey: false },
);

schema.index({ portfolioId: 1, date: 1 }, { unique: true });

export const NavSnapshot = mongoose.model('NavSnapshot', schema);
