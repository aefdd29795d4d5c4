import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomExponential, randomGamma, randomNormal } from 'd3-random';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

const TAIL_FREEDOM = 5;

/**
 * Random draws for one use of the seed. The generator is keyed afresh by an HMAC for each `label`,
 * so even someone who worked out one tick's generator from its prices could not get the next.
 */
export function randomFor(seed, label) {
  const key = new DataView(hmac(sha256, String(seed), String(label)).buffer);
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => key.getInt32(at, true)));
  const uniform = () => uniformFloat32(generator);
  const normal = randomNormal.source(uniform)();
  const chiSquared = randomGamma.source(uniform)(TAIL_FREEDOM / 2, 2);
  return {
    uniform,
    normal,
    exponential: randomExponential.source(uniform)(1),
    /** Student's t, scaled to a variance of one. */
    fatTailed: () => normal() * Math.sqrt((TAIL_FREEDOM - 2) / chiSquared()),
  };
}

/** One step of a process that keeps `persistence` of its value and settles at the given spread. */
export const wander = (value, { persistence, spread }, random) =>
  value * persistence + spread * Math.sqrt(1 - persistence ** 2) * random.normal();
