import mongoose from 'mongoose';
import { idField } from './ids.js';

// Work that a committed transaction still owes. It is deleted once done.
const taskSchema = new mongoose.Schema(
  {
    _id: idField,
    kind: String,
    queue: String,
    tickSeq: Number,
    payload: Object,
    // It kept failing. Its queue has moved on, and the next engine to start tries it again.
    setAside: Boolean,
  },
  { versionKey: false, minimize: false },
);

taskSchema.index({ queue: 1, tickSeq: 1, _id: 1 });

export const Task = mongoose.model('Task', taskSchema);
