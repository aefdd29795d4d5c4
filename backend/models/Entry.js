import mongoose from 'mongoose';
import { idField } from './ids.js';

// One row of a leaderboard, kept ranked so that a request reads only its page.
const schema = new mongoose.Schema(
  {
    _id: idField,
    tournamentId: String,
    // Removed when the account is deleted.
    profileId: String,
    joinedAt: Date,
    joinOrder: Number,
    score: Number,
    rank: Number,
    place: Number,
    // The points paid, stored together with their payment.
    prize: Number,
  },
  { versionKey: false },
);

schema.index(
  { profileId: 1, tournamentId: 1 },
  { unique: true, partialFilterExpression: { profileId: { $exists: true } } },
);
schema.index({ tournamentId: 1, place: 1, joinOrder: 1 });

export const Entry = mongoose.model('Entry', schema);
