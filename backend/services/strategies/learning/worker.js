import { scorePredictions, splitExamples } from '../../../../rules/strategies/examples.js';
import { randomFor } from '../../../../rules/market/random.js';
import { applyNetwork, fitNetwork } from './networks.js';

const MOST_EXAMPLES = { training: 6000, heldOut: 4000 };
const FEWEST_EXAMPLES = 200;

/** Seeded, so the same history always gives the same model. */
export function shuffled(items) {
  const { uniform } = randomFor('examples', items.length);
  const drawn = items.map((item) => ({ item, place: uniform() }));
  return drawn.sort((a, b) => a.place - b.place).map(({ item }) => item);
}

export async function trainOnExamples(modelVersion, { training, heldOut }) {
  if (Math.min(training.length, heldOut.length) < FEWEST_EXAMPLES) {
    throw new Error('The market has too little history to train on');
  }
  const weights = await fitNetwork(modelVersion, shuffled(training));
  const rows = heldOut.map(({ features }) => features);
  return {
    weights,
    trainingExamples: training.length,
    heldOutExamples: heldOut.length,
    ...scorePredictions(heldOut, applyNetwork(modelVersion, weights, rows)),
  };
}

export const train = ({ modelVersion, histories }) =>
  trainOnExamples(modelVersion, splitExamples(histories, MOST_EXAMPLES));

export const predict = ({ modelVersion, weights, rows }) =>
  applyNetwork(modelVersion, weights, rows);
