import mongoose from 'mongoose';
import { idField } from './ids.js';

/** The sign-in. Its profile and its portfolio have the same id. */
const schema = new mongoose.Schema(
  {
    _id: idField,
    username: { type: String, required: true, unique: true },
    passwordHash: { type: String, required: true },
    signedInAt: Date,
    // The Idempotency-Key that created it, and until when a repeat is honoured.
    signUpKey: String,
    signUpKeyExpiresAt: Date,
    resetCodeHash: String,
    resetCodeExpiresAt: Date,
  },
  { versionKey: false },
);

export const Account = mongoose.model('Account', schema);
