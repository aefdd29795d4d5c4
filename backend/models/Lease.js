import mongoose from 'mongoose';

// Which process runs the engine, until when, and the database sessions that it writes through.
const leaseSchema = new mongoose.Schema(
  {
    _id: String,
    term: Number,
    expiresAt: Date,
    sessions: [Object],
  },
  { versionKey: false, minimize: false },
);

export const Lease = mongoose.model('Lease', leaseSchema);
