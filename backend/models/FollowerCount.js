import mongoose from 'mongoose';

// A Master's active follows. `_id` is the Master's.
const schema = new mongoose.Schema({ _id: String, count: Number }, { versionKey: false });

export const FollowerCount = mongoose.model('FollowerCount', schema);
