import { EMA, RSI, SMA } from 'trading-signals';

// Each gives one value for each close, null until there are enough closes.

const sma = (closes, period) => new SMA(period).updates(closes);

/** Charts start an exponential average from the simple one; the library starts from its first input. */
function ema(closes, period) {
  const firstCloses = sma(closes.slice(0, period), period);
  if (closes.length < period) return firstCloses;
  const seed = firstCloses.pop();
  return [...firstCloses, ...new EMA(period).updates([seed, ...closes.slice(period)])];
}

const rsi = (closes, period) => new RSI(period).updates(closes);

export const indicators = { sma, ema, rsi };
