import mongoose from 'mongoose';
import { idField } from './ids.js';

/** One signed-in device. A token is good only while its session exists. */
const schema = new mongoose.Schema(
  {
    _id: idField,
    accountId: { type: String, required: true, index: true },
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const Session = mongoose.model('Session', schema);
