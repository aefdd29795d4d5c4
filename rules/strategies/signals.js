// A signal is 'buy', 'sell' or null, and is about the newest close.

import { indicators } from './indicators.js';

// An average of equal prices can miss them by a rounding error, which must not count as a cross.
const LEVEL = 1e-6;

/** 1 if `line` has just crossed above `other`, -1 if below, else 0. Touching is not crossing. */
function crossing(line, other) {
  const sides = line.flatMap((value, index) => {
    if (value === null || other[index] === null) return [];
    const gap = value - other[index];
    return Math.abs(gap) < LEVEL ? 0 : Math.sign(gap);
  });
  if (sides.length < 2) return 0;
  const side = sides.pop();
  return side === sides.findLast(Boolean) ? 0 : side;
}

const followCross = (line, other) => ['sell', null, 'buy'][crossing(line, other) + 1];

const SIGNALS = {
  priceCross: (closes, { average, period }) =>
    followCross(closes, indicators[average](closes, period)),

  averagesCross: (closes, { average, fast, slow }) =>
    followCross(indicators[average](closes, fast), indicators[average](closes, slow)),

  rsi(closes, { period, oversold, overbought }) {
    const [before, now] = indicators.rsi(closes, period).slice(-2);
    if (before == null || now == null) return null;
    if (before >= oversold && now < oversold) return 'buy';
    return before <= overbought && now > overbought ? 'sell' : null;
  },
};

export const ruleSignal = (rule, closes) => SIGNALS[rule.type](closes, rule);

/** How sure a model is of the direction it favours, from 0.5 to 1. */
export const confidenceOf = (chanceOfRise) => Math.max(chanceOfRise, 1 - chanceOfRise);

export function modelSignal(chanceOfRise, threshold) {
  const side = chanceOfRise >= 0.5 ? 'buy' : 'sell';
  return confidenceOf(chanceOfRise) >= threshold ? side : null;
}
