import { createHash } from 'node:crypto';
import { Piscina } from 'piscina';
import { featuresAt } from '../../../rules/strategies/examples.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { TrainedModel } from '../../models/TrainedModel.js';
import { readCandles } from '../market/candles.js';

const TRAINING_CANDLES = 864;

const checksumOf = (weights) => createHash('sha256').update(JSON.stringify(weights)).digest('hex');
const isIntact = (stored) => stored.checksum === checksumOf(stored.weights ?? null);

/** The AI models. Nothing is loaded or trained until someone needs one. */
export function createModels(ctx) {
  const trainings = new Map();
  let closed = false;
  const worker = new Piscina({
    filename: new URL('./learning/worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30_000,
  });

  async function trainAndStore(modelVersion) {
    const candles = await readCandles({
      symbols: SYMBOLS,
      interval: '5m',
      limit: TRAINING_CANDLES,
    });
    const histories = Object.values(candles);
    const trained = await worker.run({ modelVersion, histories }, { name: 'train' });
    const stored = {
      ...trained,
      checksum: checksumOf(trained.weights),
      trainedAt: ctx.market.now(),
    };
    await TrainedModel.replaceOne({ _id: modelVersion }, stored, { upsert: true });
    return stored;
  }

  function train(modelVersion) {
    if (!trainings.has(modelVersion)) {
      const training = trainAndStore(modelVersion).finally(() => trainings.delete(modelVersion));
      trainings.set(modelVersion, training);
    }
    return trainings.get(modelVersion);
  }

  const load = (modelVersion) => TrainedModel.findById(modelVersion).lean();

  return {
    /** The stored model. If it is missing or damaged, starts its training and returns null. */
    async prepare(modelVersion) {
      const stored = await load(modelVersion);
      if (stored && isIntact(stored)) return stored;
      train(modelVersion).catch((error) => {
        if (!closed) ctx.log.error({ err: error, modelVersion }, 'Training failed');
      });
      return null;
    },

    /** {SYMBOL: the chance of a rise after its candles}. Waits for a model that is training. */
    async predict(modelVersion, candles) {
      const stored = await (trainings.get(modelVersion) ?? load(modelVersion));
      const model = stored ?? (await train(modelVersion));
      if (!isIntact(model)) throw new Error(`The stored model ${modelVersion} is damaged`);
      const rows = Object.values(candles).map((own) => featuresAt(own, own.length - 1));
      const task = { modelVersion, weights: model.weights, rows };
      const chances = await worker.run(task, { name: 'predict' });
      return Object.fromEntries(Object.keys(candles).map((symbol, row) => [symbol, chances[row]]));
    },

    async close() {
      closed = true;
      await worker.destroy();
    },
  };
}
