// Turns five-minute candles into what the models see, and scores what they say.

import { mean } from '../lists.js';
import { confidenceOf } from './signals.js';
import { THRESHOLD } from './terms.js';

export const WINDOW = 10;
export const FEATURES = 3;
/** The models predict whether the close this many candles later is higher. */
export const HORIZON = 6;
/** Moves and volume are measured against this many candles, ending with the window. */
export const LOOKBACK = 48;

const TRAINING_SHARE = 0.8;
const OUTLIER = 4;

const clip = (value) => Math.max(-OUTLIER, Math.min(OUTLIER, value));

/** WINDOW × FEATURES numbers for the moment that candle `index` closed, from no later candle. */
export function featuresAt(candles, index) {
  const seen = candles.slice(index - LOOKBACK, index + 1);
  const moves = seen.slice(1).map(({ close }, before) => Math.log(close / seen[before].close));
  const usualMove = Math.sqrt(mean(moves.map((move) => move ** 2))) || 1;
  const usualVolume = mean(seen.map(({ volume }) => volume));
  return seen
    .slice(-WINDOW)
    .flatMap(({ high, low, close, volume }, step) => [
      clip(moves[LOOKBACK - WINDOW + step] / usualMove),
      high === low ? 0 : (2 * close - high - low) / (high - low),
      clip(Math.log((volume + 1) / (usualVolume + 1))),
    ]);
}

/** At most `most` examples, evenly spread, that are asked and answered in candles `from`..`to`. */
function examplesBetween(histories, from, to, most) {
  const moments = histories.flatMap((candles) => {
    const moved = [];
    for (let index = from; index + HORIZON < to; index += 1) {
      const change = candles[index + HORIZON].close - candles[index].close;
      if (change !== 0) moved.push({ candles, index, rose: change > 0 });
    }
    return moved;
  });
  const count = Math.min(most, moments.length);
  return Array.from({ length: count }, (_, place) => {
    const { candles, index, rose } = moments[Math.floor((place * moments.length) / count)];
    return { features: featuresAt(candles, index), rose };
  });
}

/**
 * Splits by time, for all symbols at once, since shares move together. Every training answer is
 * known before the first held-out question is asked. `histories` are equally long candle lists.
 */
export function splitExamples(histories, most) {
  const { length } = histories[0];
  const boundary = Math.max(LOOKBACK, Math.floor(length * TRAINING_SHARE));
  return {
    training: examplesBetween(histories, LOOKBACK, Math.min(boundary, length), most.training),
    heldOut: examplesBetween(histories, boundary, length, most.heldOut),
  };
}

/**
 * `accuracy`, the `baseline` that always guessing the commoner direction scores, and for each
 * whole-percent threshold the share of examples that `reach` it.
 */
export function scorePredictions(examples, chancesOfRise) {
  const shareOf = (holds) => mean(chancesOfRise.map((chance, index) => +holds(chance, index)));
  const reach = [];
  for (let percent = THRESHOLD.min * 100; percent <= THRESHOLD.max * 100; percent += 1) {
    const threshold = percent / 100;
    reach.push({ threshold, share: shareOf((chance) => confidenceOf(chance) >= threshold) });
  }
  const accuracy = shareOf((chance, index) => chance >= 0.5 === examples[index].rose);
  const rises = mean(examples.map(({ rose }) => +rose));
  return { accuracy, baseline: Math.max(rises, 1 - rises), reach };
}
