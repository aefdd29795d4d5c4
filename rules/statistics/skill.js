import { mean } from '../lists.js';
import { deviation } from './returns.js';

// How large a true edge over the index is taken to be, each day. A measured edge is shrunk toward
// zero by how uncertain it is beside this, so a wild or short record cannot score high.
const LIKELY_EDGE = 0.0005;
// News makes shares drift for weeks, so luck comes in runs, and even a calm record is trusted only so far.
const MOST_TRUST = 0.6;
// Without a floor, a tiny stake would make any gain look certain.
const LEAST_NOISE = 0.003;

export const DAYS_TO_TELL = 60;
export const SKILLED_FROM = 90;
const NO_EDGE = 50;

/** The normal distribution's share under `z`, by a logistic curve that is within 0.0002 of it. */
const normalShareUnder = (z) => 1 / (1 + Math.exp(-1.5976 * z - 0.070566 * z ** 3));

/** How far a record moves with the index: the slope of the line that fits best. */
function betaOf(returns, indexReturns) {
  const [ownMean, indexMean] = [mean(returns), mean(indexReturns)];
  let [together, alone] = [0, 0];
  indexReturns.forEach((indexReturn, day) => {
    together += (indexReturn - indexMean) * (returns[day] - ownMean);
    alone += (indexReturn - indexMean) ** 2;
  });
  return alone > 0 ? together / alone : 0;
}

/**
 * How hard a record is to explain by luck: `{score, days}`, from its daily returns and the index's.
 * 50 says nothing either way. Days spent in cash are no evidence, and are not counted.
 */
export function skillOf(allReturns, allIndexReturns) {
  const wasInvested = (_, day) => allReturns[day] !== 0;
  const returns = allReturns.filter(wasInvested);
  const indexReturns = allIndexReturns.filter(wasInvested);
  const days = returns.length;
  // A line fits any few days well, which would pass for steadiness.
  if (days < 10) return { score: NO_EDGE, days };

  const beta = betaOf(returns, indexReturns);
  const edges = returns.map((value, day) => value - beta * indexReturns[day]);
  const error = Math.max(deviation(edges), LEAST_NOISE) / Math.sqrt(days);
  const trust = Math.min(LIKELY_EDGE / Math.hypot(LIKELY_EDGE, error), MOST_TRUST);
  const z = (mean(edges) / error) * trust;
  // Two decimals tell the best records apart, which crowd just under 100.
  return { score: Math.round(10_000 * normalShareUnder(z)) / 100, days };
}

/** The score in plain words, as a key of `skill.verdict`. */
export function skillVerdict({ score, days }) {
  if (days < DAYS_TO_TELL) return 'tooEarly';
  if (score >= SKILLED_FROM) return 'skilled';
  return score >= NO_EDGE ? 'maybeLuck' : 'noEdge';
}
