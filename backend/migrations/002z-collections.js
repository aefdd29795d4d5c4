// Last in its format, so that indexes and validators meet data that already has its new shape.

import mongoose from 'mongoose';
import { jsonSchemaOf } from '../database/validators.js';
import '../models/index.js';

export async function up(db) {
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.syncIndexes();
      const $jsonSchema = jsonSchemaOf(model.schema);
      if ($jsonSchema) {
        await db.command({ collMod: model.collection.name, validator: { $jsonSchema } });
      }
    }),
  );
}
