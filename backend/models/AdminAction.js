import mongoose from 'mongoose';
import { idField } from './ids.js';

// People are kept by id alone and named when the log is read, so that a deleted account leaves no name.
const schema = new mongoose.Schema(
  {
    _id: idField,
    adminId: String,
    action: { type: String, required: true },
    userId: String,
    details: Object,
    at: { type: Date, required: true },
  },
  { versionKey: false },
);

schema.index({ adminId: 1 }, { sparse: true });
schema.index({ userId: 1 }, { sparse: true });

export const AdminAction = mongoose.model('AdminAction', schema);
