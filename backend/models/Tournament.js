import mongoose from 'mongoose';
import { PERIODS, STATUSES } from '../../rules/tournaments/periods.js';
import { METRICS } from '../../rules/tournaments/scoring.js';
import { idField } from './ids.js';

const schema = new mongoose.Schema(
  {
    _id: idField,
    name: String,
    metric: { type: String, enum: METRICS },
    period: { type: String, enum: PERIODS },
    startAt: Date,
    endAt: Date,
    status: { type: String, enum: STATUSES },
    // Set while the engine starts or finishes it, so that a crash resumes at the same step.
    stage: { type: String, enum: ['opening', 'closing', 'paying'] },
    entrants: { type: Number, default: 0 },
    // Counts the writes to its leaderboard, which thereby conflict with a change of stage.
    rankings: Number,
    // The points for each rank, once they no longer follow the point rules.
    prizes: { type: [Number], default: undefined },
    // The Monday of a weekly tournament that the engine set up.
    weekOf: String,
  },
  { versionKey: false },
);

schema.index({ status: 1, startAt: 1, _id: 1 });
schema.index({ status: 1, endAt: 1, _id: 1 });
schema.index({ stage: 1 }, { sparse: true });
schema.index({ weekOf: 1 }, { unique: true, sparse: true });

export const Tournament = mongoose.model('Tournament', schema);
