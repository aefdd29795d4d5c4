import mongoose from 'mongoose';
import { idField } from './ids.js';

const pointEntrySchema = new mongoose.Schema(
  {
    _id: idField,
    profileId: String,
    seq: Number,
    reason: { type: String, enum: ['trade', 'copied_by', 'tournament_rank', 'streak'] },
    amount: Number,
    // How many copies a `copied_by` entry pays for: those that filled together share one entry.
    copies: Number,
    tournamentId: String,
    rank: Number,
    at: Date,
  },
  { versionKey: false, minimize: false },
);

pointEntrySchema.index({ profileId: 1, seq: -1 }, { unique: true });
pointEntrySchema.index({ tournamentId: 1 }, { sparse: true });

export const PointEntry = mongoose.model('PointEntry', pointEntrySchema);
