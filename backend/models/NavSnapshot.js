import mongoose from 'mongoose';
import { required, unsigned } from './amounts.js';
import { idField } from './ids.js';

// A portfolio's NAV at 16:30 on a trading day. `date` is 'YYYY-MM-DD' in Bangkok, and `follows`
// is { followId: its profit so far }.
const schema = new mongoose.Schema(
  {
    _id: idField,
    portfolioId: String,
    epoch: Number,
    date: String,
    nav: required(unsigned),
    follows: Object,
  },
  { versionKey: false },
);

schema.index({ portfolioId: 1, date: 1 }, { unique: true });

export const NavSnapshot = mongoose.model('NavSnapshot', schema);
