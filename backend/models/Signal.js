import mongoose from 'mongoose';
import { idField } from './ids.js';

// News for every process, read through one change stream. Nobody reads it afterwards.
const signalSchema = new mongoose.Schema(
  {
    _id: idField,
    origin: String,
    messages: [Object],
    createdAt: Date,
  },
  { versionKey: false, minimize: false },
);

signalSchema.index({ createdAt: 1 }, { expireAfterSeconds: 60 });

export const Signal = mongoose.model('Signal', signalSchema);
