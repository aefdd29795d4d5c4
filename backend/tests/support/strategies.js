import { nextRunAfter } from '../../../rules/strategies/lifecycle.js';
import { TrainedModel } from '../../models/TrainedModel.js';
import { eventually } from './eventually.js';

/** Steps the scripted market to the strategies' next run, opening a new candle at `quotes`. */
export const stepToNextRun = (api, quotes) =>
  api.step({ at: nextRunAfter(api.ctx.market.now()), quotes });

/** Waits for the model's training, and then overwrites its stored weights. */
export async function corruptModel(api, modelVersion) {
  await eventually(async () => (await api.ctx.models.prepare(modelVersion)).trained, {
    timeout: 90_000,
    interval: 200,
  });
  await TrainedModel.updateOne({ _id: modelVersion }, { weights: [[0.5]] });
}
