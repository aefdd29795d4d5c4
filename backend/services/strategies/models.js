import { createHash } from 'node:crypto';
import { Piscina } from 'piscina';
import { featuresAt, LOOKBACK } from '../../../rules/strategies/examples.js';
import { SYMBOLS } from '../../../rules/tickers.js';
import { TrainedModel } from '../../models/TrainedModel.js';
import { readCandles } from '../market/candles.js';

const TRAINING_CANDLES = 864;
const FEWEST_TRAINING_CANDLES = 3 * LOOKBACK;

const checksumOf = (weights) => createHash('sha256').update(JSON.stringify(weights)).digest('hex');
const isIntact = (stored) => stored.checksum === checksumOf(stored.weights ?? null);

async function canTrain() {
  const [symbol] = SYMBOLS;
  const limit = FEWEST_TRAINING_CANDLES;
  return (await readCandles({ symbols: [symbol], interval: '5m', limit }))[symbol].length === limit;
}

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
    /** { trained }, if it is stored and intact. Else starts its training, unless that is `waiting`. */
    async prepare(modelVersion) {
      if (trainings.has(modelVersion)) return {};
      const stored = await load(modelVersion);
      if (stored && isIntact(stored)) return { trained: stored };
      if (!(await canTrain())) return { waiting: true };
      train(modelVersion).catch((error) => {
        if (!closed) ctx.log.error({ err: error, modelVersion }, 'Training failed');
      });
      return {};
    },

    /**
     * {SYMBOL: the chance of a rise after its candles}, or null while the market has too little
     * history. Waits for a model that is training.
     */
    async predict(modelVersion, candles) {
      const stored = await (trainings.get(modelVersion) ?? load(modelVersion));
      const model = stored ?? ((await canTrain()) && (await train(modelVersion)));
      if (!model || candles[SYMBOLS[0]].length <= LOOKBACK) return null;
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
