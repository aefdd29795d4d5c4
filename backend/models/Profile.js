import mongoose from 'mongoose';
import { LOCALES } from '../../locales/index.js';
import { idField } from './ids.js';

/** Points and the Master opt-in change with trades, so they are kept on the portfolio. */
const schema = new mongoose.Schema(
  {
    _id: idField,
    displayName: { type: String, required: true },
    nameKey: { type: String, required: true, unique: true },
    // A simulated Master's name in each language.
    localNames: Object,
    bio: String,
    // 'tried' or 'passed', by the id of a practice lesson.
    lessons: Object,
    locale: { type: String, enum: LOCALES, default: 'en' },
    role: { type: String, enum: ['user', 'admin'], default: 'user' },
    suspended: { type: Boolean, default: false },
    simulated: { type: Boolean, default: false },
    // Written, never read: see requireAnotherAdmin.
    reliedOn: Number,
    createdAt: { type: Date, required: true },
  },
  { versionKey: false },
);

schema.index({ role: 1 }, { partialFilterExpression: { role: 'admin' } });

export const Profile = mongoose.model('Profile', schema);
