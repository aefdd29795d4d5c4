import mongoose from 'mongoose';

// A Master's active follows. `_id` is the Master's. `untoldFrom` is the id of the first follow that
// the Master has yet to be told of.
const schema = new mongoose.Schema(
  { _id: String, count: Number, untoldFrom: String },
  { versionKey: false },
);

export const FollowerCount = mongoose.model('FollowerCount', schema);
