import { growth } from './returns.js';

const NO_DRAWDOWN = { peak: 0, worst: 0 };

/** Takes one more value into a running drawdown, so that a live NAV costs no pass over history. */
export function extendDrawdown({ peak, worst }, value) {
  return { peak: Math.max(peak, value), worst: Math.min(worst, growth(peak, value)) };
}

export const drawdownOf = (values) => values.reduce(extendDrawdown, NO_DRAWDOWN);

/** The deepest fall from a peak, as a fraction of zero or less. The first value counts as a peak. */
export const maxDrawdown = (values) => drawdownOf(values).worst;
