import mongoose from 'mongoose';

const DAY_SECONDS = 24 * 60 * 60;

/** What became of a request with an Idempotency-Key. Its id begins with the account's. */
const schema = new mongoose.Schema(
  {
    _id: String,
    state: { type: String, enum: ['working', 'done', 'broken', 'withdrawn'], required: true },
    answer: String,
    startedAt: { type: Date, required: true, expires: DAY_SECONDS },
  },
  { versionKey: false },
);

export const Receipt = mongoose.model('Receipt', schema);
