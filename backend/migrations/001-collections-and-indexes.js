import mongoose from 'mongoose';
import '../models/index.js';

export async function up() {
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );
}
