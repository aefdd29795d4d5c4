import mongoose from 'mongoose';

// One for each lane. An engine commits only while its lane's fence still carries its term.
const fenceSchema = new mongoose.Schema(
  {
    _id: String,
    term: Number,
    commits: Number,
  },
  { versionKey: false, minimize: false },
);

export const Fence = mongoose.model('Fence', fenceSchema);
