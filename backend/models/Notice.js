import mongoose from 'mongoose';
import { idField } from './ids.js';

// A message in a user's feed, put into words in the reader's language when it is read.
const noticeSchema = new mongoose.Schema(
  {
    _id: idField,
    profileId: String,
    kind: String,
    params: Object,
    createdAt: Date,
    readAt: Date,
  },
  { versionKey: false, minimize: false },
);

noticeSchema.index({ profileId: 1, _id: -1 });
noticeSchema.index({ createdAt: 1 });

export const Notice = mongoose.model('Notice', noticeSchema);
