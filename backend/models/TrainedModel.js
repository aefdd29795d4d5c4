import mongoose from 'mongoose';

const trainedModelSchema = new mongoose.Schema(
  {
    _id: String, // the modelVersion
    weights: { type: Array, required: true },
    checksum: { type: String, required: true },
    trainedAt: { type: Date, required: true },
    trainingExamples: Number,
    heldOutExamples: Number,
    accuracy: Number,
    baseline: Number,
    reach: [{ _id: false, threshold: Number, share: Number }],
  },
  { versionKey: false },
);

export const TrainedModel = mongoose.model('TrainedModel', trainedModelSchema);
