import mongoose from 'mongoose';

// A year of one Master's NAV snapshots in one document, so that a process that starts reads one for
// each Master and not 365. It may lag or be missing: the snapshots are the truth.
const schema = new mongoose.Schema(
  // `dates` are joined by commas.
  { _id: String, epoch: Number, dates: String, navs: [Number] },
  { versionKey: false },
);

export const MasterYear = mongoose.model('MasterYear', schema);
