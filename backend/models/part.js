import mongoose from 'mongoose';

/** The schema of something embedded in a document, with no id of its own. */
export const part = (fields) => new mongoose.Schema(fields, { _id: false });
