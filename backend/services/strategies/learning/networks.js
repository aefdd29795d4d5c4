// The only file that loads TensorFlow.js. It blocks its thread, so the backend runs it in a worker.

import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { initializers, layers, sequential } from '@tensorflow/tfjs-layers';
import { FEATURES, WINDOW } from '../../../../rules/strategies/examples.js';

await tf.setBackend('wasm');

const BATCH = 256;
const inputShape = [WINDOW, FEATURES];
const seeded = (seed) => initializers.glorotUniform({ seed });
const chanceOfRise = (kernelInitializer) =>
  layers.dense({ units: 1, activation: 'sigmoid', kernelInitializer });

// Stored weights fit one shape and one set of features: a change to either needs a new version.
const NETWORKS = {
  'logistic-1': {
    epochs: 4,
    rate: 0.01,
    build: () => [layers.flatten({ inputShape }), chanceOfRise('zeros')],
  },
  'gru-1': {
    epochs: 2,
    rate: 0.02,
    build: () => [
      layers.gru({
        inputShape,
        units: 8,
        kernelInitializer: seeded(1),
        recurrentInitializer: seeded(2),
      }),
      chanceOfRise(seeded(3)),
    ],
  },
};

const build = (modelVersion) => sequential({ layers: NETWORKS[modelVersion].build() });
const inputsOf = (rows) => tf.tensor(rows.flat(), [rows.length, ...inputShape]);

/** Trains on `[{features, rose}]`, in the order given, and returns the weights as plain lists. */
export async function fitNetwork(modelVersion, examples) {
  const { epochs, rate } = NETWORKS[modelVersion];
  const network = build(modelVersion);
  const optimizer = tf.train.adam(rate);
  const inputs = inputsOf(examples.map(({ features }) => features));
  const answers = tf.tensor(examples.map(({ rose }) => [+rose]));
  try {
    network.compile({ optimizer, loss: 'binaryCrossentropy' });
    await network.fit(inputs, answers, { epochs, batchSize: BATCH, shuffle: false, verbose: 0 });
    return network.getWeights().map((weights) => weights.arraySync());
  } finally {
    for (const held of [network, optimizer, inputs, answers]) held.dispose();
  }
}

/** The chance of a rise for each row of features. */
export function applyNetwork(modelVersion, weights, rows) {
  const network = build(modelVersion);
  try {
    return tf.tidy(() => {
      network.setWeights(weights.map((values) => tf.tensor(values)));
      return [...network.predict(inputsOf(rows), { batchSize: BATCH }).dataSync()];
    });
  } finally {
    network.dispose();
  }
}
