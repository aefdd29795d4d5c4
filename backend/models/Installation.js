import mongoose from 'mongoose';

/** One document: what every process of this database must agree on. */
export const Installation = mongoose.model(
  'Installation',
  new mongoose.Schema(
    { _id: String, tokenSecret: String, marketSeed: String, marketMode: String },
    { versionKey: false },
  ),
);
