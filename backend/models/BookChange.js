import mongoose from 'mongoose';
import { idField } from './ids.js';

// Orders that a transaction placed or withdrew, until the engine has taken them into its book.
const bookChangeSchema = new mongoose.Schema(
  {
    _id: idField,
    added: [Object],
    removed: [Object],
  },
  { versionKey: false, minimize: false },
);

export const BookChange = mongoose.model('BookChange', bookChangeSchema);
